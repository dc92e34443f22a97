import { FAMILY_CHAT_ID, type ChatGroup, type Message } from '../../../domain/chats/chat';
import type { Member } from '../../../domain/family/member';
import { phrase, type Notice } from '../push/notice';

// A push holds 4 kB in all.
const MESSAGE_CHARACTERS = 200;

export function messageNotice(
  group: ChatGroup,
  { text }: Message,
  author: Member,
  recipient: Member,
): Notice {
  const characters = [...text];
  return {
    title: phrase('notices.messageFrom', {
      name: author.displayName,
      chat: group.id === FAMILY_CHAT_ID ? phrase('chats.everyone') : group.name,
    }),
    body:
      characters.length > MESSAGE_CHARACTERS
        ? `${characters.slice(0, MESSAGE_CHARACTERS).join('')}…`
        : text,
    destination: {
      screen: 'chat',
      householdId: recipient.householdId,
      chatHouseholdId: group.householdId,
      groupId: group.id,
    },
  };
}
