import { TABLES, type PullAnswer, type PullQuery, type Row, type Table } from '@yawstring/contract';
import { instructs, scopeOf, seenBy } from '@yawstring/domain';
import { countRows, selectChanges } from '../infrastructure/postgres/changes.ts';
import type { ClubCaller } from './callers.ts';
import { isCursorUnknown, toCursor, toStamp } from './cursors.ts';
import type { Services } from './ports.ts';
import { PILOTS_PER_REFRESH, refreshStandings } from './standings.ts';

const ROWS_PER_PAGE = 2_000;

export async function pull(
  { database }: Services,
  caller: ClubCaller,
  query: PullQuery,
): Promise<PullAnswer> {
  const { member } = caller;
  const ledger = await refreshStandings(
    database,
    caller.ledger,
    caller.ledger.stale_pilots.slice(0, PILOTS_PER_REFRESH),
  );
  const since = query.since ? toStamp(query.since) : 0;
  const filter = {
    clubId: member.club_id,
    tables: query.table ? [query.table] : TABLES,
    studentId: instructs(member) ? null : member.id,
  };
  const tables: { [T in Table]?: Row[] } = Object.fromEntries(
    filter.tables.map((table) => [table, []]),
  );
  const response: PullAnswer = {
    tables: tables as PullAnswer['tables'],
    cursor: toCursor(ledger.stamp),
    more: ledger.stale_pilots.length > 0,
    scope: scopeOf(member),
  };
  if (since === ledger.stamp) return response;

  if (await isCursorUnknown(database, ledger, query.since)) response.restart = true;
  // Every stamp up to the ledger's is committed, so no row can appear behind this cursor later.
  const changes = await selectChanges(database, filter, {
    after: since,
    upTo: ledger.stamp,
    most: ROWS_PER_PAGE,
  });
  for (const { table, row } of changes) {
    const visible = seenBy(member, table, row);
    if (visible) tables[table]?.push(visible);
  }
  const last = changes[ROWS_PER_PAGE - 1];
  if (!last || last.stamp === ledger.stamp) return response;
  return {
    ...response,
    cursor: toCursor(last.stamp),
    more: true,
    total: since === 0 ? await countRows(database, filter) : undefined,
  };
}
