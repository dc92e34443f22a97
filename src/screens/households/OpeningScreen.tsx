import type { ComponentProps, ReactNode } from 'react';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { useMembership } from '../../context/MembershipContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useHouseholds } from '../../hooks/family/useHouseholds';
import { Opening } from './Opening';

/** If the household does not load, the member's others are on offer. */
export function OpeningScreen({ live }: ComponentProps<typeof Pending>): ReactNode {
  const { householdId, householdIds } = useMembership();
  const { remember } = usePhoneState();
  const others = useHouseholds(householdIds.filter((id) => id !== householdId));
  return (
    <Opening live={live}>
      {others.map(({ id, name }) => (
        <Row key={id} icon="home" title={name} onPress={() => remember({ householdId: id })} />
      ))}
    </Opening>
  );
}
