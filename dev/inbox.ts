import type { Notification } from '../domain/reminders/notification';
import type { Mail } from '../functions/src/gateways/mail';
import { functionUrl, type EmulatorAddress } from './emulators';

/** What the stand-ins for mail and push were handed, oldest first. */
export interface Inbox {
  mail: Mail[];
  pushes: (Notification & { token: string })[];
}

export async function fetchInbox(address?: EmulatorAddress): Promise<Inbox> {
  const response = await fetch(functionUrl('inbox', address));
  return (await response.json()) as Inbox;
}
