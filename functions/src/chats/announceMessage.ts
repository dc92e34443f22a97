import { isInChat, type ChatGroup, type Message } from '../../../domain/chats/chat';
import { paths } from '../../../domain/paths';
import { after, MINUTE } from '../../../domain/time/durations';
import { receiptsPath, writeReceipt } from '../core/receipts';
import { transactIn, type Run } from '../core/scope';
import { hears, loadAudience, pushTo } from '../push/notify';
import { messageNotice } from './notices';

/** A trigger that fails is retried for a day, long after its message has stopped being news. */
const PUSH_WITHIN = 15 * MINUTE;

interface MessageAddress {
  householdId: string;
  groupId: string;
  messageId: string;
}

async function pushToGroup(run: Run, group: ChatGroup, message: Message): Promise<void> {
  const link =
    group.linkId === null ? null : await run.database.get(paths.familyLinks, group.linkId);
  const householdIds = link ? [link.householdAId, link.householdBId] : [group.householdId];
  const audience = (
    await Promise.all(householdIds.map((id) => loadAudience(run.database, id)))
  ).flat();
  const author = audience.find(({ id }) => id === message.authorId);
  if (!author) return;

  const listeners = audience.filter(
    (member) => member.id !== author.id && isInChat(member, group) && hears(member, 'messages'),
  );
  // A parent who is in both linked households is told once.
  const recipients = new Map(listeners.map((listener) => [listener.id, listener])).values();
  await Promise.all(
    [...recipients].map((recipient) =>
      pushTo(run, recipient, messageNotice(group, message, author, recipient)),
    ),
  );
}

/** Runs when a message is written: shows it in the list of chats, and tells the group. */
export function announceMessage(
  run: Run,
  { householdId, groupId, messageId }: MessageAddress,
): Promise<void> {
  return transactIn(run, householdId, async (scope) => {
    const { transaction } = scope;
    // A trigger may fire twice.
    const receiptId = `message_${groupId}_${messageId}`;
    const [group, message, receipt] = await Promise.all([
      transaction.get(paths.chatGroups(householdId), groupId),
      transaction.get(paths.messages(householdId, groupId), messageId),
      transaction.get(receiptsPath(householdId), receiptId),
    ]);
    if (!group || !message || receipt) return;

    writeReceipt(scope, { id: receiptId, callerId: message.authorId, result: null });
    const isNewest = group.lastMessage === null || group.lastMessage.sentAt <= message.sentAt;
    if (isNewest && !group.isClosed)
      transaction.update(paths.chatGroups(householdId), groupId, { lastMessage: message });
    if (run.now < after(message.sentAt, PUSH_WITHIN))
      transaction.afterCommit(() => pushToGroup(run, group, message));
  });
}
