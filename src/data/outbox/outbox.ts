import { randomUUID } from 'expo-crypto';
import type { CommandInput } from '../../../domain/commands';
import { limits } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { decode, encode, KEY_PREFIX, type Storage } from '../storage/storage';
import { RetryLoop } from './retryLoop';

type QueueableName =
  'tickChore' | 'takeBackTick' | 'addListItem' | 'editListItem' | 'deleteListItems';

export type Queueable = {
  [Name in QueueableName]: { name: Name; input: CommandInput<Name> };
}[QueueableName];

export type QueuedCommand = Queueable & {
  clientId: string;
  householdId: string;
  queuedAt: Date;
  /** The server has carried it out, but the phone's data may not show that yet. */
  isAnswered: boolean;
};

export interface Courier {
  send(command: QueuedCommand): Promise<unknown>;
  /** Resolves once the data on the phone includes what these commands did. */
  catchUp(commands: QueuedCommand[]): Promise<void>;
  report(refusal: Refusal): void;
}

/** One member's ticks and list edits: stored at once, sent in order, dropped only on a refusal. */
export class Outbox {
  private readonly watchers = new Set<() => void>();
  private readonly sending = new RetryLoop(
    () => this.unsent().length > 0,
    () => this.sendNext(),
  );
  private readonly settling = new RetryLoop(
    () => this.answered().length > 0,
    () => this.settle(),
  );
  private isClosed = false;

  private constructor(
    private readonly storage: Storage,
    private readonly key: string,
    private readonly courier: Courier,
    public commands: readonly QueuedCommand[],
  ) {}

  static async open(storage: Storage, uid: string, courier: Courier): Promise<Outbox> {
    const key = `${KEY_PREFIX}/outbox/${uid}`;
    return new Outbox(storage, key, courier, decode((await storage.getItem(key)) ?? '[]'));
  }

  add(householdId: string, commands: Queueable[], now: Date): void {
    if (this.commands.length + commands.length > limits.waitingCommands) {
      throw new Refusal('outboxFull', { limit: limits.waitingCommands });
    }
    const queued = commands.map((command) => ({
      ...command,
      clientId: randomUUID(),
      householdId,
      queuedAt: now,
      isAnswered: false,
    }));
    this.update([...this.commands, ...queued]);
    void this.flush();
  }

  unsent(): QueuedCommand[] {
    return this.commands.filter(({ isAnswered }) => !isAnswered);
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

  private async sendNext(): Promise<void> {
    const [next] = this.unsent();
    if (!next) return;
    try {
      await this.courier.send(next);
    } catch (error) {
      if (!(error instanceof Refusal) || this.isClosed) throw error;
      this.update(this.commands.filter((command) => command !== next));
      return this.courier.report(error);
    }
    this.update(
      this.commands.map((command) => (command === next ? { ...next, isAnswered: true } : command)),
    );
    void this.settling.run();
  }

  /** A command stays applied to the view until the data has caught up, so nothing flickers. */
  private async settle(): Promise<void> {
    const answered = this.answered();
    await this.courier.catchUp(answered);
    this.update(this.commands.filter((command) => !answered.includes(command)));
  }

  private update(commands: QueuedCommand[]): void {
    // A late reply must not write over the outbox of the next sign-in or start.
    if (this.isClosed) return;
    this.commands = commands;
    for (const watcher of [...this.watchers]) watcher();
    this.storage
      .setItem(this.key, encode(commands))
      .catch(() => this.courier.report(new Refusal('phoneStorageFull')));
  }
}
