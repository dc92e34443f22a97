import fc from 'fast-check';
import { repeats, weeksOfMonth } from '../../domain/schedule/schedule';
import { addDays } from '../../domain/time/days';

export const seeded = { seed: 2027, numRuns: 100 };

export const dayWithin = (days: number) =>
  fc.nat(days).map((offset) => addDays('2027-01-01', offset));

export const series = fc.record({
  dueDate: dayWithin(40),
  lastDay: fc.option(dayWithin(900), { freq: 2 }),
  weekStart: fc.constantFrom(0, 1, 6),
  repeat: fc.constantFrom(
    ...repeats.filter((repeat) => repeat !== 'none' && repeat !== 'afterDone'),
  ),
  repeatDays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  repeatWeeks: fc.shuffledSubarray([...weeksOfMonth], { minLength: 1 }),
  repeatEvery: fc.integer({ min: 1, max: 13 }),
});
