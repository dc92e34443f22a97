import fc from 'fast-check';
import ICAL from 'ical.js';
import { scheduledDays, type Calendar } from '../../domain/schedule/calendar';
import { seeded, series } from './arbitraries';

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const THROUGH = '2030-01-01';

function ruleOf(calendar: Calendar) {
  const named = (weekdays: number[]) => weekdays.map((weekday) => WEEKDAYS[weekday]);
  switch (calendar.repeat) {
    case 'weekdays':
      return 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR';
    case 'chosenDays':
      return `FREQ=WEEKLY;BYDAY=${named(calendar.repeatDays)}`;
    case 'everyFewDays':
      return `FREQ=DAILY;INTERVAL=${calendar.repeatEvery}`;
    case 'everyFewWeeks':
      return `FREQ=WEEKLY;INTERVAL=${calendar.repeatEvery};BYDAY=${named(calendar.repeatDays)};WKST=${WEEKDAYS[calendar.weekStart]}`;
    case 'everyFewMonths':
      return `FREQ=MONTHLY;INTERVAL=${calendar.repeatEvery}`;
    case 'monthlyByWeekday':
      return `FREQ=MONTHLY;BYDAY=${calendar.repeatWeeks.flatMap((week) => named(calendar.repeatDays).map((name) => week + name))}`;
    default:
      return `FREQ=${calendar.repeat.toUpperCase()}`;
  }
}

function icalDays(calendar: Calendar) {
  const until = (calendar.lastDay ?? THROUGH).replaceAll('-', '');
  const iterator = ICAL.Recur.fromString(`${ruleOf(calendar)};UNTIL=${until}`).iterator(
    ICAL.Time.fromDateString(calendar.dueDate),
  );
  const days = [];
  for (let next = iterator.next(); next; next = iterator.next()) days.push(next.toString());
  return days;
}

// After the 28th we clamp to a short month's end, where iCalendar leaves that month out.
test('every calendar repeat that starts on day 1 to 28 agrees with ical.js', () => {
  fc.assert(
    fc.property(
      series.filter(({ dueDate }) => dueDate.slice(8) <= '28'),
      (calendar) => {
        expect(scheduledDays(calendar, '2027-01-01', THROUGH)).toEqual(icalDays(calendar));
      },
    ),
    { ...seeded, numRuns: 300 },
  );
});
