import type { PushItem, PushResult, Row } from '@yawstring/contract';
import type { Problem } from '@yawstring/domain';
import { dequal } from 'dequal/lite';
import type { ClubSpace } from '../clubSpace.ts';
import type { OutboxItem } from './outbox.ts';
import { canRestoreRow } from './repair.ts';

const LOST_TO_LATER_EDIT: Problem = {
  code: 'superseded',
  message: 'Someone changed this after you did, so their version stands.',
};

const ROW_DELETED: Problem = {
  code: 'row_deleted',
  message: 'Someone deleted this before your change arrived.',
};
const ROW_NOT_RESTORABLE: Problem = { ...ROW_DELETED, code: 'row_not_restorable' };

export const isRowDeleted = (problem: Problem | undefined): boolean =>
  problem?.code === ROW_DELETED.code || problem?.code === ROW_NOT_RESTORABLE.code;

/** Whether `row` already has every value that `item` sets, so that nothing was lost. */
export function matchesRow({ op, payload }: PushItem, row: Row): boolean {
  const { updated_at, created_at, ...expectedFields } = (
    op === 'delete' ? { deleted: true } : payload
  ) as Record<string, unknown>;
  return Object.entries(expectedFields).every(([field, value]) =>
    dequal(value, row[field as keyof Row]),
  );
}

/** An upsert that omits `deleted` does not restore a deleted row. */
const isEditOfDeletedRow = ({ op, payload }: PushItem, row: Row): boolean =>
  op === 'upsert' &&
  payload.deleted === undefined &&
  row.deleted &&
  !('merged_into' in row && row.merged_into);

/** Returns the problem with which to park `item`, or undefined if the server accepted it. */
export async function findPushProblem(
  space: ClubSpace,
  item: OutboxItem,
  result: PushResult | undefined,
): Promise<Problem | undefined> {
  if (!result) throw new Error(`The push response has no result for item ${item.id}`);
  if (result.status === 'refused')
    return { code: result.code, message: result.message, field: result.field };

  const { status, row } = result;
  const isSuperseded = status === 'superseded';
  if (isSuperseded && row && matchesRow(item, row)) return undefined;
  if (!row || !isEditOfDeletedRow(item, row)) return isSuperseded ? LOST_TO_LATER_EDIT : undefined;
  // A replayed item returns the current row, which may have been deleted after this write.
  if (!isSuperseded && row.updated_at > item.payload.updated_at) return undefined;
  return (await canRestoreRow(space, item, row)) ? ROW_DELETED : ROW_NOT_RESTORABLE;
}
