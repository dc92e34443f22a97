import { accountCalls } from '../../../domain/accounts/calls';
import type { Household } from '../../../domain/family/household';
import { defaultPermissions } from '../../../domain/family/member';
import { FORMAT } from '../../../domain/format';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { standardPreferences } from '../../../domain/premium/preferences';
import { Refusal } from '../../../domain/refusal';
import { requireConfirmedEmail } from '../core/authUsers';
import { transact, type Run, type SignIn } from '../core/scope';
import { admitMember } from './admission';

export async function createHousehold(run: Run, data: unknown, signIn: SignIn): Promise<void> {
  const { uid } = signIn;
  const { householdId, displayName, locale, ...settings } = parseInput(
    accountCalls.createHousehold,
    data,
  );
  const email = await requireConfirmedEmail(run, signIn);

  await transact(run, async (scope) => {
    const existing = await scope.transaction.get(paths.households, householdId);
    const isReplay = existing?.ownerId === uid;
    if (isReplay) return;
    if (existing) throw new Refusal('householdIdTaken');

    const household: Household = {
      id: householdId,
      format: FORMAT,
      ownerId: uid,
      ...settings,
      ...standardPreferences,
      createdAt: run.now,
      dayBeforeZoneChange: null,
      absences: [],
      planVersion: 0,
      premiumUntil: null,
      autoPayoutAt: null,
    };
    scope.transaction.set(paths.households, household);
    await admitMember(
      { ...scope, household },
      {
        id: uid,
        email,
        displayName,
        locale,
        role: 'owner',
        permissions: defaultPermissions('owner'),
      },
    );
  });
}
