import { payOut } from '../support/savingScenes';
import { correct, parentAndChild, privateStage } from '../support/scenes';
import { savingsOf } from '../support/stored';

const stage = privateStage();

describe('a goal that takes half of all income', () => {
  async function sharing(fields = {}) {
    const family = await parentAndChild(stage);
    await family.sam.saveGoal(null, { sharePercent: 50, ...fields });
    return family;
  }

  test('takes it from a reward and from a gift', async () => {
    const { jo, sam } = await sharing();
    await sam.tick(await jo.saveChore([sam]));
    await jo.credit(sam, '10');
    expect(await savingsOf(sam)).toEqual(['Bike 5.50']);
  });

  test('stops when it is full', async () => {
    const { jo, sam } = await sharing();
    await jo.credit(sam, '500');
    expect(await savingsOf(sam)).toEqual(['Bike 50.00']);
  });

  test('takes every second single point', async () => {
    const { jo, sam } = await sharing({ unit: 'points' });
    for (const points of ['1', '1', '1']) await jo.credit(sam, points, 'points');
    expect(await savingsOf(sam)).toEqual(['Bike 1']);
  });

  test('lets a debt be paid first', async () => {
    const { jo, sam } = await sharing();
    await jo.credit(sam, '-8');
    await jo.credit(sam, '10');
    expect(await savingsOf(sam)).toEqual(['Bike 2.00']);
  });

  test('takes nothing from a payout that is reversed', async () => {
    const { jo, sam } = await sharing();
    await jo.credit(sam, '10');
    await payOut(jo, sam, '5');
    await correct(jo, sam, { kind: 'payout' });
    expect(await savingsOf(sam)).toEqual(['Bike 5.00']);
  });

  test('gives way to the next goal that takes a share', async () => {
    const { jo, sam } = await sharing();
    await sam.saveGoal(null, { title: 'Kite', sharePercent: 10 });
    await jo.credit(sam, '10');
    expect(await savingsOf(sam)).toEqual(['Bike 0.00', 'Kite 1.00']);
  });
});
