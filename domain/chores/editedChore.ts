import { omit, union } from '../collections';
import type { CommandInput } from '../commands';
import type { Household } from '../family/household';
import { isParent, type Member } from '../family/member';
import { hasSameSchedule, scheduleFields } from '../schedule/schedule';
import { dayAt } from '../time/zones';
import type { Chore, ChoreRecord } from './chore';

interface Editing {
  household: Household;
  editor: Member;
  now: Date;
}

/** Planning fills in the dates. */
function newRecord(id: string, { household, editor, now }: Editing): ChoreRecord {
  const today = dayAt(now, household.timeZone);
  return {
    id,
    householdId: household.id,
    createdBy: editor.id,
    createdByChild: !isParent(editor),
    involvedIds: [editor.id],
    weekStart: household.weekStart,
    dueAt: now,
    archived: false,
    deleted: false,
    nudgedAt: null,
    plannedFrom: today,
    plannedThrough: today,
    trackedIds: [],
    placements: [],
    planVersion: household.planVersion,
    extendAt: null,
  };
}

/** The chore that saving this input makes, out of a stored one or anew. */
export function editedChore(
  earlier: Chore | null,
  { choreId, ...fields }: CommandInput<'saveChore'>,
  editing: Editing,
): Chore {
  const fresh = newRecord(choreId, editing);
  const record = earlier ? omit(earlier, scheduleFields) : fresh;
  const keepsSchedule = earlier && hasSameSchedule(earlier, fields);
  return {
    ...record,
    ...fields,
    priceVersion: editing.household.priceVersion ?? 0,
    involvedIds: union(record.involvedIds, fields.assigneeIds),
    requiresApproval: fields.requiresApproval || record.createdByChild,
    plannedFrom: keepsSchedule ? record.plannedFrom : fresh.plannedFrom,
  };
}
