import { pays } from '../../../domain/chores/chore';
import { paths } from '../../../domain/paths';
import { Refusal, type Reason } from '../../../domain/refusal';
import { isZero } from '../../../domain/wallet/amount';
import { todayIn, type HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { loadWallet } from '../wallet/ledger';

/** Gives the id of a member whom something unsettled concerns, if there is one. */
type Search = (scope: HouseholdScope) => Promise<string | undefined>;

function withMoneyIn(field: 'money' | 'toHandOver'): Search {
  return async (scope) => {
    // Loading a wallet adds any interest that is due.
    for (const { id } of await scope.transaction.list(paths.wallets(scope.household.id)))
      if (!isZero((await loadWallet(scope, id))[field])) return id;
    return undefined;
  };
}

const withAllowanceDue: Search = async (scope) => {
  const allowances = await scope.transaction.list(paths.allowances(scope.household.id));
  return allowances.find(
    ({ unit, nextPayday }) =>
      unit === 'money' && nextPayday !== null && nextPayday <= todayIn(scope),
  )?.id;
};

const withWorkWaiting: Search = async ({ transaction, household }) => {
  const waiting = await transaction.list(
    paths.occurrences(household.id),
    matching({ status: 'submitted' }),
  );
  return waiting.find((occurrence) => pays(occurrence, 'money'))?.assigneeId;
};

const withRequestWaiting: Search = async ({ transaction, household }) => {
  const waiting = await transaction.list(
    paths.spendRequests(household.id),
    matching({ status: 'waiting' }),
  );
  return waiting.find(({ unit }) => unit === 'money')?.memberId;
};

const withChallengeRunning: Search = async ({ transaction, household }) => {
  const running = await transaction.list(
    paths.challenges(household.id),
    matching({ status: 'active' }),
  );
  return running.find(({ unit }) => unit === 'money')?.memberId;
};

/** Balances come last, as settling any of the others changes them. */
const obstacles: [Reason, Search][] = [
  ['currencyWorkWaiting', withWorkWaiting],
  ['currencyChallengeRunning', withChallengeRunning],
  ['currencyAllowanceDue', withAllowanceDue],
  ['currencyRequestWaiting', withRequestWaiting],
  ['currencyToHandOver', withMoneyIn('toHandOver')],
  ['currencyInUse', withMoneyIn('money')],
];

/** Refuses a change of currency while anyone holds money, or is promised some. */
export async function requireMoneySettled(scope: HouseholdScope): Promise<void> {
  for (const [reason, search] of obstacles) {
    const memberId = await search(scope);
    if (memberId === undefined) continue;
    const member = await scope.transaction.get(paths.members(scope.household.id), memberId);
    throw new Refusal(reason, { field: 'currency', name: member?.displayName });
  }
}
