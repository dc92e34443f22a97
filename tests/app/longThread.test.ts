import { FlatList } from 'react-native';
import { FAMILY_CHAT_ID, type Message } from '../../domain/chats/chat';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { eventually } from '../support/eventually';
import { openChat } from '../support/phone/chat';
import { phoneStage, writeAll } from '../support/scenes';

// Away from the other chat tests' project, where each stored message would fire a trigger.
const stage = phoneStage();

test('a long thread pages back, and a new message opens no gap', async () => {
  const jo = await stage.createHome();
  await writeAll(
    stage,
    paths.messages(jo.householdId, FAMILY_CHAT_ID),
    range(33).map((index) => ({
      id: `old-${index}`,
      authorId: jo.id,
      text: String(index),
      sentAt: new Date(index),
    })),
  );
  const phone = await openChat(jo);
  const loadedTexts = () =>
    phone.screen
      .UNSAFE_getAllByType(FlatList)
      .at(-1)!
      .props.data.map(({ text }: Message) => text);
  await eventually(() => expect(loadedTexts()).toHaveLength(30));
  await phone.press('Show older');
  await phone.seeNo('Show older');
  await jo.say('33');
  await eventually(() => expect(loadedTexts()).toEqual(range(34).map(String).reverse()));
});
