import { Person } from '../../dev/stage/person';
import { outcomeOf } from '../support/outcomes';
import { allow, familyOfFour, parentAndChild, privateStage } from '../support/scenes';

const stage = privateStage();

const familyInJapan = () => parentAndChild(stage, { currency: 'JPY' });
const toPounds = (parent: Person, keepNumbers = false) =>
  outcomeOf(parent.send('updateHousehold', { currency: 'GBP', keepNumbers }));

describe.each([
  ['money', true],
  ['points', false],
] as const)('in %s', (unit, isRefused) => {
  test('work that waits for approval', async () => {
    const { jo, sam } = await familyInJapan();
    await sam.tick(
      await jo.saveChore([sam], { rewardAmount: '500', rewardUnit: unit, requiresApproval: true }),
    );
    expect(await toPounds(jo)).toBe(isRefused ? 'currencyWorkWaiting' : 'done');
  });

  test('an allowance that is due, which the job has not paid yet', async () => {
    const { jo, sam } = await familyInJapan();
    await jo.send('saveAllowance', {
      memberId: sam.id,
      amount: '1000',
      unit,
      period: 'weekly',
      weekday: 2,
      dayOfMonth: 1,
    });
    stage.setTime('2027-02-02T00:05Z');
    expect(await toPounds(jo)).toBe(isRefused ? 'currencyAllowanceDue' : 'done');
  });

  test('a running challenge', async () => {
    const { jo, sam } = await familyInJapan();
    await jo.buyPremium();
    await jo.send('startChallenge', {
      memberId: sam.id,
      targetCount: 3,
      lastDay: '2027-02-07',
      bonusAmount: '500',
      unit,
    });
    expect(await toPounds(jo)).toBe(isRefused ? 'currencyChallengeRunning' : 'done');
  });

  test('a request that waits, though a debit has emptied the wallet', async () => {
    const { jo, sam } = await familyInJapan();
    await jo.credit(sam, '500', unit);
    await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '500', unit });
    await sam.send('askForReward', { rewardId: 'film' });
    await jo.credit(sam, '-500', unit);
    expect(await toPounds(jo)).toBe(isRefused ? 'currencyRequestWaiting' : 'done');
  });

  test('a debt, even if the numbers are kept', async () => {
    const { jo, sam } = await familyInJapan();
    await jo.credit(sam, '-500', unit);
    expect(await toPounds(jo, true)).toBe(isRefused ? 'currencyInUse' : 'done');
  });
});

test('waiting work that pays nothing is no obstacle', async () => {
  const { jo, sam } = await familyInJapan();
  await sam.tick(await jo.saveChore([sam], { rewardAmount: '0', requiresApproval: true }));
  expect(await toPounds(jo)).toBe('done');
});

test('a parent who may not edit wallets cannot change the currency', async () => {
  const { jo, alex } = await familyOfFour(stage, { currency: 'JPY' });
  await allow(jo, alex, 'editWallet', false);
  expect(await toPounds(alex, true)).toBe('notPermitted');
});
