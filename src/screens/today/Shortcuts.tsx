import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { ROW_FRAME } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';

export const Shortcuts = memo(function Shortcuts(): ReactNode {
  const navigation = useNavigation();
  const { hasPremium } = useFamily();
  const shortcuts = [
    { route: 'Challenges', icon: 'emoji-events', label: t('premium.challenges') },
    { route: 'Charts', icon: 'insights', label: t('premium.charts') },
  ] as const;
  const lock = hasPremium ? undefined : t('premium.name');
  return (
    <View className="flex-row flex-wrap gap-3 pt-2">
      {shortcuts.map(({ route, icon, label }) => (
        <Touch
          key={route}
          label={label}
          aria-valuetext={lock}
          onPress={() => navigation.navigate(route)}
          className={`${ROW_FRAME} grow items-center gap-2 p-4`}
        >
          <Tile icon={icon} />
          <Text variant="strong" className="min-w-24 text-center">
            {label}
          </Text>
          {lock && <Pill icon="lock" text={lock} />}
        </Touch>
      ))}
    </View>
  );
});
