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

test('nobody changes their own permissions, or the owner’s', async () => {
  const { jo, alex } = await familyOfFour(stage);
  expect([
    await outcomeOf(allow(alex, alex, 'approve')),
    await outcomeOf(allow(alex, jo, 'approve', false)),
  ]).toEqual(['notPermitted', 'notPermitted']);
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

  test('cannot edit or delete a parent’s chore', async () => {
    const { jo, sam } = await trustedChild();
    const choreId = await jo.saveChore([sam]);
    expect(await outcomeOf(sam.saveChore([sam], { choreId, rewardAmount: '100' }))).toBe(
      'notPermitted',
    );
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
  test('edits a shopping list, but never a sibling’s wishes', async () => {
    const { jo, sam, mia } = await familyOfFour(stage);
    await allow(jo, sam, 'manageLists');
    const addTo = (listId: string) =>
      outcomeOf(sam.send('addListItem', { listId, itemId: 'one', text: 'Sweets' }));
    expect([
      await addTo(await jo.saveList()),
      await addTo(await mia.saveList({ type: 'wish' })),
    ]).toEqual(['done', 'notPermitted']);
  });

  test('neither shares a list nor edits a linked family’s', async () => {
    const { jo, sam, nana, linkId } = await linkedFamilies(stage);
    await allow(jo, sam, 'manageLists');
    const theirs = {
      listId: await nana.saveList({ sharedWithLinkId: linkId }),
      listHouseholdId: nana.householdId,
    };
    expect(await outcomeOf(sam.saveList({ sharedWithLinkId: linkId }))).toBe('notPermitted');
    expect(
      await outcomeOf(sam.send('addListItem', { ...theirs, itemId: 'one', text: 'Sweets' })),
    ).toBe('notPermitted');
  });
});
