import isEqual from 'fast-deep-equal';
import { nextReminderAt } from '../../reminders/timing';
import { earlierDay, type Day } from '../../time/days';
import { after } from '../../time/durations';
import { dayAt, instantOf } from '../../time/zones';
import { firstDayHome, isAway } from '../absence';
import { termsOf } from '../chore';
import { withdrawn } from '../lifecycle';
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
import { isPast, type Planning } from './planning';

/** A slot's occurrence before anyone has had it. */
export function vacant(
  { chore, household }: Pick<Planning, 'chore' | 'household'>,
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
    wasMissed: false,
    changedMeanwhile: null,
    completedAt: null,
    reviewedBy: null,
    note: null,
    rejections: [],
    takenBy: null,
    remindAt: null,
    isTurn: slot.queueAfter !== null,
    toDoFrom: null,
    toDoThrough: null,
    deleteAt: null,
  };
}

/** A calendar repeat passes over a day away, which gives null. Other work waits for the return. */
function dayAtHome(planning: Planning, occurrence: Occurrence, assigneeId: string): Day | null {
  const {
    chore,
    household: { absences },
  } = planning;
  const { kind, movedTo, plannedDay } = occurrence;
  const day = movedTo ?? (kind === 'oneOff' ? chore.dueDate : plannedDay);
  if (kind === 'calendar' && !isChangedByHand(occurrence))
    return isAway(absences, assigneeId, day) ? null : day;

  const ownDay = firstDayHome(absences, [assigneeId], day);
  const isRace = chore.sharing === 'firstCome';
  return isRace && firstDayHome(absences, chore.assigneeIds, day) < ownDay ? null : ownDay;
}

/** Works out whose a wanted occurrence is, on which day, and on what terms. */
export function fillSlot(planning: Planning, slot: Slot, earlier: Occurrence): Occurrence {
  const { chore, household, activeIds, now } = planning;
  const occurrence = { ...earlier, ...slot, opensOn: earlier.opensOn };
  if (isSettled(occurrence)) return occurrence;

  const assigneeId = occurrence.givenTo ?? slot.plannedFor;
  const dueDate = dayAtHome(planning, occurrence, assigneeId);
  if (dueDate === null || !activeIds.includes(assigneeId)) return withdrawn(occurrence);

  // An edit of a series reaches only what is still ahead.
  const keepsTerms =
    slot.kind === 'calendar' && isUndone(earlier) && isPast(planning, dueDate, earlier.dueTime);
  const terms = termsOf(keepsTerms ? earlier : chore);
  const dueAt = instantOf(dueDate, terms.dueTime, household.timeZone);

  const keepsTime = isUndone(earlier) && isEqual(dueAt, earlier.dueAt);
  const keepsReminder = keepsTime && isEqual(terms.reminderOffsetsMin, earlier.reminderOffsetsMin);
  const isStillLate =
    keepsTime || (dueDate === earlier.dueDate && after(dueAt, MISSED_AFTER) <= now);
  // What has opened stays open, as its tick may be waiting on a phone.
  const isOpenAlready = hasOpened(earlier, dayAt(now, household.timeZone));

  return {
    ...occurrence,
    ...terms,
    assigneeId,
    dueDate,
    dueAt,
    opensOn: isOpenAlready ? earlier.opensOn : slot.opensOn && earlierDay(slot.opensOn, dueDate),
    status: earlier.status === 'missed' && isStillLate ? 'missed' : 'open',
    wasMissed: earlier.wasMissed && isStillLate,
    remindAt: keepsReminder ? earlier.remindAt : nextReminderAt({ ...terms, dueAt }, now),
  };
}
