import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import type { ScreenProps, TabRoutes } from '../screens/routes';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { TabBar } from './TabBar';
import { Upkeep } from './Upkeep';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Wallet" component={WalletScreen} />
        <Tab.Screen name="Lists" component={ListsScreen} />
        <Tab.Screen name="Chats" component={ChatsScreen} />
        <Tab.Screen name="Family" component={FamilyScreen} />
      </Tab.Navigator>
      <Upkeep navigation={navigation} />
    </>
  );
}
