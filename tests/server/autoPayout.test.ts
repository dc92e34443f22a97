import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { addDays } from '../../domain/time/days';
import { autoPayoutId } from '../../domain/wallet/wallet';
import { outcomeOf } from '../support/outcomes';
import { correct, familyOfFour, givePhone, privateStage, writeAll } from '../support/scenes';
import { balanceOf, householdOf, pushesTo, storedIn, walletOf } from '../support/stored';
import { format1Family } from '../support/upgradeScenes';

const stage = privateStage();

async function runAt(time: string) {
  stage.setTime(time);
  await stage.runJob('payOutAutomatically');
}

/** Sam has 5.00, and Premium lasts through February. */
async function payingOutOn(autoPayoutDay: number) {
  const family = await familyOfFour(stage);
  await family.jo.credit(family.sam, '5');
  await family.jo.buyPremium('chorelark_premium_monthly');
  await family.jo.send('savePreferences', { autoPayoutDay });
  return family;
}

test('set to Thursday on a Thursday evening, the first payout is a week later', async () => {
  stage.setTime('2027-02-04T20:08Z');
  const { sam } = await payingOutOn(4);
  await runAt('2027-02-11T08:59Z');
  expect(await balanceOf(sam)).toBe('5.00');
  await runAt('2027-02-11T09:00Z');
  expect(await balanceOf(sam)).toBe('0.00');
});

test('a payout waits for the end of quiet hours', async () => {
  const { jo } = await payingOutOn(6);
  await givePhone(jo);
  await jo.send('savePreferences', { quietStart: '20:00', quietEnd: '10:00' });
  await runAt('2027-02-06T09:30Z');
  expect(await pushesTo(jo)).toEqual([]);
  await runAt('2027-02-06T10:30Z');
  expect(await pushesTo(jo)).toEqual(['Pocket money to hand over / Sam: £5.00']);
});

test('a new time zone keeps the day of the next payout', async () => {
  const { jo } = await payingOutOn(1);
  await jo.send('updateHousehold', { timeZone: 'America/New_York' });
  expect((await householdOf(jo)).autoPayoutAt).toEqual(new Date('2027-02-08T14:00Z'));
});

test('a household with points alone cannot turn it on', async () => {
  const jo = await stage.createHome({ rewardMode: 'points' });
  await jo.buyPremium();
  expect(await outcomeOf(jo.send('savePreferences', { autoPayoutDay: 6 }))).toBe(
    'payoutNeedsMoney',
  );
});

describe.each([
  ['over a payday', '2027-03-08T09:30Z'],
  ['between two paydays', '2027-03-05T09:30Z'],
])('when Premium lapses %s and is bought again', (_name, boughtAt) => {
  async function boughtAgain() {
    const { jo, sam } = await payingOutOn(6);
    await runAt('2027-02-27T09:30Z');
    await jo.credit(sam, '3');
    await runAt(boughtAt);
    await jo.buyPremium();
    return { jo, sam };
  }

  test('nothing is paid out, also once another preference is saved', async () => {
    const { jo, sam } = await boughtAgain();
    await jo.send('savePreferences', { approvalByDefault: false });
    await runAt('2027-03-13T09:30Z');
    expect(await balanceOf(sam)).toBe('3.00');
  });

  test('a parent turns it on by picking the same day', async () => {
    const { jo, sam } = await boughtAgain();
    await jo.send('savePreferences', { autoPayoutDay: 6 });
    await runAt('2027-03-13T09:30Z');
    expect(await balanceOf(sam)).toBe('0.00');
  });
});

describe('what is to hand over', () => {
  async function paidOut() {
    const family = await payingOutOn(6);
    await runAt('2027-02-06T09:30Z');
    return family;
  }

  async function payOutMore(jo: Person, sam: Person) {
    await jo.credit(sam, '2');
    await runAt('2027-02-13T09:30Z');
  }

  const owedTo = async (child: Person) => (await walletOf(child)).toHandOver;
  const handOver = (parent: Person, child: Person) =>
    parent.send('markHandedOver', { memberId: child.id, amount: '5.00' });

  test('adds up over the weeks', async () => {
    const { jo, sam } = await paidOut();
    await payOutMore(jo, sam);
    expect(await owedTo(sam)).toBe('7.00');
  });

  test('goes once, though both parents mark it', async () => {
    const { jo, alex, sam } = await paidOut();
    await handOver(jo, sam);
    await handOver(alex, sam);
    expect(await owedTo(sam)).toBe('0.00');
  });

  test('keeps a payout that came after the parent looked', async () => {
    const { jo, sam } = await paidOut();
    await payOutMore(jo, sam);
    await handOver(jo, sam);
    expect(await owedTo(sam)).toBe('2.00');
  });

  test('keeps the currency from changing', async () => {
    const { jo } = await paidOut();
    expect(await outcomeOf(jo.send('updateHousehold', { currency: 'JPY' }))).toBe(
      'currencyToHandOver',
    );
  });

  test('goes when the payout is reversed', async () => {
    const { jo, sam } = await paidOut();
    await correct(jo, sam, { kind: 'payout' });
    expect(await owedTo(sam)).toBe('0.00');
  });

  test('is not lessened by reversing a payout that was handed over', async () => {
    const { jo, sam } = await paidOut();
    await handOver(jo, sam);
    await payOutMore(jo, sam);
    await correct(jo, sam, { refId: autoPayoutId('2027-02-06') });
    expect(await owedTo(sam)).toBe('2.00');
  });

  test.each([
    ['GBP', '4.00'],
    ['JPY', '0.00'],
  ])('of 4.00 in %s that format 1 would still show is %s in pounds', async (currency, owed) => {
    const { sam } = await format1Family(stage);
    const [entry] = await storedIn(sam, paths.ledger, { memberId: sam.id });
    const payout = {
      ...entry,
      id: 'payout',
      kind: 'payout',
      unit: 'money',
      amount: '-4.00',
      currency,
      refId: autoPayoutId(addDays(stage.today, -2)),
    };
    await writeAll(stage, paths.ledger(sam.householdId), [payout]);
    await stage.runJob('upgradeData');
    expect(await owedTo(sam)).toBe(owed);
  });
});
