import { randomUUID } from 'expo-crypto';
import type { CommandInput } from '../../../domain/commands';
import type { Aisle } from '../../../domain/lists/aisle';
import { findByText, isKnownAs } from '../../../domain/lists/edits';
import {
  requireRoomForItems,
  targetOf,
  type ListIdentity,
  type ListItem,
} from '../../../domain/lists/list';
import { itemsInText } from '../../../domain/lists/pastedLines';
import { positionBetween } from '../../../domain/lists/position';
import { positionAfterMove, type ListLayout } from '../../../domain/lists/sections';
import { rememberedAisle } from '../../../domain/lists/shoppingMemory';
import type { MemberData } from '../memberData';
import { householdSource } from '../resources/family';
import { itemsSource, rememberedItemsSource } from '../resources/lists';
import type { Queueable } from './queued';
import { withQueuedEdits } from './withQueued';

type ItemChanges = Pick<
  CommandInput<'editListItem'>,
  'text' | 'done' | 'position' | 'target' | 'aisle' | 'url'
>;

/** The row that stands for a line that was added. */
export interface AddedItem {
  id: string;
  outcome: 'new' | 'alreadyThere' | 'unticked';
}

export interface ListEditor {
  /** Adds an item for each line. If any line is refused, none is added. */
  add(text: string, target?: ItemChanges['target']): AddedItem[];
  edit(item: ListItem, changes: ItemChanges): void;
  move(itemId: string, places: number, layout: ListLayout): void;
  remove(item: ListItem): void;
  clearTicked(): void;
}

/** Turns what a person does to a list into commands for the outbox. */
export function createListEditor(
  { live, outbox }: MemberData,
  list: ListIdentity,
  enqueue: (...commands: Queueable[]) => void,
  offerUndo: (removed: ListItem[], undo: () => void) => void,
): ListEditor {
  const { id: listId, householdId } = list;
  const address = { listHouseholdId: householdId, listId };
  const isShopping = list.type === 'shopping';
  const shownItems = (): ListItem[] =>
    withQueuedEdits(list, live.read(itemsSource(householdId, listId)).data ?? [], outbox.commands);

  /** Empty for a linked family's list, as their household cannot be read. */
  function pricing(): Pick<CommandInput<'editListItem'>, 'priceVersion'> {
    const household = live.read(householdSource(householdId)).data;
    return household ? { priceVersion: household.priceVersion ?? 0 } : {};
  }

  /** The server would fill this in too, but a shop often has no signal. */
  function usualAisle(text: string): Aisle | null {
    return isShopping
      ? rememberedAisle(live.read(rememberedItemsSource(householdId)).data ?? [], text)
      : null;
  }

  function adding(fields: Omit<CommandInput<'addListItem'>, 'listId'>): Queueable {
    return {
      name: 'addListItem',
      input: { ...address, ...pricing(), ...fields },
      subject: fields.text,
    };
  }

  function add(typed: string, target: ItemChanges['target'] = null): AddedItem[] {
    const items = shownItems();
    // Without the items, only the server knows where the list ends.
    const isLoaded = live.read(itemsSource(householdId, listId)).data !== undefined;
    let position = items.at(-1)?.position ?? null;
    const lines = itemsInText(typed).map((line) => {
      const itemId = randomUUID();
      position = positionBetween(position, null, itemId);
      return {
        ...line,
        itemId,
        target,
        aisle: usualAisle(line.text),
        ...(isLoaded && { position }),
      };
    });
    const added = lines.map(({ itemId, text, done }): AddedItem => {
      const sameItem = isShopping && findByText(items, text);
      if (!sameItem) return { id: itemId, outcome: 'new' };
      return { id: sameItem.id, outcome: sameItem.done && !done ? 'unticked' : 'alreadyThere' };
    });
    requireRoomForItems(items.length, added.filter(({ outcome }) => outcome === 'new').length);
    // What is there already is sent too, as someone may have ticked or deleted it meanwhile.
    enqueue(...lines.map(adding));
    return added;
  }

  function edit({ id, text }: ListItem, changes: ItemChanges): void {
    enqueue({
      name: 'editListItem',
      input: { ...address, ...pricing(), itemId: id, ...changes },
      subject: text,
    });
  }

  function move(itemId: string, places: number, layout: ListLayout): void {
    const items = shownItems();
    const item = items.find((one) => isKnownAs(one, itemId));
    const position = item && positionAfterMove(items, item, places, layout);
    if (position) edit(item, { position });
  }

  /** Under a new id, so that another phone's late delete of the old one cannot remove it again. */
  function restoring(item: ListItem): Queueable {
    const { id, text, done, position, aisle, url, priceVersion = 0 } = item;
    return adding({
      itemId: randomUUID(),
      restoresId: id,
      text,
      done,
      position,
      aisle,
      url,
      target: targetOf(item),
      priceVersion,
    });
  }

  function removeAll(items: ListItem[], { onlyTicked }: { onlyTicked: boolean }): void {
    enqueue({
      name: 'deleteListItems',
      input: { ...address, itemIds: items.map(({ id }) => id), onlyTicked },
      subject: items[0]?.text ?? '',
    });
    const restorations = items.map(restoring);
    offerUndo(items, () => enqueue(...restorations));
  }

  return {
    add,
    edit,
    move,
    remove: (item) => removeAll([item], { onlyTicked: false }),
    clearTicked: () =>
      removeAll(
        shownItems().filter(({ done }) => done),
        { onlyTicked: true },
      ),
  };
}
