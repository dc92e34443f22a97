import { range } from '../../domain/collections';
import { before, DAY } from '../../domain/time/durations';
import { Stage } from '../stage/stage';

const WEEKS = 8;

/** Seven children with weeks to chart: twins who do the same, huge points and a challenge just won. */
export async function seedLargeFamily(stage: Stage, email: string): Promise<void> {
  const goBack = (weeks: number): void => stage.setTime(before(new Date(), 7 * weeks * DAY));
  goBack(WEEKS);
  const owner = await stage.createHome({ email, rewardMode: 'both' });
  await owner.buyPremium();
  const winner = await owner.addChild('Maximiliana Wolfeschlegelstein');
  const twins = [winner, await owner.addChild('Ben')];
  const children = [...twins];
  for (const name of ['Cleo', 'Dev', 'Eli', 'Flo', 'Gus']) {
    goBack(WEEKS);
    children.push(await owner.addChild(name));
  }
  const rewards = [
    { rewardAmount: '12.25', rewardUnit: 'money' },
    { rewardAmount: '10.50', rewardUnit: 'money' },
    { rewardAmount: '1000000', rewardUnit: 'points' },
  ] as const;

  for (const week of range(WEEKS)) {
    goBack(WEEKS - 1 - week);
    if (week === WEEKS - 1)
      await owner.send('startChallenge', {
        memberId: winner.id,
        targetCount: rewards.length,
        lastDay: stage.today,
        bonusAmount: '5',
        unit: 'money',
      });
    for (const [index, reward] of rewards.entries()) {
      const choreId = await owner.saveChore(children, reward);
      const doers = children.filter(
        (child, place) => twins.includes(child) || (week + index) % place > 0,
      );
      for (const child of doers) await child.tick(choreId);
    }
  }
  stage.setTime(null);
}
