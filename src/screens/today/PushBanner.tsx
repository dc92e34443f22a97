import type { ReactNode } from 'react';
import { PermissionNotice } from '../../components/PermissionNotice';
import { useAccount } from '../../context/AccountContext';
import { useFamily } from '../../context/FamilyContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { usePush } from '../../context/PushContext';

/** Asks for the permission once there is a chore to be reminded of, and says so if it is denied. */
export function PushBanner({ hasChores }: { hasChores: boolean }): ReactNode {
  const { permission } = usePush();
  const { pushOffer, remember } = usePhoneState();
  const { handedOverBy } = useAccount();
  const { me } = useFamily();
  const wantsReminders = handedOverBy === null && !me.mutedNotifications.includes('reminders');
  if (!wantsReminders) return null;
  if (permission === 'denied') return <PermissionNotice />;
  return (
    hasChores &&
    pushOffer === 'open' && (
      <PermissionNotice onDecline={() => remember({ pushOffer: 'declined' })} />
    )
  );
}
