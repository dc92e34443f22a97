import { Linking } from 'react-native';
import { Person } from '../../dev/stage/person';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { paths } from '../../domain/paths';
import type { PushPermission } from '../../src/services/push';
import { eventually } from '../support/eventually';
import { Phone } from '../support/phone/phone';
import { sharedStage } from '../support/scenes';
import { memberOf, storedIn } from '../support/stored';

const stage = sharedStage();

const tokensOf = async (person: Person) =>
  (await storedIn(person, paths.deviceTokens)).map(({ token }) => token);

async function askedForPermission(answer: PushPermission) {
  const jo = await stage.createHome();
  await jo.saveChore([jo]);
  const phone = await Phone.of(jo);
  phone.push.answer = answer;
  await phone.press('Turn on');
  return { jo, phone };
}

test('a refreshed token replaces the stored one', async () => {
  const { jo, phone } = await askedForPermission('granted');
  await eventually(async () => expect(await tokensOf(jo)).toHaveLength(1));
  const refreshed = await phone.push.rotateToken();
  await eventually(async () => expect(await tokensOf(jo)).toEqual([refreshed]));
});

test('a token is removed at sign-out', async () => {
  const { jo, phone } = await askedForPermission('granted');
  await eventually(async () => expect(await tokensOf(jo)).toHaveLength(1));
  await phone.press('Family', 'Settings', 'Sign out');
  await phone.answer('Sign out');
  await eventually(async () => expect(await tokensOf(jo)).toEqual([]));
});

test('a denied permission shows a banner that leads to the phone’s settings, and nothing else fails', async () => {
  const { phone } = await askedForPermission('denied');
  await phone.press(/^Reminders are off/, 'Feed the cat, for Jo');
  expect(Linking.openSettings).toHaveBeenCalled();
  await phone.press('Wallet');
  await phone.see('£1.00');
});

test('a tap that starts the app opens its chore, in the right household', async () => {
  const jo = await stage.createHome();
  const atCabin = await jo.createHome({ name: 'The cabin' });
  const choreId = await atCabin.saveChore([atCabin], { notes: 'The axe is in the shed' });
  const phone = await Phone.unboxed(stage);
  await phone.signInAs(jo);
  phone.push.deliver({
    title: '',
    body: '',
    wasTapped: true,
    destination: {
      screen: 'chore',
      householdId: atCabin.householdId,
      ...atCabin.occurrence(choreId),
    },
  });
  phone.openApp();
  await phone.see('The axe is in the shed');
});

test('a push that arrives in the open app is a toast that leads to its chat', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  const { householdId } = jo;
  phone.push.deliver({
    title: 'Sam',
    body: 'Hello',
    wasTapped: false,
    destination: {
      screen: 'chat',
      householdId,
      chatHouseholdId: householdId,
      groupId: FAMILY_CHAT_ID,
    },
  });
  await phone.press('Open');
  await phone.see('Say hello!');
});

test('a member turns one kind of notification off', async () => {
  const jo = await stage.createHome();
  await (await Phone.of(jo)).press('Family', 'Settings', 'Notifications', 'Chat messages');
  await eventually(async () =>
    expect((await memberOf(jo)).mutedNotifications).toEqual(['messages']),
  );
});
