import { renderFeed } from '../../functions/src/calendar/renderFeed';
import { eventsIn, feedOf } from '../support/calendar';
import { parentAndChild, privateStage, stepsNamed } from '../support/scenes';

const stage = privateStage();

test('a feed holds that member’s chores from 30 days back to 60 ahead', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveChore([sam, jo], { repeat: 'daily' });
  await jo.saveChore([sam], { dueDate: '2027-09-01' });
  stage.setTime('2027-03-10T09:00Z');
  await stage.runJob('extendSeries');
  const starts = eventsIn(await feedOf(sam)).map(({ start }) => start);
  expect(starts).toHaveLength(91);
  expect(starts[0]).toBe('2027-02-08T18:00:00.000Z');
  expect(starts[90]).toBe('2027-05-09T17:00:00.000Z');
});

test.each(['Cups, plates; and \\ forks\nEND:VEVENT', '🧹'.repeat(80)])(
  'the title %j comes through whole, in lines of 75 octets',
  async (title) => {
    const jo = await stage.createHome({ displayName: 'Jo\r\nEND:VCALENDAR' });
    await jo.saveChore([jo], { title });
    const feed = await feedOf(jo);
    expect(eventsIn(feed)).toMatchObject([{ summary: title }]);
    expect(
      feed.split('\r\n').filter((line) => /[\r\n]/.test(line) || Buffer.byteLength(line) > 75),
    ).toEqual([]);
  },
);

test('a member with no chores has a valid, empty calendar', async () => {
  const feed = await feedOf(await stage.createHome());
  expect(eventsIn(feed)).toEqual([]);
  expect(feed).toMatch(/END:VTIMEZONE\r\nEND:VCALENDAR\r\n$/);
});

test.each([
  ['a series', { repeat: 'weekly' }, { repeat: 'weekly', dueTime: '19:00' }],
  ['a one-off that moves', {}, { dueDate: '2027-02-05' }],
] as const)('%s keeps its UIDs through an edit', async (_name, original, edited) => {
  const jo = await stage.createHome();
  const uids = async () => eventsIn(await feedOf(jo)).map(({ uid }) => uid);
  const choreId = await jo.saveChore([jo], original);
  const before = await uids();
  await jo.saveChore([jo], { ...edited, choreId, title: 'Changed' });
  expect(await uids()).toEqual(before);
});

test.each(['/', '/nonsense.ics', `/${'0'.repeat(48)}.ics`])('%s is no feed', async (path) => {
  expect(await renderFeed(stage.run, path)).toBeNull();
});

test('a routine is one event', async () => {
  const jo = await stage.createHome();
  await jo.saveChore([jo], { title: 'Bedtime', steps: stepsNamed('Bath', 'Story') });
  expect(eventsIn(await feedOf(jo))).toMatchObject([{ summary: 'Bedtime' }]);
});
