import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { authStorage } from '../storage/authStorage';
import type { Storage } from '../storage/storage';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createBackend(
  options: FirebaseOptions,
  storage: Storage,
  appName?: string,
): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(authStorage(storage)) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
