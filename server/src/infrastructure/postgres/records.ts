import {
  recordSchemas,
  TABLES,
  type Club,
  type Row,
  type RowsByTable,
  type Table,
} from '@yawstring/contract';
import { runForOne, type Sql } from './database.ts';

// The synced tables have the contract's fields as their columns, so one set of statements serves them all.

export const columnsOf = (table: Table): string[] => Object.keys(recordSchemas[table].shape);

/** An always-true condition that lets a whole-club query use the partial (club_id, stamp) index. */
export const ALL_ROWS = 'stamp > 0';

export const asIsoText = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const selectLists = new Map(
  TABLES.map((table) => [
    table,
    columnsOf(table)
      .map((column) =>
        column.endsWith('_at')
          ? `${asIsoText(`${table}.${column}`)} as ${column}`
          : `${table}."${column}"`,
      )
      .join(', '),
  ]),
);

/** An expression for the table's current row, as the contract's JSON. */
export const recordJson = (table: Table): string =>
  `(select row_to_json(record) from (select ${selectLists.get(table)}) record)`;

/** One club's rows of several tables at once. Conditions find `values` from `$2` on. */
export function selectTables<T extends Table>(
  sql: Sql,
  clubId: string,
  conditions: Record<T, string>,
  values: unknown[] = [],
): Promise<Pick<RowsByTable, T>> {
  const lists = (Object.keys(conditions) as T[]).map(
    (table) => `(select coalesce(json_agg(record), '[]') from (
      select ${selectLists.get(table)} from ${table} where club_id = $1 and (${conditions[table]})) record) as ${table}`,
  );
  return runForOne(sql, `select ${lists.join(', ')}`, [clubId, ...values]);
}

export async function selectRows<T extends Table>(
  sql: Sql,
  table: T,
  clubId: string,
  condition = 'true',
  values: unknown[] = [],
): Promise<Row<T>[]> {
  const rows = await selectTables(sql, clubId, { [table]: condition } as Record<T, string>, values);
  return rows[table];
}

export async function selectClub(sql: Sql, clubId: string): Promise<Club> {
  const { club } = await runForOne<{ club: Club }>(
    sql,
    `select ${recordJson('clubs')} as club from clubs where id = $1`,
    [clubId],
  );
  return club;
}
