import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { toneGrounds, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** A banner. Its children are its buttons. */
export function Notice({ icon, text, tone = 'accent', children }: Props): ReactNode {
  return (
    <View className={`gap-2 rounded-field border border-edge px-4 py-3 ${toneGrounds[tone]}`}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color={tone} />
        <Text variant="small" aria-live="polite" className="flex-1">
          {text}
        </Text>
      </View>
      {children ? <View className="flex-row flex-wrap justify-end gap-2">{children}</View> : null}
    </View>
  );
}
