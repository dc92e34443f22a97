import { HOME_ZONE, Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { addDays, daysBetween, weekdayOf } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import * as sharing from '../../src/services/shareFile';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, givePhone, parentAndChild, sharedStage } from '../support/scenes';
import {
  balanceOf,
  ledgerOf,
  occurrenceOf,
  occurrencesOf,
  pushesTo,
  storedIn,
} from '../support/stored';

const shareCsv = jest.spyOn(sharing, 'shareCsv').mockResolvedValue();

const stage = sharedStage();

async function onlyChoreOf(parent: Person) {
  return eventually(async () =>
    occurrencesOf(parent, (await storedIn(parent, paths.chores))[0].id),
  );
}

test('two children take turns every other day, in the order picked', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add chore', 'Mia', 'Sam', 'More', 'Take turns', 'Every few days');
  await phone.fill({ Title: 'Dishes' });
  await phone.press('Save');
  expect((await onlyChoreOf(jo)).slice(0, 3)).toMatchObject(
    [0, 2, 4].map((days, index) => ({
      dueDate: addDays(stage.today, days),
      assigneeId: [mia, sam, mia][index].id,
    })),
  );
});

test('a chore repeats on chosen weekdays', async () => {
  const { jo } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add chore', 'More', 'Chosen days', 'Tuesday', 'Friday');
  await phone.fill({ Title: 'Piano' });
  await phone.press('Save');
  expect(new Set((await onlyChoreOf(jo)).map(({ dueDate }) => weekdayOf(dueDate)))).toEqual(
    new Set([2, 5]),
  );
});

test('two children tick a first-come chore offline and reconnect together: one reward', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  await jo.saveChore([sam, mia], { sharing: 'firstCome' });
  const phones = [await Phone.of(sam), await Phone.of(mia)];
  for (const phone of phones) {
    phone.goOffline();
    await phone.press(/^Feed the cat, for/);
  }
  phones.forEach((phone) => phone.goOnline());

  await eventually(
    () => expect(phones.filter((phone) => phone.shows(/got there first/)).length).toBe(1),
    60_000,
  );
  const paidToEither = [...(await ledgerOf(sam)), ...(await ledgerOf(mia))];
  expect(paidToEither).toEqual(['reward 1.00']);
});

test('a trip clears the day, and Today says who is away', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { repeat: 'weekly' });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Away', 'Add days away');
  await phone.see('Days away');
  await phone.press('Sam', 'Save', 'Back', 'Today');
  await phone.see('Away: Sam');
  await phone.see('No chores for this day');
});

test('a child with two homes has no chore there every other week', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { repeat: 'weekly' });
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Away');
  await phone.see('Lives here every day');
  await phone.press('Sam', 'Today', 'Save');
  await phone.see('Away one day in 14');
  expect((await onlyChoreOf(jo)).map(({ dueDate }) => daysBetween(stage.today, dueDate))).toEqual([
    7, 21, 35, 49,
  ]);
});

test('a parent lists a reward, a child asks for it, and the wallet is debited', async () => {
  const { jo, sam } = await parentAndChild(stage, { rewardMode: 'points' });
  await jo.credit(sam, '25', 'points');
  const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Wallet', 'Rewards', 'Add reward');
  await parents.fill({ Title: 'Pick the film', 'Price (points)': '20' });
  await parents.press('Save');
  await parents.see('20 points');
  await childs.press('Wallet', 'Rewards', 'Ask for Pick the film');
  await childs.see('Asked for');
  await parents.press('Approve Pick the film');
  await eventually(async () => expect(await ledgerOf(sam)).toEqual(['manual 25', 'spend -20']));
});

test('a child prices a wish, saves up and asks for it', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.saveList({ type: 'wish', name: 'My wishes' }, ['Kite']);
  const phone = await Phone.of(sam);
  await phone.press('Lists', 'My wishes', 'Edit Kite');
  await phone.fill({ 'Price (GBP)': '£8' });
  await phone.press('Save');
  await phone.see('£8.00');
  await phone.synced();
  await jo.credit(sam, '10');
  await phone.press('Ask for Kite');
  await phone.see('Asked for');
  await jo.send('reviewRequest', {
    requestId: (await storedIn(sam, paths.spendRequests))[0].id,
    verdict: 'approve',
  });
  await eventually(async () => {
    expect(await phone.isChecked('Kite')).toBe(true);
    expect(await balanceOf(sam)).toBe('2.00');
  });
});

test('after adding a child, a parent saves several starter chores with their pictures', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Add your first child');
  await phone.fill({ Name: 'Sam', PIN: '1234' });
  await phone.press('Save', 'Make the bed', 'Sam is 3–5', 'Tidy the toys', 'Save', 'All chores');
  await phone.see('2 of 15 free chores');
  expect((await storedIn(jo, paths.chores)).map(({ picture }) => picture)).toEqual(['🛏️', '🧸']);
});

test('a streak skips days away, stops at a missed day and grows with today’s tick', async () => {
  const today = stage.today;
  const travelTo = (daysAgo: number) =>
    stage.setTime(instantOf(addDays(today, -daysAgo), '12:00', HOME_ZONE));
  travelTo(5);
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily' });
  await jo.send('saveTrip', {
    absenceId: 'trip',
    memberId: sam.id,
    from: addDays(today, -2),
    through: addDays(today, -2),
  });
  for (const daysAgo of [5, 3, 1]) {
    travelTo(daysAgo);
    await sam.tick(choreId);
  }
  const phone = await Phone.of(sam);
  await phone.see('2-day streak');
  await phone.press('Feed the cat, for Sam');
  await phone.see('3-day streak');
});

test('a parent nudges a child, once', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await Promise.all([givePhone(sam), jo.saveChore([sam])]);
  const phone = await Phone.of(jo);
  await phone.press('Feed the cat', 'Nudge');
  await phone.see('Nudge sent');
  await phone.press('Nudge');
  await phone.see('One nudge an hour is enough. Try again in 60 minutes.');
  await eventually(async () => expect(await pushesTo(sam)).toHaveLength(1));
});

test('a child takes back a tick that is only submitted', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { requiresApproval: true });
  await sam.tick(choreId);
  await (await Phone.of(sam)).press('Feed the cat', 'Take back');
  await eventually(async () => expect((await occurrenceOf(sam, choreId)).status).toBe('open'));
});

test('a parent shares the ledger as a CSV file', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.credit(sam, '5');
  await (await Phone.of(jo)).press('Family', 'Settings', 'Export', 'Share the ledger');
  await eventually(() =>
    expect(shareCsv).toHaveBeenCalledWith(
      `chorelark-ledger-${stage.today}.csv`,
      expect.stringContaining('"Sam","manual",5,"GBP"'),
    ),
  );
});
