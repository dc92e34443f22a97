import { shortestBackOff, Timeout } from '../server/timing';
import type { QueuedCommand } from './queued';

/** A dropped connection is usually just that, so it takes a few before the order is given up. */
const SILENCES_BEFORE_GIVING_WAY = 3;

/** What has gone wrong with each waiting command since the app started. */
export class Setbacks {
  private readonly silences = new WeakMap<QueuedCommand, number>();
  private readonly faultedAt = new WeakMap<QueuedCommand, number>();

  noteSilence(command: QueuedCommand, error: unknown): void {
    const weight = error instanceof Timeout ? SILENCES_BEFORE_GIVING_WAY : 1;
    this.silences.set(command, (this.silences.get(command) ?? 0) + weight);
  }

  /** A command that goes unanswered gives way, in case it is the command that hangs. */
  timesGivenWay(command: QueuedCommand): number {
    return Math.floor((this.silences.get(command) ?? 0) / SILENCES_BEFORE_GIVING_WAY);
  }

  /** Every tap brings a try forward. Those do not count, or one bad second would use up all five. */
  afterFault(command: QueuedCommand): QueuedCommand {
    const sinceLast = Date.now() - (this.faultedAt.get(command) ?? 0);
    if (sinceLast < shortestBackOff(command.faults - 1)) return command;
    const failed = { ...command, faults: command.faults + 1 };
    this.faultedAt.set(failed, Date.now());
    return failed;
  }
}
