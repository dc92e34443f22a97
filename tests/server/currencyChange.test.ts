import { Person } from '../../dev/stage/person';
import type { HomeOptions } from '../../dev/stage/stage';
import { paths } from '../../domain/paths';
import type { Unit } from '../../domain/wallet/amount';
import { priceClearance } from '../../functions/src/chores/priceClearance';
import { exportHistory } from '../../functions/src/export/exportHistory';
import { getCharts } from '../../functions/src/premium/getCharts';
import { outcomeOf, race } from '../support/outcomes';
import { parentAndChild, privateStage, waitUntil } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { choreOf, itemsOf, ledgerOf, occurrenceOf, storedIn, walletOf } from '../support/stored';
import { format1Family } from '../support/upgradeScenes';

const stage = privateStage();

/** Sam has a daily chore for ¥500. */
async function familyInJapan(options: HomeOptions = {}) {
  const { jo, sam } = await parentAndChild(stage, { currency: 'JPY', ...options });
  return { jo, sam, choreId: await jo.saveChore([sam], { repeat: 'daily', rewardAmount: '500' }) };
}

const toPounds = (parent: Person, keepNumbers?: boolean) =>
  parent.send('updateHousehold', { currency: 'GBP', keepNumbers });

const giveAllowance = (parent: Person, child: Person, unit: Unit) =>
  parent.send('saveAllowance', {
    memberId: child.id,
    amount: '1000',
    unit,
    period: 'weekly',
    weekday: 2,
    dayOfMonth: 1,
  });

async function wishFor(child: Person, ...priceUnits: Unit[]) {
  const listId = await child.saveList({ type: 'wish', ownerMemberId: child.id });
  for (const unit of priceUnits)
    await child.send('addListItem', {
      listId,
      itemId: unit,
      text: 'Kite',
      target: { amount: '900', unit },
    });
  return async () => (await itemsOf(child, listId)).map(({ targetCost }) => targetCost);
}

async function passPayday() {
  stage.setTime('2027-02-02T09:00Z');
  await stage.runJob('payAllowances');
}

describe('clearing the prices', () => {
  test('keeps a goal, which cannot be asked for until it has a price again', async () => {
    const { jo, sam } = await familyInJapan();
    const bike = await sam.saveGoal(null);
    await toPounds(jo);
    expect((await walletOf(sam)).goals).toMatchObject([{ amount: '0.00' }]);
    expect(await outcomeOf(sam.send('askForGoal', bike))).toBe('goalNotFull');
  });

  test('does not make a reward free', async () => {
    const { jo, sam } = await familyInJapan();
    await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '500', unit: 'money' });
    await toPounds(jo);
    expect(await outcomeOf(sam.send('askForReward', { rewardId: 'film' }))).toBe('rewardGone');
  });

  test('reaches unpaid work of every status and day', async () => {
    const { jo, sam, choreId } = await familyInJapan();
    await jo.send('deleteChore', { choreId: await jo.saveChore([sam]) });
    await jo.send('deleteOccurrence', sam.occurrence(choreId, '2027-02-02'));
    await waitUntil(stage, '2027-02-04T09:00Z');
    await toPounds(jo);
    const stored = await storedIn(jo, paths.occurrences);
    expect(new Set(stored.map(({ status, rewardAmount }) => `${status} ${rewardAmount}`))).toEqual(
      new Set(['open 0.00', 'missed 0.00', 'skipped 0.00', 'withdrawn 0.00']),
    );
    expect(await storedIn(jo, paths.chores)).toMatchObject([
      { rewardAmount: '0.00' },
      { rewardAmount: '0.00' },
    ]);
  });

  test('reaches wishes in money alone', async () => {
    const { jo, sam } = await familyInJapan();
    const prices = await wishFor(sam, 'money', 'points');
    await toPounds(jo);
    expect(await prices()).toEqual([null, '900']);
  });

  test('stops a money allowance', async () => {
    const { jo, sam } = await familyInJapan();
    await giveAllowance(jo, sam, 'money');
    await toPounds(jo);
    await passPayday();
    expect(await ledgerOf(sam)).toEqual([]);
  });

  test('leaves chores and allowances in points alone', async () => {
    const { jo, sam } = await familyInJapan();
    const choreId = await jo.saveChore([sam], { rewardAmount: '3', rewardUnit: 'points' });
    await giveAllowance(jo, sam, 'points');
    await toPounds(jo);
    await sam.tick(choreId);
    await passPayday();
    expect(await ledgerOf(sam)).toEqual(['allowance 1000', 'reward 3']);
  });

  test('makes a tick that arrives days later pay nothing, though the chore has a new price', async () => {
    const { jo, sam, choreId } = await familyInJapan();
    await waitUntil(stage, '2027-02-05T09:00Z');
    await toPounds(jo);
    await jo.send('saveChore', { choreId, rewardAmount: '2' });
    await sam.tick(choreId, '2027-02-01');
    await jo.send('reviewChore', { ...sam.occurrence(choreId, '2027-02-01'), verdict: 'approve' });
    expect(await ledgerOf(sam)).toEqual([]);
  });

  test('at the same moment as a tick pays no pounds', async () => {
    const { jo, sam, choreId } = await familyInJapan();
    await race(
      (clientId) => jo.send('updateHousehold', { currency: 'GBP' }, clientId),
      (clientId) => sam.send('tickChore', sam.occurrence(choreId), clientId),
    );
    expect(await storedIn(jo, paths.ledger, { currency: 'GBP' })).toEqual([]);
  });
});

