import { Phone } from '../support/phone/phone';
import { phoneStage } from '../support/scenes';

const stage = phoneStage();

const larksOn = (phone: Phone) =>
  phone.screen.queryAllByTestId('lark', { includeHiddenElements: true }).length;

test('the lark stands on an empty day', async () => {
  const phone = await Phone.of(await stage.createHome());
  await phone.see('No chores for this day');
  expect(larksOn(phone)).toBe(1);
});

test('the lark stays away from a day that could not load', async () => {
  const phone = await Phone.of(await stage.createHome());
  phone.goOffline();
  await phone.press('Yesterday');
  await phone.see('Not on this phone yet');
  expect(larksOn(phone)).toBe(0);
});
