import type { ChatGroup, Message, ReadMarker } from './chats/chat';
import type { Chore } from './chores/chore';
import type { Occurrence } from './chores/occurrence';
import type { Tally } from './chores/tally';
import type { Device } from './devices/device';
import type { Cookbook, Dinner } from './dinners/dinner';
import type { FamilyEvent } from './events/event';
import type { Household, User } from './family/household';
import type { Member } from './family/member';
import type { FamilyLink } from './links/link';
import type { WishClaim } from './lists/claim';
import type { List, ListItem } from './lists/list';
import type { ShoppingMemory } from './lists/shoppingMemory';
import type { Challenge } from './premium/challenge';
import type { DeviceToken } from './reminders/notification';
import type { Allowance } from './wallet/allowance';
import type { Reward, SpendRequest } from './wallet/spending';
import type { LedgerEntry, StoredWallet } from './wallet/wallet';

export interface Identified {
  id: string;
}

/** The path of a Firestore collection. `holds` exists for the compiler alone. */
export type Path<Document> = string & { readonly holds?: Document };

export function inHousehold<Document>(name: string): (householdId: string) => Path<Document> {
  return (householdId) => `households/${householdId}/${name}`;
}

/** The collections that phones read. */
export const paths = {
  users: 'users' as Path<User>,
  households: 'households' as Path<Household>,
  familyLinks: 'familyLinks' as Path<FamilyLink>,
  members: inHousehold<Member>('members'),
  chores: inHousehold<Chore>('chores'),
  occurrences: inHousehold<Occurrence>('occurrences'),
  tallies: inHousehold<Tally>('tallies'),
  events: inHousehold<FamilyEvent>('events'),
  dinners: inHousehold<Dinner>('dinners'),
  cookbooks: inHousehold<Cookbook>('cookbooks'),
  wallets: inHousehold<StoredWallet>('wallets'),
  ledger: inHousehold<LedgerEntry>('ledger'),
  allowances: inHousehold<Allowance>('allowances'),
  rewards: inHousehold<Reward>('rewards'),
  spendRequests: inHousehold<SpendRequest>('spendRequests'),
  challenges: inHousehold<Challenge>('challenges'),
  lists: inHousehold<List>('lists'),
  shoppingMemory: inHousehold<ShoppingMemory>('shoppingMemory'),
  chatGroups: inHousehold<ChatGroup>('chatGroups'),
  devices: inHousehold<Device>('devices'),
  deviceTokens: inHousehold<DeviceToken>('deviceTokens'),
  items: (householdId: string, listId: string): Path<ListItem> =>
    `households/${householdId}/lists/${listId}/items`,
  claims: (householdId: string, listId: string): Path<WishClaim> =>
    `households/${householdId}/lists/${listId}/claims`,
  messages: (householdId: string, groupId: string): Path<Message> =>
    `households/${householdId}/chatGroups/${groupId}/messages`,
  readMarkers: (householdId: string, groupId: string): Path<ReadMarker> =>
    `households/${householdId}/chatGroups/${groupId}/readMarkers`,
};
