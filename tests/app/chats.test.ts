import { paths } from '../../domain/paths';
import { sendMessage } from '../../src/data/resources/chats';
import { eventually } from '../support/eventually';
import { openChat, writeMessage } from '../support/phone/chat';
import { Phone } from '../support/phone/phone';
import { allow, linkedFamilies, parentAndChild, sharedStage } from '../support/scenes';
import { messagesOf, storedIn } from '../support/stored';

const stage = sharedStage();

test('a message in a new group is unread for its members until they open it', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const [parents, childs] = [await Phone.of(jo), await Phone.of(sam)];
  await parents.press('Chats', 'New chat', 'Sam');
  await parents.fill({ Name: 'Surprise' });
  await parents.press('Save', 'Surprise');
  await writeMessage(parents, 'Cake on Friday');

  await childs.press('Chats');
  await childs.see('Jo: Cake on Friday');
  await childs.see('New');
  await childs.press('Surprise');
  await childs.see('Cake on Friday');
  await childs.press('Back');
  await childs.see('Jo: Cake on Friday');
  await childs.seeNo('New');
});

test('offline a message is not queued, and a retry sends it', async () => {
  const jo = await stage.createHome();
  const phone = await openChat(jo);
  phone.goOffline();
  await phone.see(/^Offline/);
  await writeMessage(phone, 'Hello');
  await phone.see('Not sent – retry');
  phone.goOnline();
  await writeMessage(phone, 'Second');
  await eventually(async () => expect(await messagesOf(jo)).toEqual(['Second']));
  await phone.press('Not sent – retry');
  await eventually(async () => expect((await messagesOf(jo)).sort()).toEqual(['Hello', 'Second']));
});

test('a retry of a message that did arrive leaves one message', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.unboxed(stage);
  await phone.signInAs(jo);
  const [group] = await storedIn(jo, paths.chatGroups);
  const message = { id: 'once', authorId: jo.id, text: 'Hello' };
  await sendMessage(phone.services.backend, group, message);
  await sendMessage(phone.services.backend, group, message);
  expect(await messagesOf(jo)).toEqual(['Hello']);
});

test('a member without the chat permission can read, and has nowhere to write', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await allow(jo, sam, 'chat', false);
  await jo.say('Bedtime');
  const phone = await openChat(sam);
  expect(phone.shows('Bedtime')).toBe(true);
  expect(phone.offers('Send')).toBe(false);
});

describe('in a shared chat, a linked parent', () => {
  async function nanaInSharedChat() {
    const { jo, nana, linkId } = await linkedFamilies(stage);
    await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups', memberIds: [], linkId });
    const messageId = await jo.say('Something rude', 'shared');
    return { jo, messageId, phone: await openChat(nana, 'Grown-ups') };
  }

  test('writes a message', async () => {
    const { jo, phone } = await nanaInSharedChat();
    await writeMessage(phone, 'Well!');
    await eventually(async () => expect(await messagesOf(jo, 'shared')).toContain('Well!'));
  });

  test('reports a message', async () => {
    const { messageId, phone } = await nanaInSharedChat();
    await phone.press('Report message');
    await phone.answer('Report');
    await phone.see('Reported. Thank you.');
    await eventually(async () =>
      expect((await stage.inbox()).mail).toContainEqual(
        expect.objectContaining({ text: expect.stringContaining(messageId) }),
      ),
    );
  });
});

test('a parent lets the linked family’s new parent into a shared chat', async () => {
  const { jo, nana, linkId } = await linkedFamilies(stage);
  await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups', memberIds: [], linkId });
  const robin = await nana.invite('parent', 'Robin');
  const phone = await openChat(jo, 'Grown-ups');
  await phone.press('Edit chat', 'Add the other family’s new parents', 'Save');
  await eventually(async () => {
    const chat = await stage.database.get(paths.chatGroups(jo.householdId), 'shared');
    expect(chat?.memberIds).toContain(robin.id);
  });
});
