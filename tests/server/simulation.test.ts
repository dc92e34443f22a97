import * as oneOffs from '../../domain/chores/planning/oneOffSlots';
import * as steps from '../../domain/chores/steps';
import { union } from '../../domain/collections';
import * as editRules from '../../domain/edits/editRules';
import { Refusal } from '../../domain/refusal';
import * as goals from '../../domain/wallet/goal';
import { Transaction } from '../../functions/src/database/transaction';
import { handlers } from '../../functions/src/dispatch/handlers';
import * as seal from '../../src/data/storage/seal';
import { familyOfFour, privateStage } from '../support/scenes';
import { countByKind, type Journal } from '../support/simulation/journal';
import { Simulation } from '../support/simulation/simulation';

const stage = privateStage();

afterEach(() => jest.restoreAllMocks());

const faultsIn = ({ faults }: Journal) => faults.map(({ what }) => what);

const commandsIn = ({ answers }: Journal) =>
  countByKind([...answers.values()])
    .filter(({ actions }) => actions > 0)
    .map(({ command }) => command);

test('five days of changed plans, lost signals and erratic jobs lose nothing', async () => {
  // They take in a clock change, and the end of a month through which the children have saved.
  stage.setTime('2027-02-26T09:00Z');
  const simulation = new Simulation(await familyOfFour(stage), '4');
  await simulation.startSaving();
  stage.setTime('2027-03-27T09:00Z');
  await simulation.startChores();
  const journal = await simulation.live(5);

  expect(journal.faults).toEqual([]);
  // What never happened would prove nothing. If a change leaves one out, try another seed.
  expect(commandsIn(journal)).toEqual(
    expect.arrayContaining([
      'tickStep',
      'takeBackTick',
      'reviewChore',
      'saveTrip',
      'rescheduleOccurrence',
      'reassignOccurrence',
      'deleteOccurrence',
      'recordPayout',
    ]),
  );
  expect(union(journal.circumstances)).toEqual(
    expect.arrayContaining([
      'Commands from the board',
      'Commands that waited over a day',
      'Edits of a chore that had been edited meanwhile',
      'Ticks by repeat: oneOff',
      'Ticks by repeat: afterDone',
      'Ticks by sharing: turns',
      'Ticks by sharing: firstCome',
      'Ticks of work changed meanwhile: withdrawn',
      'Refused taps: takenByOther',
      'Ledger entries: reward',
      'Ledger entries: allowance',
      'Ledger entries: interest',
      'Automatic payouts',
      'Corrections',
      'Goals bought',
    ]),
  );
});

describe('a simulation goes wrong', () => {
  async function faultsOfSaving() {
    const simulation = new Simulation(await familyOfFour(stage), 'spring');
    await simulation.startSaving();
    return faultsIn(await simulation.live(0.5));
  }

  /** It stops at the first fault, and the seeds are ones that meet it early. */
  async function faultsOfChores(seed = 'spring') {
    const simulation = new Simulation(await familyOfFour(stage), seed);
    await simulation.startChores();
    return faultsIn(await simulation.live(5));
  }

  test('when the receipt check is taken out', async () => {
    const { get } = Transaction.prototype;
    jest.spyOn(Transaction.prototype, 'get').mockImplementation(async function (
      this: Transaction,
      path,
      id,
    ) {
      return path.endsWith('/receipts') ? null : get.call(this, path, id);
    });
    expect(await faultsOfSaving()).toContain('A wallet entry was not made exactly once');
  });

  test('when savings count as free', async () => {
    jest.spyOn(goals, 'unsavedIn').mockImplementation((wallet, unit) => wallet[unit]);
    expect(await faultsOfSaving()).toContain('A payout touched savings');
  });

  test('when the planner forgets a one-off', async () => {
    jest.spyOn(oneOffs, 'oneOffSlots').mockReturnValue([]);
    expect(await faultsOfChores()).toContain('Broken: a one-off is done, skipped or can be found');
  });

  test('when a tick is accepted and not stored', async () => {
    jest.spyOn(handlers, 'tickChore').mockImplementation();
    expect(await faultsOfChores()).toContain(
      'Broken: a tick stays until it is rejected or taken back',
    );
  });

  test('when a tick is refused for a reason that is not true', async () => {
    jest.spyOn(handlers, 'tickChore').mockRejectedValue(new Refusal('takenByOther'));
    expect(await faultsOfChores()).toContain('A tick was refused without cause: takenByOther');
  });

  test('when a step is accepted and not stored', async () => {
    jest.spyOn(steps, 'withStep').mockImplementation((occurrence) => occurrence);
    expect(await faultsOfChores()).toContain('A step was lost');
  });

  test('when a restart empties the outbox', async () => {
    jest.spyOn(seal, 'readLines').mockResolvedValue([]);
    expect(await faultsOfChores('lark')).toContain('A tick never left its phone');
  });

  test('when an editor sends its whole form', async () => {
    jest.spyOn(editRules, 'editBetween').mockImplementation((_name, _opened, form) => form);
    expect(await faultsOfChores()).toContain('A parent’s edit was lost');
  });
});
