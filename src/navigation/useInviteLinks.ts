import { useEffect } from 'react';
import { Linking } from 'react-native';
import { codeInInviteLink } from '../../domain/family/codes';
import { usePhoneState } from '../context/PhoneStateContext';

/** Keeps the code of an invite link that opened the app, until someone can use it. */
export function useInviteLinks(): void {
  const { remember } = usePhoneState();
  useEffect(() => {
    function keepCode(url: string | null): void {
      const inviteCode = url && codeInInviteLink(url);
      if (inviteCode) remember({ inviteCode });
    }
    void Linking.getInitialURL().then(keepCode);
    const subscription = Linking.addEventListener('url', ({ url }) => keepCode(url));
    return () => subscription.remove();
  }, [remember]);
}
