import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';
import type { ListItem } from '../../../domain/lists/list';
import type { ListLayout } from '../../../domain/lists/sections';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { ROW_FRAME } from '../../components/Row';
import { Swipe } from '../../components/Swipe';
import { TickCircle } from '../../components/TickCircle';
import { Touch } from '../../components/Touch';
import type { AddedItem, ListEditor } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import { aisleIcons } from './aisleIcons';
import { StruckText } from './StruckText';

interface Props extends PropsWithChildren {
  item: ListItem;
  layout: ListLayout;
  /** Set for a moment after it was added. */
  outcome?: AddedItem['outcome'];
  /** Null for someone who may only read the list. */
  editor: ListEditor | null;
  onOpen(item: ListItem): void;
}

const RowContent = memo(function RowContent({
  item,
  layout,
  outcome,
  editor,
  onOpen,
  startDrag,
  children,
}: Props & { startDrag(): void }): ReactNode {
  const { id, text, done, aisle } = item;
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(done ? 0.85 : 1) }));

  return (
    <Swipe
      action={
        editor && {
          look: 'danger',
          label: t('common.delete'),
          onPress: () => editor.remove(item),
        }
      }
    >
      <View className={outcome ? 'rounded-row border border-accent bg-tint' : ROW_FRAME}>
        <Animated.View style={[{ flexDirection: 'row' }, fade]}>
          <TickCircle
            label={text}
            isTicked={done}
            icon={editor ? undefined : 'lock-outline'}
            onPress={editor ? () => editor.edit(item, { done: !done }) : undefined}
          />
          <Touch
            label={t('lists.editNamed', { text })}
            disabled={!editor}
            onPress={() => onOpen(item)}
            onLongPress={startDrag}
            accessibilityActions={[
              { name: 'up', label: t('lists.moveUp') },
              { name: 'down', label: t('lists.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              editor?.move(id, nativeEvent.actionName === 'up' ? -1 : 1, layout)
            }
            className="flex-1 flex-row items-center gap-2 py-4 pr-3"
          >
            <StruckText text={text} isStruck={done} />
            {outcome && outcome !== 'new' && (
              <Pill tone="accent" text={t(`lists.outcomes.${outcome}`)} />
            )}
            {aisle && <Icon name={aisleIcons[aisle]} size={20} color={done ? 'soft' : 'accent'} />}
            {editor && <Icon name="drag-indicator" color="outline" />}
          </Touch>
        </Animated.View>
        {children}
      </View>
    </Swipe>
  );
});

/** Kept apart, as the drag hook redraws its caller whenever a ticked item above it sinks. */
export function ItemRow(props: Props): ReactNode {
  return <RowContent {...props} startDrag={useLatestCallback(useReorderableDrag())} />;
}
