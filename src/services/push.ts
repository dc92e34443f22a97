import type { Notification } from '../../domain/reminders/notification';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage extends Notification {
  /** False for one that arrived while the app was open. */
  wasTapped: boolean;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  onTokenChange(listener: (token: string) => void): () => void;
  /** Also gives the notification whose tap started the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Empties the phone's tray of this app's notifications. */
  clearShown(): Promise<void>;
  /** Stops pushes to this phone, and clears those that it shows. */
  unregister(): Promise<void>;
}
