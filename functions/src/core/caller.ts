import { isSignInValid } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import type { DocumentKey, Transaction } from '../database/transaction';
import type { CommandScope, SignIn } from './scope';

/** What `loadCaller` reads, for a caller that fetches other documents in the same round trip. */
export function callerDocuments({ uid, handedOverBy }: SignIn, householdId: string): DocumentKey[] {
  const memberIds = handedOverBy === null ? [uid] : [uid, handedOverBy];
  return [
    [paths.households, householdId],
    ...memberIds.map((id): DocumentKey => [paths.members(householdId), id]),
  ];
}

/** Refuses anyone who is not an active member of the household. */
export async function loadCaller(
  reader: Pick<Transaction, 'get'>,
  signIn: SignIn,
  householdId: string,
): Promise<Pick<CommandScope, 'household' | 'caller'>> {
  const members = paths.members(householdId);
  const [household, caller, handingParent] = await Promise.all([
    reader.get(paths.households, householdId),
    reader.get(members, signIn.uid),
    signIn.handedOverBy === null ? null : reader.get(members, signIn.handedOverBy),
  ]);
  if (!household || !caller || !isSignInValid(caller, signIn, handingParent))
    throw new Refusal('notMember');
  return { household, caller };
}
