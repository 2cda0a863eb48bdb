import { toIso } from '@yawstring/format';
import type { Sql } from '../infrastructure/postgres/database.ts';
import { isKnownStamp, type Ledger } from '../infrastructure/postgres/ledgers.ts';

// A cursor is a stamp written as a time, with all six digits of its microseconds.

export const toCursor = (stamp: number): string =>
  toIso(Math.floor(stamp / 1000)).replace('Z', `${String(stamp % 1000).padStart(3, '0')}Z`);

export function toStamp(cursor: string): number {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return Date.parse(cursor) * 1000 + Number(microseconds.padEnd(3, '0'));
}

/** True if this database never issued `cursor`, as happens after restoring an older backup. */
export async function isCursorUnknown(
  sql: Sql,
  ledger: Ledger,
  cursor: string | undefined,
): Promise<boolean> {
  const stamp = cursor ? toStamp(cursor) : 0;
  if (stamp <= 0 || stamp === ledger.stamp) return false;
  return !(await isKnownStamp(sql, ledger.club_id, stamp));
}
