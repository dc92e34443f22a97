import type { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { familyOfFour, privateStage } from '../support/scenes';
import { actAs } from '../support/signIns';
import { memberOf } from '../support/stored';

const stage = privateStage();

async function busyCoParent() {
  const family = await familyOfFour(stage);
  const { jo, alex, sam, mia } = family;
  const alexAtTheFlat = await alex.createHome({ name: 'The flat' });
  await alexAtTheFlat.send(
    'acceptLink',
    await alex.send('requestLink', await alexAtTheFlat.send('createLinkCode', {})),
  );
  await jo.linkWith(await stage.createHome({ name: 'Nana’s' }));
  await jo.send('getCalendarFeed', { memberId: mia.id });
  return { ...family, sparePhone: await alex.setUpPhoneFor(sam.id) };
}

test('the family is shown what goes with a parent', async () => {
  const { jo, alex, sam, mia } = await busyCoParent();
  expect(await jo.send('previewDeparture', { memberId: alex.id })).toEqual({
    childIdsWithPhones: [sam.id],
    idsOnBoards: [],
    linkedFamilyNames: ['The flat'],
    childIdsWithFeeds: [mia.id],
    invitedIds: [],
  });
});

test('the family is shown the accounts that a parent invited', async () => {
  const { jo, alex } = await familyOfFour(stage);
  const second = await alex.invite('parent', 'Al');
  const { invitedIds } = await jo.send('previewDeparture', { memberId: alex.id });
  expect(invitedIds).toEqual([second.id]);
});

test('a deleted account is not kept as anyone’s inviter', async () => {
  const { alex } = await familyOfFour(stage);
  const teen = await alex.invite('child', 'Teen');
  await alex.call(deleteAccount, { householdIdsToDelete: [] });
  expect((await memberOf(teen)).invitedBy).toBeNull();
});

describe.each<[string, (jo: Person, alex: Person) => Promise<unknown>]>([
  ['is removed', (jo, alex) => jo.send('removeMember', { memberId: alex.id })],
  ['is made a child', (jo, alex) => jo.send('setRole', { memberId: alex.id, role: 'child' })],
  ['leaves', (_jo, alex) => alex.send('leaveHousehold', {})],
])('when a co-parent %s', (_how, depart) => {
  test('a phone that they paired as the child is out', async () => {
    const { jo, alex, sparePhone } = await busyCoParent();
    await depart(jo, alex);
    expect(await actAs(sparePhone.signIn, jo)).toBe('signInEnded');
  });

  test('a link that the owner made with their other home ends', async () => {
    const { jo, alex } = await familyOfFour(stage);
    await jo.linkWith(await alex.createHome({ name: 'The flat' }));
    await depart(jo, alex);
    expect(await stage.database.list(paths.familyLinks)).toEqual([]);
  });

  test('only the link that they made ends', async () => {
    const { jo, alex } = await busyCoParent();
    await depart(jo, alex);
    expect(await stage.database.list(paths.familyLinks)).toMatchObject([
      { householdBName: 'Nana’s' },
    ]);
  });
});

test('a child’s calendar link ends when they are made a parent', async () => {
  const { jo, alex } = await familyOfFour(stage);
  const { id: memberId } = await jo.invite('child', 'Teen');
  const { url } = await alex.send('getCalendarFeed', { memberId });
  await jo.send('setRole', { memberId, role: 'parent' });
  expect(await renderFeed(stage.run, url)).toBeNull();
});
