import { isDone } from '../../../domain/chores/occurrence';
import { groupBy, sortBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { exceeds, sum, units } from '../../../domain/wallet/amount';
import { isAutoPayout, isCorrection, type LedgerKind } from '../../../domain/wallet/wallet';
import { balanceOf, storedIn } from '../stored';
import { auditWallet } from './auditWallet';
import { Simulation } from './simulation';

/** Checks what a simulation left in the database, and names each fault. */
export async function audit({ family, accepted, acceptedWalletEntries, walletStates }: Simulation) {
  const faults: string[] = [];
  // An automatic payout shares its time with the allowance and interest that it pays first.
  const ledger = sortBy(
    await storedIn(family.jo, paths.ledger),
    ({ createdAt }) => createdAt,
    ({ kind }) => Number(kind === 'payout'),
    ({ amount }) => Number(amount),
  );
  const requests = await storedIn(family.jo, paths.spendRequests);
  const occurrences = await storedIn(family.jo, paths.occurrences);

  for (const [name, person] of Object.entries(family)) {
    faults.push(
      ...auditWallet({
        ledger: ledger.filter(({ memberId }) => memberId === person.id),
        requests: requests.filter(({ memberId }) => memberId === person.id),
        states: walletStates.filter(({ id }) => id === person.id),
      }),
    );
    for (const unit of units) {
      let balance = sum([], unit);
      for (const entry of ledger.filter((one) => one.memberId === person.id && one.unit === unit)) {
        balance = sum([balance, entry.amount], unit);
        if (entry.kind === 'payout' && exceeds('0', balance))
          faults.push(`A payout overdrew ${name}`);
      }
      if (balance !== (await balanceOf(person, unit)))
        faults.push(`The ${unit} of ${name} differs from the ledger`);
    }
  }

  const rewards = groupBy(
    ledger.filter(({ kind }) => kind === 'reward'),
    ({ refId }) => refId,
  );
  const approvedIds = occurrences.filter(({ status }) => status === 'approved').map(({ id }) => id);
  if (
    rewards.size !== approvedIds.length ||
    approvedIds.some((id) => rewards.get(id)?.length !== 1)
  ) {
    faults.push('Approved work and rewards are not one to one');
  }

  const doneIds = new Set(occurrences.filter(isDone).map(({ id }) => id));
  for (const [id, shouldBeDone] of accepted) {
    if (doneIds.has(id) !== shouldBeDone)
      faults.push(shouldBeDone ? 'An accepted tick was lost' : 'A tick was applied twice');
  }

  const walletEntries = ledger.filter(
    (entry) => ['manual', 'payout'].includes(entry.kind) && !isAutoPayout(entry),
  );
  if (walletEntries.length !== acceptedWalletEntries)
    faults.push('A wallet entry was not made exactly once');

  const tallied = (await storedIn(family.jo, paths.tallies)).reduce(
    (count, { done }) => count + done,
    0,
  );
  if (tallied !== doneIds.size) faults.push('The tallies differ from the work that was done');

  const countOf = (wanted: LedgerKind) => ledger.filter(({ kind }) => kind === wanted).length;
  return {
    faults,
    approved: approvedIds.length,
    payouts: countOf('payout'),
    autoPayouts: ledger.filter(isAutoPayout).length,
    allowances: countOf('allowance'),
    interestPayments: countOf('interest'),
    corrections: ledger.filter(isCorrection).length,
    requests: requests.length,
    goalsBought: requests.filter(({ goalId, status }) => goalId && status === 'approved').length,
  };
}
