import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { afterThisTest } from '../afterThisTest';
import { listenOnLoopback } from '../loopbackServer';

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
  );
  // A sender keeps its connection open, which would keep Jest from exiting.
  server.on('session', (session) => afterThisTest(() => session.close()));
  return { connection: { port: await listenOnLoopback(server), ca: [certificate.cert] }, requests };
}
