import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { ChatGroup } from '../../../domain/chats/chat';
import { paths } from '../../../domain/paths';
import { forEachDue } from '../core/forEachDue';
import { transactIn, type Run } from '../core/scope';

function refreshLastMessage(run: Run, { id, householdId }: ChatGroup): Promise<void> {
  return transactIn(run, householdId, async ({ transaction }) => {
    if (!(await transaction.get(paths.chatGroups(householdId), id))?.lastMessage) return;
    const [newest] = await transaction.list(paths.messages(householdId, id), (query) =>
      query.orderBy('sentAt', 'desc').limit(1),
    );
    transaction.update(paths.chatGroups(householdId), id, { lastMessage: newest ?? null });
  });
}

/** Removes a person's messages and name from every chat, other families' too. */
export async function eraseChatIdentity(run: Run, uid: string): Promise<void> {
  const { database } = run;
  await database.deleteAll(database.everywhere('messages').where('authorId', '==', uid));
  await database.deleteAll(database.everywhere('readMarkers').where('id', '==', uid));

  const groups = database.everywhere<ChatGroup>('chatGroups');
  await forEachDue(groups.where('lastMessage.authorId', '==', uid), (group) =>
    refreshLastMessage(run, group),
  );
  for (const { ref } of (await groups.where('namedIds', 'array-contains', uid).get()).docs) {
    await ref.update(
      new FieldPath('memberNames', uid),
      FieldValue.delete(),
      'namedIds',
      FieldValue.arrayRemove(uid),
    );
  }
}
