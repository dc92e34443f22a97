import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { outcomeOf } from '../support/outcomes';
import { familyOfFour, parentAndChild, privateStage } from '../support/scenes';
import { ledgerOf, storedIn } from '../support/stored';

const stage = privateStage();

const saturdays = (child: Person) =>
  ({
    memberId: child.id,
    amount: '2',
    unit: 'money',
    period: 'weekly',
    weekday: 6,
    dayOfMonth: 1,
  }) as const;
const fromToday = { weekday: 1, nextPayday: '2027-02-01' };

async function runAt(time: string) {
  stage.setTime(time);
  await stage.runJob('payAllowances');
}

async function paydaysOf(child: Person) {
  return (await storedIn(child, paths.ledger)).map(({ refId }) => refId).sort();
}

test('an allowance is paid once on its day, though the job runs twice', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.send('saveAllowance', saturdays(sam));
  await runAt('2027-02-05T23:59Z');
  expect(await ledgerOf(sam)).toEqual([]);
  await runAt('2027-02-06T00:00Z');
  await runAt('2027-02-06T00:00Z');
  expect(await ledgerOf(sam)).toEqual(['allowance 2.00']);
});

test('a late job pays each month that it missed, short months too', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.send('saveAllowance', { ...saturdays(sam), period: 'monthly', dayOfMonth: 31 });
  await runAt('2027-05-02T09:00Z');
  expect(await paydaysOf(sam)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

describe('saved on its payday, an allowance', () => {
  test('is first paid a week later', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), weekday: 1 });
    await runAt('2027-02-08T09:00Z');
    expect(await paydaysOf(sam)).toEqual(['2027-02-08']);
  });

  test('is paid at once if the parent picks today', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), ...fromToday });
    expect(await ledgerOf(sam)).toEqual(['allowance 2.00']);
  });

  test('is not paid again when the other parent picks today too', async () => {
    const { jo, alex, sam } = await familyOfFour(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), ...fromToday });
    expect(await outcomeOf(alex.send('saveAllowance', { ...saturdays(sam), ...fromToday }))).toBe(
      'paydayGone',
    );
  });
});

describe('going from weekly to monthly in a week that runs into April', () => {
  async function changed(nextPayday?: string) {
    stage.setTime('2027-03-29T09:00Z');
    const { jo, sam } = await parentAndChild(stage);
    await jo.send('saveAllowance', { ...saturdays(sam), weekday: 1, nextPayday: stage.today });
    await jo.send('saveAllowance', {
      ...saturdays(sam),
      amount: '20',
      period: 'monthly',
      nextPayday,
    });
    return { jo, sam };
  }

  test('skips no month', async () => {
    const { sam } = await changed();
    await runAt('2027-05-02T09:00Z');
    expect(await paydaysOf(sam)).toEqual(['2027-03-29', '2027-04-01', '2027-05-01']);
  });

  test('starts on the second payday if the parent picks it', async () => {
    const { sam } = await changed('2027-05-01');
    await runAt('2027-05-02T09:00Z');
    expect(await paydaysOf(sam)).toEqual(['2027-03-29', '2027-05-01']);
  });

  test('keeps that pick through a new amount', async () => {
    const { jo, sam } = await changed('2027-05-01');
    await jo.send('saveAllowance', { memberId: sam.id, amount: '25', unit: 'money' });
    expect(await storedIn(sam, paths.allowances)).toMatchObject([{ nextPayday: '2027-05-01' }]);
  });

  test('cannot start on the third payday', async () => {
    expect(await outcomeOf(changed('2027-06-01'))).toBe('paydayGone');
  });
});

test('going from monthly to weekly and back pays no month twice', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.send('saveAllowance', { ...saturdays(sam), period: 'monthly', nextPayday: stage.today });
  await jo.send('saveAllowance', saturdays(sam));
  await runAt('2027-02-10T09:00Z');
  await jo.send('saveAllowance', { ...saturdays(sam), period: 'monthly', dayOfMonth: 15 });
  await runAt('2027-03-20T09:00Z');
  expect(await paydaysOf(sam)).toEqual(['2027-02-01', '2027-03-15']);
});

describe.each<[string, (jo: Person, teen: Person) => Promise<unknown>]>([
  ['it is stopped', (jo, teen) => jo.send('stopAllowance', { memberId: teen.id })],
  [
    'the child is made a parent and back',
    async (jo, teen) => {
      await jo.send('setRole', { memberId: teen.id, role: 'parent' });
      await jo.send('setRole', { memberId: teen.id, role: 'child' });
    },
  ],
  [
    'the child is removed and joins again',
    async (jo, teen) => {
      await jo.send('removeMember', { memberId: teen.id });
      await jo.invite('child', 'Teen', teen);
    },
  ],
])('after %s', (_name, interrupt) => {
  async function interrupted() {
    const jo = await stage.createHome();
    const teen = await jo.invite('child', 'Teen');
    await jo.send('saveAllowance', { ...saturdays(teen), ...fromToday });
    await interrupt(jo, teen);
    return { jo, teen };
  }

  test('no more allowance is paid', async () => {
    const { teen } = await interrupted();
    await runAt('2027-02-20T09:00Z');
    expect(await paydaysOf(teen)).toEqual(['2027-02-01']);
  });

  test('a new allowance does not pay the week again', async () => {
    const { jo, teen } = await interrupted();
    await jo.send('saveAllowance', saturdays(teen));
    await runAt('2027-02-14T09:00Z');
    expect(await paydaysOf(teen)).toEqual(['2027-02-01', '2027-02-13']);
  });
});
