import { outcomeOf } from '../support/outcomes';
import {
  allow,
  parentAndTwoChildren,
  privateStage,
  sendAway,
  waitUntil,
  type ChoreFields,
} from '../support/scenes';
import { diaryOf, ledgerOf, occurrenceOf } from '../support/stored';

const stage = privateStage();

async function samsMonday(fields: ChoreFields = {}) {
  const family = await parentAndTwoChildren(stage);
  const { jo, sam, mia } = family;
  const choreId = await jo.saveChore([sam], { repeat: 'weekly', ...fields });
  const monday = sam.occurrence(choreId);
  const giveToMia = (giver = jo) =>
    giver.send('reassignOccurrence', { ...monday, assigneeId: mia.id });
  return { ...family, choreId, monday, giveToMia };
}

describe.each(['none', 'weekly', 'afterDone'] as const)(
  'a day of a chore that repeats “%s”, given to Mia,',
  (repeat) => {
    test('pays Mia and not Sam', async () => {
      const { sam, mia, monday, giveToMia } = await samsMonday({ repeat });
      await giveToMia();
      await mia.send('tickChore', monday);
      expect(await ledgerOf(mia)).toEqual(['reward 1.00']);
      expect(await ledgerOf(sam)).toEqual([]);
    });

    test('stays hers through an edit', async () => {
      const { jo, sam, mia, choreId, giveToMia } = await samsMonday({ repeat });
      await giveToMia();
      await jo.send('saveChore', { choreId, title: 'Feed the tiger' });
      expect(await occurrenceOf(sam, choreId)).toMatchObject({
        assigneeId: mia.id,
        title: 'Feed the tiger',
      });
    });

    test('goes back to Sam when she is removed', async () => {
      const { jo, mia, choreId, giveToMia } = await samsMonday({ repeat });
      await giveToMia();
      await jo.send('removeMember', { memberId: mia.id });
      expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-01 Sam open']);
    });

    test('stays hers when Sam is removed', async () => {
      const { jo, sam, choreId, giveToMia } = await samsMonday({ repeat });
      await giveToMia();
      await jo.send('removeMember', { memberId: sam.id });
      expect(await diaryOf(jo, choreId)).toEqual(['2027-02-01 Mia open']);
    });
  },
);

test('the rest of the series stays Sam’s', async () => {
  const { jo, choreId, giveToMia } = await samsMonday();
  await giveToMia();
  expect(await diaryOf(jo, choreId, 2)).toEqual(['2027-02-01 Mia open', '2027-02-08 Sam open']);
});

test('a day that was given by mistake, and given back, pays Sam at once', async () => {
  const { jo, sam, monday, giveToMia } = await samsMonday();
  await giveToMia();
  await jo.send('reassignOccurrence', { ...monday, assigneeId: sam.id });
  expect(await sam.send('tickChore', monday)).toMatchObject({ status: 'approved' });
});

test('Mia takes over missed work for today, without its missed mark', async () => {
  const { jo, choreId, giveToMia } = await samsMonday();
  await waitUntil(stage, '2027-02-04T09:00Z');
  await giveToMia();
  expect(await diaryOf(jo, choreId, 1)).toEqual(['2027-02-04 Mia open']);
});

test('Mia takes over work that was sent back without the note that was meant for Sam', async () => {
  const { jo, sam, choreId, monday, giveToMia } = await samsMonday({ requiresApproval: true });
  await sam.send('tickChore', monday);
  await jo.send('reviewChore', { ...monday, verdict: 'reject', note: 'Sloppy, Sam' });
  await giveToMia();
  expect(await occurrenceOf(sam, choreId)).toMatchObject({ reviewedBy: null, note: null });
});

describe('a gift is refused', () => {
  test('when Mia is away that day', async () => {
    const { jo, mia, giveToMia } = await samsMonday();
    await sendAway(jo, mia, '2027-02-01', '2027-02-01');
    expect(await outcomeOf(giveToMia())).toBe('awayThatDay');
  });

  test('when Mia has been removed', async () => {
    const { jo, mia, giveToMia } = await samsMonday();
    await jo.send('removeMember', { memberId: mia.id });
    expect(await outcomeOf(giveToMia())).toBe('memberGone');
  });

  test('when the chore has been deleted', async () => {
    const { jo, choreId, giveToMia } = await samsMonday();
    await jo.send('deleteChore', { choreId });
    expect(await outcomeOf(giveToMia())).toBe('choreGone');
  });

  test('when Sam, who may assign chores, passes on one that a parent set', async () => {
    const { jo, sam, giveToMia } = await samsMonday();
    await allow(jo, sam, 'assignChores');
    expect(await outcomeOf(giveToMia(sam))).toBe('notPermitted');
  });
});