describe('while the clearing is cut off', () => {
  async function cutOff() {
    const family = await familyInJapan();
    captureServerLog();
    jest.spyOn(priceClearance, 'finish').mockRejectedValueOnce(new Error('Cut off'));
    await toPounds(family.jo);
    expect((await choreOf(family.jo, family.choreId)).rewardAmount).toBe('500.00');
    return family;
  }

  test('a tick pays nothing', async () => {
    const { sam, choreId } = await cutOff();
    expect(await sam.tick(choreId)).toMatchObject({ status: 'approved', rewardAmount: '0.00' });
    expect(await ledgerOf(sam)).toEqual([]);
  });

  test('renaming the chore does not bring its price back', async () => {
    const { jo, sam, choreId } = await cutOff();
    await jo.send('saveChore', { choreId, title: 'Feed Tom' });
    expect((await sam.tick(choreId)).rewardAmount).toBe('0.00');
  });

  test('a second change that keeps the numbers does not bring it back', async () => {
    const { jo, sam, choreId } = await cutOff();
    await jo.send('updateHousehold', { currency: 'EUR', keepNumbers: true });
    expect((await sam.tick(choreId)).rewardAmount).toBe('0.00');
  });

  test('the job clears the old prices, and spares one that was set since', async () => {
    const { jo, sam, choreId } = await cutOff();
    const newId = await jo.saveChore([sam], { rewardAmount: '2' });
    stage.setTime('2027-02-01T09:05Z');
    await stage.runJob('finishFollowUps');
    expect((await occurrenceOf(sam, choreId)).rewardAmount).toBe('0.00');
    expect((await sam.tick(newId)).rewardAmount).toBe('2.00');
  });
});

test('keeping the numbers carries chores, allowances and wishes into the new currency', async () => {
  const { jo, sam, choreId } = await familyInJapan();
  const prices = await wishFor(sam, 'money');
  await giveAllowance(jo, sam, 'money');
  await toPounds(jo, true);
  await sam.tick(choreId);
  await passPayday();
  expect(await ledgerOf(sam)).toEqual(['allowance 1000.00', 'reward 500.00']);
  expect(await prices()).toEqual(['900.00']);
});

describe('history', () => {
  /** Sam earns ¥500 on Monday and Tuesday and is paid out. Later on Tuesday he earns £2. */
  async function withBothCurrencies() {
    const { jo, sam, choreId } = await familyInJapan();
    await jo.buyPremium();
    await sam.tick(choreId);
    stage.setTime('2027-02-02T09:00Z');
    await sam.tick(choreId);
    await payOut(jo, sam, '1000');
    await toPounds(jo);
    await sam.tick(await jo.saveChore([sam], { rewardAmount: '2', dueTime: '19:00' }));
    return { jo, sam };
  }
  const payOut = (parent: Person, child: Person, amount: string) =>
    parent.send('recordPayout', { memberId: child.id, unit: 'money', amount });
  const thisWeekOf = async (child: Person) => (await child.call(getCharts)).lines[0].figures.at(-1);

  test('the export gives each chore the currency that it was paid in', async () => {
    const { jo } = await withBothCurrencies();
    const { csv } = await jo.call(exportHistory, { kind: 'chores' });
    expect(csv.match(/\d+,"[A-Z]{3}"/g)).toEqual(['500,"JPY"', '500,"JPY"', '2,"GBP"']);
  });

  test('charts count all of the work, and only the pounds', async () => {
    const { sam } = await withBothCurrencies();
    expect(await thisWeekOf(sam)).toMatchObject({ done: 3, money: '2.00' });
  });

  test('charts show the days in yen again after a change back', async () => {
    const { jo, sam } = await withBothCurrencies();
    await payOut(jo, sam, '2');
    await jo.send('updateHousehold', { currency: 'JPY' });
    expect(await thisWeekOf(sam)).toMatchObject({ money: '500.00' });
  });

  test('charts count the first pounds when the new zone turns today back', async () => {
    stage.setTime('2027-02-02T20:00Z');
    const { jo, sam } = await familyInJapan({ timeZone: 'Asia/Tokyo' });
    await jo.buyPremium();
    await jo.send('updateHousehold', { currency: 'GBP', timeZone: 'Europe/London' });
    await sam.tick(await jo.saveChore([sam], { rewardAmount: '2' }));
    expect(await thisWeekOf(sam)).toMatchObject({ money: '2.00' });
  });

  test('work that the first release paid takes its currency from the ledger', async () => {
    const { jo } = await format1Family(stage);
    const [inYen] = await storedIn(jo, paths.ledger, { kind: 'reward' });
    await stage.database
      .collection(paths.ledger(jo.householdId))
      .doc(inYen.id)
      .update({ currency: 'JPY' });
    await stage.runJob('upgradeData');
    const paid = await storedIn(jo, paths.occurrences, { status: 'approved' });
    expect(paid.filter(({ paidIn }) => paidIn !== 'GBP')).toMatchObject([
      { id: inYen.refId, paidIn: 'JPY' },
    ]);
  });
});
