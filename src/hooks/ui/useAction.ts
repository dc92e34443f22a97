import { useRef, useState } from 'react';
import { useToaster } from '../../context/ToastContext';

export interface Action<Arguments extends unknown[]> {
  run(...values: Arguments): void;
  isRunning: boolean;
}

/** Runs one at a time, so a double tap acts once, and shows a failure as a toast. */
export function useAction<Arguments extends unknown[]>(
  work: (...values: Arguments) => unknown,
): Action<Arguments> {
  const { complain } = useToaster();
  const [isRunning, setIsRunning] = useState(false);
  const isBusy = useRef(false);

  async function run(...values: Arguments): Promise<void> {
    if (isBusy.current) return;
    try {
      const result = work(...values);
      if (!(result instanceof Promise)) return;
      isBusy.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      complain(error);
    }
    isBusy.current = false;
    setIsRunning(false);
  }

  return { run: (...values) => void run(...values), isRunning };
}
