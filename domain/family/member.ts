import type { NotificationKind } from '../reminders/notification';
import type { Locale } from '../words/locale';

export type Role = 'owner' | 'parent' | 'child';

export const permissionNames = [
  'assignChores',
  'approve',
  'editWallet',
  'manageLists',
  'chat',
] as const;
export type Permission = (typeof permissionNames)[number];
export type Permissions = Record<Permission, boolean>;

export const avatarColors = [
  'indigo',
  'rose',
  'teal',
  'amber',
  'violet',
  'sky',
  'green',
  'slate',
] as const;
export type AvatarColor = (typeof avatarColors)[number];

export interface Member {
  /** Also the uid that this member signs in with. */
  id: string;
  householdId: string;
  /** Null for a child profile, which has no e-mail account. */
  userId: string | null;
  displayName: string;
  role: Role;
  avatarColor: AvatarColor;
  /** An emoji, shown in place of their initial. */
  face?: string | null;
  /** Whether a child's Today is picture tiles, and not a list. */
  showsPictures?: boolean;
  permissions: Permissions;
  active: boolean;
  hasPin: boolean;
  /** Absent in format 1, until they next open the app. */
  locale?: Locale;
  mutedNotifications: NotificationKind[];
  /** In whole seconds. Absent until the account is first signed out everywhere else. */
  signInsValidFrom?: number;
  /** Who made their invite, for as long as that person is a parent here. */
  invitedBy?: string | null;
  joinedAt: Date;
}

export function isOwner(member: Pick<Member, 'role'>): boolean {
  return member.role === 'owner';
}

export function isParent(member: Pick<Member, 'role'>): boolean {
  return member.role === 'owner' || member.role === 'parent';
}

export function isChildProfile(member: Member): boolean {
  return member.userId === null;
}

export function defaultPermissions(role: Role): Permissions {
  const granted = isParent({ role });
  return {
    assignChores: granted,
    approve: granted,
    editWallet: granted,
    manageLists: granted,
    chat: true,
  };
}

export function canHold(role: Role, permission: Permission): boolean {
  return isParent({ role }) || (permission !== 'approve' && permission !== 'editWallet');
}

export function may(member: Member, permission: Permission): boolean {
  return isOwner(member) || (canHold(member.role, permission) && member.permissions[permission]);
}

/** Nobody gives a permission that they lack. */
export function mayGrant(actor: Member, other: Member, permission: Permission): boolean {
  return mayManage(actor, other) && canHold(other.role, permission) && may(actor, permission);
}

/** What someone gets with a role from this giver. They keep what they hold already. */
export function permissionsFrom(giver: Member, role: Role, held?: Permissions): Permissions {
  const permissions = defaultPermissions(role);
  for (const name of permissionNames)
    permissions[name] &&= may(giver, name) || Boolean(held?.[name]);
  return permissions;
}

/** Erasing takes a wallet, chores, lists and messages, so it needs every permission. */
export function mayErase(actor: Member, other: Member): boolean {
  // Someone with an account of their own decides for themselves what is erased.
  return isChildProfile(other) && permissionNames.every((permission) => may(actor, permission));
}

/** Whether the actor may change the other's role and permissions, or remove them. */
export function mayManage(actor: Member, other: Member): boolean {
  return isParent(actor) && actor.id !== other.id && !isOwner(other);
}

/** Whether the actor may choose between pictures and a list for the other's Today. */
export function mayChooseTodayLook(actor: Member, other: Member): boolean {
  return isParent(actor) && !isParent(other);
}

/** Whether the actor may handle the other's name, face, colour and calendar feed. */
export function looksAfter(actor: Member, other: Member): boolean {
  return actor.id === other.id || (isParent(actor) && !isParent(other));
}

/** A child with an e-mail account has no PIN: it would open their other households too. */
export function maySetPin(actor: Member, other: Member): boolean {
  return looksAfter(actor, other) && (isParent(other) || isChildProfile(other));
}

/** Whether the other's PIN may switch the actor's phone over to them. */
export function maySwitchTo(actor: Member, handedOverBy: string | null, other: Member): boolean {
  if (actor.id === other.id) return false;
  if (isParent(actor)) return isChildProfile(other);
  return handedOverBy !== null && (isChildProfile(other) || other.id === handedOverBy);
}
