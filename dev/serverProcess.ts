import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import getPort from 'get-port';
import { databaseUrl } from './postgres.ts';

/** A server as its own process on a free port: the production entry, unless another is named. */
export async function launchServer(
  database: string,
  settings: Record<string, string>,
  entry = 'server/src/main.ts',
) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl(database),
    PUBLIC_URL: url,
    MAIL_FROM: 'club@club.example',
    HOST: '127.0.0.1',
    PORT: String(port),
    LOG_LEVEL: 'info',
    ...settings,
  };
  const child = spawn(process.execPath, ['--max-old-space-size=1024', '--import', 'tsx', entry], {
    env,
  });
  const server = {
    url,
    child,
    output: '',
    ended: once(child, 'close'),
    async ready(): Promise<void> {
      while (!(await fetch(`${url}/health`).catch(() => undefined))) {
        if (child.exitCode !== null) throw new Error(`The server ended: ${server.output}`);
        await pause(100);
      }
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (server.output += text));
  return server;
}
