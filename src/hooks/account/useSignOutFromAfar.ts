import { useEffect } from 'react';
import type { Device } from '../../../domain/devices/device';
import { useAccount } from '../../context/AccountContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useMembership } from '../../context/MembershipContext';
import { useServices } from '../../context/ServicesContext';
import { useToaster } from '../../context/ToastContext';
import { useLive, type Live } from '../../context/useLive';
import { deviceSource } from '../../data/resources/devices';
import { checkAccountExists, signOut } from '../../data/server/auth';
import { t } from '../../i18n/translate';

export function isDeviceGone({ status, data }: Live<Device | null>): boolean {
  return status === 'denied' || (status === 'fresh' && !data);
}

/** Unless told to wipe it, what waits in the outbox is kept for the same sign-in's return. */
export function useSignOutWhen(hasEnded: boolean, explanation: string, wipes = false): void {
  const { backend } = useServices();
  const { uid } = useAccount();
  const { wipe } = useMemberData();
  const { tell } = useToaster();

  useEffect(() => {
    // During a hand-over, the last holder's listeners are denied to the next.
    if (!hasEnded || backend.auth.currentUser?.uid !== uid) return;
    async function leave(): Promise<void> {
      if (wipes) await wipe();
      await signOut(backend);
      tell(explanation);
    }
    void leave();
  }, [hasEnded, wipes, explanation, backend, uid, wipe, tell]);
}

/** Signs this phone out when its sign-in is ended from another one. */
export function useSignOutFromAfar(): void {
  const { backend } = useServices();
  const { email, deviceId } = useAccount();
  const { user, householdId } = useMembership();
  const device = useLive(householdId && deviceId ? deviceSource(householdId, deviceId) : null);

  const isInNoHousehold = user.status === 'fresh' && householdId === null;
  const isRemoved = email === null && isInNoHousehold;
  useSignOutWhen(
    isRemoved || isDeviceGone(device) || user.status === 'denied',
    email === null ? t('accounts.signInEnded') : t('problems.signInEnded'),
    isRemoved,
  );

  // A deleted account looks just like one that has yet to join a household.
  const mayBeDeleted = isInNoHousehold && user.data === null;
  useEffect(() => {
    if (mayBeDeleted) checkAccountExists(backend);
  }, [mayBeDeleted, backend]);
}
