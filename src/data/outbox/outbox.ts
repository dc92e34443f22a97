import { groupBy, sortBy } from '../../../domain/collections';
import { limits } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { ServerFault } from '../../../domain/serverFault';
import { SECOND } from '../../../domain/time/durations';
import type { ReportError } from '../../services/errors';
import { KEY_PREFIX, type Storage } from '../storage/storage';
import { readList, writeList } from '../storage/storedList';
import {
  FAULTS_ALLOWED,
  isSetAside,
  laneLeaders,
  type Queueable,
  type QueuedCommand,
} from './queued';
import { RetryLoop } from './retryLoop';
import { Setbacks } from './setbacks';

const TIME_TO_UNDO = 4 * SECOND;

export interface Courier {
  newId(): string;
  send(command: QueuedCommand): Promise<unknown>;
  /** Resolves once the data on the phone includes what these commands did. */
  catchUp(commands: QueuedCommand[]): Promise<void>;
  /** Tells the member. */
  report(refusal: Refusal): void;
  /** Tells us. */
  reportError: ReportError;
}

/** One member's ticks and list edits: stored at once, and dropped only on a refusal or on request. */
export class Outbox {
  private readonly watchers = new Set<() => void>();
  private readonly sending = new RetryLoop(
    () => this.sendable().length > 0,
    // One look at the server's data then serves a whole queue, and races none of its writes.
    () => this.sendRound().finally(() => void this.settling.run()),
  );
  private readonly settling = new RetryLoop(
    () => this.answered().length > 0,
    () => this.settle(),
  );
  private readonly setbacks = new Setbacks();
  private isClosed = false;

  private constructor(
    private readonly storage: Storage,
    private readonly key: string,
    private readonly courier: Courier,
    public commands: readonly QueuedCommand[],
  ) {}

  static async open(storage: Storage, uid: string, courier: Courier): Promise<Outbox> {
    const key = `${KEY_PREFIX}/outbox/${uid}`;
    const { items, isWhole } = await readList<QueuedCommand>(storage, key);
    if (!isWhole) courier.report(new Refusal('waitingWorkLost'));
    const commands = items.map((command) => ({ ...command, isHeld: false }));
    return new Outbox(storage, key, courier, commands);
  }

  add(householdId: string, commands: Queueable[], now: Date): void {
    if (this.commands.length + commands.length > limits.waitingCommands) {
      throw new Refusal('outboxFull', { limit: limits.waitingCommands });
    }
    const queued = commands.map((command) => ({
      ...command,
      clientId: this.courier.newId(),
      householdId,
      queuedAt: now,
      isAnswered: false,
      faults: 0,
    }));
    this.update([...this.commands, ...queued]);
    if (queued.some(({ isHeld }) => isHeld))
      setTimeout(() => void this.release(queued), TIME_TO_UNDO);
    void this.flush();
  }

  /** Does nothing once the command has been let go. */
  undo(clientId: string): void {
    this.discard(
      this.commands.filter((command) => command.isHeld && command.clientId === clientId),
    );
  }

  /** Ends the wait for Undo, and sends. */
  release(which: readonly QueuedCommand[] = this.commands): Promise<void> {
    for (const command of which.filter(({ isHeld }) => isHeld))
      this.replace(command, { ...command, isHeld: false });
    return this.flush();
  }

  /** On a start, a return or a reconnection. A small child cannot read "Retry", so all is tried. */
  resume(): Promise<void> {
    if (this.commands.some(isSetAside)) this.grantTries(1);
    return this.flush();
  }

  /** Leaves out what the server keeps failing or leaves unanswered. */
  hasMoreToSend(): boolean {
    return this.sendable().some(
      (command) => command.faults === 0 && this.setbacks.timesGivenWay(command) === 0,
    );
  }

  retrySetAside(): void {
    this.grantTries(FAULTS_ALLOWED);
    void this.flush();
  }

  discardSetAside(): void {
    this.discard(this.commands.filter(isSetAside));
    void this.flush();
  }

  private discard(unwanted: readonly QueuedCommand[]): void {
    this.update(this.commands.filter((command) => !unwanted.includes(command)));
  }

  /** Tries now, without waiting out a back-off. Resolves when all is sent or a try has failed. */
  flush(): Promise<void> {
    void this.settling.run();
    return this.sending.run();
  }

  readonly watch = (watcher: () => void): (() => void) => {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  };

  close(): void {
    this.isClosed = true;
    this.sending.stop();
    this.settling.stop();
  }

  wipe(): Promise<void> {
    this.close();
    return this.storage.removeItem(this.key);
  }

  private answered(): QueuedCommand[] {
    return this.commands.filter(({ isAnswered }) => isAnswered);
  }

  private grantTries(count: number): void {
    const faults = FAULTS_ALLOWED - count;
    this.update(
      this.commands.map((command) => (isSetAside(command) ? { ...command, faults } : command)),
    );
  }

  private sendable(): QueuedCommand[] {
    const leaders = laneLeaders(this.commands).filter(
      (command) => !command.isHeld && !isSetAside(command),
    );
    return sortBy(leaders, (command) => this.setbacks.timesGivenWay(command));
  }

  /** Tries each command once. A lane whose command the server fails waits for the next round. */
  private async sendRound(): Promise<void> {
    const tried = new Set<string>();
    const untried = (): QueuedCommand | undefined =>
      this.sendable().find(({ clientId }) => !tried.has(clientId));

    for (let next = untried(); next && !this.isClosed; next = untried()) {
      tried.add(next.clientId);
      await this.send(next);
    }
    if (this.sendable().length > 0) throw new ServerFault();
  }

  /** Rejects only if the server gives no answer. */
  private async send(command: QueuedCommand): Promise<void> {
    try {
      await this.courier.send(command);
      this.replace(command, { ...command, isAnswered: true });
    } catch (error) {
      if (this.isClosed) throw error;
      if (error instanceof ServerFault) return this.countFault(command, error);
      if (error instanceof Refusal) return this.dropRefused(command, error);
      this.setbacks.noteSilence(command, error);
      throw error;
    }
  }

  private dropRefused(command: QueuedCommand, { details }: Refusal): void {
    this.discard([command]);
    this.courier.report(new Refusal(details.reason, { ...details, subject: command.subject }));
  }

  private countFault(command: QueuedCommand, error: ServerFault): void {
    const failed = this.setbacks.afterFault(command);
    this.replace(command, failed);
    if (!isSetAside(failed)) return;
    this.courier.report(new Refusal('setAside', { subject: command.subject }));
    void this.courier.reportError({ kind: 'commandSetAside', error, command: command.name });
  }

  /** A command stays applied to the view until the data has caught up, so nothing flickers. */
  private async settle(): Promise<void> {
    // Each list by itself, and each household's ticks, so that a failing one holds up no other.
    const groups = groupBy(this.answered(), ({ input, householdId }) =>
      'listId' in input ? input.listId : householdId,
    );
    await Promise.all(
      [...groups.values()].map(async (commands) => {
        await this.courier.catchUp(commands);
        this.discard(commands);
      }),
    );
  }

  private replace(earlier: QueuedCommand, later: QueuedCommand): void {
    this.update(this.commands.map((command) => (command === earlier ? later : command)));
  }

  private update(commands: QueuedCommand[]): void {
    // A late reply must not write over the outbox of the next sign-in or start.
    if (this.isClosed) return;
    this.commands = commands;
    for (const watcher of [...this.watchers]) watcher();
    writeList(this.storage, this.key, commands).catch(() =>
      this.courier.report(new Refusal('phoneStorageFull')),
    );
  }
}
