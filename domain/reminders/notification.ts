import * as v from 'valibot';
import { idSchema } from '../input';

/** Each member can turn each of these off. */
export const notificationKinds = [
  'reminders',
  'submissions',
  'reviews',
  'messages',
  'money',
  'gifts',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const platforms = ['ios', 'android'] as const;
export type Platform = (typeof platforms)[number];

export interface DeviceToken {
  id: string;
  memberId: string;
  platform: Platform;
  token: string;
  /** The id of the app's installation. */
  endpointId: string;
  /** The device that it ends with, if it is a child profile's. */
  deviceId?: string | null;
}

export function deviceTokenId(memberId: string, endpointId: string): string {
  return `${memberId}_${endpointId}`;
}

/** Where a tap on a notification leads. Flat text, as FCM carries nothing else. */
export const destinationSchema = v.variant('screen', [
  v.object({ screen: v.picklist(['today', 'wallet', 'lists']), householdId: idSchema }),
  v.object({ screen: v.literal('chore'), householdId: idSchema, occurrenceId: v.string() }),
  v.object({
    screen: v.literal('chat'),
    householdId: idSchema,
    chatHouseholdId: idSchema,
    groupId: idSchema,
  }),
]);

export type Destination = v.InferOutput<typeof destinationSchema>;

export interface Notification {
  title: string;
  body: string;
  destination: Destination;
  /** A notification replaces the one before it that has the same tag. */
  tag?: string;
}

export function isAboutChores({ destination: { screen } }: Notification): boolean {
  return screen === 'today' || screen === 'chore';
}

export const ANDROID_CHANNEL_ID = 'family';
