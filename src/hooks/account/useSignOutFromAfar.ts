import { useEffect } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useMembership } from '../../context/MembershipContext';
import { useServices } from '../../context/ServicesContext';
import { useToaster } from '../../context/ToastContext';
import { useLive } from '../../context/useLive';
import { deviceSource } from '../../data/resources/devices';
import { checkAccountExists, signOut } from '../../data/server/auth';
import { t } from '../../i18n/translate';

/** Signs this phone out when its sign-in is ended from another one. */
export function useSignOutFromAfar(): void {
  const { backend } = useServices();
  const { uid, email, deviceId } = useAccount();
  const { user, householdId } = useMembership();
  const { wipe } = useMemberData();
  const { tell } = useToaster();
  const device = useLive(householdId && deviceId ? deviceSource(householdId, deviceId) : null);

  const isInNoHousehold = user.status === 'fresh' && householdId === null;
  const isRemoved = email === null && isInNoHousehold;
  const isDeviceGone = device.status === 'denied' || (device.status === 'fresh' && !device.data);
  const hasEnded = isRemoved || isDeviceGone || user.status === 'denied';

  useEffect(() => {
    // During a hand-over, the last holder's listeners are denied to the next.
    if (!hasEnded || backend.auth.currentUser?.uid !== uid) return;
    async function leave(): Promise<void> {
      // Anyone else may sign in here again, and what waits in their outbox then goes.
      if (isRemoved) await wipe();
      await signOut(backend);
      tell(email === null ? t('accounts.signInEnded') : t('problems.signInEnded'));
    }
    void leave();
  }, [hasEnded, isRemoved, backend, uid, email, wipe, tell]);

  // A deleted account looks just like one that has yet to join a household.
  const mayBeDeleted = isInNoHousehold && user.data === null;
  useEffect(() => {
    if (mayBeDeleted) checkAccountExists(backend);
  }, [mayBeDeleted, backend]);
}
