import type { ReactNode } from 'react';
import { addDays } from '../../../domain/time/days';
import { mainUnit } from '../../../domain/wallet/wallet';
import { AmountField } from '../../components/form/AmountField';
import { Choice, memberOptions } from '../../components/form/Choice';
import { DayField } from '../../components/form/DateFields';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';

export function ChallengeEditorSheet(): ReactNode {
  const { me, members, household, today } = useFamily();
  const form = useCommandForm('startChallenge', {
    memberId: members[0]?.id ?? me.id,
    targetCount: '10',
    lastDay: addDays(today, 6),
    bonusAmount: '',
    unit: mainUnit(household.rewardMode),
  });
  return (
    <Sheet title={t('premium.newChallenge')} form={form}>
      <Choice {...form.bind('memberId')} label={t('chores.who')} options={memberOptions(members)} />
      <TextField
        {...form.bind('targetCount')}
        kind="wholeNumber"
        label={t('premium.target')}
        hint={t('premium.targetHint')}
      />
      <DayField {...form.bind('lastDay')} label={t('common.lastDay')} />
      <AmountField
        label={t('premium.bonus')}
        amount={form.bind('bonusAmount')}
        unit={form.bind('unit')}
      />
    </Sheet>
  );
}
