import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import type { Unit } from '../../domain/wallet/amount';
import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage } from '../support/scenes';
import { savingsOf, storedIn, walletOf } from '../support/stored';

const stage = privateStage();

async function runAt(time: string) {
  stage.setTime(time);
  await stage.runJob('payInterest');
}

/** Sam has had this much put aside since January, at 2.5% a month. */
async function savingSinceJanuary(saved: string, unit: Unit = 'money') {
  stage.setTime('2027-01-20T09:00Z');
  const { jo, sam } = await parentAndChild(stage);
  await jo.credit(sam, '200', unit);
  const goal = await sam.saveGoal(saved, { amount: '500', unit, sharePercent: 100 });
  await jo.send('setInterest', { memberId: sam.id, percent: '2,5 %' });
  const putAsideAt = (time: string, amount: string) => {
    stage.setTime(time);
    return sam.send('putAside', { ...goal, amount });
  };
  return { jo, sam, putAsideAt };
}

async function interestOf(child: Person) {
  return (await storedIn(child, paths.ledger, { kind: 'interest' }))
    .map(({ refId, amount }) => `${refId} ${amount}`)
    .sort();
}

test('40.00 all month and 100.00 more on its last day earn 1.00, once', async () => {
  const { sam, putAsideAt } = await savingSinceJanuary('40');
  await putAsideAt('2027-02-28T20:00Z', '100');
  await runAt('2027-03-01T00:00Z');
  await runAt('2027-03-01T01:00Z');
  expect(await interestOf(sam)).toEqual(['2027-02-01 1.00']);
});

test('interest is free, even if a goal takes all income', async () => {
  const { sam } = await savingSinceJanuary('40');
  await runAt('2027-03-01T00:00Z');
  expect(await savingsOf(sam)).toEqual(['Bike 40.00']);
});

test('what is taken out for a minute earns nothing that month', async () => {
  const { sam, putAsideAt } = await savingSinceJanuary('40');
  await putAsideAt('2027-02-10T10:00Z', '-20');
  await putAsideAt('2027-02-10T10:01Z', '20');
  await runAt('2027-04-01T00:00Z');
  expect(await interestOf(sam)).toEqual(['2027-02-01 0.50', '2027-03-01 1.00']);
});

test('taking it all out on the 1st, before the job has run, loses no interest', async () => {
  const { sam, putAsideAt } = await savingSinceJanuary('40');
  await putAsideAt('2027-03-01T00:10Z', '-40');
  await runAt('2027-03-01T00:30Z');
  expect(await interestOf(sam)).toEqual(['2027-02-01 1.00']);
});

test.each([
  ['0.20', 'money', ['2027-02-01 0.01']],
  ['0.19', 'money', []],
  ['100', 'points', ['2027-02-01 3']],
] as const)('on %s in %s it is rounded half up', async (saved, unit, paid) => {
  const { sam } = await savingSinceJanuary(saved, unit);
  await runAt('2027-03-01T00:00Z');
  expect(await interestOf(sam)).toEqual(paid);
});

test('a new zone that turns the month back does not pay it again', async () => {
  const { jo, sam } = await savingSinceJanuary('40');
  await runAt('2027-03-01T00:30Z');
  await jo.send('updateHousehold', { timeZone: 'America/New_York' });
  await jo.credit(sam, '1');
  await runAt('2027-03-01T09:00Z');
  await jo.credit(sam, '1');
  expect(await interestOf(sam)).toEqual(['2027-02-01 1.00']);
});

test('a removed child earns none', async () => {
  const { jo, sam } = await savingSinceJanuary('40');
  stage.setTime('2027-02-20T09:00Z');
  await jo.send('removeMember', { memberId: sam.id });
  await runAt('2027-04-01T09:00Z');
  expect(await interestOf(sam)).toEqual([]);
});

test.each(['2.5', '2,50%', '%2,5', '２．５％', '٢٫٥٪'])('%s is a rate of 2.5', async (percent) => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.send('setInterest', { memberId: sam.id, percent });
  expect((await walletOf(sam)).interestPercent).toBe('2.5');
});

test.each(['101', '-1', 'lots', '1.234', '£2', '2%5'])('%s is no rate', async (percent) => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(jo.send('setInterest', { memberId: sam.id, percent }))).toBe(
    'notAPercentage',
  );
});
