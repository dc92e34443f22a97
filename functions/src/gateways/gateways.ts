import type { Platform } from '../../../domain/reminders/notification';
import type { Mailer } from './mail';
import type { PushSender } from './push';
import type { Store } from './store';

/** The server's ways out to the world, and the addresses by which the world reaches it. */
export interface Gateways {
  mailer: Mailer;
  pushSenders: Record<Platform, PushSender>;
  stores: Record<Platform, Store>;
  supportAddress: string;
  calendarFeedUrl: string;
}
