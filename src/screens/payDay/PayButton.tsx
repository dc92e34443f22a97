import type { ReactNode } from 'react';
import type { Member } from '../../../domain/family/member';
import { isZero } from '../../../domain/wallet/amount';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useFree } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';

/** Pays out all of a child's free money, after one question. */
export function PayButton({ child }: { child: Member }): ReactNode {
  const { amountText } = useFamily();
  const { tell } = useToaster();
  const recordPayout = useCommand('recordPayout');
  const free = useFree(child.id, 'money');
  if (isZero(free)) return null;

  const words = { name: child.displayName, amount: amountText(free, 'money') };
  const pay = afterConfirming(
    {
      title: t('payDay.payTitle', words),
      message: t('wallet.payoutText'),
      action: t('wallet.entryKinds.payout'),
      isHarmless: true,
    },
    async () => {
      await recordPayout({ memberId: child.id, unit: 'money', amount: free });
      tell(t('payDay.paid', words));
    },
  );
  return (
    <Button
      icon="payments"
      label={t('payDay.pay', words)}
      spokenLabel={t('payDay.payNamed', words)}
      onPress={pay}
    />
  );
}
