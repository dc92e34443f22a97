import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { memberOf } from '../support/stored';

const stage = phoneStage();

test('a child picks an animal, which takes the place of their initial', async () => {
  const { sam } = await parentAndChild(stage);
  const phone = await Phone.of(sam);
  await phone.press('Family', /^Sam/, 'Name and face', '🐼', 'Save');
  await phone.seeNo('Save');
  const drawn = (text: string) =>
    phone.screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;
  await eventually(() => expect(['S', '🐼'].filter(drawn)).toEqual(['🐼']));
});

test('a parent gives a child pictures', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Sam', 'Pictures');
  await eventually(async () => expect(await memberOf(sam)).toMatchObject({ showsPictures: true }));
});

test('a child is not asked how their Today looks', async () => {
  const { sam } = await parentAndChild(stage);
  const phone = await Phone.of(sam);
  await phone.press('Family', /^Sam/);
  await phone.see('Name and face');
  expect(phone.offers('Pictures')).toBe(false);
});
