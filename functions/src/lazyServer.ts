import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { storeForTrigger } from './core/followUps';
import type { Server } from './core/scope';
import { Database } from './database/database';
import type { Gateways } from './gateways/gateways';

/** Builds the server on first use, and keeps it for as long as the instance lives. */
export function lazyServer(createGateways: (database: Database) => Gateways): () => Server {
  const app = initializeApp();
  let server: Server | undefined;
  return () => {
    if (server) return server;
    const database = new Database(getFirestore(app));
    server = {
      database,
      auth: getAuth(app),
      gateways: createGateways(database),
      handToTrigger: storeForTrigger,
    };
    return server;
  };
}
