import { paths } from '../../domain/paths';
import { race } from '../support/outcomes';
import { familyOfFour, privateStage, writeAll } from '../support/scenes';
import { balanceOf, householdOf, ledgerOf, storedIn } from '../support/stored';
import { format1Family } from '../support/upgradeScenes';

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

test('a challenge expires 24 hours after the end of its last day', async () => {
  const { challenge } = await challengedChild(1);
  const statuses = [];
  for (const time of ['2027-03-08T23:59Z', '2027-03-09T00:00Z']) {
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

describe('a tick that arrives after the last day', () => {
  test.each([
    { dueDate: '2027-03-07', arrival: '2027-03-08T07:30Z', approvedCount: 1 },
    { dueDate: '2027-03-08', arrival: '2027-03-08T07:30Z', approvedCount: 0 },
    { dueDate: '2027-03-07', arrival: '2027-03-08T23:59Z', approvedCount: 1 },
    { dueDate: '2027-03-07', arrival: '2027-03-09T00:00Z', approvedCount: 0 },
  ])(
    'due on $dueDate and in at $arrival counts $approvedCount',
    async ({ dueDate, arrival, approvedCount }) => {
      const { jo, sam, challenge } = await challengedChild(2);
      const work = sam.occurrence(
        await jo.saveChore([sam], { dueDate, requiresApproval: true }),
        dueDate,
      );
      stage.setTime(arrival);
      await sam.send('tickChore', work);
      await jo.send('reviewChore', { ...work, verdict: 'approve' });
      expect(await challenge()).toMatchObject({ approvedCount });
    },
  );

  test('keeps the challenge open until it is reviewed, and wins the bonus', async () => {
    const { jo, sam } = await challengedChild(1);
    stage.setTime('2027-03-07T09:00Z');
    const work = sam.occurrence(await jo.saveChore([sam], { requiresApproval: true }));
    stage.setTime('2027-03-08T07:30Z');
    await stage.runJob('expireChallenges');
    await sam.send('tickChore', work);
    stage.setTime('2027-03-12T09:00Z');
    await stage.runJob('expireChallenges');
    await jo.send('reviewChore', { ...work, verdict: 'approve' });
    expect(await ledgerOf(sam)).toContain('bonus 5.00');
  });
});

test('the household, which siblings read, learns only the day of a win', async () => {
  const { jo, submit } = await challengedChild(1);
  const approval = await submit();
  const household = await householdOf(jo);
  await jo.send('reviewChore', approval);
  expect(await householdOf(jo)).toEqual({ ...household, lastChallengeWonOn: '2027-03-01' });
});

test('a challenge that is over keeps its currency when the household’s changes', async () => {
  const { jo, earlierWork, challenge } = await challengedChild(1);
  await jo.send('reviewChore', { ...earlierWork, verdict: 'reject' });
  stage.setTime('2027-03-09T09:00Z');
  await stage.runJob('expireChallenges');
  await jo.send('updateHousehold', { currency: 'EUR' });
  expect((await challenge()).currency).toBe('GBP');
});

test('a challenge of format 1 gains the household’s currency, and nothing else changes', async () => {
  const { jo } = await format1Family(stage);
  const [stored] = await storedIn(jo, paths.challenges);
  await stage.runJob('upgradeData');
  expect(await storedIn(jo, paths.challenges)).toEqual([{ ...stored, currency: 'GBP' }]);
});

test('a challenge that format 1 paid in an earlier currency keeps that one', async () => {
  const { jo } = await format1Family(stage);
  const [challenge] = await storedIn(jo, paths.challenges);
  const [entry] = await storedIn(jo, paths.ledger);
  const bonus = { ...entry, id: 'bonus', kind: 'bonus', refId: challenge.id, currency: 'JPY' };
  await writeAll(stage, paths.ledger(jo.householdId), [bonus]);
  await stage.runJob('upgradeData');
  expect(await storedIn(jo, paths.challenges)).toMatchObject([{ currency: 'JPY' }]);
});
