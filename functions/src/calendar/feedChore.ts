import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Day } from '../../../domain/time/days';
import { digestOf } from '../core/secrets';

export const listedStatuses = ['open', 'submitted', 'approved', 'missed', 'taken'] as const;

/** What a feed shows of an occurrence, as plain JSON. */
export interface FeedChore {
  id: string;
  isOneOff: boolean;
  title: string;
  status: (typeof listedStatuses)[number];
  dueDate: Day;
  dueAt: string;
}

export const sourceFields = ['assigneeId', 'kind', 'title', 'status', 'dueDate', 'dueAt'] as const;

export interface FeedSource extends Pick<Occurrence, 'id' | (typeof sourceFields)[number]> {
  /** Format 1 has this in place of `kind`. */
  isOneOff?: boolean;
  /** Earlier releases stored none. */
  feedChecksum?: number;
}

/** Null for an occurrence that no feed lists. */
export function feedChoreOf(source: FeedSource): FeedChore | null {
  const { id, kind, isOneOff = kind === 'oneOff', title, dueDate, dueAt } = source;
  const status = listedStatuses.find((listed) => listed === source.status);
  return status ? { id, isOneOff, title, status, dueDate, dueAt: dueAt.toISOString() } : null;
}

/** It has 32 bits, so that the sum of a whole feed's is exact. */
export function checksumOf(chore: FeedChore | null): number {
  return Number.parseInt(digestOf(JSON.stringify(chore)).slice(0, 8), 16);
}

/** Adds what tells a feed that something has changed, and where to look for it. */
export function stampedForFeeds(
  occurrence: Occurrence,
  now: Date,
): Occurrence & { feedChecksum: number; writtenAt: Date } {
  return { ...occurrence, feedChecksum: checksumOf(feedChoreOf(occurrence)), writtenAt: now };
}
