import { isStillToDo } from '../../domain/chores/lookups';
import {
  givePhone,
  parentAndChild,
  privateStage,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { diaryOf, occurrenceOf, occurrencesOf, pushesTo, stillToDoIn } from '../support/stored';

const stage = privateStage();

async function samsChore(fields: ChoreFields = {}) {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], fields);
  return { jo, sam, choreId, monday: sam.occurrence(choreId) };
}

describe('a one-off that was missed eight days ago', () => {
  async function missedOneOff() {
    const scene = await samsChore();
    await waitUntil(stage, '2027-02-09T09:00Z');
    return scene;
  }

  test('is still to do', async () => {
    const { jo } = await missedOneOff();
    expect(await stillToDoIn(jo)).toEqual(['2027-02-01 Sam missed']);
  });

  test('is still missed after it gets a new title', async () => {
    const { jo, choreId } = await missedOneOff();
    await jo.send('saveChore', { choreId, title: 'Feed the tiger' });
    expect(await occurrencesOf(jo, choreId)).toMatchObject([
      { title: 'Feed the tiger', status: 'missed' },
    ]);
  });

  test('leaves the list when it is ticked', async () => {
    const { jo, sam, monday } = await missedOneOff();
    await sam.send('tickChore', monday);
    expect(await stillToDoIn(jo)).toEqual([]);
  });

  test('leaves the list when it is skipped', async () => {
    const { jo, monday } = await missedOneOff();
    await jo.send('deleteOccurrence', monday);
    expect(await stillToDoIn(jo)).toEqual([]);
  });

  test('leaves the list, but not the history, when it is deleted', async () => {
    const { jo, choreId } = await missedOneOff();
    await jo.send('deleteChore', { choreId });
    expect(await stillToDoIn(jo)).toEqual([]);
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam missed']);
  });

  test('pays at once again when it is moved to today', async () => {
    const { jo, sam, monday } = await missedOneOff();
    await jo.send('rescheduleOccurrence', { ...monday, dueDate: '2027-02-09' });
    expect(await sam.send('tickChore', monday)).toMatchObject({ status: 'approved' });
  });
});

describe('a missed Monday of a weekly chore', () => {
  test('is still to do on Sunday', async () => {
    const { jo } = await samsChore({ repeat: 'weekly' });
    await waitUntil(stage, '2027-02-07T09:00Z');
    expect(await stillToDoIn(jo)).toEqual(['2027-02-01 Sam missed']);
  });

  test('gives way to the next Monday', async () => {
    const { jo } = await samsChore({ repeat: 'weekly' });
    await waitUntil(stage, '2027-02-08T09:00Z');
    expect(await stillToDoIn(jo)).toEqual([]);
  });

  test('is listed alone after three weeks of misses', async () => {
    const { jo } = await samsChore({ repeat: 'weekly' });
    await waitUntil(stage, '2027-02-18T09:00Z');
    expect(await stillToDoIn(jo)).toEqual(['2027-02-15 Sam missed']);
  });

  test('gives way at once when the chore becomes daily', async () => {
    const { jo, choreId } = await samsChore({ repeat: 'weekly' });
    await waitUntil(stage, '2027-02-04T09:00Z');
    await jo.send('saveChore', { choreId, repeat: 'daily' });
    expect(await stillToDoIn(jo)).toEqual([]);
  });

  test('leaves the list, but not the history, when its child is removed', async () => {
    const { jo, sam, choreId } = await samsChore({ repeat: 'weekly' });
    await waitUntil(stage, '2027-02-04T09:00Z');
    await jo.send('removeMember', { memberId: sam.id });
    expect(await stillToDoIn(jo)).toEqual([]);
    expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Sam missed']);
  });
});

describe('work that is sent back days later', () => {
  async function submittedOnMonday() {
    const scene = await samsChore({ repeat: 'daily', requiresApproval: true });
    await givePhone(scene.sam);
    await scene.sam.send('tickChore', scene.monday);
    await waitUntil(stage, '2027-02-04T09:00Z');
    const sendBack = () =>
      scene.jo.send('reviewChore', { ...scene.monday, verdict: 'reject', note: 'Water too' });
    return { ...scene, sendBack };
  }

  test('is still to do, though its daily chore has moved on', async () => {
    const { jo, sendBack } = await submittedOnMonday();
    await sendBack();
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect(await stillToDoIn(jo)).toEqual(['2027-02-01 Sam missed']);
  });

  test('shows its note, and that it has ended, if its series was deleted', async () => {
    const { jo, sam, choreId, sendBack } = await submittedOnMonday();
    await jo.send('deleteChore', { choreId });
    await sendBack();
    expect(await stillToDoIn(jo)).toEqual(['2027-02-01 Sam ended']);
    expect(await pushesTo(sam)).toEqual(['This chore has ended: Feed the cat / Water too']);
  });

  test('goes to a parent if another phone’s tick arrives after it has ended', async () => {
    const { jo, sam, choreId, monday, sendBack } = await submittedOnMonday();
    await jo.send('deleteChore', { choreId });
    await sendBack();
    expect(await sam.send('tickChore', monday)).toMatchObject({ status: 'submitted' });
  });

  test('leaves the list two days after it has ended', async () => {
    const { jo, choreId, sendBack } = await submittedOnMonday();
    await jo.send('deleteChore', { choreId });
    await sendBack();
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect(await stillToDoIn(jo)).toEqual([]);
  });
});

test('an extra job that is sent back late keeps its second try', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { isOptional: true, requiresApproval: true });
  await sam.tick(choreId);
  const work = sam.occurrence(choreId);
  stage.setTime('2027-02-04T09:00Z');
  await jo.send('reviewChore', { ...work, verdict: 'reject' });
  await stage.runJob('markMissed');
  expect(isStillToDo(await occurrenceOf(sam, choreId, '2027-02-01'), stage.today)).toBe(true);
});
