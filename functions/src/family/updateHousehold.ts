import { omit } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { latestDayReached, type Household } from '../../../domain/family/household';
import { isParent } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import { nextPayoutDay } from '../../../domain/wallet/autoPayout';
import { queueReplanning } from '../chores/replanning';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { eventRescheduling } from '../events/storeEvent';
import { copyIntoLinks } from '../links/links';
import { rescheduleChallenges } from '../premium/challenges';
import { releaseHeldReminders } from '../reminders/sendReminders';
import { rescheduleAllowances } from '../wallet/allowances';
import { scheduleAutoPayout } from '../wallet/autoPayout';
import { leaveCurrency } from './leaveCurrency';

async function followTimeZone(scope: HouseholdScope, before: Household): Promise<void> {
  scope.transaction.update(paths.households, before.id, {
    dayBeforeZoneChange: latestDayReached(before, scope.now),
  });
  // Quiet hours end at another moment now.
  await releaseHeldReminders({ ...scope, household: before });
  queueReplanning(scope);
  scheduleAutoPayout(scope, nextPayoutDay(before));
  await eventRescheduling.start(scope, null);
  await rescheduleAllowances(scope);
  await rescheduleChallenges(scope);
}

export async function updateHousehold(
  scope: CommandScope,
  changes: CommandInput<'updateHousehold'>,
): Promise<void> {
  const { transaction, household: before, caller } = scope;
  permit(isParent(caller));
  const household = { ...before, ...omit(changes, ['keepNumbers']) };
  transaction.set(paths.households, household);

  if (household.currency !== before.currency) await leaveCurrency(scope, changes);
  if (household.name !== before.name || household.currency !== before.currency)
    await copyIntoLinks({ ...scope, household });
  if (household.timeZone !== before.timeZone) await followTimeZone({ ...scope, household }, before);
}
