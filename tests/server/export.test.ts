import { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import type { ExportKind } from '../../domain/reports';
import { exportHistory } from '../../functions/src/export/exportHistory';
import { outcomeOf } from '../support/outcomes';
import {
  parentAndChild,
  parentAndTwoChildren,
  privateStage,
  writeAll,
  type ChoreFields,
} from '../support/scenes';
import { occurrenceOf, storedIn } from '../support/stored';

const stage = privateStage();

const linesOf = async (parent: Person, kind: ExportKind) =>
  (await parent.call(exportHistory, { kind })).csv.split('\r\n');

test('the ledger has local times, names and amounts that are numbers', async () => {
  const { jo, sam } = await parentAndChild(stage, { timeZone: 'Asia/Kolkata' });
  await jo.send('adjustWallet', {
    memberId: sam.id,
    unit: 'money',
    amount: '-1.50',
    reason: 'A "vase", broken',
  });
  expect(await linesOf(jo, 'ledger')).toEqual([
    '\ufeff"Time","Member","Kind","Amount","Unit","Reason","Recorded by"',
    '"2027-02-01 14:30","Sam","manual",-1.5,"GBP","A ""vase"", broken","Jo"',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the title %s stays text', async (title) => {
  const { jo, sam } = await parentAndChild(stage);
  await sam.tick(await jo.saveChore([sam], { title, repeat: 'weekly' }));
  expect((await linesOf(jo, 'chores')).slice(1)).toEqual([
    `"2027-02-01 18:00","Sam","'${title}","approved",1,"GBP","2027-02-01 09:00","",,`,
    '',
  ]);
});

describe('a rejection', () => {
  async function sentBack(notes: string[], fields: ChoreFields = {}) {
    const family = await parentAndTwoChildren(stage);
    const { jo, sam } = family;
    const choreId = await jo.saveChore([sam], { title: 'Cat', requiresApproval: true, ...fields });
    for (const note of notes) {
      await sam.tick(choreId);
      await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'reject', note });
    }
    return { ...family, choreId };
  }
  const rowsOf = async (parent: Person) => (await linesOf(parent, 'chores')).slice(1, -1);
  const rejection = (note: string) =>
    `"2027-02-01 18:00","Sam","Cat","rejected",,,,"Jo","${note}","2027-02-01 09:00"`;

  test('has its own row before the approval', async () => {
    const { jo, sam, choreId } = await sentBack(['Water too']);
    await sam.tick(choreId);
    await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'approve', note: 'Good' });
    expect(await rowsOf(jo)).toEqual([
      rejection('Water too'),
      '"2027-02-01 18:00","Sam","Cat","approved",1,"GBP","2027-02-01 09:00","Jo","Good",',
    ]);
  });

  test('is there however many follow it, while the work is still open', async () => {
    const notes = range(22).map((index) => `Try ${index}`);
    const { jo } = await sentBack(notes);
    expect(await rowsOf(jo)).toEqual(notes.map(rejection));
  });

  test('keeps the name of its doer after the work is given away', async () => {
    const { jo, sam, mia, choreId } = await sentBack(['Water too']);
    await jo.send('reassignOccurrence', { ...sam.occurrence(choreId), assigneeId: mia.id });
    expect(await rowsOf(jo)).toEqual([rejection('Water too')]);
  });

  test('outlasts its deleted series, and never expires', async () => {
    const { jo, sam, choreId } = await sentBack(['Water too'], { repeat: 'weekly' });
    await jo.send('deleteChore', { choreId });
    expect(await rowsOf(jo)).toEqual([rejection('Water too')]);
    expect(await occurrenceOf(sam, choreId)).toMatchObject({ status: 'withdrawn', deleteAt: null });
  });
});

test('pages meet without a gap or a repeat, even among entries of the same instant', async () => {
  const jo = await stage.createHome();
  await jo.credit(jo, '1');
  const [entry] = await storedIn(jo, paths.ledger);
  await writeAll(
    stage,
    paths.ledger(jo.householdId),
    range(1001).map((index) => ({ ...entry, id: `entry-${index}`, reason: `Number ${index}` })),
  );
  const first = await jo.call(exportHistory, { kind: 'ledger' });
  const second = await jo.call(exportHistory, { kind: 'ledger', cursor: first.cursor });
  const rows = (first.csv + second.csv).trim().split('\r\n').slice(1);
  expect(rows).toHaveLength(1002);
  expect(new Set(rows).size).toBe(1002);
  expect(second.cursor).toBeNull();
});

test('a child cannot export', async () => {
  const { sam } = await parentAndChild(stage);
  expect(await outcomeOf(linesOf(sam, 'ledger'))).toBe('notPermitted');
});
