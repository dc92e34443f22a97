import * as goals from '../../domain/wallet/goal';
import { Transaction } from '../../functions/src/database/transaction';
import { familyOfFour, privateStage } from '../support/scenes';
import { audit } from '../support/simulation/audit';
import { Simulation } from '../support/simulation/simulation';

const stage = privateStage();

/** They take in the end of a month too, through all of which the children have saved. */
async function daysAroundClockChange() {
  stage.setTime('2027-02-26T09:00Z');
  const simulation = new Simulation(stage, await familyOfFour(stage), 'spring');
  await simulation.startSaving();
  stage.setTime('2027-03-26T09:00Z');
  await simulation.live(6);
  return audit(simulation);
}

test('six days of lost replies, restarts and erratic jobs leave the books right', async () => {
  const { faults, approved, ...counts } = await daysAroundClockChange();
  expect(faults).toEqual([]);
  expect(approved).toBeGreaterThan(10);
  expect(Object.entries(counts).filter(([, count]) => count === 0)).toEqual([]);
});

test('the same days go wrong when the receipt check is taken out', async () => {
  const { get } = Transaction.prototype;
  const withoutReceipts = jest
    .spyOn(Transaction.prototype, 'get')
    .mockImplementation(async function (this: Transaction, path, id) {
      return path.endsWith('/receipts') ? null : get.call(this, path, id);
    });
  const { faults } = await daysAroundClockChange().finally(() => withoutReceipts.mockRestore());
  expect(faults).toContain('A wallet entry was not made exactly once');
});

test('the same days go wrong when savings count as free', async () => {
  const allFree = jest.spyOn(goals, 'unsavedIn').mockImplementation((wallet, unit) => wallet[unit]);
  const { faults } = await daysAroundClockChange().finally(() => allFree.mockRestore());
  expect(faults).toContain('A payout touched savings');
});
