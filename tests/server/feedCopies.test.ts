import { BulkWriter } from 'firebase-admin/firestore';
import { costOf } from '../../bench/server/costOf';
import { omit } from '../../domain/collections';
import { limits } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { feedCopiesPath } from '../../functions/src/calendar/feedCopies';
import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { eventsIn } from '../support/calendar';
import { CAPTURED_AT, restoreFamily } from '../support/format1';
import { parentAndChild, privateStage, sendAway, waitUntil, writeAll } from '../support/scenes';
import { storedIn } from '../support/stored';

const stage = privateStage();

afterEach(() => jest.restoreAllMocks());

/** Sam's calendar has fetched a weekly chore and weekly football. Jo has the bins. */
async function subscribed() {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam], { choreId: 'cat', repeat: 'weekly' });
  await jo.saveChore([jo], { choreId: 'bins', title: 'Bins' });
  await jo.saveEvent([sam], { eventId: 'football', repeat: 'weekly' });
  const { url } = await sam.send('getCalendarFeed', { memberId: sam.id });
  const fetchFeed = async () => (await renderFeed(stage.run, url))!;
  async function fetchAfresh() {
    for (const copy of await stage.database
      .collection(feedCopiesPath(sam.householdId))
      .listDocuments())
      await copy.delete();
    return fetchFeed();
  }
  stage.setTime('2027-02-01T10:00Z');
  const first = await fetchFeed();
  return { jo, sam, first, fetchFeed, fetchAfresh };
}

type Scene = Awaited<ReturnType<typeof subscribed>>;

const changes: Record<string, (scene: Scene) => Promise<unknown>> = {
  'a tick': ({ sam }) => sam.tick('cat'),
  'an edit': ({ jo }) => jo.send('saveChore', { choreId: 'cat', title: 'Feed the dog' }),
  'a move': ({ jo, sam }) =>
    jo.send('rescheduleOccurrence', { ...sam.occurrence('cat'), dueDate: '2027-02-03' }),
  'a day given away': ({ jo, sam }) =>
    jo.send('reassignOccurrence', { ...sam.occurrence('cat'), assigneeId: jo.id }),
  'a day taken on': ({ jo, sam }) =>
    jo.send('reassignOccurrence', { ...jo.occurrence('bins'), assigneeId: sam.id }),
  'a skip': ({ jo, sam }) => jo.send('deleteOccurrence', sam.occurrence('cat')),
  'a trip': ({ jo, sam }) => sendAway(jo, sam, '2027-02-07', '2027-02-09'),
  'a deleted chore': ({ jo }) => jo.send('deleteChore', { choreId: 'cat' }),
  'an edited event': ({ jo }) => jo.send('saveEvent', { eventId: 'football', place: 'Park' }),
  'a deleted day of an event': ({ jo }) =>
    jo.send('deleteEventDay', { eventId: 'football', day: '2027-02-08' }),
  'a deleted event': ({ jo }) => jo.send('deleteEvent', { eventId: 'football' }),
  'a new time zone': ({ jo }) => jo.send('updateHousehold', { timeZone: 'Pacific/Pago_Pago' }),
  'a new language': ({ sam }) => sam.send('setLanguage', { language: 'de' }),
  'a new name': ({ jo, sam }) =>
    jo.send('updateProfile', { memberId: sam.id, displayName: 'Sammy' }),
};

test.each(Object.entries(changes))('the next fetch shows %s', async (_name, change) => {
  const scene = await subscribed();
  await change(scene);
  const feed = await scene.fetchFeed();
  expect(feed).not.toBe(scene.first);
  expect(feed).toBe(await scene.fetchAfresh());
});

test('a fetch when nothing has changed takes five reads and no write', async () => {
  const { fetchFeed } = await subscribed();
  expect(await costOf(fetchFeed)).toMatchObject({ reads: 5, writes: 0 });
});

test('a fetch a week later reads only the tick and the new day', async () => {
  const { sam, fetchFeed } = await subscribed();
  await sam.tick('cat');
  await waitUntil(stage, '2027-02-08T09:00Z');
  expect(await costOf(fetchFeed)).toMatchObject({ reads: 8, writes: 1 });
});

test('a tick that began before a fetch and committed after it is not lost', async () => {
  const { sam, fetchFeed, fetchAfresh } = await subscribed();
  stage.setTime('2027-02-01T09:59:59Z');
  await sam.tick('cat');
  stage.setTime('2027-02-01T16:00Z');
  expect(await fetchFeed()).toBe(await fetchAfresh());
});

