import { FirebaseAuthError } from 'firebase-admin/auth';
import { wholeSeconds, type Claims } from '../../../domain/devices/signIn';
import { Refusal } from '../../../domain/refusal';
import { loadOwnAccount } from './caller';
import type { Run, Server, SignIn } from './scope';

/** For `catch`: turns "no such user" into null. */
export function ignoreUnknownUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Asks Auth and not the token, which stays valid for a while after its account is deleted. */
export async function requireConfirmedEmail(
  { auth, database }: Server,
  signIn: SignIn,
): Promise<string> {
  await loadOwnAccount(database, signIn);
  const account = await auth.getUser(signIn.uid).catch(ignoreUnknownUser);
  if (!account?.email || !account.emailVerified) throw new Refusal('emailNotConfirmed');
  return account.email;
}

export async function tokenFor(
  { auth, now }: Run,
  uid: string,
  claims: Partial<Claims> = {},
): Promise<{ token: string }> {
  return { token: await auth.createCustomToken(uid, { signedInAt: wholeSeconds(now), ...claims }) };
}
