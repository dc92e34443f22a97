import { AggregateField, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { todayIn } from '../core/scope';
import { converter, isUncontested } from '../database/documents';
import {
  checksumOf,
  feedChoreOf,
  listedStatuses,
  sourceFields,
  type FeedChore,
  type FeedSource,
} from './feedChore';
import type { FeedFetch } from './feedFetch';

/** It has no last day, so that midnight brings in nothing that was not read before. */
function listed({ database, member, from }: FeedFetch, firstDay = from): Query<Occurrence> {
  return database
    .where(paths.occurrences(member.householdId), { assigneeId: member.id })
    .where('status', 'in', listedStatuses)
    .where('dueDate', '>=', firstDay);
}

async function read(query: Query<Occurrence>): Promise<QueryDocumentSnapshot<FeedSource>[]> {
  const { docs } = await query
    .limit(limits.feedChores)
    .select(...sourceFields, 'isOneOff', 'feedChecksum')
    .withConverter(converter<FeedSource>())
    .get();
  return docs;
}

/** While a checksum is missing or wrong, no sum matches and every fetch reads everything. */
async function mendChecksums(
  { database }: FeedFetch,
  snapshots: QueryDocumentSnapshot<FeedSource>[],
): Promise<void> {
  const writer = database.firestore.bulkWriter();
  const writes = snapshots.map(async (snapshot) => {
    const { ref, updateTime: lastUpdateTime } = snapshot;
    const source = snapshot.data();
    const feedChecksum = checksumOf(feedChoreOf(source));
    if (feedChecksum !== source.feedChecksum)
      await isUncontested(writer.update(ref, { feedChecksum }, { lastUpdateTime }));
  });
  await Promise.all([...writes, writer.close()]);
}

/** Past the limit, the days that are over give way, and then those furthest ahead. */
export async function readAllChores(fetch: FeedFetch): Promise<FeedChore[]> {
  const { count } = (await listed(fetch).count().get()).data();
  const snapshots = await read(
    listed(fetch, count > limits.feedChores ? todayIn(fetch) : fetch.from),
  );
  await mendChecksums(fetch, snapshots);
  return snapshots.flatMap((snapshot) => feedChoreOf(snapshot.data()) ?? []);
}

async function withChangesSince(
  { database, member, from }: FeedFetch,
  known: FeedChore[],
  readAt: Date,
): Promise<FeedChore[]> {
  const changed = await read(
    database
      .collection(paths.occurrences(member.householdId))
      .where('holderIds', 'array-contains', member.id)
      .where('writtenAt', '>=', readAt),
  );
  const changedIds = new Set(changed.map(({ id }) => id));
  return [
    ...known.filter(({ id }) => !changedIds.has(id)),
    ...changed
      .map((snapshot) => snapshot.data())
      .filter(({ assigneeId, dueDate }) => assigneeId === member.id && dueDate >= from)
      .flatMap((source) => feedChoreOf(source) ?? []),
  ];
}

/**
 * Brings chores that were read earlier up to date. Firestore adds up the stored checksums, for one
 * read in a thousand, and only a list with that sum is trusted. So no clock has to be right: a tick
 * that began at 17:59:59 and committed after the fetch of 18:00:00 only costs a fresh reading.
 */
export async function refreshChores(
  fetch: FeedFetch,
  earlier: FeedChore[],
  readAt: Date,
): Promise<FeedChore[]> {
  const checksums = listed(fetch).aggregate({ sum: AggregateField.sum('feedChecksum') });
  const { sum } = (await checksums.get()).data();
  const isCurrent = (chores: FeedChore[]): boolean =>
    chores.length <= limits.feedChores &&
    chores.reduce((total, chore) => total + checksumOf(chore), 0) === sum;

  const known = earlier.filter(({ dueDate }) => dueDate >= fetch.from);
  if (isCurrent(known)) return known;
  const updated = await withChangesSince(fetch, known, readAt);
  return isCurrent(updated) ? updated : readAllChores(fetch);
}
