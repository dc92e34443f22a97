import { HOME_ZONE } from '../../../dev/stage/person';
import { range } from '../../../domain/collections';
import { addDays } from '../../../domain/time/days';
import { after, MINUTE } from '../../../domain/time/durations';
import { startOfDay } from '../../../domain/time/zones';
import { BooksAudit } from './auditBooks';
import { ChoreAudit } from './auditChores';
import { TickAudit } from './auditTicks';
import { ChangingPlans } from './changingPlans';
import { Editing } from './editing';
import { PocketMoney } from './pocketMoney';
import { Reviewing } from './reviewing';
import { Ticking } from './ticking';
import { World, type Activity, type Family } from './world';

/** One every quarter of an hour, which fits the 23 hours of the shortest day. */
const MOVES_PER_DAY = 92;
const MOVES_BETWEEN_JOBS = 46;
const JOBS = [
  'markMissed',
  'extendSeries',
  'sendReminders',
  'payAllowances',
  'payInterest',
  'payOutAutomatically',
] as const;

/** A family of four that lives from day to day on the real server, through every kind of mishap. */
export class Simulation {
  private readonly world: World;
  private readonly activities: Activity[] = [];
  private readonly chores: ChoreAudit;
  private readonly books: BooksAudit;

  constructor(family: Family, seed: string) {
    this.world = new World(family, seed);
    const ticks = new TickAudit(this.world);
    this.chores = new ChoreAudit(this.world, ticks);
    this.books = new BooksAudit(this.world);
    this.world.watchers.push(ticks, this.chores, this.books);
  }

  /** A short run can leave a month before it lives, to see interest paid. */
  startSaving() {
    const { world } = this;
    const { sam, mia } = world.family;
    return this.takeUp(new PocketMoney(world, sam), new PocketMoney(world, mia));
  }

  startChores() {
    const { world } = this;
    return this.takeUp(
      new Editing(world),
      new Ticking(world),
      new Reviewing(world),
      new ChangingPlans(world),
    );
  }

  /** Lives from tomorrow on, until the days are over or a fault shows, and then checks the whole. */
  async live(days: number) {
    const { stage, chance, stored, journal } = this.world;
    const firstDay = addDays(stage.today, 1);
    for (const move of range(days * MOVES_PER_DAY)) {
      if (journal.faults.length > 0) break;
      const day = addDays(firstDay, Math.floor(move / MOVES_PER_DAY));
      const ofDay = move % MOVES_PER_DAY;
      stage.setTime(after(startOfDay(day, HOME_ZONE), ofDay * 15 * MINUTE));
      if (ofDay % MOVES_BETWEEN_JOBS === 0) await this.runJobs();
      await chance.pickWeighted(this.activities.flatMap((activity) => activity.moves()))();
    }

    for (const activity of this.activities) await activity.finish?.();
    this.chores.checkAll();
    await this.books.checkAll();
    if (!(await stored.matchesDatabase())) journal.fault('The checks missed a write');
    return journal;
  }

  private async takeUp(...activities: Activity[]) {
    for (const activity of activities) await activity.setUp?.();
    this.activities.push(...activities);
  }

  /** Each job is skipped, run, or run twice. */
  private async runJobs() {
    for (const name of JOBS) {
      const runs = this.world.chance.pick([0, 0, 1, 2]);
      for (let run = 0; run < runs; run += 1) await this.world.runJob(name);
    }
  }
}
