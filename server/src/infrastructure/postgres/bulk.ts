import type { Row, Table } from '@yawstring/contract';
import { runForOne, type Sql } from './database.ts';
import { recordJson } from './records.ts';

const ROWS_PER_PAGE = 500;
const ID_LENGTH = 36;

/** A condition on a table, whose values come after those of the statement. */
export type Condition = [text: string, ...values: unknown[]];

/**
 * The ids of the rows that meet a condition (values from `$2` on), a page at a time. They are all
 * listed first, so a row that is edited meanwhile comes once, and no connection is held between pages.
 */
export async function* idPages(
  sql: Sql,
  table: Table,
  clubId: string,
  [condition, ...values]: Condition,
  order = 'stamp',
): AsyncIterable<string[]> {
  // One string takes a fraction of the memory of a hundred thousand.
  const { ids } = await runForOne<{ ids: string }>(
    sql,
    `select coalesce(string_agg(id::text, ',' order by ${order}), '') as ids
     from ${table} where club_id = $1 and (${condition})`,
    [clubId, ...values],
  );
  const pageLength = ROWS_PER_PAGE * (ID_LENGTH + 1);
  for (let start = 0; start < ids.length; start += pageLength)
    yield ids.slice(start, start + pageLength - 1).split(',');
}

/** These rows, in this order, as far as they meet a condition (values from `$3` on). */
export async function selectByIds<T extends Table>(
  sql: Sql,
  table: T,
  clubId: string,
  ids: string[],
  [condition, ...values]: Condition = ['true'],
): Promise<Row<T>[]> {
  // Statistics lag behind an import. The limit keeps this to one look-up per id, and it is not
  // prepared, since a plan made while the table was small would scan it for each.
  const found = await sql.query<{ row: Row<T> }>(
    `select "row" from unnest($2::uuid[]) with ordinality wanted(wanted_id, place_in_list),
       lateral (select ${recordJson(table)} as "row" from ${table}
         where id = wanted_id and club_id = $1 and (${condition}) limit 1) found
     order by place_in_list`,
    [clubId, ids, ...values],
  );
  return found.rows.map(({ row }) => row);
}
