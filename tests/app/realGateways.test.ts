import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { Person } from '../../dev/stage/person';
import { paths } from '../../domain/paths';
import { after, DAY } from '../../domain/time/durations';
import { matching } from '../../functions/src/database/documents';
import { purchasesPath } from '../../functions/src/premium/purchases';
import { recheckPurchase } from '../../functions/src/premium/recheckPurchases';
import type { Services } from '../../src/context/ServicesContext';
import { createDevicePush } from '../../src/services/devicePush';
import * as system from '../../src/services/platform';
import { createStoreBilling } from '../../src/services/storeBilling';
import { afterThisTest } from '../support/afterThisTest';
import { eventually } from '../support/eventually';
import { FIRST_LINE_OF_KEY, realGateways } from '../support/outside/realGateways';
import { StoreAccount } from '../support/outside/storeAccount';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';
import { productId } from '../support/storeAnswers';
import { householdOf, storedIn } from '../support/stored';

const stage = phoneStage();
let outside: Awaited<ReturnType<typeof realGateways>>;

async function deploy(changedSettings?: Record<string, string>) {
  outside = await realGateways(changedSettings);
  stage.server.gateways = outside.gateways;
}

beforeEach(() => deploy());

async function phoneOf(person: Person | null, services: Partial<Services> = {}) {
  const phone = await Phone.unboxed(stage);
  Object.assign(phone.services, services);
  if (person) await phone.signInAs(person);
  phone.openApp();
  if (person) await phone.see(/^Hi, /);
  await phone.loaded();
  return phone;
}

test.each([
  ['good settings', {}],
  ['a broken APNs key', { APNS_KEY: FIRST_LINE_OF_KEY }],
])('with %s, a person signs up with the code that came by SMTP', async (_name, changedSettings) => {
  await deploy(changedSettings);
  const email = `${randomUUID()}@example.com`;
  const phone = await phoneOf(null);
  await phone.press('I am new here');
  await phone.fill({ 'E-mail': email, Password: 'a good password' });
  await phone.press('Create account');
  await eventually(() => expect(outside.smtp.received).toMatchObject([{ to: [email] }]));
  await phone.fill({ Code: /code is (\d{6})/.exec(outside.smtp.received[0].message)![1] });
  await phone.press('Continue');
  await phone.see('Your households');
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => {
    const replaced = jest.replaceProperty(system, 'platform', platform);
    afterThisTest(() => replaced.restore());
  });

  async function ownerAtStore() {
    return {
      jo: await stage.createHome(),
      account: new StoreAccount(outside.subscriptions, stage),
    };
  }

  async function openPaywall(owner: Person, account: StoreAccount) {
    const phone = await phoneOf(owner, { billing: createStoreBilling(account) });
    await phone.press('Challenges', 'See Premium');
    return phone;
  }

  async function subscribe(phone: Phone, account: StoreAccount) {
    await phone.press('£3.99 a month', 'Subscribe');
    await phone.control('New challenge');
    await eventually(() => expect(account.unfinished).toEqual([]));
  }

  async function subscriber() {
    const { jo, account } = await ownerAtStore();
    const phone = await openPaywall(jo, account);
    await subscribe(phone, account);
    async function passDays(days: number) {
      stage.setTime(after(stage.now, days * DAY));
      const [purchase] = await stage.database.list(
        purchasesPath,
        matching({ householdId: jo.householdId }),
      );
      await recheckPurchase(stage.run, purchase);
      phone.wakeAt(stage.now.toISOString());
    }
    return { jo, account, phone, passDays };
  }

  const endOfPremium = async (owner: Person) =>
    (await householdOf(owner)).premiumUntil?.toISOString();

  test('buying gives Premium until the store’s date', async () => {
    const { jo, account } = await subscriber();
    expect(await endOfPremium(jo)).toBe(account.subscription.until);
  });

  test('a renewal keeps Premium for another month', async () => {
    const { jo, account, phone, passDays } = await subscriber();
    account.subscription.until = after(stage.now, 60 * DAY).toISOString();
    await passDays(31);
    expect(await endOfPremium(jo)).toBe(account.subscription.until);
    await phone.control('New challenge');
  });

  test('after a lapse Premium is locked, and can be bought again', async () => {
    const { jo, account, phone, passDays } = await subscriber();
    account.subscription.state = 'expired';
    await passDays(31);
    await phone.press('See Premium');
    await subscribe(phone, account);
    expect(await endOfPremium(jo)).toBe(after(stage.now, 30 * DAY).toISOString());
  });

  test('a refund locks Premium before the month is over', async () => {
    const { jo, account, phone, passDays } = await subscriber();
    account.subscription.state = 'refunded';
    await passDays(2);
    await phone.control('See Premium');
    expect(await endOfPremium(jo)).toBe(stage.now.toISOString());
  });

  test('Restore brings a subscription to the household that replaced a deleted one', async () => {
    const { jo, account } = await ownerAtStore();
    await account.finish((await account.purchase(productId, randomUUID())).receipt);
    const phone = await openPaywall(jo, account);
    await phone.press('Restore purchase');
    await phone.control('New challenge');
    expect(await endOfPremium(jo)).toBe(account.subscription.until);
  });

  test.each(['this', 'a former'])(
    'an ended transaction of %s household does not block buying',
    async (whose) => {
      const { jo, account } = await ownerAtStore();
      await account.purchase(productId, whose === 'this' ? jo.householdId : randomUUID());
      account.subscription.state = 'expired';
      const phone = await openPaywall(jo, account);
      await eventually(() => expect(account.unfinished).toEqual([]));
      await subscribe(phone, account);
      expect(await endOfPremium(jo)).toBe(account.subscription.until);
    },
  );

  /** The part of the payload for a token that expo-notifications hands to the app as its data. */
  function dataPushedTo(token: string) {
    if (platform === 'android') {
      const messages = outside.fcm.requests.map(({ body }) => JSON.parse(body).message);
      return messages.find((message) => message.token === token).data;
    }
    const { body: payload } = outside.apns.requests.find(
      ({ headers }) => headers[':path'] === `/3/device/${token}`,
    )!;
    return (payload as { body: object }).body;
  }

  test('a child’s tick is pushed to a parent, whose tap on it opens the chore', async () => {
    const { jo, sam } = await parentAndChild(stage);
    await jo.saveChore([sam], { notes: 'Half a tin', requiresApproval: true });
    const token = randomUUID();
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockResolvedValue({ type: platform, data: token });
    const phone = await phoneOf(jo, { push: createDevicePush() });
    await eventually(async () => expect(await storedIn(jo, paths.deviceTokens)).toHaveLength(1));

    await (await phoneOf(sam)).press('Feed the cat, for Sam');
    const data = await eventually(() => dataPushedTo(token));
    expect(phone.shows('Half a tin')).toBe(false);
    const [tap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
    tap({ notification: { request: { content: { data } } } } as never);
    await phone.see('Half a tin');
  });
});
