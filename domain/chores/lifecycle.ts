import { isParent, type Member } from '../family/member';
import { nextReminderAt } from '../reminders/timing';
import type { Day } from '../time/days';
import { isUndone, type Occurrence } from './occurrence';

const REJECTIONS_KEPT = 20;

/** Whether this member may tick the occurrence, or take its tick back. */
export function mayTickFor(
  member: Member,
  { assigneeId }: Pick<Occurrence, 'assigneeId'>,
): boolean {
  return isParent(member) || member.id === assigneeId;
}

export function mayNudge(member: Member, { assigneeId }: Occurrence): boolean {
  return isParent(member) && member.id !== assigneeId;
}

export function hasOpened({ opensOn }: Occurrence, today: Day): boolean {
  return opensOn === null || opensOn <= today;
}

/** Stored when missed work changes status, so that opening it again cannot skip the review. */
function needsReview({ requiresApproval, status }: Occurrence): boolean {
  return requiresApproval || status === 'missed';
}

/** What a tick leads to. Ticking what is already done changes nothing. */
export function ticked(occurrence: Occurrence, now: Date): Occurrence {
  if (!isUndone(occurrence)) return occurrence;
  const requiresApproval = needsReview(occurrence);
  const status = requiresApproval ? 'submitted' : 'approved';
  return { ...occurrence, requiresApproval, status, completedAt: now, remindAt: null };
}

export function reopened(occurrence: Occurrence, now: Date): Occurrence {
  const remindAt = nextReminderAt(occurrence, now);
  return { ...occurrence, status: 'open', completedAt: null, takenBy: null, remindAt };
}

export function takenBack(occurrence: Occurrence, now: Date): Occurrence {
  return occurrence.status === 'submitted' ? reopened(occurrence, now) : occurrence;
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
  const rejections = [...occurrence.rejections, { at: now, by, note }].slice(-REJECTIONS_KEPT);
  return { ...reopened(occurrence, now), reviewedBy: by, note, rejections };
}

export function taken(occurrence: Occurrence, by: string): Occurrence {
  return {
    ...occurrence,
    requiresApproval: needsReview(occurrence),
    status: 'taken',
    takenBy: by,
    remindAt: null,
  };
}

export function missed(occurrence: Occurrence): Occurrence {
  return { ...occurrence, status: 'missed', remindAt: null };
}
