import { hasOpened, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { isStepDone, stepsLeft } from '../../../domain/chores/steps';
import { asOnBoard } from '../../../domain/devices/board';
import { isParent } from '../../../domain/family/member';
import { HOUR } from '../../../domain/time/durations';
import type { Queueable } from '../../../src/data/outbox/queued';
import { Board } from '../board';
import { memberOf } from '../stored';
import { SimulatedPhone } from './simulatedPhone';
import type { Activity, Move, World } from './world';

function tapOn({ id, assigneeId, title, dueDate }: Occurrence) {
  return { input: { occurrenceId: id, doneBy: assigneeId }, subject: title, shownOn: dueDate };
}

const tick = (shown: Occurrence): Queueable => ({ ...tapOn(shown), name: 'tickChore' });

const takeBack = (shown: Occurrence): Queueable => ({ ...tapOn(shown), name: 'takeBackTick' });

function setStep(shown: Occurrence, stepId: string, done: boolean): Queueable {
  const tap = tapOn(shown);
  return { ...tap, name: 'tickStep', input: { ...tap.input, stepId, done } };
}

/** Four phones and a board, on which people tap what they see, with or without a signal. */
export class Ticking implements Activity {
  private phones: SimulatedPhone[] = [];

  constructor(private readonly world: World) {}

  async setUp() {
    const { world } = this;
    const people = Object.values(world.family);
    const members = await Promise.all(people.map(memberOf));
    const board = await Board.open(world.family.jo, people);
    this.phones = [
      ...members.map(
        (member, index) =>
          new SimulatedPhone(world, people[index], isParent(member) ? members : [member]),
      ),
      new SimulatedPhone(world, board, members.map(asOnBoard)),
    ];
    for (const phone of this.phones) await phone.start();
  }

  moves(): Move[] {
    return [
      [90, () => this.tapUndone((shown) => this.waysToGoOn(shown))],
      [4, () => this.tapUndone((shown) => [tick(shown)])],
      [6, () => this.tapUndone((shown) => this.waysToGoBack(shown))],
      [5, () => this.tap((shown) => (shown.status === 'submitted' ? [takeBack(shown)] : []))],
      [2, async () => this.loseSignal()],
      [8, () => this.lookForSignal()],
      [5, () => this.restart()],
    ];
  }

  async finish() {
    for (const phone of this.phones) await phone.drain();
  }

  private tap(tapsOn: (shown: Occurrence) => Queueable[]) {
    const { pick, withOne } = this.world.chance;
    const phone = pick(this.phones);
    return withOne(phone.onScreen().flatMap(tapsOn), (command) => phone.use(command));
  }

  private tapUndone(tapsOn: (shown: Occurrence) => Queueable[]) {
    const { today } = this.world.stage;
    return this.tap((shown) => (isUndone(shown) && hasOpened(shown, today) ? tapsOn(shown) : []));
  }

  /** As in the app, the last step goes as a tick. */
  private waysToGoOn(shown: Occurrence) {
    const left = stepsLeft(shown);
    return left.length > 1 ? left.map(({ id }) => setStep(shown, id, true)) : [tick(shown)];
  }

  private waysToGoBack(shown: Occurrence) {
    return shown.steps
      .filter(({ id }) => isStepDone(shown, id))
      .map(({ id }) => setStep(shown, id, false));
  }

  private loseSignal() {
    const { pick } = this.world.chance;
    pick(this.phones).loseSignal(pick([2, 8, 30, 60, 120]) * HOUR);
  }

  private async lookForSignal() {
    for (const phone of this.phones) await phone.lookForSignal();
  }

  private restart() {
    this.world.journal.note('Restarts');
    return this.world.chance.pick(this.phones).start();
  }
}
