import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../context/ThemeContext';
import type { ColorName } from '../theme/palette';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator color={usePalette()[color]} />;
}
