import { isChildProfile } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { feedTokensPath } from '../calendar/feedTokens';
import { codesPath } from '../core/codes';
import { startFollowUp, type FollowUp } from '../core/followUps';
import { activeMembers, endMembership } from '../core/members';
import type { HouseholdScope } from '../core/scope';
import { signInRemoval } from '../family/personErasure';
import { linksOf, removeLink } from '../links/links';
import { purchasesPath } from '../premium/purchases';
import { dropWaitingPushes } from '../push/delivery';

export const householdErasure: FollowUp<{ householdId: string; profileIds: string[] }> = {
  name: 'householdErasure',
  async finish(run, { householdId, profileIds }) {
    const { database } = run;
    for (const uid of profileIds) await signInRemoval.finish(run, { uid });
    await database.deleteAll(database.where(purchasesPath, { householdId }));
    await dropWaitingPushes(run, householdId);
    // The household's document goes last, or someone could create it anew over what is left.
    await database.deleteBelow(paths.households, householdId);
    await database.collection(paths.households).doc(householdId).delete();
    // A job may have written more until that moment.
    await database.deleteBelow(paths.households, householdId);
  },
};

/** Shuts everyone out at once, and has the rest erased. */
export async function closeHousehold(scope: HouseholdScope): Promise<void> {
  const { transaction, household } = scope;
  const members = await activeMembers(transaction, household.id);
  for (const member of members) await endMembership(scope, member);
  await transaction.deleteMatching(paths.devices(household.id), {});
  for (const link of await linksOf(scope)) removeLink(scope, link);
  await transaction.deleteMatching(codesPath, { householdId: household.id });
  await transaction.deleteMatching(feedTokensPath, { householdId: household.id });
  const profileIds = members.filter(isChildProfile).map(({ id }) => id);
  startFollowUp(scope, householdErasure, { householdId: household.id, profileIds });
}
