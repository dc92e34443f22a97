import type { Chore, Sharing } from '../chores/chore';
import { FOR_EVER, withLookups } from '../chores/lookups';
import { MISSED_AFTER, type Occurrence, type Rejection } from '../chores/occurrence';
import { omit, union } from '../collections';
import { scheduleFields, scheduleOf } from '../schedule/schedule';
import type { Day, Weekday } from '../time/days';
import { after } from '../time/durations';
import type { Time } from '../time/zones';
import type { Amount, Unit } from '../wallet/amount';

// What the first release stored, and as much of format 2 as one document can tell.

interface Format1Terms {
  title: string;
  picture: string | null;
  dueTime: Time;
  sharing: Sharing;
  rewardAmount: Amount;
  rewardUnit: Unit;
  requiresApproval: boolean;
  reminderOffsetsMin: number[];
}

export interface DeletedDay {
  day: Day;
  /** Null when the day is deleted for whoever the chore is assigned to. */
  assigneeId: string | null;
}

export interface Format1Chore extends Format1Terms {
  id: string;
  householdId: string;
  notes: string | null;
  assigneeIds: string[];
  dueDate: Day;
  dueAt: Date;
  repeat:
    | 'none'
    | 'daily'
    | 'weekdays'
    | 'weekly'
    | 'monthly'
    | 'chosenDays'
    | 'everyFewDays'
    | 'everyFewWeeks';
  /** These two were stored whatever the repeat, so they may be left over from an earlier one. */
  repeatDays: Weekday[];
  repeatEvery: number;
  createdBy: string;
  createdByChild: boolean;
  archived: boolean;
  deleted: boolean;
  deletedDays: DeletedDay[];
  oneOffOccurrenceIds: string[];
  nudgedAt: Date | null;
  plannedFrom: Day;
  plannedThrough: Day;
  planVersion: number;
  extendAt: Date | null;
}

export interface Format1Occurrence extends Format1Terms {
  id: string;
  householdId: string;
  choreId: string;
  assigneeId: string;
  dueDate: Day;
  dueAt: Date;
  isOneOff: boolean;
  opensOn: Day | null;
  status: 'open' | 'submitted' | 'approved' | 'missed' | 'taken';
  completedAt: Date | null;
  reviewedBy: string | null;
  note: string | null;
  rejections: Omit<Rejection, 'doneBy'>[];
  takenBy: string | null;
  tickedAs: string | null;
  remindAt: Date | null;
}

const MONDAY = 1;

export function isFormat1Chore(chore: Chore | Format1Chore): chore is Format1Chore {
  return 'deletedDays' in chore;
}

export function isFormat1Occurrence(
  occurrence: Occurrence | Format1Occurrence,
): occurrence is Format1Occurrence {
  return 'isOneOff' in occurrence;
}

export function upgradedChore(old: Format1Chore): Chore {
  const repeatDays = old.repeat === 'chosenDays' ? old.repeatDays : [];
  return {
    ...omit(old, ['deletedDays', 'oneOffOccurrenceIds', ...scheduleFields]),
    ...scheduleOf({ ...old, repeatDays, lastDay: null }),
    isOptional: false,
    steps: [],
    priceVersion: 0,
    involvedIds: union([old.createdBy], old.assigneeIds),
    // No schedule of format 1 depends on it. The server puts in the household's.
    weekStart: MONDAY,
    placements: [],
    trackedIds: [...old.oneOffOccurrenceIds].sort(),
  };
}

/** Format 1 forgot a miss at the next tick, but the time of that tick or its rejection tells. */
function wasMissed({ status, dueAt, completedAt, rejections }: Format1Occurrence): boolean {
  const lastChangedAt = completedAt ?? rejections.at(-1)?.at ?? dueAt;
  return status === 'missed' || lastChangedAt >= after(dueAt, MISSED_AFTER);
}

/** Whether a miss is still worth doing depends on its chore, so that is left to the server. */
function carriedThrough({ status, isOneOff, dueDate }: Format1Occurrence): Day | null {
  if (status === 'missed') return null;
  return isOneOff ? FOR_EVER : dueDate;
}

export function upgradedOccurrence(old: Format1Occurrence): Occurrence {
  const occurrence: Occurrence = {
    ...omit(old, ['isOneOff', 'tickedAs']),
    isOptional: false,
    steps: [],
    doneSteps: [],
    priceVersion: 0,
    paidIn: null,
    kind: old.isOneOff ? 'oneOff' : 'calendar',
    plannedFor: old.assigneeId,
    plannedDay: old.dueDate,
    carriedThrough: carriedThrough(old),
    queueAfter: null,
    movedTo: null,
    givenTo: null,
    skippedAt: null,
    holderIds: [old.assigneeId],
    rejections: old.rejections.map((rejection) => ({ ...rejection, doneBy: old.assigneeId })),
    wasMissed: wasMissed(old),
    changedMeanwhile: null,
    isTurn: false,
    toDoFrom: null,
    toDoThrough: null,
    deleteAt: null,
  };
  // The zone only dates a rejection, and the server does that again in the household's.
  return withLookups(occurrence, 'UTC', old.dueAt);
}

/** For whatever reads a household that may not be upgraded yet. */
export function inPresentFormat(occurrence: Occurrence | Format1Occurrence): Occurrence {
  return isFormat1Occurrence(occurrence) ? upgradedOccurrence(occurrence) : occurrence;
}
