import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { formatCode } from '../../../domain/family/codes';
import { useAccount } from '../../context/AccountContext';
import { usePhoneState } from '../../context/PhoneStateContext';

/** Opens Join household with the code of an invite link, once an account can take it up. */
export function useWaitingInvite(): void {
  const navigation = useNavigation();
  const { email } = useAccount();
  const { inviteCode, remember } = usePhoneState();
  useEffect(() => {
    if (inviteCode === null || email === null) return;
    remember({ inviteCode: null });
    navigation.navigate('JoinHousehold', { code: formatCode(inviteCode) });
  }, [inviteCode, email, remember, navigation]);
}
