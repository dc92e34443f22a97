import { logger } from 'firebase-functions/logger';
import { isParent, type Member } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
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
  pushTokens: DeviceToken[];
}

export async function loadAudience(
  reader: Pick<Transaction, 'list'>,
  householdId: string,
): Promise<Recipient[]> {
  const members = await activeMembers(reader, householdId);
  // Member by member, so that nobody's flood of tokens is read or crowds out anyone else's.
  const pushTokensOf = (memberId: string): Promise<DeviceToken[]> =>
    reader.list(paths.deviceTokens(householdId), (query) =>
      query.where('memberId', '==', memberId).limit(limits.pushTokensPerMember),
    );
  return Promise.all(
    members.map(async (member) => ({ ...member, pushTokens: await pushTokensOf(member.id) })),
  );
}

export function hears(
  { pushTokens, mutedNotifications }: Recipient,
  kind: NotificationKind,
): boolean {
  return pushTokens.length > 0 && !mutedNotifications.includes(kind);
}

/** Who hears a member's reminders: they do, or the parents for a child who has no phone. */
export function remindedFor(assignee: Recipient, audience: Recipient[]): Recipient[] {
  const goesToParents = !isParent(assignee) && assignee.pushTokens.length === 0;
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
    if (delivery === 'deadToken') {
      await database.collection(paths.deviceTokens(householdId)).doc(device.id).delete();
      // The only sign of a wrong APNS_HOST, under which Apple calls every token bad.
      logger.warn('A push token was dropped as bad', { householdId, platform: device.platform });
    }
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
    recipient.pushTokens.map((device) =>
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
