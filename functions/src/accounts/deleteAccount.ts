import { accountCalls } from '../../../domain/accounts/calls';
import { isOwner } from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { Refusal } from '../../../domain/refusal';
import { ignoreUnknownUser } from '../core/authUsers';
import { loadCaller, loadOwnAccount } from '../core/caller';
import { startFollowUp } from '../core/followUps';
import { transact, type Run, type SignIn } from '../core/scope';
import { dismissMember } from '../family/departure';
import { personErasure } from '../family/personErasure';
import { upgradeHousehold } from '../upgrade/upgradeHousehold';
import { closeHousehold } from './householdErasure';

/** Access ends in this one transaction. The follow-ups that it records do the erasing. */
export async function deleteAccount(run: Run, data: unknown, signIn: SignIn): Promise<void> {
  const { householdIdsToDelete } = parseInput(accountCalls.deleteAccount, data);
  const account = await run.auth.getUser(signIn.uid).catch(ignoreUnknownUser);
  // Either the reply to an earlier try was lost, or a removed child's token has outlived them.
  if (!account) return;
  for (const householdId of (await loadOwnAccount(run.database, signIn))?.householdIds ?? [])
    await upgradeHousehold(run, householdId);

  await transact(run, async (base) => {
    const { transaction } = base;
    const user = await loadOwnAccount(transaction, signIn);

    for (const householdId of user?.householdIds ?? []) {
      const scope = { ...base, ...(await loadCaller(transaction, signIn, householdId)) };
      if (!isOwner(scope.caller)) await dismissMember(scope, scope.caller);
      else if (householdIdsToDelete.includes(householdId)) await closeHousehold(scope);
      else throw new Refusal('confirmHouseholdDeletion', { name: scope.household.name });
    }
    startFollowUp(base, personErasure, { uid: signIn.uid });
  });
}
