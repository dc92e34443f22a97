import { EventEmitter, once } from 'node:events';
import { PARENT_PIN } from '../../dev/demo/logins';
import { CHILD_PIN, Person } from '../../dev/stage/person';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { sortBy } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { SECOND } from '../../domain/time/durations';
import * as chatResources from '../../src/data/resources/chats';
import { Timeout } from '../../src/data/server/timing';
import { eventually } from '../support/eventually';
import { openChat, writeMessage } from '../support/phone/chat';
import { Phone } from '../support/phone/phone';
import { linkedFamilies, parentAndChild, phoneStage } from '../support/scenes';
import { messagesOf, storedIn } from '../support/stored';

const stage = phoneStage();
const RETRY = 'Not sent – retry';

async function withUnsentMessage(person: Person, chatName?: string) {
  const phone = await openChat(person, chatName);
  phone.goOffline();
  await phone.see(/^Offline/);
  await writeMessage(phone, 'Running late');
  await phone.see(RETRY);
  await phone.press('Back');
  await phone.see('Not sent');
  expect(phone.storage.dump()).toContain('Running late');
  return phone;
}

async function reconnect(phone: Phone) {
  phone.goOnline();
  await phone.seeNo(/^Offline/);
}

function goneFrom(phone: Phone) {
  return eventually(() => expect(phone.storage.dump()).not.toContain('Running late'));
}

describe('a message written offline', () => {
  test('outlasts going back and a restart, and goes only when it is retried', async () => {
    const jo = await stage.createHome();
    const phone = await withUnsentMessage(jo);
    await reconnect(phone);
    await phone.restart();
    await phone.press('Chats', 'Everyone');
    await phone.see('Running late');
    await writeMessage(phone, 'Hello');
    await eventually(async () => expect(await messagesOf(jo)).toEqual(['Hello']));
    await phone.press(RETRY);
    await eventually(async () => expect(await messagesOf(jo)).toContain('Running late'));
  });

  test('can be discarded', async () => {
    const phone = await withUnsentMessage(await stage.createHome());
    await phone.press('Everyone', 'Discard message');
    await phone.answer('Discard');
    await phone.seeNo('Running late');
    await goneFrom(phone);
  });

  test('is kept from the child who is handed the phone', async () => {
    const { jo } = await parentAndChild(stage);
    await jo.send('setPin', { memberId: jo.id, pin: PARENT_PIN });
    const phone = await withUnsentMessage(jo);
    await reconnect(phone);
    await phone.press('Today', 'Hand the phone over', 'Sam');
    await phone.fill({ 'PIN for Sam': CHILD_PIN });
    await phone.press('Let’s go');
    await phone.see(/^Hi, Sam/);
    await phone.press('Chats', 'Everyone');
    await phone.see('Say hello!');
    expect(phone.storage.dump()).toContain('Running late');
  });

  test('goes at sign-out, after a warning', async () => {
    const phone = await withUnsentMessage(await stage.createHome());
    await phone.press('Family', 'Settings', 'Sign out');
    expect(await phone.answer('Sign out')).toContain('One chat message has not been sent');
    await goneFrom(phone);
  });

  test('goes when the phone is signed out from afar', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const phone = await withUnsentMessage(sam);
    await jo.send('signOutPhones', { memberId: sam.id });
    await reconnect(phone);
    await goneFrom(phone);
  });

  test('goes when the device becomes a board, after a warning', async () => {
    const { jo } = await parentAndChild(stage);
    await jo.send('setPin', { memberId: jo.id, pin: PARENT_PIN });
    const phone = await withUnsentMessage(jo);
    await reconnect(phone);
    await phone.press('Family', 'Family board', 'Use as family board');
    expect(await phone.answer('Discard')).toContain('One chat message has not been sent');
    await phone.control('Leave the board');
    await goneFrom(phone);
  });

  test('goes with its chat', async () => {
    const { jo, nana, linkId } = await linkedFamilies(stage);
    await jo.send('saveChatGroup', { groupId: 'shared', name: 'Grown-ups', memberIds: [], linkId });
    const phone = await withUnsentMessage(nana, 'Grown-ups');
    await jo.send('unlink', { linkId });
    await reconnect(phone);
    await goneFrom(phone);
  });

  test('goes when its author is removed from the household', async () => {
    const jo = await stage.createHome();
    const alex = await jo.invite('parent', 'Alex');
    const phone = await withUnsentMessage(alex);
    await jo.send('removeMember', { memberId: alex.id });
    await reconnect(phone);
    await goneFrom(phone);
  });
});

describe('on a slow connection, the second of two messages', () => {
  afterEach(() => jest.mocked(chatResources.sendMessage).mockRestore());

  /** Holds the first message up for a second, and then lets it through or loses it. */
  async function writeTwo(fate: 'arrives' | 'is lost') {
    const jo = await stage.createHome();
    const phone = await openChat(jo);
    const send = chatResources.sendMessage;
    const line = new EventEmitter();
    jest.spyOn(chatResources, 'sendMessage').mockImplementationOnce(async (...values) => {
      await once(line, 'clear');
      if (fate === 'is lost') throw new Timeout();
      return send(...values);
    });
    await writeMessage(phone, 'First');
    await writeMessage(phone, 'Second');
    setTimeout(() => line.emit('clear'), SECOND);
    await phone.seeNo('Sending…');
    return { jo, phone };
  }

  test('arrives after the first', async () => {
    const { jo } = await writeTwo('arrives');
    const messages = await storedIn(jo, (id) => paths.messages(id, FAMILY_CHAT_ID));
    expect(sortBy(messages, ({ sentAt }) => sentAt.getTime())).toMatchObject([
      { text: 'First' },
      { text: 'Second' },
    ]);
  });

  test('is held back if the first is lost', async () => {
    const { jo, phone } = await writeTwo('is lost');
    expect(phone.screen.getAllByText(RETRY)).toHaveLength(2);
    expect(await messagesOf(jo)).toEqual([]);
  });
});

test('a chat read offline stays read through a restart, and the server is told later', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.say('Home soon');
  const phone = await Phone.of(jo);
  await phone.press('Chats');
  await phone.see('New');
  phone.goOffline();
  await phone.press('Everyone');
  await phone.see('Home soon');
  await phone.press('Back');
  await phone.see('Sam: Home soon');
  expect(phone.shows('New')).toBe(false);

  await phone.restart();
  await phone.press('Chats');
  await phone.see('Sam: Home soon');
  expect(phone.shows('New')).toBe(false);

  phone.goOnline();
  await eventually(async () =>
    expect(await storedIn(jo, (id) => paths.readMarkers(id, FAMILY_CHAT_ID))).toMatchObject([
      { id: jo.id },
    ]),
  );
});
