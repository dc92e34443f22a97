import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { sortBy } from '../../../domain/collections';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import type { DeviceToken } from '../../../domain/reminders/notification';
import type { Run } from '../core/scope';

/** Every write starts a trigger, so a flood is cleared without any one of them reading it all. */
const TOKENS_READ = 5 * limits.pushTokensPerMember;

/** Triggers come in any order, so the documents' times decide and not which one fired. */
async function newestFirst(
  query: Query<DeviceToken>,
): Promise<QueryDocumentSnapshot<DeviceToken>[]> {
  const { docs } = await query.limit(TOKENS_READ).get();
  return sortBy(docs, ({ updateTime }) => updateTime.valueOf()).reverse();
}

/** Runs when a push token is stored. */
export async function claimDeviceToken(
  { database }: Run,
  { householdId, tokenId }: { householdId: string; tokenId: string },
): Promise<void> {
  const path = paths.deviceTokens(householdId);
  const stored = await database.get(path, tokenId);
  if (!stored) return;

  // Someone who signed out offline could not remove theirs, and the next person on that phone
  // must not get their messages.
  const samePhone = await newestFirst(
    database.everywhere<DeviceToken>('deviceTokens').where('token', '==', stored.token),
  );
  const formerHolders = samePhone.filter(
    (one) => one.data().memberId !== samePhone[0]?.data().memberId,
  );
  const beyondLimit = (
    await newestFirst(database.where(path, { memberId: stored.memberId }))
  ).slice(limits.pushTokensPerMember);
  await Promise.all([...formerHolders, ...beyondLimit].map(({ ref }) => ref.delete()));
}
