import type { Day } from '../time/days';
import { HOUR } from '../time/durations';
import type { ChoreTerms } from './chore';
import type { DoneStep } from './steps';

/**
 * - `taken`: someone else did it. A rejected occurrence is `open` again.
 * - `skipped` by a person, or `withdrawn` by the planner, which may bring it back.
 * - `ended`: sent back, but no longer wanted. It is withdrawn, and stays on show for its note.
 */
export type Status = ShownStatus | 'withdrawn';

export const shownStatuses = [
  'open',
  'submitted',
  'approved',
  'missed',
  'taken',
  'skipped',
  'ended',
] as const;
export type ShownStatus = (typeof shownStatuses)[number];

export const undoneStatuses: Status[] = ['open', 'missed'];

export const MISSED_AFTER = 24 * HOUR;

export interface Rejection {
  at: Date;
  by: string;
  note: string | null;
  /** Whose work was sent back, as it may be given to someone else afterwards. */
  doneBy: string;
}

/** What the schedule says about one piece of work. */
export interface Slot {
  kind: 'oneOff' | 'calendar' | 'afterDone';
  plannedFor: string;
  plannedDay: Day;
  /**
   * The first day on which it can be ticked. Null if it always can. A weekly chore that is due on
   * Monday 8 February opens on Tuesday the 2nd.
   */
  opensOn: Day | null;
  /**
   * The last day on which it is still worth doing. Null once it has been given up. A weekly chore
   * that is due on Monday 1 February is carried through Sunday the 7th.
   */
  carriedThrough: Day | null;
  /**
   * For a turn: everyone who has had one up to here, with whoever has waited longest first. After
   * Sam on 1 February, Mia on the 2nd and Sam on the 3rd, it is Mia, Sam.
   */
  queueAfter: string[] | null;
}

/** Worked out from the rest at every write, as Firestore can only ask for what is stored. */
export interface Lookups {
  isTurn: boolean;
  /** The days on which Today lists it under Still to do. */
  toDoFrom: Day | null;
  toDoThrough: Day | null;
  deleteAt: Date | null;
}

export interface Occurrence extends ChoreTerms, Slot, Lookups {
  id: string;
  householdId: string;
  choreId: string;

  /** Changes made by hand, which the planner keeps. */
  movedTo: Day | null;
  givenTo: string | null;
  skippedAt: Date | null;

  /** Where it is now, after those changes and any days away. */
  assigneeId: string;
  dueDate: Day;
  dueAt: Date;
  /** Everyone who has had it. Any of them may have ticked it offline. */
  holderIds: string[];

  status: Status;
  doneSteps: DoneStep[];
  /** Stays set through a tick that is taken back, so that the next tick is late too. */
  wasMissed: boolean;
  /** What had become of it by the time that its tick arrived. */
  changedMeanwhile: 'withdrawn' | 'skipped' | 'givenAway' | null;
  completedAt: Date | null;
  reviewedBy: string | null;
  /** From the latest review. */
  note: string | null;
  rejections: Rejection[];
  /** The household's currency when it was approved. Until then it follows the household's. */
  paidIn: string | null;
  takenBy: string | null;
  /** The rivals that its tick closed as taken. Format 1 did not store them. */
  closedIds?: string[];
  /** When the next reminder goes out. Null unless the occurrence is open. */
  remindAt: Date | null;
}

type OccurrenceKey = Pick<Occurrence, 'choreId' | 'plannedFor' | 'plannedDay'>;

/** The same slot always gives the same id, so planning twice adds nothing. */
export function occurrenceIdOf({ choreId, plannedFor, plannedDay }: OccurrenceKey): string {
  return `${choreId}_${plannedFor}_${plannedDay}`;
}

export function keyOfOccurrence(occurrenceId: string): OccurrenceKey {
  const [choreId = '', plannedFor = '', plannedDay = ''] = occurrenceId.split('_');
  return { choreId, plannedFor, plannedDay };
}

export function isUndone({ status }: Occurrence): boolean {
  return undoneStatuses.includes(status);
}

/** The assignee has done their part, whether or not a parent has looked yet. */
export function isDone({ status }: Occurrence): boolean {
  return status === 'submitted' || status === 'approved';
}

export function isDoneByAnyone(occurrence: Occurrence): boolean {
  return isDone(occurrence) || occurrence.status === 'taken';
}

export function isWithdrawn({ status }: Occurrence): boolean {
  return status === 'withdrawn' || status === 'ended';
}

/** A person has decided what becomes of it, so the planner has no say. */
export function isSettled(occurrence: Occurrence): boolean {
  return !isUndone(occurrence) && !isWithdrawn(occurrence);
}

/** An extra job that nobody took up in time. One that was sent back still has its second try. */
export function hasLapsed(occurrence: Occurrence): boolean {
  return occurrence.isOptional && occurrence.status === 'missed' && !isSentBack(occurrence);
}

/** Nobody is expected to do anything more about it. */
export function isFinished(occurrence: Occurrence): boolean {
  return hasLapsed(occurrence) || (!isUndone(occurrence) && occurrence.status !== 'submitted');
}

export function isChangedByHand({
  movedTo,
  givenTo,
}: Pick<Occurrence, 'movedTo' | 'givenTo'>): boolean {
  return movedTo !== null || givenTo !== null;
}

export function isSentBack(occurrence: Occurrence): boolean {
  return isUndone(occurrence) && occurrence.reviewedBy !== null;
}

export function isOverdue({ status, dueAt }: Occurrence, now: Date): boolean {
  return status === 'open' && dueAt < now;
}

export function hasOpened({ opensOn }: Occurrence, today: Day): boolean {
  return opensOn === null || opensOn <= today;
}
