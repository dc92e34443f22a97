import { Refusal } from '../../../domain/refusal';
import { useMemberData } from '../../context/MemberDataContext';
import type { AccountActions } from '../../data/resources/account';
import { useAccountActions } from './useAccountActions';

export function useHandOver(): AccountActions['switchProfile'] {
  const { outbox } = useMemberData();
  const { switchProfile } = useAccountActions();

  return async (input) => {
    // What waits belongs to the present member, and could not be sent as the next.
    await outbox.flush();
    if (outbox.unsent().length > 0) throw new Refusal('changesStillWaiting');
    await switchProfile(input);
  };
}
