import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Text } from '../../components/Text';

/** A line draws through the text: a struck copy on top of it is uncovered from the left. */
export function StruckText({ text, isStruck }: { text: string; isStruck: boolean }): ReactNode {
  const width = useSharedValue(0);
  const uncovered = useAnimatedStyle(() => ({
    width: withTiming(isStruck ? width.get() : 0, { duration: 250 }),
  }));
  const whole = useAnimatedStyle(() => ({ width: width.get() }));
  return (
    <View onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)} className="flex-1">
      <Text variant="strong" color={isStruck ? 'soft' : 'ink'}>
        {text}
      </Text>
      <Animated.View aria-hidden style={[{ position: 'absolute', overflow: 'hidden' }, uncovered]}>
        <Animated.View style={whole}>
          <Text variant="strong" color="soft" className="line-through">
            {text}
          </Text>
        </Animated.View>
      </Animated.View>
    </View>
  );
}
