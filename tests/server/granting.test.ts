import type { Person } from '../../dev/stage/person';
import { may, permissionNames } from '../../domain/family/member';
import { paths } from '../../domain/paths';
import { joinHousehold } from '../../functions/src/family/admission';
import { outcomeOf } from '../support/outcomes';
import { allow, familyOfFour, privateStage } from '../support/scenes';
import { memberOf, storedIn } from '../support/stored';

const stage = privateStage();

async function powerlessParent() {
  const family = await familyOfFour(stage);
  for (const permission of permissionNames) await allow(family.jo, family.alex, permission, false);
  return family;
}

async function permissionsOf(person: Person) {
  const member = await memberOf(person);
  return permissionNames.filter((permission) => may(member, permission));
}

describe('a parent with every permission off', () => {
  test('gives none by a switch', async () => {
    const { alex, sam } = await powerlessParent();
    expect(await outcomeOf(allow(alex, sam, 'assignChores'))).toBe('notPermitted');
  });

  test('gives none by an invite', async () => {
    const { alex } = await powerlessParent();
    expect(await permissionsOf(await alex.invite('parent', 'Alex again'))).toEqual([]);
  });

  test('gives none by a role, and takes none either', async () => {
    const { jo, alex } = await powerlessParent();
    const teen = await jo.invite('child', 'Teen');
    await alex.send('setRole', { memberId: teen.id, role: 'parent' });
    expect(await permissionsOf(teen)).toEqual(['chat']);
  });
});

test('an invite gives no permission that its maker has lost since', async () => {
  const { jo, alex } = await familyOfFour(stage);
  const invite = await alex.send('createInvite', { role: 'parent' });
  await allow(jo, alex, 'editWallet', false);
  const guest = await stage.createAccount();
  await guest.call(joinHousehold, { ...invite, displayName: 'Guest' });
  expect(await storedIn(jo, paths.members, { displayName: 'Guest' })).toMatchObject([
    { permissions: { editWallet: false, approve: true } },
  ]);
});

test.each(permissionNames)('a parent without %s cannot erase a child', async (permission) => {
  const { jo, alex, sam } = await familyOfFour(stage);
  await allow(jo, alex, permission, false);
  expect(await outcomeOf(alex.send('removeMember', { memberId: sam.id, eraseHistory: true }))).toBe(
    'notPermitted',
  );
});

test('a co-parent with every permission can erase a child', async () => {
  const { alex, sam } = await familyOfFour(stage);
  await alex.send('removeMember', { memberId: sam.id, eraseHistory: true });
  expect(await memberOf(sam)).toBeNull();
});
