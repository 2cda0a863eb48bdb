import type { Flight } from '@yawstring/contract';
import { run, type Sql } from './database.ts';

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
