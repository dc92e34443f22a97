import { HOME_ZONE, Person } from '../../dev/stage/person';
import { addDays } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import * as premiumResources from '../../src/data/resources/premium';
import { Phone } from '../support/phone/phone';
import { parentAndTwoChildren, phoneStage } from '../support/scenes';
import { ledgerOf } from '../support/stored';

const stage = phoneStage();

const MY_WIN = 'You won your challenge, and a bonus of £5.00!';
const SAMS_WIN = 'Sam won a challenge, and a bonus of £5.00!';

/** Sam has one day to do one chore. The stage's clock is left on that day. */
async function challengedFamily(daysAgo = 0) {
  stage.setTime(instantOf(addDays(stage.today, -daysAgo), '00:00', HOME_ZONE));
  const family = await parentAndTwoChildren(stage);
  await family.jo.buyPremium();
  return { ...family, choreId: await challenge(family.jo, family.sam, '5') };
}

/** Returns the chore that wins it. */
async function challenge(parent: Person, child: Person, bonusAmount: string) {
  await parent.send('startChallenge', {
    memberId: child.id,
    targetCount: 1,
    lastDay: stage.today,
    bonusAmount,
    unit: 'money',
  });
  return parent.saveChore([child], { dueTime: '23:59' });
}

test('the winning chore, ticked offline on the last day, wins next morning on both phones', async () => {
  const { jo, sam } = await challengedFamily(1);
  const parents = await Phone.of(jo);
  const phone = await Phone.of(sam);
  phone.wakeAt(instantOf(stage.today, '19:00', HOME_ZONE).toISOString());
  await phone.seeNo('Still to do');
  await phone.see('Feed the cat');
  phone.goOffline();
  await phone.press('Feed the cat, for Sam');

  phone.wakeAt(new Date().toISOString());
  phone.goOnline();
  await phone.see(MY_WIN);
  await parents.see(SAMS_WIN);
  expect(await ledgerOf(sam)).toEqual(['bonus 5.00', 'reward 1.00']);
});

test('on the day after its last, a challenge says that it is still counting', async () => {
  const phone = await Phone.of((await challengedFamily(1)).sam);
  await phone.press('Challenges');
  await phone.see('Counting the last chores');
});

test('a child sees their own win of yesterday, and not a sibling’s', async () => {
  const { jo, sam, mia, choreId } = await challengedFamily(1);
  await sam.tick(choreId);
  await mia.tick(await challenge(jo, mia, '2'));
  const phone = await Phone.of(sam);
  await phone.see(MY_WIN);
  expect(phone.texts().filter((text) => text.includes(' won '))).toEqual([MY_WIN]);
});

test('two days after a win, Today no longer asks for wins', async () => {
  const asked = jest.spyOn(premiumResources, 'recentWinsSource');
  const { jo, sam, choreId } = await challengedFamily(2);
  await sam.tick(choreId);
  await Phone.of(jo);
  expect(asked).not.toHaveBeenCalled();
  asked.mockRestore();
});

test('a bonus is still shown in pounds after the household has changed to euros', async () => {
  const { jo, sam, choreId } = await challengedFamily();
  await sam.tick(choreId);
  await jo.send('recordPayout', { memberId: sam.id, unit: 'money', amount: '6' });
  await jo.send('updateHousehold', { currency: 'EUR' });
  const phone = await Phone.of(jo);
  await phone.see(SAMS_WIN);
  await phone.press('Challenges');
  await phone.see('Bonus £5.00');
});
