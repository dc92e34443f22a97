import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { isDone, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { isParent } from '../../../domain/family/member';
import { Gradient } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useDay, useStillToDo } from '../../hooks/chores/useOccurrences';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { MemberProgress } from './MemberProgress';

function whatIsNext(todays: Occurrence[], stillToDo: Occurrence[], myId: string): string {
  const undone = [...todays, ...stillToDo].filter((one) => isUndone(one) && !one.isOptional);
  const mine = undone.find(({ assigneeId }) => assigneeId === myId);
  if (mine) return t('today.next', { title: mine.title });
  if (undone.length > 0) return t('today.familyLeft', { count: undone.length });
  return todays.some(isDone) ? t('today.allDone') : t('today.free');
}

function BalanceChip(): ReactNode {
  const navigation = useNavigation();
  const { balances } = useWallet(useFamily().me.id);
  if (balances.length === 0) return null;

  return (
    <Touch
      label={t('today.myBalance')}
      aria-valuetext={balances.join(', ')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Wallet' })}
      className="items-center justify-center rounded-field bg-veil px-3 py-1.5"
    >
      {balances.map((balance, index) => (
        <Text key={balance} variant={index === 0 ? 'strong' : 'tag'} color="white">
          {balance}
        </Text>
      ))}
    </Touch>
  );
}

/** A child's shows their balance, and a parent's shows how everyone is getting on. */
export const GreetingCard = memo(function GreetingCard(
  filter: ComponentProps<typeof MemberProgress>,
): ReactNode {
  const { me, members, today } = useFamily();
  const { data: todays } = useDay(today);
  const stillToDo = useStillToDo();

  const greeting = (
    <>
      <Text variant="title" color="white" numberOfLines={2}>
        {t('today.greeting', { name: me.displayName })}
      </Text>
      <Text variant="small" color="white" numberOfLines={2}>
        {todays ? whatIsNext(todays, stillToDo, me.id) : formatDay(today, 'long')}
      </Text>
    </>
  );

  return isParent(me) ? (
    <Gradient className="gap-1.5 rounded-hero pb-3.5 pt-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5">
        {greeting}
      </View>
      {members.length > 1 && <MemberProgress {...filter} />}
    </Gradient>
  ) : (
    <Gradient className="flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-hero px-5 py-4">
      <View className="min-w-36 flex-1">{greeting}</View>
      <BalanceChip />
    </Gradient>
  );
});
