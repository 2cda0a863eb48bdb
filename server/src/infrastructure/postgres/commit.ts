import { TABLES, type Row, type Table } from '@yawstring/contract';
import type { RowSet } from '@yawstring/domain';
import { run, type Sql } from './database.ts';
import type { Ledger } from './ledgers.ts';
import { columnsOf } from './records.ts';

export interface Changes {
  rows: RowSet;
  authorId?: string;
  receipts?: { item_id: string; status: 'applied' | 'superseded' }[];
  history?: { table: Table; version: Row; outcome: 'replaced' | 'lost'; member_id: string }[];
}

function upsert(table: Table, json: string): string {
  const updated = [
    ...columnsOf(table).filter((column) => column !== 'id' && column !== 'club_id'),
    'stamp',
  ];
  return `insert into ${table} select * from json_populate_recordset(null::${table}, ${json})
    on conflict (id, club_id) do update set ${updated.map((column) => `"${column}" = excluded."${column}"`).join(', ')}`;
}

/**
 * The only way that synced rows are written: each gets the club's next stamp, and all goes in one
 * statement. The ledger must be locked by this transaction.
 */
export async function commit(
  sql: Sql,
  ledger: Ledger,
  { rows, authorId, receipts = [], history = [] }: Changes,
): Promise<Ledger> {
  const firstStamp = Math.max(ledger.stamp + 1, Date.now() * 1000);
  let nextStamp = firstStamp;
  const steps: string[] = [];
  const values: unknown[] = [ledger.club_id];
  const placeholder = (value: unknown) => `$${values.push(value)}`;
  const step = (entries: object[], statement: (json: string) => string) => {
    if (entries.length > 0) steps.push(statement(placeholder(JSON.stringify(entries))));
  };

  for (const table of TABLES)
    step(
      rows.all(table).map((row) => ({ first_stamp: nextStamp, stamp: nextStamp++, ...row })),
      (json) => upsert(table, json),
    );
  step(
    receipts,
    (json) => `insert into receipts (item_id, club_id, status)
      select item_id, $1, status from json_to_recordset(${json}) as sent(item_id uuid, status text)`,
  );
  step(
    history,
    (json) => `insert into history (club_id, table_name, row_id, outcome, member_id, version)
      select $1, "table", (version->>'id')::uuid, outcome, member_id, version
      from json_to_recordset(${json}) as sent("table" text, outcome text, member_id uuid, version jsonb)`,
  );

  const stamp = nextStamp > firstStamp ? nextStamp - 1 : ledger.stamp;
  if (stamp !== ledger.stamp)
    steps.push(
      `insert into commits (club_id, first_stamp, last_stamp, member_id)
      values ($1, ${placeholder(firstStamp)}, ${placeholder(stamp)}, ${placeholder(authorId)})`,
    );
  steps.push(
    `update ledgers set stamp = ${placeholder(stamp)}, stale_pilots = ${placeholder(ledger.stale_pilots)} where club_id = $1`,
  );

  await run(
    sql,
    `with ${steps.map((statement, index) => `step${index} as (${statement})`).join(', ')} select`,
    values,
  );
  return { ...ledger, stamp };
}
