import { logger } from 'firebase-functions/logger';
import { isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type {
  DeviceToken,
  Notification,
  NotificationKind,
} from '../../../domain/reminders/notification';
import { localeOf } from '../core/locale';
import { activeMembers } from '../core/members';
import type { HouseholdScope, Server } from '../core/scope';
import type { Transaction } from '../database/transaction';
import type { Notice } from './notice';
import { renderNotice } from './renderNotice';

export interface Recipient extends Member {
  devices: DeviceToken[];
}

export async function loadAudience(
  reader: Pick<Transaction, 'list'>,
  householdId: string,
): Promise<Recipient[]> {
  const [members, devices] = await Promise.all([
    activeMembers(reader, householdId),
    reader.list(paths.deviceTokens(householdId)),
  ]);
  return members.map((member) => ({
    ...member,
    devices: devices.filter(({ memberId }) => memberId === member.id),
  }));
}

export function hears({ devices, mutedNotifications }: Recipient, kind: NotificationKind): boolean {
  return devices.length > 0 && !mutedNotifications.includes(kind);
}

/** Who hears a member's reminders: they do, or the parents for a child who has no phone. */
export function remindedFor(assignee: Recipient, audience: Recipient[]): Recipient[] {
  if (assignee.mutedNotifications.includes('reminders')) return [];
  const goesToParents = !isParent(assignee) && assignee.devices.length === 0;
  return (goesToParents ? audience.filter(isParent) : [assignee]).filter((recipient) =>
    hears(recipient, 'reminders'),
  );
}

type Delivery = 'sent' | 'deadToken' | 'failed';

async function pushToDevice(
  { database, gateways }: Server,
  householdId: string,
  device: DeviceToken,
  notification: Notification,
): Promise<Delivery> {
  try {
    const delivery = await gateways.pushSenders[device.platform].send(device.token, notification);
    if (delivery === 'deadToken')
      await database.collection(paths.deviceTokens(householdId)).doc(device.id).delete();
    return delivery;
  } catch (error) {
    logger.warn('A push was not sent', error);
    return 'failed';
  }
}

/** Sends to each of a member's phones, in their language, and never rejects. */
export function pushTo(server: Server, recipient: Recipient, notice: Notice): Promise<Delivery[]> {
  const notification = renderNotice(notice, localeOf(recipient));
  return Promise.all(
    recipient.devices.map((device) =>
      pushToDevice(server, recipient.householdId, device, notification),
    ),
  );
}

interface Announcement {
  kind: NotificationKind;
  isFor(member: Member): boolean;
  notice: Notice;
}

export async function notify(
  scope: HouseholdScope,
  { kind, isFor, notice }: Announcement,
): Promise<void> {
  const audience = await loadAudience(scope.database, scope.household.id);
  const recipients = audience.filter((member) => isFor(member) && hears(member, kind));
  await Promise.all(recipients.map((recipient) => pushTo(scope, recipient, notice)));
}

export function notifyAfterCommit(scope: HouseholdScope, announcement: Announcement): void {
  scope.transaction.afterCommit(() => notify(scope, announcement));
}
