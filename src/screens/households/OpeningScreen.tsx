import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { useMembership } from '../../context/MembershipContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useHouseholds } from '../../hooks/family/useHouseholds';
import { SignOutButton } from '../accounts/SignOutButton';

/** Shown until the phone has a household's basics, from its cache or from the server. */
export function OpeningScreen({ live }: ComponentProps<typeof Pending>): ReactNode {
  const { householdId, householdIds } = useMembership();
  const { remember } = usePhoneState();
  const others = useHouseholds(householdIds.filter((id) => id !== householdId));
  return (
    <Screen>
      <Scroll>
        <View className="py-8">
          <Logo />
        </View>
        <Pending live={live} />
        {live.status !== 'loading' && (
          <>
            {others.map(({ id, name }) => (
              <Row
                key={id}
                icon="home"
                title={name}
                onPress={() => remember({ householdId: id })}
              />
            ))}
            <SignOutButton />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
