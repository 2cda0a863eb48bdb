import type { PushAnswer, PushItem } from '@yawstring/contract';
import { LARGEST_PUSH } from '@yawstring/contract/terms';
import type { Problem } from '@yawstring/domain';
import { Declined } from '../backend.ts';
import type { ClubSpace } from '../clubSpace.ts';
import { ignoreFailure } from '../storedJson.ts';
import type { OutboxItem } from './outbox.ts';
import { findPushProblem } from './pushProblems.ts';

/** Keeps a push under 1 MB in any script, which a proxy's default passes. */
const MOST_CHARACTERS = 300_000;
/** After a failed try: little enough for the weakest signal to carry before the time-out. */
const MOST_CHARACTERS_ON_RETRY = 30_000;

function nextBatch(queue: OutboxItem[]): PushItem[] {
  const most = queue[0]?.attempts ? MOST_CHARACTERS_ON_RETRY : MOST_CHARACTERS;
  const batch: PushItem[] = [];
  let characters = 0;
  for (const { id, table, op, payload } of queue.slice(0, LARGEST_PUSH)) {
    characters += JSON.stringify(payload).length;
    if (batch.length > 0 && characters > most) break;
    batch.push({ id, table, op, payload });
  }
  return batch;
}

/**
 * Sends the waiting writes in order, parks those that the server turns down, and returns the others.
 * They stay in the outbox until a pull has brought their rows.
 */
export async function pushWrites(space: ClubSpace): Promise<OutboxItem[]> {
  const { outbox } = space;
  const queue = [...outbox.waiting];
  const acceptedItems: OutboxItem[] = [];
  while (queue.length > 0) {
    const items = nextBatch(queue);
    let response: PushAnswer;
    try {
      const cursor = space.cache.position?.cursor;
      response = await space.call({ method: 'POST', path: '/push', json: { items, cursor } });
    } catch (error) {
      // The database was restored. The pull that follows requeues the older writes ahead of these.
      if (error instanceof Declined && error.code === 'unknown_cursor') break;
      // The rest only wait behind the first, so a long queue is not rewritten at every try.
      await ignoreFailure(
        outbox.update(
          items.slice(0, 1).map(({ id }) => id),
          (item) => ({ ...item, attempts: item.attempts + 1 }),
        ),
      );
      // What got through is settled first, so that a weak signal still makes headway.
      if (acceptedItems.length > 0) break;
      throw error;
    }

    const problems = new Map<string, Problem>();
    for (const [index, item] of queue.splice(0, items.length).entries()) {
      const problem = await findPushProblem(space, item, response.results[index]);
      if (problem) problems.set(item.id, problem);
      else acceptedItems.push(item);
    }
    await outbox.update(problems.keys(), (item) => ({ ...item, problem: problems.get(item.id) }));
  }
  return acceptedItems;
}
