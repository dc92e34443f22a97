import { outcomeOf } from '../support/outcomes';
import {
  parentAndTwoChildren,
  privateStage,
  sendAway,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { diaryOf, occurrenceOf, rotaOf, stillToDoIn } from '../support/stored';

const stage = privateStage();

/** Weekly, for Sam and Mia, from Wednesday 3 February. */
async function wednesdays(fields: ChoreFields) {
  const { jo, sam, mia } = await parentAndTwoChildren(stage);
  const choreId = await jo.saveChore([sam, mia], {
    repeat: 'weekly',
    dueDate: '2027-02-03',
    ...fields,
  });
  const sams = sam.occurrence(choreId, '2027-02-03');
  const edit = (changes: ChoreFields) => jo.send('saveChore', { ...changes, choreId });
  const moveToThursday = () => jo.send('rescheduleOccurrence', { ...sams, dueDate: '2027-02-04' });
  const addAndDeleteMiasTrip = async () => {
    await sendAway(jo, mia, '2027-02-03', '2027-02-05');
    await jo.send('deleteAbsence', { absenceId: 'trip' });
  };
  return { jo, sam, mia, choreId, sams, edit, moveToThursday, addAndDeleteMiasTrip };
}

describe('a trip that is added and deleted leaves Mia', () => {
  test('in a race that was moved, with her reminder', async () => {
    const scene = await wednesdays({ sharing: 'firstCome', reminderOffsetsMin: [30] });
    await scene.moveToThursday();
    await scene.addAndDeleteMiasTrip();
    expect(await occurrenceOf(scene.mia, scene.choreId, '2027-02-03')).toMatchObject({
      status: 'open',
      remindAt: new Date('2027-02-04T17:30Z'),
    });
  });

  test('her day of a series that Sam has done and left', async () => {
    const { jo, sam, mia, choreId, sams, edit, addAndDeleteMiasTrip } = await wednesdays({});
    await sam.send('tickChore', sams);
    await edit({ assigneeIds: [mia.id] });
    await addAndDeleteMiasTrip();
    expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-03 Mia open']);
  });

  test('her turn on a day for which Sam’s one-off was once sent back', async () => {
    const scene = await wednesdays({ repeat: 'none', sharing: 'turns', requiresApproval: true });
    await scene.sam.send('tickChore', scene.sams);
    await scene.jo.send('reviewChore', { ...scene.sams, verdict: 'reject' });
    await scene.edit({ repeat: 'daily', dueDate: '2027-02-02' });
    await scene.addAndDeleteMiasTrip();
    expect(await rotaOf(scene.jo, scene.choreId, 3)).toBe('- S M');
  });

  test('next, when Sam’s overdue round has given way to a weekly rota', async () => {
    const scene = await wednesdays({
      repeat: 'afterDone',
      sharing: 'turns',
      dueDate: '2027-02-01',
    });
    stage.setTime('2027-02-02T09:00Z');
    await scene.edit({ repeat: 'weekly', dueDate: '2027-02-03' });
    await scene.addAndDeleteMiasTrip();
    expect(await diaryOf(scene.jo, scene.choreId, 1)).toEqual(['2027-02-03 Mia open']);
  });
});

test('a round that comes from a day with an earlier due time is dealt only once', async () => {
  const scene = await wednesdays({ repeat: 'daily', sharing: 'turns', dueDate: '2027-02-01' });
  stage.setTime('2027-02-02T19:00Z');
  await scene.edit({ repeat: 'afterDone', dueDate: '2027-02-02', dueTime: '21:00' });
  const before = await diaryOf(scene.jo, scene.choreId);
  await scene.addAndDeleteMiasTrip();
  expect(await diaryOf(scene.jo, scene.choreId)).toEqual(before);
});

test('a race that was moved has one winner, though its series now goes by turns', async () => {
  const { sam, mia, choreId, sams, edit, moveToThursday } = await wednesdays({
    sharing: 'firstCome',
  });
  await moveToThursday();
  await edit({ sharing: 'turns' });
  await sam.send('tickChore', sams);
  expect(await outcomeOf(mia.tick(choreId, '2027-02-03'))).toBe('takenByOther');
});

test('a day that was skipped weeks ahead does not put off the first round', async () => {
  const { jo, sam, choreId, edit } = await wednesdays({ sharing: 'turns' });
  await jo.send('deleteOccurrence', sam.occurrence(choreId, '2027-03-03'));
  await edit({ repeat: 'afterDone' });
  expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-03 Sam open']);
});

test('a late tick for a far-off one-off does not put off the first round', async () => {
  const { jo, sam, choreId, edit } = await wednesdays({
    repeat: 'none',
    sharing: 'turns',
    dueDate: '2027-04-12',
  });
  await edit({ repeat: 'afterDone', dueDate: '2027-02-03' });
  await sam.tick(choreId, '2027-04-12');
  expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-03 Sam open']);
});

test('a missed one-off starts today for whoever takes it over', async () => {
  const { jo, choreId, edit } = await wednesdays({ repeat: 'none' });
  await waitUntil(stage, '2027-02-08T09:00Z');
  await edit({ assigneeIds: [jo.id] });
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-08 Jo open']);
});

test('a day that was moved past the next is still to do once it is missed', async () => {
  const { jo, sams } = await wednesdays({});
  await jo.send('rescheduleOccurrence', { ...sams, dueDate: '2027-02-11' });
  await waitUntil(stage, '2027-02-14T09:00Z');
  expect(await stillToDoIn(jo)).toContain('2027-02-11 Sam missed');
});

test('a skipped day takes its series’ new title', async () => {
  const { jo, sam, choreId, sams, edit } = await wednesdays({});
  await jo.send('deleteOccurrence', sams);
  await edit({ title: 'Feed the tiger' });
  expect((await occurrenceOf(sam, choreId, '2027-02-03')).title).toBe('Feed the tiger');
});

test('an offline tick on a given day counts after its first owner is taken off and put back', async () => {
  const { jo, sam, mia, choreId, edit } = await wednesdays({});
  const mias = mia.occurrence(choreId, '2027-02-03');
  await jo.send('reassignOccurrence', { ...mias, assigneeId: sam.id });
  await edit({ repeat: 'none', dueDate: '2027-02-03', assigneeIds: [jo.id] });
  await waitUntil(stage, '2027-02-05T09:00Z');
  await edit({ assigneeIds: [jo.id, mia.id] });
  expect(await outcomeOf(sam.send('tickChore', { ...mias, doneBy: sam.id }))).toBe('done');
});
