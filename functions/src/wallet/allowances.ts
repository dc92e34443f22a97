import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import type { Day } from '../../../domain/time/days';
import { startOfDay } from '../../../domain/time/zones';
import {
  endOfPeriod,
  firstUnpaidPayday,
  paydayChoice,
  type Allowance,
} from '../../../domain/wallet/allowance';
import { requireMember } from '../core/members';
import { todayIn, type CommandScope, type HouseholdScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';
import { appendLedgerEntry } from './ledger';

function store(
  { transaction, household }: HouseholdScope,
  allowance: Omit<Allowance, 'payAt'>,
): void {
  const payAt =
    allowance.nextPayday === null ? null : startOfDay(allowance.nextPayday, household.timeZone);
  transaction.set(paths.allowances(household.id), { ...allowance, payAt });
}

/** Pays each payday that has come, however late, and returns the allowance as it then stands. */
export async function payDueAllowance(
  scope: HouseholdScope,
  memberId: string,
): Promise<Allowance | null> {
  const { transaction, household } = scope;
  for (;;) {
    const allowance = await transaction.get(paths.allowances(household.id), memberId);
    const payday: Day | null = allowance?.nextPayday ?? null;
    if (!allowance || payday === null || payday > todayIn(scope)) return allowance;

    const { amount, unit } = allowance;
    await appendLedgerEntry(scope, {
      kind: 'allowance',
      memberId,
      amount,
      unit,
      refId: payday,
      reason: null,
      createdBy: null,
    });
    const paid = { ...allowance, paidThrough: endOfPeriod(allowance, payday, household.weekStart) };
    store(scope, { ...paid, nextPayday: firstUnpaidPayday(paid, payday) });
  }
}

export async function saveAllowance(
  scope: CommandScope,
  { memberId, nextPayday: picked, ...terms }: CommandInput<'saveAllowance'>,
): Promise<void> {
  const { household, caller } = scope;
  permit(may(caller, 'editWallet'));
  await requireMember(scope, memberId);
  // What the old terms still owe is paid by them.
  const earlier = await payDueAllowance(scope, memberId);
  const { coming, usual } = paydayChoice(terms, earlier, todayIn(scope));
  const nextPayday = picked ?? usual;
  if (!coming.includes(nextPayday)) throw new Refusal('paydayGone', { field: 'nextPayday' });
  const paidThrough = earlier?.paidThrough ?? null;
  store(scope, { ...terms, id: memberId, householdId: household.id, nextPayday, paidThrough });
  await payDueAllowance(scope, memberId);
}

export async function endAllowance(scope: HouseholdScope, memberId: string): Promise<void> {
  const allowance = await payDueAllowance(scope, memberId);
  if (allowance) store(scope, { ...allowance, nextPayday: null });
}

export async function stopAllowance(
  scope: CommandScope,
  { memberId }: CommandInput<'stopAllowance'>,
): Promise<void> {
  permit(may(scope.caller, 'editWallet'));
  await endAllowance(scope, memberId);
}

export async function rescheduleAllowances(scope: HouseholdScope): Promise<void> {
  for (const allowance of await scope.transaction.list(paths.allowances(scope.household.id)))
    store(scope, allowance);
}

export const payAllowances = spreadJob({
  name: 'payAllowances',
  findDue: ({ database, now }) => [
    database.everywhere<Allowance>('allowances').where('payAt', '<=', now),
  ],
  work: eachInATransaction(payDueAllowance),
});
