import type { CallableFunction, CallableRequest, HttpsError } from 'firebase-functions/https';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Stage } from '../../../dev/stage/stage';
import { createFunctions } from '../../../functions/src/createFunctions';
import { afterThisTest } from '../afterThisTest';
import { listenOnLoopback } from '../loopbackServer';

/** The Auth emulator does not sign its tokens. */
function callerOf({ headers }: IncomingMessage) {
  const claims = headers.authorization?.split('.')[1];
  const token = claims && JSON.parse(Buffer.from(claims, 'base64url').toString());
  return token && { uid: token.sub, token };
}

/** Answers a phone's calls with the stage's own project and gateways, and returns the port. */
export function serveCallables(stage: Stage) {
  const functions: Record<string, unknown> = createFunctions(() => stage.server);

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const callable = functions[request.url!.split('/').at(-1)!] as CallableFunction<
      unknown,
      Promise<unknown>
    >;
    const call = {
      ...((await json(request)) as { data: unknown }),
      auth: callerOf(request),
      rawRequest: { header: (name: string) => request.headers[name] },
    };
    const { status, body } = await callable.run(call as CallableRequest).then(
      (result = null) => ({ status: 200, body: { result } }),
      (error: HttpsError) => ({ status: error.httpErrorCode.status, body: { error } }),
    );
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  }

  const calls: Promise<unknown>[] = [];
  const server = createServer((request, response) => {
    calls.push(answer(request, response).catch(() => response.writeHead(500).end()));
  });
  afterThisTest(() => {
    server.close();
    return Promise.all(calls);
  });
  return listenOnLoopback(server);
}
