import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useAction } from '../../hooks/ui/useAction';
import { useBouncingPress } from '../../hooks/ui/useBouncingPress';
import { t } from '../../i18n/translate';
import { readAloud } from './readAloud';
import { StateBadge } from './StateBadge';
import { tileLooks, USUAL_PICTURE, type TileState } from './tileLooks';

interface Props {
  title: string;
  picture: string | null;
  /** Whose it is, for a screen reader. */
  name: string;
  state: TileState;
  size: number;
  reward?: string;
  /** From a parent. It is shown and read aloud. */
  note?: string | null;
  onTick: (() => void) | undefined;
  onUndo: (() => void) | undefined;
}

/** The picture is the button. Its caption reads it aloud or, once it is done, undoes it. */
export function PictureTile({
  title,
  picture,
  name,
  state,
  size,
  reward,
  note,
  onTick,
  onUndo,
}: Props): ReactNode {
  const [bounce, press] = useBouncingPress(() => onTick?.());
  const caption = useAction(onUndo ?? (() => readAloud([title, note].filter(Boolean).join('. '))));
  const isTicked = state === 'done' || state === 'waiting';

  return (
    <View
      style={{ width: size }}
      className={`overflow-hidden rounded-bubble ${tileLooks[state].ground}`}
    >
      {/* A second press does not undo, as a small child taps twice. */}
      <Touch
        role="checkbox"
        label={t('chores.tickFor', { title, name })}
        aria-checked={isTicked}
        aria-valuetext={t(`board.tileStates.${state}`)}
        disabled={!onTick}
        onPress={press}
        style={{ height: size * 0.8 }}
        className="items-center justify-center pt-2"
      >
        <Animated.View style={[bounce, { opacity: onTick ? 1 : 0.45 }]}>
          <Text allowFontScaling={false} style={{ fontSize: size * 0.5 }}>
            {picture ?? USUAL_PICTURE}
          </Text>
        </Animated.View>
        <View className="absolute right-1.5 top-1.5">
          <StateBadge state={state} size={Math.max(26, size * 0.25)} />
        </View>
        {reward ? (
          <View className="absolute bottom-0">
            <Pill tone="warning" text={reward} />
          </View>
        ) : null}
      </Touch>
      <Touch
        label={t(onUndo ? 'board.undoFor' : 'board.readAloud', { title, name })}
        onPress={() => caption.run()}
        className={`grow items-center justify-center px-1.5 py-1 ${size < 100 ? '' : 'flex-row gap-1'}`}
      >
        <Text
          variant={size < 150 ? 'tag' : 'strong'}
          numberOfLines={3}
          className="shrink text-center"
        >
          {title}
        </Text>
        <Icon name={onUndo ? 'undo' : 'volume-up'} size={size < 150 ? 17 : 22} />
      </Touch>
      {note ? (
        <Text variant="tag" color="soft" className="px-2 pb-2 text-center">
          “{note}”
        </Text>
      ) : null}
    </View>
  );
}
