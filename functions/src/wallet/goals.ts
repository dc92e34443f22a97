import type { CommandInput } from '../../../domain/commands';
import { limits } from '../../../domain/limits';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { exceeds, isPositive, sum } from '../../../domain/wallet/amount';
import { mayEditGoalsOf, newGoal, repriced, type Goal } from '../../../domain/wallet/goal';
import { readAmount } from '../../../domain/wallet/typedAmount';
import type { CommandScope } from '../core/scope';
import { requireFree, waitingRequests } from './balance';
import { requireChild } from './checks';
import { findGoal, removeGoal, requireEditableGoal, requireUnlocked, storeGoal } from './goalStore';
import { loadWallet } from './ledger';
import { withdrawRequests } from './settleRequest';
import { changeWish, requirePricedWish, wishOf } from './wishItems';

async function addGoal(scope: CommandScope, memberId: string, goal: Goal): Promise<void> {
  permit(mayEditGoalsOf(scope.caller, memberId));
  await requireChild(scope, memberId);
  const { goals } = await loadWallet(scope, memberId);
  requireRoom(goals.length, limits.goalsPerChild, 'goalLimit');
  await storeGoal(scope, memberId, goal);
}

export async function saveGoal(
  scope: CommandScope,
  { goalId, memberId, ...fields }: CommandInput<'saveGoal'>,
): Promise<void> {
  const found = await findGoal(scope, goalId);
  if (!found) return addGoal(scope, memberId, newGoal({ ...fields, id: goalId }));

  permit(found.memberId === memberId && mayEditGoalsOf(scope.caller, memberId));
  const { title, amount, unit } = fields;
  if (amount !== found.goal.amount || unit !== found.goal.unit) await requireUnlocked(scope, found);
  await storeGoal(scope, memberId, { ...repriced(found.goal, fields), ...fields });
  const wish = wishOf(found.goal);
  if (!wish) return;
  const { priceVersion = 0 } = scope.household;
  await changeWish(scope, wish, {
    text: title,
    targetCost: amount,
    targetUnit: unit,
    priceVersion,
  });
}

export async function saveForWish(
  scope: CommandScope,
  wish: CommandInput<'saveForWish'>,
): Promise<void> {
  const { memberId, ...fields } = await requirePricedWish(scope, wish);
  if (await findGoal(scope, wish.itemId)) return;
  if (
    (await waitingRequests(scope, memberId)).some((request) => request.wish?.itemId === wish.itemId)
  )
    throw new Refusal('alreadyRequested');
  await addGoal(scope, memberId, newGoal({ ...fields, id: wish.itemId, wishListId: wish.listId }));
}

export async function putAside(
  scope: CommandScope,
  input: CommandInput<'putAside'>,
): Promise<void> {
  const { goal, memberId } = await requireEditableGoal(scope, input.goalId);
  const { unit } = goal;
  const reading = readAmount(input.amount, unit, 'notZero');
  if ('problem' in reading) throw new Refusal(reading.problem, { field: 'amount' });
  await requireUnlocked(scope, { goal, memberId });

  const { amount } = reading;
  if (isPositive(amount)) await requireFree(scope, { memberId, amount, unit });
  const saved = sum([goal.saved, amount], unit);
  if (exceeds(saved, goal.amount)) throw new Refusal('moreThanGoalNeeds', { field: 'amount' });
  if (exceeds('0', saved)) throw new Refusal('moreThanGoalHolds', { field: 'amount' });
  await storeGoal(scope, memberId, { ...goal, saved });
}

export async function deleteGoal(
  scope: CommandScope,
  { goalId }: CommandInput<'deleteGoal'>,
): Promise<void> {
  const { memberId } = await requireEditableGoal(scope, goalId);
  await withdrawRequests(scope, memberId, (request) => request.goalId === goalId);
  await removeGoal(scope, memberId, goalId);
}
