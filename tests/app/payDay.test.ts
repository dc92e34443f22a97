import { HOME_ZONE } from '../../dev/stage/person';
import { addDays, weekdayOf } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { Phone } from '../support/phone/phone';
import { parentAndTwoChildren, phoneStage } from '../support/scenes';
import { ledgerOf } from '../support/stored';

const stage = phoneStage();

/** The week began three days ago. Sam fed the cat on its first day only, and has put 1.00 aside. */
async function weekSoFar() {
  stage.setTime(instantOf(addDays(stage.today, -3), '12:00', HOME_ZONE));
  const family = await parentAndTwoChildren(stage, { weekStart: weekdayOf(stage.today) });
  const { jo, sam } = family;
  await sam.tick(await jo.saveChore([sam], { repeat: 'daily', rewardAmount: '8.40' }));
  await sam.saveGoal('1');
  stage.setTime(null);
  return family;
}

test('pay-day shows what was done, missed, earned and saved', async () => {
  const phone = await Phone.of((await weekSoFar()).jo);
  await phone.press('Wallet', 'Pay-day');
  await phone.see('Feed the cat × 2');
  expect(
    ['Done: 1', 'Missed: 2', 'Earned: £8.40', 'Saved: £1.00'].filter(
      (label) => !phone.offers(label),
    ),
  ).toEqual([]);
});

test('two taps pay what is free', async () => {
  const { jo, sam } = await weekSoFar();
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Pay-day', 'Pay £7.40 to Sam');
  await phone.answer('Pay out');
  await phone.see('£7.40 paid out to Sam.');
  expect(await ledgerOf(sam)).toEqual(['payout -7.40', 'reward 8.40']);
});

test('last week has none of this week’s work', async () => {
  const phone = await Phone.of((await weekSoFar()).sam);
  await phone.press('Wallet', 'My week', 'Last week');
  await phone.control('Done: 0');
  expect(phone.offers('Missed: 0')).toBe(true);
});

test('a child sees their own week alone, and cannot pay it', async () => {
  const phone = await Phone.of((await weekSoFar()).sam);
  await phone.press('Wallet', 'My week');
  await phone.control('Earned: £8.40');
  expect(phone.shows(/^Mia$|^Pay /)).toBe(false);
});
