import type { Person } from '../../dev/stage/person';
import { inHousehold, paths } from '../../domain/paths';
import { after, MINUTE } from '../../domain/time/durations';
import { upgradeHousehold } from '../../functions/src/upgrade/upgradeHousehold';
import { outcomeOf, race } from '../support/outcomes';
import { givePhone, privateStage, writeAll } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { balanceOf, diaryOf, householdOf, pushesTo, storedIn } from '../support/stored';
import {
  changeOccurrence,
  format1Family,
  freshlyUpgraded,
  upgradedFamily,
} from '../support/upgradeScenes';

const stage = privateStage();

const contentsOf = (person: Person, names: (keyof typeof paths)[]) =>
  Promise.all(names.map((name) => storedIn(person, inHousehold(name))));

test('every household comes to format 2', async () => {
  await upgradedFamily(stage);
  expect(await stage.database.list(paths.households)).toMatchObject([{ format: 2 }, { format: 2 }]);
});

test('money and lists stay exactly as they were', async () => {
  const { jo } = await format1Family(stage);
  const untouched = () =>
    contentsOf(jo, [
      'wallets',
      'ledger',
      'tallies',
      'allowances',
      'rewards',
      'spendRequests',
      'lists',
    ]);
  const before = await untouched();
  await stage.runJob('upgradeData');
  expect(await untouched()).toEqual(before);
});

test('a household that is upgraded twice ends up the same', async () => {
  const { jo } = await freshlyUpgraded(stage);
  const converted = () => contentsOf(jo, ['members', 'chores', 'occurrences', 'chatGroups']);
  const once = await converted();
  await upgradeHousehold(stage.run, jo.householdId);
  expect(await converted()).toEqual(once);
});

describe('after a run that was cut off', () => {
  async function resumed() {
    await format1Family(stage);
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
  const { sam } = await upgradedFamily(stage);
  await sam.say('Hello');
  expect((await stage.inbox()).pushes[0].title).toBe('Sam in Everyone');
});

test('a child’s phone that is on no record loses its push token, unlike the parents’', async () => {
  const { jo, alex } = await upgradedFamily(stage);
  const holderIds = (await storedIn(jo, paths.deviceTokens)).map(({ memberId }) => memberId);
  expect(new Set(holderIds)).toEqual(new Set([jo.id, alex.id]));
});

test('an upgraded household has had no change of zone', async () => {
  const { jo } = await upgradedFamily(stage);
  expect((await householdOf(jo)).dayBeforeZoneChange).toBeNull();
});

test('a second upgrade does not forget a change of zone', async () => {
  const { jo } = await upgradedFamily(stage);
  await jo.send('updateHousehold', { timeZone: 'America/New_York' });
  await upgradeHousehold(stage.run, jo.householdId);
  expect((await householdOf(jo)).dayBeforeZoneChange).toBe('2027-01-08');
});

describe('an upgrade that is disturbed', () => {
  afterEach(() => jest.restoreAllMocks());

  const workOf = (person: Person) => contentsOf(person, ['chores', 'occurrences']);

  /** Notes what an undisturbed upgrade gives, and puts format 1 back. */
  async function rehearsed() {
    const { jo } = await format1Family(stage);
    const household = await householdOf(jo);
    const chores = await storedIn(jo, paths.chores);
    const occurrences = await storedIn(jo, paths.occurrences);
    await upgradeHousehold(stage.run, jo.householdId);
    const undisturbed = await workOf(jo);

    await stage.database.deleteAll(stage.database.collection(paths.occurrences(jo.householdId)));
    await writeAll(stage, paths.households, [household]);
    await writeAll(stage, paths.chores(jo.householdId), chores);
    await writeAll(stage, paths.occurrences(jo.householdId), occurrences);
    return { jo, undisturbed };
  }

  async function cutOff({ householdId }: Person, transactions: number) {
    const transact = stage.database.transact.bind(stage.database);
    let started = 0;
    const failing = jest.spyOn(stage.database, 'transact').mockImplementation((work) => {
      started += 1;
      return started > transactions ? Promise.reject(new Error('Cut off')) : transact(work);
    });
    await expect(upgradeHousehold(stage.run, householdId)).rejects.toThrow();
    failing.mockRestore();
  }

  test('leaves the household unmarked', async () => {
    const { jo } = await format1Family(stage);
    await cutOff(jo, 37);
    expect((await householdOf(jo)).format).toBeUndefined();
  });

  test.each([5, 15, 25, 38])(
    'after %i transactions ends the same on the next try',
    async (count) => {
      const { jo, undisturbed } = await rehearsed();
      await cutOff(jo, count);
      await upgradeHousehold(stage.run, jo.householdId);
      expect(await workOf(jo)).toEqual(undisturbed);
    },
  );

  test('by another at the same time ends the same', async () => {
    const { jo, undisturbed } = await rehearsed();
    const upgrade = () => upgradeHousehold(stage.run, jo.householdId);
    await race(upgrade, upgrade);
    expect(await workOf(jo)).toEqual(undisturbed);
  });
});

describe('before the job has come to a household', () => {
  test('Sam’s tick is paid', async () => {
    const { sam } = await format1Family(stage);
    await sam.tick('shoes-away');
    expect(await balanceOf(sam)).toBe('15.75');
  });

  test('a member’s command upgrades it', async () => {
    const { sam } = await format1Family(stage);
    await sam.tick('shoes-away');
    expect((await householdOf(sam)).format).toBe(2);
  });

  test('Leo, who was removed, is refused and upgrades nothing', async () => {
    const { leo } = await format1Family(stage);
    expect(await outcomeOf(leo.tick('brush-rabbit'))).toBe('notMember');
    expect((await householdOf(leo)).format).toBeUndefined();
  });

  test('Sam is still reminded', async () => {
    const { sam } = await format1Family(stage);
    await givePhone(sam);
    await changeOccurrence(sam, 'shoes-away', '2027-01-08', {
      reminderOffsetsMin: [600],
      remindAt: new Date('2027-01-08T08:00Z'),
    });
    stage.setTime('2027-01-08T08:00Z');
    await stage.runJob('sendReminders');
    expect(await pushesTo(sam)).toEqual(['Put the shoes away / Due today at 18:00']);
  });

  test('a departure that the first release left unfinished waits for the upgrade', async () => {
    const { mia } = await format1Family(stage);
    const { id: memberId, householdId } = mia;
    await stage.database
      .collection(paths.members(householdId))
      .doc(memberId)
      .update({ active: false });
    await stage.database.firestore
      .doc('followUps/departure')
      .set({ name: 'departureClearance', input: { householdId, memberId }, retryAt: stage.now });
    const log = captureServerLog();
    await stage.runJob('finishFollowUps');
    expect(log).toEqual(['A task after a commit failed']);

    await stage.runJob('upgradeData');
    stage.setTime(after(stage.now, 5 * MINUTE));
    await stage.runJob('finishFollowUps');
    expect(await diaryOf(mia, 'water-plants')).toEqual(['2027-01-06 Mia approved']);
  });
});

test('a link learns both families’ currencies', async () => {
  await upgradedFamily(stage);
  const households = await stage.database.list(paths.households);
  expect(await stage.database.list(paths.familyLinks)).toMatchObject([
    { currencies: Object.fromEntries(households.map(({ id, currency }) => [id, currency])) },
  ]);
});
