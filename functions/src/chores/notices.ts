import { totalRewards } from '../../../domain/chores/chore';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import { digestOf } from '../core/secrets';
import { toChore, toToday } from '../push/destinations';
import { amountIn, phrase, type Notice } from '../push/notice';

export function nudgeNotice(occurrence: Occurrence, parent: Member, assignee: Member): Notice {
  return {
    title: phrase('notices.choreOf', { name: assignee.displayName, title: occurrence.title }),
    body: phrase('notices.nudge', { name: parent.displayName }),
    destination: toChore(occurrence),
  };
}

export interface Submission extends Pick<
  Occurrence,
  'id' | 'householdId' | 'assigneeId' | 'title'
> {
  doerName: string;
}

/** Each child has one of these on a parent's phone, which counts all that waits. */
export function submissionNotice(latest: Submission, waitingCount: number): Notice {
  const { householdId, assigneeId, doerName, title } = latest;
  const values = { name: doerName, title, count: waitingCount };
  return {
    title: phrase('notices.finished', values),
    body: phrase('notices.waitingForApproval', { ...values, others: waitingCount - 1 }),
    destination: waitingCount > 1 ? toToday(householdId) : toChore(latest),
    // APNs takes 64 bytes.
    tag: digestOf(`submissions ${householdId} ${assigneeId}`),
  };
}

export function approvalNotice(occurrences: Occurrence[], household: Household): Notice {
  const [first, second] = totalRewards(occurrences).map(({ rewardAmount, rewardUnit }) =>
    amountIn(household, rewardAmount, rewardUnit),
  );
  const earned =
    first && second
      ? phrase('notices.earnedBoth', { first, second })
      : first && phrase('notices.earned', { amount: first });
  const body = earned ?? phrase('notices.wellDone');

  const [only] = occurrences;
  if (only && occurrences.length === 1)
    return {
      title: phrase('notices.approved', { title: only.title }),
      body,
      destination: toChore(only),
    };
  return {
    title: phrase('notices.approvedSeveral', { count: occurrences.length }),
    body,
    destination: toToday(household.id),
  };
}

export function rejectionNotice(occurrence: Occurrence, note: string | null): Notice {
  const { title } = occurrence;
  const mayTryAgain = isUndone(occurrence);
  return {
    title: phrase(mayTryAgain ? 'notices.tryAgain' : 'notices.ended', { title }),
    body: note ?? phrase(mayTryAgain ? 'notices.oneMoreGo' : 'notices.notApproved'),
    destination: toChore(occurrence),
  };
}
