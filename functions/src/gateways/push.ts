import { isAboutChores, type Notification } from '../../../domain/reminders/notification';

/** The service answered, and did not take the message. */
export class PushDeclined extends Error {}

export interface PushSender {
  /** Rejects when the service did not take the message, as under a rate limit or in an outage. */
  send(token: string, notification: Notification): Promise<'sent' | 'deadToken'>;
}

/** How long the service keeps trying a phone that is off, in seconds. */
export function lifetimeOf(notification: Notification): number {
  // News of a chore goes stale quickly: someone may tick or review it at any moment.
  return isAboutChores(notification) ? 10 * 60 : 24 * 60 * 60;
}
