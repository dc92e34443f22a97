import type { ReactNode } from 'react';
import { isTimeZone } from '../../domain/time/zones';
import { useAccount } from '../context/AccountContext';
import { FamilyProvider } from '../context/FamilyContext';
import { useMembership } from '../context/MembershipContext';
import { useSignOutFromAfar } from '../hooks/account/useSignOutFromAfar';
import { useForgetChatsOfFormerHomes } from '../hooks/chats/useChatUpkeep';
import { useHousehold, useMembers } from '../hooks/family/useHouseholds';
import { OpeningScreen } from '../screens/households/OpeningScreen';
import { FamilyStack } from './FamilyStack';
import { householdRoutes } from './householdRoutes';
import { Stack } from './Stack';
import { UnknownZoneStack } from './UnknownZoneStack';

export function SignedInNavigator(): ReactNode {
  const { uid } = useAccount();
  const { user, householdId } = useMembership();
  const household = useHousehold(householdId);
  const members = useMembers(householdId);
  const me = members.data?.find(({ id }) => id === uid);
  useSignOutFromAfar();
  useForgetChatsOfFormerHomes();

  if (user.data === undefined) return <OpeningScreen live={user} />;
  if (householdId === null) return <Stack>{householdRoutes}</Stack>;
  if (!household.data) return <OpeningScreen live={household} />;
  if (!members.data || !me) return <OpeningScreen live={members} />;
  return (
    <FamilyProvider key={householdId} household={household.data} me={me} everyone={members.data}>
      {isTimeZone(household.data.timeZone) ? <FamilyStack /> : <UnknownZoneStack />}
    </FamilyProvider>
  );
}
