import { Settings } from 'luxon';
import { quietUntil } from '../../domain/reminders/timing';
import { startOfWeek } from '../../domain/time/days';
import { dayAt, instantOf, startOfDay } from '../../domain/time/zones';

afterEach(() => {
  Settings.now = () => Date.now();
});

test.each([
  ['Europe/London', '2027-03-27', '18:00', '2027-03-27T18:00Z'],
  ['Europe/London', '2027-03-28', '18:00', '2027-03-28T17:00Z'],
  ['America/Los_Angeles', '2027-02-05', '23:30', '2027-02-06T07:30Z'],
  ['Pacific/Auckland', '2027-02-08', '07:00', '2027-02-07T18:00Z'],
])('in %s, %s at %s is %s', (zone, day, time, instant) => {
  expect(instantOf(day, time, zone)).toEqual(new Date(instant));
});

test('a time that the clock skips moves forward by the gap', () => {
  expect(instantOf('2027-03-28', '01:30', 'Europe/London')).toEqual(new Date('2027-03-28T01:30Z'));
});

test.each(['2027-01-15', '2027-07-15'])(
  'a time that happens twice is the first, when asked on %s',
  (today) => {
    Settings.now = () => Date.parse(today);
    Settings.resetCaches();
    expect(instantOf('2027-10-31', '01:30', 'Europe/London')).toEqual(
      new Date('2027-10-31T00:30Z'),
    );
  },
);

test('a day whose midnight is skipped starts at one o’clock', () => {
  expect(startOfDay('2027-09-05', 'America/Santiago')).toEqual(new Date('2027-09-05T04:00Z'));
});

test('a phone that knows a zone only by its old name still gets the right day', () => {
  const { DateTimeFormat } = Intl;
  const olderPhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Unknown zone');
    return new DateTimeFormat(locale, options);
  });
  expect(dayAt(new Date('2027-02-01T18:30Z'), 'Asia/Kolkata')).toBe('2027-02-02');
  olderPhone.mockRestore();
});

test('with weeks from Sunday, a Sunday starts its week', () => {
  expect(startOfWeek('2027-02-07', 0)).toBe('2027-02-07');
});

test('with weeks from Monday, a Sunday ends its week', () => {
  expect(startOfWeek('2027-02-07', 1)).toBe('2027-02-01');
});

describe('quiet hours from 21:00 to 07:00', () => {
  const night = { quietStart: '21:00', quietEnd: '07:00', timeZone: 'Europe/London' };

  test.each(['2027-02-01T21:00Z', '2027-02-01T23:30Z', '2027-02-02T06:59Z'])(
    'hold %s until seven',
    (time) => {
      expect(quietUntil(night, new Date(time))).toEqual(new Date('2027-02-02T07:00Z'));
    },
  );

  test.each(['2027-02-01T20:59Z', '2027-02-02T07:00Z'])('do not hold %s', (time) => {
    expect(quietUntil(night, new Date(time))).toBeNull();
  });

  test('end by the wall clock on the night that it changes', () => {
    expect(quietUntil(night, new Date('2027-03-27T22:00Z'))).toEqual(new Date('2027-03-28T06:00Z'));
  });
});

test('quiet hours within one day hold only that stretch', () => {
  const nap = { quietStart: '13:00', quietEnd: '15:00', timeZone: 'UTC' };
  const held = ['12:59', '14:00', '15:00'].map((time) =>
    quietUntil(nap, new Date(`2027-02-01T${time}Z`)),
  );
  expect(held).toEqual([null, new Date('2027-02-01T15:00Z'), null]);
});
