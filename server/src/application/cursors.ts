import { toIso } from '@yawstring/format';

// A cursor is a stamp written as a time, with all six digits of its microseconds.

export const toCursor = (stamp: number): string =>
  toIso(Math.floor(stamp / 1000)).replace('Z', `${String(stamp % 1000).padStart(3, '0')}Z`);

export function toStamp(cursor: string): number {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return Date.parse(cursor) * 1000 + Number(microseconds.padEnd(3, '0'));
}
