import type { Flight, Member } from '@yawstring/contract';
import { run, type Sql } from './database.ts';
import { recordJson } from './records.ts';

/** This user's membership of the club that holds the flight. */
export async function selectMemberByFlight(
  sql: Sql,
  userId: string,
  flightId: string,
): Promise<Member | undefined> {
  const [found] = await run<{ member: Member }>(
    sql,
    `select ${recordJson('members')} as member from members
     where user_id = $1 and active and club_id in (select club_id from flights where id = $2)
     order by joined_at limit 1`,
    [userId, flightId],
  );
  return found?.member;
}

/** The track's JSON, gzipped. */
export async function selectTrack(
  sql: Sql,
  flight: Pick<Flight, 'id' | 'club_id'>,
): Promise<Buffer | undefined> {
  const [found] = await run<{ gzipped: Buffer }>(
    sql,
    'select gzipped from tracks where flight_id = $1 and club_id = $2',
    [flight.id, flight.club_id],
  );
  return found?.gzipped;
}

export async function upsertTrack(sql: Sql, flight: Flight, gzipped: Buffer): Promise<void> {
  await run(
    sql,
    `insert into tracks (flight_id, club_id, gzipped) values ($1, $2, $3)
     on conflict (flight_id, club_id) do update set gzipped = excluded.gzipped`,
    [flight.id, flight.club_id, gzipped],
  );
}

/** Gives another flight this one's track, unless it has its own. */
export async function copyTrack(sql: Sql, from: Flight, toFlightId: string): Promise<void> {
  await run(
    sql,
    `insert into tracks (flight_id, club_id, gzipped)
     select $3, club_id, gzipped from tracks where flight_id = $1 and club_id = $2
     on conflict do nothing`,
    [from.id, from.club_id, toFlightId],
  );
}
