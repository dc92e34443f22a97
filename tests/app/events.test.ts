import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { eventually } from '../support/eventually';
import { setClock, turnIntoBoard } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { parentAndChild, parentAndTwoChildren, phoneStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

test('a weekly event takes five taps and a title, and shows on the child’s Today', async () => {
  const { jo, sam } = await parentAndTwoChildren(stage);
  const [phone, sams] = [await Phone.of(jo), await Phone.of(sam)];
  await phone.press('Add chore');
  await phone.fill({ Title: 'Judo' });
  await phone.press('Event');
  await phone.see('New event');
  await phone.press('Sam', 'Weekly', 'Save');
  await sams.see('17:00 – 18:00 · Sam');
  expect(await storedIn(jo, paths.events)).toMatchObject([{ title: 'Judo', repeat: 'weekly' }]);
});

test('a birthday is an all-day event that comes yearly', async () => {
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Add chore', 'Event', 'All day', 'Yearly');
  await phone.fill({ Title: 'Nana' });
  await phone.press('Save');
  await phone.seeNo('Save');
  await phone.press('Nana');
  await phone.see('Every year');
});

test('a child sees the family’s event and no parent’s, and cannot change it', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveEvent([], { title: 'Picnic', notes: 'Bring a ball' });
  await jo.saveEvent([jo], { title: 'Buy the surprise' });
  const phone = await Phone.of(sam);
  await phone.see('Picnic');
  expect(phone.shows('Buy the surprise')).toBe(false);
  await phone.press('Picnic');
  await phone.see('Bring a ball');
  expect(phone.offers(/^(Edit|Delete) /)).toBe(false);
});

describe('one day of a daily series', () => {
  async function opened() {
    const jo = await stage.createHome();
    await jo.saveEvent([], { repeat: 'daily' });
    const phone = await Phone.of(jo);
    await phone.press('Football');
    return phone;
  }

  async function expectOnlyTomorrows(phone: Phone) {
    await phone.control('Tomorrow');
    await phone.seeNo('Football');
    await phone.press('Tomorrow');
    await phone.see('Football');
  }

  test('is deleted', async () => {
    const phone = await opened();
    await phone.press('Delete this day');
    await phone.answer('Delete');
    await expectOnlyTomorrows(phone);
  });

  test('is changed', async () => {
    const phone = await opened();
    await phone.press('Change this day');
    await phone.fill({ Title: 'The final' });
    await phone.press('Save');
    await phone.see('The final');
    await expectOnlyTomorrows(phone);
  });
});

test('an offline board shows each day’s events and dinner, of those who are on it', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const day = addDays(stage.today, 3);
  await jo.saveEvent([sam], { dueDate: day });
  await jo.saveEvent([jo], { dueDate: day, title: 'Buy the surprise' });
  await jo.send('saveDinner', { day, title: 'Soup' });
  const board = await turnIntoBoard(await Phone.of(jo));
  await eventually(() => expect(board.storage.dump()).toMatch(/Football.*Soup|Soup.*Football/));
  board.goOffline();
  setClock(board, day, '07:00');
  await board.restart();
  await board.see('Football');
  await board.see('Soup');
  expect(board.shows('Buy the surprise')).toBe(false);
});
