import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { databaseUrl } from '../../dev/postgres.ts';
import { inTransaction } from '../../server/src/infrastructure/postgres/database.ts';
import { selectWriteContext } from '../../server/src/infrastructure/postgres/writeContext.ts';
import { ALL_ROWS } from '../../server/src/infrastructure/postgres/records.ts';
import { makeClub } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site;
beforeAll(async () => {
  site = await startTestSite();
});
afterAll(() => site.close());

async function explainQuery(table, condition) {
  const plan = await site.sql(
    `explain select * from ${table} where club_id = $1 and ${condition}`,
    [randomUUID()],
  );
  return JSON.stringify(plan);
}

describe.each(['flight_days', 'flights', 'grades', 'comments', 'badges'])(
  '%s, without planner statistics',
  (table) => {
    test('a look-up by id uses the primary key', async () => {
      expect(await explainQuery(table, `id = '${randomUUID()}'`)).toContain(`${table}_pkey`);
    });

    test('a whole-club query uses the stamp index', async () => {
      expect(await explainQuery(table, ALL_ROWS)).toContain(`${table}_club_id_stamp_idx`);
    });
  },
);

test('the context for 500 new flights is loaded without reading any stored flight', async () => {
  const club = await makeClub(site);
  const buildFlights = () => Array.from({ length: 500 }, () => club.flight());
  await club.ruth.write(buildFlights());

  const pool = new pg.Pool({ connectionString: databaseUrl(site.database) });
  const { rows } = await inTransaction(pool, async (sql) => {
    await selectWriteContext(sql, club.ruth.member, buildFlights());
    return sql.query(
      `select (seq_tup_read + idx_tup_fetch)::int as row_count from pg_stat_xact_user_tables where relname = 'flights'`,
    );
  });
  await pool.end();
  expect(rows).toEqual([{ row_count: 0 }]);
});
