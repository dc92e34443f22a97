import {
  parentAndTwoChildren,
  privateStage,
  sendAway,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { diaryOf, rotaOf } from '../support/stored';

const stage = privateStage();

async function samThenMia(fields: ChoreFields = {}) {
  const family = await parentAndTwoChildren(stage);
  const { jo, sam, mia } = family;
  const choreId = await jo.saveChore([sam, mia], { repeat: 'daily', sharing: 'turns', ...fields });
  return { ...family, choreId, monday: sam.occurrence(choreId) };
}

test('Mia gets her share of weekly turns though she is away every second week', async () => {
  const { jo, mia, choreId } = await samThenMia({ repeat: 'weekly' });
  await jo.send('saveTwoHomes', {
    memberId: mia.id,
    from: '2027-02-01',
    awayDays: [7, 8, 9, 10, 11, 12, 13],
  });
  expect(await diaryOf(jo, choreId, 5)).toEqual([
    '2027-02-01 Sam open',
    '2027-02-08 Sam open',
    '2027-02-15 Mia open',
    '2027-02-22 Sam open',
    '2027-03-01 Mia open',
  ]);
});

test('Mia is next when Sam has done Friday and the series moves to Thursdays', async () => {
  const { jo, sam, choreId } = await samThenMia({ repeat: 'weekly', dueDate: '2027-02-05' });
  stage.setTime('2027-02-05T17:00Z');
  await sam.tick(choreId);
  stage.setTime('2027-02-06T09:00Z');
  await jo.send('saveChore', { choreId, dueDate: '2027-02-11' });
  expect(await diaryOf(jo, choreId, 2)).toEqual(['2027-02-05 Sam approved', '2027-02-11 Mia open']);
});

test('nobody inherits the 08:00 turn when Sam is marked away at 21:00', async () => {
  stage.setTime('2027-02-01T07:00Z');
  const { jo, sam, choreId } = await samThenMia({ dueTime: '08:00' });
  stage.setTime('2027-02-01T21:00Z');
  await sendAway(jo, sam, '2027-02-01', '2027-02-01');
  await jo.send('saveChore', { choreId, title: 'Feed the tiger' });
  expect(await rotaOf(jo, choreId, 1)).toBe('-');
});

describe('a turn still counts as Sam’s', () => {
  test('when it was skipped', async () => {
    const { jo, choreId, monday } = await samThenMia();
    await jo.send('deleteOccurrence', monday);
    await jo.send('saveChore', { choreId, title: 'Feed the tiger' });
    expect(await rotaOf(jo, choreId, 4)).toBe('- M S M');
  });

  test('when it was given away', async () => {
    const { jo, mia, choreId, monday } = await samThenMia();
    await jo.send('reassignOccurrence', { ...monday, assigneeId: mia.id });
    expect(await rotaOf(jo, choreId, 4)).toBe('M M S M');
  });

  test('when it was missed', async () => {
    const { jo, choreId } = await samThenMia({ repeat: 'weekly' });
    await waitUntil(stage, '2027-02-04T09:00Z');
    await jo.send('saveChore', { choreId, title: 'Feed the tiger' });
    expect(await diaryOf(jo, choreId, 2)).toEqual(['2027-02-01 Sam missed', '2027-02-08 Mia open']);
  });
});

test('turns keep alternating in the days that are generated later', async () => {
  const { jo, choreId } = await samThenMia();
  await waitUntil(stage, '2027-02-02T09:00Z');
  await waitUntil(stage, '2027-02-03T09:00Z');
  expect((await diaryOf(jo, choreId)).slice(60)).toEqual([
    '2027-04-02 Sam open',
    '2027-04-03 Mia open',
    '2027-04-04 Sam open',
  ]);
});

test('a turn that is sent back stays Sam’s, though the rota has changed since his tick', async () => {
  const { jo, sam, mia, choreId, monday } = await samThenMia({ requiresApproval: true });
  await sam.send('tickChore', monday);
  await jo.send('saveChore', { choreId, assigneeIds: [mia.id, sam.id] });
  await jo.send('reviewChore', { ...monday, verdict: 'reject' });
  await jo.send('saveChore', { choreId, title: 'Feed the tiger' });
  expect(await rotaOf(jo, choreId, 2)).toBe('S M');
});

describe.each(['09:00', '21:00'])(
  'Sam’s offline tick, arriving at %s for a turn that is now Mia’s,',
  (time) => {
    async function deliveredLate() {
      const scene = await samThenMia();
      const { jo, sam, mia, choreId, monday } = scene;
      await jo.send('saveChore', { choreId, assigneeIds: [mia.id, sam.id] });
      stage.setTime(`2027-02-01T${time}Z`);
      await sam.send('tickChore', monday);
      return scene;
    }

    test('spares her that day, and makes her next', async () => {
      const { jo, choreId } = await deliveredLate();
      expect(await diaryOf(jo, choreId, 3)).toEqual([
        '2027-02-01 Mia taken',
        '2027-02-01 Sam submitted',
        '2027-02-02 Mia open',
      ]);
    });

    test('leaves the turn to her alone when it is taken back', async () => {
      const { jo, sam, choreId, monday } = await deliveredLate();
      await sam.send('takeBackTick', monday);
      expect(await rotaOf(jo, choreId, 3)).toBe('M S M');
    });
  },
);

test('Sam’s offline tick counts as the first turn of a chore that has just become a rota', async () => {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily' });
  await jo.send('saveChore', { choreId, sharing: 'turns', assigneeIds: [mia.id, sam.id] });
  await sam.tick(choreId);
  expect(await rotaOf(jo, choreId, 3)).toBe('S M S');
});

test('a day that both had before the rota is nobody’s turn, whoever does it', async () => {
  const { jo, sam, choreId } = await samThenMia({ sharing: 'each', dueTime: '08:00' });
  await sam.tick(choreId);
  await jo.send('saveChore', { choreId, sharing: 'turns' });
  expect(await rotaOf(jo, choreId, 4)).toBe('MS S M S');
});
