import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { mayClaimWishes } from '../../../domain/lists/claim';
import { mayEditItems, type List, type ListItem } from '../../../domain/lists/list';
import { Button } from '../../components/Button';
import { ClosedComposer } from '../../components/Composer';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { useFamily } from '../../context/FamilyContext';
import { useListEditor, useListItems, useListLayout } from '../../hooks/lists/useLists';
import { useNoteListUsed } from '../../hooks/lists/useShoppingTarget';
import { t } from '../../i18n/translate';
import { ClaimNotices } from './ClaimNotices';
import { ItemComposer } from './ItemComposer';
import { ItemRow } from './ItemRow';
import { ListHeader } from './ListHeader';
import { usePointer } from './usePointer';
import { useRows, type ItemOrHeading } from './useRows';
import { WishDetails } from './WishDetails';

/** Just after a row's long press, so that until then scrolling and swiping get the finger. */
const DRAG_DELAY = 520;

function LoadedItems({ list, items }: { list: List; items: ListItem[] }): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  const { id, householdId, type } = list;
  const listEditor = useListEditor(list);
  const editor = mayEditItems(me, list) ? listEditor : null;
  const layout = useListLayout(list);
  const rows = useRows(items, layout);
  const { scroller, pointedAt, pointAt, onScrollToIndexFailed } = usePointer(rows);
  const dragGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY), []);
  const openItem = useCallback(
    (item: ListItem) =>
      navigation.navigate('ItemEditor', { list: { id, householdId, type }, item }),
    [navigation, id, householdId, type],
  );

  function reorder({ from, to }: { from: number; to: number }): void {
    const row = rows[from];
    if (typeof row === 'object') editor?.move(row.id, to - from, layout);
  }

  function renderRow(row: ItemOrHeading): ReactNode {
    if (typeof row === 'string') return <SectionLabel text={t(`lists.sections.${row}`)} />;
    return (
      <ItemRow
        item={row}
        layout={layout}
        outcome={pointedAt.find((added) => added.id === row.id)?.outcome}
        editor={editor}
        onOpen={openItem}
      >
        {type === 'wish' && <WishDetails list={list} item={row} />}
      </ItemRow>
    );
  }

  return (
    <>
      <ListHeader list={list} items={items} />
      <ReorderableList
        ref={scroller}
        onScrollToIndexFailed={onScrollToIndexFailed}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? `heading ${row}` : row.id)}
        panGesture={dragGesture}
        onReorder={reorder}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingVertical: 4 }}
        renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
        ListHeaderComponent={<ClaimNotices list={list} />}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-add"
            title={t('lists.emptyTitle')}
            text={editor ? t('lists.emptyText') : t('lists.readOnly')}
          />
        }
        ListFooterComponent={
          editor && items.some(({ done }) => done) ? (
            <Button
              look="plain"
              icon="clear-all"
              label={t('lists.clearTicked')}
              onPress={editor.clearTicked}
            />
          ) : null
        }
      />
      {editor ? (
        <ItemComposer list={list} onAdd={(text, price) => pointAt(editor.add(text, price))} />
      ) : (
        items.length > 0 &&
        !mayClaimWishes(me, list) && <ClosedComposer text={t('lists.readOnly')} />
      )}
    </>
  );
}

export function ListItems({ list }: { list: List }): ReactNode {
  const live = useListItems(list);
  useNoteListUsed(list);
  if (live.data) return <LoadedItems list={list} items={live.data} />;
  return (
    <Scroll>
      <Pending live={live} />
    </Scroll>
  );
}
