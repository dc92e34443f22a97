import type { ReactNode } from 'react';
import { isParent, may } from '../../../domain/family/member';
import { isZero } from '../../../domain/wallet/amount';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';

/** What automatic payouts have taken from a wallet, until a parent has handed it over. */
export function HandOverNotice({ memberId }: { memberId: string }): ReactNode {
  const { me, nameOf, amountText } = useFamily();
  const markHandedOver = useCommand('markHandedOver');
  const owed = useWallet(memberId).data?.toHandOver;
  if (!owed || isZero(owed)) return null;

  const name = nameOf(memberId);
  const amount = amountText(owed, 'money');
  return (
    <Notice
      tone="success"
      icon="payments"
      text={t(isParent(me) ? 'wallet.handOver' : 'wallet.handOverToMe', { name, amount })}
    >
      {may(me, 'editWallet') && (
        <Button
          look="secondary"
          label={t('wallet.handedOver')}
          spokenLabel={t('wallet.handedOverTo', { name })}
          onPress={() => markHandedOver({ memberId, amount: owed })}
        />
      )}
    </Notice>
  );
}
