import type { Row } from '@yawstring/contract';
import {
  applyPayload,
  decideWrite,
  referencesOf,
  type Problem,
  type WriteContext,
} from '@yawstring/domain';
import type { ClubSpace } from '../clubSpace.ts';
import { rowsConsulted, type SaveResult } from '../records/save.ts';
import { pilotShelf } from '../records/shelves.ts';
import { editing, type Write } from '../records/writes.ts';
import type { OutboxItem } from './outbox.ts';

/** The row as the item's author meant it to be. */
export const intendedRow = (item: OutboxItem, clubId: string): Row =>
  applyPayload(item, item.before, { id: item.author_id, club_id: clubId });

const asWrite = ({ table, op, before, payload }: OutboxItem): Write => ({
  table,
  op,
  seen: before,
  fields: payload,
});

/** Whether resending would overwrite another member's version, which only the author may decide. */
export const isEditConflict = (problem: Problem | undefined): boolean =>
  problem?.code === 'superseded' || problem?.code === 'row_restored';

export async function loadWriteContext(
  space: ClubSpace,
  items: OutboxItem[],
): Promise<WriteContext> {
  const rows = await rowsConsulted(space, items.map(asWrite));
  return { actor: space.records.directory().me, now: space.backend.now(), rows };
}

/** Requeues the items that were parked because `rowId` was missing or deleted. */
export async function releaseDependants(space: ClubSpace, rowId: string): Promise<void> {
  const depends = (item: OutboxItem) =>
    !isEditConflict(item.problem) &&
    ((item.payload.id === rowId &&
      ['incomplete', 'row_deleted'].includes(item.problem?.code ?? '')) ||
      referencesOf(item.table, intendedRow(item, space.clubId)).some(([, id]) => id === rowId));
  for (const { id } of space.outbox.parked.filter(depends)) {
    // An earlier one may have released it already.
    const item = space.outbox.parked.find((parked) => parked.id === id);
    if (item) await sendAgain(space, item);
  }
  for (const upload of space.uploads.entries.values()) {
    if (upload.problem && upload.flight_id === rowId) await space.uploads.retry(upload.id);
  }
}

/** Saves a parked write anew, as the latest edit, after any writes that clear its way. */
export async function sendAgain(
  space: ClubSpace,
  item: OutboxItem,
  ...first: Write[]
): Promise<SaveResult> {
  const result = await space.save(...first, asWrite(item));
  if (result.saved) {
    await space.outbox.remove([item.id]);
    for (const { id } of [...first.map((write) => write.fields), item.payload])
      await releaseDependants(space, id);
  }
  return result;
}

const toRestoringItem = (item: OutboxItem): OutboxItem => ({
  ...item,
  payload: { ...item.payload, deleted: false },
});

export async function canRestoreRow(
  space: ClubSpace,
  item: OutboxItem,
  deletedRow: Row,
): Promise<boolean> {
  const context = await loadWriteContext(space, [item]);
  context.rows.put(item.table, deletedRow);
  return decideWrite(toRestoringItem(item), context).status !== 'refused';
}

/** Restores the deleted row that `item` edits, with that edit. */
export const restoreRow = (space: ClubSpace, item: OutboxItem): Promise<SaveResult> =>
  sendAgain(space, toRestoringItem(item));

/** For a grade or comment that arrived after its flight was deleted. */
export async function restoreFlightOf(space: ClubSpace, item: OutboxItem): Promise<SaveResult> {
  const { student_id, flight_id } = intendedRow(item, space.clubId) as Row<'grades' | 'comments'>;
  const flights = await space.records.read(pilotShelf(student_id, 'flights'));
  return sendAgain(
    space,
    item,
    ...flights
      .filter((flight) => flight.id === flight_id)
      .map((flight) => editing('flights', flight, { deleted: false })),
  );
}
