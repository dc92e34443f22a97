import fc from 'fast-check';
import { changesBetween, fieldsInCommon, withChanges } from '../../domain/edits/changes';
import { editBetween } from '../../domain/edits/editRules';

const together = [['amount', 'unit']];

test('a field that was not touched does not travel', () => {
  expect(
    changesBetween({ name: 'Home', currency: 'GBP' }, { name: 'Cabin', currency: 'GBP' }),
  ).toEqual({ name: 'Cabin' });
});

test('an amount travels with its unit', () => {
  expect(
    changesBetween({ amount: '5', unit: 'points' }, { amount: '50', unit: 'points' }, together),
  ).toEqual({ amount: '50', unit: 'points' });
});

test('members travel as who was added and who was removed', () => {
  expect(changesBetween({ memberIds: ['jo', 'sam'] }, { memberIds: ['jo', 'mia'] })).toEqual({
    memberIds: { added: ['mia'], removed: ['sam'] },
  });
});

test('null clears a field', () => {
  expect(withChanges({ title: 'Dishes', notes: 'Pans too' }, { notes: null })).toEqual({
    title: 'Dishes',
    notes: null,
  });
});

test('two parents who add the same child add them once', () => {
  expect(withChanges({ memberIds: ['jo', 'mia'] }, { memberIds: { added: ['mia'] } })).toEqual({
    memberIds: ['jo', 'mia'],
  });
});

test('with no other edit in between, any new list of members arrives in its order', () => {
  const draft = fc.record({ assigneeIds: fc.shuffledSubarray(['jo', 'alex', 'sam', 'mia']) });
  fc.assert(
    fc.property(draft, draft, (opened, saved) => {
      expect(withChanges(opened, changesBetween(opened, saved))).toEqual(saved);
    }),
    { seed: 11 },
  );
});

test('a trip’s last day travels with its first', () => {
  const trip = { absenceId: 'trip', memberId: null, from: '2027-01-18', through: '2027-01-20' };
  expect(editBetween('saveTrip', trip, { ...trip, through: '2027-01-21' })).toMatchObject({
    from: '2027-01-18',
  });
});

test('a field that differed between unanswered tries always travels', () => {
  const known = fieldsInCommon({ title: 'Film', amount: '2' }, { title: 'Film', amount: '20' });
  expect(changesBetween(known, { title: 'Film', amount: '2' })).toEqual({ amount: '2' });
});
