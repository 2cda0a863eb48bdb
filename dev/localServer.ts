import { createServer, type ServerOptions } from '@yawstring/server/src/createServer.ts';
import getPort from 'get-port';
import { Inbox } from './inbox.ts';
import { databaseUrl } from './postgres.ts';

/** The real server on a free port of this machine, with its mail kept in an inbox. */
export async function startLocalServer(database: string, options: Partial<ServerOptions> = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const inbox = new Inbox();
  const server = await createServer({
    databaseUrl: databaseUrl(database),
    publicUrl: url,
    sendMail: inbox.receive,
    ...options,
  });
  await server.listen({ host: '127.0.0.1', port });
  return { url, inbox, server };
}
