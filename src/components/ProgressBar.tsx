import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../context/ThemeContext';

const HEIGHT = 12;

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }): ReactNode {
  const { shade, accent, success } = usePalette();
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={shade} />
        <Rect
          width={`${percent}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={share >= 1 ? success : accent}
        />
      </Svg>
    </View>
  );
}
