import { randomUUID } from 'node:crypto';
import { MINUTE, before } from '../../domain/time/durations';
import { Person } from '../stage/person';
import type { DemoFamily } from './demoFamily';

export async function seedSharing({ jo, alex, sam, mia, nana }: DemoFamily): Promise<void> {
  const { stage } = jo;
  const linkId = await jo.linkWith(nana);
  const listId = await jo.saveList({ name: 'Groceries' }, ['Milk', 'Bananas', 'Cat food', 'Pasta']);
  await jo.send('addListItem', { listId, itemId: randomUUID(), text: 'Bread', done: true });
  await jo.saveList({ name: 'Sunday lunch', sharedWithLinkId: linkId }, [
    'Potatoes',
    'Apples for the crumble',
  ]);
  await alex.saveList({ type: 'task', name: 'Packing for the coast' }, [
    'Wellies',
    'Bucket and spade',
    'Card games',
  ]);
  await jo.send('saveChatGroup', {
    groupId: 'grown-ups',
    name: 'Grown-ups',
    memberIds: [alex.id],
    linkId,
  });

  const messages: [Person, string, string?][] = [
    [jo, 'Still on for lunch on Sunday?', 'grown-ups'],
    [nana, 'Of course! I have put apples on the list.', 'grown-ups'],
    [alex, 'Home by six. Pasta tonight?'],
    [sam, 'YES 🍝🍝🍝'],
    [jo, 'Lovely. Whose turn is the table?'],
    [mia, 'Sam’s! And my room is tidy, come and look'],
  ];
  for (const [index, [author, text, groupId]] of messages.entries()) {
    stage.setTime(before(new Date(), (messages.length - index) * 7 * MINUTE));
    await author.say(text, groupId, jo.householdId);
  }
  stage.setTime(null);
}
