import { FirebaseAuthError } from 'firebase-admin/auth';
import { Refusal } from '../../../domain/refusal';
import type { Server } from './scope';

/** For `catch`: turns "no such user" into null. */
export function ignoreUnknownUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Asks Auth and not the token, which stays valid for a while after its account is deleted. */
export async function requireConfirmedEmail({ auth }: Server, uid: string): Promise<string> {
  const account = await auth.getUser(uid).catch(ignoreUnknownUser);
  if (!account?.email || !account.emailVerified) throw new Refusal('emailNotConfirmed');
  return account.email;
}
