import type { Row, Table } from '@yawstring/contract';
import { run, runForOne, type Sql } from './database.ts';
import { columnsOf, recordJson } from './records.ts';

interface Wanted {
  clubId: string;
  tables: readonly Table[];
  /** Spares reading other students' records, which the caller would not be shown. */
  studentId: string | null;
}

const source = (table: Table) =>
  `${table} where club_id = $1 and ($2::uuid is null or ${columnsOf(table).includes('student_id') ? 'student_id = $2' : 'true'})`;

export function selectChanges(
  sql: Sql,
  { clubId, tables, studentId }: Wanted,
  page: { after: number; upTo: number; most: number },
): Promise<{ stamp: number; table: Table; row: Row }[]> {
  // Each part is ordered, so PostgreSQL merges them and builds JSON for one page only.
  const parts = tables.map(
    (table) => `(select stamp, '${table}' as "table", ${recordJson(table)} as "row"
      from ${source(table)} and stamp > $3 and stamp <= $4 order by stamp limit $5)`,
  );
  return run(
    sql,
    `select stamp::float8, "table", "row" from (${parts.join(' union all ')}) changed order by changed.stamp limit $5`,
    [clubId, studentId, page.after, page.upTo, page.most],
  );
}

export async function countRows(sql: Sql, { clubId, tables, studentId }: Wanted): Promise<number> {
  const counts = tables.map((table) => `(select count(*) from ${source(table)})`);
  return (
    await runForOne<{ total: number }>(sql, `select (${counts.join(' + ')})::int as total`, [
      clubId,
      studentId,
    ])
  ).total;
}
