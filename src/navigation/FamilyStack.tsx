import { memo, type ReactNode } from 'react';
import { ChangePasswordScreen } from '../screens/accounts/ChangePasswordScreen';
import { AwayScreen } from '../screens/away/AwayScreen';
import { ThreadScreen } from '../screens/chats/ThreadScreen';
import { AllChoresScreen } from '../screens/chores/AllChoresScreen';
import { ChoreDetailScreen } from '../screens/chores/ChoreDetailScreen';
import { BoardsScreen } from '../screens/family/BoardsScreen';
import { MemberScreen } from '../screens/family/MemberScreen';
import { SwitchProfileScreen } from '../screens/family/SwitchProfileScreen';
import { LinksScreen } from '../screens/links/LinksScreen';
import { ListScreen } from '../screens/lists/ListScreen';
import { PayDayScreen } from '../screens/payDay/PayDayScreen';
import { ChallengesScreen } from '../screens/premium/ChallengesScreen';
import { ChartsScreen } from '../screens/premium/ChartsScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { CalendarFeedScreen } from '../screens/settings/CalendarFeedScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MemberWalletScreen } from '../screens/wallet/MemberWalletScreen';
import { RewardsScreen } from '../screens/wallet/RewardsScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import { householdRoutes } from './householdRoutes';
import { sheetRoutes } from './sheetRoutes';
import { Route, Stack } from './Stack';
import { Tabs } from './Tabs';

export const FamilyStack = memo(function FamilyStack(): ReactNode {
  return (
    <Stack>
      <Route name="Tabs" component={Tabs} />
      <Route name="AllChores" component={AllChoresScreen} />
      <Route
        name="ChoreDetail"
        component={ChoreDetailScreen}
        getId={({ params }) => params.choreId}
      />
      <Route name="Week" component={WeekScreen} />
      <Route name="Away" component={AwayScreen} />
      <Route name="MemberWallet" component={MemberWalletScreen} />
      <Route name="PayDay" component={PayDayScreen} />
      <Route name="Rewards" component={RewardsScreen} />
      <Route name="List" component={ListScreen} />
      <Route
        name="Chat"
        component={ThreadScreen}
        getId={({ params }) => `${params.householdId}/${params.groupId}`}
      />
      <Route name="Member" component={MemberScreen} />
      <Route name="SwitchProfile" component={SwitchProfileScreen} />
      <Route name="Boards" component={BoardsScreen} />
      <Route name="Links" component={LinksScreen} />
      <Route name="Settings" component={SettingsScreen} />
      <Route name="Notifications" component={NotificationsScreen} />
      <Route name="CalendarFeed" component={CalendarFeedScreen} />
      <Route name="ChangePassword" component={ChangePasswordScreen} />
      <Route name="Challenges" component={ChallengesScreen} />
      <Route name="Charts" component={ChartsScreen} />
      {/* A modal, as it also opens on top of a sheet. */}
      <Route
        name="Paywall"
        component={PaywallScreen}
        options={{ presentation: 'fullScreenModal' }}
      />
      {householdRoutes}
      {sheetRoutes}
    </Stack>
  );
});
