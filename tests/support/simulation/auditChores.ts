import { union } from '../../../domain/collections';
import { brokenPromises } from '../choreLife/promises';
import type { TickAudit } from './auditTicks';
import type { Answer } from './journal';
import type { Watcher, World } from './world';

/** Holds a chore to its promises whenever it is touched, as a later change could hide a loss. */
export class ChoreAudit implements Watcher {
  constructor(
    private readonly world: World,
    private readonly ticks: TickAudit,
  ) {}

  check(answer?: Answer) {
    const { chores, occurrences } = this.world.stored;
    const named = occurrences.get(answer?.input.occurrenceId);
    const choreIds = union(
      named ? [named.choreId] : [],
      chores.changed().map(({ id }) => id),
      occurrences.changed().map(({ choreId }) => choreId),
    );
    for (const choreId of choreIds) this.checkChore(choreId);
  }

  checkAll() {
    for (const { id } of this.world.stored.chores.all()) this.checkChore(id);
  }

  private checkChore(choreId: string) {
    const { stored, stage, journal } = this.world;
    const broken = brokenPromises({
      chore: stored.chores.get(choreId),
      occurrences: stored.occurrences.all().filter((one) => one.choreId === choreId),
      ledger: stored.ledger
        .all()
        .filter(({ kind, refId }) => kind === 'reward' && refId!.startsWith(`${choreId}_`)),
      doers: this.ticks.doers,
      today: stage.today,
    });
    for (const promise of broken) journal.fault(`Broken: ${promise}`, choreId);
  }
}
