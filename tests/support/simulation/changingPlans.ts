import type { Person } from '../../../dev/stage/person';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { addDays } from '../../../domain/time/days';
import { householdOf } from '../stored';
import type { Activity, Move, World } from './world';

const isSkipped = ({ status }: Occurrence) => status === 'skipped';

/** Parents move, give away and skip single days, and book and cancel trips. */
export class ChangingPlans implements Activity {
  constructor(private readonly world: World) {}

  moves(): Move[] {
    const { submit } = this.world;
    return [
      [8, () => this.withNearby(isUndone, (seen) => this.changeOneDay(seen))],
      [1, () => this.withNearby(isUndone, (seen) => this.bothChange(seen))],
      [
        2,
        () =>
          this.withNearby(isSkipped, ({ id }) => submit('restoreOccurrence', { occurrenceId: id })),
      ],
      [2, () => this.changeTrips()],
    ];
  }

  private dayIn(days: number) {
    return addDays(this.world.stage.today, days);
  }

  private someone() {
    return this.world.chance.pick(Object.values(this.world.family)).id;
  }

  private withNearby(
    suits: (occurrence: Occurrence) => boolean,
    act: (occurrence: Occurrence) => Promise<unknown>,
  ) {
    const [from, through] = [this.dayIn(-2), this.dayIn(2)];
    return this.world.chance.withOne(
      this.world.occurrences((one) => one.dueDate >= from && one.dueDate <= through && suits(one)),
      act,
    );
  }

  private changeOneDay({ id: occurrenceId }: Occurrence, parent?: Person) {
    const { submit, chance } = this.world;
    const dueDate = this.dayIn(chance.pick([0, 1, 1, 2, 5]));
    return chance.pick([
      () => submit('rescheduleOccurrence', { occurrenceId, dueDate }, parent),
      () => submit('reassignOccurrence', { occurrenceId, assigneeId: this.someone() }, parent),
      () => submit('deleteOccurrence', { occurrenceId }, parent),
    ])();
  }

  private async bothChange(seen: Occurrence) {
    for (const parent of this.world.parents()) await this.changeOneDay(seen, parent);
  }

  private async changeTrips() {
    const { submit, chance, family } = this.world;
    const { absences } = await householdOf(family.jo);
    if (absences.length > 0 && chance.happens(0.4))
      return submit('deleteAbsence', { absenceId: chance.pick(absences).id });

    const from = this.dayIn(chance.pick([-2, 0, 0, 1, 3]));
    return submit('saveTrip', {
      absenceId: chance.pick(['camp', 'holiday']),
      memberId: chance.happens(0.15) ? null : this.someone(),
      from,
      through: addDays(from, chance.pick([0, 1, 2, 4])),
    });
  }
}
