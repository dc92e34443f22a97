import { before, MINUTE } from '../../domain/time/durations';
import { Person } from '../stage/person';
import type { DemoFamily } from './demoFamily';
import { seedLists } from './seedLists';

export async function seedSharing(family: DemoFamily): Promise<void> {
  const { jo, alex, sam, mia, nana } = family;
  const { stage } = jo;
  const linkId = await jo.linkWith(nana);
  await seedLists(family, linkId);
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
