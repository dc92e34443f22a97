import { isDone } from '../../../domain/chores/occurrence';
import { sortBy } from '../../../domain/collections';
import { paths } from '../../../domain/paths';
import { emptyWallet, isAutoPayout, isCorrection } from '../../../domain/wallet/wallet';
import { storedIn, walletOf } from '../stored';
import { auditWallet, type WalletState } from './auditWallet';
import type { Watcher, World } from './world';

/** Checks the wallets, the ledger and the tallies that a simulation leaves. */
export class BooksAudit implements Watcher {
  /** Oldest first. The ledger does not say what was put aside when. */
  private readonly states: WalletState[] = [];

  constructor(private readonly world: World) {}

  check() {
    const { stored, stage } = this.world;
    for (const wallet of stored.wallets.changed())
      this.states.push({ ...emptyWallet(wallet.id), ...wallet, at: stage.now });
  }

  async checkAll() {
    await this.checkWallets();
    this.checkEntriesByHand();
    await this.checkTallies();
    this.notePayments();
  }

  private async checkWallets() {
    const { family, stored, stage, journal } = this.world;
    // An automatic payout shares its time with the allowance and interest that it pays first.
    const ledger = sortBy(
      stored.ledger.all(),
      ({ createdAt }) => createdAt,
      ({ kind }) => Number(kind === 'payout'),
      ({ amount }) => Number(amount),
    );
    for (const person of Object.values(family)) {
      const faults = auditWallet({
        ledger: ledger.filter(({ memberId }) => memberId === person.id),
        requests: stored.requests.all().filter(({ memberId }) => memberId === person.id),
        states: [
          ...this.states.filter(({ id }) => id === person.id),
          { ...(await walletOf(person)), at: stage.now },
        ],
      });
      for (const fault of faults) journal.fault(fault);
    }
  }

  private checkEntriesByHand() {
    const { stored, journal } = this.world;
    const accepted = [...journal.answers.values()].filter(
      ({ name, outcome }) => ['adjustWallet', 'recordPayout'].includes(name) && outcome === 'done',
    );
    const entries = stored.ledger
      .all()
      .filter((entry) => ['manual', 'payout'].includes(entry.kind) && !isAutoPayout(entry));
    if (entries.length !== accepted.length)
      journal.fault('A wallet entry was not made exactly once');
  }

  private async checkTallies() {
    const { family, stored, journal } = this.world;
    const tallies = await storedIn(family.jo, paths.tallies);
    const tallied = tallies.reduce((count, { done }) => count + done, 0);
    if (tallied !== stored.occurrences.all().filter(isDone).length)
      journal.fault('The tallies differ from the work that was done');
  }

  private notePayments() {
    const { stored, journal } = this.world;
    for (const entry of stored.ledger.all()) {
      journal.note(`Ledger entries: ${entry.kind}`);
      if (isAutoPayout(entry)) journal.note('Automatic payouts');
      if (isCorrection(entry)) journal.note('Corrections');
    }
    for (const { goalId, status } of stored.requests.all())
      if (goalId && status === 'approved') journal.note('Goals bought');
  }
}
