import { isPremium } from '../../../domain/family/household';
import { isOwner, isParent, type Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { addDays, nextWeekday } from '../../../domain/time/days';
import { instantOf } from '../../../domain/time/zones';
import { isPositive, negated, type Amount } from '../../../domain/wallet/amount';
import { autoPayoutId } from '../../../domain/wallet/wallet';
import { forEachDue } from '../core/forEachDue';
import { activeMembers } from '../core/members';
import { todayIn, transactIn, type HouseholdScope, type Run } from '../core/scope';
import { notifyAfterCommit } from '../push/notify';
import { payDueAllowance } from './allowances';
import { loadFree } from './balance';
import { appendLedgerEntry } from './ledger';
import { autoPayoutNotice } from './notices';

/** Late enough that the message to the owner wakes nobody. */
const PAYOUT_TIME = '09:00';

export function scheduleAutoPayout(scope: HouseholdScope): void {
  const { id, autoPayoutDay, lastAutoPayoutOn, timeZone } = scope.household;
  const today = todayIn(scope);
  const from =
    lastAutoPayoutOn !== null && lastAutoPayoutOn >= today ? addDays(lastAutoPayoutOn, 1) : today;
  const autoPayoutAt =
    autoPayoutDay === null
      ? null
      : instantOf(nextWeekday(from, autoPayoutDay), PAYOUT_TIME, timeZone);
  scope.transaction.update(paths.households, id, { autoPayoutAt });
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
  }
  if (payouts.length === 0) return;
  const notice = autoPayoutNotice(payouts, household);
  notifyAfterCommit(scope, { kind: 'money', isFor: isOwner, notice });
}

export function payOutAutomatically(run: Run): Promise<void> {
  const due = run.database.collection(paths.households).where('autoPayoutAt', '<=', run.now);
  return forEachDue(due, ({ id }) =>
    transactIn(run, id, async (scope) => {
      const { autoPayoutAt } = scope.household;
      if (autoPayoutAt === null || autoPayoutAt > run.now) return;
      // After a lapse the day goes by unpaid, and the preference stays for when premium is back.
      if (isPremium(scope.household, run.now)) await payChildrenOut(scope);
      const paid = { lastAutoPayoutOn: todayIn(scope) };
      scope.transaction.update(paths.households, id, paid);
      scheduleAutoPayout({ ...scope, household: { ...scope.household, ...paid } });
    }),
  );
}
