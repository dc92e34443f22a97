import { outcomeOf } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';
import { memberOf } from '../support/stored';

const stage = privateStage();

test('a child picks their own face', async () => {
  const { sam } = await parentAndChild(stage);
  await sam.send('updateProfile', { memberId: sam.id, face: '🦊' });
  expect(await memberOf(sam)).toMatchObject({ displayName: 'Sam', face: '🦊' });
});

test('a parent takes a child’s face away', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.send('updateProfile', { memberId: sam.id, face: '💩' });
  await jo.send('updateProfile', { memberId: sam.id, face: null });
  expect(await memberOf(sam)).toMatchObject({ face: null });
});

test('a child cannot pick a sibling’s face', async () => {
  const { sam, mia } = await familyOfFour(stage);
  expect(await outcomeOf(sam.send('updateProfile', { memberId: mia.id, face: '🐷' }))).toBe(
    'notPermitted',
  );
});

test.each(['S', '🦊🦊', ''])('“%s” is no face', async (face) => {
  const { sam } = await parentAndChild(stage);
  expect(await outcomeOf(sam.send('updateProfile', { memberId: sam.id, face }))).toBe('notAnEmoji');
});

test('a child’s new face keeps the pictures that a parent chose', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.send('updateProfile', { memberId: sam.id, showsPictures: true });
  await sam.send('updateProfile', { memberId: sam.id, face: '🦊' });
  expect(await memberOf(sam)).toMatchObject({ face: '🦊', showsPictures: true });
});

test('a child cannot choose how their Today looks', async () => {
  const { sam } = await parentAndChild(stage);
  expect(
    await outcomeOf(sam.send('updateProfile', { memberId: sam.id, showsPictures: true })),
  ).toBe('notPermitted');
});

test('a parent’s Today cannot be pictures', async () => {
  const { jo } = await parentAndChild(stage);
  expect(await outcomeOf(jo.send('updateProfile', { memberId: jo.id, showsPictures: true }))).toBe(
    'notPermitted',
  );
});

test('a child who is made a parent gets the list', async () => {
  const { jo } = await parentAndChild(stage);
  const kim = await jo.invite('child', 'Kim');
  await jo.send('updateProfile', { memberId: kim.id, showsPictures: true });
  await jo.send('setRole', { memberId: kim.id, role: 'parent' });
  expect(await memberOf(kim)).toMatchObject({ showsPictures: false });
});
