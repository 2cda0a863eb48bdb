import type { FlightDay, Member, Row, Table } from '@yawstring/contract';
import { getClubDate } from '@yawstring/format';
import { dequal } from 'dequal/lite';
import type { RowSet } from './rowSet.ts';

/** A broken rule. `field` names the input that the message belongs beside. */
export interface Problem {
  code: string;
  message: string;
  field?: string;
}

export interface WriteContext {
  actor: Member;
  now: number;
  /** The rows that the write names, and those that refer to what it edits, merges or closes. */
  rows: RowSet;
}

/** One row before and after a write. */
export interface Revision<T extends Table = Table> {
  table: T;
  before: Row<T> | undefined;
  after: Row<T>;
}

// These follow from other fields, so nobody edits them.
const BOOKKEEPING = ['updated_at', 'duration_min', 'refiled_from'];

export function changesOnly<T extends Table>(
  { before, after }: Revision<T>,
  ...allowed: (keyof Row<T>)[]
): boolean {
  const ignored = new Set<PropertyKey>([...allowed, ...BOOKKEEPING]);
  const fields = Object.keys(after) as (keyof Row<T>)[];
  return (
    before !== undefined &&
    fields.every((field) => ignored.has(field) || dequal(before[field], after[field]))
  );
}

export const getTimeZone = (rows: RowSet): string => rows.all('clubs')[0]?.time_zone ?? 'UTC';

/** Whether `instant` is on the date of `day`, in the club's time zone. */
export const isOnDay = (instant: string, day: FlightDay, rows: RowSet): boolean =>
  getClubDate(instant, getTimeZone(rows)) === day.date;

export const hasGrades = (flightId: string, rows: RowSet): boolean =>
  rows.all('grades').some((grade) => grade.flight_id === flightId && !grade.deleted);
