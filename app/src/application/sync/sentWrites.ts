import { DAY_MS, toIso } from '@yawstring/format';
import type { ClubSpace } from '../clubSpace.ts';
import type { OutboxItem } from './outbox.ts';

// A restored database lacks what came after its backup, so a device keeps a copy of what it has
// sent lately. The copies lie in the cache: they go when the records go.
const SENT = 'sent/';
const KEPT_DAYS = 14;

export async function keepSentWrites(space: ClubSpace, items: OutboxItem[]): Promise<void> {
  if (!items[0]) return;
  const { cache, backend } = space;
  const oldestKept = SENT + toIso(backend.now() - KEPT_DAYS * DAY_MS);
  await cache.removeAside((await cache.namesAside(SENT)).filter((name) => name < oldestKept));
  await cache.writeAside(`${SENT}${toIso(backend.now())}.${items[0].id}`, items);
}

/** The server's receipts tell which of them the backup already had. */
export async function requeueSentWrites({ cache, outbox }: ClubSpace): Promise<void> {
  for (const name of await cache.namesAside(SENT))
    await outbox.putFirst(name, await cache.readAside<OutboxItem[]>(name));
}
