import { randomUUID } from 'node:crypto';
import type { Person } from '../../../dev/stage/person';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { sortBy } from '../../../domain/collections';
import type { CommandDraft, CommandName } from '../../../domain/commands';
import { after, SECOND } from '../../../domain/time/durations';
import type { JobName } from '../../../functions/src/dispatch/jobs';
import { outcomeOf } from '../outcomes';
import type { familyOfFour } from '../scenes';
import { chanceFrom, type Weighted } from './chance';
import { Journal, type Answer } from './journal';
import { Mirror } from './mirror';

export type Family = Awaited<ReturnType<typeof familyOfFour>>;

export type Move = Weighted<() => Promise<unknown>>;

/** One side of the family's life. */
export interface Activity {
  setUp?(): Promise<void>;
  /** What someone might try next. */
  moves(): Move[];
  finish?(): Promise<void>;
}

export interface Watcher {
  /** Called after every command and job. A job has no answer, and a resent command no new one. */
  check(answer?: Answer): void;
}

/** What all parts of a simulation share, and their only way to the server. */
export class World {
  readonly stage;
  readonly chance;
  readonly stored;
  readonly journal;
  readonly watchers: Watcher[] = [];

  constructor(
    readonly family: Family,
    seed: string,
  ) {
    this.stage = family.jo.stage;
    this.chance = chanceFrom(seed);
    this.stored = new Mirror(family.jo);
    this.journal = new Journal(this.stage);
  }

  /** In either order. */
  parents() {
    const { jo, alex } = this.family;
    return this.chance.happens(0.5) ? [jo, alex] : [alex, jo];
  }

  /** Those that suit, of what a screen can show. */
  occurrences(suits: (occurrence: Occurrence) => boolean) {
    // Members' ids differ from run to run, so they must not decide the order.
    const memberIds = Object.values(this.family).map(({ id }) => id);
    return sortBy(
      this.stored.occurrences.all().filter((one) => one.status !== 'withdrawn' && suits(one)),
      ({ choreId }) => choreId,
      ({ plannedDay }) => plannedDay,
      ({ plannedFor }) => memberIds.indexOf(plannedFor),
    );
  }

  /** Loses one in five of the replies that say yes. */
  async deliver<Name extends CommandName>(
    sender: Person,
    { name, input, clientId }: { name: Name; input: CommandDraft<Name>; clientId: string },
  ) {
    const at = this.nextSecond();
    const outcome = await outcomeOf(sender.send(name, input, clientId));
    const isAction = (await this.stored.catchUp()) && outcome === 'done';
    const answer = this.journal.answers.has(clientId)
      ? undefined
      : { at, name, input, outcome, isAction };
    if (answer) this.journal.answers.set(clientId, answer);
    for (const watcher of this.watchers) watcher.check(answer);

    if (outcome !== 'done' || !this.chance.happens(0.2)) return outcome;
    this.journal.note('Lost replies');
    return 'lost';
  }

  /** Someone presses Save until the server has answered: a parent, unless it says who. */
  readonly submit = async <Name extends CommandName>(
    name: Name,
    input: CommandDraft<Name>,
    sender = this.parents()[0],
  ) => {
    const clientId = randomUUID();
    for (;;) {
      const outcome = await this.deliver(sender, { name, input, clientId });
      if (outcome !== 'lost') return outcome;
    }
  };

  async runJob(name: JobName) {
    this.nextSecond();
    await this.stage.runJob(name);
    await this.stored.catchUp();
    this.journal.note('Job runs');
    for (const watcher of this.watchers) watcher.check();
  }

  /** No two commands or jobs share a time, so that the audit can put them in order. */
  private nextSecond() {
    this.stage.setTime(after(this.stage.now, SECOND));
    return this.stage.now;
  }
}
