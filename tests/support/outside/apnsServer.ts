import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { listenOnLoopback } from '../loopbackServer';

const sessions: Http2Session[] = [];

// A sender keeps its connection open, which would keep Jest from exiting.
afterEach(() => sessions.splice(0).forEach((session) => session.close()));

export async function apnsServer(status = 200, reason?: string) {
  const certificate = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
  const server = createSecureServer(
    { key: certificate.private, cert: certificate.cert },
    async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request) });
      response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
    },
  ).on('session', (session) => sessions.push(session));
  return { connection: { port: await listenOnLoopback(server), ca: [certificate.cert] }, requests };
}
