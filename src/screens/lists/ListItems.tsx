import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { mayEditItems, type List, type ListItem } from '../../../domain/lists/list';
import { Button } from '../../components/Button';
import { ClosedComposer, Composer } from '../../components/Composer';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Pills } from '../../components/Pill';
import { Scroll } from '../../components/Scroll';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { useFamily } from '../../context/FamilyContext';
import { useSharedPills } from '../../hooks/family/useLinks';
import { useListEditor, useListItems } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import { ItemRow } from './ItemRow';

/** Just after a row's long press, so that until then scrolling and swiping get the finger. */
const DRAG_DELAY = 520;

export function ListItems({ list }: { list: List }): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  const { id: listId, householdId, ownerMemberId } = list;
  const live = useListItems(list);
  const listEditor = useListEditor(householdId, listId);
  const sharedPills = useSharedPills();
  const scroller = useRef<FlatList<ListItem>>(null);
  const hasJustAdded = useRef(false);
  const dragGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY), []);

  const isWish = list.type === 'wish';
  const openItem = useCallback(
    (item: ListItem) => navigation.navigate('ItemEditor', { householdId, listId, item, isWish }),
    [navigation, householdId, listId, isWish],
  );

  const items = live.data;
  if (!items)
    return (
      <Scroll>
        <Pending live={live} />
      </Scroll>
    );

  const editor = mayEditItems(me, list) ? listEditor : null;
  const tickedItems = items.filter(({ done }) => done);

  function add(text: string): void {
    listEditor.add(text);
    hasJustAdded.current = true;
  }

  /** A new item goes to the end, which the keyboard may have pushed out of sight. */
  function revealAdded(): void {
    if (hasJustAdded.current) scroller.current?.scrollToEnd();
    hasJustAdded.current = false;
  }

  return (
    <>
      <View className="gap-1 px-5 pb-1">
        <SetAsideNotice />
        <View className="items-center">
          <Pills pills={sharedPills(list.sharedWithLinkId)} />
        </View>
      </View>
      <ReorderableList
        ref={scroller}
        onContentSizeChange={revealAdded}
        data={items}
        keyExtractor={({ id }) => id}
        panGesture={dragGesture}
        onReorder={({ from, to }) => items[from] && editor?.move(items[from].id, to - from)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingVertical: 4 }}
        renderItem={({ item }) => (
          <View className="pb-2">
            <ItemRow
              item={item}
              editor={editor}
              householdId={householdId}
              ownerMemberId={ownerMemberId}
              onOpen={openItem}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-add"
            title={t('lists.emptyTitle')}
            text={editor ? t('lists.emptyText') : t('lists.readOnly')}
          />
        }
        ListFooterComponent={
          editor && tickedItems.length > 0 ? (
            <Button
              look="plain"
              icon="clear-all"
              label={t('lists.clearTicked')}
              onPress={() => editor.remove(tickedItems)}
            />
          ) : null
        }
      />
      {editor ? (
        <Composer
          label={t('lists.addItem')}
          button={{ icon: 'add', label: t('common.add') }}
          returnKey="submit"
          onSubmit={add}
        />
      ) : (
        items.length > 0 && <ClosedComposer text={t('lists.readOnly')} />
      )}
    </>
  );
}
