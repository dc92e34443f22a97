import { Person } from '../../../dev/stage/person';
import { Refusal } from '../../../domain/refusal';
import { Outbox } from '../../../src/data/outbox/outbox';
import type { Queueable, QueuedCommand } from '../../../src/data/outbox/queued';
import { memoryStorage } from '../phone/memoryStorage';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

export class LostReply extends Error {}

/** The real outbox. It gets through only while it is being used, so no timer upsets a seeded run. */
export class SimulatedPhone {
  private readonly storage = memoryStorage();
  private outbox!: Outbox;
  private isOnline = true;
  private isInUse = false;
  private serverFault: unknown;

  private constructor(
    readonly person: Person,
    private readonly deliver: (command: QueuedCommand) => Promise<void>,
  ) {}

  static async of(person: Person, deliver: SimulatedPhone['deliver']) {
    const phone = new SimulatedPhone(person, deliver);
    await phone.restart();
    return phone;
  }

  async use(commands: Queueable[] = []) {
    this.isInUse = true;
    this.outbox.add(this.person.householdId, commands, this.person.stage.now);
    await this.outbox.flush();
    this.isInUse = false;
    if (this.serverFault) throw this.serverFault;
  }

  async restart() {
    this.outbox?.close();
    this.outbox = await Outbox.open(this.storage, this.person.id, {
      send: (command) => this.send(command),
      catchUp: async () => undefined,
      report: () => undefined,
      reportError: async () => undefined,
    });
    await this.use();
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    return this.use();
  }

  async drain() {
    while (this.outbox.commands.some(({ isAnswered }) => !isAnswered)) await this.setOnline(true);
    this.outbox.close();
  }

  private async send(command: QueuedCommand) {
    if (!this.isOnline || !this.isInUse) throw new Error('No connection');
    try {
      await this.deliver(command);
    } catch (error) {
      if (!(error instanceof LostReply || error instanceof Refusal)) this.serverFault = error;
      throw error;
    }
  }
}
