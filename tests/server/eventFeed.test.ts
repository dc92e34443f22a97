import type { TypedInput } from '../../domain/commands';
import { eventsIn, feedOf, spansIn } from '../support/calendar';
import { parentAndChild, privateStage } from '../support/scenes';

const stage = privateStage();

const allDay = { startTime: null, endTime: null };

async function spansAt(time: string, fields: Partial<TypedInput<'saveEvent'>>) {
  stage.setTime(time);
  const jo = await stage.createHome();
  await jo.saveEvent([jo], fields);
  return spansIn(await feedOf(jo));
}

test.each([
  [
    'spring',
    '2027-03-21',
    '2027-03-28',
    ['2027-03-21T17:00:00Z/2027-03-21T18:00:00Z', '2027-03-28T16:00:00Z/2027-03-28T17:00:00Z'],
  ],
  [
    'autumn',
    '2027-10-24',
    '2027-10-31',
    ['2027-10-24T16:00:00Z/2027-10-24T17:00:00Z', '2027-10-31T17:00:00Z/2027-10-31T18:00:00Z'],
  ],
])(
  'a weekly event stays at 17:00 through the clock change in %s',
  async (_season, dueDate, lastDay, spans) => {
    expect(await spansAt(dueDate, { repeat: 'weekly', dueDate, lastDay })).toEqual(spans);
  },
);

test('three whole days stay three through a clock change', async () => {
  expect(await spansAt('2027-03-01', { ...allDay, dueDate: '2027-03-27', extraDays: 2 })).toEqual([
    '2027-03-27/2027-03-30',
  ]);
});

test.each([
  ['2027-02-01', '2027-02-28/2027-03-01'],
  ['2028-02-01', '2028-02-29/2028-03-01'],
])('seen on %s, a birthday on 29 February is %s', async (today, span) => {
  expect(
    await spansAt(today, {
      ...allDay,
      dueDate: '2020-02-29',
      repeat: 'everyFewMonths',
      repeatEvery: 12,
    }),
  ).toEqual([span]);
});

test('a changed day takes the place of the series’ own, with no repeat rule', async () => {
  const jo = await stage.createHome();
  const series = await jo.saveEvent([jo], { repeat: 'weekly', lastDay: '2027-02-08' });
  await jo.saveEvent([jo], {
    dueDate: '2027-02-09',
    startTime: '16:30',
    replaces: { ...series, day: '2027-02-08' },
  });
  const feed = await feedOf(jo);
  expect(spansIn(feed)).toEqual([
    '2027-02-01T17:00:00Z/2027-02-01T18:00:00Z',
    '2027-02-09T16:30:00Z/2027-02-09T18:00:00Z',
  ]);
  expect(feed).not.toContain('RRULE');
});

test('a feed has that person’s events and the whole family’s', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.saveEvent([sam]);
  await jo.saveEvent([], { title: 'Picnic' });
  await jo.saveEvent([jo], { title: 'Buy the surprise' });
  expect(eventsIn(await feedOf(sam))).toMatchObject([
    { summary: 'Football' },
    { summary: 'Picnic' },
  ]);
});

test('a place and notes stay text', async () => {
  const jo = await stage.createHome();
  await jo.saveEvent([], {
    place: 'Park\r\nEND:VEVENT\r\nBEGIN:VEVENT',
    notes: 'Boots;\nEND:VCALENDAR',
  });
  expect(eventsIn(await feedOf(jo))).toHaveLength(1);
});
