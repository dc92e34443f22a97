import { limits } from '../../domain/limits';
import { outcomeOf } from '../support/outcomes';
import { parentAndChild, privateStage } from '../support/scenes';

const stage = privateStage();

afterEach(() => jest.restoreAllMocks());

function lowerToOne(name: keyof typeof limits) {
  jest.replaceProperty(limits as Record<typeof name, number>, name, 1);
}

const refusal = (reason: string, limit = 1) => ({ details: { reason, limit } });

test('past events count towards those that a household keeps', async () => {
  lowerToOne('storedEvents');
  const jo = await stage.createHome();
  await jo.saveEvent([], { dueDate: '2026-06-01' });
  await expect(jo.saveEvent([])).rejects.toMatchObject(refusal('storedEventLimit'));
});

test('with no room for coming events, a past one can be edited but not moved ahead', async () => {
  lowerToOne('comingEvents');
  const jo = await stage.createHome();
  const past = await jo.saveEvent([], { dueDate: '2026-06-01' });
  await jo.saveEvent([]);
  expect(await outcomeOf(jo.send('saveEvent', { ...past, title: 'Judo' }))).toBe('done');
  await expect(jo.saveEvent([], { ...past, dueDate: '2027-06-01' })).rejects.toMatchObject(
    refusal('eventLimit'),
  );
});

test.each([
  ['2028-02-02', '2028-02-03'],
  ['2026-01-31', '2026-01-30'],
])('a dinner can be on %s, and not on %s', async (within, beyond) => {
  const jo = await stage.createHome();
  await jo.send('saveDinner', { day: within, title: 'Soup' });
  await expect(jo.send('saveDinner', { day: beyond, title: 'Soup' })).rejects.toMatchObject(
    refusal('dinnerTooFar', 366),
  );
});

test('a list with no room for claims takes only the same claim again', async () => {
  lowerToOne('claimsPerList');
  const { jo, sam } = await parentAndChild(stage);
  const listId = await sam.saveList({ type: 'wish' });
  for (const itemId of ['kite', 'drum'])
    await sam.send('addListItem', { listId, itemId, text: itemId });
  const claim = (itemId: string) => jo.send('claimWish', { listId, itemId });
  await claim('kite');
  expect(await outcomeOf(claim('kite'))).toBe('done');
  await expect(claim('drum')).rejects.toMatchObject(refusal('claimLimit'));
});

test('work that was sent back too often can still have its tick taken back', async () => {
  lowerToOne('rejectionsPerOccurrence');
  const { jo, sam } = await parentAndChild(stage);
  const work = sam.occurrence(await jo.saveChore([sam], { requiresApproval: true }));
  const reject = () => jo.send('reviewChore', { ...work, verdict: 'reject' });
  await sam.send('tickChore', work);
  await reject();
  await sam.send('tickChore', work);
  await expect(reject()).rejects.toMatchObject(refusal('rejectionLimit'));
  expect(await outcomeOf(jo.send('takeBackTick', work))).toBe('done');
});

test('a household’s oldest code gives way to a new one', async () => {
  jest.replaceProperty(limits as Record<'codes', number>, 'codes', 2);
  const jo = await stage.createHome();
  const nana = await stage.createHome();
  const oldest = await jo.send('createLinkCode', {});
  stage.setTime('2027-02-01T10:00Z');
  const newer = await jo.send('createLinkCode', {});
  await jo.send('createLinkCode', {});
  expect(await outcomeOf(nana.send('requestLink', oldest))).toBe('codeWrong');
  expect(await outcomeOf(nana.send('requestLink', newer))).toBe('done');
});
