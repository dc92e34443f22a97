import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { SECOND } from '../../../domain/time/durations';

/** Long enough to span the gaps in a run of taps. */
const AFTER_LIFTING = 0.6 * SECOND;
/** No end is reported for a touch whose view has gone, or that became a scroll or a drag. */
const WITHOUT_AN_END = 1.5 * SECOND;

/** Whether a finger is at work in the view that is given these props. */
export function useIsTouched(): [boolean, ViewProps] {
  const [isTouched, setIsTouched] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function holdFor(duration: number): void {
    clearTimeout(timer.current);
    setIsTouched(true);
    timer.current = setTimeout(() => setIsTouched(false), duration);
  }

  return [
    isTouched,
    {
      onTouchStart: () => holdFor(WITHOUT_AN_END),
      onTouchMove: () => holdFor(WITHOUT_AN_END),
      onTouchEnd: () => holdFor(AFTER_LIFTING),
    },
  ];
}
