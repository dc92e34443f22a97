import fc from 'fast-check';
import { repeats } from '../../domain/chores/schedule';
import { addDays } from '../../domain/time/days';

export const seeded = { seed: 2027, numRuns: 100 };

export const dayWithin = (days: number) =>
  fc.nat(days).map((offset) => addDays('2027-01-01', offset));

export const series = fc.record({
  dueDate: dayWithin(40),
  repeat: fc.constantFrom(...repeats.filter((repeat) => repeat !== 'none')),
  repeatDays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  repeatEvery: fc.integer({ min: 1, max: 5 }),
});
