import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToaster } from '../../context/ToastContext';

/** Closes a screen whose subject no longer exists for this member, and says why. */
export function useLeaveWhenGone(isGone: boolean, explanation: string): void {
  const navigation = useNavigation();
  const { tell } = useToaster();
  const shouldLeave = useIsFocused() && isGone;
  useEffect(() => {
    if (!shouldLeave) return;
    tell(explanation);
    navigation.goBack();
  }, [shouldLeave, explanation, tell, navigation]);
}
