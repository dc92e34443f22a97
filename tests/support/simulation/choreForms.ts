import { sharings } from '../../../domain/chores/chore';
import type { Slot } from '../../../domain/chores/occurrence';
import { range, toggled, without } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import type { Schedule } from '../../../domain/schedule/schedule';
import { addDays } from '../../../domain/time/days';
import type { World } from './world';

export type ChoreForm = CommandInput<'saveChore'>;
export type Kind = Slot['kind'];

const rewards = [
  { rewardAmount: '0.10', rewardUnit: 'money' },
  { rewardAmount: '1.35', rewardUnit: 'money' },
  { rewardAmount: '3', rewardUnit: 'points' },
] as const;

/** 01:30 is skipped by one clock change and repeated by the other. */
const dueTimes = ['01:30', '08:00', '18:00', '23:30'];

/** What a parent might enter in the chore editor. */
export class ChoreForms {
  private namesGiven = 0;

  constructor(private readonly world: World) {}

  fresh(kind: Kind, sharing = this.world.chance.pick(sharings)): ChoreForm {
    const { pick, happens } = this.world.chance;
    const { sam, mia, alex } = this.world.family;
    const teams = [
      [sam, mia],
      [mia, sam],
      [mia, alex, sam],
    ];
    const choreId = this.newName('chore');
    const people = pick(sharing === 'each' ? [[sam], [mia], ...teams] : teams);
    return {
      choreId,
      title: choreId,
      notes: null,
      picture: null,
      steps: range(pick([0, 0, 3, 4, 5])).map(() => this.newStep()),
      assigneeIds: people.map(({ id }) => id),
      sharing: kind === 'afterDone' && people.length > 1 ? 'turns' : sharing,
      isOptional: false,
      dueTime: pick(dueTimes),
      ...pick(rewards),
      requiresApproval: happens(0.5),
      reminderOffsetsMin: [30],
      ...this.schedule(kind),
    };
  }

  /** One part of the form, filled in anew. */
  change({ steps, assigneeIds, requiresApproval }: ChoreForm): Partial<ChoreForm> {
    const { pick } = this.world.chance;
    return pick<() => Partial<ChoreForm>>([
      () => ({ title: this.newName('title') }),
      () => ({ dueTime: pick(dueTimes) }),
      () => pick(rewards),
      () => ({ requiresApproval: !requiresApproval }),
      () => ({ sharing: pick(sharings) }),
      () => ({ assigneeIds: toggled(assigneeIds, pick(Object.values(this.world.family)).id) }),
      () => ({ steps: [...without(steps, pick(steps)), this.newStep()] }),
      () => this.schedule(pick(['oneOff', 'calendar', 'afterDone'])),
    ])();
  }

  private schedule(kind: Kind): Schedule {
    const { stage, chance } = this.world;
    const dueDate = addDays(stage.today, chance.pick([0, 0, 1, 2]));
    if (kind === 'oneOff') return { repeat: 'none', dueDate, lastDay: null };

    // Most series end, as one without an end has 60 days to read whenever it is planned.
    const lastDay = chance.happens(0.1) ? null : addDays(dueDate, chance.pick([4, 7, 14]));
    if (kind === 'afterDone')
      return { repeat: kind, repeatEvery: chance.pick([1, 2]), dueDate, lastDay };
    return chance.pickWeighted<Schedule>([
      [4, { repeat: 'daily', dueDate, lastDay }],
      [1, { repeat: 'weekdays', dueDate, lastDay }],
      [1, { repeat: 'weekly', dueDate, lastDay }],
      [1, { repeat: 'everyFewDays', repeatEvery: 2, dueDate, lastDay }],
    ]);
  }

  private newStep() {
    const id = this.newName('step');
    return { id, title: id, picture: null };
  }

  private newName(prefix: string) {
    this.namesGiven += 1;
    return `${prefix}-${this.namesGiven}`;
  }
}
