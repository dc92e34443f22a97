import { isParent, may, type Member } from '../family/member';
import type { Day } from '../time/days';
import type { Time } from '../time/zones';
import type { Amount, Unit } from '../wallet/amount';
import type { Schedule } from './schedule';

export const sharings = ['each', 'turns', 'firstCome'] as const;
export type Sharing = (typeof sharings)[number];

/** What each occurrence copies from its chore, so that an edit never changes finished work. */
export interface ChoreTerms {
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

export interface Chore extends ChoreTerms, Schedule {
  id: string;
  householdId: string;
  notes: string | null;
  /** In the order in which they take turns. */
  assigneeIds: string[];
  dueAt: Date;
  createdBy: string;
  createdByChild: boolean;
  /** Finished or deleted. Either way it no longer counts towards the limit. */
  archived: boolean;
  deleted: boolean;
  deletedDays: DeletedDay[];
  /** Those that it has had as a one-off. Done ones stay on their day when the chore moves. */
  oneOffOccurrenceIds: string[];
  nudgedAt: Date | null;
  /** The span of days for which occurrences were last made. */
  plannedFrom: Day;
  plannedThrough: Day;
  /** The household's `planVersion` when they were last all gone over. */
  planVersion: number;
  /** When the series next needs more occurrences. Null if it never will. */
  extendAt: Date | null;
}

export function termsOf(source: ChoreTerms): ChoreTerms {
  return {
    title: source.title,
    picture: source.picture,
    dueTime: source.dueTime,
    sharing: source.sharing,
    rewardAmount: source.rewardAmount,
    rewardUnit: source.rewardUnit,
    requiresApproval: source.requiresApproval,
    reminderOffsetsMin: source.reminderOffsetsMin,
  };
}

export function mayEditChore(member: Member, chore: Pick<Chore, 'createdBy'>): boolean {
  return may(member, 'assignChores') && (isParent(member) || chore.createdBy === member.id);
}

/** Marking someone away removes chores that others set, so no child may. */
export function maySetAbsences(member: Member): boolean {
  return isParent(member) && may(member, 'assignChores');
}
