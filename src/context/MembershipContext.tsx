import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { User } from '../../domain/family/household';
import { userSource } from '../data/resources/family';
import { t } from '../i18n/translate';
import { useAccount } from './AccountContext';
import { useMemberData } from './MemberDataContext';
import { usePhoneState } from './PhoneStateContext';
import { useToaster } from './ToastContext';
import { useLive, type Live } from './useLive';
import { useRequired } from './useRequired';
import { useWhenRemoved } from './useWhenRemoved';

interface Membership {
  /** Null until the account first joins a household. */
  user: Live<User | null>;
  householdIds: string[];
  /** The one that the app shows. */
  householdId: string | null;
}

const MembershipContext = createContext<Membership | null>(null);

export function MembershipProvider({ children }: PropsWithChildren): ReactNode {
  const user = useLive(userSource(useAccount().uid));
  const { live } = useMemberData();
  const { householdId: chosenId } = usePhoneState();
  const { tell } = useToaster();
  const householdIds = useMemo(() => user.data?.householdIds ?? [], [user.data]);

  useWhenRemoved(user.data === undefined ? undefined : householdIds, () => {
    live.forget(({ householdId }) => householdId !== null && !householdIds.includes(householdId));
    tell(t('family.noLongerMember'));
  });

  const membership = useMemo(() => {
    const householdId = householdIds.find((id) => id === chosenId) ?? householdIds[0] ?? null;
    return { user, householdIds, householdId };
  }, [user, householdIds, chosenId]);
  return <MembershipContext value={membership}>{children}</MembershipContext>;
}

export function useMembership(): Membership {
  return useRequired(MembershipContext);
}

/** The user's own document is always watched, so it tells whether the server is in reach. */
export function useIsOffline(): boolean {
  return useContext(MembershipContext)?.user.status === 'offline';
}
