import { randomUUID } from 'node:crypto';
import type { Person } from '../../../dev/stage/person';
import { isStillToDo } from '../../../domain/chores/lookups';
import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Member } from '../../../domain/family/member';
import { Refusal } from '../../../domain/refusal';
import { addDays } from '../../../domain/time/days';
import { after, DAY } from '../../../domain/time/durations';
import { Outbox } from '../../../src/data/outbox/outbox';
import type { Queueable, QueuedCommand } from '../../../src/data/outbox/queued';
import { withQueuedTicks } from '../../../src/data/outbox/withQueued';
import { memoryStorage } from '../phone/memoryStorage';
import type { World } from './world';

/** As a board holds, or a phone on which the week has been opened. */
const DAYS_HELD = 7;

/** A phone or a board, with the real outbox. It sends only while it is being used. */
export class SimulatedPhone {
  private readonly storage = memoryStorage();
  private readonly queuedIds = new Set<string>();
  private outbox!: Outbox;
  private outage: { until: Date; lastSeen: Occurrence[] } | null = null;
  private serverFault: unknown;

  constructor(
    private readonly world: World,
    private readonly signedIn: Person,
    /** Those whose work it shows. */
    private readonly members: Member[],
  ) {}

  /** What it last had from the server, with its own waiting ticks applied. */
  onScreen() {
    return (this.outage?.lastSeen ?? this.fromServer()).map((one) =>
      withQueuedTicks(one, this.unanswered(), this.members),
    );
  }

  async use(...commands: Queueable[]) {
    this.outbox.add(this.signedIn.householdId, commands, this.world.stage.now);
    for (const { clientId } of this.outbox.commands) this.queuedIds.add(clientId);
    await this.outbox.flush();
    // A retry on the real clock would count as a failed try, and change which command goes first.
    clearTimeout(this.outbox['sending']['timer']);
    if (this.serverFault) throw this.serverFault;
    this.checkNothingVanished();
  }

  /** Starts the app, or starts it again. */
  async start() {
    this.outbox?.close();
    this.outbox = await Outbox.open(this.storage, this.signedIn.id, {
      newId: randomUUID,
      send: (command) => this.send(command),
      catchUp: async () => undefined,
      report: () => undefined,
      reportError: async () => undefined,
    });
    await this.use();
  }

  loseSignal(duration: number) {
    this.outage ??= { until: after(this.world.stage.now, duration), lastSeen: this.fromServer() };
  }

  async lookForSignal() {
    if (this.outage && this.outage.until <= this.world.stage.now) this.outage = null;
    if (!this.outage) await this.use();
  }

  async drain() {
    this.outage = null;
    while (this.unanswered().length > 0) await this.use();
    this.outbox.close();
  }

  private checkNothingVanished() {
    const { journal } = this.world;
    for (const id of this.queuedIds) {
      if (journal.answers.has(id)) this.queuedIds.delete(id);
      else if (!this.unanswered().some(({ clientId }) => clientId === id))
        journal.fault('A tick never left its phone');
    }
  }

  private unanswered() {
    return this.outbox.commands.filter(({ isAnswered }) => !isAnswered);
  }

  private fromServer() {
    const { today } = this.world.stage;
    const [from, through] = [addDays(today, -2), addDays(today, DAYS_HELD - 1)];
    return this.world.occurrences(
      (one) =>
        ((one.dueDate >= from && one.dueDate <= through) || isStillToDo(one, today)) &&
        this.members.some(({ id }) => id === one.assigneeId),
    );
  }

  private async send(command: QueuedCommand) {
    if (this.outage) throw new Error('No connection');
    const { journal, stage } = this.world;
    const outcome = await this.world.deliver(this.signedIn, command).catch((error) => {
      // The outbox would take it for a bad connection.
      this.serverFault = error;
      throw error;
    });
    if (outcome === 'lost') throw new Error('No reply');

    if (this.signedIn.signIn.boardOf) journal.note('Commands from the board');
    if (after(command.queuedAt, DAY) <= stage.now) journal.note('Commands that waited over a day');
    if (outcome !== 'done') throw new Refusal(outcome);
  }
}
