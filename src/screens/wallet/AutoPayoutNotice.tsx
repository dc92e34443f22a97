import type { ReactNode } from 'react';
import { daysBetween } from '../../../domain/time/days';
import { magnitude } from '../../../domain/wallet/amount';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import { useAutoPayouts } from '../../hooks/wallet/useWallet';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

const DAYS_SHOWN = 3;

/** Tells parents what the last automatic payout left to hand over, or that payouts have stopped. */
export function AutoPayoutNotice(): ReactNode {
  const { household, today, hasPremium, nameOf, amountText } = useFamily();
  const { autoPayoutDay, lastAutoPayoutOn: day } = household;
  const isRecent = day !== null && daysBetween(day, today) < DAYS_SHOWN;
  const entries = useAutoPayouts(isRecent ? day : null);
  const payouts = entries.map(
    ({ memberId, amount }) =>
      `${nameOf(memberId)} ${amountText(magnitude(amount, 'money'), 'money')}`,
  );

  return (
    <>
      {autoPayoutDay !== null && !hasPremium && (
        <Notice tone="warning" icon="pause-circle" text={t('wallet.autoPayoutStopped')} />
      )}
      {day !== null && payouts.length > 0 && (
        <Notice
          tone="success"
          icon="payments"
          text={t('wallet.handOver', {
            day: formatRelativeDay(day, today),
            payouts: payouts.join(', '),
          })}
        />
      )}
    </>
  );
}
