import type { ReactNode } from 'react';
import type { TypedInput } from '../../../domain/commands';
import { checkInput } from '../../../domain/input';
import type { Day } from '../../../domain/time/days';
import { dayAt } from '../../../domain/time/zones';
import { paydayChoice } from '../../../domain/wallet/allowance';
import { dayOfMonthSchema } from '../../../domain/wallet/commands';
import { Choice, optionsOf } from '../../components/form/Choice';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { useAllowance, useLastAllowancePayment } from '../../hooks/wallet/useWallet';
import { formatAmount, formatDay, formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

interface Props extends Binding<Day | null> {
  draft: TypedInput<'saveAllowance'>;
}

/** Says what was paid last, and lets a parent pick when the allowance is paid next. */
export function NextPaydayField({ draft, value, ...binding }: Props): ReactNode {
  const { household, today } = useFamily();
  const { data: stored = null } = useAllowance(draft.memberId);
  const last = useLastAllowancePayment(draft.memberId);
  const dayOfMonth = checkInput(dayOfMonthSchema, draft.dayOfMonth);
  if ('refusals' in dayOfMonth) return null;

  const { coming, usual } = paydayChoice(
    { ...draft, dayOfMonth: dayOfMonth.output },
    stored,
    today,
  );
  const chosen = value ?? usual;
  return (
    <>
      <Choice
        {...binding}
        value={chosen}
        label={t('wallet.nextPayment')}
        hint={
          last &&
          t('wallet.lastPayment', {
            amount: formatAmount(last.amount, last.unit, last.currency),
            day: formatDay(dayAt(last.createdAt, household.timeZone), 'short'),
          })
        }
        options={optionsOf(coming, (day) => formatRelativeDay(day, today))}
      />
      {chosen === today && (
        <Notice tone="warning" icon="payments" text={t('wallet.paidOnSaving')} />
      )}
    </>
  );
}
