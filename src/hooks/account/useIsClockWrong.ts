import { useEffect, useReducer, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOnForeground } from '../../context/useOnAppState';
import { isClockWrong } from '../../data/server/clock';

/** Whether this device's clock is a day or more from the server's. False while nobody can tell. */
export function useIsClockWrong(): boolean {
  const { backend, network, now } = useServices();
  const [isWrong, setIsWrong] = useState(false);
  const [round, checkAgain] = useReducer((count: number) => count + 1, 0);
  useOnForeground(checkAgain);

  useEffect(() => {
    let isLatest = true;
    async function check(): Promise<void> {
      const verdict = await isClockWrong(backend, now).catch(() => false);
      if (isLatest) setIsWrong(verdict);
    }
    const stopWatching = network.watch(() => void check());
    return () => {
      isLatest = false;
      stopWatching();
    };
  }, [backend, network, now, round]);
  return isWrong;
}
