import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TAB_BAR_HEIGHT, useBottomGap } from '../../components/Scroll';
import { Touch } from '../../components/Touch';
import { useColumn } from '../../components/useColumn';
import { usePalette } from '../../context/ThemeContext';
import { t } from '../../i18n/translate';

const SIZE = 56;

/** What the tab bar leaves free at its end, so that the button floats beside it and over no row. */
export const ROOM_FOR_ADD_BUTTON = SIZE + 6;

export function AddChoreButton({ onPress }: { onPress(): void }): ReactNode {
  const { shade } = usePalette();
  const { gutter } = useColumn();
  const bottom = useBottomGap() + (TAB_BAR_HEIGHT - SIZE) / 2;
  return (
    <View
      style={{ bottom, marginRight: gutter, boxShadow: `0 6px 16px ${shade}` }}
      className="absolute right-5 rounded-full"
    >
      <Touch
        label={t('chores.add')}
        onPress={onPress}
        style={{ width: SIZE, height: SIZE }}
        className="items-center justify-center rounded-full bg-fill"
      >
        <Icon name="add" size={30} color="white" />
      </Touch>
    </View>
  );
}