test('a one-off and an event far ahead appear once they come within 60 days', async () => {
  const { jo, sam, fetchFeed } = await subscribed();
  await jo.saveChore([sam], { title: 'Pack', dueDate: '2027-08-01' });
  await jo.saveEvent([sam], { title: 'Camp', dueDate: '2027-08-02' });
  expect(await fetchFeed()).not.toMatch(/SUMMARY:(Pack|Camp)/);
  stage.setTime('2027-07-01T09:00Z');
  expect(await fetchFeed()).toMatch(/SUMMARY:Pack.*SUMMARY:Camp/s);
});

test('work that expired between two fetches is gone', async () => {
  const { jo, fetchFeed } = await subscribed();
  await jo.send('deleteChore', { choreId: 'cat' });
  const { database } = stage;
  await database.deleteAll(
    database.where(paths.occurrences(jo.householdId), { status: 'withdrawn' }),
  );
  expect(await fetchFeed()).not.toContain('Feed the cat');
});

test('a new link shows what became of the events before it was made', async () => {
  const { jo, sam } = await subscribed();
  await jo.send('deleteEvent', { eventId: 'football' });
  const { url } = await jo.send('resetCalendarFeed', { memberId: sam.id });
  expect(await renderFeed(stage.run, url)).not.toContain('Football');
});

test('a first fetch rewrites no checksum that is right', async () => {
  const update = jest.spyOn(BulkWriter.prototype, 'update');
  await subscribed();
  expect(update).not.toHaveBeenCalled();
});

describe('of occurrences that were stored without checksums', () => {
  async function fromEarlierRelease() {
    const scene = await subscribed();
    const stored = await storedIn(scene.jo, paths.occurrences);
    const unstamped = stored.map((one) => omit(one, ['feedChecksum', 'writtenAt']));
    await writeAll(stage, paths.occurrences(scene.jo.householdId), unstamped);
    return scene;
  }

  test('a skip shows in the next fetch', async () => {
    const { jo, sam, fetchFeed, fetchAfresh } = await fromEarlierRelease();
    expect(eventsIn(await fetchAfresh())).toHaveLength(18);
    await jo.send('deleteOccurrence', sam.occurrence('cat'));
    expect(eventsIn(await fetchFeed())).toHaveLength(17);
  });

  test('only the first fetch reads them all', async () => {
    const { fetchFeed, fetchAfresh } = await fromEarlierRelease();
    await fetchAfresh();
    expect(await costOf(fetchFeed)).toMatchObject({ reads: 5, writes: 0 });
  });

  test('one that is ticked during the first fetch keeps the checksum of its tick', async () => {
    const { sam, fetchFeed, fetchAfresh } = await fromEarlierRelease();
    jest.spyOn(BulkWriter.prototype, 'close').mockImplementationOnce(async function (
      this: BulkWriter,
    ) {
      await sam.tick('cat');
      return this.close();
    });
    const overtaken = await fetchAfresh();
    expect(await fetchFeed()).not.toBe(overtaken);
  });
});

test('a link from format 1 gives the same feed before and after the upgrade', async () => {
  await restoreFamily(stage);
  stage.setTime(CAPTURED_AT);
  const [{ id }] = await stage.database.firestore.collection('calendarTokens').listDocuments();
  const before = await renderFeed(stage.run, `/${id}.ics`);
  expect(before).toContain('Sweep the porch');
  await stage.runJob('upgradeData');
  expect(await renderFeed(stage.run, `/${id}.ics`)).toBe(before);
});

test('a fetch that an erasure overtakes leaves no copy', async () => {
  const { jo, sam, fetchAfresh } = await subscribed();
  jest.spyOn(stage.database, 'transact').mockImplementationOnce(async (work) => {
    await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
    return stage.database.transact(work);
  });
  await fetchAfresh();
  expect(await storedIn(jo, feedCopiesPath)).toEqual([]);
});

test.each(['feedChores', 'feedEventDays'] as const)(
  'past the limit of %s, a feed keeps those that come next',
  async (limit) => {
    const { fetchFeed } = await subscribed();
    jest.replaceProperty(limits as Record<typeof limit, number>, limit, 3);
    stage.setTime('2027-02-08T09:00Z');
    const title = limit === 'feedChores' ? 'Feed the cat' : 'Football';
    const listed = eventsIn(await fetchFeed()).filter(({ summary }) => summary === title);
    expect(listed.map(({ start }) => start.slice(0, 10))).toEqual([
      '2027-02-08',
      '2027-02-15',
      '2027-02-22',
    ]);
  },
);
