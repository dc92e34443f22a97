import { union } from '../collections';
import { isParent, type Member } from '../family/member';
import { nextReminderAt } from '../reminders/timing';
import { after } from '../time/durations';
import { isDoneByAnyone, isUndone, isWithdrawn, MISSED_AFTER, type Occurrence } from './occurrence';

/** Whether this member may tick in someone's name, or take that tick back. */
export function mayTickFor(member: Member, doerId: string): boolean {
  return isParent(member) || member.id === doerId;
}

export function mayNudge(member: Member, { assigneeId }: Occurrence): boolean {
  return isParent(member) && member.id !== assigneeId;
}

function changeSince(occurrence: Occurrence, doerId: string): Occurrence['changedMeanwhile'] {
  if (isWithdrawn(occurrence)) return 'withdrawn';
  if (occurrence.status === 'skipped') return 'skipped';
  return occurrence.assigneeId === doerId ? null : 'givenAway';
}

/** What a tick leads to. No phone's clock is trusted, so a child's late tick goes to a parent. */
export function ticked(
  occurrence: Occurrence,
  doer: Pick<Member, 'id' | 'role'>,
  now: Date,
): Occurrence {
  if (isDoneByAnyone(occurrence)) return occurrence;
  const changedMeanwhile = changeSince(occurrence, doer.id);
  const isLate = occurrence.wasMissed || changedMeanwhile !== null;
  const needsReview = occurrence.requiresApproval || (isLate && !isParent(doer));
  return {
    ...occurrence,
    status: needsReview ? 'submitted' : 'approved',
    assigneeId: doer.id,
    changedMeanwhile,
    completedAt: now,
    remindAt: null,
  };
}

export function reopened(occurrence: Occurrence, now: Date): Occurrence {
  return {
    ...occurrence,
    status: 'open',
    wasMissed: occurrence.wasMissed || after(occurrence.dueAt, MISSED_AFTER) <= now,
    skippedAt: null,
    takenBy: null,
    remindAt: nextReminderAt(occurrence, now),
  };
}

/** For work that changes hands, as a review's note was meant for whoever had it. */
function unreviewed(occurrence: Occurrence): Occurrence {
  return { ...occurrence, reviewedBy: null, note: null };
}

export function givenAway(occurrence: Occurrence, to: string): Occurrence {
  return { ...unreviewed(occurrence), givenTo: to, holderIds: union(occurrence.holderIds, [to]) };
}

/** Back to what it was before its tick. */
export function takenBack(occurrence: Occurrence, now: Date): Occurrence {
  const { status, changedMeanwhile, givenTo, plannedFor } = occurrence;
  if (status !== 'submitted') return occurrence;
  const unticked = { ...occurrence, changedMeanwhile: null, completedAt: null };

  switch (changedMeanwhile) {
    case null:
      return reopened(unticked, now);
    case 'givenAway':
      return reopened({ ...unreviewed(unticked), assigneeId: givenTo ?? plannedFor }, now);
    case 'withdrawn':
    case 'skipped':
      return { ...unticked, status: changedMeanwhile };
  }
}

export function approved(occurrence: Occurrence, by: string, note: string | null): Occurrence {
  return { ...occurrence, status: 'approved', reviewedBy: by, note };
}

export function rejected(
  occurrence: Occurrence,
  by: string,
  note: string | null,
  now: Date,
): Occurrence {
  const rejections = [
    ...occurrence.rejections,
    { at: now, by, note, doneBy: occurrence.assigneeId },
  ];
  const reviewed = { ...occurrence, reviewedBy: by, note, rejections, doneSteps: [] };
  // The note is for whoever did the work, so it stays theirs even if it had been given away.
  const isClaimedBack = occurrence.changedMeanwhile === 'givenAway';
  return takenBack(
    isClaimedBack
      ? { ...reviewed, givenTo: occurrence.assigneeId, changedMeanwhile: null }
      : reviewed,
    now,
  );
}

export function taken(occurrence: Occurrence, by: string): Occurrence {
  return { ...occurrence, status: 'taken', takenBy: by, remindAt: null };
}

export function missed(occurrence: Occurrence): Occurrence {
  return { ...occurrence, status: 'missed', wasMissed: true, remindAt: null };
}

export function skipped(occurrence: Occurrence, now: Date): Occurrence {
  return { ...occurrence, status: 'skipped', skippedAt: now, remindAt: null };
}

/** It keeps its terms, so a tick that is still on its way gets the reward that was on show. */
export function withdrawn(occurrence: Occurrence): Occurrence {
  if (!isUndone(occurrence)) return occurrence;
  return { ...occurrence, status: 'withdrawn', movedTo: null, givenTo: null, remindAt: null };
}

/** For work whose chore or person is gone. A miss stays in the history, and is no longer to do. */
export function givenUp(occurrence: Occurrence): Occurrence {
  if (occurrence.status !== 'missed') return withdrawn(occurrence);
  return occurrence.toDoThrough === null ? occurrence : { ...occurrence, carriedThrough: null };
}
