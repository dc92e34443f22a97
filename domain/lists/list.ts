import { isVoidPrice, type CurrencyState } from '../family/currency';
import { isParent, may, type Member } from '../family/member';
import { limits } from '../limits';
import { Refusal } from '../refusal';
import type { Amount, Unit } from '../wallet/amount';
import type { Aisle } from './aisle';

export const listTypes = ['shopping', 'task', 'wish'] as const;
export type ListType = (typeof listTypes)[number];

export interface List {
  id: string;
  householdId: string;
  type: ListType;
  name: string;
  /** Whose wishes these are. Null for the other types. */
  ownerMemberId: string | null;
  sharedWithLinkId: string | null;
  itemCount: number;
  createdAt: Date;
}

/** All that is needed to show and edit a list's items. None of it ever changes. */
export type ListIdentity = Pick<List, 'id' | 'householdId' | 'type'>;

export interface ListItem {
  id: string;
  listId: string;
  text: string;
  done: boolean;
  /** Sorts as text. There is always room for another between any two. */
  position: string;
  targetCost: Amount | null;
  targetUnit: Unit | null;
  /** The household's, when the price was set. */
  priceVersion?: number;
  aisle?: Aisle | null;
  /** A wish's web link. */
  url?: string | null;
  /** The text, folded, by which the server finds what is there already. */
  textKey?: string;
  /** The ids under which it was added again, as an offline phone goes on using its own. */
  otherIds?: string[];
}

export function targetOf({
  targetCost,
  targetUnit,
}: ListItem): { amount: Amount; unit: Unit } | null {
  return targetCost === null || targetUnit === null
    ? null
    : { amount: targetCost, unit: targetUnit };
}

/** Clears a price that a change of currency has made void. Other items come back as they are. */
export function wishAtPresentPrice(item: ListItem, household: CurrencyState): ListItem {
  return isVoidPrice(item.targetUnit, item.priceVersion ?? 0, household)
    ? { ...item, targetCost: null, targetUnit: null }
    : item;
}

type ListAccess = Pick<List, 'householdId' | 'type' | 'ownerMemberId'>;

/** For a list that this member can see, which may be a linked family's. */
export function mayEditItems(member: Member, list: ListAccess): boolean {
  const isAtHome = list.householdId === member.householdId;
  if (isAtHome && list.ownerMemberId === member.id) return true;
  // A linked family only claims wishes, as the owner would see any change.
  if (list.type === 'wish') return isAtHome && isParent(member) && may(member, 'manageLists');
  return may(member, 'manageLists') && (isAtHome || isParent(member));
}

/** Whether this member may create, rename or delete the list. */
export function mayEditList(member: Member, list: ListAccess): boolean {
  return list.householdId === member.householdId && mayEditItems(member, list);
}

export function requireRoomForItems(count: number, added: number): void {
  if (count + added > limits.listItems) throw new Refusal('itemLimit', { limit: limits.listItems });
}
