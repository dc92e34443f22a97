import { isParent, type Member } from '../family/member';

/** The id of the chat that every household starts with, which follows its membership. */
export const FAMILY_CHAT_ID = 'everyone';

export interface Message {
  id: string;
  authorId: string;
  text: string;
  sentAt: Date;
}

export interface ChatGroup {
  id: string;
  householdId: string;
  /** The family chat's is not shown: each reader sees that one named in their own language. */
  name: string;
  memberIds: string[];
  /** The link across which the chat is shared, if it is. */
  linkId: string | null;
  /** Stays set after unlinking, as it still holds the other family's messages. Only parents are in it. */
  wasShared: boolean;
  /** None of this household's parents is in it. Nobody can write in it, and any parent can delete it. */
  isClosed: boolean;
  /** For a shared chat, as neither family can read the other's members. */
  memberNames: Record<string, string>;
  /** The keys of `memberNames`, by which a deleted account's name is found. */
  namedIds: string[];
  lastMessage: Message | null;
  createdAt: Date;
}

/** Its id is the reader's. */
export interface ReadMarker {
  id: string;
  /** When the newest message that they have seen was sent. */
  readThrough: Date;
}

export function isInChat(member: Member, group: ChatGroup): boolean {
  return (
    member.active && group.memberIds.includes(member.id) && (!group.wasShared || isParent(member))
  );
}

export function mayEditChat(member: Member, group: ChatGroup): boolean {
  const isOwn = group.householdId === member.householdId;
  return isOwn && group.id !== FAMILY_CHAT_ID && isParent(member) && isInChat(member, group);
}

export function mayDeleteChat(member: Member, group: ChatGroup): boolean {
  const isOwn = group.householdId === member.householdId;
  return mayEditChat(member, group) || (isOwn && group.isClosed && isParent(member));
}

export function isUnread(
  message: Message | null,
  readerId: string,
  marker: ReadMarker | null,
): boolean {
  if (message === null || message.authorId === readerId) return false;
  return marker === null || marker.readThrough < message.sentAt;
}
