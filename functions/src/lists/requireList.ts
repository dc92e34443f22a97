import type { CommandInput } from '../../../domain/commands';
import type { List } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';
import { requireActiveLink } from '../links/links';

export type ListAddress = Pick<CommandInput<'addListItem'>, 'listId' | 'listHouseholdId'>;

/** One of the household's lists, or one that a linked family shares with it. */
export async function requireList(
  scope: CommandScope,
  { listId, listHouseholdId }: ListAddress,
): Promise<List> {
  const householdId = listHouseholdId ?? scope.household.id;
  const list = await scope.transaction.get(paths.lists(householdId), listId);
  if (!list) throw new Refusal('listGone');
  if (householdId !== scope.household.id) {
    if (list.sharedWithLinkId === null) throw new Refusal('listGone');
    await requireActiveLink(scope, list.sharedWithLinkId);
  }
  return list;
}
