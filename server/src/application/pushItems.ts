import { recordSchemas, TABLES, type PushItem, type PushResult } from '@yawstring/contract';
import { z } from 'zod';

const itemSchemas = TABLES.map((table) => {
  const record: z.ZodObject = recordSchemas[table];
  const { id, updated_at } = record.shape;
  return z.object({
    id: z.guid(),
    table: z.literal(table),
    op: z.enum(['upsert', 'delete']),
    payload: record.partial().extend({ id, updated_at }),
  });
});
const itemSchema = z.discriminatedUnion(
  'table',
  itemSchemas as [(typeof itemSchemas)[number]],
  `Use one of ${TABLES.join(', ')}`,
);

/** The item in its stored spelling, or the answer that says what is wrong with it. */
export function readPushItem(sent: unknown): PushItem | PushResult {
  const item = itemSchema.safeParse(sent);
  if (item.success) return item.data as PushItem;
  const id = (sent as { id?: unknown } | null)?.id;
  const { path = [], message } = item.error.issues[0] ?? {};
  const field = String((path[0] === 'payload' ? path[1] : undefined) ?? path[0] ?? 'item');
  return {
    id: typeof id === 'string' ? id : '',
    status: 'refused',
    code: 'malformed',
    field,
    message: `${field}: ${message}`,
  };
}
