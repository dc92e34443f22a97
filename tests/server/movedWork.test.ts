import { Person } from '../../dev/stage/person';
import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage } from '../support/scenes';
import { diaryOf, occurrenceOf, occurrencesOf } from '../support/stored';

const stage = privateStage();

describe('when Sunday’s weekly chore is moved to Saturday', () => {
  const sundays = { repeat: 'weekly', dueDate: '2027-02-07' } as const;

  test('work that was done in advance is not payable again', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], sundays);
    await sam.tick(choreId, '2027-02-07');
    await jo.saveChore([sam], { ...sundays, choreId, dueDate: '2027-02-06' });
    expect((await occurrencesOf(jo, choreId)).slice(0, 3)).toMatchObject([
      { dueDate: '2027-02-06', status: 'skipped' },
      { dueDate: '2027-02-07', status: 'approved' },
      { dueDate: '2027-02-13', status: 'open' },
    ]);
  });

  test('a tick that waited offline goes to a parent', async () => {
    const { jo, sam } = await parentAndChild(stage);
    const choreId = await jo.saveChore([sam], sundays);
    await jo.saveChore([sam], { ...sundays, choreId, dueDate: '2027-02-06' });
    await sam.tick(choreId, '2027-02-07');
    expect((await occurrenceOf(sam, choreId, '2027-02-07')).status).toBe('submitted');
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
  expect(await diaryOf(jo, choreId, 3)).toEqual([
    '2027-02-07 Sam approved',
    '2027-02-08 Sam skipped',
    '2027-02-15 Sam open',
  ]);
});

test('a skipped day cannot be ticked before it has opened', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily' });
  await jo.send('deleteOccurrence', sam.occurrence(choreId, '2027-02-02'));
  expect(await outcomeOf(sam.tick(choreId, '2027-02-02'))).toBe('tooEarlyToTick');
});

test('a day that left the series cannot be ticked before it has opened', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const choreId = await jo.saveChore([sam], { repeat: 'daily' });
  await sam.tick(choreId);
  await jo.saveChore([sam], { choreId, repeat: 'weekly' });
  expect(await outcomeOf(sam.tick(choreId, '2027-02-02'))).toBe('tooEarlyToTick');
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
    const occurrences = await rejectedAfter((jo, _sam, choreId) =>
      jo.send('deleteChore', { choreId }),
    );
    expect(occurrences).toMatchObject([{ status: 'ended', note: 'Again' }]);
  });

  test('opens on the day that its one-off has been moved to', async () => {
    const occurrences = await rejectedAfter((jo, sam, choreId) =>
      jo.saveChore([sam], { choreId, dueDate: '2027-02-14' }),
    );
    expect(occurrences).toMatchObject([{ dueDate: '2027-02-14', status: 'open', note: 'Again' }]);
  });
});

test('Mia’s offline tick of a day that she was given counts, though work done in advance skips it', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const mia = await jo.addChild('Mia');
  const choreId = await jo.saveChore([sam], { repeat: 'weekly', dueDate: '2027-02-06' });
  const saturday = sam.occurrence(choreId, '2027-02-06');
  await jo.send('reassignOccurrence', { ...saturday, assigneeId: mia.id });
  await jo.send('saveChore', { choreId, dueDate: '2027-02-07' });
  await sam.tick(choreId, '2027-02-07');
  await jo.send('saveChore', { choreId, dueDate: '2027-02-06' });
  expect(await mia.send('tickChore', saturday)).toMatchObject({ status: 'submitted' });
});
