import { useMemo } from 'react';
import type { List, ListItem } from '../../../domain/lists/list';
import { useFamily } from '../../context/FamilyContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useToaster } from '../../context/ToastContext';
import { useLive, type Live, type LiveUnion } from '../../context/useLive';
import { withQueuedEdits } from '../../data/outbox/withQueued';
import {
  createListEditor,
  itemsSource,
  listSources,
  type ListEditor,
} from '../../data/resources/lists';
import { t } from '../../i18n/translate';
import { useAcrossLinks } from '../family/useLinks';
import { useEnqueue, useQueuedCommands } from '../sync/useOutbox';

export type { ListEditor };

export function useLists(): LiveUnion<List> {
  const { household } = useFamily();
  return useAcrossLinks((links) => listSources(household.id, links));
}

export function useListItems({ householdId, id: listId }: List, isWanted = true): Live<ListItem[]> {
  const live = useLive(isWanted ? itemsSource(householdId, listId) : null);
  const commands = useQueuedCommands();
  const data = useMemo(
    () => live.data && withQueuedEdits(listId, live.data, commands),
    [listId, live.data, commands],
  );
  return { ...live, data };
}

/** Stays the same object while the items change, so that it redraws no row. */
export function useListEditor(householdId: string, listId: string): ListEditor {
  const memberData = useMemberData();
  const enqueue = useEnqueue();
  const { tell } = useToaster();
  return useMemo(
    () =>
      createListEditor(memberData, householdId, listId, enqueue, (items, undo) =>
        tell(t('lists.deleted', { count: items.length, text: items[0]?.text }), {
          label: t('common.undo'),
          onPress: undo,
        }),
      ),
    [memberData, householdId, listId, enqueue, tell],
  );
}
