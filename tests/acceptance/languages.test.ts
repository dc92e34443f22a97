import { speak } from 'expo-speech';
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../dev/stage/stage';
import { translatorFor } from '../../domain/words/translator';
import { eventually } from '../support/eventually';
import { setClock } from '../support/phone/board';
import { setPhoneLocales } from '../support/phone/localization';
import { Phone } from '../support/phone/phone';
import { parentAndChild, sharedStage } from '../support/scenes';
import { codeMailedTo, memberOf } from '../support/stored';

const stage = sharedStage();

const de = translatorFor('de');
const german = { languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR' };
afterEach(() => setPhoneLocales());

test('a German family goes from sign-up to wallet', async () => {
  setPhoneLocales(german);
  const email = `${randomUUID()}@example.com`;
  const phone = await Phone.signedOut(stage);
  await phone.press(de('accounts.newHere'));
  await phone.fill({ 'E-Mail': email, Passwort: PASSWORD });
  await phone.press(de('accounts.signUp'));
  await phone.fill({ Code: await eventually(() => codeMailedTo(stage, email)) });
  await phone.press('Weiter', de('family.create'));
  await phone.fill({ 'Dein Name': 'Anke', [de('family.householdName')]: 'Die Finks' });
  await phone.press(de('family.create'), de('today.firstChild'));
  // A starter whose time has passed would begin tomorrow.
  setClock(phone, stage.today, '07:00');
  await phone.fill({ Name: 'Emil', PIN: '1234' });
  await phone.press('Sichern', de('chores.starters.makeBed'), 'Sichern');
  await phone.seeNo('Sichern');

  await phone.press(de('chores.tickFor', { title: 'Bett machen', name: 'Emil' }));
  await phone.synced();
  await phone.press('Kasse', 'Emil');
  await phone.see(/^\+0,20\s€$/);
  await phone.see('Bett machen');
});

test('a stored amount is edited with the region’s decimal comma', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.credit(sam, '2.50');
  setPhoneLocales({ ...german, languageCode: 'en' });
  const phone = await Phone.of(jo);
  await phone.press('Wallet', 'Sam', 'Correct Birthday present');
  expect(await phone.typed('Amount (GBP)')).toBe('2,50');
});

test('a phone speaks the first of its languages that the app knows', async () => {
  setPhoneLocales({ ...german, languageCode: 'tr' }, german);
  await (await Phone.signedOut(stage)).see('Passwort');
});

test('a language chosen in Settings holds offline and on the board, and leaves titles as typed', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam]);
  const fr = translatorFor('fr');
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Français');
  await phone.see('Langue');
  await phone.press('Retour', 'Famille', fr('board.title'), fr('board.useThis'));
  await phone.control(fr('board.readAloud', { title: 'Feed the cat' }));
  phone.goOffline();
  await phone.restart();
  await phone.press(fr('board.readAloud', { title: 'Feed the cat' }));
  await eventually(() => expect(speak).toHaveBeenCalledWith('Feed the cat', { language: 'fr' }));
});

test('going back to the phone’s language tells the server which that is', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings', 'Deutsch', de('settings.phonesLanguage'));
  await phone.see('Language');
  await eventually(async () =>
    expect((await memberOf(jo)).locale).toMatchObject({ language: 'en', isChosen: false }),
  );
});

test('the server learns of a phone’s new region as the app opens', async () => {
  const jo = await stage.createHome();
  setPhoneLocales({ languageCode: 'en', regionCode: 'US', currencyCode: 'USD' });
  await Phone.of(jo);
  await eventually(async () => expect((await memberOf(jo)).locale?.region).toBe('US'));
});

test('All chores sorts a title that begins with an accent by its letter', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const titles = ['Arroser', 'Étendre le linge', 'Ranger'];
  for (const title of titles) await jo.saveChore([sam], { title, dueDate: '2099-06-01' });
  const phone = await Phone.of(jo);
  await phone.press('All chores');
  await phone.see('Ranger');
  expect(phone.texts().filter((text) => titles.includes(text))).toEqual(titles);
});
