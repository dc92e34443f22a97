import { Person } from '../../dev/stage/person';
import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import type { ExportKind } from '../../domain/reports';
import { exportHistory } from '../../functions/src/export/exportHistory';
import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage, writeAll } from '../support/scenes';
import { storedIn } from '../support/stored';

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
    `"2027-02-01 18:00","Sam","'${title}","approved",1,"GBP","2027-02-01 09:00","",`,
    '',
  ]);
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
