import { fireEvent } from '@testing-library/react-native/pure';
import { HOME_ZONE } from '../../dev/stage/person';
import { addDays } from '../../domain/time/days';
import { instantOf } from '../../domain/time/zones';
import { formatRelativeDay } from '../../src/i18n/format';
import { eventually } from '../support/eventually';
import { PHONE, withScreenSize } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

async function leftUndone(daysAgo: number) {
  stage.setTime(instantOf(addDays(stage.today, -daysAgo), '09:00', HOME_ZONE));
  const family = await familyOfFour(stage);
  const day = stage.today;
  const choreId = await family.jo.saveChore([family.sam], { requiresApproval: true });
  stage.setTime(null);
  return { ...family, choreId, day };
}

describe('a one-off that was left undone eight days ago', () => {
  test('is still to do on Today', async () => {
    const phone = await Phone.of((await leftUndone(8)).sam);
    await phone.see('Still to do');
    await phone.see('Next: Feed the cat');
    expect(phone.shows('Enjoy the free time!')).toBe(false);
  });

  test('is in All chores', async () => {
    const phone = await Phone.of((await leftUndone(8)).jo);
    await phone.press('All chores');
    await phone.see('1 of 15 free chores');
  });

  test('leaves Today once it is ticked', async () => {
    const phone = await Phone.of((await leftUndone(8)).sam);
    await phone.press('Feed the cat, for Sam');
    await phone.see('Waiting for approval');
    await phone.seeNo('Still to do');
  });
});

test('on a morning offline, yesterday’s one-off is still to do', async () => {
  const { sam } = await leftUndone(0);
  const phone = await Phone.of(sam);
  await eventually(() => expect(phone.storage.dump()).toContain('still to do'));
  phone.goOffline();
  phone.time = instantOf(addDays(stage.today, 1), '07:00', HOME_ZONE);
  await phone.restart();
  await phone.see('Still to do');
});

function markedDays(phone: Phone) {
  return phone.screen
    .queryAllByRole('radio', { value: { text: 'Has undone work' } })
    .map(({ props }) => props.accessibilityLabel);
}

test('the strip marks the days with undone work', async () => {
  const { jo, mia, day } = await leftUndone(5);
  stage.setTime(instantOf(day, '09:00', HOME_ZONE));
  await jo.saveChore([mia], { dueDate: addDays(day, 4) });
  await jo.saveChore([mia], { dueDate: addDays(day, 2), isOptional: true });
  stage.setTime(null);
  const phone = await Phone.of(jo);
  await eventually(() =>
    expect(markedDays(phone)).toEqual([formatRelativeDay(day, stage.today), 'Yesterday']),
  );
});

describe('on a phone, which shows three past days', () => {
  withScreenSize(PHONE);

  const daysAgo = (count: number) => formatRelativeDay(addDays(stage.today, -count), stage.today);

  test('an earlier day gets its mark when it is scrolled into view', async () => {
    const { jo, mia, day } = await leftUndone(7);
    stage.setTime(instantOf(day, '09:00', HOME_ZONE));
    await jo.saveChore([mia], { dueDate: addDays(day, 4) });
    stage.setTime(null);
    const phone = await Phone.of(jo);
    await eventually(() => expect(markedDays(phone)).toEqual([daysAgo(3)]));
    fireEvent.scroll(await phone.control('Yesterday'), {
      nativeEvent: { contentOffset: { x: 20 }, contentSize: { width: 880 } },
    });
    await eventually(() => expect(markedDays(phone)).toEqual([daysAgo(7), daysAgo(3)]));
  });
});

test('a child sees the note on work whose chore has ended', async () => {
  const { jo, sam, choreId, day } = await leftUndone(3);
  await sam.tick(choreId, day);
  await jo.send('deleteChore', { choreId });
  await jo.send('reviewChore', {
    ...sam.occurrence(choreId, day),
    verdict: 'reject',
    note: 'No cat now',
  });
  const phone = await Phone.of(sam);
  await phone.see('“No cat now”');
  expect(phone.shows('This chore has ended')).toBe(true);
});

test('an extra job is no part of the day’s count', async () => {
  const { jo, sam } = await leftUndone(0);
  await jo.saveChore([sam], { title: 'Wash the car', isOptional: true });
  const phone = await Phone.of(sam);
  expect(phone.texts().join('|')).toMatch(/0 of 1.*Feed the cat.*Earn extra.*Wash the car/);
});

test('a tap on a member’s progress shows only their chores', async () => {
  const { jo, mia } = await leftUndone(0);
  await jo.saveChore([mia], { title: 'Homework' });
  const phone = await Phone.of(jo);
  await phone.press('Show only Mia');
  await phone.seeNo('Feed the cat');
  expect(phone.shows('Homework')).toBe(true);
});

describe('a finished row', () => {
  async function finishedInView() {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam]);
    const phone = await Phone.of(jo);
    await sam.tick(choreId);
    await phone.see('1 of 1');
    return phone;
  }

  test('stays while it is being looked at', async () => {
    expect((await finishedInView()).shows('Approved')).toBe(true);
  });

  test('is folded away on the next visit', async () => {
    const phone = await finishedInView();
    await phone.press('Lists', 'Today');
    await phone.see('Show 1 finished');
    expect(phone.shows('Feed the cat')).toBe(false);
  });
});

test('Today shows everyone again when the app is next opened', async () => {
  const phone = await Phone.of((await leftUndone(0)).jo);
  await phone.press('Show only Mia');
  await phone.seeNo('Feed the cat');
  phone.setAppState('active');
  await phone.see('Feed the cat');
});
