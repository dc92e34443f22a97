import type { CommandInput } from '../../../domain/commands';
import { isParent, may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { needsPremium } from '../../../domain/premium/preferences';
import { permit } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { releaseHeldReminders } from '../reminders/sendReminders';
import { scheduleAutoPayout } from '../wallet/autoPayout';
import { requirePremium } from './requirePremium';

export async function savePreferences(
  scope: CommandScope,
  wanted: CommandInput<'savePreferences'>,
): Promise<void> {
  const { transaction, household: before, caller } = scope;
  permit(isParent(caller));
  if (needsPremium(before, wanted)) requirePremium(scope);
  const household = { ...before, ...wanted };
  transaction.update(paths.households, before.id, wanted);

  if (wanted.quietStart !== before.quietStart || wanted.quietEnd !== before.quietEnd)
    await releaseHeldReminders(scope);
  if (wanted.autoPayoutDay !== before.autoPayoutDay) {
    permit(may(caller, 'editWallet'));
    scheduleAutoPayout({ ...scope, household });
  }
}
