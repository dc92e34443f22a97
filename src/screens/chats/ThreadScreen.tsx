import type { ReactNode } from 'react';
import { mayEditChat } from '../../../domain/chats/chat';
import { chatDraftOf } from '../../../domain/edits/drafts';
import { IconButton } from '../../components/Button';
import { BlockedState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { useFamily } from '../../context/FamilyContext';
import { findChat, useChatGroups } from '../../hooks/chats/useChatGroups';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { chatName } from './chatName';
import { Thread } from './Thread';

export function ThreadScreen({ navigation, route: { params } }: ScreenProps<'Chat'>): ReactNode {
  const { me, members } = useFamily();
  const groups = useChatGroups();
  const group = findChat(groups, params);
  // The screen stays, as a push can lead here a moment before a new chat has reached the phone.
  const absence = groups.isComplete ? (
    <BlockedState
      icon="speaker-notes-off"
      title={t('chats.missingTitle')}
      text={t('chats.missingText')}
    />
  ) : (
    <Pending live={groups} />
  );

  return (
    <Screen
      title={group ? chatName(group) : ''}
      action={
        group &&
        mayEditChat(me, group) && (
          <IconButton
            icon="edit"
            label={t('chats.edit')}
            onPress={() =>
              navigation.navigate('ChatEditor', {
                draft: chatDraftOf(group, members),
                wasShared: group.wasShared,
              })
            }
          />
        )
      }
    >
      {group ? <Thread group={group} /> : <Scroll>{absence}</Scroll>}
    </Screen>
  );
}
