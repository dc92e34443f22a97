import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { negated } from '../../../domain/wallet/amount';
import type { CommandScope } from '../core/scope';
import { appendLedgerEntry, requireAvailable } from './ledger';

/** A former member counts too, so that what they are still owed can be settled. */
async function requireEditableWallet(
  { transaction, household, caller }: CommandScope,
  memberId: string,
): Promise<void> {
  permit(may(caller, 'editWallet'));
  if (!(await transaction.get(paths.members(household.id), memberId)))
    throw new Refusal('memberGone');
}

export async function adjustWallet(
  scope: CommandScope,
  input: CommandInput<'adjustWallet'>,
): Promise<void> {
  await requireEditableWallet(scope, input.memberId);
  await appendLedgerEntry(scope, {
    ...input,
    kind: 'manual',
    refId: null,
    createdBy: scope.caller.id,
  });
}

export async function recordPayout(
  scope: CommandScope,
  payout: CommandInput<'recordPayout'>,
): Promise<void> {
  await requireEditableWallet(scope, payout.memberId);
  await requireAvailable(scope, payout);
  const amount = negated(payout.amount, payout.unit);
  await appendLedgerEntry(scope, {
    ...payout,
    amount,
    kind: 'payout',
    refId: null,
    reason: null,
    createdBy: scope.caller.id,
  });
}
