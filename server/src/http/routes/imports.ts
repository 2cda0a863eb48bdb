import { idSchema } from '@yawstring/contract';
import { importRequestSchema, importUploadQuerySchema } from '@yawstring/contract/imports';
import { LARGEST_LIST_BYTES } from '@yawstring/domain/flightLists/limits';
import { z } from 'zod';
import { previewImport, uploadList } from '../../application/imports/preview.ts';
import { saveImport, undoImport } from '../../application/imports/saving.ts';
import type { Services } from '../../application/ports.ts';
import { Refusal } from '../../application/refusal.ts';
import { selectImportRecords } from '../../infrastructure/postgres/imports.ts';
import { openTo, type Api } from '../access.ts';

const FILE_TYPE = 'application/octet-stream';
const LARGEST_ANSWERS_BYTES = 1024 * 1024;

export function importRoutes(api: Api, services: Services): void {
  const config = openTo('head');
  const path = '/clubs/:clubId/imports/:importId';
  const params = z.object({ clubId: z.string(), importId: idSchema });
  const answered = (summary: string) => ({
    config,
    bodyLimit: LARGEST_ANSWERS_BYTES,
    schema: { summary, params, body: importRequestSchema },
  });

  api.addContentTypeParser(FILE_TYPE, { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  api.get(
    '/clubs/:clubId/imports',
    { config, logLevel: 'warn', schema: { summary: 'The latest imports, and their progress' } },
    async ({ clubCaller }) => ({
      imports: await selectImportRecords(services.database, clubCaller.member.club_id),
    }),
  );

  api.put(
    path,
    {
      config,
      bodyLimit: LARGEST_LIST_BYTES,
      schema: {
        summary: `Upload a flight list, as ${FILE_TYPE}`,
        params,
        querystring: importUploadQuerySchema,
      },
    },
    async ({ clubCaller, params, query, body: bytes }, reply) => {
      if (!Buffer.isBuffer(bytes))
        throw new Refusal('invalid', 'invalid', `Send the file as ${FILE_TYPE}.`);
      await uploadList(services, clubCaller.member, params.importId, { name: query.name, bytes });
      return reply.status(204).send();
    },
  );

  api.post(
    `${path}/preview`,
    answered('What importing the list would do, and what must be asked first'),
    ({ clubCaller, params, body }) =>
      previewImport(services, clubCaller.member, params.importId, body.answers),
  );

  api.post(`${path}/save`, answered('Import the list'), ({ clubCaller, params, body }) =>
    saveImport(services, clubCaller.member, params.importId, body.answers),
  );

  api.delete(
    path,
    { config, schema: { summary: 'Undo an import', params } },
    ({ clubCaller, params }) => undoImport(services, clubCaller.member, params.importId),
  );
}
