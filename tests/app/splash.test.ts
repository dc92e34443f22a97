import { PARENT_PIN } from '../../dev/demo/logins';
import * as inviteLinks from '../../src/navigation/useInviteLinks';
import { eventually } from '../support/eventually';
import { turnIntoBoard } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { hide, isHeld } from '../support/phone/splashScreen';
import { parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

const splashLifts = () => eventually(() => expect(hide).toHaveBeenCalled());

test('the splash stays until the first screen is drawn', async () => {
  const phone = await Phone.unboxed(stage);
  phone.openApp();
  expect(isHeld).toBe(true);
  expect(hide).not.toHaveBeenCalled();

  await splashLifts();
  expect(phone.offers('I am new here')).toBe(true);
});

test('the splash lifts offline, with no household on the phone yet', async () => {
  const phone = await Phone.unboxed(stage);
  await phone.signInAs(await stage.createHome());
  phone.goOffline();
  phone.openApp();
  await splashLifts();
  expect(phone.texts()).not.toEqual([]);
});

test('the splash lifts on a board', async () => {
  const { jo } = await parentAndChild(stage);
  await jo.send('setPin', { memberId: jo.id, pin: PARENT_PIN });
  const board = await turnIntoBoard(await Phone.of(jo));
  hide.mockClear();
  await board.restart();
  await board.control('Leave the board');
  await eventually(() => expect(hide).toHaveBeenCalled());
});

test('the splash lifts when the app crashes before its first screen', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(inviteLinks, 'useInviteLinks').mockImplementation(() => {
    throw new Error('A fault at the start');
  });
  const phone = await Phone.signedOut(stage);
  await splashLifts();
  fault.mockRestore();
  reactLog.mockRestore();
  expect(phone.shows('Something went wrong')).toBe(true);
});
