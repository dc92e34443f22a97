import type { CallableFunction, CallableRequest, HttpsError } from 'firebase-functions/https';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Stage } from '../../../dev/stage/stage';
import { createFunctions } from '../../../functions/src/createFunctions';
import { listenOnLoopback } from '../loopbackServer';

/** Answers a phone's calls with the stage's gateways, as the emulator has only the stand-ins. */
export function serveCallables(stage: Stage) {
  const functions: Record<string, unknown> = createFunctions(() => stage.server);
  const server = createServer(async (request, response) => {
    const callable = functions[request.url!.split('/').at(-1)!] as CallableFunction<
      unknown,
      Promise<unknown>
    >;
    const { data } = (await json(request)) as { data: unknown };
    const idToken = request.headers.authorization?.replace('Bearer ', '');
    const token = idToken && (await stage.server.auth.verifyIdToken(idToken));
    const call = {
      data,
      auth: token && { uid: token.uid, token },
      rawRequest: { header: (name: string) => request.headers[name] },
    };
    const { status, body } = await callable.run(call as CallableRequest).then(
      (result = null) => ({ status: 200, body: { result } }),
      (error: HttpsError) => ({ status: error.httpErrorCode.status, body: { error } }),
    );
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  });
  return listenOnLoopback(server);
}
