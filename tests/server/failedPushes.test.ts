import type { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { deviceTokenId } from '../../domain/reminders/notification';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { followUpsPath } from '../../functions/src/core/followUps';
import { eventually } from '../support/eventually';
import { tracesOf } from '../support/livedInHome';
import { DUE_AT_SIX, keepQuiet, runnerOf } from '../support/reminderScenes';
import { givePhone, parentAndChild, privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { switchTo } from '../support/signIns';
import { pushesTo } from '../support/stored';
import { withLateTriggers } from '../support/triggers';

const stage = privateStage();

const SUBMITTED = 'Sam finished a chore / Feed the cat is waiting for your approval';

const runJobsAt = runnerOf(stage, ['sendReminders', 'finishFollowUps']);

async function whileAppleIsDown<Result>(act: () => Promise<Result>) {
  const { pushSenders } = stage.server.gateways;
  const { ios } = pushSenders;
  const log = captureServerLog();
  pushSenders.ios = { send: () => Promise.reject(new Error('Outage')) };
  const result = await act();
  pushSenders.ios = ios;
  expect(log).toContain('A push was not sent');
  return result;
}

async function giveAndroidPhone(person: Person) {
  await stage.database
    .collection(paths.deviceTokens(person.householdId))
    .doc(deviceTokenId(person.id, await givePhone(person, 'android')))
    .update({ platform: 'android' });
}

/** It is 18:00, when Sam's chore and its reminder are due. Both have an iPhone. */
async function familyAtSix() {
  const { jo, sam } = await parentAndChild(stage);
  const [endpointId] = await Promise.all([givePhone(jo), givePhone(sam)]);
  const choreId = await jo.saveChore([sam], { requiresApproval: true, reminderOffsetsMin: [0] });
  stage.setTime('2027-02-01T18:00Z');
  return { jo, sam, choreId, endpointId, work: sam.occurrence(choreId) };
}

test('a service that hangs holds up neither the reply nor the other platform', async () => {
  const { jo, sam, choreId } = await familyAtSix();
  await giveAndroidPhone(jo);
  let answer = (_delivery: 'sent') => {};
  const hanging = new Promise<'sent'>((resolve) => (answer = resolve));
  stage.server.gateways.pushSenders.ios = { send: () => hanging };

  const fire = await withLateTriggers(stage, () => sam.tick(choreId));
  const firing = fire();
  await eventually(async () => expect(await pushesTo(jo, 'android')).toEqual([SUBMITTED]));
  answer('sent');
  await firing;
});

test('a push whose trigger comes an hour late is dropped', async () => {
  const { jo, sam, choreId } = await familyAtSix();
  const fire = await withLateTriggers(stage, () => sam.tick(choreId));
  stage.setTime('2027-02-01T19:00Z');
  await fire();
  expect(await pushesTo(jo)).toEqual([]);
  expect(await stage.database.list(followUpsPath)).toEqual([]);
});

describe('a tick’s push that failed', () => {
  async function failed() {
    const family = await familyAtSix();
    await giveAndroidPhone(family.jo);
    await whileAppleIsDown(() => family.sam.tick(family.choreId));
    return family;
  }

  test('reaches each phone once, though its second try fails too', async () => {
    const { jo } = await failed();
    await whileAppleIsDown(() => runJobsAt('18:02'));
    await runJobsAt('18:06', '18:14');
    expect(await pushesTo(jo)).toEqual([SUBMITTED]);
    expect(await pushesTo(jo, 'android')).toEqual([SUBMITTED]);
  });

  test('is dropped once the work is approved, though other work waits', async () => {
    const { jo, sam, work } = await failed();
    await jo.send('reviewChore', { ...work, verdict: 'approve' });
    await sam.tick(await jo.saveChore([sam], { title: 'Piano', requiresApproval: true }));
    await runJobsAt('18:02');
    expect(await pushesTo(jo)).toEqual([expect.stringContaining('Piano')]);
  });

  test('does not reach a phone that has been handed to a child', async () => {
    const { jo, sam, endpointId } = await failed();
    await jo.send('setPin', { memberId: jo.id, pin: '9999' });
    await switchTo(jo.signIn, sam, '1234', endpointId);
    await runJobsAt('18:02');
    expect(await pushesTo(jo)).toEqual([]);
  });

  test('is erased with the child', async () => {
    const { jo, sam } = await failed();
    await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
    expect(await stage.database.list(followUpsPath)).toEqual([]);
  });
});

describe('a reminder that failed', () => {
  async function failed() {
    const family = await familyAtSix();
    await whileAppleIsDown(() => runJobsAt('18:00'));
    return family;
  }

  test('is sent once, two minutes later', async () => {
    const { sam } = await failed();
    await runJobsAt('18:01');
    expect(await pushesTo(sam)).toEqual([]);
    await runJobsAt('18:02');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
    await runJobsAt('18:10');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
  });

  test('is not sent when the outage ends at three in the morning', async () => {
    const { sam } = await failed();
    await whileAppleIsDown(() => runJobsAt('18:59'));
    await runJobsAt('2027-02-02T03:00Z');
    expect(await pushesTo(sam)).toEqual([]);
  });

  test.each<[string, (family: Awaited<ReturnType<typeof failed>>) => Promise<unknown>]>([
    ['its chore is ticked', ({ sam, choreId }) => sam.tick(choreId)],
    ['its chore is deleted', ({ jo, choreId }) => jo.send('deleteChore', { choreId })],
    [
      'its chore is put off',
      ({ jo, choreId }) => jo.send('saveChore', { choreId, dueTime: '20:00' }),
    ],
    ['the child is removed', ({ jo, sam }) => jo.send('removeMember', { memberId: sam.id })],
    [
      'reminders are turned off',
      ({ sam }) => sam.send('setNotification', { kind: 'reminders', isOn: false }),
    ],
  ])('is dropped once %s', async (_change, change) => {
    const family = await failed();
    await change(family);
    await runJobsAt('18:02');
    expect(await pushesTo(family.sam)).toEqual([]);
  });

  test('waits out quiet hours that have begun', async () => {
    const { jo, sam } = await failed();
    await keepQuiet(jo, '18:01', '07:00');
    await runJobsAt('18:02', '2027-02-02T06:59Z');
    expect(await pushesTo(sam)).toEqual([]);
    await runJobsAt('2027-02-02T07:00Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due yesterday at 18:00']);
  });

  test('is not held for a phone that it has reached', async () => {
    const { jo, sam } = await familyAtSix();
    const mia = await jo.addChild('Mia');
    await giveAndroidPhone(mia);
    await jo.saveChore([mia], { dueTime: '18:01', reminderOffsetsMin: [0] });
    await keepQuiet(jo, '18:02', '07:00');
    await whileAppleIsDown(() => runJobsAt('18:01'));
    await runJobsAt('18:03', '2027-02-02T07:00Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due yesterday at 18:00']);
    expect(await pushesTo(mia, 'android')).toEqual(['Feed the cat / Due today at 18:01']);
  });

  test('is erased with the household', async () => {
    const { jo } = await failed();
    await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
    expect(await tracesOf(stage, jo.householdId)).toEqual([]);
  });
});

