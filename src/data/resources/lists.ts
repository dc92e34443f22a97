import { randomUUID } from 'expo-crypto';
import type { CommandInput } from '../../../domain/commands';
import { parseInput } from '../../../domain/input';
import { otherFamily, type FamilyLink } from '../../../domain/links/link';
import { itemTextSchema } from '../../../domain/lists/commands';
import { itemsInText } from '../../../domain/lists/edits';
import {
  requireRoomForItems,
  targetOf,
  type List,
  type ListItem,
} from '../../../domain/lists/list';
import { positionAt, positionBetween } from '../../../domain/lists/position';
import { paths } from '../../../domain/paths';
import { forMembers } from '../live/access';
import { querySource, type Source } from '../live/source';
import type { MemberData } from '../memberData';
import type { Queueable } from '../outbox/queued';
import { withQueuedEdits } from '../outbox/withQueued';

/** The household's own lists, then those that each linked family shares with it. */
export function listSources(householdId: string, links: FamilyLink[]): Source<List[]>[] {
  return [
    querySource({ path: paths.lists(householdId), access: forMembers(householdId) }),
    ...links.map((link) => {
      const otherId = otherFamily(link, householdId).id;
      return querySource({
        path: paths.lists(otherId),
        access: forMembers(otherId),
        where: [['sharedWithLinkId', '==', link.id]],
      });
    }),
  ];
}

export function itemsSource(householdId: string, listId: string): Source<ListItem[]> {
  return querySource({ path: paths.items(householdId, listId), access: forMembers(householdId) });
}

export interface ListEditor {
  /** Adds an item for each line. If any line is refused, none is added. */
  add(text: string): void;
  edit(
    item: ListItem,
    changes: Pick<CommandInput<'editListItem'>, 'text' | 'done' | 'position' | 'target'>,
  ): void;
  move(itemId: string, places: number): void;
  remove(items: ListItem[]): void;
}

/** Turns what a person does to a list into commands for the outbox. */
export function createListEditor(
  { live, outbox }: MemberData,
  listHouseholdId: string,
  listId: string,
  enqueue: (...commands: Queueable[]) => void,
  offerUndo: (removed: ListItem[], undo: () => void) => void,
): ListEditor {
  const list = { listHouseholdId, listId };
  const shownItems = (): ListItem[] =>
    withQueuedEdits(
      listId,
      live.read(itemsSource(listHouseholdId, listId)).data ?? [],
      outbox.commands,
    );

  const edit: ListEditor['edit'] = ({ id, text }, changes) =>
    enqueue({ name: 'editListItem', input: { ...list, itemId: id, ...changes }, subject: text });

  /** Under a new id, so that another phone's late delete of the old one cannot remove it again. */
  function restoring(item: ListItem): Queueable {
    const { text, done, position } = item;
    return {
      name: 'addListItem',
      input: { ...list, itemId: randomUUID(), text, done, position, target: targetOf(item) },
      subject: text,
    };
  }

  return {
    edit,
    add(typed) {
      const lines = itemsInText(typed);
      const items = shownItems();
      requireRoomForItems(items.length, lines.length);
      let position = items.at(-1)?.position ?? null;
      const commands = lines.map((line): Queueable => {
        const itemId = randomUUID();
        position = positionBetween(position, null, itemId);
        const text = parseInput(itemTextSchema, line);
        return { name: 'addListItem', input: { ...list, itemId, position, text }, subject: text };
      });
      enqueue(...commands);
    },
    move(itemId, places) {
      const items = shownItems();
      const item = items.find(({ id }) => id === itemId);
      if (!item || places === 0) return;
      const index = items.indexOf(item) + places;
      if (index >= 0 && index < items.length)
        edit(item, { position: positionAt(items, itemId, index) });
    },
    remove(items) {
      enqueue({
        name: 'deleteListItems',
        input: { ...list, itemIds: items.map(({ id }) => id) },
        subject: items[0]?.text ?? '',
      });
      offerUndo(items, () => enqueue(...items.map(restoring)));
    },
  };
}
