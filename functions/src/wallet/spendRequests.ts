import { randomUUID } from 'node:crypto';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { targetOf } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { negated } from '../../../domain/wallet/amount';
import type { SpendRequest } from '../../../domain/wallet/spending';
import type { CommandScope } from '../core/scope';
import { notifyAfterCommit } from '../push/notify';
import { requireFree, requireUnsaved, waitingRequests } from './balance';
import { appendLedgerEntry } from './ledger';
import { requestNotice } from './notices';
import { settleRequest } from './settleRequest';

type Wanted = Pick<SpendRequest, 'title' | 'amount' | 'unit' | 'wish'>;

async function ask(scope: CommandScope, wanted: Wanted): Promise<{ requestId: string }> {
  const { transaction, household, caller, now } = scope;
  const waiting = await waitingRequests(scope, caller.id);
  requireRoom(waiting.length, limits.waitingRequestsPerMember, 'requestLimit');
  if (waiting.some(({ wish }) => wish && wish.itemId === wanted.wish?.itemId))
    throw new Refusal('alreadyRequested');

  const request: SpendRequest = {
    ...wanted,
    id: randomUUID(),
    memberId: caller.id,
    status: 'waiting',
    createdAt: now,
  };
  if (!request.goalId) await requireFree(scope, request);
  transaction.set(paths.spendRequests(household.id), request);
  notifyAfterCommit(scope, {
    kind: 'money',
    isFor: (member) => may(member, 'editWallet') && member.id !== caller.id,
    notice: requestNotice(request, caller, household),
  });
  return { requestId: request.id };
}

export async function askForReward(
  scope: CommandScope,
  { rewardId }: CommandInput<'askForReward'>,
): Promise<{ requestId: string }> {
  const reward = await scope.transaction.get(paths.rewards(scope.household.id), rewardId);
  if (!reward) throw new Refusal('rewardGone');
  return ask(scope, { ...reward, wish: null });
}

export async function askForWish(
  scope: CommandScope,
  wish: CommandInput<'askForWish'>,
): Promise<{ requestId: string }> {
  const { transaction, household, caller } = scope;
  const list = await transaction.get(paths.lists(household.id), wish.listId);
  permit(list?.ownerMemberId === caller.id);
  const item = await transaction.get(paths.items(household.id, wish.listId), wish.itemId);
  const price = item && targetOf(item);
  if (!price || item.done) throw new Refusal('itemGone');
  return ask(scope, { ...price, title: item.text, wish });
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
  { id, memberId, title, amount, unit, wish }: SpendRequest,
): Promise<void> {
  const { transaction, household, caller } = scope;
  // A manual debit may have come in between.
  await requireUnsaved(scope, { memberId, amount, unit });
  const debit = { memberId, unit, amount: negated(amount, unit) };
  await appendLedgerEntry(scope, {
    ...debit,
    kind: 'spend',
    refId: id,
    reason: title,
    createdBy: caller.id,
  });

  if (!wish) return;
  const items = paths.items(household.id, wish.listId);
  if (await transaction.get(items, wish.itemId))
    transaction.update(items, wish.itemId, { done: true });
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
