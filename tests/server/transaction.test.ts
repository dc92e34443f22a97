import { paths } from '../../domain/paths';
import { privateStage } from '../support/scenes';

const stage = privateStage();

test('a document that is updated before it is read comes back whole', async () => {
  const { householdId } = await stage.createHome();
  const household = await stage.database.transact((transaction) => {
    transaction.update(paths.households, householdId, { name: 'The cabin' });
    return transaction.get(paths.households, householdId);
  });
  expect(household).toMatchObject({ name: 'The cabin', currency: 'GBP' });
});
