import { isOverdue } from '../../domain/chores/occurrence';
import { paths } from '../../domain/paths';
import { outcomeOf, race } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';
import { balanceOf, choreOf, ledgerOf, occurrenceOf, occurrencesOf } from '../support/stored';

const stage = privateStage();

async function submittedChore() {
  const family = await familyOfFour(stage);
  const choreId = await family.jo.saveChore([family.sam], { requiresApproval: true });
  await family.sam.tick(choreId);
  return { ...family, choreId, work: family.sam.occurrence(choreId) };
}

test('the same tick from the child’s phone and a parent’s pays once', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const work = sam.occurrence(await jo.saveChore([sam]));
  expect(
    await race(
      (id) => sam.send('tickChore', work, id),
      (id) => jo.send('tickChore', work, id),
    ),
  ).toEqual(['done', 'done']);
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('a resent tick does not submit work that has been rejected since', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { requiresApproval: true });
  await sam.send('tickChore', sam.occurrence(choreId), 'first-tick');
  await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'reject' });
  expect(await sam.send('tickChore', sam.occurrence(choreId), 'first-tick')).toMatchObject({
    status: 'submitted',
  });
  expect((await occurrenceOf(sam, choreId)).status).toBe('open');
});

test('work pays what it was worth when it was submitted', async () => {
  const { jo, sam, choreId, work } = await submittedChore();
  await jo.saveChore([sam], { choreId, rewardAmount: '5.00', requiresApproval: true });
  await jo.send('reviewChore', { ...work, verdict: 'approve' });
  expect(await balanceOf(sam)).toBe('1.00');
});

test('two parents who approve at once pay once', async () => {
  const { jo, alex, sam, work } = await submittedChore();
  const approvals = [jo, alex].map(
    (parent) => (id: string) => parent.send('reviewChore', { ...work, verdict: 'approve' }, id),
  );
  expect(await race(...approvals)).toEqual(['alreadyReviewed', 'done']);
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('an approval and a rejection at once give one verdict', async () => {
  const { jo, alex, sam, choreId, work } = await submittedChore();
  const outcomes = await race(
    (id) => jo.send('reviewChore', { ...work, verdict: 'approve' }, id),
    (id) => alex.send('reviewChore', { ...work, verdict: 'reject' }, id),
  );
  expect(outcomes).toEqual(['alreadyReviewed', 'done']);
  const { status } = await occurrenceOf(sam, choreId);
  expect(status).toMatch(/^(approved|open)$/);
  expect(await balanceOf(sam)).toBe(status === 'approved' ? '1.00' : '0.00');
});

test('a rejection stays in the history after the work is approved', async () => {
  const { jo, sam, choreId, work } = await submittedChore();
  await jo.send('reviewChore', { ...work, verdict: 'reject', note: 'Water too' });
  await sam.tick(choreId);
  await jo.send('reviewChore', { ...work, verdict: 'approve' });
  expect(await occurrenceOf(sam, choreId)).toMatchObject({
    status: 'approved',
    note: null,
    rejections: [{ by: jo.id, note: 'Water too' }],
  });
});

test('a tick cannot be taken back once it is approved', async () => {
  const { jo, sam, work } = await submittedChore();
  await jo.send('reviewChore', { ...work, verdict: 'approve' });
  expect(await outcomeOf(sam.send('takeBackTick', work))).toBe('alreadyReviewed');
});

test('work that is done cannot be deleted', async () => {
  const { jo, work } = await submittedChore();
  expect(await outcomeOf(jo.send('deleteOccurrence', work))).toBe('alreadyDone');
});

describe('on Saturday, a weekly Sunday chore', () => {
  async function sundayChoreOnSaturday() {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], { repeat: 'weekly', dueDate: '2027-01-31' });
    stage.setTime('2027-02-06T09:00Z');
    return { sam, choreId };
  }

  test('can be ticked for tomorrow', async () => {
    const { sam, choreId } = await sundayChoreOnSaturday();
    expect(await outcomeOf(sam.tick(choreId, '2027-02-07'))).toBe('done');
  });

  test('cannot be ticked for next week', async () => {
    const { sam, choreId } = await sundayChoreOnSaturday();
    expect(await outcomeOf(sam.tick(choreId, '2027-02-14'))).toBe('tooEarlyToTick');
  });
});

