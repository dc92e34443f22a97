import fc from 'fast-check';
import { parseInput } from '../../domain/input';
import { scheduledDayBefore, scheduledDays } from '../../domain/schedule/calendar';
import { scheduleSchema, type Schedule } from '../../domain/schedule/schedule';
import { addDays } from '../../domain/time/days';
import { dayWithin, seeded, series } from './arbitraries';

function daysOf(
  schedule: Partial<Schedule> & Pick<Schedule, 'dueDate' | 'repeat'>,
  through: string,
  from = schedule.dueDate,
) {
  return scheduledDays({ ...parseInput(scheduleSchema, schedule), weekStart: 1 }, from, through);
}

test('weekdays from a Saturday skip every weekend', () => {
  const days = daysOf({ dueDate: '2027-02-06', repeat: 'weekdays' }, '2027-02-15');
  expect(days.map((day) => day.slice(8))).toEqual(['08', '09', '10', '11', '12', '15']);
});

test('monthly from 31 January keeps to the end of each month', () => {
  expect(daysOf({ dueDate: '2027-01-31', repeat: 'monthly' }, '2027-04-30')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('monthly from 31 January falls on the leap day', () => {
  expect(daysOf({ dueDate: '2027-01-31', repeat: 'monthly' }, '2028-03-01', '2028-02-01')).toEqual([
    '2028-02-29',
  ]);
});

test('chosen days come round in calendar order', () => {
  expect(
    daysOf({ dueDate: '2027-02-03', repeat: 'chosenDays', repeatDays: [1, 4] }, '2027-02-11'),
  ).toEqual(['2027-02-04', '2027-02-08', '2027-02-11']);
});

test('every three days counts across a month’s end', () => {
  expect(
    daysOf({ dueDate: '2027-02-24', repeat: 'everyFewDays', repeatEvery: 3 }, '2027-03-04'),
  ).toEqual(['2027-02-24', '2027-02-27', '2027-03-02']);
});

test('every two weeks keeps its weekday', () => {
  expect(daysOf({ dueDate: '2027-02-01', repeat: 'everyFewWeeks' }, '2027-03-07')).toEqual([
    '2027-02-01',
    '2027-02-15',
    '2027-03-01',
  ]);
});

test('every twelve months from a leap day comes back to it', () => {
  expect(
    daysOf(
      { dueDate: '2028-02-29', repeat: 'everyFewMonths', repeatEvery: 12 },
      '2032-12-31',
      '2031-01-01',
    ),
  ).toEqual(['2031-02-28', '2032-02-29']);
});

test('a fourth Friday that is also the last comes once', () => {
  expect(
    daysOf(
      { dueDate: '2027-01-01', repeat: 'monthlyByWeekday', repeatDays: [5], repeatWeeks: [4, -1] },
      '2027-02-28',
    ),
  ).toEqual(['2027-01-22', '2027-01-29', '2027-02-26']);
});

test('a series includes its last day', () => {
  expect(
    daysOf({ dueDate: '2027-02-01', repeat: 'weekly', lastDay: '2027-02-08' }, '2027-12-31'),
  ).toEqual(['2027-02-01', '2027-02-08']);
});

test('each day knows the one before it', () => {
  fc.assert(
    fc.property(series, (schedule) => {
      const days = scheduledDays(schedule, '2027-01-01', '2028-06-01');
      expect(days.map((day) => scheduledDayBefore(schedule, day))).toEqual(
        [null, ...days].slice(0, -1),
      );
    }),
    seeded,
  );
});

test('a span gives the same days however it is cut in two', () => {
  fc.assert(
    fc.property(series, dayWithin(400), (schedule, cut) => {
      const parts = [
        scheduledDays(schedule, '2027-01-01', cut),
        scheduledDays(schedule, addDays(cut, 1), '2028-03-01'),
      ];
      expect(parts.flat()).toEqual(scheduledDays(schedule, '2027-01-01', '2028-03-01'));
    }),
    seeded,
  );
});
