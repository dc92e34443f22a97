import type { CommandInput } from '../../../domain/commands';
import { difference, exceeds, isZero, negated } from '../../../domain/wallet/amount';
import { emptyWallet, withEntry } from '../../../domain/wallet/wallet';
import { confirm } from '../../components/confirm';
import { useFamily } from '../../context/FamilyContext';
import { useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';

type Debit = CommandInput<'adjustWallet'>;

/** Asks first if a debit would reach into savings, or go below zero. */
export function useDebitQuestion(memberId: string): (debit: Debit) => Promise<boolean> {
  const { amountText } = useFamily();
  const { data: wallet = emptyWallet(memberId) } = useWallet(memberId);

  return async ({ amount, unit }) => {
    const after = withEntry(wallet, {
      kind: 'manual',
      refId: null,
      amount: negated(amount, unit),
      unit,
    });
    const losses = wallet.goals.flatMap(({ title, saved }, index) => {
      const loss = difference(saved, after.goals[index]?.saved ?? saved, unit);
      return isZero(loss) ? [] : [t('saving.takenFrom', { title, amount: amountText(loss, unit) })];
    });
    const isOverdraft = exceeds(amount, wallet[unit]);
    if (!isOverdraft && losses.length === 0) return true;
    return confirm({
      title: t(isOverdraft ? 'wallet.belowZeroTitle' : 'saving.reachesSavingsTitle'),
      message: losses.join('\n'),
      action: t('wallet.entryKinds.debit'),
    });
  };
}
