import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBouncingPress } from '../hooks/ui/useBouncingPress';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface Props {
  label: string;
  isTicked: boolean;
  /** Leave it out for a circle that cannot be changed. */
  onPress?(event: GestureResponderEvent): unknown;
  /** Shown in an empty circle, to say why it cannot be ticked. */
  icon?: IconName;
}

export function TickCircle({ label, isTicked, onPress, icon }: Props): ReactNode {
  const [bounce, press] = useBouncingPress((event) => onPress?.(event));

  return (
    <Touch
      role="checkbox"
      label={label}
      aria-checked={isTicked}
      disabled={!onPress}
      onPress={press}
      className="items-center justify-center self-stretch pl-4 pr-3"
    >
      <Animated.View style={bounce}>
        <View
          className={`h-8 w-8 items-center justify-center rounded-full border-2 ${isTicked ? 'border-success bg-success' : 'border-outline'}`}
        >
          {isTicked ? (
            <Icon name="check" color="card" />
          ) : (
            icon && <Icon name={icon} size={16} color="soft" />
          )}
        </View>
      </Animated.View>
    </Touch>
  );
}
