import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { after, MINUTE } from '../../domain/time/durations';
import { timeAt } from '../../domain/time/zones';
import { followUpsPath } from '../../functions/src/core/followUps';
import { parentAndChild, privateStage, sendAway } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { diaryOf, ledgerOf, occurrenceOf } from '../support/stored';
import { withLateTriggers } from '../support/triggers';

const stage = privateStage();

async function runJobAfter(minutes: number) {
  stage.setTime(after(stage.now, minutes * MINUTE));
  await stage.runJob('finishFollowUps');
}

describe('a queued follow-up', () => {
  async function report() {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('reportMessage', {
      chatHouseholdId: jo.householdId,
      groupId: FAMILY_CHAT_ID,
      messageId: await sam.say('Something rude'),
    });
  }

  test('runs once, though its trigger fires twice at once and again later', async () => {
    const fire = await withLateTriggers(stage, report);
    await Promise.all([fire(), fire()]);
    await fire();
    expect((await stage.inbox()).mail).toHaveLength(1);
  });

  test('leaves no record', async () => {
    const fire = await withLateTriggers(stage, report);
    await fire();
    expect(await stage.database.list(followUpsPath)).toEqual([]);
  });

  test('is run by the job if its trigger is late, and not again by the trigger', async () => {
    const fire = await withLateTriggers(stage, report);
    await runJobAfter(2);
    expect((await stage.inbox()).mail).toHaveLength(1);
    await fire();
    expect((await stage.inbox()).mail).toHaveLength(1);
  });

  test('is run by the job if no trigger ever comes', async () => {
    await withLateTriggers(stage, report);
    await withLateTriggers(stage, () => runJobAfter(2));
    expect((await stage.inbox()).mail).toHaveLength(1);
  });

  test('that keeps failing is tried after pauses that double, up to 16 minutes', async () => {
    captureServerLog();
    const tries: string[] = [];
    stage.server.gateways.mailer.send = () => {
      tries.push(timeAt(stage.now, 'UTC'));
      return Promise.reject(new Error('Outage'));
    };
    await report();
    while (timeAt(stage.now, 'UTC') < '09:46') await runJobAfter(2);
    expect(tries).toEqual(['09:00', '09:02', '09:06', '09:14', '09:30', '09:46']);
  });
});

describe('a new time zone', () => {
  async function movingFamily() {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], { repeat: 'weekly' });
    return {
      sam,
      choreId,
      moveTo: (timeZone: string) =>
        withLateTriggers(stage, () => jo.send('updateHousehold', { timeZone })),
      dueInUtc: async () => timeAt((await occurrenceOf(sam, choreId)).dueAt, 'UTC'),
    };
  }

  test('is answered first, and replanned by the trigger', async () => {
    const { moveTo, dueInUtc } = await movingFamily();
    const replan = await moveTo('America/New_York');
    expect(await dueInUtc()).toBe('18:00');
    await replan();
    expect(await dueInUtc()).toBe('23:00');
  });

  test('keeps a tick that comes before the replanning', async () => {
    const { sam, choreId, moveTo } = await movingFamily();
    const replan = await moveTo('Pacific/Honolulu');
    await sam.tick(choreId);
    await replan();
    expect(await diaryOf(sam, choreId, 1)).toEqual(['2027-02-01 Sam approved']);
    expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
  });

  test('that is corrected ends in the second zone, though the first is replanned last', async () => {
    const { moveTo, dueInUtc } = await movingFamily();
    const [first, second] = [await moveTo('America/New_York'), await moveTo('Europe/Paris')];
    await second();
    await first();
    expect(await dueInUtc()).toBe('17:00');
  });

  test('that is corrected ends in the second zone, though both are replanned at once', async () => {
    const { moveTo, dueInUtc } = await movingFamily();
    const [first, second] = [await moveTo('America/New_York'), await moveTo('Europe/Paris')];
    await Promise.allSettled([first(), second()]);
    // The emulator may abort transactions that collide.
    await runJobAfter(2);
    expect(await dueInUtc()).toBe('17:00');
  });
});

test('days away are planned before the reply, with no help from the trigger', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'weekly' });
  await withLateTriggers(stage, () => sendAway(jo, sam, '2027-02-01', '2027-02-02'));
  expect(await diaryOf(sam, choreId, 1)).toEqual(['2027-02-08 Sam open']);
});
