import { outcomeOf } from '../support/outcomes';
import {
  fillWithChores,
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  sendAway,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { choreOf, diaryOf, rotaOf, stillToDoIn } from '../support/stored';

const stage = privateStage();

const threeDaysAfter = { repeat: 'afterDone', repeatEvery: 3 } as const;

describe('a chore that is due three days after it was done', () => {
  async function samsRound(fields: ChoreFields = {}) {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], { ...fields, ...threeDaysAfter });
    return { jo, sam, choreId, first: sam.occurrence(choreId) };
  }

  test('makes one next round, though it is ticked twice', async () => {
    const { jo, sam, choreId, first } = await samsRound();
    await sam.send('tickChore', first);
    await jo.send('tickChore', first);
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam approved', '2027-02-04 Sam open']);
  });

  test('cannot be done again on the day of its tick', async () => {
    const { sam, choreId, first } = await samsRound();
    await sam.send('tickChore', first);
    expect(await outcomeOf(sam.tick(choreId, '2027-02-04'))).toBe('tooEarlyToTick');
  });

  test('counts from an early tick', async () => {
    const { jo, sam, choreId, first } = await samsRound();
    await sam.send('tickChore', first);
    stage.setTime('2027-02-03T09:00Z');
    await sam.tick(choreId, '2027-02-04');
    expect((await diaryOf(jo, choreId)).slice(2)).toEqual(['2027-02-06 Sam open']);
  });

  test('stays one thing to do while it is forgotten for weeks', async () => {
    const { jo } = await samsRound();
    await waitUntil(stage, '2027-03-01T09:00Z');
    expect(await stillToDoIn(jo)).toEqual(['2027-02-01 Sam missed']);
  });

  test.each([
    ['2027-02-02', '2027-02-04 Sam open'],
    ['2027-02-09', '2027-02-09 Sam open'],
  ])('ticked on 1 February and approved on %s goes on with %s', async (approvedOn, next) => {
    const { jo, sam, choreId, first } = await samsRound({ requiresApproval: true });
    await sam.send('tickChore', first);
    await waitUntil(stage, `${approvedOn}T09:00Z`);
    await jo.send('approveChores', { approvals: [first] });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam approved', next]);
  });

  test('makes no next round when it is rejected', async () => {
    const { jo, sam, choreId, first } = await samsRound({ requiresApproval: true });
    await sam.send('tickChore', first);
    await jo.send('reviewChore', { ...first, verdict: 'reject' });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam open']);
  });

  test('counts from a skip', async () => {
    const { jo, choreId, first } = await samsRound();
    await waitUntil(stage, '2027-02-05T09:00Z');
    await jo.send('deleteOccurrence', first);
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam skipped', '2027-02-08 Sam open']);
  });

  test('drops the next round when the skip is undone', async () => {
    const { jo, choreId, first } = await samsRound();
    await jo.send('deleteOccurrence', first);
    await jo.send('restoreOccurrence', first);
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam open']);
  });

  test('keeps a skip once the next round is done', async () => {
    const { jo, sam, choreId, first } = await samsRound();
    await jo.send('deleteOccurrence', first);
    stage.setTime('2027-02-04T09:00Z');
    await sam.tick(choreId);
    expect(await outcomeOf(jo.send('restoreOccurrence', first))).toBe('skipTooOld');
  });

  test('has one next round after a late tick on a skipped one is approved', async () => {
    const { jo, sam, choreId, first } = await samsRound();
    await jo.send('deleteOccurrence', first);
    stage.setTime('2027-02-02T09:00Z');
    await sam.send('tickChore', first);
    await jo.send('reviewChore', { ...first, verdict: 'approve' });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam approved', '2027-02-05 Sam open']);
  });

  test('waits for Sam to come home', async () => {
    const { jo, sam, choreId, first } = await samsRound();
    await sam.send('tickChore', first);
    await sendAway(jo, sam, '2027-02-03', '2027-02-06');
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam approved', '2027-02-07 Sam open']);
  });

  test('is archived when the next round would fall after its end', async () => {
    const { jo, sam, choreId, first } = await samsRound({ lastDay: '2027-02-03' });
    await sam.send('tickChore', first);
    expect((await choreOf(jo, choreId)).archived).toBe(true);
  });

  test('goes on above the free limit after Premium has lapsed', async () => {
    const { jo, sam, choreId, first } = await samsRound();
    await jo.buyPremium('chorelark_premium_monthly');
    await fillWithChores(jo, 15);
    stage.setTime('2027-03-10T09:00Z');
    await sam.send('tickChore', first);
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam approved', '2027-03-13 Sam open']);
  });
});

describe('by turns, such a chore', () => {
  async function samThenMia() {
    const family = await parentAndTwoChildren(stage);
    const { jo, sam, mia } = family;
    const choreId = await jo.saveChore([sam, mia], { ...threeDaysAfter, sharing: 'turns' });
    return { ...family, choreId, first: sam.occurrence(choreId) };
  }

  test('goes from Sam to Mia and back', async () => {
    const { jo, sam, mia, choreId } = await samThenMia();
    await sam.tick(choreId);
    stage.setTime('2027-02-04T09:00Z');
    await mia.tick(choreId);
    expect(await rotaOf(jo, choreId, 7)).toBe('S - - M - - S');
  });

  test('is Mia’s next, also when she was given Sam’s round', async () => {
    const { jo, mia, choreId, first } = await samThenMia();
    await jo.send('reassignOccurrence', { ...first, assigneeId: mia.id });
    await mia.send('tickChore', first);
    expect(await rotaOf(jo, choreId, 4)).toBe('M - - M');
  });

  test('passes over Mia while she is away', async () => {
    const { jo, sam, mia, choreId } = await samThenMia();
    await sam.tick(choreId);
    await sendAway(jo, mia, '2027-02-04', '2027-02-05');
    expect(await rotaOf(jo, choreId)).toBe('S - - S - -');
  });

  test('comes back to Sam when Mia is removed', async () => {
    const { jo, sam, mia, choreId } = await samThenMia();
    await sam.tick(choreId);
    await jo.send('removeMember', { memberId: mia.id });
    expect(await rotaOf(jo, choreId, 4)).toBe('S - - S');
  });

  test('starts for Mia today when Sam, who had missed his round, is removed', async () => {
    const { jo, sam, choreId } = await samThenMia();
    await waitUntil(stage, '2027-02-05T09:00Z');
    await jo.send('removeMember', { memberId: sam.id });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-05 Mia open']);
  });
});
