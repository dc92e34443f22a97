import type { ReactNode } from 'react';
import type { ChatGroup } from '../../../domain/chats/chat';
import { IconButton } from '../../components/Button';
import { afterConfirming, deleteQuestion } from '../../components/confirm';
import { Row } from '../../components/Row';
import { useClosedGroups } from '../../hooks/chats/useChatGroups';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

function ClosedChatRow({ group: { id: groupId, name } }: { group: ChatGroup }): ReactNode {
  const deleteChatGroup = useCommand('deleteChatGroup');
  const question = deleteQuestion(name, t('chats.deleteText'));

  return (
    <Row
      icon="speaker-notes-off"
      title={name}
      detail={t('chats.closed')}
      trailing={
        <IconButton
          look="danger"
          icon="delete-outline"
          label={t('chats.deleteNamed', { name })}
          onPress={afterConfirming(question, () => deleteChatGroup({ groupId }))}
        />
      }
    />
  );
}

/** A parent can delete a chat that has no parent left, without ever reading it. */
export function ClosedChats(): ReactNode {
  return useClosedGroups().map((group) => <ClosedChatRow key={group.id} group={group} />);
}
