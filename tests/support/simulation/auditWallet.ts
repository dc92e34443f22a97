import Big from 'big.js';
import { HOME_ZONE } from '../../../dev/stage/person';
import { groupBy } from '../../../domain/collections';
import { addMonths, startOfMonth, startOfWeek } from '../../../domain/time/days';
import { dayAt } from '../../../domain/time/zones';
import { exceeds, isZero, units, type Unit } from '../../../domain/wallet/amount';
import type { SpendRequest } from '../../../domain/wallet/spending';
import {
  isAutoPayout,
  isCorrection,
  type LedgerEntry,
  type Wallet,
} from '../../../domain/wallet/wallet';
import { allowanceAmounts } from './pocketMoney';

/** A wallet as one command or job left it. */
export interface WalletState extends Wallet {
  at: Date;
}

// Each check takes one member's records, oldest first, and does its own sums rather than the app's.
interface Books {
  ledger: LedgerEntry[];
  requests: SpendRequest[];
  states: WalletState[];
}

const monthOf = ({ at }: WalletState) => startOfMonth(dayAt(at, HOME_ZONE));

const hasRepeats = (keys: unknown[]) => new Set(keys).size < keys.length;

function totalSaved({ goals }: WalletState, unit: Unit) {
  return goals
    .filter((goal) => goal.unit === unit)
    .reduce((total, { saved }) => total.plus(saved), new Big(0));
}

function differsFromLedger({ ledger, states }: Books) {
  return units.some(
    (unit) =>
      !ledger
        .filter((entry) => entry.unit === unit)
        .reduce((total, { amount }) => total.plus(amount), new Big(0))
        .eq(states.at(-1)![unit]),
  );
}

function overdraws({ ledger }: Books) {
  const balances = { money: new Big(0), points: new Big(0) };
  for (const { kind, unit, amount } of ledger) {
    balances[unit] = balances[unit].plus(amount);
    if (kind === 'payout' && balances[unit].lt(0)) return true;
  }
  return false;
}

function savesTooMuch({ states }: Books) {
  return states.some((state) =>
    units.some((unit) => totalSaved(state, unit).gt(0) && totalSaved(state, unit).gt(state[unit])),
  );
}

function hasImpossibleGoal({ states }: Books) {
  return states
    .flatMap(({ goals }) => goals)
    .some(({ saved, amount }) => exceeds('0', saved) || exceeds(saved, amount));
}

/** The goals that held less after an entry than before it. */
function goalsDrawnOn(entry: LedgerEntry, states: WalletState[]) {
  const index = states.findIndex(({ at }) => at >= entry.createdAt);
  return states[index - 1].goals.filter(({ id, saved }) =>
    exceeds(saved, states[index].goals.find((goal) => goal.id === id)?.saved ?? '0'),
  );
}

function paysOutSavings({ ledger, states }: Books) {
  return ledger.some((entry) => entry.kind === 'payout' && goalsDrawnOn(entry, states).length > 0);
}

function spendsOtherSavings({ ledger, states, requests }: Books) {
  return ledger
    .filter(({ kind }) => kind === 'spend')
    .some((entry) => {
      const request = requests.find(({ id }) => id === entry.refId);
      return goalsDrawnOn(entry, states).some(({ id }) => id !== request?.goalId);
    });
}

function chargesWrongly({ ledger, requests }: Books) {
  const charged = ledger
    .filter(({ kind }) => kind === 'spend')
    .map(({ refId, amount }) => `${refId} ${amount}`);
  const approved = requests
    .filter(({ status }) => status === 'approved')
    .map(({ id, amount }) => `${id} -${amount}`);
  return charged.sort().join() !== approved.sort().join();
}

/**
 * After a weekly payment on 6 February, a parent may pick a monthly one on the 20th. After a monthly
 * one on the 6th, no weekly one may come before March.
 */
function paysAllowanceTwice({ ledger }: Books) {
  const paid = new Set<string>();
  for (const { refId: payday, amount } of ledger.filter(({ kind }) => kind === 'allowance')) {
    const month = `month ${startOfMonth(payday!)}`;
    const period = amount === allowanceAmounts.monthly ? month : `week ${startOfWeek(payday!, 1)}`;
    if (paid.has(period) || paid.has(month)) return true;
    paid.add(period);
  }
  return false;
}

function paysInterestTwice({ ledger }: Books) {
  return hasRepeats(
    ledger.filter(({ kind }) => kind === 'interest').map(({ refId, unit }) => `${refId} ${unit}`),
  );
}

/** For each month that has ended: its lowest savings, at the rate with which it ended. */
function interestOwed(states: WalletState[]) {
  const byMonth = groupBy(states, monthOf);
  const [first, ...later] = byMonth.keys();
  if (later.length === 0) return [];
  const owed = [];
  // The first month began with nothing put aside.
  let last = byMonth.get(first)!.at(-1)!;
  for (let month = addMonths(first, 1); month < later.at(-1)!; month = addMonths(month, 1)) {
    const ofMonth = [last, ...(byMonth.get(month) ?? [])];
    last = ofMonth.at(-1)!;
    for (const unit of units) {
      const lowest = Math.min(...ofMonth.map((state) => totalSaved(state, unit).toNumber()));
      const amount = new Big(lowest)
        .times(last.interestPercent)
        .div(100)
        .toFixed(unit === 'money' ? 2 : 0, Big.roundHalfUp);
      if (!isZero(amount)) owed.push(`${month} ${amount}`);
    }
  }
  return owed;
}

function paysWrongInterest({ ledger, states }: Books) {
  const paid = ledger
    .filter(({ kind }) => kind === 'interest')
    .map(({ refId, amount }) => `${refId} ${amount}`);
  return paid.sort().join() !== interestOwed(states).sort().join();
}

const checks: Record<string, (books: Books) => boolean> = {
  'A wallet differs from its ledger': differsFromLedger,
  'A payout overdrew a wallet': overdraws,
  'More was saved than the balance held': savesTooMuch,
  'A goal held less than nothing, or more than its price': hasImpossibleGoal,
  'A payout touched savings': paysOutSavings,
  'A request was paid from savings for something else': spendsOtherSavings,
  'Approved requests and charges are not one to one': chargesWrongly,
  'An allowance paid a period twice': paysAllowanceTwice,
  'Interest paid a month twice': paysInterestTwice,
  'Interest differs from the rate on the lowest savings': paysWrongInterest,
  'An automatic payout came twice in a day': ({ ledger }) =>
    hasRepeats(ledger.filter(isAutoPayout).map(({ refId }) => refId)),
  'An entry was corrected twice': ({ ledger }) =>
    hasRepeats(ledger.filter(isCorrection).map(({ refId }) => refId)),
};

export function auditWallet(books: Books) {
  return Object.keys(checks).filter((fault) => checks[fault](books));
}
