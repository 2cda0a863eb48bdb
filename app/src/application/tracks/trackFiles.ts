import type { Flight } from '@yawstring/contract';
import type { Track } from '@yawstring/contract/tracks';
import { trackPathOf } from '@yawstring/domain';
import { trackOf, type TrackPoint } from '@yawstring/domain/tracks/track';
import { MINUTE_MS, toIso } from '@yawstring/format';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import type { ClubSpace } from '../clubSpace.ts';
import type { Upload } from '../sync/uploads.ts';

const SLOW_LINK_MS = 3 * MINUTE_MS;

export const isTrackOf = (flightId: string) => (upload: Upload) =>
  upload.kind === 'track' && upload.flight_id === flightId;

/** Puts the track in the outbox, in place of any that is still waiting there for this flight. */
export async function queueTrack(
  { uploads, device, backend, sync }: ClubSpace,
  flight: Pick<Flight, 'id' | 'pilot_id'>,
  points: TrackPoint[],
): Promise<void> {
  if (points.length === 0) return;
  const replaced = uploads.entries.values().filter(isTrackOf(flight.id));
  const id = device.newId();
  await uploads.add(
    {
      id,
      kind: 'track',
      pilot_id: flight.pilot_id,
      flight_id: flight.id,
      created_at: toIso(backend.now()),
      request: {
        method: 'PUT',
        path: trackPathOf(flight.id),
        file: { name: id, type: 'application/gzip' },
        timeoutMs: SLOW_LINK_MS,
      },
    },
    gzipSync(strToU8(JSON.stringify(trackOf(points))), { level: 3 }),
  );
  for (const upload of replaced) await uploads.discard(upload.id);
  sync.now();
}

/** From the outbox while it waits there, so that a flight just recorded has its map offline. */
export async function loadTrack(space: ClubSpace, flightId: string): Promise<Track> {
  const queued = space.uploads.entries.values().find(isTrackOf(flightId));
  const gzipped = queued && (await space.device.files.read(queued.id));
  return gzipped
    ? (JSON.parse(strFromU8(gunzipSync(gzipped))) as Track)
    : space.send({ method: 'GET', path: trackPathOf(flightId) });
}
