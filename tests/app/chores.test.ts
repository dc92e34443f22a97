import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent } from '@testing-library/react-native/pure';
import { HOME_ZONE } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { before } from '../../domain/time/durations';
import { endOfDay } from '../../domain/time/zones';
import { translatorFor } from '../../domain/words/translator';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, phoneStage } from '../support/scenes';
import { choreOf, storedIn } from '../support/stored';

const stage = phoneStage();

test('a chore takes three taps and a title, and is paid once it is approved', async () => {
  const { jo, sam } = await familyOfFour(stage);
  const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Add chore', 'Sam');
  await parents.fill({ Title: 'Dishes', 'Reward (GBP)': '1,5' });
  await parents.press('Save');
  await childs.press('Dishes, for Sam');
  await parents.press('Approve Dishes for Sam');
  await childs.see('£1.50');
});

test('a child reads the note that came with an approval', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.tick(await jo.saveChore([sam], { requiresApproval: true }));
  const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Review Feed the cat', 'Approve with a note');
  await parents.fill({ 'Your note': 'Purrfect' });
  await parents.press('Approve');
  await childs.see('“Purrfect”');
});

test('a child sees only their own chores and wallet', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  await jo.saveChore([mia], { title: 'Not for Sam' });
  const phone = await Phone.of(sam);
  expect(phone.shows('No chores for this day')).toBe(true);
  await phone.press('Wallet');
  await phone.see('Nothing here yet');
  expect(phone.shows('Mia')).toBe(false);
  expect(phone.offers('Pay out')).toBe(false);
});

test('bad input gets a message beside its field, and nothing typed is lost', async () => {
  const { jo } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add chore');
  await phone.fill({ Title: 'Dishes', 'Reward (GBP)': '1,500' });
  await phone.press('Save');
  await phone.see(/^That could mean thousands or decimals/);
  await phone.press('Close');
  expect(await phone.answer('Cancel')).toBe('Discard what you entered?');
  expect(await phone.typed('Title')).toBe('Dishes');
  expect(await phone.typed('Reward (GBP)')).toBe('1,500');
  expect(await storedIn(jo, paths.chores)).toEqual([]);
});

test('a chore picked for a far-off day is under All chores, and can be deleted there', async () => {
  const { jo } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add chore', 'Day');
  await eventually(() =>
    fireEvent(
      phone.screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date('2099-06-01T00:00Z'),
    ),
  );
  await phone.fill({ Title: 'Paint the shed' });
  await phone.press('Save', 'All chores');
  await phone.see('1 Jun 2099');
  await phone.press('Paint the shed', 'Edit chore', 'Delete chore');
  await phone.answer('Delete');
  await phone.see('No chores yet');
});

test('an edit keeps the fields that were not touched', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const fields = {
    repeat: 'everyFewWeeks',
    repeatEvery: 3,
    notes: 'Half a tin',
    picture: '🐱',
    reminderOffsetsMin: [45],
  } as const;
  const choreId = await jo.saveChore([sam], fields);
  const phone = await Phone.of(jo);
  await phone.press('Feed the cat', 'Edit chore');
  await phone.fill({ Title: 'Feed the tiger' });
  await phone.press('Save');
  await phone.see('Feed the tiger');
  expect(await choreOf(jo, choreId)).toMatchObject(fields);
});

test('Friday night in Los Angeles is Friday on a phone in Tokyo, until midnight there', async () => {
  stage.setTime('2036-02-09T07:00Z');
  const jo = await stage.createHome({ timeZone: 'America/Los_Angeles' });
  await jo.saveChore([jo], { title: 'Friday’s', dueDate: '2036-02-08', dueTime: '23:30' });
  await jo.saveChore([jo], { title: 'Saturday’s', dueDate: '2036-02-09' });
  const phone = await Phone.of(jo);
  phone.wakeAt('2036-02-09T07:00Z');
  await phone.see('Friday’s');
  await phone.see(/^23:30/);
  phone.wakeAt('2036-02-09T08:00Z');
  await phone.see('Saturday’s');
});

test('an app that stays open moves to the new day at midnight', async () => {
  const jo = await stage.createHome();
  await jo.saveChore([jo], { dueDate: addDays(stage.today, 1) });
  const midnight = endOfDay(stage.today, HOME_ZONE);
  const phone = await Phone.of(jo);
  phone.wakeAt(before(midnight, 200).toISOString());
  expect(phone.shows('No chores for this day')).toBe(true);
  phone.time = midnight;
  await phone.see('Feed the cat');
});

test('every screen still opens after a chore’s only assignee is removed', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.tick(await jo.saveChore([sam], { repeat: 'weekly' }));
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Sam', 'Remove from household');
  await phone.answer('Remove');
  await phone.press('Wallet');
  await phone.see('Former member');
  await phone.press('Today', 'Show 1 finished', 'Feed the cat');
  await phone.see('Finished or deleted');
});

test('the date picker speaks the chosen language', async () => {
  const { jo } = await parentAndChild(stage);
  const de = translatorFor('de');
  const phone = await Phone.of(jo);
  await jo.send('setLanguage', { language: 'de' });
  await phone.press(de('chores.add'), de('chores.dueDay'));
  await eventually(() =>
    expect(phone.screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe('de-GB'),
  );
});
