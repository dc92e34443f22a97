import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ChatGroup } from '../../../domain/chats/chat';
import { sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import { IconButton } from '../../components/Button';
import { Pending } from '../../components/Pending';
import type { PillProps } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useAuthors, useChatGroups } from '../../hooks/chats/useChatGroups';
import { useHasFailedMessage } from '../../hooks/chats/useOutgoingMessages';
import { useUnreadGroups } from '../../hooks/chats/useReadMarkers';
import { useSharedPills } from '../../hooks/family/useLinks';
import { t } from '../../i18n/translate';
import { notSentPill } from './Bubbles';
import { chatName } from './chatName';
import { ClosedChats } from './ClosedChats';
import { closedText } from './closedText';

function GroupRow({ group, isUnread }: { group: ChatGroup; isUnread: boolean }): ReactNode {
  const navigation = useNavigation();
  const { instantText } = useFamily();
  const authorOf = useAuthors(group);
  const sharedPills = useSharedPills();
  const hasUnsent = useHasFailedMessage(group);
  const { lastMessage } = group;
  const withoutMessage = group.isClosed ? closedText(group) : t('chats.noMessages');
  const preview = lastMessage
    ? `${authorOf(lastMessage.authorId).displayName}: ${lastMessage.text}`
    : withoutMessage;
  const pills: PillProps[] = [
    ...(isUnread
      ? [{ tone: 'danger', icon: 'mark-chat-unread', text: t('chats.unread') } as const]
      : []),
    ...(hasUnsent ? [notSentPill()] : []),
    ...(lastMessage ? [{ text: instantText(lastMessage.sentAt) }] : []),
    ...sharedPills(group.linkId),
  ];
  return (
    <Row
      icon={group.linkId === null ? 'forum' : 'diversity-3'}
      title={chatName(group)}
      spokenDetail={preview}
      pills={pills}
      onPress={() =>
        navigation.navigate('Chat', { householdId: group.householdId, groupId: group.id })
      }
    >
      <Hint numberOfLines={2}>{preview}</Hint>
    </Row>
  );
}

export function ChatsScreen(): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  const groups = useChatGroups();
  const unread = useUnreadGroups(groups.data);
  return (
    <Screen
      title={t('common.tabs.Chats')}
      action={
        isParent(me) && (
          <IconButton
            look="primary"
            icon="add"
            label={t('chats.new')}
            onPress={() => navigation.navigate('ChatEditor')}
          />
        )
      }
    >
      <ScrollList
        items={
          groups.data &&
          sortBy(
            groups.data,
            ({ lastMessage, createdAt }) => -(lastMessage?.sentAt ?? createdAt).getTime(),
          )
        }
        renderItem={(group) => <GroupRow group={group} isUnread={unread.includes(group)} />}
        // Everyone is in the household's own chat, so the list is empty only until it has loaded.
        empty={<Pending live={groups} />}
        footer={<ClosedChats />}
      />
    </Screen>
  );
}
