import type { Path } from '../../../domain/paths';
import type { NotificationKind } from '../../../domain/reminders/notification';
import { queueFollowUp } from '../core/followUps';
import type { HouseholdScope, Run } from '../core/scope';
import { membersOf, thoseWhoWant, type Audience } from './audience';
import { pushFollowUp, type News, type Push } from './delivery';
import type { Notice } from './notice';

/** That a document has these values. */
export interface Fact {
  path: string;
  id: string;
  fields: object;
}

export function fact<Document>(
  path: Path<Document>,
  id: string,
  fields: Partial<NoInfer<Document>>,
): Fact {
  return { path, id, fields };
}

interface Announcement {
  kind: NotificationKind;
  to: Audience;
  notice: Notice;
  /** It is stale once this no longer holds. */
  onlyWhile?: Fact | null;
}

async function holds({ database }: Run, { path, id, fields }: Fact): Promise<boolean> {
  const document = await database.get<Record<string, unknown>>(path, id);
  return Object.entries(fields).every(([name, value]) => document?.[name] === value);
}

export async function composeAnnouncement(
  run: Run,
  { householdId, kind, to, notice, onlyWhile }: News & Announcement,
): Promise<Push[]> {
  const { database } = run;
  if (onlyWhile && !(await holds(run, onlyWhile))) return [];
  const recipients = await thoseWhoWant(database, kind, await membersOf(database, householdId, to));
  return recipients.map((recipient) => ({ recipient, notice }));
}

export const announcementPush = pushFollowUp('announcementPush', composeAnnouncement);

export function notifyAfterCommit(scope: HouseholdScope, announcement: Announcement): void {
  queueFollowUp(scope, announcementPush, { householdId: scope.household.id, ...announcement });
}
