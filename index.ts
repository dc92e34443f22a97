import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { storeBillingModule } from './modules/store-billing';
import type { Services } from './src/context/ServicesContext';
import { createBackend } from './src/data/server/backend';
import { readBuildSettings } from './src/services/buildSettings';
import { createDevicePush } from './src/services/devicePush';
import { createDeviceNetwork } from './src/services/network';
import { createStoreBilling } from './src/services/storeBilling';

const { firebase, pages } = readBuildSettings();

const services: Services = {
  backend: createBackend(firebase, AsyncStorage),
  storage: AsyncStorage,
  network: createDeviceNetwork(),
  push: createDevicePush(),
  billing: createStoreBilling(storeBillingModule),
  pages,
  now: () => new Date(),
};

registerRootComponent(() => createElement(App, { services }));
