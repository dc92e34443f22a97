import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { Gradient } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useDay } from '../../hooks/chores/useOccurrences';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

function whatIsNext(occurrences: Occurrence[], myId: string): string {
  const undone = occurrences.filter(isUndone);
  const mine = undone.find(({ assigneeId }) => assigneeId === myId);
  if (mine) return t('today.next', { title: mine.title });
  if (undone.length > 0) return t('today.familyLeft', { count: undone.length });
  return occurrences.length > 0 ? t('today.allDone') : t('today.free');
}

export function GreetingCard(): ReactNode {
  const navigation = useNavigation();
  const { me, today } = useFamily();
  const { balances } = useWallet(me.id);
  const { data: occurrences } = useDay(today);
  return (
    <Gradient className="flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-hero px-5 py-4">
      <View className="min-w-36 flex-1">
        <Text variant="title" color="white" numberOfLines={2}>
          {t('today.greeting', { name: me.displayName })}
        </Text>
        <Text variant="small" color="white" numberOfLines={2}>
          {occurrences ? whatIsNext(occurrences, me.id) : formatDay(today, 'long')}
        </Text>
      </View>
      {balances.length > 0 && (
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
      )}
    </Gradient>
  );
}
