import { outcomeOf, race } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage, sendAway } from '../support/scenes';
import { ledgerOf, occurrenceOf, rotaOf } from '../support/stored';

const stage = privateStage();

describe('turns', () => {
  async function dishesInTurns() {
    const family = await familyOfFour(stage);
    const { jo, sam, mia, alex } = family;
    return {
      ...family,
      choreId: await jo.saveChore([mia, sam, alex], {
        repeat: 'daily',
        sharing: 'turns',
        requiresApproval: true,
      }),
    };
  }

  test('follow the order picked', async () => {
    const { jo, choreId } = await dishesInTurns();
    expect(await rotaOf(jo, choreId)).toBe('M S A M S A');
  });

  test('are not shifted by a skipped day or a rejection', async () => {
    const { jo, sam, mia, choreId } = await dishesInTurns();
    await mia.tick(choreId);
    await jo.send('reviewChore', { ...mia.occurrence(choreId), verdict: 'reject' });
    await jo.send('deleteOccurrence', sam.occurrence(choreId, '2027-02-02'));
    await jo.send('updateHousehold', { timeZone: 'Europe/Dublin' });
    expect(await rotaOf(jo, choreId)).toBe('M - A M S A');
  });

  test('are shared by the rest when someone leaves', async () => {
    const { jo, alex, choreId } = await dishesInTurns();
    await alex.send('leaveHousehold', {});
    expect(await rotaOf(jo, choreId)).toBe('M S M S M S');
  });

  test('pass to whoever is home and has waited longest', async () => {
    const { jo, sam, choreId } = await dishesInTurns();
    await sendAway(jo, sam, '2027-02-02', '2027-02-03');
    expect(await rotaOf(jo, choreId)).toBe('M A M S A M');
  });
});

describe('first come', () => {
  async function openToBoth(requiresApproval: boolean) {
    const family = await familyOfFour(stage);
    return {
      ...family,
      choreId: await family.jo.saveChore([family.sam, family.mia], {
        sharing: 'firstCome',
        requiresApproval,
      }),
    };
  }

  test('pays one of two ticks that arrive together', async () => {
    const { sam, mia, choreId } = await openToBoth(false);
    expect(
      await race(
        ...[sam, mia].map(
          (child) => (id: string) => child.send('tickChore', child.occurrence(choreId), id),
        ),
      ),
    ).toEqual(['done', 'takenByOther']);
    const paidToEither = [...(await ledgerOf(sam)), ...(await ledgerOf(mia))];
    expect(paidToEither).toEqual(['reward 1.00']);
  });

  test('leaves no missed mark on the child who did not win', async () => {
    const { sam, mia, choreId } = await openToBoth(false);
    await sam.tick(choreId);
    stage.setTime('2027-02-05T09:00Z');
    await stage.runJob('markMissed');
    expect(await occurrenceOf(mia, choreId, '2027-02-01')).toMatchObject({
      status: 'taken',
      takenBy: sam.id,
    });
  });

  test('opens to all again after a rejection', async () => {
    const { jo, sam, mia, choreId } = await openToBoth(true);
    await sam.tick(choreId);
    await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'reject' });
    expect(await mia.tick(choreId)).toMatchObject({ status: 'submitted' });
  });

  test('that was missed needs approval, also when a sibling’s late tick is taken back', async () => {
    const { sam, mia, choreId } = await openToBoth(false);
    stage.setTime('2027-02-05T09:00Z');
    await stage.runJob('markMissed');
    await sam.tick(choreId, '2027-02-01');
    await sam.send('takeBackTick', sam.occurrence(choreId, '2027-02-01'));
    expect(await mia.tick(choreId, '2027-02-01')).toMatchObject({ status: 'submitted' });
  });

  test('is not offered to someone who is added after it was won', async () => {
    const { jo, sam, mia, alex, choreId } = await openToBoth(true);
    await sam.tick(choreId);
    await jo.saveChore([sam, mia, alex], { choreId, sharing: 'firstCome' });
    expect(await occurrenceOf(alex, choreId)).toBeNull();
  });
});

describe('away', () => {
  async function dailyForBoth() {
    const family = await familyOfFour(stage);
    return {
      ...family,
      choreId: await family.jo.saveChore([family.sam, family.mia], { repeat: 'daily' }),
    };
  }

  test('for everyone clears those days', async () => {
    const { jo, choreId } = await dailyForBoth();
    await sendAway(jo, null, '2027-02-02', '2027-02-03');
    expect(await rotaOf(jo, choreId, 4)).toBe('MS - - MS');
  });

  test('gives the days back when the trip is deleted', async () => {
    const { jo, choreId } = await dailyForBoth();
    await sendAway(jo, null, '2027-02-02', '2027-02-03');
    await jo.send('deleteAbsence', { absenceId: 'trip' });
    expect(await rotaOf(jo, choreId, 4)).toBe('MS MS MS MS');
  });

  test('in the past clears only the missed marks', async () => {
    const { jo, sam, choreId } = await dailyForBoth();
    await sam.tick(choreId);
    stage.setTime('2027-02-06T09:00Z');
    await stage.runJob('markMissed');
    await sendAway(jo, sam, '2027-02-01', '2027-02-03');
    expect(await rotaOf(jo, choreId, 4)).toBe('MS M M MS');
  });

  test('by a two-week pattern also holds for days that are generated later', async () => {
    const { jo, sam, choreId } = await dailyForBoth();
    await jo.send('saveTwoHomes', { memberId: sam.id, from: '2027-02-01', awayDays: [5, 6] });
    stage.setTime('2027-02-04T09:00Z');
    await stage.runJob('extendSeries');
    const daysWithoutSam = (await rotaOf(jo, choreId, 64))
      .split(' ')
      .flatMap((initials, index) => (initials === 'M' ? [index] : []));
    expect(daysWithoutSam).toEqual([5, 6, 19, 20, 33, 34, 47, 48, 61, 62]);
  });

  test('moves a one-off to the first day back', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam]);
    await sendAway(jo, null, '2027-02-01', '2027-02-03');
    expect(await rotaOf(jo, choreId)).toBe('- - - S - -');
  });

  test('refuses a one-off for a day on which nobody could do it', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await sendAway(jo, sam, '2027-02-01', '2027-02-03');
    expect(await outcomeOf(jo.saveChore([sam]))).toBe('awayThatDay');
  });
});
