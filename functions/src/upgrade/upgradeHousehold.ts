import { FORMAT, isUpgraded } from '../../../domain/format';
import { paths } from '../../../domain/paths';
import { isFormat1Chore } from '../../../domain/upgrade/format1';
import { forEachGroup } from '../core/forEachDue';
import { activeMembers } from '../core/members';
import { transactIn, type Run } from '../core/scope';
import { pagesOf } from '../database/pages';
import { copyIntoLinks } from '../links/links';
import { upgradeAccess } from './upgradeAccess';
import { upgradeChallenges } from './upgradeChallenges';
import { storedChoresPath, upgradeChore } from './upgradeChore';
import { upgradeHandOver } from './upgradeHandOver';
import { upgradeShopping } from './upgradeShopping';

/** Converts one household from format 1. It is marked last, so one that is cut off is taken up again. */
export async function upgradeHousehold(run: Run, householdId: string): Promise<void> {
  const { database, now } = run;
  const household = await database.get(paths.households, householdId);
  if (!household || isUpgraded(household)) return;
  const activeIds = (await activeMembers(database, householdId)).map(({ id }) => id);

  // Chores share no documents, so they go side by side. A command may be waiting.
  await forEachGroup(
    pagesOf(database.collection(storedChoresPath(householdId))),
    ({ id }) => id,
    async (_id, chores) => {
      for (const chore of chores.map((one) => one.data()).filter(isFormat1Chore))
        await upgradeChore(database, { household, activeIds, now }, chore);
    },
  );

  await upgradeShopping(run, householdId);

  await transactIn(run, householdId, async (scope) => {
    if (isUpgraded(scope.household)) return;
    await upgradeHandOver(scope);
    await upgradeAccess(scope);
    await upgradeChallenges(scope);
    await copyIntoLinks(scope);
    scope.transaction.update(paths.households, householdId, {
      format: FORMAT,
      dayBeforeZoneChange: null,
    });
  });
}
