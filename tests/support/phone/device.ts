import { deleteApp } from 'firebase/app';
import { connectEmulators, demoOptions } from '../../../dev/app/connectEmulators';
import { createFakeBilling } from '../../../dev/app/fakeBilling';
import { createFakePush } from '../../../dev/app/fakePush';
import { Person } from '../../../dev/stage/person';
import type { Services } from '../../../src/context/ServicesContext';
import { signInWithToken } from '../../../src/data/server/auth';
import { createBackend } from '../../../src/data/server/backend';
import type { Mishap } from '../../../src/services/errors';
import { afterThisTest } from '../afterThisTest';
import { eventually } from '../eventually';
import { memoryStorage } from './memoryStorage';
import { Wire } from './wire';

/** A phone without a screen: what lasts across restarts, and the services of the running app. */
export class Device {
  readonly storage = memoryStorage();
  readonly push = createFakePush(this.storage);
  readonly billing = createFakeBilling();
  readonly mishaps: Mishap[] = [];
  services!: Services;
  /** Null follows the real clock. */
  time: Date | null = null;
  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();

  constructor(readonly wire: Wire) {
    afterThisTest(() => this.switchOff());
    this.boot();
  }

  async signInAs({ id, stage, deviceId }: Person) {
    await signInWithToken(this.services.backend, {
      token: await stage.server.auth.createCustomToken(id, { deviceId }),
    });
  }

  /** Waits until nothing is left in the outbox. */
  synced() {
    return eventually(() => expect(this.storage.dump().includes('clientId')).toBe(false), 60_000);
  }

  goOffline() {
    this.wire.set('down');
    this.reportNetwork(false);
  }

  goOnline() {
    this.wire.set('up');
    this.reportNetwork(true);
  }

  /** Ends the app's process and starts another. Only what is stored carries over. */
  async reboot() {
    await deleteApp(this.services.backend.auth.app);
    this.boot();
  }

  async switchOff() {
    this.wire.set('down');
    await deleteApp(this.services.backend.auth.app);
  }

  private boot() {
    const { storage, push, billing } = this;
    const { address, projectId } = this.wire;
    const watch = (listener: (isOnline: boolean) => void) => {
      this.networkListeners.add(listener);
      listener(this.isOnline);
      return () => this.networkListeners.delete(listener);
    };
    this.services = {
      backend: connectEmulators(
        createBackend({ ...demoOptions, projectId }, storage, `phone-${address.ports.auth}`),
        address,
      ),
      storage,
      push,
      billing,
      network: { watch },
      pages: {
        privacyUrl: 'https://chorelark.example/privacy',
        termsUrl: 'https://chorelark.example/terms',
        supportEmail: 'support@chorelark.example',
      },
      reportError: async (mishap) => void this.mishaps.push(mishap),
      now: () => new Date(this.time ?? Date.now()),
    };
  }

  private reportNetwork(isOnline: boolean) {
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener(isOnline));
  }
}
