import type { DemoFamily } from './demoFamily';

export async function seedSpending({ jo, mia }: DemoFamily): Promise<void> {
  await jo.send('saveReward', {
    rewardId: 'film',
    title: 'Pick the film',
    picture: '🎬',
    amount: '20',
    unit: 'points',
  });
  await jo.send('saveReward', {
    rewardId: 'late',
    title: 'Stay up 30 minutes later',
    picture: '🌙',
    amount: '60',
    unit: 'points',
  });
  await jo.send('saveReward', {
    rewardId: 'zoo',
    title: 'A day at the zoo',
    picture: '🦁',
    amount: '400',
    unit: 'points',
  });
  await mia.send('askForReward', { rewardId: 'film' });
}
