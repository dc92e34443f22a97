import {
  createContext,
  useEffect,
  useMemo,
  useReducer,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { registerPushToken } from '../data/resources/deviceTokens';
import { platform } from '../services/platform';
import type { PushMessage, PushPermission } from '../services/push';
import { useAccount } from './AccountContext';
import { useMembership } from './MembershipContext';
import { usePhoneState } from './PhoneStateContext';
import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnAppState';
import { useRequired } from './useRequired';

interface PushState {
  /** Null until the phone has said. */
  permission: PushPermission | null;
  askPermission(): Promise<void>;
  registerAgain(): void;
  /** Held here until it is dealt with, as that may take a switch of household. */
  message: PushMessage | null;
  setMessage(message: PushMessage | null): void;
}

const PushContext = createContext<PushState | null>(null);

/** Keeps this phone's push token stored. It gives a function that checks that once more. */
function useRegistration(permission: PushPermission | null): () => void {
  const [round, registerAgain] = useReducer((count: number) => count + 1, 0);
  const { backend, push } = useServices();
  // A new object after each sign-in, such as the one that follows a change of password.
  const account = useAccount();
  const { householdIds, user } = useMembership();
  const { endpointId } = usePhoneState();
  const isConnected = user.status === 'fresh';

  useEffect(() => {
    if (!isConnected || permission === null) return;
    const { uid: memberId, deviceId } = account;
    // What fails here is tried again at the next start or reconnection.
    const register = (token: string | null): Promise<unknown> =>
      Promise.allSettled(
        householdIds.map((id) =>
          registerPushToken(backend, id, { memberId, platform, token, endpointId, deviceId }),
        ),
      );

    // A phone that shows nothing must not count as one, or a child's reminders would reach nobody.
    if (permission !== 'granted') return void register(null);
    push.getToken().then(register, () => undefined);
    return push.onTokenChange((token) => void register(token));
  }, [isConnected, permission, backend, push, householdIds, account, endpointId, round]);
  return registerAgain;
}

export function PushProvider({ children }: PropsWithChildren): ReactNode {
  const { push } = useServices();
  const { pushOffer, remember } = usePhoneState();
  const [reported, setReported] = useState<PushPermission | null>(null);
  const [message, setMessage] = useState<PushMessage | null>(null);
  // After a first "no", Android reports the same as before it has asked.
  const permission = reported === 'undetermined' && pushOffer === 'accepted' ? 'denied' : reported;

  useEffect(() => {
    void push.getPermission().then(setReported);
    return push.onMessage(setMessage);
  }, [push]);
  useOnForeground(() => void push.getPermission().then(setReported));
  const registerAgain = useRegistration(permission);

  const state = useMemo((): PushState => {
    async function askPermission(): Promise<void> {
      setReported(await push.requestPermission());
      remember({ pushOffer: 'accepted' });
    }
    return { permission, askPermission, registerAgain, message, setMessage };
  }, [push, registerAgain, permission, message, remember]);
  return <PushContext value={state}>{children}</PushContext>;
}

export function usePush(): PushState {
  return useRequired(PushContext);
}
