import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { range } from '../../../domain/collections';

const deriveKey = promisify<string, string, number, Buffer>(scrypt);
const HASH_BYTES = 32;

export interface HashedSecret {
  salt: string;
  hash: string;
}

/** Slow and salted, for PINs and sign-in codes, which have few possible values. */
export async function hashSecret(secret: string): Promise<HashedSecret> {
  const salt = randomBytes(16).toString('base64');
  return { salt, hash: (await deriveKey(secret, salt, HASH_BYTES)).toString('base64') };
}

export async function matchesSecret(guess: string, { salt, hash }: HashedSecret): Promise<boolean> {
  return timingSafeEqual(await deriveKey(guess, salt, HASH_BYTES), Buffer.from(hash, 'base64'));
}

/** A document id that can be found from the text, and does not show it. */
export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function randomText(alphabet: string, length: number): string {
  return range(length)
    .map(() => alphabet[randomInt(alphabet.length)])
    .join('');
}
