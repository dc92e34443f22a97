import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { loadPhoneState, savePhoneState, type PhoneState } from '../data/storage/phoneState';
import { upgradePhone } from '../data/upgrade/upgradePhone';
import { useServices } from './ServicesContext';
import { useRequired } from './useRequired';

interface PhoneMemory extends PhoneState {
  remember(changes: Partial<PhoneState>): void;
}

const PhoneStateContext = createContext<PhoneMemory | null>(null);

export function PhoneStateProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [state, setState] = useState<PhoneState | null>(null);

  useEffect(() => {
    void upgradePhone(storage)
      .then(() => loadPhoneState(storage))
      .then(setState);
  }, [storage]);

  useEffect(() => {
    // On a full disk the app still works, and opens on older choices next time.
    if (state) savePhoneState(storage, state).catch(() => undefined);
  }, [storage, state]);

  const remember = useCallback(
    (changes: Partial<PhoneState>) => setState((current) => current && { ...current, ...changes }),
    [],
  );
  const memory = useMemo(() => state && { ...state, remember }, [state, remember]);
  return memory && <PhoneStateContext value={memory}>{children}</PhoneStateContext>;
}

export function usePhoneState(): PhoneMemory {
  return useRequired(PhoneStateContext);
}
