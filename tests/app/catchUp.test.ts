import { setTimeout as sleep } from 'node:timers/promises';
import { forMembers } from '../../src/data/live/access';
import type { Source } from '../../src/data/live/source';
import { boardWeekSource } from '../../src/data/resources/board';
import { daySource, stillToDoSource } from '../../src/data/resources/chores';
import { membersSource } from '../../src/data/resources/family';
import { eventually } from '../support/eventually';
import { HeadlessPhone } from '../support/phone/headlessPhone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { ledgerOf, memberOf } from '../support/stored';

const stage = phoneStage();

const neverAnswers = () => () => undefined;

const keepsFailing: Source<unknown>['listen'] = (_backend, observer) => {
  observer.error(new Error('The query requires an index that is still being built.'));
  return () => undefined;
};

/** Like a board, it does not watch the members unless a test has it do so. */
async function phoneWithAChore() {
  const { jo, sam } = await parentAndChild(stage);
  const input = sam.occurrence(await jo.saveChore([sam]));
  const phone = await HeadlessPhone.of(sam);
  return {
    sam,
    me: await memberOf(sam),
    phone,
    show: (source: Source<unknown>) => phone.data.live.watch(source, () => undefined),
    tick: () => phone.enqueue({ name: 'tickChore', input, subject: '', shownOn: stage.today }),
  };
}

async function expectTickToStayApplied({ data: { outbox } }: HeadlessPhone) {
  await eventually(() => expect(outbox.commands).toMatchObject([{ isAnswered: true }]));
  await sleep(1000);
  expect(outbox.commands).toHaveLength(1);
}

test('a listener that stays silent while the server answers is started again', async () => {
  const { me, phone, show, tick } = await phoneWithAChore();
  const day = daySource(me, stage.today);
  show({ ...day, listen: jest.fn(day.listen).mockImplementationOnce(neverAnswers) });
  await eventually(() => expect(phone.data.live.read(day).status).toBe('offline'));
  tick();
  await phone.synced();
  expect(phone.data.live.read(day).data).toMatchObject([{ status: 'approved' }]);
});

test('a tick does not wait for a listener that cannot show it', async () => {
  const { sam, phone, show, tick } = await phoneWithAChore();
  show({
    key: 'other',
    access: forMembers(sam.householdId),
    livePath: 'other',
    listen: neverAnswers,
  });
  tick();
  await phone.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('a tick does not wait for the day of someone whom the device may no longer see', async () => {
  const { sam, me, phone, show, tick } = await phoneWithAChore();
  const theirDay = daySource({ ...me, id: 'taken-off-the-board' }, stage.today);
  show(theirDay);
  await eventually(() => expect(phone.data.live.read(theirDay).status).toBe('denied'));
  tick();
  await phone.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('a tick does not wait for another listener that the server keeps failing', async () => {
  const { sam, me, phone, show, tick } = await phoneWithAChore();
  await phone.watch(membersSource(me.householdId));
  show({ ...stillToDoSource(me, stage.today), listen: keepsFailing });
  tick();
  await phone.synced();
  expect(await ledgerOf(sam)).toEqual(['reward 1.00']);
});

test('a tick stays applied while the listener of its own day keeps failing', async () => {
  const { me, phone, show, tick } = await phoneWithAChore();
  await phone.watch(membersSource(me.householdId));
  show({ ...daySource(me, stage.today), listen: keepsFailing });
  tick();
  await expectTickToStayApplied(phone);
});

test('a board’s tick stays applied while the listener of its week keeps failing', async () => {
  const { me, phone, show, tick } = await phoneWithAChore();
  show({ ...boardWeekSource(me, stage.today), listen: keepsFailing });
  tick();
  await expectTickToStayApplied(phone);
});

test('a list edit does not wait for a tick whose day keeps failing', async () => {
  const { sam, me, phone, show, tick } = await phoneWithAChore();
  const input = { listId: await sam.saveList({ type: 'wish' }), itemId: 'kite', text: 'Kite' };
  await phone.watch(membersSource(me.householdId));
  show({ ...daySource(me, stage.today), listen: keepsFailing });
  tick();
  phone.enqueue({ name: 'addListItem', input, subject: '' });
  await eventually(() => expect(phone.data.outbox.commands).toMatchObject([{ name: 'tickChore' }]));
});

test('a tick stays applied until Still to do has caught up too', async () => {
  const { me, phone, show, tick } = await phoneWithAChore();
  const { live, outbox } = phone.data;
  await phone.watch(membersSource(me.householdId));
  const stillToDo = { ...stillToDoSource(me, stage.today), listen: jest.fn(neverAnswers) };
  show(stillToDo);
  tick();
  await eventually(() => expect(live.read(daySource(me, stage.today)).status).toBe('fresh'));
  await sleep(100);
  expect(outbox.commands).toMatchObject([{ isAnswered: true }]);

  const [, observer] = stillToDo.listen.mock.lastCall!;
  observer.next([]);
  await phone.synced();
});
