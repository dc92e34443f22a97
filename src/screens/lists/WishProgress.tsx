import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isParent } from '../../../domain/family/member';
import { targetOf, type List, type ListItem } from '../../../domain/lists/list';
import { Pills, type PillProps } from '../../components/Pill';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useWaitingRequests } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { Savings } from '../wallet/Savings';

interface Props extends Pick<List, 'householdId' | 'ownerMemberId'> {
  item: ListItem;
}

/** A wish's price. Savings show only to the list's owner and their parents. */
export function WishProgress({ item, householdId, ownerMemberId }: Props): ReactNode {
  const { me, amountText } = useFamily();
  const askForWish = useCommand('askForWish');
  const isAskedFor = useWaitingRequests().some(({ wish }) => wish?.itemId === item.id);
  const price = targetOf(item);
  if (!price) return null;

  const isAtHome = householdId === me.householdId;
  const saverId = isAtHome && (isParent(me) || ownerMemberId === me.id) ? ownerMemberId : null;
  // The other family's currency is not ours to know, so their prices go without a sign.
  const priceText =
    isAtHome || price.unit === 'points' ? amountText(price.amount, price.unit) : price.amount;
  const ask =
    saverId === me.id ? () => askForWish({ listId: item.listId, itemId: item.id }) : undefined;
  const pills: PillProps[] = [{ tone: 'accent', text: priceText }];
  if (isAskedFor) pills.push({ icon: 'hourglass-top', text: t('wallet.requests') });
  return (
    <View className="gap-1 px-4 pb-4">
      <Pills pills={pills} />
      {saverId !== null && !item.done && !isAskedFor && (
        <Savings memberId={saverId} title={item.text} price={price} onAsk={ask} />
      )}
    </View>
  );
}
