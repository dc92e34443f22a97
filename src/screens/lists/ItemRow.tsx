import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { List, ListItem } from '../../../domain/lists/list';
import { Icon } from '../../components/Icon';
import { ROW_FRAME } from '../../components/Row';
import { Swipe } from '../../components/Swipe';
import { TickCircle } from '../../components/TickCircle';
import { Touch } from '../../components/Touch';
import type { ListEditor } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import { StruckText } from './StruckText';
import { WishProgress } from './WishProgress';

interface Props extends Pick<List, 'householdId' | 'ownerMemberId'> {
  item: ListItem;
  /** Null for someone who may only read the list. */
  editor: ListEditor | null;
  onOpen(item: ListItem): void;
}

const moveActions = [
  { name: 'up', label: t('lists.moveUp') },
  { name: 'down', label: t('lists.moveDown') },
];

export const ItemRow = memo(function ItemRow({ item, editor, onOpen, ...list }: Props): ReactNode {
  const { id, text, done } = item;
  const startDrag = useReorderableDrag();
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(done ? 0.85 : 1) }));

  return (
    <Swipe
      action={
        editor && {
          look: 'danger',
          label: t('common.delete'),
          onPress: () => editor.remove([item]),
        }
      }
    >
      <View className={ROW_FRAME}>
        <Animated.View style={[{ flexDirection: 'row' }, fade]}>
          <TickCircle
            label={text}
            isTicked={done}
            onPress={editor ? () => editor.edit(item, { done: !done }) : undefined}
          />
          <Touch
            label={t('lists.editNamed', { text })}
            disabled={!editor}
            onPress={() => onOpen(item)}
            onLongPress={startDrag}
            accessibilityActions={moveActions}
            onAccessibilityAction={({ nativeEvent }) =>
              editor?.move(id, nativeEvent.actionName === 'up' ? -1 : 1)
            }
            className="flex-1 flex-row items-center gap-2 py-4 pr-3"
          >
            <StruckText text={text} isStruck={done} />
            {editor && <Icon name="drag-indicator" color="outline" />}
          </Touch>
        </Animated.View>
        {item.targetCost !== null && <WishProgress item={item} {...list} />}
      </View>
    </Swipe>
  );
});
