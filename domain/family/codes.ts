import * as v from 'valibot';
import { because } from '../input';

/** Without 0, 1, I, L and O, which people mistake for one another. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;
export const PIN_LENGTH = 4;

// Keyboards and chat apps turn a hyphen into all sorts of dashes.
const withoutSeparators = v.transform((text: string) => text.replace(/[\s\u2010-\u2015-]/g, ''));

/** An invite, link or pairing code. */
export const codeSchema = v.pipe(
  v.string(),
  withoutSeparators,
  v.toUpperCase(),
  v.length(CODE_LENGTH, because('codeFormat')),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  withoutSeparators,
  v.regex(/^\d{6}$/, because('signInCodeFormat')),
);

export const pinSchema = v.pipe(v.string(), v.trim(), v.regex(/^\d{4}$/, because('pinFormat')));

export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function inviteLinkPath(code: string): string {
  return `join/${code}`;
}

export function codeInInviteLink(url: string): string | null {
  const code = v.safeParse(codeSchema, /\/join\/([\w-]+)/.exec(url)?.[1]);
  return code.success ? code.output : null;
}
