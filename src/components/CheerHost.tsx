import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SECOND } from '../../domain/time/durations';
import { useCurrentCheer } from '../context/CheerContext';
import { Gradient } from './Card';
import { Confetti } from './Confetti';
import { Lark } from './Lark';
import { Text } from './Text';

const SHOWN_FOR = 1.5 * SECOND;
/** The moment, from 0 to 1, that is shown as a still picture under reduced motion. */
const HIGH_POINT = 0.7;

function CheeringLark({ text }: { text: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const larkSize = Math.min(width, height) * 0.32;
  const isStill = useReducedMotion();
  const progress = useSharedValue(isStill ? HIGH_POINT : 0);
  useEffect(() => {
    if (!isStill) progress.set(withTiming(1, { duration: SHOWN_FOR, easing: Easing.linear }));
  }, [isStill, progress]);

  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.08, 0.85, 1], [0, 1, 1, 0]),
  }));
  const burst = useAnimatedStyle(() => ({
    transform: [
      { translateY: 60 * progress.get() ** 3 },
      { scale: 1 - 0.9 * (1 - progress.get()) ** 5 },
      { rotate: `${20 * progress.get()}deg` },
    ],
  }));
  const pop = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.12, 0.2, 1], [0.4, 1.12, 1, 1]) }],
  }));
  const hop = useAnimatedStyle(() => {
    const lift = Math.abs(Math.sin((2 * Math.PI * progress.get()) / HIGH_POINT));
    return { transform: [{ translateY: -0.12 * larkSize * lift }, { rotate: `${-12 * lift}deg` }] };
  });

  return (
    <Animated.View
      aria-hidden
      testID="cheer"
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, fade]}
    >
      <View className="flex-1 items-center justify-center overflow-hidden px-5">
        <View className="absolute inset-0 bg-page opacity-50" />
        <Animated.View style={[{ position: 'absolute' }, burst]}>
          <Confetti size={Math.max(width, height)} />
        </Animated.View>
        <Animated.View style={[{ alignItems: 'center', gap: 16, maxWidth: '100%' }, pop]}>
          <Animated.View style={hop}>
            <View className="rounded-full bg-white p-1.5">
              <Gradient style={{ padding: larkSize / 5 }} className="rounded-full">
                <Lark isSinging size={larkSize} />
              </Gradient>
            </View>
          </Animated.View>
          <View className="rounded-hero border-4 border-white bg-fill px-6 py-3">
            <Text variant="hero" color="white" maxFontSizeMultiplier={1.2} className="text-center">
              {text}
            </Text>
          </View>
        </Animated.View>
      </View>
    </Animated.View>
  );
}

/** Lies over the whole app, and lets every touch through: others may be ticking, or need Undo. */
export function CheerHost(): ReactNode {
  const { cheer, end } = useCurrentCheer();

  useEffect(() => {
    if (!cheer) return;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(cheer.text);
    const timer = setTimeout(end, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [cheer, end]);

  return cheer && <CheeringLark key={cheer.id} text={cheer.text} />;
}
