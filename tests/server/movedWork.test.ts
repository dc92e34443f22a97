import { Person } from '../../dev/stage/person';
import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage } from '../support/scenes';
import { occurrenceOf, occurrencesOf } from '../support/stored';

const stage = privateStage();

describe('when Sunday’s weekly chore is moved to Saturday', () => {
  const sundays = { repeat: 'weekly', dueDate: '2027-02-07' } as const;

  test('work that was done in advance is not payable again', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], sundays);
    await sam.tick(choreId, '2027-02-07');
    await jo.saveChore([sam], { ...sundays, choreId, dueDate: '2027-02-06' });
    expect((await occurrencesOf(jo, choreId)).slice(0, 2)).toMatchObject([
      { dueDate: '2027-02-07', status: 'approved' },
      { dueDate: '2027-02-13', status: 'open' },
    ]);
  });

  test('a tick that waited offline counts for the Saturday', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], sundays);
    await jo.saveChore([sam], { ...sundays, choreId, dueDate: '2027-02-06' });
    await sam.tick(choreId, '2027-02-07');
    expect((await occurrenceOf(sam, choreId, '2027-02-06')).status).toBe('approved');
  });
});

test('a week that was done in advance and moved later stays done through the next edit', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'weekly', dueDate: '2027-02-07' });
  await sam.tick(choreId, '2027-02-07');
  const mondays = { choreId, repeat: 'weekly', dueDate: '2027-02-08' } as const;
  await jo.saveChore([sam], mondays);
  stage.setTime('2027-02-08T09:00Z');
  await jo.saveChore([sam], { ...mondays, title: 'Feed the tiger' });
  expect((await occurrencesOf(jo, choreId))[1].dueDate).toBe('2027-02-15');
});

test('a tick for a deleted day does not count for its neighbour', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily' });
  await jo.send('deleteOccurrence', sam.occurrence(choreId, '2027-02-02'));
  expect(await outcomeOf(sam.tick(choreId, '2027-02-02'))).toBe('choreGone');
});

test('a tick for a day that left the series is not swallowed by a day that is already done', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily' });
  await sam.tick(choreId);
  await jo.saveChore([sam], { choreId, repeat: 'weekly' });
  expect(await outcomeOf(sam.tick(choreId, '2027-02-02'))).toBe('choreGone');
});

describe('rejected work', () => {
  async function rejectedAfter(
    change: (jo: Person, sam: Person, choreId: string) => Promise<unknown>,
  ) {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], { requiresApproval: true });
    await sam.tick(choreId);
    await change(jo, sam, choreId);
    await jo.send('reviewChore', { ...sam.occurrence(choreId), verdict: 'reject', note: 'Again' });
    return occurrencesOf(jo, choreId);
  }

  test('does not bring a deleted chore back', async () => {
    expect(await rejectedAfter((jo, _sam, choreId) => jo.send('deleteChore', { choreId }))).toEqual(
      [],
    );
  });

  test('opens on the day that its one-off has been moved to', async () => {
    const occurrences = await rejectedAfter((jo, sam, choreId) =>
      jo.saveChore([sam], { choreId, dueDate: '2027-02-14' }),
    );
    expect(occurrences).toMatchObject([{ dueDate: '2027-02-14', status: 'open', note: 'Again' }]);
  });
});
