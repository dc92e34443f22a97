import type { CommandInput } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import type { SpendRequest } from '../../../domain/wallet/spending';
import type { CommandScope } from '../core/scope';
import { notifyAfterCommit } from '../push/notify';
import { waitingRequests } from './balance';
import { changeWallet } from './ledger';
import { requestOutcomeNotice, type Outcome } from './notices';

const NEWS_KEPT = 5;

/** Ends a request's wait, and tells whoever asked. */
export async function settleRequest(
  scope: CommandScope,
  request: SpendRequest,
  status: Outcome,
): Promise<void> {
  const { transaction, household, caller } = scope;
  const { id, memberId, title } = request;
  transaction.update(paths.spendRequests(household.id), id, { status });
  if (memberId !== caller.id)
    notifyAfterCommit(scope, {
      kind: 'money',
      to: { who: 'member', id: memberId },
      notice: requestOutcomeNotice(request, status, household),
    });
  if (status === 'approved') return;
  await changeWallet(scope, memberId, ({ news }) => ({
    news: [...news, { id, title, status }].slice(-NEWS_KEPT),
  }));
}

export async function withdrawRequests(
  scope: CommandScope,
  memberId: string,
  isOutdated: (request: SpendRequest) => boolean,
): Promise<void> {
  for (const request of (await waitingRequests(scope, memberId)).filter(isOutdated))
    await settleRequest(scope, request, 'withdrawn');
}

export function dismissRequest(
  scope: CommandScope,
  { requestId }: CommandInput<'dismissRequest'>,
): Promise<void> {
  return changeWallet(scope, scope.caller.id, ({ news }) => ({
    news: news.filter(({ id }) => id !== requestId),
  }));
}
