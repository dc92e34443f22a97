import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../context/ThemeContext';
import { lark } from '../theme/lark';
import { Gradient } from './Card';

export function Logo(): ReactNode {
  const { white, sun, fill } = usePalette();
  return (
    <Gradient aria-hidden className="self-center rounded-row p-2.5">
      <View>
        <Svg width={60} height={60} viewBox="0 0 100 100">
          <Path d={lark.beak} fill={sun} />
          <Path d={lark.body} fill={white} />
          <Path d={lark.eye} fill={fill} />
          <Path
            d={lark.wing}
            fill="none"
            stroke={fill}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Gradient>
  );
}
