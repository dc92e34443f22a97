import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import { HOME_ZONE, Person } from '../../../dev/stage/person';
import { Stage } from '../../../dev/stage/stage';
import { sharings } from '../../../domain/chores/chore';
import { isWithdrawn, type Occurrence } from '../../../domain/chores/occurrence';
import { range, sortBy } from '../../../domain/collections';
import type { CommandDraft, CommandName, Envelope } from '../../../domain/commands';
import { isPremium } from '../../../domain/family/household';
import { paths } from '../../../domain/paths';
import { addDays, weekdayOf, type Weekday } from '../../../domain/time/days';
import { after, MINUTE, SECOND } from '../../../domain/time/durations';
import { startOfDay } from '../../../domain/time/zones';
import { emptyWallet, type Wallet } from '../../../domain/wallet/wallet';
import { outcomeOf } from '../outcomes';
import { familyOfFour } from '../scenes';
import { householdOf, storedIn } from '../stored';
import { PocketMoney } from './pocketMoney';
import { LostReply, SimulatedPhone } from './simulatedPhone';

const ACTIONS_PER_DAY = 46;
const JOBS = [
  'markMissed',
  'extendSeries',
  'sendReminders',
  'payAllowances',
  'payInterest',
  'payOutAutomatically',
] as const;

export type WeightedAction = [weight: number, action: () => Promise<unknown>];

/** A wallet as one command or job left it. No two of those share a time. */
export interface WalletState extends Wallet {
  at: Date;
}

type Family = Awaited<ReturnType<typeof familyOfFour>>;

/** A family of four that lives from day to day on the real server, through every kind of mishap. */
export class Simulation {
  readonly counts = {
    actions: 0,
    lostReplies: 0,
    restarts: 0,
    jobRuns: 0,
    ticksChangedMeanwhile: 0,
  };
  /** By occurrence: whether the last thing that the server accepted left it done. */
  readonly accepted = new Map<string, boolean>();
  acceptedWalletEntries = 0;
  /** Oldest first. The ledger does not say what was put aside when. */
  readonly walletStates: WalletState[] = [];
  private readonly pocketMoney: PocketMoney[];
  private readonly random: () => number;
  private readonly carriedOut = new Set<string>();
  private readonly choreIds = range(8).map((index) => `chore-${index}`);
  private phones: SimulatedPhone[] = [];

  constructor(
    private readonly stage: Stage,
    readonly family: Family,
    seed: string,
  ) {
    this.random = seedrandom(seed);
    this.pocketMoney = [family.sam, family.mia].map((child) => new PocketMoney(this, child));
  }

  /** Comes before `live`. A short run can leave a month between them, to see interest paid. */
  async startSaving() {
    for (const ofChild of this.pocketMoney) await ofChild.setUp();
  }

  async live(days: number) {
    for (const choreId of this.choreIds) await this.editChore(choreId);
    await this.setAutoPayout(weekdayOf(addDays(this.stage.today, 1)));
    this.phones = await Promise.all(
      Object.values(this.family).map((person) =>
        SimulatedPhone.of(person, (command) => this.deliver(person, command)),
      ),
    );

    const firstDay = this.stage.today;
    for (const offset of range(days)) {
      const start = startOfDay(addDays(firstDay, offset + 1), HOME_ZONE);
      for (const step of range(ACTIONS_PER_DAY)) {
        this.stage.setTime(after(start, step * 30 * MINUTE));
        if (step % 12 === 0) await this.runJobs();
        await this.act();
      }
    }
    for (const phone of this.phones) await phone.drain();
    await this.onServer(() => this.stage.runJob('payInterest'));
  }

  readonly pick = <Item>(items: readonly Item[]) => items[Math.floor(this.random() * items.length)];

  private async onServer(work: () => Promise<unknown>) {
    const at = after(this.stage.now, SECOND);
    this.stage.setTime(at);
    await work();
    for (const wallet of await storedIn(this.family.jo, paths.wallets))
      this.walletStates.push({ ...emptyWallet(wallet.id), ...wallet, at });
  }

  /** Sends to the server, notes what it accepted, and loses one reply in five. */
  private async deliver(
    person: Person,
    { name, input, clientId }: Omit<Envelope<CommandName>, 'householdId'>,
  ) {
    await this.onServer(() => person.send(name, input, clientId));
    if (!this.carriedOut.has(clientId)) {
      this.carriedOut.add(clientId);
      if (name === 'adjustWallet' || name === 'recordPayout') this.acceptedWalletEntries += 1;
      if (input && 'occurrenceId' in input) {
        const { occurrenceId } = input;
        if (name === 'tickChore') await this.countIfChanged(occurrenceId);
        this.accepted.set(
          occurrenceId,
          name === 'tickChore' || ('verdict' in input && input.verdict === 'approve'),
        );
      }
    }
    if (this.random() > 0.2) return;
    this.counts.lostReplies += 1;
    throw new LostReply();
  }

