import type { ReactNode } from 'react';
import { allowancePeriods } from '../../../domain/wallet/allowance';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { Choice, optionsOf, weekdayOptions } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { NextPaydayField } from './NextPaydayField';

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
  const nextPayday = bind('nextPayday');

  /** Other days are on offer once the rhythm changes, so an earlier pick no longer holds. */
  function bindRhythm<Name extends 'period' | 'weekday' | 'dayOfMonth'>(
    name: Name,
  ): Binding<(typeof values)[Name]> {
    return {
      ...bind(name),
      onChange(value) {
        bind(name).onChange(value);
        nextPayday.onChange(null);
      },
    };
  }

  const dayOfMonth = bindRhythm('dayOfMonth');

  return (
    <Sheet title={t('wallet.ledgerKinds.allowance')} form={form}>
      <AmountField label={t('wallet.amount')} amount={bind('amount')} unit={bind('unit')} />
      <Choice
        {...bindRhythm('period')}
        label={t('wallet.howOften')}
        options={optionsOf(allowancePeriods, (period) => t(`chores.repeats.${period}`))}
      />
      {values.period === 'weekly' && (
        <Choice
          {...bindRhythm('weekday')}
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
      <NextPaydayField {...nextPayday} draft={values} />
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
