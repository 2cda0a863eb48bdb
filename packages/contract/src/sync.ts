import { z } from 'zod';
import type { Row, RowsByTable } from './records.ts';
import { LARGEST_PUSH, TABLES, type Table } from './terms.ts';

/** What a write sets. A field that it omits keeps its value. */
export type Payload<T extends Table = Table> = Partial<Row<T>> & { id: string; updated_at: string };

export interface PushItem<T extends Table = Table> {
  id: string;
  table: T;
  op: 'upsert' | 'delete';
  payload: Payload<T>;
}

/** The items' schemas note a fault for every bad value, and a million of them would stall the server. */
const MOST_VALUES = 60_000;

function hasFewEnoughValues(items: unknown[]): boolean {
  const values = [...items];
  for (const value of values) {
    const inner = value && typeof value === 'object' ? Object.values(value) : [];
    if (values.length + inner.length > MOST_VALUES) return false;
    values.push(...inner);
  }
  return true;
}

/** An earlier response's `cursor`; empty or absent for the first page. */
export const cursorSchema = z.iso.datetime({ offset: true }).or(z.literal('')).optional();

/** Items are parsed one by one, so that a malformed one never blocks the rest. */
export const pushRequestSchema = z.object({
  items: z
    .array(
      z.unknown().describe('{id, table, op, payload}; the payload has the schema named by table'),
    )
    .max(LARGEST_PUSH, `Push at most ${LARGEST_PUSH} items at a time`)
    .refine(hasFewEnoughValues, `Push at most ${MOST_VALUES} values at a time`),
  /** The device's pull cursor. If the server never issued it, the whole push is refused. */
  cursor: cursorSchema,
});

export type PushResult =
  | { id: string; status: 'applied'; row?: Row }
  | { id: string; status: 'superseded'; row?: Row }
  | { id: string; status: 'refused'; code: string; message: string; field?: string };

export interface PushAnswer {
  results: PushResult[];
}

export const pullQuerySchema = z.object({
  since: cursorSchema,
  table: z.enum(TABLES).optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export interface PullAnswer {
  tables: Partial<RowsByTable>;
  cursor: string;
  more: boolean;
  /** Names what this member may see. When it changes, a device starts its pull again. */
  scope: string;
  /** The cursor came from a history that the database no longer has: start again. */
  restart?: boolean;
  /** On the first of several pages from the start: about how many rows there are in all. */
  total?: number;
}
