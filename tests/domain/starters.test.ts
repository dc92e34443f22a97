import { routineFor, routineNames } from '../../domain/chores/starterRoutines';
import { ageGroups, starters, starterTerms } from '../../domain/chores/starters';
import { union } from '../../domain/collections';
import { translatorFor } from '../../domain/words/translator';

const routines = routineNames.flatMap((name) =>
  ageGroups.map((age) => routineFor(name, age, translatorFor('en'))),
);

test.each(routines)('$title at $age has four to six steps that look different', ({ steps }) => {
  expect(steps.length).toBeGreaterThanOrEqual(4);
  expect(steps.length).toBeLessThanOrEqual(6);
  expect(union(steps.map(({ picture }) => picture))).toHaveLength(steps.length);
});

test.each([
  ['makeBed', 'both', '2', 'points', false],
  ['packBag', 'points', '2', 'points', false],
  ['makeBed', 'money', '0.20', 'money', false],
  ['washCar', 'both', '1.00', 'money', true],
] as const)(
  '%s, with rewards in %s, pays %s in %s',
  (name, rewardMode, rewardAmount, rewardUnit, requiresApproval) => {
    expect(starterTerms(starters[name], { rewardMode, approvalByDefault: true })).toEqual({
      rewardAmount,
      rewardUnit,
      requiresApproval,
    });
  },
);
