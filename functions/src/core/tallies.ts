import { FieldValue } from 'firebase-admin/firestore';
import type { Tally } from '../../../domain/chores/tally';
import { paths } from '../../../domain/paths';
import type { Day } from '../../../domain/time/days';
import type { HouseholdScope } from './scope';

export function addToTally(
  { transaction, household }: HouseholdScope,
  memberId: string,
  day: Day,
  { done = 0, money = 0, points = 0 }: Partial<Pick<Tally, 'done' | 'money' | 'points'>>,
): void {
  transaction.merge(paths.tallies(household.id), {
    id: `${memberId}_${day}`,
    memberId,
    day,
    done: FieldValue.increment(done),
    money: FieldValue.increment(money),
    points: FieldValue.increment(points),
  });
}
