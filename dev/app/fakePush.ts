import { randomUUID } from 'expo-crypto';
import { SECOND } from '../../domain/time/durations';
import type { Storage } from '../../src/data/storage/storage';
import type { Push, PushMessage, PushPermission } from '../../src/services/push';
import type { EmulatorAddress } from '../emulators';
import { fetchInbox } from '../inbox';

const PERMISSION_KEY = 'fake-push/permission';
const TOKEN_KEY = 'fake-push/token';

export interface FakePush extends Push {
  /** What the person will say when asked. */
  answer: PushPermission;
  /** Delivers locally. A message with no listener waits for one, as after a cold start. */
  deliver(message: PushMessage): void;
  rotateToken(): Promise<string>;
}

export function createFakePush(storage: Storage): FakePush {
  const messageListeners = new Set<(message: PushMessage) => void>();
  const tokenListeners = new Set<(token: string) => void>();
  const waiting: PushMessage[] = [];

  const push: FakePush = {
    answer: 'granted',
    getPermission: async () =>
      ((await storage.getItem(PERMISSION_KEY)) ?? 'undetermined') as PushPermission,
    async requestPermission() {
      await storage.setItem(PERMISSION_KEY, push.answer);
      return push.answer;
    },
    getToken: async () => (await storage.getItem(TOKEN_KEY)) ?? push.rotateToken(),
    async rotateToken() {
      const token = `fake-${randomUUID()}`;
      await storage.setItem(TOKEN_KEY, token);
      tokenListeners.forEach((listener) => listener(token));
      return token;
    },
    clearShown: async () => void waiting.splice(0),
    unregister: () => storage.removeItem(TOKEN_KEY),
    onTokenChange(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    onMessage(listener) {
      messageListeners.add(listener);
      waiting.splice(0).forEach((message) => listener(message));
      return () => messageListeners.delete(listener);
    },
    deliver(message) {
      if (messageListeners.size === 0) waiting.push(message);
      messageListeners.forEach((listener) => listener(message));
    },
  };
  return push;
}

/** Brings what the dev server's stand-in was handed for this phone into the open app. */
export function deliverFromInbox(push: FakePush, address: EmulatorAddress): void {
  let seen: number | undefined;
  async function poll(): Promise<void> {
    if ((await push.getPermission()) !== 'granted') return;
    const [{ pushes }, ownToken] = await Promise.all([fetchInbox(address), push.getToken()]);
    for (const { token, ...notification } of pushes.slice(seen ?? pushes.length)) {
      if (token === ownToken) push.deliver({ ...notification, wasTapped: false });
    }
    seen = pushes.length;
  }
  setInterval(() => poll().catch(() => undefined), 3 * SECOND);
}
