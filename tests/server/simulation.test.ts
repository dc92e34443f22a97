import { Transaction } from '../../functions/src/database/transaction';
import { familyOfFour, privateStage } from '../support/scenes';
import { audit } from '../support/simulation/audit';
import { Simulation } from '../support/simulation/simulation';

const stage = privateStage();

async function daysAroundClockChange() {
  stage.setTime('2027-03-24T09:00Z');
  const simulation = new Simulation(stage, await familyOfFour(stage), 'spring');
  await simulation.live(6);
  return audit(simulation);
}

test('six days of lost replies, restarts and erratic jobs leave the books right', async () => {
  const { faults, approved, payouts } = await daysAroundClockChange();
  expect(faults).toEqual([]);
  expect(approved).toBeGreaterThan(10);
  expect(payouts).toBeGreaterThan(0);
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
