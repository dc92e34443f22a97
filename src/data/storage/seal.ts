import { str as checksumOf } from 'crc-32';
import type { Storage } from './storage';

// A row that has lost a character can still be valid JSON, so each is stored behind a checksum.

export function seal(text: string): string {
  return `${checksumOf(text)} ${text}`;
}

/** Null if it is damaged. */
export function unseal(sealed: string): string | null {
  const text = sealed.slice(sealed.indexOf(' ') + 1);
  return seal(text) === sealed ? text : null;
}

/** Two line breaks, so that losing one of them joins no two lines. */
export function joinLines(lines: readonly string[]): string {
  return lines.join('\n\n');
}

/** Each line has its own seal, so damage to one costs no other. */
export function sealLines(texts: readonly string[]): string {
  return joinLines(texts.map(seal));
}

/** The lines of a row, with null for each that is damaged. Null if the row cannot be read. */
export async function readLines(storage: Storage, key: string): Promise<(string | null)[] | null> {
  try {
    const row = await storage.getItem(key).catch(() => storage.getItem(key));
    return (row ?? '').split('\n').filter(Boolean).map(unseal);
  } catch {
    return null;
  }
}

/** For a small row that nothing could replace. It is stored twice, and either copy will do. */
export function writeWithSpare(storage: Storage, key: string, text: string): Promise<void> {
  return storage.setItem(key, sealLines([text, text]));
}

export async function readWithSpare(storage: Storage, key: string): Promise<string | null> {
  return (await readLines(storage, key))?.find((copy) => copy !== null) ?? null;
}
