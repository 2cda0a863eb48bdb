import type { Row, Table } from '@yawstring/contract';
import { run, runForOne, type Sql } from './database.ts';
import { ALL_ROWS, columnsOf, recordJson } from './records.ts';

interface ChangeFilter {
  clubId: string;
  tables: readonly Table[];
  /** Spares reading other students' records, which the caller would not be shown. */
  studentId: string | null;
}

const buildFromClause = (table: Table) =>
  `${table} where club_id = $1 and ($2::uuid is null or ${columnsOf(table).includes('student_id') ? 'student_id = $2' : 'true'})`;

export function selectChanges(
  sql: Sql,
  { clubId, tables, studentId }: ChangeFilter,
  page: { after: number; upTo: number; most: number },
): Promise<{ stamp: number; table: Table; row: Row }[]> {
  // Each part is ordered, so PostgreSQL merges them and builds JSON for one page only.
  const parts = tables.map(
    (table) => `(select stamp, '${table}' as "table", ${recordJson(table)} as "row"
      from ${buildFromClause(table)} and stamp > $3 and stamp <= $4 order by stamp limit $5)`,
  );
  return run(
    sql,
    `select stamp::float8, "table", "row" from (${parts.join(' union all ')}) changed order by changed.stamp limit $5`,
    [clubId, studentId, page.after, page.upTo, page.most],
  );
}

export async function countRows(
  sql: Sql,
  { clubId, tables, studentId }: ChangeFilter,
): Promise<number> {
  const counts = tables.map(
    (table) => `(select count(*) from ${buildFromClause(table)} and ${ALL_ROWS})`,
  );
  return (
    await runForOne<{ total: number }>(sql, `select (${counts.join(' + ')})::int as total`, [
      clubId,
      studentId,
    ])
  ).total;
}
