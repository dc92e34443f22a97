import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { standardPreferences } from '../../domain/premium/preferences';
import { outcomeOf, race } from '../support/outcomes';
import { givePhone, parentAndChild, privateStage } from '../support/scenes';
import { balanceOf, householdOf, ledgerOf, pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

const payout = (child: Person, amount: string) =>
  ({ memberId: child.id, unit: 'money', amount }) as const;

async function childWith(amount: string) {
  const family = await parentAndChild(stage);
  await family.jo.credit(family.sam, amount);
  return family;
}

test('0.10 and 0.20 can be paid out as 0.30', async () => {
  const { jo, sam } = await childWith('0.10');
  await jo.credit(sam, '0.20');
  await jo.send('recordPayout', payout(sam, '0.30'));
  expect(await balanceOf(sam)).toBe('0.00');
});

test('of two payouts of 2.00 from 3.00, one succeeds', async () => {
  const { jo, sam } = await childWith('3');
  const payOut = (id: string) => jo.send('recordPayout', payout(sam, '2'), id);
  expect(await race(payOut, payOut)).toEqual(['balanceTooLow', 'done']);
  expect(await balanceOf(sam)).toBe('1.00');
});

test.each([
  ['-1', 'amountNegative'],
  ['0', 'amountZero'],
  ['1,500', 'amountAmbiguous'],
])('a payout of %s is refused as %s', async (amount, reason) => {
  const { jo, sam } = await childWith('2000');
  expect(await outcomeOf(jo.send('recordPayout', payout(sam, amount)))).toBe(reason);
});

test('a manual debit may go below zero', async () => {
  const { jo, sam } = await childWith('1');
  await jo.credit(sam, '-2,5');
  expect(await balanceOf(sam)).toBe('-1.50');
});

test('a payout that is sent twice under one id is made once', async () => {
  const { jo, sam } = await childWith('5');
  await jo.send('recordPayout', payout(sam, '2'), 'same');
  await jo.send('recordPayout', payout(sam, '2'), 'same');
  expect(await balanceOf(sam)).toBe('3.00');
});

test('the currency can change only while every money balance is zero', async () => {
  const { jo, sam } = await childWith('1');
  expect(await outcomeOf(jo.send('updateHousehold', { currency: 'EUR' }))).toBe('currencyInUse');
  await jo.send('recordPayout', payout(sam, '1'));
  await jo.send('updateHousehold', { currency: ' eur ' });
  expect((await householdOf(jo)).currency).toBe('EUR');
});

test('a change of currency leaves past entries in the old one', async () => {
  const { jo, sam } = await childWith('1');
  await jo.credit(sam, '-1');
  await jo.send('updateHousehold', { currency: 'JPY' });
  expect(await storedIn(sam, paths.ledger)).toMatchObject([
    { currency: 'GBP' },
    { currency: 'GBP' },
  ]);
});

describe('a request to spend 3.00 of 5.00', () => {
  async function waitingRequest() {
    const { jo, sam } = await childWith('5');
    await jo.send('saveReward', {
      rewardId: 'film',
      title: 'Pick the film',
      amount: '3',
      unit: 'money',
    });
    return { jo, sam, request: await sam.send('askForReward', { rewardId: 'film' }) };
  }

  test('counts against the balance for another request', async () => {
    const { jo, sam } = await waitingRequest();
    await jo.send('saveReward', { rewardId: 'zoo', title: 'Zoo', amount: '3', unit: 'money' });
    expect(await outcomeOf(sam.send('askForReward', { rewardId: 'zoo' }))).toBe('balanceReserved');
  });

  test('counts against the balance for a payout, until it is cancelled', async () => {
    const { jo, sam, request } = await waitingRequest();
    expect(await outcomeOf(jo.send('recordPayout', payout(sam, '5')))).toBe('balanceReserved');
    await sam.send('cancelRequest', request);
    expect(await outcomeOf(jo.send('recordPayout', payout(sam, '5')))).toBe('done');
  });

  test('is debited once when it is approved twice at once', async () => {
    const { jo, sam, request } = await waitingRequest();
    const approve = (id: string) =>
      jo.send('reviewRequest', { ...request, verdict: 'approve' }, id);
    expect(await race(approve, approve)).toEqual(['done', 'requestSettled']);
    expect(await balanceOf(sam)).toBe('2.00');
  });

  test('costs nothing when it is declined', async () => {
    const { jo, sam, request } = await waitingRequest();
    await jo.send('reviewRequest', { ...request, verdict: 'reject' });
    expect(await balanceOf(sam)).toBe('5.00');
  });

  test('cannot overdraw after a debit', async () => {
    const { jo, sam, request } = await waitingRequest();
    await jo.credit(sam, '-4');
    expect(await outcomeOf(jo.send('reviewRequest', { ...request, verdict: 'approve' }))).toBe(
      'balanceTooLow',
    );
  });

  describe('on the day of the automatic payout', () => {
    async function paidOutOnSaturday() {
      const { jo, sam } = await waitingRequest();
      await givePhone(jo);
      await jo.buyPremium();
      await jo.send('savePreferences', { ...standardPreferences, autoPayoutDay: 6 });
      stage.setTime('2027-02-06T09:30Z');
      await stage.runJob('payOutAutomatically');
      return { jo, sam };
    }

    test('is left in the wallet', async () => {
      const { sam } = await paidOutOnSaturday();
      expect(await ledgerOf(sam)).toEqual(['manual 5.00', 'payout -2.00']);
    });

    test('the rest is paid out once, though more money comes in', async () => {
      const { jo, sam } = await paidOutOnSaturday();
      await jo.credit(sam, '1');
      await stage.runJob('payOutAutomatically');
      expect(await ledgerOf(sam)).toEqual(['manual 1.00', 'manual 5.00', 'payout -2.00']);
    });

    test('the owner is told once to hand over the rest', async () => {
      const { jo, sam } = await paidOutOnSaturday();
      await jo.credit(sam, '1');
      await stage.runJob('payOutAutomatically');
      expect(await pushesTo(jo)).toEqual(['Pocket money to hand over / Sam: £2.00']);
    });
  });
});
