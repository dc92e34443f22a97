import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useRequired } from './useRequired';

interface Cheer {
  id: number;
  text: string;
}

interface CurrentCheer {
  cheer: Cheer | null;
  end(): void;
}

// Two contexts, so that a cheer does not redraw all that could start one.
const StartContext = createContext<((text: string) => void) | null>(null);
const CurrentContext = createContext<CurrentCheer | null>(null);

export function CheerProvider({ children }: PropsWithChildren): ReactNode {
  const [cheer, setCheer] = useState<Cheer | null>(null);
  const start = useCallback(
    (text: string) => setCheer((last) => ({ id: (last?.id ?? 0) + 1, text })),
    [],
  );
  const current = useMemo(() => ({ cheer, end: () => setCheer(null) }), [cheer]);
  return (
    <StartContext value={start}>
      <CurrentContext value={current}>{children}</CurrentContext>
    </StartContext>
  );
}

/** Has the lark cheer with these words. A new cheer replaces one that is still on show. */
export function useCheer(): (text: string) => void {
  return useRequired(StartContext);
}

export function useCurrentCheer(): CurrentCheer {
  return useRequired(CurrentContext);
}
