import * as v from 'valibot';
import { union } from '../collections';
import { because } from '../input';
import { lettersAndDigitsOf, plainlyTyped } from '../typedText';

/** Without 0, 1, I, L and O, which people mistake for one another. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

const HALF_A_CODE = `[${CODE_ALPHABET}]{${CODE_LENGTH / 2}}`;
const CODE_AS_SHARED = new RegExp(`^${HALF_A_CODE}-${HALF_A_CODE}$`);
const CODE_AS_TYPED = new RegExp(`^${HALF_A_CODE}-?${HALF_A_CODE}$`, 'i');

function asCode(text: string): string {
  return lettersAndDigitsOf(text).toUpperCase();
}

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function codesInLinks(text: string): string[] {
  return [...text.matchAll(/\/join\/([\w-]+)/g)]
    .map(([, segment = '']) => asCode(segment))
    .filter((code) => code.length === CODE_LENGTH);
}

/** A household's name, such as Mary-Anne, can look like a code too. So only the likeliest count. */
function codesInMessage(message: string): string[] {
  const words = message.split(/[^\w-]+/).filter((word) => CODE_AS_TYPED.test(word));
  const asShared = words.filter((word) => CODE_AS_SHARED.test(word));
  const likeliestFirst = [
    codesInLinks(message),
    asShared.filter(hasDigit),
    asShared,
    words.filter(hasDigit),
    words.filter((word) => word === word.toUpperCase()),
  ];
  const likeliest = likeliestFirst.find((found) => found.length > 0) ?? [];
  return union(likeliest.map(asCode));
}

function codesIn(text: string): string[] {
  const whole = asCode(text);
  return whole.length === CODE_LENGTH ? [whole] : codesInMessage(plainlyTyped(text));
}

/** An invite, link or pairing code: by itself, or in the link or message that it was shared in. */
export const codeSchema = v.pipe(
  v.string(),
  v.transform(codesIn),
  v.check((codes) => codes.length <= 1, because('codeAmbiguous')),
  v.transform(([code = '']) => code),
  v.length(CODE_LENGTH, because('codeFormat')),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform(lettersAndDigitsOf),
  v.regex(/^\d{6}$/, because('signInCodeFormat')),
);

export const pinSchema = v.pipe(
  v.string(),
  v.transform(plainlyTyped),
  v.regex(/^\d{4}$/, because('pinFormat')),
);

export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function inviteLinkPath(code: string): string {
  return `join/${code}`;
}

export function codeInInviteLink(url: string): string | null {
  return codesInLinks(url)[0] ?? null;
}
