import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { MINUTE } from '../../domain/time/durations';
import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnAppState';
import { useRequired } from './useRequired';

const ClockContext = createContext<Date | null>(null);

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { now } = useServices();
  const [time, setTime] = useState(now);

  useEffect(() => {
    const timer = setTimeout(() => setTime(now()), MINUTE - (time.getTime() % MINUTE));
    return () => clearTimeout(timer);
  }, [now, time]);
  useOnForeground(() => setTime(now()));

  return <ClockContext value={time}>{children}</ClockContext>;
}

/** The time, renewed on each full minute. */
export function useNow(): Date {
  return useRequired(ClockContext);
}
