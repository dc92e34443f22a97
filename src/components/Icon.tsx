import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import { usePalette } from '../context/ThemeContext';
import { fontFiles } from '../theme/fonts';
import glyphs from '../theme/iconGlyphs.json';
import type { ColorName } from '../theme/palette';

const MaterialIcons = createIconSet(glyphs, 'ChorelarkIcons', fontFiles.ChorelarkIcons);

/** For another of Material's icons, write its name and run `npm run icons:font`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'accent' }: Props): ReactNode {
  return <MaterialIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
