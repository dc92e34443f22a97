import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './App';
import { storeBillingModule } from './modules/store-billing';
import type { Services } from './src/context/ServicesContext';
import { createErrorReporter } from './src/data/resources/errorReports';
import { createBackend } from './src/data/server/backend';
import { readBuildSettings } from './src/services/buildSettings';
import { createDevicePush } from './src/services/devicePush';
import { reportUncaughtErrors } from './src/services/errors';
import { createDeviceNetwork } from './src/services/network';
import { createStoreBilling } from './src/services/storeBilling';

const { firebase, pages } = readBuildSettings();

const backend = createBackend(firebase, AsyncStorage);
const services: Services = {
  backend,
  storage: AsyncStorage,
  network: createDeviceNetwork(),
  push: createDevicePush(),
  billing: createStoreBilling(storeBillingModule),
  pages,
  reportError: createErrorReporter(backend, Constants.expoConfig?.version ?? 'unknown'),
  now: () => new Date(),
};

reportUncaughtErrors(services.reportError);

registerRootComponent(() => createElement(App, { services }));
