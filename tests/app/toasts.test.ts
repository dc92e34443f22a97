import { fireEvent } from '@testing-library/react-native/pure';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAnimatedStyle } from 'react-native-reanimated';
import { PARENT_PIN } from '../../dev/demo/logins';
import { Person } from '../../dev/stage/person';
import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { SECOND } from '../../domain/time/durations';
import { eventually } from '../support/eventually';
import { turnIntoBoard } from '../support/phone/board';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();
const PUSHED = /Home soon/;
const HEIGHT = 90;

function receiveChatPush(phone: Phone, { householdId }: Person) {
  phone.push.deliver({
    title: 'Alex',
    body: 'Home soon',
    wasTapped: false,
    destination: {
      screen: 'chat',
      householdId,
      chatHouseholdId: householdId,
      groupId: FAMILY_CHAT_ID,
    },
  });
}

/** The test renderer lays nothing out by itself. */
async function layOutToast(phone: Phone, text: RegExp) {
  await phone.see(text);
  fireEvent(phone.screen.getByText(text), 'layout', {
    nativeEvent: { layout: { height: HEIGHT } },
  });
}

function roomOn(phone: Phone) {
  return getAnimatedStyle(phone.screen.getAllByTestId('toast room')[0]!).height;
}

test('a chat toast waits until Undo has had its turn', async () => {
  const jo = await stage.createHome();
  await jo.saveList({ name: 'Groceries' }, ['Milk']);
  const phone = await Phone.of(jo);
  await phone.press('Lists', 'Groceries', 'Milk', 'Clear ticked');
  await phone.control('Undo');
  receiveChatPush(phone, jo);
  await sleep(0.3 * SECOND);
  expect(phone.shows(PUSHED)).toBe(false);
  await phone.press('Undo');
  await phone.see('Milk');
  await phone.see(PUSHED);
});

test('a screen makes room for a toast, until it goes by itself', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Family', 'Settings');
  receiveChatPush(phone, jo);
  await layOutToast(phone, PUSHED);
  await eventually(() => expect(roomOn(phone)).toBe(HEIGHT));
  await phone.seeNo(PUSHED);
  await eventually(() => expect(roomOn(phone)).toBe(0));
});

test('nothing moves for a toast until the finger has lifted', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  const button = await phone.control('All chores');
  receiveChatPush(phone, jo);
  await phone.see(PUSHED);
  fireEvent(button, 'touchStart');
  await layOutToast(phone, PUSHED);
  await sleep(0.3 * SECOND);
  expect(roomOn(phone)).toBe(0);
  fireEvent(button, 'touchEnd');
  await eventually(() => expect(roomOn(phone)).toBe(HEIGHT));
});

test('a sheet stays below a toast', async () => {
  const jo = await stage.createHome();
  const phone = await Phone.of(jo);
  await phone.press('Chats', 'New chat');
  receiveChatPush(phone, jo);
  await layOutToast(phone, PUSHED);
  const [sheet] = phone.screen.UNSAFE_getAllByProps({ keyboardBlurBehavior: 'restore' });
  expect(sheet!.props.topInset).toBe(HEIGHT);
});

test('a parent’s chat toast is not shown on the board that their device becomes', async () => {
  const { jo } = await parentAndChild(stage);
  await jo.send('setPin', { memberId: jo.id, pin: PARENT_PIN });
  const phone = await Phone.of(jo);
  receiveChatPush(phone, jo);
  await phone.see(PUSHED);
  await turnIntoBoard(phone);
  expect(phone.shows(PUSHED)).toBe(false);
});
