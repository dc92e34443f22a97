import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { mayEditGoalsOf, withGoal, type Goal } from '../../../domain/wallet/goal';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { waitingRequests } from './balance';
import { changeWallet } from './ledger';

interface OwnedGoal {
  goal: Goal;
  memberId: string;
}

export async function findGoal(
  { transaction, household }: HouseholdScope,
  goalId: string,
): Promise<OwnedGoal | null> {
  const [wallet] = await transaction.list(paths.wallets(household.id), (query) =>
    query.where('goalIds', 'array-contains', goalId),
  );
  const goal = wallet?.goals?.find(({ id }) => id === goalId);
  return wallet && goal ? { goal, memberId: wallet.id } : null;
}

export async function requireEditableGoal(scope: CommandScope, goalId: string): Promise<OwnedGoal> {
  const found = await findGoal(scope, goalId);
  if (!found) throw new Refusal('goalGone');
  permit(mayEditGoalsOf(scope.caller, found.memberId));
  return found;
}

export async function requireUnlocked(
  scope: HouseholdScope,
  { goal, memberId }: OwnedGoal,
): Promise<void> {
  if ((await waitingRequests(scope, memberId)).some(({ goalId }) => goalId === goal.id))
    throw new Refusal('goalLocked');
}

export function storeGoal(scope: HouseholdScope, memberId: string, goal: Goal): Promise<void> {
  return changeWallet(scope, memberId, ({ goals }) => ({ goals: withGoal(goals, goal) }));
}

/** What it held is free again. */
export function removeGoal(scope: HouseholdScope, memberId: string, goalId: string): Promise<void> {
  return changeWallet(scope, memberId, ({ goals }) => ({
    goals: goals.filter(({ id }) => id !== goalId),
  }));
}
