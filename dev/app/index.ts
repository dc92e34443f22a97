import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/context/ServicesContext';
import { createErrorReporter } from '../../src/data/resources/errorReports';
import { createBackend } from '../../src/data/server/backend';
import { createDeviceNetwork } from '../../src/services/network';
import { localEmulators } from '../emulators';
import { createBrowserBackend } from './browserPreview';
import { connectEmulators, demoOptions } from './connectEmulators';
import { createFakeBilling } from './fakeBilling';
import { createFakePush, deliverFromInbox } from './fakePush';

/** The emulators run on the computer that served this bundle. */
function emulatorHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  if (host !== 'localhost' && host !== localEmulators.host) return host;
  // An Android emulator's name for the computer that it runs on.
  return Platform.OS === 'android' ? '10.0.2.2' : localEmulators.host;
}

const address = { ...localEmulators, host: emulatorHost() };
const backend =
  Platform.OS === 'web' ? createBrowserBackend() : createBackend(demoOptions, AsyncStorage);
const push = createFakePush(AsyncStorage);
deliverFromInbox(push, address);

const services: Services = {
  backend: connectEmulators(backend, address),
  storage: AsyncStorage,
  network: createDeviceNetwork(),
  push,
  billing: createFakeBilling(),
  pages: {
    privacyUrl: 'https://chorelark.example/privacy',
    termsUrl: 'https://chorelark.example/terms',
    supportEmail: 'support@chorelark.example',
  },
  reportError: createErrorReporter(backend, 'dev'),
  now: () => new Date(),
};

registerRootComponent(() => createElement(App, { services }));
