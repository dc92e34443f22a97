import { randomUUID } from 'expo-crypto';
import type { List } from '../../../domain/lists/list';
import type { Language } from '../../../domain/words/locale';
import type { appearances } from '../../theme/appearances';
import type { Account } from '../server/auth';
import { readWithSpare, writeWithSpare } from './seal';
import { decode, encode, KEY_PREFIX, type Storage } from './storage';

const KEY = `${KEY_PREFIX}/phone`;

/** What this installation remembers between starts. */
export interface PhoneState {
  endpointId: string;
  appearance: (typeof appearances)[number];
  /** Auth can take a minute to answer on a network that hangs, and the app opens on this meanwhile. */
  account: Account | null;
  householdId: string | null;
  /** From an invite link, kept until its holder has signed up. */
  inviteCode: string | null;
  pushOffer: 'open' | 'accepted' | 'declined';
  /** By the id of the household in which it was used. It may be a linked family's list. */
  lastShoppingLists?: Record<string, Pick<List, 'id' | 'householdId'> | null>;
  groupsByAisle?: boolean;
  /** The children who have read the chats' safety reminder on this phone. */
  safetyReadBy?: string[];
  /** That of whoever was last signed in, which a board keeps. Without one, the phone's. */
  chosenLanguage?: Language | null;
}

export async function loadPhoneState(storage: Storage): Promise<PhoneState> {
  const stored = await readWithSpare(storage, KEY);
  if (stored !== null) return decode(stored);
  return {
    endpointId: randomUUID(),
    appearance: 'system',
    account: null,
    householdId: null,
    inviteCode: null,
    pushOffer: 'open',
  };
}

export function savePhoneState(storage: Storage, state: PhoneState): Promise<void> {
  return writeWithSpare(storage, KEY, encode(state));
}
