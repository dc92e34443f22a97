import { addMonths } from '../../../domain/time/days';
import { interestOn, lowestSavedOn } from '../../../domain/wallet/interest';
import { emptyWallet } from '../../../domain/wallet/wallet';
import { useFamily } from '../../context/FamilyContext';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

/** Says what a rate would pay on the coming 1st, if nothing is taken out before then. */
export function useNextInterest(memberId: string, percent: string): string {
  const { today, amountText } = useFamily();
  const { data: wallet = emptyWallet(memberId) } = useWallet(memberId);
  const lowest = lowestSavedOn(wallet, today);
  const day = formatDay(addMonths(lowest.month, 1), 'dayAndMonth');
  const amounts = interestOn(lowest, percent).map(({ amount, unit }) => amountText(amount, unit));
  return amounts.length === 0
    ? t('saving.noInterestYet', { day })
    : t('saving.nextInterest', { day, amount: amounts.join(' + ') });
}
