import isEqual from 'fast-deep-equal';
import { latestDayReached, type Household } from '../../family/household';
import {
  keepingWaiting,
  latestReminderAt,
  nextReminderAt,
  quietUntil,
} from '../../reminders/timing';
import { nextScheduledDay } from '../../schedule/calendar';
import { addDays, earlierDay, laterDay, type Day } from '../../time/days';
import { after } from '../../time/durations';
import { instantOf } from '../../time/zones';
import { firstDayHome, isAway } from '../absence';
import { rewardOf, termsOf, type Chore, type ChoreTerms } from '../chore';
import { withdrawn } from '../lifecycle';
import { DAYS_OF_GRACE, FOR_EVER } from '../lookups';
import {
  hasOpened,
  isChangedByHand,
  isSettled,
  isUndone,
  MISSED_AFTER,
  occurrenceIdOf,
  type Occurrence,
  type Slot,
} from '../occurrence';
import { hasSlot, isPast, type Planning, type WantedSlot } from './planning';

/** A slot's occurrence before anyone has had it. */
export function vacant(
  { chore, household }: { chore: Chore; household: Pick<Household, 'timeZone'> },
  slot: Slot,
): Occurrence {
  return {
    id: occurrenceIdOf({ ...slot, choreId: chore.id }),
    householdId: chore.householdId,
    choreId: chore.id,
    ...slot,
    ...termsOf(chore),
    movedTo: null,
    givenTo: null,
    skippedAt: null,
    assigneeId: slot.plannedFor,
    dueDate: slot.plannedDay,
    dueAt: instantOf(slot.plannedDay, chore.dueTime, household.timeZone),
    holderIds: [slot.plannedFor],
    status: 'withdrawn',
    doneSteps: [],
    wasMissed: false,
    changedMeanwhile: null,
    completedAt: null,
    reviewedBy: null,
    note: null,
    rejections: [],
    paidIn: null,
    takenBy: null,
    remindAt: null,
    isTurn: slot.queueAfter !== null,
    toDoFrom: null,
    toDoThrough: null,
    deleteAt: null,
  };
}

/** A calendar repeat passes over a day away, which gives null. Other work waits for the return. */
function dayAtHome(
  { chore, household }: Planning,
  occurrence: Occurrence,
  assigneeId: string,
): Day | null {
  const { kind, movedTo, plannedDay } = occurrence;
  const day = movedTo ?? (kind === 'oneOff' ? chore.dueDate : plannedDay);
  if (kind !== 'calendar' || isChangedByHand(occurrence))
    return firstDayHome(household.absences, [assigneeId], day);
  return isAway(household.absences, assigneeId, day) ? null : day;
}

/**
 * The last day on which it is worth doing: the eve of its next repeat, or a week on if it has none.
 * Monday 1 February's is carried through Sunday the 7th. If the series moves to Thursdays on the
 * 2nd, that becomes Wednesday the 3rd.
 */
function carriedThrough(chore: Chore, occurrence: Occurrence, dueDate: Day): Day | null {
  if (occurrence.kind !== 'calendar' || chore.repeat === 'afterDone') return FOR_EVER;
  const next = nextScheduledDay(chore, laterDay(addDays(dueDate, 1), chore.plannedFrom));
  const lastDay = next ? addDays(next, -1) : addDays(dueDate, DAYS_OF_GRACE);
  if (dueDate >= chore.plannedFrom) return lastDay;
  // A new schedule can only shorten this, so going from daily to weekly brings back no old miss.
  return occurrence.carriedThrough && earlierDay(occurrence.carriedThrough, lastDay);
}

/** What has opened stays open, as its tick may be waiting on a phone. */
function opensOn(
  { household, now }: Planning,
  slot: WantedSlot,
  earlier: Occurrence,
  dueDate: Day,
): Day | null {
  if (hasOpened(earlier, latestDayReached(household, now))) return earlier.opensOn;
  return slot.opensOn && earlierDay(slot.opensOn, dueDate);
}

/** An edit of a series reaches only what is still ahead. */
function termsOn(planning: Planning, slot: WantedSlot, earlier: Occurrence, day: Day): ChoreTerms {
  const isOfSeries = slot.kind === 'calendar' && earlier.kind === 'calendar' && hasSlot(earlier);
  const keepsTerms = isOfSeries && isPast(planning, day, earlier.dueTime);
  return { ...termsOf(keepsTerms ? earlier : planning.chore), sharing: slot.sharing };
}

/** It takes its place in the rota, and a skipped day also a new title or reward. */
function keepSettled(planning: Planning, slot: WantedSlot, earlier: Occurrence): Occurrence {
  const occurrence = { ...earlier, kind: slot.kind, queueAfter: slot.queueAfter };
  if (earlier.status !== 'skipped') return occurrence;
  const terms = termsOn(planning, slot, earlier, earlier.dueDate);
  const { title, picture, priceVersion } = terms;
  return { ...occurrence, title, picture, ...rewardOf(terms), priceVersion };
}

/** At 22:00, in quiet hours, a chore moves from 21:30 to 21:45: its held reminder still comes. */
function movedReminderAt(
  { household, now }: Planning,
  earlier: Occurrence,
  moved: Pick<Occurrence, 'dueAt' | 'reminderOffsetsMin'>,
): Date | null {
  const next = nextReminderAt(moved, now);
  const passed = latestReminderAt(moved, now);
  if (passed === null) return next;
  const wasStillAhead = isEqual(earlier.remindAt, nextReminderAt(earlier, now));
  const isPassedOneHeld = (quietUntil(household, passed) ?? passed) > now;
  if (wasStillAhead && !isPassedOneHeld) return next;
  return keepingWaiting(earlier.remindAt, next, household, now);
}

/** Works out whose a wanted occurrence is, on which day, and on what terms. */
export function fillSlot(planning: Planning, slot: WantedSlot, earlier: Occurrence): Occurrence {
  if (isSettled(earlier)) return keepSettled(planning, slot, earlier);

  const { chore, household, activeIds, now } = planning;
  const occurrence = { ...earlier, ...slot, opensOn: earlier.opensOn };
  const assigneeId = occurrence.givenTo ?? slot.plannedFor;
  const dueDate = dayAtHome(planning, occurrence, assigneeId);
  if (dueDate === null || !activeIds.includes(assigneeId)) return withdrawn(occurrence);

  const terms = termsOn(planning, slot, earlier, dueDate);
  const dueAt = instantOf(dueDate, terms.dueTime, household.timeZone);
  const keepsTime = isUndone(earlier) && isEqual(dueAt, earlier.dueAt);
  const keepsReminder = keepsTime && isEqual(terms.reminderOffsetsMin, earlier.reminderOffsetsMin);
  const isStillLate =
    keepsTime || (dueDate === earlier.dueDate && after(dueAt, MISSED_AFTER) <= now);

  return {
    ...occurrence,
    ...terms,
    // Work that was unwanted returns without its old review.
    ...(!hasSlot(earlier) && { reviewedBy: null, note: null }),
    assigneeId,
    dueDate,
    dueAt,
    opensOn: opensOn(planning, slot, earlier, dueDate),
    carriedThrough: carriedThrough(chore, occurrence, dueDate),
    status: earlier.status === 'missed' && isStillLate ? 'missed' : 'open',
    wasMissed: earlier.wasMissed && isStillLate,
    remindAt: keepsReminder
      ? earlier.remindAt
      : movedReminderAt(planning, earlier, { ...terms, dueAt }),
  };
}
