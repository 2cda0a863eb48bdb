import { run, runForOne, type Sql } from './database.ts';

export interface Ledger {
  club_id: string;
  /** The club's latest stamp. */
  stamp: number;
  stale_pilots: string[];
}

const COLUMNS = 'club_id, stamp::float8, stale_pilots';

export const insertLedger = (sql: Sql, clubId: string): Promise<Ledger> =>
  runForOne(sql, `insert into ledgers (club_id) values ($1) returning ${COLUMNS}`, [clubId]);

/** Makes this transaction the club's only writer until it ends. */
export const lockLedger = (sql: Sql, clubId: string): Promise<Ledger> =>
  runForOne(sql, `select ${COLUMNS} from ledgers where club_id = $1 for update`, [clubId]);

export async function isKnownStamp(sql: Sql, clubId: string, stamp: number): Promise<boolean> {
  const [next] = await run<{ known: boolean }>(
    sql,
    `select first_stamp <= $2 as known from commits
     where club_id = $1 and last_stamp >= $2 order by last_stamp limit 1`,
    [clubId, stamp],
  );
  return next?.known ?? false;
}
