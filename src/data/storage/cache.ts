import { sortBy } from '../../../domain/collections';
import type { Access } from '../live/access';
import { seal, unseal } from './seal';
import { decode, encode, KEY_PREFIX, type Storage } from './storage';

const PREFIX = `${KEY_PREFIX}/cache/`;

// Android gives AsyncStorage 6 MB in all and 2 MB a row, and a character takes up to three bytes.
// These leave room for the outbox whatever the text.
const TOTAL_CHARACTERS = 1_200_000;
const ROW_CHARACTERS = 600_000;
const ROWS = 150;

interface Row {
  /** Counts up, so the lowest is the row that was saved longest ago. */
  order: number;
  access: Access;
  text: string;
}

/** The data has a line of its own, so that it is parsed only when a screen needs it. */
export function sealCacheRow({ text, ...heading }: Row): string {
  return seal(`${encode(heading)}\n${text}`);
}

function unsealCacheRow(sealed: string): Row | null {
  const [heading, text] = unseal(sealed)?.split('\n') ?? [];
  return heading && text ? { ...decode<Omit<Row, 'text'>>(heading), text } : null;
}

/** Removes everyone's cached data from the phone, or everyone else's. */
export async function wipeCaches(storage: Storage, exceptUid?: string): Promise<void> {
  const keys = await storage.getAllKeys();
  const unwanted = keys.filter(
    (key) => key.startsWith(PREFIX) && !key.startsWith(`${PREFIX}${exceptUid}/`),
  );
  if (unwanted.length > 0) await storage.multiRemove(unwanted);
}

/** The last data that the server confirmed to one member, by source. */
export class Cache {
  private readonly rows = new Map<string, Row>();
  private readonly unsaved = new Set<string>();
  private saving = Promise.resolve();
  private lastOrder = 0;

  private constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  static async open(storage: Storage, uid: string): Promise<Cache> {
    const cache = new Cache(storage, `${PREFIX}${uid}/`);
    try {
      await wipeCaches(storage, uid);
      await cache.load();
    } catch {
      // The server has all of it, so the app opens without.
    }
    return cache;
  }

  get<Data>(key: string): Data | undefined {
    const row = this.rows.get(key);
    return row && decode<Data>(row.text);
  }

  set(key: string, data: unknown, access: Access): void {
    const text = encode(data);
    if (text.length > ROW_CHARACTERS) return this.remove(key);
    this.lastOrder += 1;
    this.rows.set(key, { order: this.lastOrder, access, text });
    this.save(key);
  }

  remove(key: string): void {
    this.rows.delete(key);
    this.save(key);
  }

  forget(isLost: (access: Access) => boolean): void {
    for (const [key, { access }] of [...this.rows]) {
      if (isLost(access)) this.remove(key);
    }
  }

  /** Drops the oldest rows beyond the cache's bounds. Those still in use go last. */
  trim(isInUse: (key: string) => boolean): void {
    const mostWantedFirst = sortBy(
      [...this.rows],
      ([key]) => (isInUse(key) ? 0 : 1),
      ([, row]) => -row.order,
    );
    let characters = 0;
    mostWantedFirst.forEach(([key, { text }], index) => {
      if (index >= ROWS || characters + text.length > TOTAL_CHARACTERS) this.remove(key);
      else characters += text.length;
    });
  }

  /** Resolves once all that has been set so far is on disk. */
  saved(): Promise<void> {
    return this.saving;
  }

  private async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    for (const [storageKey, sealed] of await this.storage.multiGet(keys)) {
      const key = storageKey.slice(this.prefix.length);
      const row = unsealCacheRow(sealed ?? '');
      if (row) this.rows.set(key, row);
      else this.remove(key);
      this.lastOrder = Math.max(this.lastOrder, row?.order ?? 0);
    }
  }

  private save(key: string): void {
    if (this.unsaved.has(key)) return;
    this.unsaved.add(key);
    this.saving = this.saving
      .then(() => {
        this.unsaved.delete(key);
        const row = this.rows.get(key);
        return row
          ? this.storage.setItem(this.prefix + key, sealCacheRow(row))
          : this.storage.removeItem(this.prefix + key);
      })
      // On a full disk the app still works, and the server has all of this.
      .catch(() => undefined);
  }
}
