import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { toneGrounds, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** An emoji, shown in place of the icon. */
  picture?: string | null;
  tone?: Tone;
  size?: number;
}

export function Tile({ icon, picture, tone = 'accent', size = 44 }: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
      className={`items-center justify-center ${toneGrounds[tone]}`}
    >
      {picture ? (
        <Text allowFontScaling={false} style={{ fontSize: size * 0.56 }}>
          {picture}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} color={tone} />
      )}
    </View>
  );
}
