import type { Payload, Row, Table } from '@yawstring/contract';
import { decideWrite, RowSet, type Problem } from '@yawstring/domain';
import { getClubDate, toIso, toMillis } from '@yawstring/format';
import type { ClubSpace } from '../clubSpace.ts';
import type { OutboxItem } from '../sync/outbox.ts';
import {
  clubShelf,
  dayShelf,
  DIRECTORY_TABLES,
  monthShelf,
  pilotShelf,
  shelvesOf,
  tableOf,
  type Shelf,
} from './shelves.ts';
import { editing, removing, type Write } from './writes.ts';

export type SaveResult =
  /** `undo` holds the writes that take this save back. */
  { saved: true; undo: Write[] } | { saved: false; problems: Problem[] };

const STORAGE_FULL: Problem = {
  code: 'storage_full',
  message: "Not saved: this device's storage is full. Free some space and save again.",
};
const MERGED: Problem = {
  code: 'merged',
  message: 'This entry was merged into another one. Change that one instead.',
};

/** The shelves whose rows the rules consult about such a row. */
function shelvesConsulted(row: Partial<Row> & { id: string }, zone: string): Shelf[] {
  const shelves: Shelf[] = [];
  const pilotId = 'pilot_id' in row ? row.pilot_id : 'student_id' in row && row.student_id;
  if (pilotId)
    shelves.push(
      pilotShelf(pilotId, 'flights'),
      pilotShelf(pilotId, 'grades'),
      pilotShelf(pilotId, 'comments'),
    );
  if ('takeoff_at' in row && row.takeoff_at)
    shelves.push(monthShelf(getClubDate(row.takeoff_at, zone)));
  if ('date' in row && row.date) shelves.push(monthShelf(row.date), dayShelf(row.id));
  return shelves;
}

export async function rowsConsulted(
  { cache, records }: ClubSpace,
  writes: Write[],
): Promise<RowSet> {
  const zone = records.directory().club.time_zone;
  const versions = writes.flatMap(({ seen, fields }) => (seen ? [seen, fields] : [fields]));
  const shelves = [
    ...new Set([
      ...DIRECTORY_TABLES.map(clubShelf),
      ...versions.flatMap((row) => shelvesConsulted(row, zone)),
    ]),
  ];
  await cache.load(shelves);
  const rows = new RowSet();
  for (const shelf of shelves) {
    const table = tableOf<Table>(shelf);
    for (const row of records.peek<Table>(shelf) ?? []) rows.put(table, row);
  }
  return rows;
}

function reversal({ table, op, fields }: Write, before: Row | undefined, after: Row): Write {
  if (!before || (before.deleted && !after.deleted)) return removing(table, after);
  const touched = op === 'delete' ? ['deleted'] : Object.keys(fields);
  return editing(
    table,
    after,
    Object.fromEntries(Object.entries(before).filter(([field]) => touched.includes(field))),
  );
}

export async function save(space: ClubSpace, writes: Write[]): Promise<SaveResult> {
  const rows = await rowsConsulted(space, writes);
  const actor = space.records.directory().me;
  const items: OutboxItem[] = [];
  const undo: Write[] = [];

  for (const write of writes) {
    const { table, op, fields } = write;
    if (op === 'upsert' && Object.keys(fields).length === 1) continue;
    const before = rows.find(table, fields.id) ?? write.seen;
    if (before) rows.put(table, before);
    // An edit is later than the version that it edits, whatever this device's clock says.
    const now = Math.max(space.backend.now(), before ? toMillis(before.updated_at) + 1 : 0);
    const item = {
      id: space.device.newId(),
      table,
      op,
      payload: { ...fields, updated_at: toIso(now) } as Payload,
    };

    const verdict = decideWrite(item, { actor, now, rows });
    if (verdict.status !== 'applied')
      return { saved: false, problems: verdict.status === 'refused' ? verdict.problems : [MERGED] };
    const [{ after }] = verdict.revisions;
    rows.put(table, after);
    items.push({
      ...item,
      attempts: 0,
      author_id: actor.id,
      before,
      shelves: [...new Set([before ?? after, after].flatMap((row) => shelvesOf(table, row)))],
    });
    undo.unshift(reversal(write, before, after));
  }

  try {
    await space.outbox.add(items);
  } catch {
    return { saved: false, problems: [STORAGE_FULL] };
  }
  space.sync.now();
  return { saved: true, undo };
}
