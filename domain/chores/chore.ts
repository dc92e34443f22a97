import { union } from '../collections';
import { isVoidPrice, type CurrencyState } from '../family/currency';
import { isParent, may, type Member } from '../family/member';
import type { Schedule } from '../schedule/schedule';
import { earlierDay, type Day, type Weekday } from '../time/days';
import type { Time } from '../time/zones';
import { isZero, sum, toAmount, units, type Amount, type Unit } from '../wallet/amount';
import { isDone, isFinished, type Occurrence, type Slot } from './occurrence';
import type { Step } from './steps';

export const sharings = ['each', 'turns', 'firstCome'] as const;
export type Sharing = (typeof sharings)[number];

export interface ChoreReward {
  rewardAmount: Amount;
  rewardUnit: Unit;
}

/** What each occurrence copies from its chore, so that an edit never changes finished work. */
export interface ChoreTerms extends ChoreReward {
  title: string;
  picture: string | null;
  steps: Step[];
  dueTime: Time;
  sharing: Sharing;
  /** A job for earning extra. Leaving it undone counts against nobody. */
  isOptional: boolean;
  requiresApproval: boolean;
  reminderOffsetsMin: number[];
  /** The household's when the reward was set. */
  priceVersion: number;
}

type Placement = Pick<Occurrence, 'assigneeId' | 'dueDate'>;

/** What a chore has beyond its form. */
export interface ChoreRecord {
  id: string;
  householdId: string;
  createdBy: string;
  createdByChild: boolean;
  /** Its maker, and everyone who was ever given its work. */
  involvedIds: string[];
  /**
   * The household's when the chore was made. Every second weekend from Saturday 6 February is the
   * 6th, 7th, 20th and 21st. Were weeks to start on Sunday, it would be the 6th, 14th and 20th.
   */
  weekStart: Weekday;
  dueAt: Date;
  /** Finished or deleted. Either way it no longer counts towards the limit. */
  archived: boolean;
  deleted: boolean;
  nudgedAt: Date | null;
  /** The day on which its schedule last took effect. Nothing is planned before it. */
  plannedFrom: Day;
  plannedThrough: Day;
  /** The occurrences that planning needs and could not find by their day, such as a one-off's. */
  trackedIds: string[];
  /** Whose a one-off is now, and when, after days away and changes by hand. For lists of chores. */
  placements: Placement[];
  /** The household's `planVersion` when it was last planned. */
  planVersion: number;
  /** When the series next needs more occurrences, or ends. Null if neither will happen. */
  extendAt: Date | null;
}

export type Chore = ChoreRecord &
  ChoreTerms &
  Schedule & {
    notes: string | null;
    /** In the order in which they were picked. */
    assigneeIds: string[];
  };

export function rewardOf({ rewardAmount, rewardUnit }: ChoreReward): ChoreReward {
  return { rewardAmount, rewardUnit };
}

export function termsOf(source: ChoreTerms): ChoreTerms {
  const { title, picture, dueTime, sharing, isOptional, requiresApproval, reminderOffsetsMin } =
    source;
  return {
    title,
    picture,
    steps: source.steps,
    dueTime,
    sharing,
    isOptional,
    requiresApproval,
    reminderOffsetsMin,
    ...rewardOf(source),
    priceVersion: source.priceVersion,
  };
}

export function pays({ rewardAmount, rewardUnit }: ChoreReward, unit: Unit): boolean {
  return rewardUnit === unit && !isZero(rewardAmount);
}

/** A chore, or one of its occurrences. */
export type Priced = ChoreTerms & Partial<Pick<Occurrence, 'paidIn' | 'status'>>;

/** Clears an unpaid price that a change of currency has made void. Other work comes back as it is. */
export function atPresentPrice<Work extends Priced>(work: Work, household: CurrencyState): Work {
  const isOwed = !isZero(work.rewardAmount) && !work.paidIn;
  return isOwed && isVoidPrice(work.rewardUnit, work.priceVersion, household)
    ? { ...work, rewardAmount: toAmount(0, 'money') }
    : work;
}

export function kindOf({ repeat }: Pick<Schedule, 'repeat'>): Slot['kind'] {
  if (repeat === 'none') return 'oneOff';
  return repeat === 'afterDone' ? repeat : 'calendar';
}

/** Whoever has a one-off left to do or, once it is finished, whoever did it. */
export function placementsOf(occurrences: readonly Occurrence[]): Placement[] {
  const oneOffs = occurrences.filter(({ kind }) => kind === 'oneOff');
  const unfinished = oneOffs.filter((one) => !isFinished(one));
  const placed = unfinished.length > 0 ? unfinished : oneOffs.filter(isDone);
  return placed.map(({ assigneeId, dueDate }) => ({ assigneeId, dueDate }));
}

/**
 * The chore as it stands. A one-off that was set for Sam on 1 February, and then given to Mia and
 * moved to the 3rd, is listed as Mia's on the 3rd.
 */
export function asPlaced(chore: Chore): Chore {
  const { placements } = chore;
  if (placements.length === 0) return chore;
  return {
    ...chore,
    assigneeIds: union(placements.map(({ assigneeId }) => assigneeId)),
    dueDate: placements.map(({ dueDate }) => dueDate).reduce(earlierDay),
  };
}

export function mayEditChore(member: Member, chore: Pick<Chore, 'createdBy'>): boolean {
  return may(member, 'assignChores') && (isParent(member) || chore.createdBy === member.id);
}

/** Marking someone away removes chores that others set, so no child may. */
export function maySetAbsences(member: Member): boolean {
  return isParent(member) && may(member, 'assignChores');
}

/** What these would pay together, for each unit in which that is more than nothing. */
export function totalRewards(rewards: readonly ChoreReward[]): ChoreReward[] {
  return units
    .map((rewardUnit) => {
      const amounts = rewards
        .filter((one) => one.rewardUnit === rewardUnit)
        .map(({ rewardAmount }) => rewardAmount);
      return { rewardUnit, rewardAmount: sum(amounts, rewardUnit) };
    })
    .filter(({ rewardAmount }) => !isZero(rewardAmount));
}
