import multipart from '@fastify/multipart';
import { dictationRequestSchema, type DictationStatus } from '@yawstring/contract/dictation';
import type { FastifyError, FastifyRequest } from 'fastify';
import { admitDictation, takeDictation } from '../../application/dictation.ts';
import type { Services } from '../../application/ports.ts';
import { Refusal } from '../../application/refusal.ts';
import { openTo, type Api } from '../access.ts';

/** Holds three minutes even as plain 16 kHz WAV. The app's own take about 1 MB. */
const LARGEST_AUDIO_MB = 6;
const limits = { fileSize: LARGEST_AUDIO_MB * 1024 * 1024, files: 1, fields: 8, fieldSize: 200 };

async function readForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) return;
  const parts: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits }))
      parts.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
  } catch (error) {
    throw (error as FastifyError).statusCode === 413
      ? new Refusal(
          'too_large',
          'too_large',
          `Send one recording of at most ${LARGEST_AUDIO_MB} MB.`,
        )
      : new Refusal('invalid', 'invalid', 'The form is incomplete or malformed.');
  }
  request.body = Object.fromEntries(parts);
}

export async function dictationRoutes(api: Api, services: Services): Promise<void> {
  api.get(
    '/clubs/:clubId/dictation',
    { config: openTo('instructor'), schema: { summary: 'Whether a speech server is set up' } },
    async (): Promise<DictationStatus> => ({ available: !!services.transcribe }),
  );

  // In a scope of its own, so that no other route takes forms.
  await api.register(async (scope: Api) => {
    await scope.register(multipart);
    scope.post(
      '/dictation',
      {
        config: openTo('account'),
        schema: {
          summary: "An instructor's recording as a raw transcript and a tidy comment",
          consumes: ['multipart/form-data'],
          body: dictationRequestSchema,
        },
        onRequest: async ({ caller, ip }) => admitDictation(services, caller, ip),
        preValidation: readForm,
      },
      ({ caller, body }, reply) => {
        // The engine takes one recording at a time, so it should drop one that nobody waits for.
        const hangUp = new AbortController();
        reply.raw.once('close', () => hangUp.abort());
        return takeDictation(services, caller, body, hangUp.signal);
      },
    );
  });
}
