import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { may } from '../../domain/family/member';
import { Icon, type IconName } from '../components/Icon';
import { TAB_BAR_HEIGHT, useBottomGap } from '../components/Scroll';
import { Text } from '../components/Text';
import { Touch } from '../components/Touch';
import { useColumn } from '../components/useColumn';
import { useFamily } from '../context/FamilyContext';
import { usePalette } from '../context/ThemeContext';
import { t } from '../i18n/translate';
import type { TabRoutes } from '../screens/routes';
import { ROOM_FOR_ADD_BUTTON } from '../screens/today/AddChoreButton';
import { useTabBadges } from './useTabBadges';

type TabName = keyof TabRoutes;

const icons: Record<TabName, IconName> = {
  Today: 'today',
  Wallet: 'account-balance-wallet',
  Lists: 'checklist',
  Chats: 'chat-bubble',
  Family: 'people',
};

interface TabProps {
  name: TabName;
  count: number;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  name,
  count,
  isActive,
  navigation,
}: TabProps): ReactNode {
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'accent' : 'soft';
  return (
    <Touch
      role="tab"
      label={label}
      aria-selected={isActive}
      aria-valuetext={count > 0 ? t('common.newCount', { count }) : undefined}
      onPress={() => navigation.navigate(name)}
      className="flex-1 items-center justify-center"
    >
      <View
        className={`h-[34px] w-[34px] items-center justify-center rounded-[10px] ${isActive ? 'bg-tint' : 'bg-card'}`}
      >
        <Icon name={icons[name]} color={color} />
        {count > 0 && (
          <View className="absolute -top-1.5 left-5 h-5 min-w-5 items-center justify-center rounded-full bg-badge px-0.5">
            <Text variant="tag" color="white" allowFontScaling={false}>
              {count > 9 ? '9+' : count}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tag" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View className={`mt-0.5 h-1 w-1 rounded-full ${isActive ? 'bg-accent' : 'bg-card'}`} />
    </Touch>
  );
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { shade } = usePalette();
  const badges = useTabBadges();
  const bottom = useBottomGap();
  const { gutter } = useColumn();
  const { me } = useFamily();
  const hasAddButton = state.routeNames[state.index] === 'Today' && may(me, 'assignChores');
  const isKeyboardUp = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardUp) return null;
  return (
    <View
      role="tablist"
      style={{
        bottom,
        marginLeft: gutter,
        marginRight: gutter + (hasAddButton ? ROOM_FOR_ADD_BUTTON : 0),
        height: TAB_BAR_HEIGHT,
        boxShadow: `0 8px 24px ${shade}`,
      }}
      className="absolute inset-x-5 flex-row rounded-full border border-shade bg-card px-1"
    >
      {(state.routeNames as TabName[]).map((name, index) => (
        <TabButton
          key={name}
          name={name}
          count={badges[name]}
          isActive={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
