import { useCallback, useMemo } from 'react';
import { mayClaimWishes, type WishClaim } from '../../../domain/lists/claim';
import {
  wishAtPresentPrice,
  type List,
  type ListIdentity,
  type ListItem,
} from '../../../domain/lists/list';
import type { ListLayout } from '../../../domain/lists/sections';
import type { RememberedItem } from '../../../domain/lists/shoppingMemory';
import { useFamily } from '../../context/FamilyContext';
import { useHome } from '../../context/HomeContext';
import { useMemberData } from '../../context/MemberDataContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useToaster } from '../../context/ToastContext';
import { useLive, type Live, type LiveUnion } from '../../context/useLive';
import { createListEditor, type AddedItem, type ListEditor } from '../../data/outbox/listEditor';
import { withQueuedEdits } from '../../data/outbox/withQueued';
import {
  claimsSource,
  itemsSource,
  listSources,
  rememberedItemsSource,
} from '../../data/resources/lists';
import { t } from '../../i18n/translate';
import { useAcrossLinks } from '../family/useLinks';
import { useEnqueue, useQueuedCommands } from '../sync/useOutbox';

export type { AddedItem, ListEditor };

export function useLists(): LiveUnion<List> {
  const { household } = useFamily();
  return useAcrossLinks((links) => listSources(household.id, links));
}

export function useListItems(
  { id, householdId, type }: ListIdentity,
  isWanted = true,
): Live<ListItem[]> {
  const live = useLive(isWanted ? itemsSource(householdId, id) : null);
  const commands = useQueuedCommands();
  const { household } = useHome();
  const data = useMemo(() => {
    const items = live.data && withQueuedEdits({ id, type }, live.data, commands);
    // A linked family's household cannot be read, so their prices wait for the server.
    if (householdId !== household.id) return items;
    return items?.map((item) => wishAtPresentPrice(item, household));
  }, [id, type, live.data, commands, householdId, household]);
  return { ...live, data };
}

/** What the viewer's own household has shopped for, whoever's list this is. */
export function useRememberedItems(isWanted: boolean): RememberedItem[] {
  const { household } = useFamily();
  return useLive(isWanted ? rememberedItemsSource(household.id) : null).data ?? [];
}

export function useListLayout({ type }: ListIdentity): ListLayout {
  const { groupsByAisle } = usePhoneState();
  if (type !== 'shopping') return 'plain';
  return groupsByAisle ? 'byAisle' : 'tickedLast';
}

export function useListEditors(): (list: ListIdentity) => ListEditor {
  const memberData = useMemberData();
  const enqueue = useEnqueue();
  const { tell } = useToaster();
  return useCallback(
    (list) =>
      createListEditor(memberData, list, enqueue, (items, undo) =>
        tell(t('lists.deleted', { count: items.length, text: items[0]?.text }), {
          label: t('common.undo'),
          onPress: undo,
        }),
      ),
    [memberData, enqueue, tell],
  );
}

/** Stays the same object while the items change, so that it redraws no row. */
export function useListEditor({ id, householdId, type }: ListIdentity): ListEditor {
  const editorOf = useListEditors();
  return useMemo(() => editorOf({ id, householdId, type }), [editorOf, id, householdId, type]);
}

/** Undefined until they have loaded, and always for those from whom they are a secret. */
export function useWishClaims(list: List): WishClaim[] | undefined {
  const { me } = useFamily();
  return useLive(mayClaimWishes(me, list) ? claimsSource(list) : null).data;
}
