import type { HttpsFunction } from 'firebase-functions/https';
import type { Run } from '../core/scope';
import { digestOf } from '../core/secrets';
import { renderFeed } from './renderFeed';

export async function serveFeed(
  run: Run,
  ...[request, response]: Parameters<HttpsFunction>
): Promise<void> {
  const feed = await renderFeed(run, request.path);
  response.set('Cache-Control', 'private, no-cache');
  if (feed === null) {
    response.sendStatus(404);
    return;
  }

  // The tag is weak, as it leaves out the time of the fetch.
  const tag = `"${digestOf(feed.replace(/\r\nDTSTAMP:\w+/g, ''))}"`;
  response.set('ETag', `W/${tag}`);
  // Express would not compare tags for a client that says `no-cache`, as `fetch` does.
  if (request.get('If-None-Match')?.includes(tag)) response.status(304).end();
  else response.type('text/calendar').send(feed);
}
