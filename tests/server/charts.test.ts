import { Person } from '../../dev/stage/person';
import { completionRate } from '../../domain/premium/charts';
import { getCharts } from '../../functions/src/premium/getCharts';
import { familyOfFour, privateStage } from '../support/scenes';

// The clocks go forward on Sunday 28 March. Sam feeds the cat daily at 23:30 for 0.50:
//   Friday 26    done
//   Saturday 27  missed
//   Sunday 28    done, but ticked at 00:30 on Monday, which is still Sunday in UTC
//   Monday 29    not yet due
// Mia wins Saturday's first-come chore for 3 points, and is given 10.00, which is not earned.
const stage = privateStage({ keepsData: true });
let family: Awaited<ReturnType<typeof familyOfFour>>;

beforeAll(async () => {
  stage.setTime('2027-03-26T09:00Z');
  family = await familyOfFour(stage);
  const { jo, sam, mia } = family;
  await jo.buyPremium();
  const cat = await jo.saveChore([sam], {
    repeat: 'daily',
    dueTime: '23:30',
    rewardAmount: '0.50',
  });
  await sam.tick(cat);
  stage.setTime('2027-03-27T09:00Z');
  await mia.tick(
    await jo.saveChore([sam, mia], {
      sharing: 'firstCome',
      rewardAmount: '3',
      rewardUnit: 'points',
    }),
  );
  await jo.credit(mia, '10');
  stage.setTime('2027-03-28T23:30Z');
  await sam.tick(cat, '2027-03-28');
  stage.setTime('2027-03-29T12:00Z');
  await stage.runJob('markMissed');
});

async function lastTwoWeeks(member: Person, weekStart: number) {
  await family.jo.send('updateHousehold', { weekStart });
  const { weeks, lines } = await family.jo.call(getCharts);
  const { figures } = lines.find(({ memberId }) => memberId === member.id)!;
  return [6, 7].map((index) => ({
    week: weeks[index],
    rate: completionRate(figures[index]),
    money: figures[index].money,
    points: figures[index].points,
  }));
}

test('with weeks from Monday, Sunday’s chore counts a week before its late pay', async () => {
  expect(await lastTwoWeeks(family.sam, 1)).toEqual([
    { week: '2027-03-22', rate: 67, money: '0.50', points: '0' },
    { week: '2027-03-29', rate: null, money: '0.50', points: '0' },
  ]);
});

test('with weeks from Sunday, Sunday’s chore moves to this week', async () => {
  expect(await lastTwoWeeks(family.sam, 0)).toEqual([
    { week: '2027-03-21', rate: 50, money: '0.50', points: '0' },
    { week: '2027-03-28', rate: 100, money: '0.50', points: '0' },
  ]);
});

test('a gift is not counted as earned', async () => {
  expect((await lastTwoWeeks(family.mia, 1))[0]).toEqual({
    week: '2027-03-22',
    rate: 100,
    money: '0.00',
    points: '3',
  });
});

test('a child gets only their own line', async () => {
  const { lines } = await family.sam.call(getCharts);
  expect(lines.map(({ memberId }) => memberId)).toEqual([family.sam.id]);
});

test('the charts cover eight weeks', async () => {
  const { weeks } = await family.sam.call(getCharts);
  expect(weeks).toHaveLength(8);
});
