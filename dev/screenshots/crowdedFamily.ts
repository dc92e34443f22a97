import { range } from '../../domain/collections';
import { limits, textLimits } from '../../domain/limits';
import { PARENT_PIN } from '../demo/logins';
import { Person } from '../stage/person';
import { Stage } from '../stage/stage';

function longest(start: string, limit: number): string {
  return start.padEnd(limit, ' Wolfeschlegelsteinhausen').trim();
}

async function leaveClosedChat(owner: Person, child: Person): Promise<void> {
  const former = await owner.invite('parent', 'Former');
  await former.send('saveChatGroup', {
    groupId: 'closed',
    name: longest('Football with', textLimits.name),
    memberIds: [child.id],
  });
  await former.send('leaveHousehold', {});
}

/** A free household at its limits, with the longest names and largest amounts allowed. */
export async function seedCrowdedFamily(stage: Stage, email: string): Promise<void> {
  const owner = await stage.createHome({
    email,
    name: longest('The household of', textLimits.name),
    displayName: longest('Maximiliana', textLimits.displayName),
    rewardMode: 'both',
  });
  await owner.send('setPin', { memberId: owner.id, pin: PARENT_PIN });
  const names = [
    'Zoë',
    '李明',
    '👧 Mia',
    ...range(limits.members - 4).map((index) => `Child ${index + 4}`),
  ];
  const children: Person[] = [];
  for (const name of names) {
    const child = await owner.addChild(longest(name, textLimits.displayName));
    if (children.length === 0) await leaveClosedChat(owner, child);
    children.push(child);
  }

  const busy = children.slice(0, 3);

  for (const index of range(limits.freeChores)) {
    const title = longest(`Chore ${index + 1} sorts every sock by colour`, textLimits.title);
    const choreId = await owner.saveChore(busy, {
      title,
      picture: '🧦',
      rewardAmount: '1000000',
      requiresApproval: true,
    });
    if (index < 2) await busy[0]?.tick(choreId);
  }
  for (const person of [owner, ...busy]) {
    await owner.credit(person, '999999.99');
    await owner.credit(person, '1000000', 'points');
    await person.say(longest('A long message', 160));
  }
  await owner.saveList(
    { name: longest('Shopping for', textLimits.name) },
    range(20).map(() => longest('An item', textLimits.listItem)),
  );
}