  /** A second phone's tick for the same work is not counted again. */
  private async countIfChanged(occurrenceId: string) {
    if (this.accepted.get(occurrenceId)) return;
    const path = paths.occurrences(this.family.jo.householdId);
    const occurrence = await this.stage.database.get(path, occurrenceId);
    if (occurrence?.changedMeanwhile) this.counts.ticksChangedMeanwhile += 1;
  }

  /** Someone presses Save until the server has answered: a parent, unless it says who. */
  readonly submit = async <Name extends CommandName>(
    name: Name,
    input: CommandDraft<Name>,
    person = this.pick([this.family.jo, this.family.alex]),
  ) => {
    const clientId = randomUUID();
    for (;;) {
      try {
        return await outcomeOf(this.deliver(person, { name, input, clientId }));
      } catch (error) {
        if (!(error instanceof LostReply)) throw error;
      }
    }
  };

  /** Premium lapses each month, and is bought again only for this. */
  private async setAutoPayout(autoPayoutDay: Weekday) {
    const { jo } = this.family;
    if (!isPremium(await householdOf(jo), this.stage.now))
      await jo.buyPremium('chorelark_premium_monthly');
    await this.submit('savePreferences', { autoPayoutDay });
  }

  private editChore(choreId: string) {
    const { sam, mia, alex } = this.family;
    return this.submit('saveChore', {
      choreId,
      title: choreId,
      assigneeIds: this.pick([[sam], [mia], [sam, mia], [mia, alex, sam]]).map(({ id }) => id),
      sharing: this.pick(sharings),
      dueDate: '2027-01-01',
      // 01:30 is skipped by one clock change and repeated by the other.
      dueTime: this.pick(['01:30', '08:00', '18:00', '23:30']),
      repeat: this.pick(['daily', 'daily', 'weekdays', 'everyFewDays', 'weekly'] as const),
      ...this.pick([
        { rewardAmount: '0.10', rewardUnit: 'money' },
        { rewardAmount: '1.35', rewardUnit: 'money' },
        { rewardAmount: '3', rewardUnit: 'points' },
      ] as const),
      requiresApproval: this.random() < 0.5,
      reminderOffsetsMin: [30],
    });
  }

  private async pickOccurrence(fields: Partial<Occurrence>) {
    const found = await storedIn(this.family.jo, paths.occurrences, fields);
    // Members' ids differ from run to run, so they must not decide the order.
    const rank = ({ assigneeId }: Occurrence) =>
      this.phones.findIndex(({ person }) => person.id === assigneeId);
    return this.pick(
      sortBy(
        found.filter((one) => !isWithdrawn(one)),
        ({ choreId }) => choreId,
        ({ dueDate }) => dueDate,
        rank,
      ),
    ) as Occurrence | undefined;
  }

  private async queue(name: 'tickChore' | 'takeBackTick', fields: Partial<Occurrence>) {
    const occurrence = await this.pickOccurrence(fields);
    if (!occurrence) return 'nothing to do';
    const { id, assigneeId, title, dueDate } = occurrence;
    const tickerId = this.pick([assigneeId, assigneeId, this.family.jo.id]);
    await this.phones
      .find(({ person }) => person.id === tickerId)!
      .use([
        { name, input: { occurrenceId: id, doneBy: assigneeId }, subject: title, shownOn: dueDate },
      ]);
  }

  private async review() {
    const occurrence = await this.pickOccurrence({ status: 'submitted' });
    if (!occurrence) return 'nothing to do';
    await this.submit('reviewChore', {
      occurrenceId: occurrence.id,
      verdict: this.random() < 0.75 ? 'approve' : 'reject',
    });
  }

  private async act() {
    const weighted: WeightedAction[] = [
      [
        30,
        () =>
          this.queue('tickChore', {
            dueDate: addDays(this.stage.today, this.pick([0, 0, 0, -1, -2])),
          }),
      ],
      [2, () => this.queue('takeBackTick', { status: 'submitted' })],
      [12, () => this.review()],
      [1, () => this.editChore(this.pick(this.choreIds))],
      ...this.pick(this.pocketMoney).actions(),
      [1, () => this.setAutoPayout(this.pick([2, 6]))],
      [5, () => this.pick(this.phones).setOnline(this.random() < 0.75)],
      [
        3,
        () =>
          this.pick(this.phones)
            .restart()
            .then(() => (this.counts.restarts += 1)),
      ],
    ];
    const action = this.pick(weighted.flatMap(([weight, one]) => range(weight).map(() => one)));
    if ((await action()) !== 'nothing to do') this.counts.actions += 1;
  }

  /** Each job is skipped, run, or run twice. */
  private async runJobs() {
    for (const name of JOBS) {
      const runs = this.pick([0, 0, 1, 2]);
      for (let run = 0; run < runs; run += 1) await this.onServer(() => this.stage.runJob(name));
      this.counts.jobRuns += runs;
    }
  }
}
