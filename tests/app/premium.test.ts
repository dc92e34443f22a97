import { Person } from '../../dev/stage/person';
import { isPremium } from '../../domain/family/household';
import { paths } from '../../domain/paths';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, fillWithChores, parentAndChild, phoneStage } from '../support/scenes';
import { householdOf, storedIn } from '../support/stored';

const stage = phoneStage();

async function openPaywall(person: Person) {
  const phone = await Phone.of(person);
  await phone.press('Challenges', 'See Premium');
  return phone;
}

test('after buying, the chore that was being typed is still there and can be saved', async () => {
  const jo = await stage.createHome();
  await fillWithChores(jo, 15);
  const phone = await Phone.of(jo);
  await phone.press('Add chore');
  await phone.fill({ Title: 'The sixteenth' });
  await phone.press('Save', '£3.99 a month', 'Subscribe', 'Save');
  await phone.see('The sixteenth');
  expect(await storedIn(jo, paths.chores)).toHaveLength(16);
});

test('the fourth list opens the Paywall, where a co-parent is pointed to the owner', async () => {
  const { jo, alex } = await familyOfFour(stage);
  for (const name of ['One', 'Two', 'Three']) await jo.saveList({ name });
  const phone = await Phone.of(alex);
  await phone.press('Lists', 'New list');
  await phone.fill({ Name: 'Four' });
  await phone.press('Save');
  await phone.see(/^Jo owns this household/);
  expect(phone.offers('Subscribe')).toBe(false);
});

test('a child sees no prices', async () => {
  const phone = await openPaywall((await parentAndChild(stage)).sam);
  await phone.see('Ask a parent');
  expect(phone.shows(/£/)).toBe(false);
});

test.each([
  ['cancelled', /^Cancelled/],
  ['failed', /^The store could not complete/],
] as const)('a %s purchase says so, and unlocks nothing', async (outcome, message) => {
  const jo = await stage.createHome();
  const phone = await openPaywall(jo);
  phone.billing.outcome = outcome;
  await phone.press('Subscribe');
  await phone.see(message);
  expect((await householdOf(jo)).premiumUntil).toBeNull();
});

test('a pending purchase unlocks when it goes through', async () => {
  const phone = await openPaywall(await stage.createHome());
  phone.billing.outcome = 'pending';
  await phone.press('Subscribe');
  await phone.see(/^The purchase is waiting for approval/);
  phone.billing.approvePending();
  await phone.see(/^Premium is on/);
});

describe('a purchase that the server never heard of', () => {
  async function boughtWithoutServer() {
    const jo = await stage.createHome();
    const phone = await openPaywall(jo);
    phone.wire.set('down');
    await phone.press('Subscribe');
    await phone.see(/^Your purchase is safe/);
    expect(phone.billing.unfinished.size).toBe(1);
    phone.wire.set('up');
    return { jo, phone };
  }

  test.each(['the next start', 'Restore'])('is delivered and finished by %s', async (way) => {
    const { jo, phone } = await boughtWithoutServer();
    await (way === 'Restore' ? phone.press('Restore purchase') : phone.restart());
    await eventually(() => expect(phone.billing.unfinished.size).toBe(0));
    expect(isPremium(await householdOf(jo), stage.now)).toBe(true);
  });
});

test('a parent starts a challenge, and sees it won', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.buyPremium();
  const phone = await Phone.of(jo);
  await phone.press('Challenges', 'New challenge');
  await phone.fill({ 'How many chores': ' 1 ', 'Bonus (GBP)': '5' });
  await phone.press('Save');
  await phone.see('0 of 1 chore');
  await sam.tick(await jo.saveChore([sam]));
  await phone.see('Won!');
});

test('a parent turns quiet hours and automatic payout on', async () => {
  const jo = await stage.createHome();
  await jo.buyPremium();
  await (
    await Phone.of(jo)
  ).press('Family', 'Settings', 'Advanced', 'Quiet hours', 'Saturday', 'Save');
  await eventually(async () =>
    expect(await householdOf(jo)).toMatchObject({
      quietStart: '20:00',
      quietEnd: '07:00',
      autoPayoutDay: 6,
    }),
  );
});
