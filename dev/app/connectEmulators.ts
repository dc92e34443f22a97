import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Backend } from '../../src/data/server/backend';
import { PROJECT_ID, type EmulatorAddress } from '../emulators';

export const demoOptions = { apiKey: 'demo', projectId: PROJECT_ID };

export function connectEmulators(backend: Backend, { host, ports }: EmulatorAddress): Backend {
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
