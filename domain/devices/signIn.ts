import * as v from 'valibot';
import { isChildProfile, type Member } from '../family/member';
import { idSchema } from '../input';
import { SECOND } from '../time/durations';
import type { Device } from './device';

const claimsSchema = v.object({
  auth_time: v.optional(v.number(), 0),
  signedInAt: v.optional(v.number()),
  deviceId: v.nullish(idSchema, null),
  handedOverBy: v.nullish(idSchema, null),
  boardOf: v.nullish(idSchema, null),
});

export interface Claims {
  /** In whole seconds. A custom token states it, as it can be redeemed for up to an hour. */
  signedInAt: number;
  /** Null for an account's own sign-in. */
  deviceId: string | null;
  /** The parent whose device this is, while a child holds it or it is a board. */
  handedOverBy: string | null;
  /** The household, if this is its family board and no person. */
  boardOf: string | null;
}

export function claimsOf(token: object): Claims {
  const { auth_time, signedInAt = auth_time, ...device } = v.parse(claimsSchema, token);
  return { signedInAt, ...device };
}

export function wholeSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / SECOND);
}

/** Whether the account has been signed out everywhere else since this sign-in. */
export function isOutdated(
  { signedInAt }: Claims,
  { signInsValidFrom = 0 }: Pick<Member, 'signInsValidFrom'>,
): boolean {
  return signedInAt < signInsValidFrom;
}

/** A token outlives its sign-in by up to an hour, so the stored documents decide. */
export function mayActAs(member: Member, claims: Claims, device: Device | null): boolean {
  if (claims.boardOf) return false;
  if (isChildProfile(member)) return device !== null && device.memberIds.includes(member.id);
  return !isOutdated(claims, member);
}
