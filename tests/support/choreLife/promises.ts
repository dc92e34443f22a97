import isEqual from 'fast-deep-equal';
import type { Chore } from '../../../domain/chores/chore';
import { isStillToDo } from '../../../domain/chores/lookups';
import {
  isDone,
  isDoneByAnyone,
  isUndone,
  type Occurrence,
} from '../../../domain/chores/occurrence';
import { sharesSlot } from '../../../domain/chores/planning/plan';
import type { Day } from '../../../domain/time/days';
import type { LedgerEntry } from '../../../domain/wallet/wallet';

export interface Snapshot {
  chore: Chore;
  occurrences: Occurrence[];
  ledger: LedgerEntry[];
  /** By occurrence: whose tick was accepted, and not rejected or taken back since. */
  doers: ReadonlyMap<string, string>;
  today: Day;
}

const idsOf = (occurrences: Occurrence[]) => occurrences.map(({ id }) => id).sort();

/** Whether doing one of them leaves nothing to do of the other. */
function isSameWork(first: Occurrence, second: Occurrence) {
  if (first.id === second.id) return true;
  if (first.sharing === 'each' || second.sharing === 'each') return false;
  return first.plannedDay === second.plannedDay;
}

/** Whether a tick comes too late, as the work is done: here, or by a rival for it. */
export function isDoneAlready(ticked: Occurrence, ofChore: Occurrence[]) {
  // A one-off for 2 February is made weekly from the 1st, and then a one-off again. It now has two
  // planned days for the same work.
  const isRival = (other: Occurrence) =>
    ![ticked.sharing, other.sharing].includes('each') && sharesSlot(ticked, other);
  return ofChore.some((other) => isDone(other) && (other.id === ticked.id || isRival(other)));
}

function canBeFound(occurrence: Occurrence, { chore, today }: Snapshot) {
  const isOnShow = occurrence.dueDate >= today || isStillToDo(occurrence, today);
  return isUndone(occurrence) && isOnShow && !chore.archived;
}

function keepsOneOff(snapshot: Snapshot) {
  const { chore, occurrences } = snapshot;
  if (chore.repeat !== 'none' || chore.deleted) return true;
  const accountedFor = occurrences.filter(
    (one) =>
      one.kind === 'oneOff' &&
      (one.status === 'skipped' || isDoneByAnyone(one) || canBeFound(one, snapshot)),
  );
  if (chore.sharing !== 'each') return accountedFor.length > 0;
  return chore.assigneeIds.every((id) => accountedFor.some(({ plannedFor }) => plannedFor === id));
}

function hasWinners({ occurrences }: Snapshot) {
  // A late tick of a one-off's old day, 2 February, closes its new day, the 1st. If the chore is then
  // made to repeat, the two no longer share a slot.
  const hasClosed = (winner: Occurrence, one: Occurrence) =>
    sharesSlot(one, winner) || winner.closedIds?.includes(one.id);
  return occurrences
    .filter(({ status }) => status === 'taken')
    .every((one) => occurrences.some((other) => isDone(other) && hasClosed(other, one)));
}

function keepsTicks({ occurrences, doers }: Snapshot) {
  return occurrences.every(
    (one) => doers.get(one.id) === (isDone(one) ? one.assigneeId : undefined),
  );
}

function hasOneRound(snapshot: Snapshot) {
  const { chore, occurrences } = snapshot;
  if (chore.repeat !== 'afterDone' || chore.deleted) return true;
  const undone = occurrences.filter((one) => one.kind === 'afterDone' && isUndone(one));
  const submitted = occurrences.filter(
    (one) => one.kind === 'afterDone' && one.status === 'submitted',
  );
  // While Sam's tick of 1 February waits for approval, no round is open. One may be if that day had
  // been skipped, withdrawn or given away before the tick came, or the chore has been daily since.
  const onTime = submitted.filter(
    ({ id, changedMeanwhile }) => changedMeanwhile === null && chore.trackedIds.includes(id),
  );
  if (undone.length + submitted.length === 0) return chore.lastDay !== null;
  return (
    undone.length <= (onTime.length > 0 ? 0 : 1) && undone.every((one) => canBeFound(one, snapshot))
  );
}

function paysOnce({ occurrences, ledger }: Snapshot) {
  const done = occurrences.filter(isDone);
  const approved = done.filter(({ status }) => status === 'approved');
  return (
    isEqual(ledger.map(({ refId }) => refId).sort(), idsOf(approved)) &&
    done.every((one) => done.filter((other) => isSameWork(one, other)).length === 1)
  );
}

const promises = {
  'a one-off is done, skipped or can be found': keepsOneOff,
  'work is closed as taken only while someone has done it': hasWinners,
  'a tick stays until it is rejected or taken back': keepsTicks,
  'a chore that repeats after it was done has one round under way': hasOneRound,
  'nothing is paid twice': paysOnce,
};

export function brokenPromises(snapshot: Snapshot) {
  return Object.entries(promises)
    .filter(([, holds]) => !holds(snapshot))
    .map(([promise]) => promise);
}
