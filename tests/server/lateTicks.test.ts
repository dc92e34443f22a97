import { outcomeOf } from '../support/outcomes';
import {
  familyOfFour,
  givePhone,
  parentAndTwoChildren,
  privateStage,
  sendAway,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { diaryOf, ledgerOf, occurrenceOf, pushesTo } from '../support/stored';

const stage = privateStage();

/** Sam has ticked Monday's on a phone that is offline. `deliver` sends that tick. */
async function tickedOffline(fields: ChoreFields = { repeat: 'daily' }) {
  const family = await parentAndTwoChildren(stage);
  const { jo, sam } = family;
  const choreId = await jo.saveChore([sam], fields);
  const monday = sam.occurrence(choreId);
  const tick = { ...monday, doneBy: sam.id };
  return { ...family, choreId, monday, tick, deliver: () => sam.send('tickChore', tick) };
}

const waitsForOnePound = { status: 'submitted', rewardAmount: '1.00', rewardUnit: 'money' };

describe('Sam’s offline tick waits for approval, with the reward that he saw,', () => {
  test.each(['none', 'daily', 'afterDone'] as const)(
    'when a chore that repeats “%s” has gone to Mia',
    async (repeat) => {
      const { jo, mia, choreId, deliver } = await tickedOffline({ repeat });
      await jo.send('saveChore', { choreId, assigneeIds: [mia.id], rewardAmount: '0.20' });
      expect(await deliver()).toEqual(waitsForOnePound);
    },
  );

  test('when the series was deleted days ago', async () => {
    const { jo, choreId, deliver } = await tickedOffline();
    await jo.send('deleteChore', { choreId });
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect(await deliver()).toEqual(waitsForOnePound);
  });

  test('when Mia has joined the rota ahead of him', async () => {
    const { jo, sam, mia, choreId, deliver } = await tickedOffline({
      repeat: 'daily',
      sharing: 'turns',
    });
    await jo.send('saveChore', { choreId, assigneeIds: [mia.id, sam.id] });
    expect(await deliver()).toEqual(waitsForOnePound);
  });

  test('when the day was skipped', async () => {
    const { jo, monday, deliver } = await tickedOffline();
    await jo.send('deleteOccurrence', monday);
    expect(await deliver()).toEqual(waitsForOnePound);
  });

  test('when he was marked away', async () => {
    const { jo, sam, deliver } = await tickedOffline();
    await sendAway(jo, sam, '2027-02-01', '2027-02-03');
    expect(await deliver()).toEqual(waitsForOnePound);
  });
});

test('a tick pays the new amount, and says so, when only the reward was cut', async () => {
  const { jo, choreId, deliver } = await tickedOffline();
  await jo.send('saveChore', { choreId, rewardAmount: '0.20' });
  expect(await deliver()).toEqual({
    status: 'approved',
    rewardAmount: '0.20',
    rewardUnit: 'money',
  });
});

describe('a late tick for a deleted series', () => {
  async function deliveredAfterDeletion() {
    const scene = await tickedOffline();
    await givePhone(scene.jo);
    await scene.jo.send('deleteChore', { choreId: scene.choreId });
    await scene.deliver();
    return scene;
  }

  test('is told to a parent once, though it arrives twice', async () => {
    const { jo, deliver } = await deliveredAfterDeletion();
    await deliver();
    expect(await pushesTo(jo)).toEqual([
      'Sam finished a chore / Feed the cat is waiting for your approval',
    ]);
  });

  test('is marked as changed meanwhile, and no longer expires', async () => {
    const { sam, choreId } = await deliveredAfterDeletion();
    expect(await occurrenceOf(sam, choreId)).toMatchObject({
      changedMeanwhile: 'withdrawn',
      deleteAt: null,
    });
  });

  test('pays when it is approved', async () => {
    const { jo, sam, monday } = await deliveredAfterDeletion();
    await jo.send('reviewChore', { ...monday, verdict: 'approve' });
    expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
  });

  test('leaves nothing behind when it is taken back', async () => {
    const { jo, sam, choreId, tick } = await deliveredAfterDeletion();
    await sam.send('takeBackTick', tick);
    expect(await diaryOf(jo, choreId)).toEqual([]);
  });
});

describe('a late tick for a day that was given to Mia', () => {
  async function givenToMia() {
    const scene = await tickedOffline();
    await scene.jo.send('reassignOccurrence', { ...scene.monday, assigneeId: scene.mia.id });
    return scene;
  }

  test('takes the work back for Sam', async () => {
    const { jo, choreId, deliver } = await givenToMia();
    await deliver();
    expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-01 Sam submitted']);
  });

  test('counts for Sam when it comes from a parent’s phone', async () => {
    const { jo, choreId, tick } = await givenToMia();
    await jo.send('tickChore', tick);
    expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-01 Sam submitted']);
  });

  test('is refused if Mia has done it', async () => {
    const { mia, monday, deliver } = await givenToMia();
    await mia.send('tickChore', monday);
    expect(await outcomeOf(deliver())).toBe('takenByOther');
  });

  test('leaves it with Sam, who gets the note, when it is rejected', async () => {
    const { jo, sam, choreId, monday, deliver } = await givenToMia();
    await deliver();
    await jo.send('reviewChore', { ...monday, verdict: 'reject', note: 'Water too' });
    expect(await occurrenceOf(sam, choreId)).toMatchObject({
      assigneeId: sam.id,
      status: 'open',
      note: 'Water too',
    });
  });

  test('leaves it with Sam when it is taken back after Mia was removed', async () => {
    const { jo, sam, mia, choreId, tick, deliver } = await givenToMia();
    await deliver();
    await jo.send('removeMember', { memberId: mia.id });
    await sam.send('takeBackTick', tick);
    expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-01 Sam open']);
  });
});

test('Mia cannot claim work that was never hers', async () => {
  const { mia, monday } = await tickedOffline();
  expect(await outcomeOf(mia.send('tickChore', { ...monday, doneBy: mia.id }))).toBe(
    'notPermitted',
  );
});

test('Mia cannot tick in Sam’s name', async () => {
  const { mia, tick } = await tickedOffline();
  expect(await outcomeOf(mia.send('tickChore', tick))).toBe('notPermitted');
});

test('a late tick for a one-off that a sibling did is refused, also after it became a series', async () => {
  const { jo, sam, mia } = await familyOfFour(stage);
  const choreId = await jo.saveChore([sam], { sharing: 'turns', requiresApproval: true });
  await jo.send('saveChore', { choreId, assigneeIds: [mia.id] });
  await mia.tick(choreId);
  await jo.send('saveChore', { choreId, repeat: 'weekly' });
  expect(await outcomeOf(sam.tick(choreId))).toBe('takenByOther');
});

test('taking a late tick back frees what it closed, although the repeat has changed since', async () => {
  const { jo, mia } = await parentAndTwoChildren(stage);
  const race = { sharing: 'firstCome', requiresApproval: true, dueDate: '2027-02-02' } as const;
  const choreId = await jo.saveChore([mia], race);
  const repeatFromToday = (repeat: ChoreFields['repeat']) =>
    jo.saveChore([mia], { ...race, choreId, repeat, repeatEvery: 1, dueDate: stage.today });
  await repeatFromToday('weekly');
  await repeatFromToday('none');
  await mia.tick(choreId, race.dueDate);
  expect((await occurrenceOf(mia, choreId)).status).toBe('taken');

  await repeatFromToday('afterDone');
  await mia.send('takeBackTick', mia.occurrence(choreId, race.dueDate));
  expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Mia open']);
});
