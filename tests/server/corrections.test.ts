import { paths } from '../../domain/paths';
import { outcomeOf, race } from '../support/outcomes';
import { correct, familyOfFour, privateStage } from '../support/scenes';
import { balanceOf, storedIn } from '../support/stored';

const stage = privateStage();

async function overpaid() {
  const family = await familyOfFour(stage);
  await family.sam.tick(await family.jo.saveChore([family.sam], { rewardAmount: '150' }));
  return family;
}

const reward = { kind: 'reward' } as const;

test('a correction names its entry', async () => {
  const { jo, sam } = await overpaid();
  const [{ id }] = await storedIn(sam, paths.ledger);
  await correct(jo, sam, reward);
  expect(await storedIn(sam, paths.ledger, { kind: 'manual' })).toMatchObject([
    { refId: id, amount: '-150.00', createdBy: jo.id },
  ]);
});

test('of two parents who correct an entry at once, one is refused', async () => {
  const { jo, alex, sam } = await overpaid();
  expect(
    await race(
      () => correct(jo, sam, reward),
      () => correct(alex, sam, reward),
    ),
  ).toEqual(['alreadyCorrected', 'done']);
  expect(await balanceOf(sam)).toBe('0.00');
});

test.each(['-150.01', '1'])('%s is no correction of 150.00', async (amount) => {
  const { jo, sam } = await overpaid();
  expect(await outcomeOf(correct(jo, sam, reward, amount))).toBe('notACorrection');
});

test('an entry cannot be corrected in a sibling’s wallet', async () => {
  const { jo, sam, mia } = await overpaid();
  const [{ id }] = await storedIn(sam, paths.ledger);
  const correction = {
    memberId: mia.id,
    unit: 'money',
    amount: '-1',
    reason: 'Oops',
    correctsId: id,
  } as const;
  expect(await outcomeOf(jo.send('adjustWallet', correction))).toBe('entryGone');
});

test('an entry in a former currency cannot be corrected', async () => {
  const { jo, sam } = await overpaid();
  await jo.send('recordPayout', { memberId: sam.id, unit: 'money', amount: '150' });
  await jo.send('updateHousehold', { currency: 'JPY' });
  expect(await outcomeOf(correct(jo, sam, reward))).toBe('formerCurrency');
});

describe('corrected to 1.50 a week later, a reward', () => {
  async function corrected() {
    const { jo, sam } = await overpaid();
    stage.setTime('2027-02-09T09:00Z');
    await correct(jo, sam, reward, '-148.50');
    return { jo, sam };
  }

  test('counts as 1.50 earned on its own day', async () => {
    const { sam } = await corrected();
    expect(await storedIn(sam, paths.tallies)).toMatchObject([{ day: '2027-02-01', money: 150 }]);
  });

  test('counts in full again once the correction is corrected', async () => {
    const { jo, sam } = await corrected();
    await correct(jo, sam, { kind: 'manual' });
    expect(await storedIn(sam, paths.tallies)).toMatchObject([{ day: '2027-02-01', money: 15000 }]);
  });
});

test('a correction after a change of zone counts on the day that its reward did', async () => {
  stage.setTime('2027-02-07T20:00Z');
  const { jo, sam } = await overpaid();
  await jo.send('updateHousehold', { timeZone: 'Asia/Tokyo' });
  await correct(jo, sam, reward);
  expect(await storedIn(sam, paths.tallies)).toMatchObject([{ day: '2027-02-07', money: 0 }]);
});
