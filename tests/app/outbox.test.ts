import { randomUUID } from 'node:crypto';
import { Refusal, type RefusalDetails } from '../../domain/refusal';
import { ServerFault } from '../../domain/serverFault';
import { HOUR, MINUTE, SECOND } from '../../domain/time/durations';
import { Outbox } from '../../src/data/outbox/outbox';
import type { Queueable } from '../../src/data/outbox/queued';
import { Timeout } from '../../src/data/server/timing';
import { withEachCharacterCut } from '../support/damage';
import { memoryStorage } from '../support/phone/memoryStorage';

const tick = (subject: string): Queueable => ({
  name: 'tickChore',
  input: { occurrenceId: subject },
  subject,
});
const takeBack = (occurrenceId: string): Queueable => ({
  name: 'takeBackTick',
  input: { occurrenceId },
  subject: `${occurrenceId} taken back`,
});

const KEY = 'chorelark/v2/outbox/sam';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `failures` says what each subject's command meets. */
async function outboxWith(failures: Record<string, Error> = {}, storage = memoryStorage()) {
  const tried: string[] = [];
  const told: RefusalDetails[] = [];
  const reportError = jest.fn();
  const catchUp = jest.fn(async () => undefined);
  const outbox = await Outbox.open(storage, 'sam', {
    newId: randomUUID,
    async send({ subject }) {
      tried.push(subject);
      if (failures[subject]) throw failures[subject];
    },
    report: ({ details }) => told.push(details),
    reportError,
    catchUp,
  });
  const add = (...commands: Queueable[]) => outbox.add('home', commands, new Date());
  return { outbox, add, tried, told, reportError, catchUp, storage, failures };
}

test('a command that got no answer is tried again before any later one', async () => {
  const { add, tried, failures } = await outboxWith({ first: new Error('unauthenticated') });
  add(tick('first'), tick('second'));
  delete failures.first;
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(tried).toEqual(['first', 'first', 'second']);
});

test('a command that was answered leaves the outbox', async () => {
  const { outbox, add } = await outboxWith();
  add(tick('dishes'));
  await jest.advanceTimersByTimeAsync(0);
  expect(outbox.commands).toEqual([]);
});

test('the data is read afresh once, after the whole queue has been sent', async () => {
  const { add, catchUp } = await outboxWith();
  add(tick('dishes'), tick('bins'), tick('homework'));
  await jest.advanceTimersByTimeAsync(0);
  expect(catchUp).toHaveBeenCalledTimes(1);
});

test('an hour without an answer sets nothing aside', async () => {
  const { outbox, add } = await outboxWith({ dishes: new Error('internal') });
  add(tick('dishes'));
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(outbox.commands).toMatchObject([{ faults: 0 }]);
});

test('a command that is never answered lets others by', async () => {
  const { add, tried } = await outboxWith({ dishes: new Error('No answer in time') });
  add(tick('dishes'), tick('homework'));
  await jest.advanceTimersByTimeAsync(10 * SECOND);
  expect(tried).toContain('homework');
});

test('a command that hangs gives way after one time-out', async () => {
  const { add, tried } = await outboxWith({ dishes: new Timeout() });
  add(tick('dishes'), tick('homework'));
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(tried.slice(0, 2)).toEqual(['dishes', 'homework']);
});

test('a command that hangs blocks no hand-over', async () => {
  const { outbox, add } = await outboxWith({ dishes: new Timeout() });
  add(tick('dishes'));
  await outbox.flush();
  expect(outbox.hasMoreToSend()).toBe(false);
});

test('quick taps during a short fault set nothing aside', async () => {
  const { outbox, add, failures } = await outboxWith({ dishes: new ServerFault() });
  for (const subject of ['dishes', 'bins', 'homework', 'piano', 'teeth', 'toys']) {
    add(tick(subject));
    await jest.advanceTimersByTimeAsync(400);
  }
  delete failures.dishes;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(outbox.commands).toEqual([]);
});

test('a refusal names what it was about', async () => {
  const { add, told } = await outboxWith({ dishes: new Refusal('tooEarlyToTick') });
  add(tick('dishes'));
  await jest.advanceTimersByTimeAsync(0);
  expect(told).toEqual([{ reason: 'tooEarlyToTick', subject: 'dishes' }]);
});

describe('a command that the server always fails', () => {
  async function failingFor(duration: number, ...later: Queueable[]) {
    const scene = await outboxWith({ dishes: new ServerFault() });
    scene.add(tick('dishes'), ...later);
    await jest.advanceTimersByTimeAsync(duration);
    return scene;
  }

  test('does not delay another chore', async () => {
    const { tried } = await failingFor(0, tick('homework'));
    expect(tried).toEqual(['dishes', 'homework']);
  });

  test('is set aside after five tries', async () => {
    const { tried } = await failingFor(HOUR);
    expect(tried).toHaveLength(5);
  });

  test('is reported once', async () => {
    const { reportError } = await failingFor(HOUR);
    expect(reportError.mock.calls).toMatchObject([
      [{ kind: 'commandSetAside', command: 'tickChore' }],
    ]);
  });

  test('is not overtaken by its own take-back', async () => {
    const { tried } = await failingFor(HOUR, takeBack('dishes'));
    expect(tried).not.toContain('dishes taken back');
  });

  test('lets what waited behind it go once it is discarded', async () => {
    const { outbox, tried } = await failingFor(HOUR, takeBack('dishes'));
    outbox.discardSetAside();
    await jest.advanceTimersByTimeAsync(0);
    expect(tried.at(-1)).toBe('dishes taken back');
  });

  test('gets one more try at the next start', async () => {
    const { storage, failures } = await failingFor(HOUR);
    const { outbox, tried } = await outboxWith(failures, storage);
    await outbox.resume();
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(tried).toEqual(['dishes']);
  });
});

describe('with a damaged row', () => {
  async function storedRow() {
    const { outbox, add, storage } = await outboxWith({ dishes: new Error('Offline') });
    add(tick('dishes'), tick('homework'));
    outbox.close();
    return storage.rows.get(KEY)!;
  }

  function openOn(row: string) {
    const storage = memoryStorage();
    storage.rows.set(KEY, row);
    return outboxWith({}, storage);
  }

  test('each command is either kept or told of as lost', async () => {
    for (const row of withEachCharacterCut(await storedRow())) {
      const { outbox, told } = await openOn(row);
      expect(outbox.commands.length + told.length).toBe(2);
    }
  });

  test('a loss is told only once', async () => {
    const { storage } = await openOn((await storedRow()).slice(0, -1));
    expect((await outboxWith({}, storage)).told).toEqual([]);
  });
});

describe('on a phone that cannot store a command', () => {
  async function tickOnFullDisk() {
    const scene = await outboxWith(
      {},
      { ...memoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) },
    );
    scene.add(tick('dishes'));
    await scene.outbox.flush();
    return scene;
  }

  test('the member is told', async () => {
    expect((await tickOnFullDisk()).told[0]).toEqual({ reason: 'phoneStorageFull' });
  });

  test('it is still sent', async () => {
    expect((await tickOnFullDisk()).tried).toEqual(['dishes']);
  });
});

test('an outbox that cannot be read at one start is still there at the next', async () => {
  const { outbox, add, storage } = await outboxWith({ dishes: new Error('Offline') });
  add(tick('dishes'));
  outbox.close();
  await outboxWith({}, { ...storage, getItem: () => Promise.reject(new Error('Locked')) });
  expect((await outboxWith({}, storage)).outbox.commands).toHaveLength(1);
});
