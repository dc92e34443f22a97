import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { signInWithToken } from './auth';
import type { Backend } from './backend';

const changing = new WeakSet<Backend>();

/** While this holds, a denial only means that the new sign-in has yet to arrive. */
export function isChangingSignIn(backend: Backend): boolean {
  return changing.has(backend);
}

/** For a call that gives a new sign-in, and may end the present one as it does. */
export async function changeSignIn(
  backend: Backend,
  getToken: () => Promise<{ token: string }>,
): Promise<void> {
  const { auth, firestore } = backend;
  const earlierUid = auth.currentUser?.uid;
  changing.add(backend);
  try {
    await signInWithToken(backend, await getToken());
    // Firestore reconnects by itself for another user, and not for another token.
    if (auth.currentUser?.uid === earlierUid)
      await disableNetwork(firestore).then(() => enableNetwork(firestore));
  } finally {
    changing.delete(backend);
  }
}
