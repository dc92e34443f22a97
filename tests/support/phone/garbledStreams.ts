import { getApps, onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

/**
 * If a watched document changes just as another listener starts, the emulator can garble that
 * client's stream: https://github.com/firebase/firebase-tools/issues/8654. The client takes that
 * for an exceeded quota, and would stay away for a minute.
 */
export function reconnectGarbledStreams() {
  onLog(({ message }) => {
    if (!message.includes('Received message larger than max')) return;
    for (const firestore of getApps().map((app) => getFirestore(app))) {
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    }
  });
}
