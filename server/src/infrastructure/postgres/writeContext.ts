import {
  TABLES,
  type Member,
  type Payload,
  type PushItem,
  type Row,
  type Table,
} from '@yawstring/contract';
import { REFERENCES, referencesOf, RowSet } from '@yawstring/domain';
import { run, type Sql } from './database.ts';
import { selectTables } from './records.ts';

type Receipts = Map<string, 'applied' | 'superseded'>;

/** Conditions for every row that refers to one of the members in `$2`. */
const REFERRING_TO_MEMBERS = Object.fromEntries(
  TABLES.flatMap((table) => {
    const fields = Object.entries(REFERENCES[table]).filter(([, target]) => target === 'members');
    const tests = fields.map(([field]) =>
      field.endsWith('_ids') ? `${field} && $2` : `${field} = any($2)`,
    );
    return tests.length > 0 ? [[table, tests.join(' or ')]] : [];
  }),
);

/** Loads what the rules must see to decide these items, and no more of the club's history. */
export async function selectWriteContext(
  sql: Sql,
  actor: Member,
  items: PushItem[],
): Promise<{ rows: RowSet; receipts: Receipts }> {
  const rows = new RowSet();
  const asked = new Set<string>();
  let wanted: { [T in Table]?: string[] } = {};

  const want = ([table, id]: [Table, string]) => {
    if (asked.has(table + id) || rows.find(table, id)) return;
    asked.add(table + id);
    (wanted[table] ??= []).push(id);
  };
  const load = async (conditions: { [T in Table]?: string }, ...values: string[][]) => {
    if (values.every((list) => list.length === 0)) return;
    const found = await selectTables(
      sql,
      actor.club_id,
      conditions as Record<Table, string>,
      values,
    );
    for (const [table, list] of Object.entries(found) as [Table, Row[]][]) {
      for (const row of list) {
        rows.put(table, row);
        if ('merged_into' in row && row.merged_into) want([table, row.merged_into]);
      }
    }
  };
  const loadWanted = async () => {
    while (Object.keys(wanted).length > 0) {
      const tables = TABLES.filter((table) => wanted[table]);
      const ids = tables.map((table) => wanted[table] ?? []);
      wanted = {};
      await load(
        Object.fromEntries(tables.map((table, index) => [table, `id = any($${index + 2})`])),
        ...ids,
      );
    }
  };
  const payloads = <T extends Table>(table: T) =>
    items.filter((item) => item.table === table).map((item) => item.payload as Payload<T>);
  const storedIds = (table: Table) =>
    payloads(table)
      .map(({ id }) => id)
      .filter((id) => rows.find(table, id));

  want(['clubs', actor.club_id]);
  want(['members', actor.id]);
  for (const { table, payload } of items) {
    want([table, payload.id]);
    referencesOf(table, payload).forEach(want);
  }
  await loadWanted();

  const dayIds = storedIds('flight_days');
  await load(
    { grades: 'flight_id = any($2)', comments: 'flight_id = any($2)' },
    rows.all('flights').map(({ id }) => id),
  );
  await load({ flights: 'day_id = any($2)' }, dayIds);
  await load(
    { flight_days: 'date = any($2) and not deleted' },
    payloads('flight_days').flatMap(
      ({ id, date }) => date ?? rows.find('flight_days', id)?.date ?? [],
    ),
  );
  await load({ members: `id = any($2) or 'head' = any(roles)` }, storedIds('members'));
  await load(
    REFERRING_TO_MEMBERS,
    payloads('members').flatMap(({ id, merged_into }) => (merged_into ? id : [])),
  );

  for (const { table, payload } of items)
    referencesOf(table, rows.find(table, payload.id) ?? {}).forEach(want);
  // The right to edit a merge's surviving flight depends on its day.
  for (const { merged_into } of payloads('flights')) {
    const dayId = rows.find('flights', merged_into)?.day_id;
    if (dayId) want(['flight_days', dayId]);
  }
  // A day that cannot close names the crew and aircraft of its open flights.
  for (const flight of dayIds.length > 0 ? rows.all('flights') : []) {
    if (flight.landing_at === null) referencesOf('flights', flight).forEach(want);
  }
  await loadWanted();

  const receipts = await run<{ item_id: string; status: 'applied' | 'superseded' }>(
    sql,
    'select item_id, status from receipts where club_id = $1 and item_id = any($2)',
    [actor.club_id, items.map((item) => item.id)],
  );
  return { rows, receipts: new Map(receipts.map(({ item_id, status }) => [item_id, status])) };
}
