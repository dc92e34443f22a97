import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { wipeChatRows } from '../data/chats/chatRows';
import { watchAccount, type Account } from '../data/server/auth';
import { wipeCaches } from '../data/storage/cache';
import { usePhoneState } from './PhoneStateContext';
import { useServices } from './ServicesContext';
import { useRequired } from './useRequired';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { backend, storage, network, push } = useServices();
  const { account, remember } = usePhoneState();

  useEffect(
    () =>
      watchAccount(backend, (current) => {
        if (current) return remember({ account: current });
        remember({ account: null, householdId: null });
        // Auth can end a sign-in by itself. Waiting ticks are then kept for that member's return.
        void wipeCaches(storage);
        void wipeChatRows(storage);
      }),
    [backend, storage, remember],
  );

  // Stopping pushes needs a connection, which there may not have been at sign-out.
  const isSignedOut = account === null;
  useEffect(() => {
    if (!isSignedOut) return;
    return network.watch((isOnline) => {
      if (isOnline) push.unregister().catch(() => undefined);
    });
  }, [isSignedOut, network, push]);

  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useOptionalAccount(): Account | null {
  return useContext(AccountContext);
}

export function useAccount(): Account {
  return useRequired(AccountContext);
}
