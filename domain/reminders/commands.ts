import * as v from 'valibot';
import { oneMemberSchema } from '../family/commands';
import { notificationKinds } from './notification';

export const reminderCommands = {
  setNotification: v.object({ kind: v.picklist(notificationKinds), isOn: v.boolean() }),
  getCalendarFeed: oneMemberSchema,
  resetCalendarFeed: oneMemberSchema,
};

export interface ReminderResults {
  getCalendarFeed: { url: string };
  resetCalendarFeed: { url: string };
}