describe('a nudge that failed', () => {
  async function failed() {
    const family = await familyAtSix();
    await runJobsAt('18:00');
    await whileAppleIsDown(() => family.jo.send('nudge', family.work));
    return family;
  }

  test('is tried again', async () => {
    const { sam } = await failed();
    await runJobsAt('18:02');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX, expect.stringContaining('nudge from Jo')]);
  });

  test('is dropped once its chore is ticked', async () => {
    const { sam, choreId } = await failed();
    await sam.tick(choreId);
    await runJobsAt('18:02');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
  });

  test('is dropped once quiet hours have begun', async () => {
    const { jo, sam } = await failed();
    await keepQuiet(jo, '18:01', '07:00');
    await runJobsAt('18:02');
    expect(await pushesTo(sam)).toEqual([DUE_AT_SIX]);
  });
});

test('“Try again” is dropped once the child has tried again', async () => {
  const { jo, sam, choreId, work } = await familyAtSix();
  await sam.tick(choreId);
  await whileAppleIsDown(() => jo.send('reviewChore', { ...work, verdict: 'reject' }));
  await sam.tick(choreId);
  await runJobsAt('18:02');
  expect(await pushesTo(sam)).toEqual([]);
});

test('a request’s push is dropped once the request is answered', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await Promise.all([givePhone(jo), jo.credit(sam, '5')]);
  await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '1', unit: 'money' });
  const request = await whileAppleIsDown(() => sam.send('askForReward', { rewardId: 'film' }));
  await jo.send('reviewRequest', { ...request, verdict: 'approve' });
  await runJobsAt('09:02');
  expect(await pushesTo(jo)).toEqual([]);
});

test('news that a wish was bought does not follow the news that it is back', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const wish = { listId: await sam.saveList({ type: 'wish' }), itemId: 'kite' };
  await Promise.all([givePhone(jo), sam.send('addListItem', { ...wish, text: 'A kite' })]);
  await jo.send('claimWish', wish);
  await whileAppleIsDown(() => sam.send('editListItem', { ...wish, done: true }));
  await sam.send('editListItem', { ...wish, done: false });
  expect(await pushesTo(jo)).toHaveLength(1);
  await runJobsAt('09:02');
  expect(await pushesTo(jo)).toHaveLength(1);
});

describe('a message’s push that failed', () => {
  async function failed() {
    const { jo, sam } = await parentAndChild(stage);
    await givePhone(sam);
    await jo.send('saveChatGroup', { groupId: 'ours', name: 'Ours', memberIds: [sam.id] });
    await whileAppleIsDown(() => jo.say('Dinner!', 'ours'));
    return { jo, sam };
  }

  test('is tried again', async () => {
    const { sam } = await failed();
    await runJobsAt('09:02');
    expect(await pushesTo(sam)).toEqual(['Jo in Ours / Dinner!']);
  });

  test('is dropped after 15 minutes', async () => {
    const { sam } = await failed();
    await runJobsAt('09:15');
    expect(await pushesTo(sam)).toEqual([]);
  });

  test('does not reach someone who has been taken out of the chat', async () => {
    const { jo, sam } = await failed();
    await jo.send('saveChatGroup', { groupId: 'ours', memberIds: [] });
    await runJobsAt('09:02');
    expect(await pushesTo(sam)).toEqual([]);
  });
});
