import { outcomeOf } from '../support/outcomes';
import {
  allow,
  familyOfFour,
  linkedFamilies,
  parentAndChild,
  privateStage,
} from '../support/scenes';

const stage = privateStage();

test.each(['approve', 'editWallet'] as const)('a child cannot be given %s', async (permission) => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(allow(jo, sam, permission))).toBe('notPermitted');
});

test('nobody changes their own permissions', async () => {
  const { alex } = await familyOfFour(stage);
  expect(await outcomeOf(allow(alex, alex, 'approve'))).toBe('notPermitted');
});

test('nobody changes the owner’s permissions', async () => {
  const { jo, alex } = await familyOfFour(stage);
  expect(await outcomeOf(allow(alex, jo, 'approve', false))).toBe('notPermitted');
});

test('a parent cannot set another parent’s PIN', async () => {
  const { jo, alex } = await familyOfFour(stage);
  expect(await outcomeOf(alex.send('setPin', { memberId: jo.id, pin: '0000' }))).toBe(
    'notPermitted',
  );
});

test('a child profile cannot be made a parent', async () => {
  const { jo, sam } = await parentAndChild(stage);
  expect(await outcomeOf(jo.send('setRole', { memberId: sam.id, role: 'parent' }))).toBe(
    'needsOwnAccount',
  );
});

describe('a child who may assign chores', () => {
  async function trustedChild() {
    const family = await parentAndChild(stage);
    await allow(family.jo, family.sam, 'assignChores');
    return family;
  }

  test('cannot pay themselves without approval', async () => {
    const { sam } = await trustedChild();
    expect(
      await sam.tick(await sam.saveChore([sam], { rewardAmount: '100', requiresApproval: false })),
    ).toMatchObject({ status: 'submitted' });
  });

  test('cannot edit a parent’s chore', async () => {
    const { jo, sam } = await trustedChild();
    const choreId = await jo.saveChore([sam]);
    expect(await outcomeOf(sam.saveChore([sam], { choreId, rewardAmount: '100' }))).toBe(
      'notPermitted',
    );
  });

  test('cannot delete a parent’s chore', async () => {
    const { jo, sam } = await trustedChild();
    const choreId = await jo.saveChore([sam]);
    expect(await outcomeOf(sam.send('deleteChore', { choreId }))).toBe('notPermitted');
  });

  test('cannot mark themselves away', async () => {
    const { sam } = await trustedChild();
    expect(
      await outcomeOf(
        sam.send('saveTwoHomes', { memberId: sam.id, from: '2027-02-01', awayDays: [0] }),
      ),
    ).toBe('notPermitted');
  });
});

describe('a child who may manage lists', () => {
  const sweets = { itemId: 'one', text: 'Sweets' };

  async function listKeeper() {
    const families = await linkedFamilies(stage);
    await allow(families.jo, families.sam, 'manageLists');
    return families;
  }

  test('edits a shopping list', async () => {
    const { jo, sam } = await listKeeper();
    const listId = await jo.saveList();
    expect(await outcomeOf(sam.send('addListItem', { ...sweets, listId }))).toBe('done');
  });

  test('cannot edit a sibling’s wishes', async () => {
    const { jo, sam } = await listKeeper();
    const mia = await jo.addChild('Mia');
    const listId = await mia.saveList({ type: 'wish' });
    expect(await outcomeOf(sam.send('addListItem', { ...sweets, listId }))).toBe('notPermitted');
  });

  test('cannot share a list', async () => {
    const { sam, linkId } = await listKeeper();
    expect(await outcomeOf(sam.saveList({ sharedWithLinkId: linkId }))).toBe('notPermitted');
  });

  test('cannot edit a linked family’s list', async () => {
    const { sam, nana, linkId } = await listKeeper();
    const theirs = {
      listId: await nana.saveList({ sharedWithLinkId: linkId }),
      listHouseholdId: nana.householdId,
    };
    expect(await outcomeOf(sam.send('addListItem', { ...sweets, ...theirs }))).toBe('notPermitted');
  });
});
