import { DAY, SECOND } from '../../../domain/time/durations';
import type { Backend } from './backend';

/** An ID token says when the server issued it. Rejects when one is needed and cannot be had. */
export async function isClockWrong({ auth }: Backend, now: () => Date): Promise<boolean> {
  async function isFarFromToken({ isFresh }: { isFresh: boolean }): Promise<boolean> {
    // The phone may sleep while it waits, so the token is held against both ends of the wait.
    const askedAt = now().getTime();
    const token = await auth.currentUser?.getIdTokenResult(isFresh);
    if (!token) return false;
    const issuedAt = Number(token.claims.iat) * SECOND;
    return askedAt - issuedAt >= DAY || issuedAt - now().getTime() >= DAY;
  }

  // The app opens before Auth has restored the sign-in.
  await auth.authStateReady();
  // The token at hand spares most phones a request. It may just be old, so only a fresh one accuses.
  return (await isFarFromToken({ isFresh: false })) && isFarFromToken({ isFresh: true });
}
