import proxyAddress from '@fastify/proxy-addr';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

/** Parses `list` as Fastify does for `trustProxy`, whose own error does not name the setting. */
function isValidProxyList(list: string): boolean {
  try {
    proxyAddress.compile(list.split(',').map((entry) => entry.trim()));
    return true;
  } catch {
    return false;
  }
}

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@localhost/yawstring'),
  PUBLIC_URL: address(/^https?$/, 'https://training.example.org')
    .transform((text) => new URL(text))
    .refine(
      (url) => url.pathname === '/',
      'must have no path: give Yawstring a host name of its own',
    )
    .transform((url) => url.origin),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string('must be set to a sender address').includes('@', 'must be a sender address'),
  WEATHER_URL: address(/^https?$/, 'http://station.example.org/metar.txt').optional(),
  SPEECH_URL: address(/^https?$/, 'http://127.0.0.1:8178').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .refine(isValidProxyList, 'must be IP addresses or ranges, such as 10.0.0.5,172.16.0.0/12')
    .default('loopback'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});

export function readSettings(environment: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const settings = settingsSchema.safeParse(given);
  if (settings.success) return settings.data;
  throw new Error(
    settings.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
  );
}
