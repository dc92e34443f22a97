import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  isPositive,
  negated,
  shareOf,
  sum,
  type Amount,
  type Unit,
} from '../../../domain/wallet/amount';
import { availableBalance } from '../../../domain/wallet/spending';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import { useWaitingRequests, useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';

interface Props {
  memberId: string;
  title: string;
  price: { amount: Amount; unit: Unit };
  /** Left out where the viewer is not the one who saves. */
  onAsk?(): Promise<unknown>;
}

/** How far a member's savings have come towards a price and, once there, a way to ask for it. */
export function Savings({ memberId, title, price: { amount, unit }, onAsk }: Props): ReactNode {
  const { amountText } = useFamily();
  const { tell } = useToaster();
  const { data: wallet } = useWallet(memberId);
  const requests = useWaitingRequests();
  if (!wallet) return null;

  const available = availableBalance(wallet, requests, unit);
  const missing = sum([amount, negated(available, unit)], unit);
  const text = isPositive(missing)
    ? t('wallet.toGo', { amount: amountText(missing, unit) })
    : t('wallet.savedUp');

  async function ask(): Promise<void> {
    await onAsk?.();
    tell(t('wallet.asked'));
  }

  return (
    <View className="gap-2 pt-1">
      <ProgressBar share={shareOf(available, amount)} label={text} />
      {onAsk && !isPositive(missing) ? (
        <Button label={t('wallet.ask')} spokenLabel={t('wallet.askFor', { title })} onPress={ask} />
      ) : (
        <Hint>{text}</Hint>
      )}
    </View>
  );
}
