import * as v from 'valibot';
import { readWithSpare, writeWithSpare } from './seal';
import type { Storage } from './storage';

/** Format 1 left the row as Firebase writes it. These are the fields that it cannot do without. */
const unsealedUserSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    uid: v.string(),
    emailVerified: v.boolean(),
    isAnonymous: v.boolean(),
    stsTokenManager: v.object({}),
  }),
);

/** Where Auth keeps the sign-in. Given a damaged row, it would never finish starting. */
export function authStorage(storage: Storage): Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> {
  async function readUnsealed(key: string): Promise<string | null> {
    const row = await storage.getItem(key).catch(() => null);
    return v.is(unsealedUserSchema, row) ? row : null;
  }

  return {
    getItem: async (key) => (await readWithSpare(storage, key)) ?? readUnsealed(key),
    // Auth takes a failed write to mean that there is no storage, and would start signed out.
    setItem: (key, text) => writeWithSpare(storage, key, text).catch(() => undefined),
    removeItem: (key) => storage.removeItem(key),
  };
}
