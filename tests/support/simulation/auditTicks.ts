import { hasOpened, type Occurrence } from '../../../domain/chores/occurrence';
import { hasStep, type DoneStep } from '../../../domain/chores/steps';
import { isDoneAlready } from '../choreLife/promises';
import type { Answer } from './journal';
import type { Watcher, World } from './world';

const TAPS = ['tickChore', 'tickStep', 'takeBackTick'];

const isSameStep = (first: DoneStep, second: DoneStep) =>
  first.stepId === second.stepId && first.by === second.by;

const holds = ({ doneSteps }: Occurrence, step: DoneStep) =>
  doneSteps.some((other) => isSameStep(other, step));

const leavesNoOther = (occurrence: Occurrence, { stepId, by }: DoneStep) =>
  occurrence.steps.every(({ id }) => id === stepId || holds(occurrence, { stepId: id, by }));

/** Works out from the server's answers which ticks and steps must stand, and judges its refusals. */
export class TickAudit implements Watcher {
  /** By occurrence: whose tick was accepted, and not rejected or taken back since. */
  readonly doers = new Map<string, string>();
  private readonly steps = new Map<string, DoneStep[]>();

  constructor(private readonly world: World) {}

  check(answer?: Answer) {
    const { occurrences } = this.world.stored;
    const occurrenceId = answer?.input.occurrenceId;
    if (answer && occurrenceId) {
      const found = occurrences.before(occurrenceId)!;
      if (answer.outcome === 'done') this.follow(answer, found);
      else if (TAPS.includes(answer.name)) this.judgeRefusal(answer, found);
      this.checkSteps(occurrences.get(occurrenceId));
    }
    for (const occurrence of occurrences.changed()) this.checkSteps(occurrence);
    this.checkNothingClosed();
  }

  private follow({ name, input }: Answer, found: Occurrence) {
    if (name === 'tickChore') this.tick(found, input.doneBy);
    if (name === 'takeBackTick') this.takeBack(found, input.doneBy);
    if (name === 'tickStep')
      this.setStep(found, { stepId: input.stepId, by: input.doneBy }, input.done);
    if (name === 'reviewChore' && input.verdict === 'reject') {
      this.doers.delete(found.id);
      this.steps.delete(found.id);
    }
  }

  private tick({ id, kind, sharing }: Occurrence, doerId: string) {
    const { journal, stored } = this.world;
    const earlierId = this.doers.get(id);
    if (earlierId === doerId) return;
    if (earlierId) journal.fault('A tick was accepted over someone else’s', id);
    this.doers.set(id, doerId);

    const { changedMeanwhile } = stored.occurrences.get(id);
    journal.note(`Ticks by repeat: ${kind}`);
    journal.note(`Ticks by sharing: ${sharing}`);
    if (changedMeanwhile) journal.note(`Ticks of work changed meanwhile: ${changedMeanwhile}`);
  }

  private takeBack({ id }: Occurrence, doerId: string) {
    if (this.doers.get(id) === doerId) this.doers.delete(id);
  }

  /** The last step stands for the tick. Any other is old news once the routine is finished. */
  private setStep(found: Occurrence, step: DoneStep, done: boolean) {
    const isLast = leavesNoOther(found, step);
    if (this.doers.get(found.id) === step.by) {
      if (isLast && !done) this.takeBack(found, step.by);
    } else if (isLast && done) {
      this.tick(found, step.by);
    } else {
      const others = (this.steps.get(found.id) ?? []).filter((one) => !isSameStep(one, step));
      this.steps.set(found.id, done ? [...others, step] : others);
    }
  }

  private judgeRefusal(answer: Answer, found: Occurrence) {
    const { journal } = this.world;
    if (this.isAsTheGuideSays(answer, found)) journal.note(`Refused taps: ${answer.outcome}`);
    else journal.fault(`A tick was refused without cause: ${answer.outcome}`, found.id);
  }

  /** The reason has to be one that the guide gives, and has to be true. */
  private isAsTheGuideSays({ name, input, outcome }: Answer, found: Occurrence) {
    switch (outcome) {
      case 'takenByOther':
        return isDoneAlready(
          found,
          this.world.occurrences(({ choreId }) => choreId === found.choreId),
        );
      case 'tooEarlyToTick':
        return !hasOpened(found, this.world.stage.today);
      case 'stepGone':
        return name === 'tickStep' && !hasStep(found, input.stepId);
      case 'alreadyReviewed':
        return (name === 'takeBackTick' || input.done === false) && found.status === 'approved';
      default:
        return false;
    }
  }

  private checkSteps(occurrence: Occurrence) {
    const { id } = occurrence;
    const remaining = (this.steps.get(id) ?? []).filter(({ stepId }) =>
      hasStep(occurrence, stepId),
    );
    this.steps.set(id, remaining);
    if (!remaining.every((step) => holds(occurrence, step)))
      this.world.journal.fault('A step was lost', id);
  }

  /** Sam's offline tick of 2 February would be refused if an edit had the work open on the 5th. */
  private checkNothingClosed() {
    const { stored, stage, journal } = this.world;
    for (const occurrence of stored.occurrences.changed()) {
      const before = stored.occurrences.before(occurrence.id);
      if (!before || before.opensOn === occurrence.opensOn) continue;
      if (hasOpened(before, stage.today) && !hasOpened(occurrence, stage.today))
        journal.fault('Work that could be ticked closed again', occurrence.id);
    }
  }
}
