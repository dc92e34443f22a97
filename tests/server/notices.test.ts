import { paths } from '../../domain/paths';
import { deviceTokenId } from '../../domain/reminders/notification';
import { claimDeviceToken } from '../../functions/src/push/claimDeviceToken';
import { outcomeOf } from '../support/outcomes';
import { allow, familyOfFour, givePhone, privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

async function familyWithPhones() {
  const family = await familyOfFour(stage);
  for (const person of Object.values(family)) await givePhone(person);
  const choreId = await family.jo.saveChore([family.sam], { requiresApproval: true });
  return { ...family, work: family.sam.occurrence(choreId) };
}

test('only those who may approve are told of submitted work', async () => {
  const { jo, alex, sam, mia, work } = await familyWithPhones();
  await allow(jo, alex, 'approve', false);
  await sam.send('tickChore', work);
  expect(await pushesTo(jo)).toEqual([
    'Sam finished a chore / Feed the cat is waiting for your approval',
  ]);
  expect(await pushesTo(alex)).toEqual([]);
  expect(await pushesTo(mia)).toEqual([]);
});

test.each([
  ['approve', 'Approved: Feed the cat / Well done! You earned £1.00.'],
  ['reject', 'Try again: Feed the cat / Water too'],
] as const)('the assignee is told of the verdict “%s”', async (verdict, message) => {
  const { jo, sam, work } = await familyWithPhones();
  await sam.send('tickChore', work);
  await jo.send('reviewChore', { ...work, verdict, note: 'Water too' });
  expect(await pushesTo(sam)).toEqual([message]);
});

test('a failed push does not fail the tick behind it', async () => {
  const { sam, work } = await familyWithPhones();
  const log = captureServerLog();
  stage.server.gateways.pushSenders.ios = { send: () => Promise.reject(new Error('Outage')) };
  expect(await sam.send('tickChore', work)).toMatchObject({ status: 'submitted' });
  expect(log).toContain('A push was not sent');
});

describe('a message', () => {
  async function familyWhereMiaMuted() {
    const family = await familyWithPhones();
    await family.mia.send('setNotification', { kind: 'messages', isOn: false });
    return family;
  }

  test('is told to the group', async () => {
    const { jo, sam } = await familyWhereMiaMuted();
    await jo.say('Dinner!');
    expect(await pushesTo(sam)).toEqual(['Jo in Everyone / Dinner!']);
  });

  test('is not told to its author', async () => {
    const { jo } = await familyWithPhones();
    await jo.say('Dinner!');
    expect(await pushesTo(jo)).toEqual([]);
  });

  test('is not told to someone who muted messages', async () => {
    const { jo, mia } = await familyWhereMiaMuted();
    await jo.say('Dinner!');
    expect(await pushesTo(mia)).toEqual([]);
  });
});

test('a chore is nudged at most once an hour, by whichever parent', async () => {
  const { jo, alex, sam, work } = await familyWithPhones();
  await jo.send('nudge', work);
  stage.setTime('2027-02-01T09:59Z');
  expect(await outcomeOf(alex.send('nudge', work))).toBe('nudgedRecently');
  stage.setTime('2027-02-01T10:00Z');
  await alex.send('nudge', work);
  expect(await pushesTo(sam)).toEqual([
    'Sam: Feed the cat / A friendly nudge from Jo',
    'Sam: Feed the cat / A friendly nudge from Alex',
  ]);
});

test('a phone’s next user takes its token from whoever left it behind', async () => {
  const [seller, buyer] = [await stage.createHome(), await stage.createHome()];
  await givePhone(seller, 'same');
  await givePhone(buyer, 'same');
  await claimDeviceToken(stage.run, {
    householdId: buyer.householdId,
    tokenId: deviceTokenId(buyer.id, 'same'),
  });
  expect(await storedIn(seller, paths.deviceTokens)).toHaveLength(0);
  expect(await storedIn(buyer, paths.deviceTokens)).toHaveLength(1);
});
