import { parentAndChild, privateStage } from '../support/scenes';
import { balanceOf } from '../support/stored';

const stage = privateStage();

test('chores and allowances keep their unit when the household switches to points', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam]);
  await jo.send('saveAllowance', {
    memberId: sam.id,
    amount: '5',
    unit: 'money',
    period: 'weekly',
    weekday: 2,
    dayOfMonth: 1,
  });
  await jo.send('updateHousehold', { rewardMode: 'points' });
  await sam.tick(choreId);
  stage.setTime('2027-02-02T09:00Z');
  await stage.runJob('payAllowances');
  expect(await balanceOf(sam)).toBe('6.00');
});
