import { useCallback } from 'react';
import { SECOND } from '../../../domain/time/durations';
import { useAccount } from '../../context/AccountContext';
import { useMemberData } from '../../context/MemberDataContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useServices } from '../../context/ServicesContext';
import { signOut } from '../../data/server/auth';
import { callAccount } from '../../data/server/calls';
import { withTimeout } from '../../data/server/timing';

const PUSH_REMOVAL_TIMEOUT = 5 * SECOND;

/** Signs out without asking, and wipes the member's data from the phone. */
export function useSignOut(): () => Promise<void> {
  const { backend, push } = useServices();
  const { wipe } = useMemberData();
  const { endpointId } = usePhoneState();
  const { boardOf } = useAccount();

  return useCallback(async () => {
    // Either one is enough to stop pushes, and neither may keep a person from signing out.
    const removals = [callAccount(backend, 'forgetPhone', { endpointId }), push.unregister()];
    await Promise.allSettled(removals.map((removal) => withTimeout(removal, PUSH_REMOVAL_TIMEOUT)));
    // Any child can sign a board out, so everyone's waiting ticks are kept for its return.
    if (!boardOf) await wipe();
    await signOut(backend);
  }, [backend, push, wipe, endpointId, boardOf]);
}
