import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Timers stand still while the app sleeps, so what they drive has to catch up when it wakes. */
export function useOnForeground(action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') act();
    });
    return () => subscription.remove();
  }, []);
}
