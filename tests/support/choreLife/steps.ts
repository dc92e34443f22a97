import fc from 'fast-check';
import { sharings } from '../../../domain/chores/chore';
import { repeats, weeksOfMonth } from '../../../domain/schedule/schedule';
import { stepOf } from '../stepOf';

// Plain data, so that a failure shrinks to a few readable steps. Days count from that step's today.

const names = ['sam', 'mia', 'jo'] as const;
export type Name = (typeof names)[number];

const someone = fc.constantFrom(...names);
const soon = fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 6, 9, 70);
/** Which of the occurrences that suit the step, earliest first. */
const which = fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 5);

const schedule = fc.record({
  repeat: fc.oneof(
    fc.constantFrom('none', 'none', 'afterDone'),
    fc.constantFrom('afterDone', 'daily', 'weekly'),
    fc.constantFrom(...repeats),
  ),
  startsIn: soon,
  endsIn: fc.constantFrom(null, null, null, null, 2, 12),
  repeatEvery: fc.integer({ min: 1, max: 3 }),
  repeatDays: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 3 }),
  repeatWeeks: fc.subarray([...weeksOfMonth], { minLength: 1 }),
});

const form = {
  schedule,
  people: fc.shuffledSubarray([...names], { minLength: 1 }),
  sharing: fc.constantFrom(...sharings),
  dueTime: fc.constantFrom('18:00', '08:00', '23:30'),
  rewardAmount: fc.constantFrom('1', '2'),
  requiresApproval: fc.constantFrom(true, true, false),
};

const trip = {
  who: fc.option(someone),
  startsIn: fc.integer({ min: -4, max: 4 }),
  nights: fc.nat(6),
};
const absenceId = fc.constantFrom('camp', 'holiday');

const steps = [
  stepOf(6, 'edit', { schedule }),
  stepOf(4, 'edit', { people: form.people }),
  stepOf(3, 'edit', { sharing: form.sharing }),
  stepOf(2, 'edit', { dueTime: form.dueTime, rewardAmount: form.rewardAmount }),
  stepOf(1, 'edit', form),
  stepOf(5, 'saveTrip', { absenceId, ...trip }),
  stepOf(2, 'deleteTrip', { absenceId }),
  stepOf(4, 'tryTrip', { ...trip, startsIn: fc.integer({ min: 1, max: 4 }) }),
  stepOf(3, 'changeZone', {
    timeZone: fc.constantFrom('Europe/London', 'Australia/Sydney', 'Pacific/Honolulu'),
  }),
  stepOf(4, 'move', { which, to: soon }),
  stepOf(4, 'give', { which, to: someone }),
  stepOf(4, 'skip', { which }),
  stepOf(4, 'undoSkip', { which }),
  stepOf(6, 'tick', { which }),
  stepOf(6, 'tickOffline', { which }),
  stepOf(5, 'reconnect', {}),
  stepOf(5, 'approve', { which }),
  stepOf(4, 'reject', { which }),
  stepOf(3, 'takeBack', { which }),
  stepOf(8, 'wait', { hours: fc.constantFrom(0, 6, 12, 24, 50, 200), jobsRun: fc.boolean() }),
];

export const stepKinds = steps.map(({ kind }) => kind);

export const choreLives = fc.record({
  first: fc.record(form),
  steps: fc.array(fc.oneof(...steps), { maxLength: 40, size: 'max' }),
  endsDeleted: fc.boolean(),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Life = ValueOf<typeof choreLives>;
export type Form = Life['first'];
export type Step = Life['steps'][number];
