import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { GestureResponderEvent, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { useAction } from './useAction';

/** What a tick feels like: a haptic and a spring, which reduced motion leaves out. */
export function useBouncingPress(
  onPress: (event: GestureResponderEvent) => unknown,
): [AnimatedStyle<ViewStyle>, (event: GestureResponderEvent) => void] {
  const scale = useSharedValue(1);
  const bounce = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const press = useAction((event: GestureResponderEvent) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    scale.set(
      withSequence(
        withTiming(0.7, { duration: 70 }),
        withSpring(1, { duration: 450, dampingRatio: 0.35 }),
      ),
    );
    return onPress(event);
  });
  return [bounce, press.run];
}
