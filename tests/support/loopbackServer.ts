import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { text } from 'node:stream/consumers';

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Stands for a JSON API, and records what it is asked. */
export async function jsonServer(answer: (path: string) => [status: number, body?: object]) {
  const requests: { method?: string; path: string; authorization?: string; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const { method, url: path = '', headers } = request;
    requests.push({
      method,
      path,
      authorization: headers.authorization,
      body: await text(request),
    });
    const [status, body = {}] = answer(path);
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  });
  return { url: `http://127.0.0.1:${await listenOnLoopback(server)}`, requests };
}
