import type { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { outcomeOf, race } from '../support/outcomes';
import {
  allow,
  familyOfFour,
  givePhone,
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  waitUntil,
} from '../support/scenes';
import { balanceOf, choreOf, ledgerOf, pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

const fiftyPence = { rewardAmount: '0.50', rewardUnit: 'money' } as const;

/** Has the child tick some chores at 0.50, and returns the rows that a parent then sees. */
async function submit(parent: Person, child: Person, count: number) {
  const rows = [];
  for (const index of range(count)) {
    const choreId = await parent.saveChore([child], {
      ...fiftyPence,
      title: `Chore ${index + 1}`,
      requiresApproval: true,
    });
    await child.tick(choreId);
    rows.push({ ...child.occurrence(choreId), shownReward: fiftyPence });
  }
  return rows;
}

describe('Approve all', () => {
  test('pays for the rows shown, and not for one that came in since', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const rows = await submit(jo, sam, 3);
    await jo.send('approveChores', { approvals: rows.slice(0, 2) });
    expect(await balanceOf(sam)).toBe('1.00');
  });

  test('pays once when both parents press it together', async () => {
    const { jo, alex, sam } = await familyOfFour(stage);
    const approvals = await submit(jo, sam, 2);
    await race(
      (id) => jo.send('approveChores', { approvals }, id),
      (id) => alex.send('approveChores', { approvals }, id),
    );
    expect(await ledgerOf(sam)).toEqual(['reward 0.50', 'reward 0.50']);
  });

  test('pays once for a row that is named twice', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const [row] = await submit(jo, sam, 1);
    await jo.send('approveChores', { approvals: [row, { ...row }] });
    expect(await ledgerOf(sam)).toEqual(['reward 0.50']);
  });

  test('passes over a row that the other parent has sent back', async () => {
    const { jo, alex, sam } = await familyOfFour(stage);
    const approvals = await submit(jo, sam, 2);
    await alex.send('reviewChore', { ...approvals[0], verdict: 'reject' });
    await jo.send('approveChores', { approvals });
    expect(await balanceOf(sam)).toBe('0.50');
  });

  test('wins a challenge once, though it goes past the target', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.buyPremium();
    await jo.send('startChallenge', {
      memberId: sam.id,
      targetCount: 2,
      lastDay: '2027-02-07',
      bonusAmount: '5',
      unit: 'money',
    });
    await jo.send('approveChores', { approvals: await submit(jo, sam, 4) });
    expect(await balanceOf(sam)).toBe('7.00');
  });

  test('adds every reward to the day’s tally', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('approveChores', { approvals: await submit(jo, sam, 3) });
    expect(await storedIn(jo, paths.tallies)).toMatchObject([{ done: 3, money: 150 }]);
  });

  test('archives a one-off that two children have finished', async () => {
    const { jo, sam, mia } = await parentAndTwoChildren(stage);
    const choreId = await jo.saveChore([sam, mia], { requiresApproval: true });
    await sam.tick(choreId);
    await mia.tick(choreId);
    await jo.send('approveChores', {
      approvals: [sam.occurrence(choreId), mia.occurrence(choreId)],
    });
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('tells the child in one push', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await givePhone(sam);
    await jo.send('approveChores', { approvals: await submit(jo, sam, 3) });
    expect(await pushesTo(sam)).toEqual(['3 chores approved / Well done! You earned £1.50.']);
  });
});

describe('when Sam takes back his own 0.50 chore, makes it 500 and ticks again', () => {
  async function raisedUnderAParentsFinger() {
    const { jo, sam } = await parentAndChild(stage);
    await allow(jo, sam, 'assignChores');
    const choreId = await sam.saveChore([sam], fiftyPence);
    await sam.tick(choreId);
    await sam.send('takeBackTick', sam.occurrence(choreId));
    await sam.send('saveChore', { choreId, rewardAmount: '500' });
    await sam.tick(choreId);
    return { jo, row: { ...sam.occurrence(choreId), shownReward: fiftyPence } };
  }

  test('an approval of 0.50 is refused', async () => {
    const { jo, row } = await raisedUnderAParentsFinger();
    expect(await outcomeOf(jo.send('reviewChore', { ...row, verdict: 'approve' }))).toBe(
      'rewardChanged',
    );
  });

  test('Approve all is refused', async () => {
    const { jo, row } = await raisedUnderAParentsFinger();
    expect(await outcomeOf(jo.send('approveChores', { approvals: [row] }))).toBe('rewardChanged');
  });
});

test('five ticks from two children leave one push for each on a parent’s phone', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  await givePhone(jo);
  await submit(jo, sam, 3);
  await submit(jo, mia, 2);
  const { pushes } = await stage.inbox();
  const latestByTag = new Map(pushes.map(({ tag, title }) => [tag, title]));
  expect(Array.from(latestByTag.values())).toEqual([
    'Sam finished 3 chores',
    'Mia finished 2 chores',
  ]);
});

test('a push’s tag fits the 64 bytes that APNs takes', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await givePhone(jo);
  await submit(jo, sam, 1);
  expect((await stage.inbox()).pushes[0].tag).toMatch(/^[\w-]{1,64}$/);
});

describe('a parent’s own late tick needs no approval', () => {
  test('when the chore was missed', async () => {
    const jo = await stage.createHome();
    const choreId = await jo.saveChore([jo]);
    await waitUntil(stage, '2027-02-05T09:00Z');
    expect(await jo.tick(choreId, '2027-02-01')).toMatchObject({ status: 'approved' });
  });

  test('when the other parent has deleted the chore', async () => {
    const { jo, alex } = await familyOfFour(stage);
    const choreId = await jo.saveChore([jo]);
    await alex.send('deleteChore', { choreId });
    expect(await jo.tick(choreId)).toMatchObject({ status: 'approved' });
  });
});
