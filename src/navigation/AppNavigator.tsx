import type { ReactNode } from 'react';
import { SplashEnd } from '../components/SplashEnd';
import { useOptionalAccount } from '../context/AccountContext';
import { MemberDataProvider } from '../context/MemberDataContext';
import { MembershipProvider } from '../context/MembershipContext';
import { PushProvider } from '../context/PushContext';
import { CodeSignInScreen } from '../screens/accounts/CodeSignInScreen';
import { ConfirmEmailScreen } from '../screens/accounts/ConfirmEmailScreen';
import { PairBoardScreen } from '../screens/accounts/PairBoardScreen';
import { PairPhoneScreen } from '../screens/accounts/PairPhoneScreen';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { BoardNavigator } from './BoardNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { Route, Stack } from './Stack';
import { useInviteLinks } from './useInviteLinks';

export function AppNavigator(): ReactNode {
  const account = useOptionalAccount();
  useInviteLinks();

  if (!account) {
    return (
      <Stack key="signed out">
        <Route name="Welcome" component={WelcomeScreen} />
        <Route name="CodeSignIn" component={CodeSignInScreen} />
        <Route name="PairPhone" component={PairPhoneScreen} />
        <Route name="PairBoard" component={PairBoardScreen} />
      </Stack>
    );
  }
  if (account.email !== null && !account.isEmailConfirmed) {
    return (
      <Stack key="unconfirmed">
        <Route name="ConfirmEmail" component={ConfirmEmailScreen} />
      </Stack>
    );
  }
  return (
    <MemberDataProvider key={account.uid}>
      {account.boardOf && account.deviceId ? (
        <BoardNavigator householdId={account.boardOf} deviceId={account.deviceId} />
      ) : (
        <MembershipProvider>
          <PushProvider>
            <SignedInNavigator />
          </PushProvider>
        </MembershipProvider>
      )}
      {/* The splash never waits for the server: the opening screen does, and can say why. */}
      <SplashEnd />
    </MemberDataProvider>
  );
}
