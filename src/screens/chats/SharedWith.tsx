import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChatGroup } from '../../../domain/chats/chat';
import { Icon } from '../../components/Icon';
import { Pills, pillsText } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useSharedPills } from '../../hooks/family/useLinks';
import { t } from '../../i18n/translate';

/** Under a shared chat's title: the other family, and the way to who is in it. */
export function SharedWith({ group }: { group: ChatGroup }): ReactNode {
  const navigation = useNavigation();
  const pills = useSharedPills()(group.linkId);
  const people = t('chats.people', { count: group.memberIds.length });
  return (
    <Touch
      label={t('chats.whoIsIn')}
      aria-valuetext={pillsText([...pills, { text: people }])}
      onPress={() =>
        navigation.navigate('ChatMembers', { householdId: group.householdId, groupId: group.id })
      }
      className="flex-row items-center justify-center px-5"
    >
      <View className="shrink pr-2">
        <Pills pills={pills} />
      </View>
      <Text variant="label" color="accent">
        {people}
      </Text>
      <Icon name="chevron-right" size={20} color="accent" />
    </Touch>
  );
}
