import { readLines, sealLines } from './seal';
import { decode, encode, type Storage } from './storage';

export function writeList(storage: Storage, key: string, items: readonly unknown[]): Promise<void> {
  return storage.setItem(key, sealLines(items.map(encode)));
}

/** Gives the items that are not damaged, and whether that is all of them. */
export async function readList<Item>(
  storage: Storage,
  key: string,
): Promise<{ items: Item[]; isWhole: boolean }> {
  const lines = await readLines(storage, key);
  // A row that could not be read is left alone, as it may be readable at the next start.
  if (lines === null) return { items: [], isWhole: false };

  const items = lines.filter((line) => line !== null).map((line) => decode<Item>(line));
  const isWhole = items.length === lines.length;
  // If this fails, the member only hears of the same damage once more.
  if (!isWhole) await writeList(storage, key, items).catch(() => undefined);
  return { items, isWhole };
}
