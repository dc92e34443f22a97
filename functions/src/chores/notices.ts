import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import { isZero } from '../../../domain/wallet/amount';
import { toChore } from '../push/destinations';
import { amountIn, phrase, type Notice } from '../push/notice';

export function nudgeNotice(occurrence: Occurrence, parent: Member, assignee: Member): Notice {
  return {
    title: phrase('notices.choreOf', { name: assignee.displayName, title: occurrence.title }),
    body: phrase('notices.nudge', { name: parent.displayName }),
    destination: toChore(occurrence),
  };
}

export function submissionNotice(occurrence: Occurrence, assignee: Member): Notice {
  return {
    title: phrase('notices.finished', { name: assignee.displayName }),
    body: phrase('notices.waitingForApproval', { title: occurrence.title }),
    destination: toChore(occurrence),
  };
}

export function reviewNotice(occurrence: Occurrence, household: Household): Notice {
  const { title, status, note, rewardAmount, rewardUnit } = occurrence;
  const destination = toChore(occurrence);
  if (status !== 'approved') {
    return {
      title: phrase('notices.tryAgain', { title }),
      body: note ?? phrase('notices.oneMoreGo'),
      destination,
    };
  }
  const body = isZero(rewardAmount)
    ? phrase('notices.wellDone')
    : phrase('notices.earned', { amount: amountIn(household, rewardAmount, rewardUnit) });
  return { title: phrase('notices.approved', { title }), body, destination };
}
