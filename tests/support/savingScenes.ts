import type { Person } from '../../dev/stage/person';
import type { Stage } from '../../dev/stage/stage';
import { outcomeOf } from './outcomes';
import { parentAndTwoChildren } from './scenes';

export async function samWith(stage: Stage, amount: string) {
  const family = await parentAndTwoChildren(stage);
  await family.jo.credit(family.sam, amount);
  return family;
}

export const payOut = (parent: Person, child: Person, amount: string) =>
  outcomeOf(parent.send('recordPayout', { memberId: child.id, unit: 'money', amount }));
