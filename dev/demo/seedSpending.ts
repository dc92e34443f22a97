import { randomUUID } from 'node:crypto';
import { Person } from '../stage/person';
import type { DemoFamily } from './demoFamily';

async function wishFor(child: Person, name: string, prices: Record<string, string>): Promise<void> {
  const listId = await child.saveList({ type: 'wish', name });
  for (const [text, amount] of Object.entries(prices)) {
    await child.send('addListItem', {
      listId,
      itemId: randomUUID(),
      text,
      target: { amount, unit: 'money' },
    });
  }
}

export async function seedSpending({ jo, sam, mia }: DemoFamily): Promise<void> {
  await jo.send('saveReward', {
    rewardId: 'film',
    title: 'Pick the film',
    amount: '20',
    unit: 'points',
  });
  await jo.send('saveReward', {
    rewardId: 'late',
    title: 'Stay up 30 minutes later',
    amount: '60',
    unit: 'points',
  });
  await jo.send('saveReward', {
    rewardId: 'zoo',
    title: 'A day at the zoo',
    amount: '400',
    unit: 'points',
  });
  await mia.send('askForReward', { rewardId: 'film' });
  await wishFor(sam, 'Sam’s wishes', { 'Dinosaur stickers': '2.50', 'Red scooter': '45' });
  await wishFor(mia, 'Mia’s wishes', { 'Watercolour set': '12', Headphones: '35' });
}
