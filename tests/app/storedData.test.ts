import { SharedListener } from '../../src/data/live/sharedListener';
import { Outbox, type Queueable } from '../../src/data/outbox/outbox';
import type { Backend } from '../../src/data/server/backend';
import { Cache } from '../../src/data/storage/cache';
import { memoryStorage } from '../support/phone/memoryStorage';

const tick = (occurrenceId: string): Queueable => ({ name: 'tickChore', input: { occurrenceId } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the cache', () => {
  test('tells a date from text that looks like one', async () => {
    const storage = memoryStorage();
    const data = { at: new Date('2027-02-01T09:00Z'), title: '2027-02-01T09:00:00.000Z' };
    const cache = await Cache.open(storage, 'sam');
    cache.set('chore', data);
    await cache.saved();
    expect((await Cache.open(storage, 'sam')).get('chore')).toEqual(data);
  });

  test('of one member is wiped when another opens theirs', async () => {
    const storage = memoryStorage();
    const cache = await Cache.open(storage, 'jo');
    cache.set('wallets', 'secret');
    await cache.saved();
    await Cache.open(storage, 'sam');
    expect(storage.dump()).toBe('[]');
  });

  test('drops its oldest unused rows when it is full', async () => {
    const cache = await Cache.open(memoryStorage(), 'sam');
    for (const key of ['in use', 'old', 'new']) cache.set(key, 'x'.repeat(500_000));
    cache.trim((key) => key === 'in use');
    expect(cache.keys()).toEqual(['in use', 'new']);
  });
});

describe('the outbox', () => {
  async function outboxWith(send: jest.Mock, storage = memoryStorage()) {
    const report = jest.fn();
    const outbox = await Outbox.open(storage, 'sam', {
      send,
      report,
      catchUp: async () => undefined,
    });
    return {
      outbox,
      report,
      sentIds: () => send.mock.calls.map(([{ input }]) => input.occurrenceId),
    };
  }

  test('tries a failed command again before any later one', async () => {
    const { outbox, sentIds } = await outboxWith(
      jest.fn().mockRejectedValueOnce(new Error('unauthenticated')),
    );
    outbox.add('home', [tick('first'), tick('second')], new Date());
    await jest.advanceTimersByTimeAsync(1000);
    expect(sentIds()).toEqual(['first', 'first', 'second']);
    expect(outbox.commands).toEqual([]);
  });

  test('sends what format 1 stored', async () => {
    const storage = memoryStorage();
    storage.rows.set(
      'chorelark/v1/outbox/sam',
      '[{"name":"tickChore","input":{"occurrenceId":"kept"},"clientId":"one","householdId":"home","queuedAt":{"$date":"2027-02-01T09:00:00.000Z"},"isAnswered":false}]',
    );
    const { outbox, sentIds } = await outboxWith(jest.fn(), storage);
    await outbox.flush();
    expect(sentIds()).toEqual(['kept']);
  });

  describe('on a phone that cannot store a command', () => {
    const outboxOnFullDisk = () =>
      outboxWith(jest.fn(), {
        ...memoryStorage(),
        setItem: () => Promise.reject(new Error('Disk full')),
      });

    test('says so', async () => {
      const { outbox, report } = await outboxOnFullDisk();
      outbox.add('home', [tick('first')], new Date());
      await outbox.flush();
      expect(report.mock.calls[0][0].message).toBe('phoneStorageFull');
    });

    test('still sends it', async () => {
      const { outbox, sentIds } = await outboxOnFullDisk();
      outbox.add('home', [tick('first')], new Date());
      await outbox.flush();
      expect(sentIds()).toEqual(['first']);
    });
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
      { key: 'chores', isLive: true, listen },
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
