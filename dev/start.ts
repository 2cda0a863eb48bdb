import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createServer } from '@yawstring/server/src/createServer.ts';
import { smtpMailer } from '@yawstring/server/src/infrastructure/smtpMailer.ts';
import { weatherStation } from '@yawstring/server/src/infrastructure/weatherStation.ts';
import { whisperServer } from '@yawstring/server/src/infrastructure/whisperServer.ts';
import getPort, { portNumbers } from 'get-port';
import { fixedWeather } from './fixedWeather.ts';
import { Inbox } from './inbox.ts';
import { startLocalServer } from './localServer.ts';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins.ts';
import {
  createDatabase,
  databaseExists,
  databaseUrl,
  dropDatabase,
  renameDatabase,
} from './postgres.ts';
import { loadSampleClub } from './sampleClub/loadSampleClub.ts';
import { sampleSpeech } from './sampleSpeech.ts';

const DATABASE = 'yawstring_dev';

/** The database gets its name only when it is whole, so an interrupted first start is simply redone. */
async function createSampleDatabase(): Promise<void> {
  console.log('Loading the sample club…');
  const unfinished = `${DATABASE}_loading`;
  await dropDatabase(unfinished);
  await createDatabase(unfinished);
  const site = await startLocalServer(unfinished);
  await loadSampleClub(site).finally(() => site.server.close());
  await renameDatabase(unfinished, DATABASE);
}

async function start(): Promise<void> {
  if (process.argv.includes('--fresh')) await dropDatabase(DATABASE);
  if (!(await databaseExists(DATABASE))) await createSampleDatabase();

  const apiPort = Number(process.env.PORT) || (await getPort({ port: portNumbers(3000, 3020) }));
  const appPort = await getPort({ port: portNumbers(8081, 8100) });
  const inbox = new Inbox(({ to, link, code }) =>
    console.log(`\nMail to ${to}\n  ${link}\n  Code: ${code}\n`),
  );
  const server = await createServer({
    databaseUrl: databaseUrl(DATABASE),
    publicUrl: `http://localhost:${appPort}`,
    log: { level: 'warn' },
    sendMail: smtpMailer((await inbox.listen()).smtpUrl, 'Yawstring <dev@yawstring.example>'),
    readWeatherStation: process.env.WEATHER_URL
      ? weatherStation(process.env.WEATHER_URL)
      : fixedWeather,
    transcribe: process.env.SPEECH_URL ? whisperServer(process.env.SPEECH_URL) : sampleSpeech,
  });
  await server.listen({ host: process.env.HOST ?? 'localhost', port: apiPort });

  const expo = spawn(
    process.execPath,
    [
      fileURLToPath(import.meta.resolve('expo/bin/cli')),
      'start',
      '--web',
      '--localhost',
      '--port',
      String(appPort),
    ],
    {
      cwd: import.meta.dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: `http://localhost:${apiPort}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  console.log(`\nYawstring: http://localhost:${appPort}   (API: http://localhost:${apiPort})`);
  console.log(
    `Sign in with the password "${SAMPLE_PASSWORD}", or by mail: links are printed here.`,
  );
  for (const [role, { email }] of Object.entries(SAMPLE_LOGINS))
    console.log(`  ${email.padEnd(22)}${role}`);
  console.log();
}

await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
