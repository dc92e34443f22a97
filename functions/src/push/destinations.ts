import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Household } from '../../../domain/family/household';
import type { Destination } from '../../../domain/reminders/notification';

export function toChore({ id, householdId }: Pick<Occurrence, 'id' | 'householdId'>): Destination {
  return { screen: 'chore', householdId, occurrenceId: id };
}

export function toWallet({ id }: Household): Destination {
  return { screen: 'wallet', householdId: id };
}

export function toToday(householdId: string): Destination {
  return { screen: 'today', householdId };
}
