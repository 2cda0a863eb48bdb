import { idSchema } from '@yawstring/contract';
import {
  LARGEST_TRACK_BYTES,
  MOST_TRACK_POINTS,
  trackSchema,
  type Track,
} from '@yawstring/contract/tracks';
import { z } from 'zod';
import type { Services } from '../../application/ports.ts';
import { Refusal } from '../../application/refusal.ts';
import { gzippedTrack, storeTrack, unpackTrack } from '../../application/tracks.ts';
import { openTo, type Api } from '../access.ts';

const tooLarge = () =>
  new Refusal(
    'too_large',
    'too_large',
    `A track holds at most ${MOST_TRACK_POINTS} points and ${LARGEST_TRACK_BYTES / 2 ** 20} MB of JSON.`,
  );

const readGzippedBody = (_request: unknown, body: Buffer) =>
  unpackTrack(body).catch((error: unknown) => {
    throw error instanceof RangeError
      ? tooLarge()
      : new Refusal('invalid', 'invalid', 'The body is not gzipped JSON.');
  });

export async function trackRoutes(parent: Api, services: Services): Promise<void> {
  const config = openTo('account');
  const params = z.object({ flightId: idSchema });

  // In a scope of their own, so that no other route unpacks a body.
  await parent.register(async (api: Api) => {
    api.addContentTypeParser('application/gzip', { parseAs: 'buffer' }, readGzippedBody);

    api.put(
      '/flights/:flightId/track',
      {
        config,
        bodyLimit: LARGEST_TRACK_BYTES,
        schema: {
          summary: "Store a flight's track, sent as JSON or as application/gzip",
          params,
          body: trackSchema,
        },
        // Counted first: the schema would list a fault for each of a million empty points.
        async preValidation({ body }) {
          const count = (body as Partial<Track> | null)?.points?.length ?? 0;
          if (count > MOST_TRACK_POINTS) throw tooLarge();
        },
      },
      ({ caller, params, body }) => storeTrack(services, caller.user, params.flightId, body),
    );

    api.get(
      '/flights/:flightId/track',
      { config, compress: false, schema: { summary: "A flight's track", params } },
      async ({ caller, params, headers }, reply) => {
        const gzipped = await gzippedTrack(services, caller.user, params.flightId);
        return headers['accept-encoding']?.includes('gzip')
          ? reply.type('application/json').header('content-encoding', 'gzip').send(gzipped)
          : unpackTrack(gzipped);
      },
    );
  });
}
