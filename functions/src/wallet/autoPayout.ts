import { isPremium } from '../../../domain/family/household';
import { isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { quietUntil } from '../../../domain/reminders/timing';
import type { Day } from '../../../domain/time/days';
import { instantOf } from '../../../domain/time/zones';
import { isPositive, negated, type Amount } from '../../../domain/wallet/amount';
import { firstPayoutDay } from '../../../domain/wallet/autoPayout';
import { autoPayoutId } from '../../../domain/wallet/wallet';
import { activeMembers } from '../core/members';
import { todayIn, type HouseholdScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';
import { notifyAfterCommit } from '../push/notify';
import { payDueAllowance } from './allowances';
import { loadFree } from './balance';
import { addToHandOver } from './handOver';
import { appendLedgerEntry } from './ledger';
import { autoPayoutNotice } from './notices';

/** Late enough that the message to the owner wakes nobody. */
const PAYOUT_TIME = '09:00';

/** With no day, there is no further payout. */
export function scheduleAutoPayout(
  { transaction, household }: HouseholdScope,
  day: Day | null,
): void {
  const autoPayoutAt = day === null ? null : instantOf(day, PAYOUT_TIME, household.timeZone);
  transaction.update(paths.households, household.id, { autoPayoutAt });
}

async function payChildrenOut(scope: HouseholdScope): Promise<void> {
  const { transaction, household } = scope;
  const children = (await activeMembers(transaction, household.id)).filter(
    (member) => !isParent(member),
  );
  const payouts: { child: Member; amount: Amount }[] = [];
  for (const child of children) {
    await payDueAllowance(scope, child.id);
    const amount = await loadFree(scope, child.id, 'money');
    if (!isPositive(amount)) continue;
    payouts.push({ child, amount });
    await appendLedgerEntry(scope, {
      kind: 'payout',
      memberId: child.id,
      unit: 'money',
      amount: negated(amount, 'money'),
      refId: autoPayoutId(todayIn(scope)),
      reason: null,
      createdBy: null,
    });
    await addToHandOver(scope, child.id, amount);
  }
  if (payouts.length === 0) return;
  const notice = autoPayoutNotice(payouts, household);
  notifyAfterCommit(scope, { kind: 'money', to: { who: 'parent', id: household.ownerId }, notice });
}

async function payOutIfDue(scope: HouseholdScope): Promise<void> {
  const { household, now } = scope;
  const { autoPayoutAt, autoPayoutDay } = household;
  if (autoPayoutDay === null || autoPayoutAt === null || autoPayoutAt > now) return;
  if (!isPremium(household, now)) return scheduleAutoPayout(scope, null);
  // It stays due, so the first run after quiet hours pays it.
  if (quietUntil(household, now)) return;
  await payChildrenOut(scope);
  scheduleAutoPayout(scope, firstPayoutDay(todayIn(scope), autoPayoutDay));
}

export const payOutAutomatically = spreadJob({
  name: 'payOutAutomatically',
  findDue: ({ database, now }) => [
    database.collection(paths.households).where('autoPayoutAt', '<=', now),
  ],
  work: eachInATransaction(payOutIfDue),
});
