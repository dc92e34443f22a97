import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { createApnsSender } from '../../functions/src/gateways/apns';
import { createFcmSender } from '../../functions/src/gateways/fcm';
import { jsonServer, listenOnLoopback } from '../support/loopbackServer';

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
    const certificate = await generate([{ name: 'commonName', value: 'localhost' }], {
      keyType: 'ec',
      algorithm: 'sha256',
    });
    const requests: { headers: object; body: unknown }[] = [];
    const server = createSecureServer(
      { key: certificate.private, cert: certificate.cert },
      async (request, response) => {
        requests.push({ headers: request.headers, body: await json(request) });
        response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
      },
    );
    const port = await listenOnLoopback(server);
    const sender = createApnsSender('com.chorelark.app', {
      address: '127.0.0.1',
      port,
      rejectUnauthorized: false,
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

  test.each([
    [429, 'TooManyRequests'],
    [503, 'ServiceUnavailable'],
  ])('fails on %s without blaming the token', async (status, reason) => {
    await expect(sendThrough(status, reason)).rejects.toThrow(`APNs answered ${status}`);
  });
});
