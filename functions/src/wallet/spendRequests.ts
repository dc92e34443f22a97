import { randomUUID } from 'node:crypto';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { isZero, negated } from '../../../domain/wallet/amount';
import { isFull } from '../../../domain/wallet/goal';
import { isForReward, type SpendRequest } from '../../../domain/wallet/spending';
import type { CommandScope } from '../core/scope';
import { tellBuyerOfTick } from '../gifts/claimNews';
import { fact, notifyAfterCommit } from '../push/notify';
import { requireFree, requireUnsaved, waitingRequests } from './balance';
import { findGoal, removeGoal, requireEditableGoal } from './goalStore';
import { appendLedgerEntry, changeWallet } from './ledger';
import { requestNotice } from './notices';
import { settleRequest } from './settleRequest';
import { changeWish, requirePricedWish, wishOf } from './wishItems';

type Wanted = Pick<SpendRequest, 'title' | 'amount' | 'unit' | 'wish' | 'rewardId' | 'goalId'>;

async function ask(
  scope: CommandScope,
  wanted: Wanted,
  isTheSame: (request: SpendRequest) => boolean,
): Promise<{ requestId: string }> {
  const { transaction, household, caller, now } = scope;
  const waiting = await waitingRequests(scope, caller.id);
  requireRoom(waiting.length, limits.waitingRequestsPerMember, 'requestLimit');
  if (waiting.some(isTheSame)) throw new Refusal('alreadyRequested');

  const request: SpendRequest = {
    ...wanted,
    id: randomUUID(),
    memberId: caller.id,
    status: 'waiting',
    createdAt: now,
  };
  if (!request.goalId) await requireFree(scope, request);
  transaction.set(paths.spendRequests(household.id), request);
  await changeWallet(scope, caller.id, ({ news }) => ({
    news: news.filter(({ title }) => title !== request.title),
  }));
  notifyAfterCommit(scope, {
    kind: 'money',
    to: { who: 'parents', permission: 'editWallet', exceptId: caller.id },
    notice: requestNotice(request, caller, household),
    onlyWhile: fact(paths.spendRequests(household.id), request.id, { status: 'waiting' }),
  });
  return { requestId: request.id };
}

export async function askForReward(
  scope: CommandScope,
  { rewardId }: CommandInput<'askForReward'>,
): Promise<{ requestId: string }> {
  const reward = await scope.transaction.get(paths.rewards(scope.household.id), rewardId);
  if (!reward || isZero(reward.amount)) throw new Refusal('rewardGone');
  const { title, amount, unit } = reward;
  return ask(scope, { title, amount, unit, rewardId, wish: null }, (request) =>
    isForReward(request, reward),
  );
}

export async function askForGoal(
  scope: CommandScope,
  { goalId }: CommandInput<'askForGoal'>,
): Promise<{ requestId: string }> {
  const { goal, memberId } = await requireEditableGoal(scope, goalId);
  permit(memberId === scope.caller.id);
  if (!isFull(goal)) throw new Refusal('goalNotFull');
  const { title, amount, unit } = goal;
  return ask(
    scope,
    { title, amount, unit, goalId, wish: wishOf(goal) },
    (request) => request.goalId === goalId,
  );
}

export async function askForWish(
  scope: CommandScope,
  wish: CommandInput<'askForWish'>,
): Promise<{ requestId: string }> {
  const { memberId, ...wanted } = await requirePricedWish(scope, wish);
  permit(memberId === scope.caller.id);
  if (await findGoal(scope, wish.itemId)) return askForGoal(scope, { goalId: wish.itemId });
  return ask(scope, { ...wanted, wish }, (request) => request.wish?.itemId === wish.itemId);
}

async function requireWaiting(
  { transaction, household }: CommandScope,
  requestId: string,
): Promise<SpendRequest> {
  const request = await transaction.get(paths.spendRequests(household.id), requestId);
  if (request?.status !== 'waiting') throw new Refusal('requestSettled');
  return request;
}

async function spend(
  scope: CommandScope,
  { id, memberId, title, amount, unit, wish, goalId }: SpendRequest,
): Promise<void> {
  if (goalId) await removeGoal(scope, memberId, goalId);
  // A manual debit may have come in between.
  await requireUnsaved(scope, { memberId, amount, unit });
  const debit = { memberId, unit, amount: negated(amount, unit) };
  await appendLedgerEntry(scope, {
    ...debit,
    kind: 'spend',
    refId: id,
    reason: title,
    createdBy: scope.caller.id,
  });
  if (!wish) return;
  await changeWish(scope, wish, { done: true });
  await tellBuyerOfTick(scope, { id: wish.itemId, listId: wish.listId, text: title, done: true });
}

export async function reviewRequest(
  scope: CommandScope,
  { requestId, verdict }: CommandInput<'reviewRequest'>,
): Promise<void> {
  permit(may(scope.caller, 'editWallet'));
  const request = await requireWaiting(scope, requestId);
  if (verdict === 'approve') await spend(scope, request);
  await settleRequest(scope, request, verdict === 'approve' ? 'approved' : 'declined');
}

export async function cancelRequest(
  scope: CommandScope,
  { requestId }: CommandInput<'cancelRequest'>,
): Promise<void> {
  const request = await requireWaiting(scope, requestId);
  permit(request.memberId === scope.caller.id);
  scope.transaction.delete(paths.spendRequests(scope.household.id), requestId);
}
