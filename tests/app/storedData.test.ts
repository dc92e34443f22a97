import { noHousehold } from '../../src/data/live/access';
import { SharedListener } from '../../src/data/live/sharedListener';
import type { Backend } from '../../src/data/server/backend';
import { Cache, sealCacheRow } from '../../src/data/storage/cache';
import { withEachCharacterCut } from '../support/damage';
import { memoryStorage } from '../support/phone/memoryStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the cache', () => {
  test('tells a date from text that looks like one', async () => {
    const storage = memoryStorage();
    const data = { at: new Date('2027-02-01T09:00Z'), title: '2027-02-01T09:00:00.000Z' };
    const cache = await Cache.open(storage, 'sam');
    cache.set('chore', data, noHousehold);
    await cache.saved();
    expect((await Cache.open(storage, 'sam')).get('chore')).toEqual(data);
  });

  test('of one member is wiped when another opens theirs', async () => {
    const storage = memoryStorage();
    const cache = await Cache.open(storage, 'jo');
    cache.set('wallets', 'secret', noHousehold);
    await cache.saved();
    await Cache.open(storage, 'sam');
    expect(storage.dump()).toBe('[]');
  });

  test('drops its oldest unused rows when it is full', async () => {
    const cache = await Cache.open(memoryStorage(), 'sam');
    for (const key of ['in use', 'old', 'new']) cache.set(key, 'x'.repeat(500_000), noHousehold);
    cache.trim((key) => key === 'in use');
    const kept = ['in use', 'old', 'new'].filter((key) => cache.get(key));
    expect(kept).toEqual(['in use', 'new']);
  });

  test('drops a row that has lost any one character', async () => {
    const row = sealCacheRow({ order: 1, access: noHousehold, text: '{"money":"15.00"}' });
    for (const damaged of withEachCharacterCut(row)) {
      const storage = memoryStorage();
      storage.rows.set('chorelark/v2/cache/sam/wallet', damaged);
      await (await Cache.open(storage, 'sam')).saved();
      expect(storage.dump()).toBe('[]');
    }
  });

  test('opens empty on a phone that cannot read it', async () => {
    const storage = {
      ...memoryStorage(),
      multiGet: () => Promise.reject(new Error('Row too big')),
    };
    expect((await Cache.open(storage, 'sam')).get('wallet')).toBeUndefined();
  });
});

describe('a listener that keeps failing', () => {
  async function failingFor(milliseconds: number) {
    const listen = jest.fn((_backend, observer) => {
      queueMicrotask(() => observer.error(new Error('Unavailable')));
      return () => undefined;
    });
    const onStale = jest.fn();
    const listener = new SharedListener(
      {} as Backend,
      { key: 'chores', livePath: 'chores', listen },
      { status: 'loading', data: 'cached' },
      { onData: jest.fn(), onDenied: jest.fn(), onStale },
    );
    listener.start();
    await jest.advanceTimersByTimeAsync(milliseconds);
    return { listener, listen, onStale };
  }

  test('is started again after longer and longer waits', async () => {
    const { listen } = await failingFor(7400);
    expect(listen).toHaveBeenCalledTimes(4);
  });

  test('says once that its data is stale', async () => {
    const { onStale } = await failingFor(7400);
    expect(onStale).toHaveBeenCalledTimes(1);
  });

  test('keeps its cached data', async () => {
    const { listener } = await failingFor(7400);
    expect(listener.state).toEqual({ status: 'failed', data: 'cached' });
  });
});
