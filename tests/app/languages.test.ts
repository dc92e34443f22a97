import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

test('a language chosen on another phone waits until the open form is done', async () => {
  const { jo } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Add chore');
  await phone.fill({ Title: 'Water the plants' });
  await jo.send('setLanguage', { language: 'de' });
  // The same listener brings both changes, in order.
  await jo.addChild('Mia');
  await phone.see('Mia');
  expect(await phone.typed('Title')).toBe('Water the plants');
  await phone.press('Close');
  await phone.answer('Discard');
  await phone.control('Kasse');
});
