import { fileURLToPath } from 'node:url';
import { createServer } from './createServer.ts';
import { smtpMailer } from './infrastructure/smtpMailer.ts';
import { weatherStation } from './infrastructure/weatherStation.ts';
import { whisperServer } from './infrastructure/whisperServer.ts';
import { readSettings } from './settings.ts';

try {
  const settings = readSettings(process.env);
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    log: { level: settings.LOG_LEVEL },
    browserBuild: fileURLToPath(new URL('../../app/dist', import.meta.url)),
    sendMail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    readWeatherStation: settings.WEATHER_URL ? weatherStation(settings.WEATHER_URL) : undefined,
    transcribe: settings.SPEECH_URL ? whisperServer(settings.SPEECH_URL) : undefined,
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  console.error(`Yawstring cannot start: ${(error as Error).message}`);
  process.exit(1);
}
