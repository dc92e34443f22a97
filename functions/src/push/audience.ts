import { isParent, may, type Member, type Permission } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import type { DeviceToken, NotificationKind } from '../../../domain/reminders/notification';
import type { Transaction } from '../database/transaction';

type Reader = Pick<Transaction, 'get' | 'list'>;

export interface Recipient extends Member {
  pushTokens: DeviceToken[];
}

/** Whom news is for. It is looked up at each try, as people leave and phones change hands. */
export type Audience =
  | { who: 'member' | 'parent'; id: string }
  | { who: 'parents'; permission?: Permission; exceptId?: string };

function activeParents(reader: Reader, householdId: string): Promise<Member[]> {
  return reader.list(paths.members(householdId), (query) =>
    query.where('active', '==', true).where('role', 'in', ['owner', 'parent']),
  );
}

export async function membersOf(
  reader: Reader,
  householdId: string,
  audience: Audience,
): Promise<Member[]> {
  if (audience.who === 'parents') {
    const { permission, exceptId } = audience;
    return (await activeParents(reader, householdId)).filter(
      (parent) => parent.id !== exceptId && (!permission || may(parent, permission)),
    );
  }
  const member = await reader.get(paths.members(householdId), audience.id);
  return member?.active && (audience.who === 'member' || isParent(member)) ? [member] : [];
}

/** Member by member, so that nobody's flood of tokens is read or crowds out anyone else's. */
function withPushTokens(reader: Reader, members: Member[]): Promise<Recipient[]> {
  return Promise.all(
    members.map(async (member) => ({
      ...member,
      pushTokens: await reader.list(paths.deviceTokens(member.householdId), (query) =>
        query.where('memberId', '==', member.id).limit(limits.pushTokensPerMember),
      ),
    })),
  );
}

function wants({ mutedNotifications }: Member, kind: NotificationKind): boolean {
  return !mutedNotifications.includes(kind);
}

export function thoseWhoWant(
  reader: Reader,
  kind: NotificationKind,
  members: Member[],
): Promise<Recipient[]> {
  return withPushTokens(
    reader,
    members.filter((member) => wants(member, kind)),
  );
}

function isRemindedByParents(member: Recipient): boolean {
  return !isParent(member) && member.pushTokens.length === 0;
}

/** These members, and the parents too if `remindedFor` will need them. */
export async function loadReminded(reader: Reader, members: Member[]): Promise<Recipient[]> {
  const concerned = await withPushTokens(reader, members);
  const child = concerned.find(isRemindedByParents);
  if (!child) return concerned;
  const otherParents = (await activeParents(reader, child.householdId)).filter(
    (parent) => !members.some(({ id }) => id === parent.id),
  );
  return [...concerned, ...(await withPushTokens(reader, otherParents))];
}

/** Who hears a member's reminders: they do, or the parents for a child who has no phone. */
export function remindedFor(memberId: string, loaded: Recipient[]): Recipient[] {
  const member = loaded.find(({ id }) => id === memberId);
  if (!member) return [];
  return (isRemindedByParents(member) ? loaded.filter(isParent) : [member]).filter(
    (recipient) => recipient.pushTokens.length > 0 && wants(recipient, 'reminders'),
  );
}
