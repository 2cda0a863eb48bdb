import type { Table } from '@yawstring/contract';
import type { ImportRecord } from '@yawstring/contract/imports';
import type { TimedFlight } from '@yawstring/domain/flightLists/sameFlight';
import { run, type Sql } from './database.ts';
import { asIsoText, selectTables } from './records.ts';

export interface ImportKey {
  clubId: string;
  importId: string;
}

/** False when this id belongs to an import that has begun. Files left for a day are dropped. */
export async function upsertDraft(
  sql: Sql,
  { clubId, importId }: ImportKey,
  name: string,
  gzipped: Buffer,
): Promise<boolean> {
  await run(
    sql,
    `with drafts as (delete from imports where state = 'draft' and saved_at < now() - interval '1 day')
     update imports set gzipped = null
     where state = 'saving' and gzipped is not null and saved_at < now() - interval '1 day'`,
  );
  const stored = await run(
    sql,
    `insert into imports (club_id, id, name, gzipped, saved_at) values ($1, $2, $3, $4, now())
     on conflict (club_id, id) do update set name = $3, gzipped = $4, saved_at = now()
     where imports.state = 'draft' returning id`,
    [clubId, importId, name, gzipped],
  );
  return stored.length > 0;
}

/** The uploaded file, gzipped. Undefined once the import has finished or expired. */
export async function selectImportFile(
  sql: Sql,
  { clubId, importId }: ImportKey,
): Promise<Buffer | undefined> {
  const [row] = await run<{ gzipped: Buffer }>(
    sql,
    'select gzipped from imports where club_id = $1 and id = $2 and gzipped is not null',
    [clubId, importId],
  );
  return row?.gzipped;
}

/** Newest first. */
export const selectImportRecords = (sql: Sql, clubId: string): Promise<ImportRecord[]> =>
  run(
    sql,
    `select id, name, state, progress, ${asIsoText('saved_at')} as saved_at,
       (select count(*)::int from flights
        where import_id = imports.id and club_id = $1 and not deleted) as flights
     from imports where club_id = $1 and state <> 'draft' order by imports.saved_at desc limit 50`,
    [clubId],
  );

/** An import that has not moved for half a minute was cut short. */
export async function isAnotherRunning(sql: Sql, { clubId, importId }: ImportKey) {
  const running = await run(
    sql,
    `select from imports
     where club_id = $1 and id <> $2 and state = 'saving' and saved_at > now() - interval '30 seconds'`,
    [clubId, importId],
  );
  return running.length > 0;
}

/** False when the import is gone, or has been undone and so cannot go on. */
export async function markImport(
  sql: Sql,
  { clubId, importId }: ImportKey,
  { state, progress }: Pick<ImportRecord, 'state' | 'progress'>,
  newcomerIds: string[] = [],
): Promise<boolean> {
  const marked = await run(
    sql,
    `update imports set state = $3, progress = $4, newcomer_ids = newcomer_ids || $5::uuid[],
       saved_at = case when $3 = 'undone' then saved_at else $6 end,
       gzipped = case when $3 in ('draft', 'saving') then gzipped end
     where club_id = $1 and id = $2 and (state <> 'undone' or $3 = 'undone') returning id`,
    [clubId, importId, state, progress, newcomerIds, new Date()],
  );
  return marked.length > 0;
}

/** `offset 0` keeps the planner on the crew index: the takeoff range can span the whole history. */
export const selectFlightsAround = (
  sql: Sql,
  clubId: string,
  memberIds: string[],
  [from, to]: (string | undefined)[],
): Promise<TimedFlight[]> =>
  run(
    sql,
    ['pilot_id', 'instructor_id']
      .map(
        (seat) => `select id, pilot_id, instructor_id,
            ${asIsoText('takeoff_at')} as takeoff_at, ${asIsoText('landing_at')} as landing_at
          from (select * from flights where ${seat} = any($2) offset 0) flights
          where club_id = $1 and not deleted
            and takeoff_at between $3::timestamptz - interval '1 day' and $4::timestamptz + interval '1 day'`,
      )
      .join(' union '),
    [clubId, memberIds, from, to],
  );

/** A condition: each replaced version that matches `versionFilter`, if any, has the row's `updated_at`. */
const buildUneditedCondition = (table: Table, versionFilter = 'true') =>
  `updated_at = all(
    select (version->>'updated_at')::timestamptz from history
    where row_id = ${table}.id and club_id = $1 and outcome = 'replaced' and ${versionFilter})`;

/** A condition: the flight came with import `$3`, and nobody has added to it or changed it since. */
export const UNTOUCHED_SINCE_IMPORT = `import_id = $3 and not deleted and track_path is null
  and ${buildUneditedCondition('flights', "(version->>'import_id')::uuid = $3")}
  and not exists (select from grades where flight_id = flights.id and club_id = $1 and not deleted)
  and not exists (select from comments where flight_id = flights.id and club_id = $1 and not deleted)
  and not exists (select from flights merged where merged.merged_into = flights.id and club_id = $1)`;

/** The members and aircraft that an import added, that nobody has edited, and that no row refers to. */
export function selectUnusedNewcomers(sql: Sql, { clubId, importId }: ImportKey) {
  const exceptReferences = (table: Table, ids: string) =>
    `except select unnest(${ids}) from ${table} where club_id = $1 and not deleted`;
  const buildCondition = (table: Table, exceptClauses: string[]) =>
    `not deleted and ${buildUneditedCondition(table)} and id = any(array(
      select unnest(newcomer_ids) from imports where club_id = $1 and id = $2 ${exceptClauses.join(' ')}))`;
  return selectTables(
    sql,
    clubId,
    {
      aircraft: buildCondition('aircraft', [exceptReferences('flights', 'array[aircraft_id]')]),
      members: `user_id is null and earlier_experience is null and ${buildCondition('members', [
        exceptReferences('flights', 'array[pilot_id, instructor_id, supervisor_id]'),
        exceptReferences('grades', 'array[student_id]'),
        exceptReferences('comments', 'array[student_id]'),
        exceptReferences('flight_days', 'student_ids || instructor_ids'),
        'except select member_id from invites where club_id = $1 and not revoked',
        'except select merged_into from members where club_id = $1',
      ])}`,
    },
    [importId],
  );
}
