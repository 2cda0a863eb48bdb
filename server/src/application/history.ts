import type { Table } from '@yawstring/contract';
import type { DeletedFlightsPage, HistoryEvent, RecordHistory } from '@yawstring/contract/history';
import { compareText } from '@yawstring/domain';
import {
  selectArrivals,
  selectDeletions,
  selectVersions,
} from '../infrastructure/postgres/history.ts';
import { toCursor, toStamp } from './cursors.ts';
import type { Services } from './ports.ts';

const MOST_VERSIONS = 500;
const DELETIONS_PER_PAGE = 30;

export async function recordHistory(
  { database }: Services,
  clubId: string,
  table: Table,
  id: string,
): Promise<RecordHistory> {
  const [arrival] = await selectArrivals(database, table, clubId, 'id', id);
  if (!arrival) return { events: [], shortened: false };

  let standing = arrival.after;
  const versions = await selectVersions(database, table, standing, MOST_VERSIONS);
  const events: HistoryEvent[] = [];
  for (const { outcome, version, ...sender } of versions) {
    if (outcome === 'lost') {
      events.push({ ...sender, kind: 'lost', before: standing, after: version });
    } else {
      events.push({ ...sender, kind: 'changed', before: version, after: standing });
      standing = version;
    }
  }
  const flights =
    table === 'flight_days' ? await selectArrivals(database, 'flights', clubId, 'day_id', id) : [];
  events.push(...flights.filter(({ kind }) => kind === 'added_after_close'));
  return {
    events: [...events.sort((a, b) => compareText(b.at, a.at)), { ...arrival, after: standing }],
    shortened: versions.length === MOST_VERSIONS,
  };
}

export async function deletedFlights(
  { database }: Services,
  clubId: string,
  cursor = '',
): Promise<DeletedFlightsPage> {
  const before = cursor ? toStamp(cursor) : Number.MAX_SAFE_INTEGER;
  const found = await selectDeletions(database, clubId, before, DELETIONS_PER_PAGE + 1);
  const page = found.slice(0, DELETIONS_PER_PAGE);
  const last = page.at(-1);
  return {
    deletions: page.map(({ stamp, ...deletion }) => deletion),
    cursor: last ? toCursor(last.stamp) : cursor,
    more: found.length > page.length,
  };
}
