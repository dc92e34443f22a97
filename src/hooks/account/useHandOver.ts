import { Refusal } from '../../../domain/refusal';
import { useMemberData } from '../../context/MemberDataContext';
import type { AccountActions } from '../../data/resources/account';
import { useAccountActions } from './useAccountActions';

export function useHandOver(): AccountActions['switchProfile'] {
  const { outbox } = useMemberData();
  const { switchProfile } = useAccountActions();

  return async (input) => {
    // What waits could not be sent as the next member. What the server fails stays for this one's return.
    await outbox.flush();
    if (outbox.needsConnection()) throw new Refusal('changesStillWaiting');
    await switchProfile(input);
  };
}
