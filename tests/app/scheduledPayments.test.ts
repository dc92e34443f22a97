import type { HomeOptions } from '../../dev/stage/stage';
import type { PlanId } from '../../domain/premium/purchase';
import { addDays, weekdayOf } from '../../domain/time/days';
import { before, DAY } from '../../domain/time/durations';
import { formatDay, formatWeekday } from '../../src/i18n/format';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { ledgerOf } from '../support/stored';

const stage = phoneStage();

const inDays = (count: number) => formatDay(addDays(stage.today, count), 'short');

describe('an allowance whose payday is today', () => {
  async function typedIn() {
    const { jo, sam } = await parentAndChild(stage);
    const phone = await Phone.of(jo);
    await phone.press('Wallet', 'Sam', 'Allowance', formatWeekday(weekdayOf(stage.today)));
    await phone.fill({ 'Amount (GBP)': '2,50' });
    return { sam, phone };
  }

  test('waits for next week', async () => {
    const { sam, phone } = await typedIn();
    await phone.press('Save');
    await phone.see(`£2.50 a week. Next: ${inDays(7)}`);
    expect(await ledgerOf(sam)).toEqual([]);
  });

  test('is paid at once if the parent picks today, which the sheet says first', async () => {
    const { phone } = await typedIn();
    await phone.press('Today');
    await phone.see('This is paid as soon as you save.');
    await phone.press('Save');
    await phone.see('+£2.50');
  });

  test('shows that payment when it is opened again, and offers the next two weeks', async () => {
    const { phone } = await typedIn();
    await phone.press('Today', 'Save');
    await phone.see(/^£2.50 a week/);
    await phone.press('Allowance');
    await phone.see(`Last paid: £2.50 on ${inDays(0)}.`);
    expect(await phone.isChecked(inDays(7))).toBe(true);
    expect(await phone.isChecked(inDays(14))).toBe(false);
  });
});

describe('automatic payout', () => {
  async function preferencesOf(options?: HomeOptions) {
    const jo = await stage.createHome(options);
    await jo.buyPremium();
    const phone = await Phone.of(jo);
    await phone.press('Family', 'Settings', 'Advanced');
    await phone.see('Quiet hours');
    return phone;
  }

  /** Sam had 5.00, and the first payday has come, for a family that began some days ago. */
  async function afterPayday(daysAgo: number, planId?: PlanId) {
    stage.setTime(before(new Date(), daysAgo * DAY));
    const { jo, sam } = await parentAndChild(stage);
    await jo.credit(sam, '5');
    await jo.buyPremium(planId);
    await jo.send('savePreferences', { autoPayoutDay: 6 });
    stage.setTime(null);
    await stage.runJob('payOutAutomatically');
    return { jo, sam };
  }

  test('says before it is saved that the first payout lies a week ahead', async () => {
    const phone = await preferencesOf();
    await phone.press(formatWeekday(weekdayOf(stage.today)));
    await phone.see(`The first payout is on ${formatDay(addDays(stage.today, 7), 'long')}.`);
  });

  test('is not offered for points alone', async () => {
    const phone = await preferencesOf({ rewardMode: 'points' });
    expect(phone.shows('Automatic payout')).toBe(false);
  });

  test('stays on show to parent and child until it is handed over', async () => {
    const { jo, sam } = await afterPayday(10);
    const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
    await childs.press('Wallet');
    await childs.see('£5.00 was paid out, and a parent will hand it to you.');
    await parents.press('Wallet', 'Handed over to Sam');
    await parents.seeNo(/To hand over/);
    await childs.seeNo(/will hand it to you/);
  });

  test('says that it has stopped, also once Premium is back, until it is turned on', async () => {
    const { jo } = await afterPayday(50, 'chorelark_premium_monthly');
    await jo.buyPremium();
    const phone = await Phone.of(jo);
    await phone.press('Wallet', 'Turn it on again', 'Saturday', 'Save');
    await phone.see(/^The next automatic payout is on Saturday/);
    await phone.seeNo('Automatic payout stopped when Premium ended.');
  });
});

test('an allowance that a change of currency stopped does not offer its old number', async () => {
  const { jo, sam } = await parentAndChild(stage, { currency: 'JPY' });
  await jo.send('saveAllowance', {
    memberId: sam.id,
    amount: '1000',
    unit: 'money',
    period: 'weekly',
    weekday: 6,
    dayOfMonth: 1,
  });
  await jo.send('updateHousehold', { currency: 'GBP' });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam', 'Allowance');
  expect(await phone.typed('Amount (GBP)')).toBe('');
});

test('an allowance that was saved just after its child became a parent shows in their wallet', async () => {
  const jo = await stage.createHome();
  const teen = await jo.invite('child', 'Teen');
  await jo.send('setRole', { memberId: teen.id, role: 'parent' });
  await jo.send('saveAllowance', {
    memberId: teen.id,
    amount: '5',
    unit: 'money',
    period: 'weekly',
    weekday: 6,
    dayOfMonth: 1,
  });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Teen');
  await phone.see(/^£5.00 a week/);
});
