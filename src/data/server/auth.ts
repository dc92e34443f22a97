import { FirebaseError } from 'firebase/app';
import * as firebaseAuth from 'firebase/auth';
import { claimsOf, type Claims } from '../../../domain/devices/signIn';
import { Refusal, type RefusalDetails } from '../../../domain/refusal';
import type { Backend } from './backend';
import { withTimeout } from './timing';

export interface Account extends Claims {
  uid: string;
  /** Null for a child profile. */
  email: string | null;
  isEmailConfirmed: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

const wrongPassword: RefusalDetails = { reason: 'wrongPassword', field: 'password' };

const refusalsByCode: Record<string, RefusalDetails> = {
  'auth/invalid-credential': wrongPassword,
  'auth/wrong-password': wrongPassword,
  'auth/user-not-found': wrongPassword,
  'auth/user-disabled': wrongPassword,
  'auth/invalid-email': { reason: 'emailInvalid', field: 'email' },
  'auth/email-already-in-use': { reason: 'emailTaken', field: 'email' },
  'auth/too-many-requests': { reason: 'tooManySignIns', field: 'password' },
};

async function attempt<Result>(signingIn: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(signingIn);
  } catch (error) {
    const details = error instanceof FirebaseError && refusalsByCode[error.code];
    throw details ? new Refusal(details.reason, details) : error;
  }
}

export type Confirmation = Pick<Account, 'isEmailConfirmed'>;

export async function signUp(
  { auth }: Backend,
  { email, password }: Credentials,
): Promise<Confirmation> {
  await attempt(firebaseAuth.createUserWithEmailAndPassword(auth, email, password));
  return { isEmailConfirmed: false };
}

export async function signInWithPassword(
  { auth }: Backend,
  { email, password }: Credentials,
): Promise<Confirmation> {
  const { user } = await attempt(firebaseAuth.signInWithEmailAndPassword(auth, email, password));
  return { isEmailConfirmed: user.emailVerified };
}

export async function signInWithToken(
  { auth }: Backend,
  { token }: { token: string },
): Promise<void> {
  await attempt(firebaseAuth.signInWithCustomToken(auth, token));
}

export function signOut({ auth }: Backend): Promise<void> {
  return auth.signOut();
}

/** Auth signs the phone out by itself if it learns that the account no longer exists. */
export function checkAccountExists({ auth }: Backend): void {
  auth.currentUser?.reload().catch(() => undefined);
}

export function watchAccount(
  { auth }: Backend,
  listener: (account: Account | null) => void,
): () => void {
  return auth.onIdTokenChanged((user) => {
    if (!user) return listener(null);
    user.getIdTokenResult().then(
      ({ claims }) => {
        if (auth.currentUser?.uid !== user.uid) return;
        listener({
          uid: user.uid,
          email: user.email,
          isEmailConfirmed: user.emailVerified,
          ...claimsOf(claims),
        });
      },
      () => undefined, // The token expired offline. This runs again once it has been renewed.
    );
  });
}
