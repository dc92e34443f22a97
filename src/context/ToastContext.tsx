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
  complain(error: unknown): void;
  dismiss(): void;
}

// Two contexts, so that a toast does not redraw all that could show one.
const ToasterContext = createContext<Toaster | null>(null);
const MessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const toaster = useMemo(
    (): Toaster => ({
      tell: (text, action) => setMessage({ kind: 'news', text, action }),
      // A child who lost a race has done nothing wrong.
      complain: (error) =>
        setMessage({
          kind: isRefusal(error, 'takenByOther') ? 'news' : 'problem',
          text: problemText(error),
        }),
      dismiss: () => setMessage(null),
    }),
    [],
  );
  return (
    <ToasterContext value={toaster}>
      <MessageContext value={message}>{children}</MessageContext>
    </ToasterContext>
  );
}

export function useToaster(): Toaster {
  return useRequired(ToasterContext);
}

export function useToastMessage(): ToastMessage | null {
  return useContext(MessageContext);
}
