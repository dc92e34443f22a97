import { Linking } from 'react-native';
import { eventually } from '../support/eventually';
import { outcomeOf } from '../support/outcomes';
import { openChat } from '../support/phone/chat';
import { Phone } from '../support/phone/phone';
import { allow, parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

describe('the safety reminder', () => {
  test('comes before a child can write, and only once', async () => {
    const { sam } = await parentAndChild(stage);
    const phone = await openChat(sam);
    await phone.see(/^Stay safe online/);
    expect(phone.offers('Send')).toBe(false);
    await phone.press('Got it');
    await phone.control('Send');
    await eventually(() => expect(phone.storage.dump()).toContain('safetyReadBy'));

    await phone.restart();
    await phone.press('Chats', 'Everyone');
    await phone.control('Send');
    expect(phone.shows(/^Stay safe online/)).toBe(false);
  });
});

describe('reporting a message at home', () => {
  test('is open to a child who may only read', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await allow(jo, sam, 'chat', false);
    const messageId = await jo.say('Something rude');
    const phone = await openChat(sam);
    await phone.press('Report message');
    expect(await phone.answer('Report')).not.toContain('unlink');
    await phone.see('Reported. Thank you.');
    await eventually(async () =>
      expect((await stage.inbox()).mail).toContainEqual(
        expect.objectContaining({ text: expect.stringContaining(messageId) }),
      ),
    );
  });

  test('is refused for its writer, and for anyone outside the chat', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveChatGroup', { groupId: 'private', name: 'Private', memberIds: [] });
    const report = {
      chatHouseholdId: jo.householdId,
      groupId: 'private',
      messageId: await jo.say('Secret', 'private'),
    };
    for (const person of [jo, sam, await stage.createHome()])
      expect(await outcomeOf(person.send('reportMessage', report))).toBe('notPermitted');
  });
});

test('Settings starts a mail to support', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phone = await Phone.of(await stage.createHome());
  await phone.press('Family', 'Settings', 'Contact support');
  expect(openUrl).toHaveBeenCalledWith('mailto:support@chorelark.example');
});

test.each(['I am new here', 'E-mail me a code instead'])(
  '“%s” says that continuing accepts the terms',
  async (way) => {
    const phone = await Phone.signedOut(stage);
    await phone.press(way);
    await phone.see('By continuing, you accept Chorelark’s terms.');
    expect(phone.offers('Terms')).toBe(true);
  },
);
