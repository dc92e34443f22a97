import { generateKeyPairSync } from 'node:crypto';
import { range } from '../../domain/collections';
import { createApnsSender } from '../../functions/src/gateways/apns';
import { failingFast } from '../../functions/src/gateways/failFast';
import { createFcmSender } from '../../functions/src/gateways/fcm';
import { PushDeclined } from '../../functions/src/gateways/push';
import { jsonServer } from '../support/loopbackServer';
import { apnsServer } from '../support/outside/apnsServer';

const destination = { screen: 'today', householdId: 'home' } as const;
const notification = { title: 'Feed the cat', body: 'Due today', destination, tag: 'about-sam' };

describe('FCM', () => {
  async function sendThrough(status: number, errorCode?: string) {
    const { url, requests } = await jsonServer(() => [
      status,
      { error: { details: [{ errorCode }] } },
    ]);
    const sender = createFcmSender({
      projectUrl: `${url}/v1/projects/ours`,
      getAccessToken: async () => 'access',
    });
    return { delivery: await sender.send('device', notification), requests };
  }

  test('is called at our project with our access token', async () => {
    const { requests } = await sendThrough(200);
    expect(requests[0].path).toBe('/v1/projects/ours/messages:send');
    expect(requests[0].authorization).toBe('Bearer access');
  });

  test('is sent the text, the destination, the channel and the tag of the push to replace', async () => {
    const { requests } = await sendThrough(200);
    expect(JSON.parse(requests[0].body).message).toEqual({
      token: 'device',
      notification: { title: 'Feed the cat', body: 'Due today' },
      data: destination,
      android: {
        priority: 'HIGH',
        ttl: '600s',
        notification: { channel_id: 'family', tag: 'about-sam' },
      },
    });
  });

  test('reports a push that it took as sent', async () => {
    expect((await sendThrough(200)).delivery).toBe('sent');
  });

  test('reports a dead token', async () => {
    expect((await sendThrough(404, 'UNREGISTERED')).delivery).toBe('deadToken');
  });

  test.each([
    [429, 'QUOTA_EXCEEDED'],
    [503, 'UNAVAILABLE'],
    [404, undefined],
  ])('fails on %s without blaming the token', async (status, errorCode) => {
    await expect(sendThrough(status, errorCode)).rejects.toThrow(`FCM answered ${status}`);
  });
});

describe('APNs', () => {
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });

  async function sendThrough(status: number, reason?: string) {
    const { connection, requests } = await apnsServer(status, reason);
    const sender = createApnsSender('com.chorelark.app', {
      address: '127.0.0.1',
      ...connection,
      token: { key, keyId: 'key', teamId: 'team' },
    });
    return { delivery: await sender.send('abc123', notification).finally(sender.close), requests };
  }

  test('is sent the text with the destination where the app looks for it', async () => {
    expect((await sendThrough(200)).requests).toMatchObject([
      {
        headers: {
          ':path': '/3/device/abc123',
          'apns-topic': 'com.chorelark.app',
          'apns-push-type': 'alert',
        },
        body: { aps: { alert: { title: 'Feed the cat', body: 'Due today' } }, body: destination },
      },
    ]);
  });

  test('is sent the tag of the push to replace', async () => {
    const { requests } = await sendThrough(200);
    expect(requests[0].headers).toMatchObject({ 'apns-collapse-id': 'about-sam' });
  });

  test('reports a push that it took as sent', async () => {
    expect((await sendThrough(200)).delivery).toBe('sent');
  });

  test('reports a dead token', async () => {
    expect((await sendThrough(410, 'Unregistered')).delivery).toBe('deadToken');
  });

  test('tells a token that it declines from a service that is down', async () => {
    await expect(sendThrough(400, 'DeviceTokenNotForTopic')).rejects.toThrow(PushDeclined);
  });

  test.each([
    [429, 'TooManyRequests'],
    [503, 'ServiceUnavailable'],
  ])('fails on %s without blaming the token', async (status, reason) => {
    await expect(sendThrough(status, reason)).rejects.toThrow(`APNs answered ${status}`);
  });
});

describe('a service that keeps failing', () => {
  async function afterFailures(count: number) {
    const send = jest.fn().mockRejectedValue(new Error('Timed out'));
    const sender = failingFast({ send });
    async function reachingItOf(pushesAtOnce: number) {
      send.mockClear();
      await Promise.allSettled(range(pushesAtOnce).map(() => sender.send('device', notification)));
      return send.mock.calls.length;
    }
    await reachingItOf(count);
    return { send, reachingItOf };
  }

  test('is still sent every push after nine failures', async () => {
    const { reachingItOf } = await afterFailures(9);
    expect(await reachingItOf(5)).toBe(5);
  });

  test('is sent one push at a time after ten', async () => {
    const { reachingItOf } = await afterFailures(10);
    expect(await reachingItOf(5)).toBe(1);
  });

  test('is not taken to be down for turning away ten bad tokens', async () => {
    const { url, requests } = await jsonServer(() => [400, {}]);
    const sender = failingFast(
      createFcmSender({ projectUrl: url, getAccessToken: async () => '' }),
    );
    for (const count of [10, 5])
      await Promise.allSettled(range(count).map(() => sender.send('device', notification)));
    expect(requests).toHaveLength(15);
  });

  test('is sent every push again once it has taken one', async () => {
    const { send, reachingItOf } = await afterFailures(10);
    send.mockResolvedValue('sent');
    await reachingItOf(1);
    expect(await reachingItOf(5)).toBe(5);
  });
});
