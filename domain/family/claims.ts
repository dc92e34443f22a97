import * as v from 'valibot';
import type { ProfileClaims } from './member';

const claimsSchema = v.object({
  signInVersion: v.optional(v.number(), 0),
  handedOverBy: v.nullish(v.string(), null),
});

/** An e-mail account's token has neither claim, and gets the defaults. */
export function profileClaimsOf(token: object): ProfileClaims {
  return v.parse(claimsSchema, token);
}
