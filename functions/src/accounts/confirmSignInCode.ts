import type { UserRecord } from 'firebase-admin/auth';
import { accountCalls } from '../../../domain/accounts/calls';
import { parseInput } from '../../../domain/input';
import { Refusal } from '../../../domain/refusal';
import { ignoreUnknownUser, tokenFor } from '../core/authUsers';
import { loadAccount } from '../core/caller';
import { transact, type Run } from '../core/scope';
import { checkSignInCode } from './signInCodes';
import { startAfresh } from './signingOut';

interface Visitor {
  /** Null unless they are signed in already. */
  uid: string | null;
  network: string;
}

/** Whoever registered an unconfirmed account never proved the address theirs, unless they now do. */
function isTheirs(account: UserRecord, { uid }: Visitor): boolean {
  return account.emailVerified || account.uid === uid;
}

async function confirmedAccountId(
  { auth }: Run,
  email: string,
  existing: UserRecord | null,
  visitor: Visitor,
): Promise<string> {
  if (existing && isTheirs(existing, visitor))
    return (await auth.updateUser(existing.uid, { emailVerified: true })).uid;
  if (existing) await auth.deleteUser(existing.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function confirmSignInCode(
  run: Run,
  data: unknown,
  visitor: Visitor,
): Promise<{ token: string }> {
  const { email, code, newPassword, canAskForPassword, wantsNewAccount } = parseInput(
    accountCalls.confirmSignInCode,
    data,
  );
  const existing = await run.auth.getUserByEmail(email).catch(ignoreUnknownUser);

  await transact(run, async (scope) => {
    const rightCode = await checkSignInCode(scope, email, code, visitor.network);
    if (existing && isTheirs(existing, visitor)) await loadAccount(scope.transaction, existing.uid);
    // These two are questions, so the code is kept for the answer.
    if (!existing && newPassword && !wantsNewAccount) throw new Refusal('noAccount');
    const losesPassword = existing && !isTheirs(existing, visitor) && !newPassword;
    if (losesPassword && canAskForPassword)
      throw new Refusal('passwordNeeded', { field: 'newPassword' });
    rightCode.spend();
  });

  const uid = await confirmedAccountId(run, email, existing, visitor);
  if (!newPassword) return tokenFor(run, uid);
  await run.auth.updateUser(uid, { password: newPassword });
  return startAfresh(run, uid, email);
}
