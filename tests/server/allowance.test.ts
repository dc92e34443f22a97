import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { parentAndChild, privateStage } from '../support/scenes';
import { ledgerOf, storedIn } from '../support/stored';

const stage = privateStage();

describe('an allowance', () => {
  const saturdays = (child: Person) =>
    ({
      memberId: child.id,
      amount: '2',
      unit: 'money',
      period: 'weekly',
      weekday: 6,
      dayOfMonth: 1,
    }) as const;

  async function runAt(time: string) {
    stage.setTime(time);
    await stage.runJob('payAllowances');
  }

  test('is paid once on its day, though the job runs twice', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', saturdays(sam));
    await runAt('2027-02-05T23:59Z');
    expect(await ledgerOf(sam)).toEqual([]);
    await runAt('2027-02-06T00:00Z');
    await runAt('2027-02-06T00:00Z');
    expect(await ledgerOf(sam)).toEqual(['allowance 2.00']);
  });

  test('is paid for each month that a late job missed, short months too', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), period: 'monthly', dayOfMonth: 31 });
    await runAt('2027-05-02T09:00Z');
    expect((await storedIn(sam, paths.ledger)).map(({ refId }) => refId).sort()).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test('is not paid twice in a week by stopping it and picking a later day', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), weekday: 1 });
    await jo.send('stopAllowance', { memberId: sam.id });
    await jo.send('saveAllowance', saturdays(sam));
    await runAt('2027-02-07T09:00Z');
    expect(await ledgerOf(sam)).toEqual(['allowance 2.00']);
  });

  test('skips no month when it goes from weekly to monthly', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), weekday: 1 });
    await jo.send('saveAllowance', { ...saturdays(sam), period: 'monthly', dayOfMonth: 28 });
    expect(await storedIn(sam, paths.allowances)).toMatchObject([{ nextPayday: '2027-02-28' }]);
  });

  test('stops when the child is made a parent', async () => {
    const jo = await stage.createHome();
    const teen = await jo.invite('child', 'Teen');
    await jo.send('saveAllowance', saturdays(teen));
    await jo.send('setRole', { memberId: teen.id, role: 'parent' });
    await runAt('2027-02-07T09:00Z');
    expect(await ledgerOf(teen)).toEqual([]);
  });

  test('stops when the child is removed', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', saturdays(sam));
    await jo.send('removeMember', { memberId: sam.id });
    await runAt('2027-02-07T09:00Z');
    expect(await ledgerOf(sam)).toEqual([]);
  });
});
