import type { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { exportHistory } from '../../functions/src/export/exportHistory';
import { getCharts } from '../../functions/src/premium/getCharts';
import { eventsIn } from '../support/calendar';
import { outcomeOf } from '../support/outcomes';
import { givePhone, parentAndTwoChildren, privateStage, waitUntil } from '../support/scenes';
import { pushesTo, storedIn } from '../support/stored';

// Reminders, feeds, charts and exports all go by where work is now, and not by its slot.
const stage = privateStage();

async function samsOnlyMonday() {
  const family = await parentAndTwoChildren(stage);
  const { jo, sam, mia } = family;
  await jo.buyPremium();
  await givePhone(sam);
  await givePhone(mia);
  const choreId = await jo.saveChore([sam], {
    repeat: 'weekly',
    lastDay: '2027-02-07',
    reminderOffsetsMin: [10],
  });
  return { ...family, monday: sam.occurrence(choreId) };
}

async function remindAt(time: string) {
  stage.setTime(time);
  await stage.runJob('sendReminders');
}

async function eventsOf(person: Person) {
  const { url } = await person.send('getCalendarFeed', { memberId: person.id });
  return eventsIn((await renderFeed(stage.run, url))!);
}

async function thisWeekOf(child: Person) {
  return (await child.call(getCharts)).lines[0].figures[7];
}

async function exportedRows(parent: Person) {
  const { csv } = await parent.call(exportHistory, { kind: 'chores' });
  return csv.split('\r\n').slice(1, -1);
}

describe('a Monday that is moved to Thursday', () => {
  async function moved() {
    const scene = await samsOnlyMonday();
    await scene.jo.send('rescheduleOccurrence', { ...scene.monday, dueDate: '2027-02-04' });
    return scene;
  }

  test('is reminded of on Thursday alone', async () => {
    const { sam } = await moved();
    await remindAt('2027-02-01T17:50Z');
    expect(await pushesTo(sam)).toEqual([]);
    await remindAt('2027-02-04T17:50Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 18:00']);
  });

  test('is the same event in the feed, on Thursday', async () => {
    const { jo, sam, monday } = await samsOnlyMonday();
    const [{ uid }] = await eventsOf(sam);
    await jo.send('rescheduleOccurrence', { ...monday, dueDate: '2027-02-04' });
    expect(await eventsOf(sam)).toMatchObject([{ uid, start: '2027-02-04T18:00:00.000Z' }]);
  });

  test('is not yet due in Wednesday’s chart', async () => {
    const { sam } = await moved();
    await waitUntil(stage, '2027-02-03T09:00Z');
    expect(await thisWeekOf(sam)).toMatchObject({ due: 0 });
  });

  test('counts for Thursday in a streak', async () => {
    const { jo, sam, monday } = await moved();
    await sam.send('tickChore', monday);
    expect(await storedIn(jo, paths.tallies, { done: 1 })).toMatchObject([{ day: '2027-02-04' }]);
  });

  test('is exported as due on Thursday', async () => {
    const { jo } = await moved();
    await waitUntil(stage, '2027-02-06T09:00Z');
    expect(await exportedRows(jo)).toEqual([
      '"2027-02-04 18:00","Sam","Feed the cat","missed",1,"GBP",,"",,',
    ]);
  });
});

describe('a Monday that is given to Mia', () => {
  async function given() {
    const scene = await samsOnlyMonday();
    await scene.jo.send('reassignOccurrence', { ...scene.monday, assigneeId: scene.mia.id });
    return scene;
  }

  test('reminds her and not Sam', async () => {
    const { sam, mia } = await given();
    await remindAt('2027-02-01T17:50Z');
    expect(await pushesTo(mia)).toEqual(['Feed the cat / Due today at 18:00']);
    expect(await pushesTo(sam)).toEqual([]);
  });

  test('goes from his feed to hers', async () => {
    const { sam, mia } = await given();
    expect(await eventsOf(sam)).toEqual([]);
    expect(await eventsOf(mia)).toMatchObject([{ start: '2027-02-01T18:00:00.000Z' }]);
  });

  test('counts in her chart and not in his', async () => {
    const { sam, mia, monday } = await given();
    await mia.send('tickChore', monday);
    await waitUntil(stage, '2027-02-03T09:00Z');
    expect(await thisWeekOf(mia)).toMatchObject({ done: 1, due: 1, money: '1.00' });
    expect(await thisWeekOf(sam)).toMatchObject({ done: 0, due: 0, money: '0.00' });
  });

  test('leaves nothing in the tallies when Sam’s late tick is rejected', async () => {
    const { jo, sam, monday } = await given();
    await sam.send('tickChore', monday);
    await jo.send('reviewChore', { ...monday, verdict: 'reject' });
    expect(await storedIn(jo, paths.tallies)).toMatchObject([{ memberId: sam.id, done: 0 }]);
  });

  test('is exported under her name', async () => {
    const { jo, mia, monday } = await given();
    await mia.send('tickChore', monday);
    expect(await exportedRows(jo)).toEqual([
      '"2027-02-01 18:00","Mia","Feed the cat","approved",1,"GBP","2027-02-01 09:00","",,',
    ]);
  });
});

describe('a Monday that is skipped', () => {
  async function skipped() {
    const scene = await samsOnlyMonday();
    await scene.jo.send('deleteOccurrence', scene.monday);
    return scene;
  }

  test('reminds nobody', async () => {
    const { sam } = await skipped();
    await remindAt('2027-02-01T17:50Z');
    expect(await pushesTo(sam)).toEqual([]);
  });

  test('has its reminder again when the skip is undone', async () => {
    const { jo, sam, monday } = await skipped();
    await jo.send('restoreOccurrence', monday);
    await remindAt('2027-02-01T17:50Z');
    expect(await pushesTo(sam)).toEqual(['Feed the cat / Due today at 18:00']);
  });

  test('cannot be nudged, as the day has changed', async () => {
    const { jo, monday } = await skipped();
    expect(await outcomeOf(jo.send('nudge', monday))).toBe('dayChanged');
  });

  test('leaves the feed', async () => {
    const { sam } = await skipped();
    expect(await eventsOf(sam)).toEqual([]);
  });

  test('is no part of the completion rate', async () => {
    const { sam } = await skipped();
    await waitUntil(stage, '2027-02-03T09:00Z');
    expect(await thisWeekOf(sam)).toMatchObject({ due: 0 });
  });

  test('is not exported', async () => {
    const { jo } = await skipped();
    await waitUntil(stage, '2027-02-03T09:00Z');
    expect(await exportedRows(jo)).toEqual([]);
  });
});
