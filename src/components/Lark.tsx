import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../context/ThemeContext';
import { lark } from '../theme/lark';

/** The bird itself, for an indigo ground. */
export function Lark({
  size,
  isSinging = false,
}: {
  size: number;
  isSinging?: boolean;
}): ReactNode {
  const { white, sun, fill } = usePalette();
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={isSinging ? lark.openBeak : lark.beak} fill={sun} />
        <Path d={lark.body} fill={white} />
        {isSinging ? (
          <Path
            d={lark.smilingEye}
            fill="none"
            stroke={fill}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        ) : (
          <Path d={lark.eye} fill={fill} />
        )}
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
  );
}
