import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

/** The build puts a hash of the content in these names, so they never change. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves a browser build on loopback. Rejects if the port cannot be had. */
export async function serve(folder: string, port: number): Promise<Server> {
  const files = sirv(folder, {
    // Looks at the disk for each request, so a rebuild needs no restart.
    dev: true,
    etag: true,
    gzip: true,
    single: true,
    // A missing part gets 404. The page in its place would be cached for good under the part's name.
    ignores: ['^/(_expo|assets)/'],
    setHeaders(response, path) {
      response.setHeader('X-Content-Type-Options', 'nosniff');
      if (FINGERPRINTED.test(path)) {
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
      }
    },
  });
  const server = createServer(files).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
