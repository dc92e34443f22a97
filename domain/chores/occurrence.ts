import type { Day } from '../time/days';
import { HOUR } from '../time/durations';
import type { ChoreTerms } from './chore';

/** `taken` is a first-come chore that someone else did. A rejected occurrence is `open` again. */
export type Status = 'open' | 'submitted' | 'approved' | 'missed' | 'taken';

export const undoneStatuses: Status[] = ['open', 'missed'];

export const MISSED_AFTER = 24 * HOUR;

export interface Rejection {
  at: Date;
  by: string;
  note: string | null;
}

export interface Occurrence extends ChoreTerms {
  id: string;
  householdId: string;
  choreId: string;
  assigneeId: string;
  dueDate: Day;
  dueAt: Date;
  isOneOff: boolean;
  /** The first day on which it can be ticked. Null if it always can. */
  opensOn: Day | null;
  status: Status;
  completedAt: Date | null;
  reviewedBy: string | null;
  /** From the latest review. */
  note: string | null;
  rejections: Rejection[];
  takenBy: string | null;
  /** The id that its last tick named, if the series had moved to this day meanwhile. */
  tickedAs: string | null;
  /** When the next reminder goes out. Null unless the occurrence is open. */
  remindAt: Date | null;
}

type OccurrenceKey = Pick<Occurrence, 'choreId' | 'assigneeId' | 'dueDate'>;

/** The same chore, person and day always give the same id, so generating twice adds nothing. */
export function occurrenceIdOf({ choreId, assigneeId, dueDate }: OccurrenceKey): string {
  return `${choreId}_${assigneeId}_${dueDate}`;
}

export function keyOfOccurrence(occurrenceId: string): OccurrenceKey {
  const [choreId = '', assigneeId = '', dueDate = ''] = occurrenceId.split('_');
  return { choreId, assigneeId, dueDate };
}

export function isUndone({ status }: Occurrence): boolean {
  return undoneStatuses.includes(status);
}

/** The assignee has done their part, whether or not a parent has looked yet. */
export function isDone({ status }: Occurrence): boolean {
  return status === 'submitted' || status === 'approved';
}

/** Nobody is expected to do anything more about it. */
export function isFinished({ status }: Occurrence): boolean {
  return status !== 'open' && status !== 'submitted';
}

export function isOverdue({ status, dueAt }: Occurrence, now: Date): boolean {
  return status === 'open' && dueAt < now;
}
