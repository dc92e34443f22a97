import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { fakeReceipt } from '../../dev/fakeReceipt';
import { isPremium } from '../../domain/family/household';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { createAppStore } from '../../functions/src/gateways/appStore';
import { createPlayStore } from '../../functions/src/gateways/playStore';
import { verifyPurchase } from '../../functions/src/premium/verifyPurchase';
import { jsonServer } from '../support/loopbackServer';
import { outcomeOf } from '../support/outcomes';
import { privateStage } from '../support/scenes';
import { captureServerLog } from '../support/serverLog';
import { APP_ID, appleAnswer, googleAnswer, productId, type Truth } from '../support/storeAnswers';
import { householdOf } from '../support/stored';

const stage = privateStage();
const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function pointStoresAt(url: string) {
  const privateKey = keys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  stage.server.gateways.stores = {
    ios: createAppStore({
      productionUrl: url,
      sandboxUrl: `${url}/sandbox`,
      appId: APP_ID,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey,
    }),
    android: createPlayStore({ url, appId: APP_ID, getAccessToken: async () => 'access' }),
  };
}

async function ownerAtStore(platform: 'ios' | 'android') {
  const jo = await stage.createHome();
  const truth: Truth = {
    state: 'active',
    until: '2027-03-01T09:00:00Z',
    householdId: jo.householdId,
  };
  const { url, requests } = await jsonServer(() =>
    (platform === 'ios' ? appleAnswer : googleAnswer)(truth),
  );
  pointStoresAt(url);
  return {
    jo,
    truth,
    requests,
    claim: (owner = jo) => outcomeOf(owner.call(verifyPurchase, { platform, receipt: '1000' })),
    /** Runs the job at a time when the store says this, and returns the end of premium. */
    async recheck(time: string, news: Partial<Truth>) {
      Object.assign(truth, news);
      stage.setTime(time);
      await stage.runJob('recheckPurchases');
      return (await householdOf(jo)).premiumUntil?.toISOString().slice(0, 16);
    },
  };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  async function subscriber() {
    const scene = await ownerAtStore(platform);
    await scene.claim();
    return scene;
  }

  test('an active subscription gives premium until the store’s date', async () => {
    const { jo } = await subscriber();
    expect((await householdOf(jo)).premiumUntil).toEqual(new Date('2027-03-01T09:00Z'));
  });

  test.each([
    ['expired', 'purchaseEnded'],
    ['refunded', 'purchaseEnded'],
    ['otherApp', 'purchaseUnknown'],
    ['down', 'storeUnavailable'],
  ] as const)('a claim that the store answers with “%s” gives nothing', async (state, reason) => {
    const { jo, truth, claim } = await ownerAtStore(platform);
    captureServerLog();
    truth.state = state;
    expect(await claim()).toBe(reason);
    expect((await householdOf(jo)).premiumUntil).toBeNull();
  });

  test.each([
    [
      'a renewal extends it',
      '2027-03-01T08:30Z',
      { until: '2027-04-01T09:00Z' },
      '2027-04-01T09:00',
    ],
    [
      'a grace period keeps it',
      '2027-03-01T09:30Z',
      { state: 'grace', until: '2027-03-17T09:00Z' },
      '2027-03-17T09:00',
    ],
    [
      'a cancellation lets it run out',
      '2027-03-01T08:30Z',
      { state: 'cancelled' },
      '2027-03-01T09:00',
    ],
    ['an expiry ends it', '2027-03-02T09:00Z', { state: 'expired' }, '2027-03-01T09:00'],
    ['a refund ends it early', '2027-02-03T09:00Z', { state: 'refunded' }, '2027-02-03T09:00'],
    ['an outage takes nothing away', '2027-02-03T09:00Z', { state: 'down' }, '2027-03-01T09:00'],
    [
      'an outage at renewal holds it open',
      '2027-03-01T09:30Z',
      { state: 'down' },
      '2027-03-01T11:30',
    ],
  ] as const)('with the app closed, %s', async (_name, time, news, premiumUntil) => {
    const { recheck } = await subscriber();
    captureServerLog();
    expect(await recheck(time, news)).toBe(premiumUntil);
  });

  test('another household’s purchase is refused, even before its buyer has claimed it', async () => {
    const { claim } = await ownerAtStore(platform);
    expect(await claim(await stage.createHome())).toBe('purchaseElsewhere');
  });

  test('a subscription whose household is gone moves to one other', async () => {
    const { jo, claim } = await subscriber();
    await jo.call(deleteAccount, { householdIdsToDelete: [jo.householdId] });
    expect(await claim(await stage.createHome())).toBe('done');
    expect(await claim(await stage.createHome())).toBe('purchaseElsewhere');
  });

  test('a subscription that is bought anew for another household serves that one alone', async () => {
    const { jo, truth, claim } = await subscriber();
    const atCabin = await jo.createHome();
    truth.householdId = atCabin.householdId;
    await claim(atCabin);
    expect(isPremium(await householdOf(jo), stage.now)).toBe(false);
    expect(isPremium(await householdOf(atCabin), stage.now)).toBe(true);
  });

  test('a co-parent cannot claim a purchase', async () => {
    const { jo, claim } = await ownerAtStore(platform);
    expect(await claim(await jo.invite('parent', 'Alex'))).toBe('ownerOnly');
  });

  test('a fake receipt is just one that the store does not know', async () => {
    const jo = await stage.createHome();
    pointStoresAt((await jsonServer(() => [404])).url);
    const receipt = fakeReceipt({
      planId: productId,
      householdId: jo.householdId,
      boughtAt: stage.now,
    });
    expect(await outcomeOf(jo.call(verifyPurchase, { platform, receipt }))).toBe('purchaseUnknown');
  });
});

test('Apple is asked about the receipt’s subscription', async () => {
  const { claim, requests } = await ownerAtStore('ios');
  await claim();
  expect(requests[0].path).toBe('/inApps/v1/subscriptions/1000');
});

test('Apple is asked with a token signed by our key', async () => {
  const { claim, requests } = await ownerAtStore('ios');
  await claim();
  const { payload } = await jwtVerify(
    requests[0].authorization!.replace('Bearer ', ''),
    keys.publicKey,
  );
  expect(payload).toMatchObject({ iss: 'issuer', aud: 'appstoreconnect-v1', bid: APP_ID });
});

test('a purchase by App Review is found in the sandbox', async () => {
  const { claim, truth } = await ownerAtStore('ios');
  pointStoresAt(
    (await jsonServer((path) => (path.startsWith('/sandbox') ? appleAnswer(truth) : [404]))).url,
  );
  expect(await claim()).toBe('done');
});

test('Google is told that the purchase was delivered', async () => {
  const { claim, requests } = await ownerAtStore('android');
  await claim();
  const purchases = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
  expect(requests).toMatchObject([
    {
      method: 'GET',
      path: `${purchases}/subscriptionsv2/tokens/1000`,
      authorization: 'Bearer access',
    },
    { method: 'POST', path: `${purchases}/subscriptions/${productId}/tokens/1000:acknowledge` },
  ]);
});
