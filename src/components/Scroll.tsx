import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Identified } from '../../domain/paths';
import { ROOM_BELOW_FIELD } from '../hooks/ui/useFocusedFieldInView';
import { useColumn } from './useColumn';

export const TAB_BAR_HEIGHT = 72;

/** How far floating things keep from the bottom edge. */
export function useBottomGap(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The frame reaches over a tablet's gutters, so that a thumb at the edge scrolls too. */
function useScrollStyles(): Record<'frame' | 'content', ViewStyle> {
  const { gutter } = useColumn();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = useBottomGap() + (hasTabBar ? TAB_BAR_HEIGHT : 0) + 20;
  return {
    frame: { marginHorizontal: -gutter },
    content: { paddingHorizontal: gutter + 20, paddingTop: 4, paddingBottom, gap: 12, flexGrow: 1 },
  };
}

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export function Scroll({ children }: PropsWithChildren): ReactNode {
  const { frame, content } = useScrollStyles();
  return (
    <View style={frame} className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={content}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

interface ListProps<Item> {
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactNode;
  /** Shown while there are no items. */
  empty?: ReactElement;
  footer?: ReactNode;
  /** Less room between the rows. */
  isDense?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A scrolling body that draws only the rows in view. */
export function ScrollList<Item extends Identified>({
  items,
  renderItem,
  header,
  empty,
  footer,
  isDense,
  ref,
}: ListProps<Item>): ReactNode {
  const { frame, content } = useScrollStyles();
  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={empty && <View>{empty}</View>}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      style={frame}
      contentContainerStyle={[content, isDense && { gap: 6 }]}
    />
  );
}
