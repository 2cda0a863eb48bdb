import type { Row, Table } from '@yawstring/contract';
import type { Deletion, HistoryEvent } from '@yawstring/contract/history';
import { run, type Sql } from './database.ts';
import { asIsoText, recordJson } from './records.ts';

/** The latest versions that were replaced or that lost, latest first. */
export const selectVersions = (
  sql: Sql,
  table: Table,
  { id, club_id }: Row,
  most: number,
): Promise<{ outcome: 'replaced' | 'lost'; member_id: string; at: string; version: Row }[]> =>
  run(
    sql,
    `select outcome, member_id, ${asIsoText('at')} as at, version from history
     where row_id = $1 and club_id = $2 and table_name = $3 order by id desc limit $4`,
    [id, club_id, table, most],
  );

// The day as it stood then is the version that the next change replaced, or else the present one.
const DAY_WAS_CLOSED = `'closed' = coalesce(
  (select version->>'state' from history
   where row_id = flights.day_id and club_id = $1 and outcome = 'replaced' and at >= arrival.at
   order by id limit 1),
  (select state from flight_days
   where id = flights.day_id and club_id = $1 and first_stamp < arrival.first_stamp))`;

/** Who added each row with this value in `column`, and when. `after` is the row as it is now. */
export const selectArrivals = (
  sql: Sql,
  table: Table,
  clubId: string,
  column: 'id' | 'day_id',
  value: string,
): Promise<HistoryEvent[]> =>
  run(
    sql,
    `select arrival.member_id, ${asIsoText('arrival.at')} as at, ${recordJson(table)} as after,
       case when ${table === 'flights' && DAY_WAS_CLOSED} then 'added_after_close' else 'added' end as kind
     from ${table}, lateral (
       select * from commits where club_id = $1 and last_stamp >= ${table}.first_stamp
       order by last_stamp limit 1) arrival
     where ${table}.club_id = $1 and ${table}.${column} = $2`,
    [clubId, value],
  );

/** Excludes merged flights, and those removed by undoing an import, which also clears `import_id`. */
export const selectDeletions = (
  sql: Sql,
  clubId: string,
  beforeStamp: number,
  limit: number,
): Promise<(Deletion & { stamp: number })[]> =>
  run(
    sql,
    `select ${recordJson('flights')} as flight, stamp::float8, deletion.member_id,
       ${asIsoText('coalesce(deletion.at, updated_at)')} as at
     from flights left join lateral (
       select member_id, at, version from history
       where row_id = flights.id and club_id = $1 and outcome = 'replaced' and version->>'deleted' = 'false'
       order by id desc limit 1) deletion on true
     where club_id = $1 and deleted and merged_into is null and stamp < $2
       and (import_id is not null or deletion.version->>'import_id' is null)
     order by flights.stamp desc limit $3`,
    [clubId, beforeStamp, limit],
  );
