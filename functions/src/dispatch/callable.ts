import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import ipaddr from 'ipaddr.js';
import { claimsOf } from '../../../domain/devices/signIn';
import { Refusal, type Reason } from '../../../domain/refusal';
import { serverFaultDetails } from '../../../domain/serverFault';
import type { SignIn } from '../core/scope';

const errorCodes: Partial<Record<Reason, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  notMember: 'permission-denied',
  notPermitted: 'permission-denied',
  ownerOnly: 'permission-denied',
};

/** Sends a refusal on with its reason in `details`, and marks any other error as our own fault. */
export function rethrowForApp(error: unknown): never {
  if (!(error instanceof Refusal)) {
    logger.error('A call failed', error);
    throw new HttpsError('internal', 'The server failed', serverFaultDetails);
  }
  const { reason } = error.details;
  // Without a reason, so that the phone keeps what waits in its outbox for the next sign-in.
  if (reason === 'signInEnded') throw new HttpsError('unauthenticated', 'Sign in again');
  throw new HttpsError(errorCodes[reason] ?? 'failed-precondition', reason, error.details);
}

export function signInOf({ auth }: CallableRequest): SignIn {
  // Not a refusal: a phone whose token expired offline sends unsigned, and has to try again.
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in first');
  return { uid: auth.uid, ...claimsOf(auth.token) };
}

/** Google's front end adds the address that it saw at the end. Earlier ones are the caller's word. */
export function networkAddressOf({ rawRequest }: CallableRequest): string {
  const text = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(text)) return 'direct';
  // A home has a whole /64 of IPv6 addresses, which is their first eight bytes.
  return ipaddr.process(text).toByteArray().slice(0, 8).join('.');
}
