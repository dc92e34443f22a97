import { useEffect, useEffectEvent } from 'react';
import { sortBy } from '../../../domain/collections';
import { otherFamily } from '../../../domain/links/link';
import { mayEditItems, type List } from '../../../domain/lists/list';
import { useFamily } from '../../context/FamilyContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useLive } from '../../context/useLive';
import { itemsSource } from '../../data/resources/lists';
import { useActiveLinks } from '../family/useLinks';
import { useListEditors, useLists } from './useLists';

type ListKey = Pick<List, 'id' | 'householdId'>;

function useLastUsed(): [ListKey | null, (list: ListKey | null) => void] {
  const { lastShoppingLists, remember } = usePhoneState();
  const homeId = useFamily().household.id;
  return [
    lastShoppingLists?.[homeId] ?? null,
    (list) =>
      remember({
        lastShoppingLists: {
          ...lastShoppingLists,
          [homeId]: list && { id: list.id, householdId: list.householdId },
        },
      }),
  ];
}

/** Opening a shopping list makes it the one last used on this phone. */
export function useNoteListUsed({ id, householdId, type }: List): void {
  const [, setLastUsed] = useLastUsed();
  const note = useEffectEvent(setLastUsed);
  useEffect(() => {
    if (type === 'shopping') note({ id, householdId });
  }, [id, householdId, type]);
}

/** Watches the shopping list last used, so that it is up to date in a shop with no signal. */
export function useKeepShoppingFresh(): void {
  const homeId = useFamily().household.id;
  const [list, setLastUsed] = useLastUsed();
  const householdIds = [homeId, ...useActiveLinks().map((link) => otherFamily(link, homeId).id)];
  const { status } = useLive(
    list && householdIds.includes(list.householdId) ? itemsSource(list.householdId, list.id) : null,
  );
  const forget = useEffectEvent(() => setLastUsed(null));
  useEffect(() => {
    if (status === 'denied') forget();
  }, [status]);
}

export interface ShoppingTarget {
  list: List;
  /** Takes one item a line. Throws a refusal if a line is too long or the list is full. */
  add(text: string): void;
}

/** The shopping list last used, or else the household's first that the viewer may edit. */
export function useShoppingTarget(): ShoppingTarget | null {
  const { me } = useFamily();
  const [lastUsed, setLastUsed] = useLastUsed();
  const editable = sortBy(
    (useLists().data ?? []).filter((list) => list.type === 'shopping' && mayEditItems(me, list)),
    ({ createdAt }) => createdAt,
  );
  const list =
    editable.find(
      ({ id, householdId }) => id === lastUsed?.id && householdId === lastUsed.householdId,
    ) ?? editable.find(({ householdId }) => householdId === me.householdId);
  // The editor needs the items, to tell what is there already.
  useLive(list ? itemsSource(list.householdId, list.id) : null);
  const editorOf = useListEditors();
  if (!list) return null;
  return {
    list,
    add(text) {
      editorOf(list).add(text);
      setLastUsed(list);
    },
  };
}
