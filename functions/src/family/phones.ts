import { accountCalls } from '../../../domain/accounts/calls';
import type { CommandInput } from '../../../domain/commands';
import {
  isParent,
  isChildProfile,
  maySwitchTo,
  type Member,
  type ProfileClaims,
} from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { revokeFeed } from '../calendar/feedTokens';
import { loadCaller } from '../core/caller';
import { checkCode, issueCode, markCodeUsed } from '../core/codes';
import { requireMember, updateMember } from '../core/members';
import { transact, type CommandScope, type Run, type SignIn } from '../core/scope';
import { checkPin } from './pins';

async function tokenFor(
  { auth }: Run,
  member: Member,
  handedOverBy: string | null,
): Promise<{ token: string }> {
  const claims: ProfileClaims = { signInVersion: member.signInVersion, handedOverBy };
  return {
    token: await auth.createCustomToken(member.id, isChildProfile(member) ? claims : undefined),
  };
}

async function requireChildProfile(scope: CommandScope, memberId: string): Promise<Member> {
  permit(isParent(scope.caller));
  const member = await requireMember(scope, memberId);
  permit(isChildProfile(member));
  return member;
}

/** Hands a parent's phone to a child, on to a sibling, or back. */
export async function switchProfile(
  run: Run,
  data: unknown,
  signIn: SignIn,
): Promise<{ token: string }> {
  const { householdId, memberId, pin } = parseInput(accountCalls.switchProfile, data);
  const member = await transact(run, async (base) => {
    const scope = { ...base, ...(await loadCaller(base.transaction, signIn, householdId)) };
    const wanted = await requireMember(scope, memberId);
    permit(maySwitchTo(scope.caller, signIn.handedOverBy, wanted));
    if (!scope.caller.hasPin) throw new Refusal('parentPinNeeded');
    await checkPin(scope, memberId, pin);
    return wanted;
  });
  return tokenFor(run, member, signIn.handedOverBy ?? signIn.uid);
}

export async function createPairingCode(
  scope: CommandScope,
  { memberId }: CommandInput<'createPairingCode'>,
): Promise<{ code: string }> {
  await requireChildProfile(scope, memberId);
  return issueCode(scope, { kind: 'pairing', memberId });
}

/** Signs a child's own phone in. Nobody is signed in yet, so wrong codes count by network address. */
export async function pairPhone(
  run: Run,
  data: unknown,
  networkAddress: string,
): Promise<{ token: string }> {
  const input = parseInput(accountCalls.pairPhone, data);
  const member = await transact(run, async (base) => {
    const { code, household } = await checkCode(base, 'pairing', input.code, networkAddress);
    const scope = { ...base, household };
    const child = await requireMember(scope, code.memberId);
    await checkPin(scope, child.id, input.pin);
    markCodeUsed(scope, code, child.id);
    return child;
  });
  return tokenFor(run, member, null);
}

/** For a lost phone: ends every sign-in that the child has, with its pushes and its feed. */
export async function signOutPhones(
  scope: CommandScope,
  { memberId }: CommandInput<'signOutPhones'>,
): Promise<void> {
  const { transaction, household } = scope;
  const signInVersion = (await requireChildProfile(scope, memberId)).signInVersion + 1;
  updateMember(scope, memberId, { signInVersion });
  transaction.update(paths.users, memberId, { signInVersion });
  await transaction.deleteMatching(paths.deviceTokens(household.id), { memberId });
  await revokeFeed(scope, memberId);
}
