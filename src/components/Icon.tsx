import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { usePalette } from '../context/ThemeContext';
import type { ColorName } from '../theme/palette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'accent' }: Props): ReactNode {
  return <MaterialIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
