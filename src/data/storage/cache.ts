import { sortBy } from '../../../domain/collections';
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
  text: string;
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
    await wipeCaches(storage, uid);
    const cache = new Cache(storage, `${PREFIX}${uid}/`);
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(cache.prefix));
    for (const [key, stored] of await storage.multiGet(keys)) {
      if (stored === null) continue;
      // The order stands before the JSON, so a row is parsed only when a screen needs it.
      const order = parseInt(stored, 10);
      cache.rows.set(key.slice(cache.prefix.length), {
        order,
        text: stored.slice(stored.indexOf(' ') + 1),
      });
      cache.lastOrder = Math.max(cache.lastOrder, order);
    }
    return cache;
  }

  get<Data>(key: string): Data | undefined {
    const row = this.rows.get(key);
    return row && decode<Data>(row.text);
  }

  set(key: string, data: unknown): void {
    const text = encode(data);
    if (text.length > ROW_CHARACTERS) return this.remove(key);
    this.lastOrder += 1;
    this.rows.set(key, { order: this.lastOrder, text });
    this.save(key);
  }

  remove(key: string): void {
    this.rows.delete(key);
    this.save(key);
  }

  keys(): string[] {
    return [...this.rows.keys()];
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

  private save(key: string): void {
    if (this.unsaved.has(key)) return;
    this.unsaved.add(key);
    this.saving = this.saving
      .then(() => {
        this.unsaved.delete(key);
        const row = this.rows.get(key);
        return row
          ? this.storage.setItem(this.prefix + key, `${row.order} ${row.text}`)
          : this.storage.removeItem(this.prefix + key);
      })
      // On a full disk the app still works, and the server has all of this.
      .catch(() => undefined);
  }
}
