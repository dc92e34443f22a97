import { paths } from '../../domain/paths';
import { race } from '../support/outcomes';
import { familyOfFour, privateStage } from '../support/scenes';
import { balanceOf, ledgerOf, storedIn } from '../support/stored';

const stage = privateStage();

async function challengedChild(targetCount: number) {
  const family = await familyOfFour(stage);
  const { jo, sam } = family;
  await jo.buyPremium('chorelark_premium_monthly');
  const submit = async () => {
    const work = sam.occurrence(await jo.saveChore([sam], { requiresApproval: true }));
    await sam.send('tickChore', work);
    return { ...work, verdict: 'approve' } as const;
  };
  const earlierWork = await submit();
  stage.setTime('2027-03-01T09:00Z');
  await jo.send('startChallenge', {
    memberId: sam.id,
    targetCount,
    lastDay: '2027-03-07',
    bonusAmount: '5',
    unit: 'money',
  });
  return {
    ...family,
    submit,
    earlierWork,
    challenge: async () => (await storedIn(sam, paths.challenges))[0],
  };
}

test('the winning chore, approved twice at once, pays one reward and one bonus', async () => {
  const { jo, alex, sam, submit } = await challengedChild(1);
  const approval = await submit();
  await race(
    (id) => jo.send('reviewChore', approval, id),
    (id) => alex.send('reviewChore', approval, id),
  );
  expect(await ledgerOf(sam)).toEqual(['bonus 5.00', 'reward 1.00']);
  expect(await balanceOf(sam)).toBe('6.00');
});

test('more work after a win pays no second bonus', async () => {
  const { jo, sam, submit, challenge } = await challengedChild(1);
  await jo.send('reviewChore', await submit());
  await jo.send('reviewChore', await submit());
  expect((await challenge()).status).toBe('won');
  expect(await balanceOf(sam)).toBe('7.00');
});

test('neither work from before the start nor a sibling’s counts', async () => {
  const { jo, mia, earlierWork, challenge } = await challengedChild(2);
  await jo.send('reviewChore', earlierWork);
  await mia.tick(await jo.saveChore([mia]));
  expect((await challenge()).approvedCount).toBe(0);
});

test('a challenge expires at the end of its last day', async () => {
  const { challenge } = await challengedChild(1);
  const statuses = [];
  for (const time of ['2027-03-07T23:59Z', '2027-03-08T00:00Z']) {
    stage.setTime(time);
    await stage.runJob('expireChallenges');
    statuses.push((await challenge()).status);
  }
  expect(statuses).toEqual(['active', 'expired']);
});

test('work submitted in time wins the bonus even if it is reviewed after a lapse', async () => {
  const { jo, sam, submit } = await challengedChild(1);
  stage.setTime('2027-03-07T23:00Z');
  const approval = await submit();
  stage.setTime('2027-03-10T09:00Z');
  await stage.runJob('expireChallenges');
  await jo.send('reviewChore', approval);
  expect(await ledgerOf(sam)).toContain('bonus 5.00');
});
