import type { Person } from '../../dev/stage/person';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import { familyOfFour, linkedFamilies, privateStage } from '../support/scenes';
import { messagesOf } from '../support/stored';

const stage = privateStage();

const chatOf = async ({ householdId }: Person, id: string) =>
  (await stage.database.get(paths.chatGroups(householdId), id))!;

describe('a co-parent’s chat with a child', () => {
  async function withAlexMadeAChild() {
    const family = await familyOfFour(stage);
    const { jo, alex, sam } = family;
    await alex.send('saveChatGroup', { groupId: 'ours', name: 'Ours', memberIds: [sam.id] });
    await sam.say('Between us', 'ours');
    await jo.send('setRole', { memberId: alex.id, role: 'child' });
    return family;
  }

  test('gains nobody when that parent is made a child and back', async () => {
    const { jo, alex, sam } = await withAlexMadeAChild();
    await jo.send('setRole', { memberId: alex.id, role: 'parent' });
    expect(await chatOf(jo, 'ours')).toMatchObject({
      memberIds: [alex.id, sam.id],
      isClosed: false,
    });
  });

  test('is closed, and shows no message, while it has no parent', async () => {
    const { jo } = await withAlexMadeAChild();
    expect(await chatOf(jo, 'ours')).toMatchObject({ isClosed: true, lastMessage: null });
  });

  test('cannot be joined by the owner once it is closed', async () => {
    const { jo } = await withAlexMadeAChild();
    expect(await outcomeOf(jo.send('saveChatGroup', { groupId: 'ours', name: 'Mine' }))).toBe(
      'notPermitted',
    );
  });

  test('can be deleted by the owner once it is closed', async () => {
    const { jo } = await withAlexMadeAChild();
    await jo.send('deleteChatGroup', { groupId: 'ours' });
    expect(await messagesOf(jo, 'ours')).toEqual([]);
  });
});

test('a removed parent’s chat goes to nobody else', async () => {
  const { jo, sam, alex } = await familyOfFour(stage);
  await alex.send('saveChatGroup', { groupId: 'ours', name: 'Ours', memberIds: [sam.id] });
  await jo.send('removeMember', { memberId: alex.id });
  expect(await chatOf(jo, 'ours')).toMatchObject({ memberIds: [sam.id], isClosed: true });
});

describe('a co-parent who is made a child', () => {
  async function demoted() {
    const jo = await stage.createHome();
    const alex = await jo.invite('parent', 'Alex');
    await jo.send('saveChatGroup', { groupId: 'parents', name: 'Parents', memberIds: [alex.id] });
    await jo.send('setRole', { memberId: alex.id, role: 'child' });
    return { jo, alex };
  }

  test('leaves a chat that holds only parents', async () => {
    const { jo } = await demoted();
    expect((await chatOf(jo, 'parents')).memberIds).toEqual([jo.id]);
  });

  test('stays in the family chat', async () => {
    const { jo, alex } = await demoted();
    expect((await chatOf(jo, FAMILY_CHAT_ID)).memberIds).toEqual([jo.id, alex.id]);
  });
});

test('a chat that a parent has to themselves survives their being made a child by mistake', async () => {
  const { jo, alex } = await familyOfFour(stage);
  await alex.send('saveChatGroup', { groupId: 'notes', name: 'Notes', memberIds: [] });
  await jo.send('setRole', { memberId: alex.id, role: 'child' });
  await jo.send('setRole', { memberId: alex.id, role: 'parent' });
  expect(await chatOf(alex, 'notes')).toMatchObject({ memberIds: [alex.id], isClosed: false });
});

test('a chat that was shared stays for parents after unlinking', async () => {
  const { jo, sam, linkId } = await linkedFamilies(stage);
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
  await jo.send('unlink', { linkId });
  expect(
    await outcomeOf(
      jo.send('saveChatGroup', { groupId: 'shared', memberIds: { added: [sam.id] } }),
    ),
  ).toBe('sharedChatParentsOnly');
});

describe('a parent who joins the linked family later', () => {
  async function withNewcomer() {
    const { jo, nana, linkId } = await linkedFamilies(stage);
    await jo.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
    return { jo, newcomer: await nana.invite('parent', 'Robin') };
  }

  test('is not added to a shared chat when it is renamed', async () => {
    const { jo, newcomer } = await withNewcomer();
    await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups' });
    expect((await chatOf(jo, 'shared')).memberIds).not.toContain(newcomer.id);
  });

  test('stays in through a later save, once let in', async () => {
    const { jo, newcomer } = await withNewcomer();
    await jo.send('saveChatGroup', { groupId: 'shared', addsNewLinkedParents: true });
    await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups' });
    expect((await chatOf(jo, 'shared')).memberIds).toContain(newcomer.id);
  });
});

test('a shared chat goes with its messages once everyone has left', async () => {
  const { jo, nana, linkId } = await linkedFamilies(stage);
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
  await jo.say('Bye', 'shared');
  for (const parent of [jo, nana])
    await parent.send('leaveSharedChat', { chatHouseholdId: jo.householdId, groupId: 'shared' });
  expect(await chatOf(jo, 'shared')).toBeNull();
  expect(await messagesOf(jo, 'shared')).toEqual([]);
});

test('nobody can leave the family chat', async () => {
  const jo = await stage.createHome();
  const chat = { chatHouseholdId: jo.householdId, groupId: FAMILY_CHAT_ID };
  expect(await outcomeOf(jo.send('leaveSharedChat', chat))).toBe('notPermitted');
});
