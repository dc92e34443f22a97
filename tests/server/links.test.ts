import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { announceMessage } from '../../functions/src/chats/announceMessage';
import { outcomeOf } from '../support/outcomes';
import { givePhone, linkedFamilies, privateStage } from '../support/scenes';
import { itemsOf, pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

function addMilk(guest: Person, host: Person, listId: string) {
  return outcomeOf(
    guest.send('addListItem', {
      listId,
      listHouseholdId: host.householdId,
      itemId: 'milk',
      text: 'Milk',
    }),
  );
}

describe('a pending link', () => {
  async function askedByNana() {
    const [jo, nana] = [await stage.createHome(), await stage.createHome()];
    const { linkId } = await nana.send('requestLink', await jo.send('createLinkCode', {}));
    return { nana, linkId };
  }

  test('shares nothing', async () => {
    const { nana, linkId } = await askedByNana();
    expect(await outcomeOf(nana.saveList({ sharedWithLinkId: linkId }))).toBe('linkGone');
  });

  test('cannot be accepted by the family that asked', async () => {
    const { nana, linkId } = await askedByNana();
    expect(await outcomeOf(nana.send('acceptLink', { linkId }))).toBe('notPermitted');
  });
});

test('a family cannot link with itself', async () => {
  const jo = await stage.createHome();
  const code = await jo.send('createLinkCode', {});
  expect(await outcomeOf(jo.send('requestLink', code))).toBe('linkToSelf');
});

test('a code that its own family tried still works for another', async () => {
  const [jo, nana] = [await stage.createHome(), await stage.createHome()];
  const code = await jo.send('createLinkCode', {});
  await outcomeOf(jo.send('requestLink', code));
  expect(await outcomeOf(nana.send('requestLink', code))).toBe('done');
});

test('a family cannot link twice with another', async () => {
  const { jo, nana } = await linkedFamilies(stage);
  const code = await jo.send('createLinkCode', {});
  expect(await outcomeOf(nana.send('requestLink', code))).toBe('alreadyLinked');
});

test('wrong link codes are counted, although the command is refused', async () => {
  const jo = await stage.createHome();
  const guess = () => outcomeOf(jo.send('requestLink', { code: 'AAAA2222' }));
  for (let tries = 0; tries < 10; tries += 1) expect(await guess()).toBe('codeWrong');
  expect(await guess()).toBe('tooManyWrongCodes');
});

test('the linked family edits only the lists that are shared with it', async () => {
  const { jo, nana, linkId } = await linkedFamilies(stage);
  const otherLinkId = await jo.linkWith(await stage.createHome());
  expect(await addMilk(nana, jo, await jo.saveList({ sharedWithLinkId: linkId }))).toBe('done');
  expect(await addMilk(nana, jo, await jo.saveList())).toBe('listGone');
  expect(await addMilk(nana, jo, await jo.saveList({ sharedWithLinkId: otherLinkId }))).toBe(
    'linkGone',
  );
});

test('renaming a shared list leaves it shared', async () => {
  const { jo, linkId } = await linkedFamilies(stage);
  await jo.saveList({ listId: await jo.saveList({ sharedWithLinkId: linkId }), name: 'Renamed' });
  expect(await storedIn(jo, paths.lists)).toMatchObject([
    { name: 'Renamed', sharedWithLinkId: linkId },
  ]);
});

describe('after unlinking', () => {
  async function unlinkedFamilies() {
    const { jo, nana, linkId } = await linkedFamilies(stage);
    const listId = await jo.saveList({ sharedWithLinkId: linkId }, ['Jam']);
    await jo.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
    await nana.send('unlink', { linkId });
    return { jo, nana, listId };
  }

  test('the other family is shut out of a list that was shared', async () => {
    const { jo, nana, listId } = await unlinkedFamilies();
    expect(await addMilk(nana, jo, listId)).toBe('listGone');
    expect(await itemsOf(jo, listId)).toHaveLength(1);
  });

  test('a family keeps the list that it owns', async () => {
    const { jo, listId } = await unlinkedFamilies();
    expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'Jam' }]);
  });

  test('a family has the chat that it owns to itself', async () => {
    const { jo } = await unlinkedFamilies();
    expect(await storedIn(jo, paths.chatGroups, { name: 'Shared' })).toMatchObject([
      { linkId: null, memberIds: [jo.id] },
    ]);
  });
});

describe('a shared chat', () => {
  async function sharedChat() {
    const families = await linkedFamilies(stage);
    await families.jo.send('saveChatGroup', {
      groupId: 'shared',
      name: 'Shared',
      memberIds: [],
      linkId: families.linkId,
    });
    return families;
  }

  test('holds both sides’ parents, by name', async () => {
    const { jo, nana } = await sharedChat();
    expect(await storedIn(jo, paths.chatGroups, { name: 'Shared' })).toMatchObject([
      { memberNames: { [jo.id]: 'Jo', [nana.id]: 'Nana' } },
    ]);
  });

  test('takes no child', async () => {
    const { jo, sam } = await sharedChat();
    expect(
      await outcomeOf(
        jo.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [sam.id] }),
      ),
    ).toBe('sharedChatParentsOnly');
  });

  test('cannot be made of a chat that has been private', async () => {
    const { jo, linkId } = await linkedFamilies(stage);
    await jo.send('saveChatGroup', { groupId: 'ours', name: 'Ours', memberIds: [] });
    await jo.send('saveChatGroup', { groupId: 'ours', name: 'Ours', memberIds: [], linkId });
    expect(await storedIn(jo, paths.chatGroups, { name: 'Ours' })).toMatchObject([
      { linkId: null, memberIds: [jo.id] },
    ]);
  });

  test('tells the other family of a message once, though the trigger fires twice', async () => {
    const { jo, sam, nana } = await sharedChat();
    for (const person of [jo, sam, nana]) await givePhone(person);
    await announceMessage(stage.run, {
      householdId: jo.householdId,
      groupId: 'shared',
      messageId: await jo.say('Lunch?', 'shared'),
    });
    expect(await pushesTo(nana)).toEqual(['Jo in Shared / Lunch?']);
    expect(await pushesTo(jo)).toEqual([]);
    expect(await pushesTo(sam)).toEqual([]);
  });

  test('mails a reported message to support, quoted', async () => {
    const { jo, nana } = await sharedChat();
    const messageId = await nana.say('Rude\nAuthor: someone else', 'shared', jo.householdId);
    await jo.send('reportMessage', {
      chatHouseholdId: jo.householdId,
      groupId: 'shared',
      messageId,
    });
    expect((await stage.inbox()).mail).toMatchObject([
      {
        to: 'support@chorelark.example',
        text: expect.stringContaining('> Rude\n> Author: someone else'),
      },
    ]);
  });
});
