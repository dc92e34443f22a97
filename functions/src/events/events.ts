import { mayEditChore } from '../../../domain/chores/chore';
import { omit } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import type { EventRecord, EventRule, FamilyEvent } from '../../../domain/events/event';
import { eventDaysFrom } from '../../../domain/events/eventDays';
import { isParent } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { nextScheduledDay } from '../../../domain/schedule/calendar';
import { scheduleFields } from '../../../domain/schedule/schedule';
import { outdateFeeds } from '../calendar/feedTokens';
import { requireMembers } from '../core/members';
import { todayIn, type CommandScope } from '../core/scope';
import { storeEvent } from './storeEvent';

async function requireEditableEvent(
  { transaction, household, caller }: CommandScope,
  id: string,
): Promise<FamilyEvent> {
  const event = await transaction.get(paths.events(household.id), id);
  if (!event) throw new Refusal('eventGone');
  permit(mayEditChore(caller, event));
  return event;
}

async function requireRoomFor(
  scope: CommandScope,
  event: EventRule,
  earlier: FamilyEvent | null,
): Promise<void> {
  const { transaction, household } = scope;
  const path = paths.events(household.id);
  if (!earlier)
    requireRoom(await transaction.count(path, {}), limits.storedEvents, 'storedEventLimit');
  const [nextDay] = eventDaysFrom(event, todayIn(scope));
  if (nextDay && (!earlier || earlier.isOver))
    requireRoom(
      await transaction.count(path, { isOver: false }),
      limits.comingEvents,
      'eventLimit',
    );
}

function newRecord({ household, caller }: CommandScope, id: string): EventRecord {
  return {
    id,
    householdId: household.id,
    createdBy: caller.id,
    createdByChild: !isParent(caller),
    weekStart: household.weekStart,
    skippedDays: [],
  };
}

/** Gives the series as it was before. */
async function skipDay(
  scope: CommandScope,
  { eventId, day }: CommandInput<'deleteEventDay'>,
): Promise<FamilyEvent> {
  const event = await requireEditableEvent(scope, eventId);
  if (nextScheduledDay(event, day) !== day || event.skippedDays.includes(day))
    throw new Refusal('eventDayGone');
  requireRoom(event.skippedDays.length, limits.deletedDaysPerEvent, 'deletedDaysLimit');
  storeEvent(scope, { ...event, skippedDays: [...event.skippedDays, day] }, event);
  return event;
}

export async function deleteEventDay(
  scope: CommandScope,
  input: CommandInput<'deleteEventDay'>,
): Promise<void> {
  await skipDay(scope, input);
  await outdateFeeds(scope);
}

export async function saveEvent(
  scope: CommandScope,
  { eventId, replaces, ...fields }: CommandInput<'saveEvent'>,
): Promise<void> {
  const earlier = await scope.transaction.get(paths.events(scope.household.id), eventId);
  const record = earlier ? omit(earlier, scheduleFields) : newRecord(scope, eventId);
  permit(mayEditChore(scope.caller, record));
  await requireMembers(
    scope,
    fields.memberIds.filter((id) => !earlier?.memberIds.includes(id)),
  );

  // A one-off is on its day, even if that was once deleted from a series.
  const event = { ...record, ...fields, ...(fields.repeat === 'none' && { skippedDays: [] }) };
  if (nextScheduledDay(event, event.dueDate) === null)
    throw new Refusal('endsBeforeStart', { field: 'lastDay' });
  await requireRoomFor(scope, event, earlier);
  // A changed day takes over from its series, with any reminder that was waiting.
  storeEvent(scope, event, earlier ?? (replaces && (await skipDay(scope, replaces))));
  await outdateFeeds(scope);
}

export async function deleteEvent(
  scope: CommandScope,
  { eventId }: CommandInput<'deleteEvent'>,
): Promise<void> {
  await requireEditableEvent(scope, eventId);
  scope.transaction.delete(paths.events(scope.household.id), eventId);
  await outdateFeeds(scope);
}