test('a Monday chore ticked on Tuesday is next due on Monday', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'weekly' });
  stage.setTime('2027-02-02T08:00Z');
  await sam.tick(choreId, '2027-02-01');
  expect((await occurrencesOf(jo, choreId))[1]).toMatchObject({
    dueDate: '2027-02-08',
    status: 'open',
  });
});

test('a tick that waited offline finds a one-off that has moved', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam]);
  await jo.saveChore([sam], { choreId, dueDate: '2027-02-03' });
  expect(await sam.tick(choreId, '2027-02-01')).toMatchObject({ status: 'approved' });
});

test('a one-off is archived once everyone has finished it', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam, mia]);
  await sam.tick(choreId);
  expect((await choreOf(jo, choreId)).archived).toBe(false);
  await mia.tick(choreId);
  expect((await choreOf(jo, choreId)).archived).toBe(true);
});

describe('the missed job', () => {
  async function choreLeftUntil(time: string) {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam]);
    stage.setTime(time);
    await stage.runJob('markMissed');
    return { jo, sam, choreId };
  }

  test('leaves work that was due 23 h 59 min ago', async () => {
    const { jo, choreId } = await choreLeftUntil('2027-02-02T17:59Z');
    expect(await occurrencesOf(jo, choreId)).toMatchObject([{ status: 'open' }]);
  });

  test('marks work that was due 24 h ago', async () => {
    const { jo, choreId } = await choreLeftUntil('2027-02-02T18:00Z');
    expect(await occurrencesOf(jo, choreId)).toMatchObject([{ status: 'missed' }]);
  });

  test('leaves a one-off that it marks among the active chores', async () => {
    const { jo, choreId } = await choreLeftUntil('2027-02-02T18:00Z');
    expect((await choreOf(jo, choreId)).archived).toBe(false);
  });

  async function workSubmittedDaysAgo() {
    const { jo, choreId } = await submittedChore();
    stage.setTime('2027-02-04T18:00Z');
    await stage.runJob('markMissed');
    return (await occurrencesOf(jo, choreId))[0];
  }

  test('leaves submitted work of any age', async () => {
    const occurrence = await workSubmittedDaysAgo();
    expect(occurrence.status).toBe('submitted');
  });

  test('does not make submitted work overdue', async () => {
    const occurrence = await workSubmittedDaysAgo();
    expect(isOverdue(occurrence, stage.now)).toBe(false);
  });

  test('makes every later tick of that work wait for approval', async () => {
    const { sam, choreId } = await choreLeftUntil('2027-02-05T09:00Z');
    expect(await sam.tick(choreId, '2027-02-01')).toMatchObject({ status: 'submitted' });
    await sam.send('takeBackTick', sam.occurrence(choreId, '2027-02-01'));
    expect(await sam.tick(choreId, '2027-02-01')).toMatchObject({ status: 'submitted' });
  });

  test('serves the other households when one fails', async () => {
    const [broken, healthy] = [await stage.createHome(), await stage.createHome()];
    await stage.database
      .collection(paths.chores(broken.householdId))
      .doc(await broken.saveChore([broken], { isOptional: true }))
      .delete();
    const choreId = await healthy.saveChore([healthy], { dueTime: '19:00' });
    stage.setTime('2027-02-05T09:00Z');
    await expect(stage.runJob('markMissed')).rejects.toThrow('1 pieces of work failed');
    expect(await occurrencesOf(healthy, choreId)).toMatchObject([{ status: 'missed' }]);
  });
});
