import { gunzipSync, gzipSync } from 'node:zlib';
import isEqual from 'fast-deep-equal';
import { omit, sortBy } from '../../../domain/collections';
import { EVERYONE, isEventFor, type EventRule } from '../../../domain/events/event';
import { limits } from '../../../domain/limits';
import { inHousehold, paths } from '../../../domain/paths';
import type { Day } from '../../../domain/time/days';
import { after, DAY } from '../../../domain/time/durations';
import { transactIn, type Run } from '../core/scope';
import type { FeedChore } from './feedChore';
import type { FeedFetch } from './feedFetch';
import { feedTokensPath, outdateFeeds } from './feedTokens';
import { readAllChores, refreshChores } from './readChores';

const COPY_LIFETIME = 30 * DAY;
/** In characters. A document holds 1 MiB. */
const LARGEST_COPY = 1_000_000;

interface FeedContents {
  chores: FeedChore[];
  events: EventRule[];
}

/** What a member's feed last read. Names, language and zone are applied at each fetch. */
interface FeedCopy {
  /** The member's. */
  id: string;
  /** The token's, when the events were read. */
  version: string | null;
  from: Day;
  readAt: Date;
  packedContents: string;
  deleteAt: Date;
}

export const feedCopiesPath = inHousehold<FeedCopy>('feedCopies');

function pack({ chores, events }: FeedContents): string {
  // By id, a chore's days lie side by side, and so take little room.
  const contents = { chores: sortBy(chores, ({ id }) => id), events };
  return gzipSync(JSON.stringify(contents)).toString('base64');
}

function unpack(packed: string): FeedContents {
  return JSON.parse(gunzipSync(Buffer.from(packed, 'base64')).toString()) as FeedContents;
}

async function readEvents({ database, member, from }: FeedFetch): Promise<EventRule[]> {
  const events = await database.list(paths.events(member.householdId), (query) =>
    query
      .where('audienceIds', 'array-contains-any', [member.id, EVERYONE])
      .where('endsOn', '>=', from)
      .orderBy('endsOn', 'desc')
      .limit(limits.feedEventDays),
  );
  return events
    .filter((event) => isEventFor(event, member.id))
    .map((event) => omit(event, ['advanceAt', 'remindAt']) as EventRule);
}

async function readContents(fetch: FeedFetch, copy: FeedCopy | null): Promise<FeedContents> {
  // A new time zone can turn today back.
  if (!copy || copy.from > fetch.from)
    return { chores: await readAllChores(fetch), events: await readEvents(fetch) };
  const { chores, events } = unpack(copy.packedContents);
  return {
    chores: await refreshChores(fetch, chores, copy.readAt),
    events: copy.version === (fetch.token.version ?? null) ? events : await readEvents(fetch),
  };
}

function storeCopy({ database, token }: FeedFetch, copy: FeedCopy): Promise<void> {
  return database.transact(async (transaction) => {
    // Someone may have been erased since this was read.
    if (isEqual(await transaction.get(feedTokensPath, token.id), token))
      transaction.set(feedCopiesPath(token.householdId), copy);
  });
}

/** What is in the feed from its first day on. It reads what has changed since the last fetch. */
export async function feedContents(fetch: FeedFetch): Promise<FeedContents> {
  const { database, token, member, from, now } = fetch;
  const copy = await database.get(feedCopiesPath(member.householdId), member.id);
  const contents = await readContents(fetch, copy);

  const [packedContents, version] = [pack(contents), token.version ?? null];
  const hasChanged = packedContents !== copy?.packedContents || version !== copy.version;
  if (hasChanged && packedContents.length <= LARGEST_COPY) {
    const deleteAt = after(now, COPY_LIFETIME);
    await storeCopy(fetch, { id: member.id, version, from, readAt: now, packedContents, deleteAt });
  }
  return contents;
}

/** For an erasure, as a sibling's copy can hold the id of whoever gave them a day. */
export async function eraseFeedCopies(run: Run, householdId: string): Promise<void> {
  await transactIn(run, householdId, outdateFeeds);
  await run.database.firestore.recursiveDelete(
    run.database.collection(feedCopiesPath(householdId)),
  );
}
