import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../context/MembershipContext';
import { usePhoneState } from '../../context/PhoneStateContext';

/** Gives a function that shows one of the account's households, and closes the present screen. */
export function useOpenHousehold(): (householdId: string) => void {
  const navigation = useNavigation();
  const { householdId: openId } = useMembership();
  const { remember } = usePhoneState();
  return (householdId) => {
    // Another household starts with a stack of its own.
    if (householdId === openId) navigation.goBack();
    else remember({ householdId });
  };
}
