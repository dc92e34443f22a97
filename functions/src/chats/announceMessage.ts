import { isInChat, type ChatGroup, type Message } from '../../../domain/chats/chat';
import { latestById } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { after, MINUTE } from '../../../domain/time/durations';
import { activeMembers } from '../core/members';
import { receiptsPath, writeReceipt } from '../core/receipts';
import { transact, type Run } from '../core/scope';
import { thoseWhoWant } from '../push/audience';
import { pushFollowUp, pushNow, type Push } from '../push/delivery';
import { messageNotice } from './notices';

/** A trigger that fails is retried for a day, long after its message has stopped being news. */
const PUSH_WITHIN = 15 * MINUTE;

interface MessageAddress {
  householdId: string;
  groupId: string;
  messageId: string;
}

async function composePushes(
  { database, now }: Run,
  group: ChatGroup,
  message: Message,
): Promise<Push[]> {
  if (now >= after(message.sentAt, PUSH_WITHIN)) return [];
  const link = group.linkId === null ? null : await database.get(paths.familyLinks, group.linkId);
  const householdIds = link ? [link.householdAId, link.householdBId] : [group.householdId];
  const members = (await Promise.all(householdIds.map((id) => activeMembers(database, id)))).flat();
  const author = members.find(({ id }) => id === message.authorId);
  if (!author) return [];

  const others = members.filter((member) => member.id !== author.id && isInChat(member, group));
  const listeners = await thoseWhoWant(database, 'messages', others);
  // A parent who is in both linked households is told once.
  return latestById(listeners.filter(({ pushTokens }) => pushTokens.length > 0)).map(
    (recipient) => ({ recipient, notice: messageNotice(group, message, author, recipient) }),
  );
}

export const messagePush = pushFollowUp(
  'messagePush',
  async (run, { householdId, groupId, messageId }: MessageAddress) => {
    const [group, message] = await Promise.all([
      run.database.get(paths.chatGroups(householdId), groupId),
      run.database.get(paths.messages(householdId, groupId), messageId),
    ]);
    return group && message ? composePushes(run, group, message) : [];
  },
);

/** Runs when a message is written: shows it in the list of chats, and tells the group. */
export function announceMessage(run: Run, address: MessageAddress): Promise<void> {
  const { householdId, groupId, messageId } = address;
  return transact(run, async (scope) => {
    const { transaction } = scope;
    // A trigger may fire twice.
    const receiptId = `message_${groupId}_${messageId}`;
    const [group, message, receipt] = await Promise.all([
      transaction.get(paths.chatGroups(householdId), groupId),
      transaction.get(paths.messages(householdId, groupId), messageId),
      transaction.get(receiptsPath(householdId), receiptId),
    ]);
    if (!group || !message || receipt) return;

    writeReceipt(scope, householdId, { id: receiptId, callerId: message.authorId, result: null });
    const isNewest = group.lastMessage === null || group.lastMessage.sentAt <= message.sentAt;
    if (isNewest && !group.isClosed)
      transaction.update(paths.chatGroups(householdId), groupId, { lastMessage: message });
    transaction.afterCommit(() =>
      pushNow(run, messagePush, address, composePushes(run, group, message)),
    );
  });
}
