import { Timestamp } from 'firebase-admin/firestore';
import { withDates } from '../../domain/stored';

test('stored data keeps its dates when it is converted twice', () => {
  const at = new Date('2027-02-01T18:00Z');
  const once = withDates({ input: [{ at: Timestamp.fromDate(at) }] }, Timestamp);
  expect(withDates(once, Timestamp)).toEqual({ input: [{ at }] });
});
