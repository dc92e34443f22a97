import { isAway } from '../../../domain/chores/absence';
import { isPremium } from '../../../domain/family/household';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import type { Day } from '../../../domain/time/days';
import { todayIn, type HouseholdScope } from '../core/scope';

export async function requireRoomForChores(
  { transaction, household, now }: HouseholdScope,
  added: number,
): Promise<void> {
  if (added === 0) return;
  const total = added + (await transaction.count(paths.chores(household.id), { archived: false }));
  if (total > limits.freeChores && !isPremium(household, now))
    throw new Refusal('freeChoreLimit', { limit: limits.freeChores });
  if (total > limits.premiumChores)
    throw new Refusal('choreLimit', { limit: limits.premiumChores });
}

/** Refuses a day that is over, or on which all of these people are away. */
export function requireUsableDay(
  scope: HouseholdScope,
  day: Day,
  memberIds: string[],
  field: string,
): void {
  if (day < todayIn(scope)) throw new Refusal('dateInPast', { field });
  if (memberIds.every((id) => isAway(scope.household.absences, id, day)))
    throw new Refusal('awayThatDay', { field });
}
