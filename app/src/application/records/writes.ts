import type { Row, Table } from '@yawstring/contract';
import { dequal } from 'dequal/lite';

/** One change that a screen wants saved. */
export interface Write {
  table: Table;
  op: 'upsert' | 'delete';
  /** The row as the user saw it; absent for a new one. */
  seen?: Row;
  fields: Partial<Row> & { id: string };
}

export const adding = <T extends Table>(
  table: T,
  fields: Partial<Row<T>> & { id: string },
): Write => ({
  table,
  op: 'upsert',
  fields: { ...fields, deleted: false },
});

/** Carries only what differs from the row as it was seen, so a stale phone undoes nobody's work. */
export function editing<T extends Table>(table: T, seen: Row<T>, changes: Partial<Row<T>>): Write {
  const changed = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && !dequal(value, seen[field as keyof Row<T>]),
  );
  return { table, op: 'upsert', seen, fields: { ...Object.fromEntries(changed), id: seen.id } };
}

export const removing = <T extends Table>(table: T, seen: Row<T>): Write => ({
  table,
  op: 'delete',
  seen,
  fields: { id: seen.id },
});
