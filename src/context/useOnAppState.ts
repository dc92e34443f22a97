import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function useOnAppState(action: (state: AppStateStatus) => void): void {
  const act = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => act(state));
    return () => subscription.remove();
  }, []);
}

/** Timers stand still while the app sleeps, so what they drive has to catch up when it wakes. */
export function useOnForeground(action: () => void): void {
  useOnAppState((state) => {
    if (state === 'active') action();
  });
}

export function useOnLeaving(action: () => void): void {
  useOnAppState((state) => {
    if (state !== 'active') action();
  });
}
