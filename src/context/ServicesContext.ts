import { createContext } from 'react';
import type { Backend } from '../data/server/backend';
import type { Storage } from '../data/storage/storage';
import type { Billing } from '../services/billing';
import type { Pages } from '../services/buildSettings';
import type { ReportError } from '../services/errors';
import type { Network } from '../services/network';
import type { Push } from '../services/push';
import { useRequired } from './useRequired';

/** All that the app needs from outside itself. The entry point hands it in. */
export interface Services {
  backend: Backend;
  storage: Storage;
  network: Network;
  push: Push;
  billing: Billing;
  pages: Pages;
  reportError: ReportError;
  now(): Date;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequired(ServicesContext);
}
