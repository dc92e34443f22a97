import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { TextInput } from 'react-native';
import type { Backend } from '../../src/data/server/backend';
import { demoOptions } from './connectEmulators';

/** What the app needs in order to be looked at in a browser. */
export function createBrowserBackend(): Backend {
  // The sheet's input calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // A browser scrolls the page to a field that takes the focus while its sheet is still sliding in.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function () {
    focus.call(this, { preventScroll: true });
  };

  const app = initializeApp(demoOptions);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
