import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Flight, Member, User } from '@yawstring/contract';
import { LARGEST_TRACK_BYTES, type Track } from '@yawstring/contract/tracks';
import { mayReadRecord, RowSet, survivorOf, trackPathOf } from '@yawstring/domain';
import { mayAttachTrack, pointsOf, trackOf } from '@yawstring/domain/tracks/track';
import { commit } from '../infrastructure/postgres/commit.ts';
import { inTransaction, type Sql } from '../infrastructure/postgres/database.ts';
import { lockLedger } from '../infrastructure/postgres/ledgers.ts';
import { selectRows } from '../infrastructure/postgres/records.ts';
import {
  selectMemberByFlight,
  selectTrack,
  upsertTrack,
} from '../infrastructure/postgres/tracks.ts';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';

const noSuchFlight = () => new Refusal('missing', 'not_found', 'This flight is not on the server.');

async function requireMemberOfItsClub(sql: Sql, user: User, flightId: string): Promise<Member> {
  const member = await selectMemberByFlight(sql, user.id, flightId);
  if (!member) throw noSuchFlight();
  return member;
}

/** The flight, or the one that it was merged into. */
async function requireSurvivor(sql: Sql, clubId: string, flightId: string): Promise<Flight> {
  const merges = await selectRows(
    sql,
    'flights',
    clubId,
    `id = any(array(
      with recursive chain(id) as (
        select $2::uuid union select merged_into from flights join chain using (id) where club_id = $1)
      select id from chain))`,
    [flightId],
  );
  const flight = survivorOf(flightId, (id) => merges.find((each) => each.id === id));
  if (!flight) throw noSuchFlight();
  return flight;
}

/** Rejects with a `RangeError` as soon as it has unpacked more than a track may hold. */
export async function unpackTrack(gzipped: Buffer): Promise<Track> {
  const json = await promisify(gunzip)(gzipped, { maxOutputLength: LARGEST_TRACK_BYTES });
  return JSON.parse(new TextDecoder().decode(json)) as Track;
}

export async function storeTrack(
  { database }: Services,
  user: User,
  flightId: string,
  track: Track,
): Promise<{ track_path: string }> {
  const member = await requireMemberOfItsClub(database, user, flightId);
  const inOrder = pointsOf(track).sort((a, b) => a.time - b.time);
  const gzipped = await promisify(gzip)(JSON.stringify(trackOf(inOrder)));

  return inTransaction(database, async (sql) => {
    const ledger = await lockLedger(sql, member.club_id);
    const flight = await requireSurvivor(sql, member.club_id, flightId);
    const [day] = await selectRows(sql, 'flight_days', member.club_id, 'id = $2', [flight.day_id]);
    if (!mayAttachTrack(member, flight, day))
      throw new Refusal(
        'forbidden',
        'forbidden',
        'Only its pilot, or someone who may edit this flight, can give it a track.',
      );

    const track_path = trackPathOf(flight.id);
    // As in the merge itself, the surviving flight keeps a track of its own.
    if (flight.id === flightId || !flight.track_path) await upsertTrack(sql, flight, gzipped);
    // `updated_at` stays, so that no queued edit loses to the arrival of a track.
    if (!flight.track_path)
      await commit(sql, ledger, { rows: new RowSet({ flights: [{ ...flight, track_path }] }) });
    return { track_path };
  });
}

export async function gzippedTrack(
  { database }: Services,
  user: User,
  flightId: string,
): Promise<Buffer> {
  const member = await requireMemberOfItsClub(database, user, flightId);
  const flight = await requireSurvivor(database, member.club_id, flightId);
  if (!mayReadRecord(member, flight.pilot_id))
    throw new Refusal('forbidden', 'forbidden', 'A track is for its pilot and the instructors.');
  const gzipped = await selectTrack(database, flight);
  if (!gzipped) throw new Refusal('missing', 'no_track', 'This flight has no track.');
  return gzipped;
}
