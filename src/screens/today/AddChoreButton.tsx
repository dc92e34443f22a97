import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TAB_BAR_HEIGHT, useBottomGap } from '../../components/Scroll';
import { Touch } from '../../components/Touch';
import { usePalette } from '../../context/ThemeContext';
import { t } from '../../i18n/translate';

export function AddChoreButton({ onPress }: { onPress(): void }): ReactNode {
  const { shade } = usePalette();
  const bottom = useBottomGap() + TAB_BAR_HEIGHT + 12;
  return (
    <View
      style={{ bottom, boxShadow: `0 6px 16px ${shade}` }}
      className="absolute right-5 rounded-full"
    >
      <Touch
        label={t('chores.add')}
        onPress={onPress}
        className="h-14 w-14 items-center justify-center rounded-full bg-fill"
      >
        <Icon name="add" size={30} color="white" />
      </Touch>
    </View>
  );
}
