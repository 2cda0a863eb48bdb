import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../application/refusal.ts';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

/** Serves the app's files, and the app itself at any address that is no file and no route. */
export async function serveBrowserBuild(
  server: FastifyInstance,
  root: string | undefined,
): Promise<void> {
  const built = root !== undefined && existsSync(join(root, 'index.html'));
  if (built) {
    await server.register(serveFiles, {
      root,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  } else if (root) {
    server.log.warn('There is no browser build to serve. Run "npm run build".');
  }

  server.setNotFoundHandler((request, reply) => {
    if (built && request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new Refusal('missing', 'not_found', 'There is nothing at this address.');
  });
}
