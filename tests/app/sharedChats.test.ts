import { without } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { openChat } from '../support/phone/chat';
import { linkedFamilies, phoneStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = phoneStage();

async function withSharedChat() {
  const { jo, nana, linkId } = await linkedFamilies(stage);
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups', memberIds: [], linkId });
  return { jo, nana };
}

test.each([
  ['started the chat', 'jo', 'nana'],
  ['was let in', 'nana', 'jo'],
] as const)('a name follows a rename in the family that %s', async (_family, writer, reader) => {
  const people = await withSharedChat();
  await people[writer].say('Sunday?', 'shared', people.jo.householdId);
  const phone = await openChat(people[reader], 'Grown-ups');
  await people[writer].send('updateProfile', { memberId: people[writer].id, displayName: 'Robin' });
  await phone.see('Robin');
});

test('a linked parent sees who is in the chat, by family', async () => {
  const { jo, nana } = await withSharedChat();
  await jo.invite('parent', 'Alex');
  const phone = await openChat(nana, 'Grown-ups');
  await phone.press('In this chat');
  await phone.control('Leave chat');
  expect(without(phone.texts(), 'In this chat')).toEqual([
    'Nana’s',
    'Nana',
    'You',
    'Home',
    'Jo',
    'Leave chat',
  ]);
});

test('a linked parent leaves, and an edit of the chat does not bring them back', async () => {
  const { jo, nana } = await withSharedChat();
  const phone = await openChat(nana, 'Grown-ups');
  await phone.press('In this chat', 'Leave chat');
  await phone.answer('Leave');
  await phone.control('New chat');
  await phone.seeNo('Grown-ups');
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Plans' });
  expect(await storedIn(jo, paths.chatGroups, { id: 'shared' })).toMatchObject([
    { memberIds: [jo.id], isClosed: false },
  ]);
});

test('the last parent of the family that started it is warned that leaving closes it', async () => {
  const { jo, nana } = await withSharedChat();
  const [jos, nanas] = [await openChat(jo, 'Grown-ups'), await openChat(nana, 'Grown-ups')];
  await jos.press('In this chat', 'Leave chat');
  expect(await jos.answer('Leave')).toContain('closes for good');
  await nanas.see(/^Closed/);
  expect(nanas.offers('Send')).toBe(false);
});
