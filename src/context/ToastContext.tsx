import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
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
  /** For a push, which waits behind every other toast. Null takes it away. */
  showPush(push: Omit<ToastMessage, 'kind'> | null): void;
  complain(error: unknown): void;
  dismiss(): void;
}

interface Toasts {
  passing: ToastMessage | null;
  announcements: ToastMessage[];
  /** Only the newest is kept. */
  push: ToastMessage | null;
}

function withoutShown(toasts: Toasts): Toasts {
  const { passing, announcements } = toasts;
  if (passing) return { ...toasts, passing: null };
  if (announcements.length > 0) return { ...toasts, announcements: announcements.slice(1) };
  return { ...toasts, push: null };
}

// Two contexts, so that a toast does not redraw all that could show one.
const ToasterContext = createContext<Toaster | null>(null);
const MessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [{ passing, announcements, push }, setToasts] = useState<Toasts>({
    passing: null,
    announcements: [],
    push: null,
  });
  const shown = passing ?? announcements[0] ?? push;
  useEffect(() => {
    if (shown) AccessibilityInfo.announceForAccessibility(shown.text);
  }, [shown]);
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
      showPush: (message) =>
        setToasts((toasts) => ({ ...toasts, push: message && { ...message, kind: 'news' } })),
      // A child who lost a race has done nothing wrong.
      complain: (error) =>
        show({
          kind: isRefusal(error, 'takenByOther') ? 'news' : 'problem',
          text: problemText(error),
        }),
      dismiss: () => setToasts(withoutShown),
    };
  }, []);
  return (
    <ToasterContext value={toaster}>
      <MessageContext value={shown}>{children}</MessageContext>
    </ToasterContext>
  );
}

export function useToaster(): Toaster {
  return useRequired(ToasterContext);
}

export function useToastMessage(): ToastMessage | null {
  return useContext(MessageContext);
}
