import { Refusal } from '../../../domain/refusal';
import { useMemberData } from '../../context/MemberDataContext';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import type { AccountActions } from '../../data/resources/account';
import { useAccountActions } from '../account/useAccountActions';

/** Changes the sign-in, and leaves nothing of the earlier one on the device. */
function useCleanSwitch(): (change: () => Promise<void>) => Promise<void> {
  const { outbox } = useMemberData();
  return async (change) => {
    await outbox.release();
    if (outbox.commands.some(({ isAnswered }) => !isAnswered))
      throw new Refusal('changesStillWaiting');
    await change();
    // The next sign-in clears the cache as it opens its own.
    await outbox.wipe();
  };
}

export function useOpenBoard(): AccountActions['openBoard'] {
  const { openBoard } = useAccountActions();
  const { push } = useServices();
  const { registerAgain } = usePush();
  const switchCleanly = useCleanSwitch();
  return async (input) => {
    await switchCleanly(() => openBoard(input)).catch((error: unknown) => {
      // If only the reply was lost, the server has stopped this device's pushes already.
      registerAgain();
      throw error;
    });
    await push.clearShown();
  };
}

export function useLeaveBoard(): AccountActions['switchProfile'] {
  const { switchProfile } = useAccountActions();
  const switchCleanly = useCleanSwitch();
  return (input) => switchCleanly(() => switchProfile(input));
}
