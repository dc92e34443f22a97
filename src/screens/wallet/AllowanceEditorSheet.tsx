import type { ReactNode } from 'react';
import { allowancePeriods } from '../../../domain/wallet/allowance';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { Choice, optionsOf, weekdayOptions } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function AllowanceEditorSheet({
  route: { params },
}: ScreenProps<'AllowanceEditor'>): ReactNode {
  const { draft, isRunning } = params;
  const stopAllowance = useCommand('stopAllowance');
  const form = useEditForm('saveAllowance', isRunning ? draft : null, {
    ...draft,
    dayOfMonth: String(draft.dayOfMonth),
  });
  const { household } = useFamily();
  const { bind, values } = form;
  const dayOfMonth = bind('dayOfMonth');

  return (
    <Sheet title={t('wallet.ledgerKinds.allowance')} form={form}>
      <AmountField label={t('wallet.amount')} amount={bind('amount')} unit={bind('unit')} />
      <Choice
        {...bind('period')}
        label={t('wallet.howOften')}
        options={optionsOf(allowancePeriods, (period) => t(`chores.repeats.${period}`))}
      />
      {values.period === 'weekly' && (
        <Choice
          {...bind('weekday')}
          label={t('wallet.payday')}
          options={weekdayOptions(household.weekStart)}
        />
      )}
      {(values.period === 'monthly' || dayOfMonth.error) && (
        <TextField
          {...dayOfMonth}
          kind="wholeNumber"
          label={t('wallet.dayOfMonth')}
          hint={t('wallet.dayOfMonthHint')}
        />
      )}
      {isRunning && (
        <DeleteButton
          label={t('wallet.stopAllowance')}
          question={t('wallet.stopAllowanceTitle')}
          consequence={t('wallet.stopAllowanceText')}
          onDelete={() => stopAllowance({ memberId: draft.memberId })}
        />
      )}
    </Sheet>
  );
}
