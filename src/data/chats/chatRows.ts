import type { ChatGroup } from '../../../domain/chats/chat';
import type { Member } from '../../../domain/family/member';
import { KEY_PREFIX, type Storage } from '../storage/storage';
import { readList, writeList } from '../storage/storedList';

const PREFIX = `${KEY_PREFIX}/chats/`;

type Trouble = 'damaged' | 'notStored';

export interface ChatAddress {
  /** The member's own household, through which they reach the chat. */
  homeId: string;
  chat: Pick<ChatGroup, 'id' | 'householdId'>;
}

export function addressOf({ id, householdId }: ChatGroup, member: Member): ChatAddress {
  return { homeId: member.householdId, chat: { id, householdId } };
}

export function isAbout({ chat }: ChatAddress, group: ChatAddress['chat']): boolean {
  return chat.id === group.id && chat.householdId === group.householdId;
}

/** Removes everyone's from the phone. */
export async function wipeChatRows(storage: Storage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** What the phone knows of one member's chats and the server may not, stored as it changes. */
export class ChatRows<Row extends ChatAddress> {
  private readonly watchers = new Set<() => void>();
  private isClosed = false;

  private constructor(
    private readonly storage: Storage,
    private readonly key: string,
    public all: readonly Row[],
    private readonly warn?: (trouble: Trouble) => void,
  ) {}

  /** `warn` is for rows whose loss the member must hear of. */
  static async open<Row extends ChatAddress>(
    storage: Storage,
    name: string,
    warn?: (trouble: Trouble) => void,
  ): Promise<ChatRows<Row>> {
    const { items, isWhole } = await readList<Row>(storage, PREFIX + name);
    if (!isWhole) warn?.('damaged');
    return new ChatRows(storage, PREFIX + name, items, warn);
  }

  readonly watch = (watcher: () => void): (() => void) => {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  };

  set(all: readonly Row[]): void {
    // A late reply must not bring back what a sign-out has wiped.
    if (this.isClosed) return;
    const hasGrown = all.length > this.all.length;
    this.all = all;
    for (const watcher of [...this.watchers]) watcher();
    writeList(this.storage, this.key, all).catch(() => hasGrown && this.warn?.('notStored'));
  }

  remove(isUnwanted: (row: Row) => boolean): void {
    if (this.all.some(isUnwanted)) this.set(this.all.filter((row) => !isUnwanted(row)));
  }

  /** What is stored stays for the member's return. */
  close(): void {
    this.isClosed = true;
    this.all = [];
  }

  wipe(): Promise<void> {
    this.close();
    return this.storage.removeItem(this.key);
  }
}
