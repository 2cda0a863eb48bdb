import { Readable } from 'node:stream';
import { idSchema } from '@yawstring/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { deleteAccount } from '../../application/deleteAccount.ts';
import { clubArchive, personalArchive } from '../../application/exports/archives.ts';
import {
  exportLogbookCsv,
  exportLogbookPdf,
  exportTrainingRecord,
} from '../../application/exports/memberFile.ts';
import { spend } from '../../application/limits.ts';
import type { Services } from '../../application/ports.ts';
import { openTo, type Api } from '../access.ts';
import { importRoutes } from './imports.ts';

const MEMBER_FILES = [
  [
    'logbook.csv',
    'text/csv; charset=utf-8',
    "A member's logbook, for a spreadsheet",
    exportLogbookCsv,
  ],
  ['logbook.pdf', 'application/pdf', "A member's logbook, to print and sign", exportLogbookPdf],
  ['training-record.pdf', 'application/pdf', "A student's training record", exportTrainingRecord],
] as const;

const attach = (reply: FastifyReply, name: string, type: string, content: unknown) =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content);

const attachZip = (reply: FastifyReply, name: string, bytes: AsyncIterable<Uint8Array>) =>
  attach(reply, name, 'application/zip', Readable.from(bytes, { objectMode: false }));

export async function fileRoutes(api: Api, services: Services): Promise<void> {
  await api.register(async (scope) => importRoutes(scope, services));

  const preHandler = ({ caller }: FastifyRequest) =>
    spend(services, { key: `exports by ${caller.user.id}`, times: 300, minutes: 60 });

  for (const [name, type, summary, make] of MEMBER_FILES)
    api.get(
      `/clubs/:clubId/members/:memberId/${name}`,
      {
        config: openTo('member'),
        preHandler,
        schema: { summary, params: z.object({ clubId: z.string(), memberId: idSchema }) },
      },
      async ({ clubCaller, params }, reply) =>
        attach(reply, name, type, await make(services, clubCaller.member, params.memberId)),
    );

  api.get(
    '/clubs/:clubId/archive.zip',
    { config: openTo('head'), preHandler, schema: { summary: 'The whole club, in open formats' } },
    async ({ clubCaller }, reply) =>
      attachZip(reply, 'archive.zip', await clubArchive(services, clubCaller)),
  );

  api.get(
    '/me/data.zip',
    { config: openTo('account'), preHandler, schema: { summary: "The account's own data" } },
    async ({ caller }, reply) =>
      attachZip(reply, 'data.zip', personalArchive(services, caller.user)),
  );

  api.delete(
    '/me',
    {
      config: openTo('account'),
      schema: {
        summary: 'Delete the account; its clubs keep the training record',
        querystring: z.object({
          erase_clubs: z
            .string()
            .default('')
            .describe('Comma-separated ids of clubs to erase, in which nobody else has an account'),
        }),
      },
    },
    async ({ caller, query }, reply) => {
      await deleteAccount(services, caller.user, query.erase_clubs.split(','));
      return reply.status(204).send();
    },
  );
}
