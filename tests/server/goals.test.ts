import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { outcomeOf, race } from '../support/outcomes';
import { payOut, samWith } from '../support/savingScenes';
import { parentAndChild, privateStage } from '../support/scenes';
import { balanceOf, ledgerOf, savingsOf, storedIn } from '../support/stored';

const stage = privateStage();

describe('with 40.00 of 60.00 put aside for a bike of 50.00', () => {
  async function saving() {
    const family = await samWith(stage, '60');
    return { ...family, bike: await family.sam.saveGoal('40') };
  }

  test('the balance and the ledger are as before', async () => {
    const { sam } = await saving();
    expect(await balanceOf(sam)).toBe('60.00');
    expect(await ledgerOf(sam)).toEqual(['manual 60.00']);
  });

  test('a payout takes only what is free', async () => {
    const { jo, sam } = await saving();
    expect(await payOut(jo, sam, '20.01')).toBe('balanceSaved');
    expect(await payOut(jo, sam, '20')).toBe('done');
  });

  test('so does the automatic payout', async () => {
    const { jo, sam } = await saving();
    await jo.buyPremium();
    await jo.send('savePreferences', { autoPayoutDay: 6 });
    stage.setTime('2027-02-06T09:30Z');
    await stage.runJob('payOutAutomatically');
    expect(await ledgerOf(sam)).toEqual(['manual 60.00', 'payout -20.00']);
  });

  test('a reward cannot be paid from savings', async () => {
    const { jo, sam } = await saving();
    await jo.send('saveReward', { rewardId: 'zoo', title: 'Zoo', amount: '25', unit: 'money' });
    expect(await outcomeOf(sam.send('askForReward', { rewardId: 'zoo' }))).toBe('balanceSaved');
  });

  test('nor can it once a debit has come between the request and its approval', async () => {
    const { jo, sam } = await saving();
    await jo.send('saveReward', { rewardId: 'zoo', title: 'Zoo', amount: '20', unit: 'money' });
    const request = await sam.send('askForReward', { rewardId: 'zoo' });
    await jo.credit(sam, '-5');
    expect(await outcomeOf(jo.send('reviewRequest', { ...request, verdict: 'approve' }))).toBe(
      'balanceSaved',
    );
  });

  test('the same money cannot fill a second goal', async () => {
    const { sam } = await saving();
    expect(await outcomeOf(sam.saveGoal('45', { amount: '45' }))).toBe('balanceSaved');
  });

  test.each([
    ['10.01', 'moreThanGoalNeeds'],
    ['-40.01', 'moreThanGoalHolds'],
    ['0', 'amountZero'],
    ['1,500', 'amountAmbiguous'],
    [' £2,5', 'done'],
  ])('putting “%s” aside is %s', async (amount, outcome) => {
    const { sam, bike } = await saving();
    expect(await outcomeOf(sam.send('putAside', { ...bike, amount }))).toBe(outcome);
  });

  test('of putting the rest aside and paying it out at once, one succeeds', async () => {
    const { jo, sam, bike } = await saving();
    const outcomes = await race(
      (id) => sam.send('putAside', { ...bike, amount: '10' }, id),
      (id) => jo.send('recordPayout', { memberId: sam.id, unit: 'money', amount: '20' }, id),
    );
    expect(outcomes).toEqual(['balanceSaved', 'done']);
  });

  test.each<[string, (scene: Awaited<ReturnType<typeof saving>>) => Promise<unknown>]>([
    ['taking it out', ({ sam, bike }) => sam.send('putAside', { ...bike, amount: '-40' })],
    ['deleting the goal', ({ sam, bike }) => sam.send('deleteGoal', bike)],
    [
      'pricing it in points',
      ({ sam, bike }) => sam.send('saveGoal', { ...bike, amount: '9', unit: 'points' }),
    ],
    ['removing the child', ({ jo, sam }) => jo.send('removeMember', { memberId: sam.id })],
  ])('%s frees it', async (_name, free) => {
    const scene = await saving();
    await free(scene);
    expect(await payOut(scene.jo, scene.sam, '60')).toBe('done');
  });

  test('a lower price frees what no longer fits', async () => {
    const { sam, bike } = await saving();
    await sam.send('saveGoal', { ...bike, amount: '30' });
    expect(await savingsOf(sam)).toEqual(['Bike 30.00']);
  });

  test('a sibling cannot take the goal over', async () => {
    const { mia, bike } = await saving();
    expect(await outcomeOf(mia.saveGoal(null, bike))).toBe('notPermitted');
  });

  test.each([
    ['-10', ['Bike 40.00', 'Kite 10.00']],
    ['-14', ['Bike 40.00', 'Kite 6.00']],
    ['-25', ['Bike 35.00', 'Kite 0.00']],
    ['-70', ['Bike 0.00', 'Kite 0.00']],
  ])('and 10.00 for a kite, a debit of %s leaves %j', async (debit, savings) => {
    const { jo, sam } = await saving();
    await sam.saveGoal('10', { title: 'Kite' });
    await jo.credit(sam, debit);
    expect(await savingsOf(sam)).toEqual(savings);
  });

  test('it cannot be asked for yet', async () => {
    const { sam, bike } = await saving();
    expect(await outcomeOf(sam.send('askForGoal', bike))).toBe('goalNotFull');
  });
});

test('an eleventh goal is refused', async () => {
  const { sam } = await parentAndChild(stage);
  for (const index of range(10)) await sam.saveGoal(null, { title: `Goal ${index}` });
  expect(await outcomeOf(sam.saveGoal(null))).toBe('goalLimit');
});

describe('a full goal that is asked for', () => {
  async function asked() {
    const family = await samWith(stage, '60');
    const bike = await family.sam.saveGoal('50');
    return { ...family, bike, request: await family.sam.send('askForGoal', bike) };
  }

  test('holds nothing more', async () => {
    const { jo, sam } = await asked();
    expect(await payOut(jo, sam, '10')).toBe('done');
  });

  test('is locked until it is declined', async () => {
    const { jo, sam, bike, request } = await asked();
    const takeOut = () => outcomeOf(sam.send('putAside', { ...bike, amount: '-1' }));
    expect(await takeOut()).toBe('goalLocked');
    await jo.send('reviewRequest', { ...request, verdict: 'reject' });
    expect(await takeOut()).toBe('done');
  });

  test('keeps its price', async () => {
    const { sam, bike } = await asked();
    expect(await outcomeOf(sam.send('saveGoal', { ...bike, amount: '5' }))).toBe('goalLocked');
  });

  test('is paid from its own savings, and leaves a newer goal alone', async () => {
    const { jo, sam, request } = await asked();
    await sam.saveGoal('10', { title: 'Kite' });
    await jo.send('reviewRequest', { ...request, verdict: 'approve' });
    expect(await savingsOf(sam)).toEqual(['Kite 10.00']);
    expect(await balanceOf(sam)).toBe('10.00');
  });

  test('is withdrawn by a debit that reaches into it', async () => {
    const { jo, sam } = await asked();
    await jo.credit(sam, '-11');
    expect(await storedIn(sam, paths.spendRequests)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('is withdrawn when it is deleted', async () => {
    const { jo, sam, bike } = await asked();
    await jo.send('deleteGoal', bike);
    expect(await storedIn(sam, paths.spendRequests)).toMatchObject([{ status: 'withdrawn' }]);
  });
});
