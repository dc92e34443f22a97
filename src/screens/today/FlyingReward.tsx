import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { useColumn } from '../../components/useColumn';

export interface Flight {
  id: string;
  text: string;
  /** Where on the screen the tick was. */
  x: number;
  y: number;
}

/** Where the greeting card's balance sits, from the top right of the screen's content. */
const BALANCE_OFFSET = { x: 130, y: 80 };

/** Flies to the balance and fades. Under reduced motion it starts at its unseen end. */
export function FlyingReward({ text, x, y }: Flight): ReactNode {
  const { gutter, width } = useColumn();
  const targetX = gutter + width - BALANCE_OFFSET.x;
  const targetY = useSafeAreaInsets().top + BALANCE_OFFSET.y;
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 900, easing: Easing.inOut(Easing.cubic) })),
    [progress],
  );

  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [x, targetX]) },
      { translateY: interpolate(progress.get(), [0, 1], [y - 20, targetY]) },
      { scale: interpolate(progress.get(), [0, 0.3, 1], [0.8, 1.4, 0.8]) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }, flight]}
    >
      <View className="rounded-full border border-warning bg-warning-tint px-3 py-1.5">
        <Text variant="strong" color="warning">
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}
