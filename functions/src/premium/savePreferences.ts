import type { CommandInput } from '../../../domain/commands';
import { preferencesDraftOf } from '../../../domain/edits/drafts';
import { isParent, may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { needsPremium } from '../../../domain/premium/preferences';
import { permit, Refusal } from '../../../domain/refusal';
import type { Weekday } from '../../../domain/time/days';
import { firstPayoutDay } from '../../../domain/wallet/autoPayout';
import { todayIn, type CommandScope } from '../core/scope';
import { releaseHeldReminders } from '../reminders/sendReminders';
import { scheduleAutoPayout } from '../wallet/autoPayout';
import { requirePremium } from './requirePremium';

function changeAutoPayout(scope: CommandScope, weekday: Weekday | null): void {
  permit(may(scope.caller, 'editWallet'));
  if (weekday === null) return scheduleAutoPayout(scope, null);
  if (scope.household.rewardMode === 'points')
    throw new Refusal('payoutNeedsMoney', { field: 'autoPayoutDay' });
  scheduleAutoPayout(scope, firstPayoutDay(todayIn(scope), weekday));
}

export async function savePreferences(
  scope: CommandScope,
  wanted: CommandInput<'savePreferences'>,
): Promise<void> {
  const { transaction, household, caller } = scope;
  permit(isParent(caller));
  const before = preferencesDraftOf(household);
  if (needsPremium(before, wanted)) requirePremium(scope);
  transaction.update(paths.households, household.id, wanted);

  if (wanted.quietStart !== before.quietStart || wanted.quietEnd !== before.quietEnd)
    await releaseHeldReminders(scope);
  if (wanted.autoPayoutDay !== before.autoPayoutDay) changeAutoPayout(scope, wanted.autoPayoutDay);
}
