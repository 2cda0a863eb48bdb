import { decideWrite, type Problem, type WriteContext } from '@yawstring/domain';
import type { ClubSpace } from '../clubSpace.ts';
import type { OutboxItem } from './outbox.ts';
import { isRowDeleted, matchesRow } from './pushProblems.ts';
import { loadWriteContext } from './repair.ts';

const ROW_RESTORED: Problem = {
  code: 'row_restored',
  message: 'This was deleted, and has come back without your change.',
};

/** Refusals that a change to another row can resolve. */
const RETRYABLE_CODES = [
  'unknown_aircraft',
  'unknown_day',
  'unknown_exercise',
  'unknown_flight',
  'unknown_member',
  'incomplete',
  'not_found',
  'flight_deleted',
  'graded',
  'commented',
  'wrong_pilot',
];

const isWaitingForRow = ({ problem }: OutboxItem) =>
  isRowDeleted(problem) || RETRYABLE_CODES.includes(problem?.code ?? '');

/** Returns the problem that `item` has in `context`, or undefined if it can be requeued. */
function findCurrentProblem(item: OutboxItem, context: WriteContext): Problem | undefined {
  if (isRowDeleted(item.problem)) {
    const row = context.rows.find(item.table, item.payload.id);
    if (!row || row.deleted) return item.problem;
    // The server has a receipt for this item, so it would acknowledge a replay without applying it.
    return matchesRow(item, row) ? undefined : ROW_RESTORED;
  }
  const verdict = decideWrite(item, context);
  if (verdict.status !== 'refused') return undefined;
  return item.problem?.code === 'flight_deleted' ? verdict.problems[0] : item.problem;
}

/** Updates the parked items that wait for a row which another device has since sent, restored or deleted. */
export async function reassessParkedItems(space: ClubSpace): Promise<void> {
  const items = space.outbox.parked.filter(isWaitingForRow);
  if (items.length === 0) return;
  const context = await loadWriteContext(space, items);
  const changedIds = items
    .filter((item) => findCurrentProblem(item, context)?.code !== item.problem?.code)
    .map(({ id }) => id);
  await space.outbox.update(changedIds, (item) => ({
    ...item,
    problem: findCurrentProblem(item, context),
  }));
}
