import type { Person } from '../../dev/stage/person';
import { inHousehold, paths } from '../../domain/paths';
import { upgradeHousehold } from '../../functions/src/upgrade/upgradeHousehold';
import { restoreFamily } from '../support/format1';
import { privateStage } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = privateStage();

async function format1Family() {
  const family = await restoreFamily(stage);
  stage.setTime(family.capturedAt);
  return family;
}

async function upgradedFamily() {
  const family = await format1Family();
  await stage.runJob('upgradeData');
  return family;
}

const contentsOf = (person: Person, names: (keyof typeof paths)[]) =>
  Promise.all(names.map((name) => storedIn(person, inHousehold(name))));

test('every household comes to format 2', async () => {
  await upgradedFamily();
  expect(await stage.database.list(paths.households)).toMatchObject([{ format: 2 }, { format: 2 }]);
});

test('money and lists stay exactly as they were', async () => {
  const { jo } = await format1Family();
  const untouched = () =>
    contentsOf(jo, [
      'wallets',
      'ledger',
      'tallies',
      'allowances',
      'rewards',
      'spendRequests',
      'challenges',
      'lists',
    ]);
  const before = await untouched();
  await stage.runJob('upgradeData');
  expect(await untouched()).toEqual(before);
});

test('a household that is upgraded twice ends up the same', async () => {
  const { jo } = await upgradedFamily();
  const converted = () => contentsOf(jo, ['members', 'chores', 'occurrences', 'chatGroups']);
  const once = await converted();
  await upgradeHousehold(stage.run, jo.householdId);
  expect(await converted()).toEqual(once);
});

describe('after a run that was cut off', () => {
  async function resumed() {
    await format1Family();
    const [first] = await stage.database.list(paths.households);
    await stage.database.firestore.doc('upgrades/format-2').set({ lastHouseholdId: first.id });
    await stage.runJob('upgradeData');
  }
  const formats = async () =>
    (await stage.database.list(paths.households)).map(({ format }) => format);

  test('the next goes on from there', async () => {
    await resumed();
    expect(await formats()).toEqual([undefined, 2]);
  });

  test('the one after it finds what was passed over', async () => {
    await resumed();
    await stage.runJob('upgradeData');
    expect(await formats()).toEqual([2, 2]);
  });
});

test('the family chat is still called Everyone in a push', async () => {
  const { sam } = await upgradedFamily();
  await sam.say('Hello');
  expect((await stage.inbox()).pushes[0].title).toBe('Sam in Everyone');
});
