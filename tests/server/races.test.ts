import { outcomeOf } from '../support/outcomes';
import { parentAndTwoChildren, privateStage, waitUntil } from '../support/scenes';
import { diaryOf, rotaOf } from '../support/stored';

const stage = privateStage();

describe.each(['none', 'weekly'] as const)('a first-come chore that repeats “%s”', (repeat) => {
  async function openToBoth() {
    const family = await parentAndTwoChildren(stage);
    const { jo, sam, mia } = family;
    const choreId = await jo.saveChore([sam, mia], {
      repeat,
      sharing: 'firstCome',
      requiresApproval: true,
    });
    return { ...family, choreId, sams: sam.occurrence(choreId), mias: mia.occurrence(choreId) };
  }

  test('moves for both', async () => {
    const { jo, choreId, sams } = await openToBoth();
    await jo.send('rescheduleOccurrence', { ...sams, dueDate: '2027-02-03' });
    expect(await rotaOf(jo, choreId, 3)).toBe('- - MS');
  });

  test('has one winner on the day that it was moved to', async () => {
    const { jo, sam, mia, sams, mias } = await openToBoth();
    await jo.send('rescheduleOccurrence', { ...sams, dueDate: '2027-02-03' });
    await waitUntil(stage, '2027-02-03T09:00Z');
    await mia.send('tickChore', mias);
    expect(await outcomeOf(sam.send('tickChore', sams))).toBe('takenByOther');
  });

  test('is joined by a newcomer on the day that it was moved to', async () => {
    const { jo, choreId, sams } = await openToBoth();
    await jo.send('rescheduleOccurrence', { ...sams, dueDate: '2027-02-03' });
    await jo.send('saveChore', { choreId, assigneeIds: { added: [jo.id] } });
    expect(await rotaOf(jo, choreId, 3)).toBe('- - JMS');
  });

  test('is skipped for both', async () => {
    const { jo, choreId, sams } = await openToBoth();
    await jo.send('deleteOccurrence', sams);
    expect(await diaryOf(jo, choreId, 2)).toEqual([
      '2027-02-01 Mia skipped',
      '2027-02-01 Sam skipped',
    ]);
  });

  test('comes back for both', async () => {
    const { jo, choreId, sams, mias } = await openToBoth();
    await jo.send('deleteOccurrence', sams);
    await jo.send('restoreOccurrence', mias);
    expect(await diaryOf(jo, choreId, 2)).toEqual(['2027-02-01 Mia open', '2027-02-01 Sam open']);
  });

  test('takes only the first of two late ticks after a skip', async () => {
    const { jo, sam, mia, sams, mias } = await openToBoth();
    await jo.send('deleteOccurrence', sams);
    await sam.send('tickChore', sams);
    expect(await outcomeOf(mia.send('tickChore', mias))).toBe('takenByOther');
  });

  test('cannot come back for Mia once Sam’s late tick has won it', async () => {
    const { jo, sam, sams, mias } = await openToBoth();
    await jo.send('deleteOccurrence', sams);
    stage.setTime('2027-02-01T21:00Z');
    await sam.send('tickChore', sams);
    expect(await outcomeOf(jo.send('restoreOccurrence', mias))).toBe('alreadyDone');
  });

  test('cannot be given to one person', async () => {
    const { jo, sams } = await openToBoth();
    expect(await outcomeOf(jo.send('reassignOccurrence', { ...sams, assigneeId: jo.id }))).toBe(
      'openToAll',
    );
  });

  test('opens after a rejection to those who share it by then', async () => {
    const { jo, sam, choreId, sams } = await openToBoth();
    await sam.send('tickChore', sams);
    await jo.send('saveChore', { choreId, assigneeIds: [sam.id, jo.id] });
    await jo.send('reviewChore', { ...sams, verdict: 'reject' });
    expect(await diaryOf(jo, choreId, 2)).toEqual(['2027-02-01 Jo open', '2027-02-01 Sam open']);
  });

  test('opens to nobody when it is rejected after its deletion', async () => {
    const { jo, sam, choreId, sams } = await openToBoth();
    await sam.send('tickChore', sams);
    await jo.send('deleteChore', { choreId });
    await jo.send('reviewChore', { ...sams, verdict: 'reject' });
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam ended']);
  });
});
