import { randomUUID } from 'node:crypto';
import { HOME_ZONE, type Person } from '../../../dev/stage/person';
import type { Stage } from '../../../dev/stage/stage';
import {
  hasOpened,
  isUndone,
  isWithdrawn,
  type Occurrence,
} from '../../../domain/chores/occurrence';
import { omit, sortBy } from '../../../domain/collections';
import type { CommandDraft, CommandName } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import { addDays } from '../../../domain/time/days';
import { after, HOUR } from '../../../domain/time/durations';
import { dayAt } from '../../../domain/time/zones';
import { outcomeOf } from '../outcomes';
import { waitUntil } from '../scenes';
import { choreOf, storedIn } from '../stored';
import { brokenPromises, isDoneAlready, type Snapshot } from './promises';
import type { Form, Life, Name, Step } from './steps';

type Trip = Pick<Extract<Step, { kind: 'saveTrip' }>, 'who' | 'startsIn' | 'nights'>;

const isSubmitted = ({ status }: Occurrence) => status === 'submitted';
const isSkipped = ({ status }: Occurrence) => status === 'skipped';

/** Takes one chore through its steps on the real handlers, and throws at the first broken promise. */
export class ChoreLife {
  /** The kind of each step that the server carried out. */
  readonly carriedOut: string[] = [];
  private readonly choreId = randomUUID();
  private readonly doers = new Map<string, string>();
  /** Occurrences as they were on the phones that ticked them offline. */
  private waitingTicks: Occurrence[] = [];
  private timeZone = HOME_ZONE;
  private stored!: Snapshot;

  constructor(
    private readonly stage: Stage,
    private readonly family: Record<Name, Person>,
  ) {}

  async live({ first, steps, endsDeleted }: Life) {
    // An end could come before the first day, which is refused.
    await this.take({ kind: 'edit', ...first, schedule: { ...first.schedule, endsIn: null } });
    for (const step of steps) await this.take(step);
    if (endsDeleted) {
      await this.family.jo.send('deleteChore', { choreId: this.choreId });
      await this.checkPromises();
    }
    while (this.waitingTicks.length > 0) await this.take({ kind: 'reconnect' });
  }

  private async take(step: Step) {
    if ((await this.carryOut(step)) !== 'done') return;
    this.carriedOut.push(step.kind);
    await this.checkPromises();
  }

  private async checkPromises() {
    this.stored = await this.snapshot();
    const [broken] = brokenPromises(this.stored);
    if (broken) throw new Error(`Broken: ${broken}`);
  }

  private async carryOut(step: Step) {
    switch (step.kind) {
      case 'edit':
        return this.edit(step);
      case 'saveTrip':
        return this.saveTrip(step.absenceId, step);
      case 'deleteTrip':
        return this.send('deleteAbsence', { absenceId: step.absenceId });
      case 'tryTrip':
        return this.tryTrip(step);
      case 'changeZone':
        this.timeZone = step.timeZone;
        return this.send('updateHousehold', { timeZone: step.timeZone });
      case 'move':
        return this.withOne(step, isUndone, ({ id }) =>
          this.send('rescheduleOccurrence', { occurrenceId: id, dueDate: this.dayIn(step.to) }),
        );
      case 'give':
        return this.withOne(step, isUndone, ({ id }) =>
          this.send('reassignOccurrence', {
            occurrenceId: id,
            assigneeId: this.family[step.to].id,
          }),
        );
      case 'skip':
        return this.withOne(step, isUndone, ({ id }) =>
          this.send('deleteOccurrence', { occurrenceId: id }),
        );
      case 'undoSkip':
        return this.withOne(step, isSkipped, ({ id }) =>
          this.send('restoreOccurrence', { occurrenceId: id }),
        );
      case 'tick':
        return this.withOne(step, this.isTickable, (seen) => this.deliverTick(seen));
      case 'tickOffline':
        return this.withOne(step, this.isTickable, (seen) => {
          this.waitingTicks.push(seen);
          return 'done';
        });
      case 'reconnect':
        return this.waitingTicks.length > 0 && this.deliverTick(this.waitingTicks[0]);
      case 'approve':
        return this.withOne(step, isSubmitted, ({ id }) =>
          this.send('reviewChore', { occurrenceId: id, verdict: 'approve' }),
        );
      case 'reject':
        return this.withOne(step, isSubmitted, ({ id }) => {
          this.doers.delete(id);
          return this.send('reviewChore', { occurrenceId: id, verdict: 'reject' });
        });
      case 'takeBack':
        return this.withOne(step, isSubmitted, ({ id }) => {
          this.doers.delete(id);
          return this.send('takeBackTick', { occurrenceId: id });
        });
      case 'wait':
        this.stage.setTime(after(this.stage.now, step.hours * HOUR));
        if (step.jobsRun) await waitUntil(this.stage, this.stage.now.toISOString());
        return 'done';
    }
  }

