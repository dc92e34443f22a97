import { speak } from 'expo-speech';
import { stepsLeft } from '../../domain/chores/steps';
import { addDays } from '../../domain/time/days';
import { eventually } from '../support/eventually';
import { setClock, TABLET, turnIntoBoard, withScreenSize } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { familyOfFour, parentAndChild, phoneStage, stepsNamed } from '../support/scenes';
import { ledgerOf, occurrenceOf } from '../support/stored';

const stage = phoneStage();

/** It is breakfast time, and Sam has a morning, a bedtime and a cat to feed. */
async function atBreakfast() {
  const family = await familyOfFour(stage);
  const { jo, sam, mia } = family;
  const checked = { repeat: 'daily', requiresApproval: true } as const;
  const morning = await jo.saveChore([sam], {
    ...checked,
    title: 'Morning',
    dueTime: '08:00',
    steps: stepsNamed('Wash', 'Dress'),
  });
  await jo.saveChore([sam], {
    title: 'Bedtime',
    dueTime: '19:30',
    steps: stepsNamed('Bath', 'Story'),
  });
  await jo.saveChore([sam, mia]);
  await jo.send('setPin', { memberId: jo.id, pin: '9999' });
  const board = await Phone.of(jo);
  setClock(board, stage.today, '07:00');
  await turnIntoBoard(board);
  return { ...family, board, morning };
}

describe('on a tablet', () => {
  withScreenSize(TABLET);

  test('Bedtime is folded at breakfast, until it is pressed', async () => {
    const { board } = await atBreakfast();
    await board.see('Wash');
    expect(board.shows('Bath')).toBe(false);
    await board.press('Bedtime, for Sam');
    await board.see('Bath');
  });

  test.each([
    ['Undo', async () => undefined],
    ['Taking it back', (board: Phone) => board.synced()],
  ])('%s leaves a finished routine’s last step to do', async (_name, wait) => {
    const { board, sam, morning } = await atBreakfast();
    await board.press('Dress, for Sam');
    await board.see('1 of 2');
    await board.press('Wash, for Sam');
    await board.hear('Well done, Sam!');
    await wait(board);
    await board.press('Undo Morning, for Sam');
    await board.synced();
    expect(stepsLeft(await occurrenceOf(sam, morning))).toMatchObject([{ id: 'Wash' }]);
  });

  test('a step done offline merges with one done on another device', async () => {
    const { board, sam, morning } = await atBreakfast();
    board.goOffline();
    await board.press('Wash, for Sam');
    await sam.send('tickStep', { ...sam.occurrence(morning), stepId: 'Dress', done: true });
    board.goOnline();
    await board.synced();
    expect((await occurrenceOf(sam, morning)).status).toBe('submitted');
  });

  test('offline, first-come work closes to a sibling until its tick is taken back', async () => {
    const { board, jo, sam, mia } = await atBreakfast();
    await jo.saveChore([sam, mia], {
      title: 'Sweep',
      sharing: 'firstCome',
      requiresApproval: true,
    });
    const mias = async () => (await board.control('Sweep, for Mia')).props.accessibilityValue.text;
    expect(await mias()).toBe('To do');
    await board.control('Sweep, for Sam');
    board.goOffline();
    await board.press('Sweep, for Sam');
    await eventually(async () => expect(await mias()).toBe('No longer to do'));
    await board.restart();
    await board.press('Undo Sweep, for Sam');
    await eventually(async () => expect(await mias()).toBe('To do'));
  });

  test('offline, what was ticked yesterday is not still to do', async () => {
    const { board } = await atBreakfast();
    board.goOffline();
    await board.press('Feed the cat, for Sam');
    setClock(board, addDays(stage.today, 1), '07:00');
    await board.see('Still to do');
    expect(board.offers('Feed the cat, for Mia')).toBe(true);
    expect(board.offers('Feed the cat, for Sam')).toBe(false);
  });

  test('signed out by a child while offline, it sends its ticks once it is set up again', async () => {
    const { board, jo, sam } = await atBreakfast();
    board.goOffline();
    await board.press('Feed the cat, for Sam', 'Leave the board', 'Sign out');
    await board.answer('Sign out');
    await board.press('This is a family board');
    board.goOnline();
    const { code } = await jo.send('createBoardCode', { memberIds: [sam.id] });
    await board.fill({ 'Pairing code': code });
    await board.press('Continue');
    await board.control('Leave the board');
    await eventually(async () => expect(await ledgerOf(sam)).toEqual(['reward 1.00']));
  });

  test('a tile is read aloud', async () => {
    const { board } = await atBreakfast();
    await board.press('Read aloud: Wash');
    await eventually(() => expect(speak).toHaveBeenCalledWith('Wash', { language: 'en' }));
  });

  test('it goes dark at night, until it is touched', async () => {
    const { board } = await atBreakfast();
    setClock(board, stage.today, '22:00');
    await board.seeNo('Sam');
    await board.press('Wake the board');
    await board.see('Sam');
  });

  test('offline, it has what is still to do for seven days, and then says that it has run out', async () => {
    const { board } = await atBreakfast();
    board.goOffline();
    setClock(board, addDays(stage.today, 6), '07:00');
    await board.see('Still to do');
    await board.see('Morning');
    setClock(board, addDays(stage.today, 7), '07:00');
    await board.see('Not on this phone yet');
  });

  test('nothing of the parent’s stays in its storage', async () => {
    const { board, jo } = await atBreakfast();
    await eventually(() => {
      expect([...board.storage.rows.keys()].filter((key) => key.includes(jo.id))).toEqual([]);
      expect(board.storage.dump()).not.toMatch(new RegExp(`${jo.email}|Alex`));
    });
  });

  test('the parent’s PIN leads back, and another does not', async () => {
    const { board } = await atBreakfast();
    await board.press('Leave the board');
    await board.fill({ 'Parent’s PIN': '1234' });
    await board.press('Continue');
    await board.see('That PIN is wrong.');
    await board.fill({ 'Parent’s PIN': '9999' });
    await board.press('Continue');
    await board.see(/^Hi, Jo/);
  });

  test('the other parent signs it out under Family', async () => {
    const { board, alex } = await atBreakfast();
    const phone = await Phone.of(alex);
    await phone.press('Family', 'Family board', /Sign out.*Board for Sam and Mia/);
    await phone.answer('Sign out');
    await board.see('This board has been signed out.');
  });

  test('it is paired by a code', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.saveChore([sam]);
    const [phone, tablet] = [await Phone.of(jo), await Phone.signedOut(stage)];
    await phone.press('Family', 'Family board', 'Pair another device', 'Make a code');
    await phone.see('Works once, for 10 minutes.');
    await tablet.press('This is a family board');
    await tablet.fill({
      'Pairing code': phone.texts().find((text) => /^[A-Z\d]{4}.[A-Z\d]{4}$/.test(text))!,
    });
    await tablet.press('Continue');
    await tablet.control('Feed the cat, for Sam');
  });
});

describe('on a phone', () => {
  withScreenSize({ width: 360, height: 640 });

  test('a face leads to that child’s day, with no PIN and no connection', async () => {
    const { board, mia } = await atBreakfast();
    expect(board.offers('Feed the cat, for Mia')).toBe(false);
    await eventually(() => expect(board.storage.dump()).toContain(`board week ${mia.id}`));
    board.goOffline();
    await board.press('Show Mia', 'Feed the cat, for Mia');
    await board.hear('All done, Mia!');
  });
});
