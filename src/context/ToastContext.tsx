import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { isRefusal } from '../../domain/refusal';
import { problemText } from '../i18n/problemText';
import { useRequired } from './useRequired';

export interface ToastMessage {
  kind: 'news' | 'problem';
  text: string;
  action?: { label: string; onPress(): void };
}

interface Toaster {
  tell(text: string, action?: ToastMessage['action']): void;
  /** For news that no other toast may replace. It waits its turn. */
  announce(text: string): void;
  complain(error: unknown): void;
  dismiss(): void;
}

interface Toasts {
  passing: ToastMessage | null;
  announcements: ToastMessage[];
}

// Two contexts, so that a toast does not redraw all that could show one.
const ToasterContext = createContext<Toaster | null>(null);
const MessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [{ passing, announcements }, setToasts] = useState<Toasts>({
    passing: null,
    announcements: [],
  });
  const toaster = useMemo((): Toaster => {
    const show = (message: ToastMessage): void =>
      setToasts((toasts) => ({ ...toasts, passing: message }));
    return {
      tell: (text, action) => show({ kind: 'news', text, action }),
      announce: (text) =>
        setToasts((toasts) => ({
          ...toasts,
          announcements: [...toasts.announcements, { kind: 'news', text }],
        })),
      // A child who lost a race has done nothing wrong.
      complain: (error) =>
        show({
          kind: isRefusal(error, 'takenByOther') ? 'news' : 'problem',
          text: problemText(error),
        }),
      dismiss: () =>
        setToasts((toasts) => ({
          passing: null,
          announcements: toasts.announcements.slice(toasts.passing ? 0 : 1),
        })),
    };
  }, []);
  return (
    <ToasterContext value={toaster}>
      <MessageContext value={passing ?? announcements[0] ?? null}>{children}</MessageContext>
    </ToasterContext>
  );
}

export function useToaster(): Toaster {
  return useRequired(ToasterContext);
}

export function useToastMessage(): ToastMessage | null {
  return useContext(MessageContext);
}
