import { logger } from 'firebase-functions/logger';
import { paths } from '../../domain/paths';
import { standardPreferences } from '../../domain/premium/preferences';
import { race } from '../support/outcomes';
import { DUE_AT_SIX, keepQuiet, runnerOf } from '../support/reminderScenes';
import { familyOfFour, givePhone, parentAndChild, privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { pushesTo, storedIn } from '../support/stored';
import { withLateTriggers } from '../support/triggers';

const stage = privateStage();

const remindAt = runnerOf(stage, ['sendReminders']);

async function childWithPhone(reminderOffsetsMin = [60, 10]) {
  const { jo, sam } = await parentAndChild(stage);
  await givePhone(sam);
  return { jo, sam, choreId: await jo.saveChore([sam], { reminderOffsetsMin }) };
}

test('each offset is sent once, on time, though the job runs twice', async () => {
  const { sam } = await childWithPhone();
  const counts = [];
  for (const time of ['16:59', '17:00', '17:00', '17:49', '17:50', '18:30']) {
    await remindAt(time);
    counts.push((await pushesTo(sam)).length);
  }
  expect(counts).toEqual([0, 1, 1, 1, 2, 2]);
});

test('two runs that overlap send once', async () => {
  const { sam } = await childWithPhone();
  await race(
    () => remindAt('17:00'),
    () => remindAt('17:00'),
  );
  expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
});

test('a chore created at 17:30 is reminded of at 17:50 alone', async () => {
  stage.setTime('2027-02-01T17:30Z');
  const { sam } = await childWithPhone();
  await remindAt('17:31');
  expect(await pushesTo(sam)).toEqual([]);
  await remindAt('17:50');
  expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
});

test('after two hours down, a member gets one late message', async () => {
  const { jo, sam } = await childWithPhone();
  await jo.saveChore([sam], { title: 'Homework', reminderOffsetsMin: [30] });
  await remindAt('18:45', '18:46');
  expect(await pushesTo(sam)).toEqual(['2 chores to do / Feed the cat\nHomework']);
});

test('after a night down, the evening’s reminders are dropped', async () => {
  const { sam } = await childWithPhone();
  await remindAt('2027-02-02T03:00Z');
  expect(await pushesTo(sam)).toEqual([]);
});

test('an outage that passed the day-before reminder by does not cost the next one', async () => {
  const { jo, sam } = await childWithPhone([]);
  await jo.saveChore([sam], { dueDate: '2027-02-02', reminderOffsetsMin: [24 * 60, 10] });
  await remindAt('2027-02-02T17:55Z');
  expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
});

test('a chore that is not yet replanned is reminded of by the new time zone', async () => {
  const { jo, sam } = await childWithPhone([24 * 60, 10]);
  await withLateTriggers(stage, () => jo.send('updateHousehold', { timeZone: 'America/New_York' }));
  await remindAt('17:50');
  expect(await pushesTo(sam)).toEqual([]);
  await remindAt('22:50');
  expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
});

test.each(['tickChore', 'deleteOccurrence'] as const)('%s cancels the reminders', async (name) => {
  const { jo, sam, choreId } = await childWithPhone();
  await jo.send(name, sam.occurrence(choreId));
  await remindAt('17:00', '17:50');
  expect(await pushesTo(sam)).toEqual([]);
});

test('an edit moves the reminder', async () => {
  const { jo, sam, choreId } = await childWithPhone([10]);
  await jo.saveChore([sam], { choreId, dueTime: '20:00', reminderOffsetsMin: [10] });
  await remindAt('17:50', '19:50');
  expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 20:00']);
});

test('a child with no phone is reminded, by name, on the parents’', async () => {
  const { jo, sam, alex } = await familyOfFour(stage);
  await Promise.all([
    givePhone(jo),
    givePhone(alex),
    jo.saveChore([sam], { reminderOffsetsMin: [60] }),
  ]);
  await remindAt('17:00');
  expect(await pushesTo(jo)).toEqual([`Sam: ${DUE_AT_SIX}`]);
  expect(await pushesTo(alex)).toEqual([`Sam: ${DUE_AT_SIX}`]);
});

test('a member who turned reminders off gets none', async () => {
  const { sam } = await childWithPhone();
  await sam.send('setNotification', { kind: 'reminders', isOn: false });
  await remindAt('17:00');
  expect(await pushesTo(sam)).toEqual([]);
});

describe('a dead token', () => {
  let log: string[];
  beforeEach(() => {
    log = captureServerLog();
  });

  async function childWithDeadToken() {
    const { sam } = await childWithPhone();
    await givePhone(sam, 'dead');
    const { ios } = stage.server.gateways.pushSenders;
    stage.server.gateways.pushSenders.ios = {
      send: async (token, notification) =>
        token === 'dead' ? 'deadToken' : ios.send(token, notification),
    };
    return sam;
  }

  test('is logged, without the token', async () => {
    const { householdId } = await childWithDeadToken();
    await remindAt('17:00');
    expect(log).toEqual(['A push token was dropped as bad']);
    expect(logger.warn).toHaveBeenCalledWith(log[0], { householdId, platform: 'ios' });
  });

  test('is deleted', async () => {
    const sam = await childWithDeadToken();
    await remindAt('17:00');
    expect(await storedIn(sam, paths.deviceTokens)).toMatchObject([
      { token: `phone-of-${sam.id}` },
    ]);
  });

  test('does not keep the reminder from the other phones', async () => {
    const sam = await childWithDeadToken();
    await remindAt('17:00');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
  });
});

describe('with quiet hours from 21:00 to 07:00', () => {
  async function quietHome(...dueTimes: string[]) {
    const { jo, sam } = await childWithPhone([]);
    await keepQuiet(jo, '21:00', '07:00');
    const choreIds = [];
    for (const dueTime of dueTimes) {
      const dueDate = dueTime < '12:00' ? '2027-02-02' : '2027-02-01';
      choreIds.push(await jo.saveChore([sam], { dueDate, dueTime, reminderOffsetsMin: [0] }));
    }
    return { jo, sam, choreIds };
  }

  test('three held reminders arrive as one message at seven', async () => {
    const { sam } = await quietHome('21:00', '23:30', '06:59');
    await remindAt('21:00', '23:30', '2027-02-02T06:59Z');
    expect(await pushesTo(sam)).toEqual([]);
    await remindAt('2027-02-02T07:00Z', '2027-02-02T07:01Z');
    expect(await pushesTo(sam)).toEqual([expect.stringMatching(/^3 chores to do/)]);
  });

  test('a held reminder whose chore is ticked at 06:30 is never sent', async () => {
    const { sam, choreIds } = await quietHome('23:30');
    await remindAt('23:30', '2027-02-02T06:30Z');
    await sam.tick(choreIds[0], '2027-02-01');
    await remindAt('2027-02-02T07:00Z');
    expect(await pushesTo(sam)).toEqual([]);
  });

  test('one that the job did not come to all night still arrives at seven', async () => {
    const { sam } = await quietHome('21:30');
    await remindAt('2027-02-02T07:00Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due yesterday at 21:30']);
  });

  test.each(['21:15', '21:45', '22:15'])(
    'a held reminder arrives once, though at 22:00 its chore moves from 21:30 to %s',
    async (dueTime) => {
      const { jo, sam, choreIds } = await quietHome('21:30');
      await remindAt('21:30', '22:00');
      await jo.send('saveChore', { choreId: choreIds[0], dueTime });
      await remindAt('22:15', '2027-02-02T07:00Z', '2027-02-02T07:01Z');
      expect(await pushesTo(sam)).toEqual([`Feed the cat / Due yesterday at ${dueTime}`]);
    },
  );

  test('a held reminder whose chore is put off until tomorrow evening comes only then', async () => {
    const { jo, sam, choreIds } = await quietHome('21:30');
    await remindAt('21:30');
    await jo.send('saveChore', { choreId: choreIds[0], dueDate: '2027-02-02', dueTime: '18:00' });
    await remindAt('2027-02-02T07:00Z');
    expect(await pushesTo(sam)).toEqual([]);
    await remindAt('2027-02-02T18:00Z');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
  });

  test('at 22:00, moving a chore from 08:00 to 08:15 leaves no reminder at its old time', async () => {
    const { jo, sam } = await quietHome();
    const morning = { dueDate: '2027-02-02', dueTime: '08:00', reminderOffsetsMin: [24 * 60, 60] };
    const choreId = await jo.saveChore([sam], morning);
    await remindAt('22:00');
    await jo.send('saveChore', { choreId, dueTime: '08:15' });
    await remindAt('2027-02-02T07:00Z', '2027-02-02T07:15Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 8:15']);
  });

  test('a held reminder outlasts a move, though the next was planned for seven too', async () => {
    const { jo, sam } = await quietHome();
    const morning = { dueDate: '2027-02-02', dueTime: '07:00', reminderOffsetsMin: [60, 0] };
    const choreId = await jo.saveChore([sam], morning);
    await remindAt('2027-02-02T06:30Z');
    await jo.send('saveChore', { choreId, dueTime: '07:15' });
    await remindAt('2027-02-02T07:00Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 7:15']);
  });

  test('in a new time zone, a held reminder arrives at that zone’s seven', async () => {
    const { jo, sam } = await quietHome('21:30');
    await remindAt('21:30');
    await jo.send('updateHousehold', { timeZone: 'Europe/Paris' });
    await remindAt('21:31', '2027-02-02T06:00Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due yesterday at 21:30']);
  });

  test('turning them off releases what they held', async () => {
    const { jo, sam } = await quietHome('21:30');
    await remindAt('21:30');
    await jo.send('savePreferences', standardPreferences);
    await remindAt('21:31');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 21:30']);
  });
});
