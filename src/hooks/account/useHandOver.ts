import { Refusal } from '../../../domain/refusal';
import { useMemberData } from '../../context/MemberDataContext';
import { useIsOffline } from '../../context/MembershipContext';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import { isUnsent } from '../../data/outbox/queued';
import type { AccountActions } from '../../data/resources/account';
import { useAccountActions } from './useAccountActions';

export function useHandOver(): AccountActions['switchProfile'] {
  const { outbox } = useMemberData();
  const { push } = useServices();
  const { registerAgain } = usePush();
  const isOffline = useIsOffline();
  const { switchProfile } = useAccountActions();

  return async (input) => {
    // What waits could not be sent as the next member. What is stuck stays for this one's return.
    await outbox.release();
    const isWaiting = isOffline ? outbox.commands.some(isUnsent) : outbox.hasMoreToSend();
    if (isWaiting) throw new Refusal('changesStillWaiting');
    await switchProfile(input).catch((error: unknown) => {
      // If only the reply was lost, the server has passed this phone's pushes on already.
      if (!(error instanceof Refusal)) registerAgain();
      throw error;
    });
    await push.clearShown();
  };
}
