import type { Occurrence, Rejection } from '../../../domain/chores/occurrence';
import { inPresentFormat } from '../../../domain/upgrade/format1';

/** A line of the chore history: an occurrence, or one of the times that it was sent back. */
export interface HistoryRow extends Occurrence {
  rejection?: Rejection;
}

/** Each rejection, and then the outcome if the work has one. */
export function choreRowsOf(stored: Occurrence): HistoryRow[] {
  const occurrence = inPresentFormat(stored);
  const rejections = occurrence.rejections.map((rejection) => ({
    ...occurrence,
    rejection,
    assigneeId: rejection.doneBy,
    completedAt: null,
    reviewedBy: rejection.by,
    note: rejection.note,
  }));
  const { status } = occurrence;
  if (status === 'approved') return [...rejections, occurrence];
  if (status !== 'submitted' && status !== 'missed') return rejections;
  // Its latest review was a rejection, which has a row of its own.
  return [...rejections, { ...occurrence, reviewedBy: null, note: null }];
}
