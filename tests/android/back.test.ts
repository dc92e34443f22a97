import { setTimeout as sleep } from 'node:timers/promises';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { Phone } from '../support/phone/phone';
import { phoneStage } from '../support/scenes';

const stage = phoneStage();
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);

function pressBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

/** Nothing is laid out under Jest, so the sheet is told that it has come up. */
async function phoneWithSheetUp() {
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Add chore');
  await phone.see('New chore');
  const [sheet] = phone.screen.UNSAFE_getAllByProps({ keyboardBlurBehavior: 'restore' });
  sheet!.props.onChange(0);
  return { phone, dragDown: () => sheet!.props.onClose() };
}

test('back leaves a screen before it leaves the app', async () => {
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Charts');
  await phone.see('Part of Premium');
  pressBack();
  await phone.seeNo('Part of Premium');
  expect(exitApp).not.toHaveBeenCalled();

  pressBack();
  expect(exitApp).toHaveBeenCalled();
});

test('back lets a sheet slide down before it goes', async () => {
  const { phone } = await phoneWithSheetUp();
  pressBack();
  await sleep(20);
  expect(phone.shows('New chore')).toBe(true);
  await phone.seeNo('New chore');
});

test('closing a sheet again as it slides closes nothing else', async () => {
  const { phone } = await phoneWithSheetUp();
  pressBack();
  pressBack();
  await phone.seeNo('New chore');
  await phone.press('Charts');
  await sleep(300);
  await phone.see('Part of Premium');
});

test('a sheet that is dragged down goes', async () => {
  const { phone, dragDown } = await phoneWithSheetUp();
  dragDown();
  await phone.seeNo('New chore');
});

test('a sheet that is saved slides away without a question', async () => {
  const { phone } = await phoneWithSheetUp();
  await phone.fill({ Title: 'Feed the cat' });
  await phone.press('Save');
  await phone.seeNo('New chore');
});

test('back asks before it loses what was typed', async () => {
  const { phone } = await phoneWithSheetUp();
  await phone.fill({ Title: 'Feed the cat' });
  pressBack();
  await phone.answer('Cancel');
  expect(await phone.typed('Title')).toBe('Feed the cat');

  pressBack();
  await phone.answer('Discard');
  await phone.seeNo('New chore');
});
