import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { listenOnFreePort, LOOPBACK_HOST } from './loopback';
import { WEB_DIRECTORY } from './paths';

/** An empty page on the app's origin: the app is not running there, but its storage is reachable. */
export const CLOSED_APP_PATH = '/closed-app';

export async function startWebServer() {
  const serveFile = serveStatic(WEB_DIRECTORY);
  const server = createServer((request, response) =>
    serveFile(request, response, () => {
      response.setHeader('Content-Type', 'text/html');
      if (request.url === CLOSED_APP_PATH) response.end('<link rel="icon" href="data:,">');
      else createReadStream(path.join(WEB_DIRECTORY, 'index.html')).pipe(response);
    }),
  );
  const port = await listenOnFreePort(server);
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => void server.close() };
}
