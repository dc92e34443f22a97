import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import { editedChore } from '../../../domain/chores/editedChore';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { nextScheduledDay } from '../../../domain/schedule/calendar';
import { hasSameSchedule } from '../../../domain/schedule/schedule';
import { laterDay } from '../../../domain/time/days';
import { requireMembers } from '../core/members';
import { todayIn, type CommandScope } from '../core/scope';
import { requireRoomForChores, requireUsableDay } from './checks';
import { planChore } from './planChore';

type ChoreInput = CommandInput<'saveChore'>;

function checkNewSchedule(scope: CommandScope, chore: Chore): void {
  if (chore.repeat === 'none')
    return requireUsableDay(scope, chore.dueDate, chore.assigneeIds, 'dueDate');
  const from = laterDay(todayIn(scope), chore.dueDate);
  const hasADay =
    chore.repeat === 'afterDone'
      ? from <= (chore.lastDay ?? from)
      : nextScheduledDay(chore, from) !== null;
  if (!hasADay) throw new Refusal('noDaysLeft', { field: 'lastDay' });
}

async function saveOne(scope: CommandScope, input: ChoreInput): Promise<void> {
  const before = await scope.transaction.get(paths.chores(scope.household.id), input.choreId);
  const chore = editedChore(before, input, { ...scope, editor: scope.caller });
  permit(mayEditChore(scope.caller, chore));
  if (chore.archived) throw new Refusal(chore.deleted ? 'choreGone' : 'alreadyDone');
  if (!before || !hasSameSchedule(before, chore)) checkNewSchedule(scope, chore);
  await requireMembers(scope, input.assigneeIds);
  await planChore(scope, chore, { before });
}

/** Those that are not stored yet, if the caller may add them and the household has room. */
async function admitNew(scope: CommandScope, chores: ChoreInput[]): Promise<ChoreInput[]> {
  permit(may(scope.caller, 'assignChores'));
  const ids = chores.map(({ choreId }) => choreId);
  if (new Set(ids).size < ids.length) throw new Refusal('invalidInput');
  const existing = await scope.transaction.getAll(paths.chores(scope.household.id), ids);
  const added = chores.filter(({ choreId }) => !existing.some(({ id }) => id === choreId));
  await requireRoomForChores(scope, added.length);
  return added;
}

/** Adds all of the chores or, if one is refused, none. Any that an earlier try added stay as they are. */
export async function addChores(
  scope: CommandScope,
  { chores }: CommandInput<'addChores'>,
): Promise<void> {
  for (const chore of await admitNew(scope, chores)) await saveOne(scope, chore);
}

export async function saveChore(scope: CommandScope, chore: ChoreInput): Promise<void> {
  await admitNew(scope, [chore]);
  await saveOne(scope, chore);
}
