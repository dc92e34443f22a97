import { isChildProfile, isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { eraseChatIdentity } from '../chats/eraseChatIdentity';
import { ignoreUnknownUser } from '../core/authUsers';
import { codesPath } from '../core/codes';
import type { FollowUp } from '../core/followUps';
import { transact, transactIn, type Run } from '../core/scope';
import { tellBuyersOfListEnd } from '../gifts/claimNews';
import { dropWaitingPushes } from '../push/delivery';
import { announceErasure } from './announceErasure';
import { eraseTraces } from './eraseTraces';

export const signInRemoval: FollowUp<{ uid: string }> = {
  name: 'signInRemoval',
  async finish({ auth, database }, { uid }) {
    await auth.deleteUser(uid).catch(ignoreUnknownUser);
    // Second, as this is what has the account's other phones ask Auth whether it still exists.
    await database.collection(paths.users).doc(uid).delete();
  },
};

async function eraseMember(run: Run, member: Member): Promise<void> {
  const { database } = run;
  const { id: memberId, householdId } = member;
  await dropWaitingPushes(run, householdId);
  await database.deleteAll(
    database.where(paths.occurrences(householdId), { assigneeId: memberId }),
  );

  for (const path of [paths.ledger, paths.tallies, paths.challenges, paths.spendRequests]) {
    await database.deleteAll(database.where<{ memberId: string }>(path(householdId), { memberId }));
  }

  const wishLists = await database
    .where(paths.lists(householdId), { ownerMemberId: memberId })
    .get();
  for (const list of wishLists.docs) {
    await transact(run, (scope) => tellBuyersOfListEnd(scope, list.data(), memberId));
    await database.deleteBelow(paths.lists(householdId), list.id);
    await list.ref.delete();
  }

  await eraseTraces(run, member);

  // The member's document goes last, as it is how a second try finds this household.
  await transactIn(run, householdId, async (scope) => {
    const hasDeletedOwnAccount = !isParent(member) && !isChildProfile(member);
    if (hasDeletedOwnAccount) await announceErasure(scope, member);
    for (const path of [paths.wallets, paths.allowances, paths.members])
      scope.transaction.delete(path(householdId), memberId);
  });
}

/** Erases a person from every household that they are or were in. Other people's entries stay. */
export const personErasure: FollowUp<{ uid: string }> = {
  name: 'personErasure',
  async finish(run, { uid }) {
    await signInRemoval.finish(run, { uid });
    await eraseChatIdentity(run, uid);
    await run.database.deleteAll(run.database.everywhere('receipts').where('callerId', '==', uid));
    await run.database.deleteAll(run.database.where(codesPath, { usedBy: uid }));
    const memberships = await run.database
      .everywhere<Member>('members')
      .where('id', '==', uid)
      .get();
    for (const membership of memberships.docs) await eraseMember(run, membership.data());
  },
};