  private send<Command extends CommandName>(name: Command, input: CommandDraft<Command>) {
    return outcomeOf(this.family.jo.send(name, input));
  }

  private dayIn(days: number) {
    return addDays(dayAt(this.stage.now, this.timeZone), days);
  }

  private readonly isTickable = (one: Occurrence) => isUndone(one) && hasOpened(one, this.dayIn(0));

  private withOne(
    { which }: { which: number },
    suits: (occurrence: Occurrence) => boolean,
    act: (occurrence: Occurrence) => unknown,
  ) {
    const suitable = this.stored.occurrences.filter(suits);
    return suitable.length > 0 && act(suitable[which % suitable.length]);
  }

  private edit({ schedule, people, ...fields }: Partial<Form>) {
    const earlier = this.stored?.chore;
    const assigneeIds = people?.map((name) => this.family[name].id) ?? earlier.assigneeIds;
    const mustTakeTurns = (schedule ?? earlier).repeat === 'afterDone' && assigneeIds.length > 1;
    return this.send('saveChore', {
      choreId: this.choreId,
      title: 'Feed the cat',
      rewardUnit: 'money',
      reminderOffsetsMin: [30],
      assigneeIds,
      ...fields,
      ...(mustTakeTurns && { sharing: 'turns' }),
      ...(schedule && {
        ...schedule,
        dueDate: this.dayIn(schedule.startsIn),
        lastDay: schedule.endsIn === null ? null : this.dayIn(schedule.endsIn),
      }),
    });
  }

  private saveTrip(absenceId: string, { who, startsIn, nights }: Trip) {
    return this.send('saveTrip', {
      absenceId,
      memberId: who && this.family[who].id,
      from: this.dayIn(startsIn),
      through: this.dayIn(startsIn + nights),
    });
  }

  private async tryTrip(trip: Trip) {
    // If the job last ran on 1 February, a trip saved on the 3rd would also plan 3 and 4 April.
    await this.stage.runJob('extendSeries');
    const before = await this.onShow();
    await this.saveTrip('mistake', trip);
    await this.send('deleteAbsence', { absenceId: 'mistake' });
    expect(await this.onShow()).toEqual(before);
    return 'done';
  }

  private async deliverTick(seen: Occurrence) {
    const { id, assigneeId } = seen;
    this.waitingTicks = this.waitingTicks.filter(
      (one) => one.id !== id || one.assigneeId !== assigneeId,
    );
    const doer = Object.values(this.family).find((person) => person.id === assigneeId)!;
    const outcome = await outcomeOf(
      doer.send('tickChore', { occurrenceId: id, doneBy: assigneeId }),
    );

    const { occurrences } = this.stored;
    const found = occurrences.find((one) => one.id === id)!;
    if (outcome === 'done') this.doers.set(id, assigneeId);
    else if (!isDoneAlready(found, occurrences)) throw new Error(`A tick was dropped: ${outcome}`);
    return outcome;
  }

  private async onShow() {
    const { chore, occurrences } = await this.snapshot();
    return {
      dueDate: chore.dueDate,
      archived: chore.archived,
      occurrences: occurrences
        .filter((one) => !isWithdrawn(one))
        .map((one) => omit(one, ['writtenAt'])),
    };
  }

  private async snapshot(): Promise<Snapshot> {
    const { jo } = this.family;
    const [chore, occurrences, ledger] = await Promise.all([
      choreOf(jo, this.choreId),
      storedIn(jo, paths.occurrences),
      storedIn(jo, paths.ledger),
    ]);
    // Members' ids differ from run to run, so they must not decide the order.
    const memberIds = Object.values(this.family).map(({ id }) => id);
    return {
      chore,
      occurrences: sortBy(
        occurrences,
        ({ plannedDay }) => plannedDay,
        ({ plannedFor }) => memberIds.indexOf(plannedFor),
      ),
      ledger,
      doers: this.doers,
      today: this.dayIn(0),
    };
  }
}
