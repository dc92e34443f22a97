import { isAway } from '../../../domain/chores/absence';
import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import type { CommandInput } from '../../../domain/commands';
import { isPremium } from '../../../domain/family/household';
import { isParent, may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { requireMembers } from '../core/members';
import { todayIn, type CommandScope } from '../core/scope';
import { planChore } from './planChore';

type ChoreInput = CommandInput<'saveChore'>;

async function requireRoomFor(
  { transaction, household, now }: CommandScope,
  added: number,
): Promise<void> {
  if (added === 0) return;
  const total = added + (await transaction.count(paths.chores(household.id), { archived: false }));
  if (total > limits.freeChores && !isPremium(household, now))
    throw new Refusal('freeChoreLimit', { limit: limits.freeChores });
  if (total > limits.premiumChores)
    throw new Refusal('choreLimit', { limit: limits.premiumChores });
}

function checkOneOffDay(
  scope: CommandScope,
  { dueDate, assigneeIds }: ChoreInput,
  earlier: Chore | null,
): void {
  const keepsItsDay = earlier?.repeat === 'none' && earlier.dueDate === dueDate;
  if (keepsItsDay) return;
  if (dueDate < todayIn(scope)) throw new Refusal('dateInPast', { field: 'dueDate' });
  if (assigneeIds.every((id) => isAway(scope.household.absences, id, dueDate))) {
    throw new Refusal('awayThatDay', { field: 'dueDate' });
  }
}

/** What a chore has beyond its form. Planning then fills in the dates. */
function newChoreFields(scope: CommandScope, id: string): Omit<Chore, keyof ChoreInput> {
  const { household, caller, now } = scope;
  return {
    id,
    householdId: household.id,
    createdBy: caller.id,
    createdByChild: !isParent(caller),
    archived: false,
    deleted: false,
    deletedDays: [],
    oneOffOccurrenceIds: [],
    nudgedAt: null,
    dueAt: now,
    plannedFrom: todayIn(scope),
    plannedThrough: todayIn(scope),
    planVersion: household.planVersion,
    extendAt: null,
  };
}

async function saveOne(scope: CommandScope, input: ChoreInput): Promise<void> {
  const { choreId, ...fields } = input;
  const earlier = await scope.transaction.get(paths.chores(scope.household.id), choreId);
  const base = earlier ?? newChoreFields(scope, choreId);
  permit(mayEditChore(scope.caller, base));
  if (base.archived) throw new Refusal('choreGone');
  if (input.repeat === 'none') checkOneOffDay(scope, input, earlier);
  await requireMembers(scope, input.assigneeIds);
  await planChore(
    scope,
    {
      ...base,
      ...fields,
      requiresApproval: input.requiresApproval || base.createdByChild,
    },
    earlier ?? fields,
  );
}

/** Saves all of the chores or, if one is refused, none. */
export async function addChores(
  scope: CommandScope,
  { chores }: CommandInput<'addChores'>,
): Promise<void> {
  permit(may(scope.caller, 'assignChores'));
  const ids = chores.map(({ choreId }) => choreId);
  if (new Set(ids).size < ids.length) throw new Refusal('invalidInput');
  const existing = await scope.transaction.getAll(paths.chores(scope.household.id), ids);
  await requireRoomFor(scope, ids.length - existing.length);
  for (const chore of chores) await saveOne(scope, chore);
}

export function saveChore(scope: CommandScope, chore: ChoreInput): Promise<void> {
  return addChores(scope, { chores: [chore] });
}
