import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../context/AccountContext';
import { FamilyProvider } from '../context/FamilyContext';
import { useMembership } from '../context/MembershipContext';
import { useToaster } from '../context/ToastContext';
import { useSignOut } from '../hooks/account/useSignOut';
import { useHousehold, useMembers } from '../hooks/family/useHouseholds';
import { t } from '../i18n/translate';
import { OpeningScreen } from '../screens/households/OpeningScreen';
import { FamilyStack } from './FamilyStack';
import { householdRoutes } from './householdRoutes';
import { Stack } from './Stack';

/** A parent can end a child profile's sign-in from afar, and it has no other household to go to. */
function useProfileSignOut(isShutOut: boolean): void {
  const account = useAccount();
  const user = useMembership().user.data;
  const signOut = useSignOut();
  const { tell } = useToaster();
  const isRevoked =
    user !== undefined &&
    (!user?.householdIds.length || user.signInVersion > account.signInVersion);
  const hasEnded = account.email === null && (isShutOut || isRevoked);

  useEffect(() => {
    if (hasEnded) void signOut().then(() => tell(t('accounts.signInEnded')));
  }, [hasEnded, signOut, tell]);
}

export function SignedInNavigator(): ReactNode {
  const { uid } = useAccount();
  const { user, householdId } = useMembership();
  const household = useHousehold(householdId);
  const members = useMembers(householdId);
  const me = members.data?.find(({ id }) => id === uid);
  useProfileSignOut(members.status === 'denied');

  if (user.data === undefined) return <OpeningScreen live={user} />;
  if (householdId === null) return <Stack>{householdRoutes}</Stack>;
  if (!household.data) return <OpeningScreen live={household} />;
  if (!members.data || !me) return <OpeningScreen live={members} />;
  return (
    <FamilyProvider key={householdId} household={household.data} me={me} everyone={members.data}>
      <FamilyStack />
    </FamilyProvider>
  );
}
