import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@yawstring/contract';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Ports, Services } from './application/ports.ts';
import { guardRoutes } from './http/access.ts';
import { serveBrowserBuild } from './http/browserBuild.ts';
import { answerError } from './http/errors.ts';
import { accountRoutes } from './http/routes/accounts.ts';
import { clubRoutes } from './http/routes/clubs.ts';
import { dictationRoutes } from './http/routes/dictation.ts';
import { fileRoutes } from './http/routes/files.ts';
import { historyRoutes } from './http/routes/history.ts';
import { describeApi, serviceRoutes } from './http/routes/service.ts';
import { statsRoutes } from './http/routes/stats.ts';
import { syncRoutes } from './http/routes/sync.ts';
import { trackRoutes } from './http/routes/tracks.ts';
import { weatherRoutes } from './http/routes/weather.ts';
import { addSecurityHeaders } from './http/securityHeaders.ts';
import { openDatabase } from './infrastructure/postgres/database.ts';

export interface ServerOptions extends Ports {
  databaseUrl: string;
  /** Where people open the app; mailed links point there. */
  publicUrl: string;
  /** The folder of the exported browser build, when this server is to serve it. */
  browserBuild?: string;
  trustedProxies?: string;
  log?: { level: string; stream?: { write(line: string): void } };
}

const ROUTES = [
  serviceRoutes,
  accountRoutes,
  clubRoutes,
  syncRoutes,
  historyRoutes,
  weatherRoutes,
  statsRoutes,
  dictationRoutes,
  trackRoutes,
  fileRoutes,
];

const USUAL_BODY_BYTES = 16 * 1024;
/** Where an address can hold a sign-in token or an invite code. */
const SECRET_PART = /\?.*|(?<=\/invites\/).*/;

/** The one place where the server is wired. Production, development and tests all call it. */
export async function createServer({
  databaseUrl,
  browserBuild,
  trustedProxies,
  log,
  ...rest
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: USUAL_BODY_BYTES,
    requestTimeout: 300_000,
    // Refusing the body would let one odd key hold up every other item of a push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: answerError,
    trustProxy: trustedProxies,
    logger: log && {
      ...log,
      serializers: {
        req: ({ method, url, ip }: FastifyRequest) => ({
          method,
          url: url.replace(SECRET_PART, ''),
          ip,
        }),
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  const database = await openDatabase(databaseUrl, (error) =>
    server.log.warn(`Lost a database connection: ${error.message}`),
  );
  server.addHook('onClose', () => database.end());
  const services: Services = { ...rest, database };

  server.setValidatorCompiler(validatorCompiler);
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, Date.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A shutdown would otherwise wait for this connection to time out.
    if (!server.server.listening) reply.header('connection', 'close');
    done();
  });
  await addSecurityHeaders(server, services.publicUrl);
  await server.register(cors, {
    origin: services.publicUrl,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: 8 * 1024,
    globalDecompression: false,
  });
  await describeApi(server);
  server.setErrorHandler(answerError);

  await server.register(async (api) => {
    guardRoutes(api, services);
    for (const addRoutes of ROUTES)
      await addRoutes(api.withTypeProvider<ZodTypeProvider>(), services);
  });
  await serveBrowserBuild(server, browserBuild);
  return server;
}
