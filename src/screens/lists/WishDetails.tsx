import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { isParent } from '../../../domain/family/member';
import { mayClaimWishes } from '../../../domain/lists/claim';
import { targetOf, type List, type ListItem } from '../../../domain/lists/list';
import { siteOf } from '../../../domain/lists/webLink';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useCurrencyOf } from '../../hooks/family/useLinks';
import { useAction } from '../../hooks/ui/useAction';
import { formatAmount } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { ClaimControls } from './ClaimControls';
import { WishSaving } from './WishSaving';

function WebLink({ url }: { url: string }): ReactNode {
  const open = useAction(() => Linking.openURL(url));
  const site = siteOf(url);
  return (
    <Touch
      role="link"
      label={t('lists.openLink', { site })}
      onPress={() => open.run()}
      className="shrink flex-row items-center gap-1"
    >
      <Text
        variant="label"
        color="accent"
        numberOfLines={1}
        ellipsizeMode="head"
        className="shrink"
      >
        {site}
      </Text>
      <Icon name="open-in-new" size={16} />
    </Touch>
  );
}

/** What goes under a wish's text. Savings show only to the list's owner and their parents. */
export function WishDetails({ list, item }: { list: List; item: ListItem }): ReactNode {
  const { me, members } = useFamily();
  const currency = useCurrencyOf(list.householdId);
  const price = targetOf(item);
  if (!price && !item.url && !mayClaimWishes(me, list)) return null;

  const isAtHome = list.householdId === me.householdId;
  const saver = members.find(
    ({ id }) => isAtHome && id === list.ownerMemberId && (isParent(me) || id === me.id),
  );
  return (
    <View className="-mt-1 px-4 pb-3">
      {price || item.url ? (
        <View className="min-h-11 flex-row items-center gap-3">
          {price && currency ? (
            <Pill tone="accent" text={formatAmount(price.amount, price.unit, currency)} />
          ) : null}
          {item.url ? <WebLink url={item.url} /> : null}
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {price && saver && !item.done && <WishSaving item={item} price={price} saver={saver} />}
        <ClaimControls list={list} item={item} />
      </View>
    </View>
  );
}
