import swagger from '@fastify/swagger';
import { recordSchemas } from '@yawstring/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../../application/ports.ts';
import { Refusal } from '../../application/refusal.ts';
import { openTo, type Api } from '../access.ts';

const buildRecordJsonSchemas = (): Record<string, object> =>
  Object.fromEntries(
    Object.entries(recordSchemas).map(([table, schema]) => [table, z.toJSONSchema(schema)]),
  );

export async function describeApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Yawstring', version: '1' },
      components: {
        schemas: buildRecordJsonSchemas(),
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access;
      return {
        url,
        schema: {
          ...schema,
          description: `Open to: ${access}`,
          security: access === 'anyone' ? [] : [{ token: [] }],
        },
      };
    },
  });
}

export function serviceRoutes(api: Api, { database }: Services): void {
  const config = openTo('anyone');

  api.get(
    '/health',
    { config, logLevel: 'warn', schema: { summary: 'Answers 200 while the database does' } },
    async () => {
      await database.query('select').catch((cause: unknown) => {
        throw new Refusal('unavailable', 'database_down', 'The database does not answer.', {
          cause,
        });
      });
      return { status: 'ok' };
    },
  );

  api.get('/openapi.json', { config, schema: { summary: 'This description' } }, async () =>
    api.swagger(),
  );
}
