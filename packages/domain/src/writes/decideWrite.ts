import type { Flight, Payload, PushItem, Row, Table } from '@yawstring/contract';
import { toIso, toMillis } from '@yawstring/format';
import { seenBy } from '../club/visibility.ts';
import { survivorOf } from '../training/record.ts';
import { applyPayload, missingFields, startsAfresh } from './applyPayload.ts';
import { consequencesOf } from './consequences.ts';
import { changesOnly, isOnDay, type Problem, type Revision, type WriteContext } from './context.ts';
import { getGradeOverrideRefusal, whyForbidden } from './permissions.ts';
import { repointed } from './references.ts';
import type { RowSet } from './rowSet.ts';
import { problemsWith } from './validation.ts';

export type Verdict =
  /** The write's own revision comes first, then its consequences. */
  | { status: 'applied'; revisions: [Revision, ...Revision[]] }
  | { status: 'superseded'; winner: Row; loser: Row }
  | { status: 'refused'; problems: [Problem, ...Problem[]] };

const refused = (code: string, message: string): Verdict => ({
  status: 'refused',
  problems: [{ code, message }],
});

/** Whether `payload` changes `day_id` or `takeoff_at` so that their dates differ. */
function causesDayMismatch(payload: Payload, stored: Flight | undefined, rows: RowSet): boolean {
  const { day_id, takeoff_at } = { ...stored, ...payload } as Flight;
  if (day_id === stored?.day_id && takeoff_at === stored?.takeoff_at) return false;
  const day = rows.find('flight_days', day_id);
  return day !== undefined && !isOnDay(takeoff_at, day, rows);
}

/** The payload as the club's present state reads it. */
function normalised(
  item: PushItem,
  stored: Row | undefined,
  { actor, now, rows }: WriteContext,
): PushItem {
  const toSurvivor = (target: Table, id: string) =>
    target === 'flights' || target === 'members'
      ? (survivorOf(id, (next) => rows.find(target, next))?.id ?? id)
      : id;
  const payload: Record<string, unknown> & Payload = {
    ...repointed(item.table, item.payload, toSurvivor),
  };
  // A fast clock must not win against edits that have yet to be made.
  if (toMillis(payload.updated_at) > now) payload.updated_at = toIso(now);
  // Concurrent edits or a changed time zone can cause a mismatch, so the flight is not refused.
  if (item.table === 'flights' && causesDayMismatch(payload, stored as Flight | undefined, rows))
    payload.day_id = null;

  // Whoever sends a row back as they were shown it does not mean to blank what was hidden.
  const shown: Record<string, unknown> | undefined = stored && seenBy(actor, item.table, stored);
  if (stored && shown && shown !== stored) {
    for (const [field, value] of Object.entries(stored)) {
      if (shown[field] === null && payload[field] === null) payload[field] = value;
    }
  }
  return { ...item, payload };
}

const mergeTarget = (row: Row | undefined) =>
  row && 'merged_into' in row ? row.merged_into : null;

/** What becomes of one write. The server decides with it, and the app asks it before queueing. */
export function decideWrite(pushed: PushItem, context: WriteContext): Verdict {
  const { table } = pushed;
  if ((pushed.payload.club_id ?? context.actor.club_id) !== context.actor.club_id)
    return refused('wrong_club', 'This record belongs to another club.');

  const stored = context.rows.find(table, pushed.payload.id);
  if (!stored) {
    if (pushed.op === 'delete')
      return refused('not_found', 'The record to delete has not been saved.');
    const missing = missingFields(pushed);
    if (missing.length > 0)
      return refused(
        'incomplete',
        `The record has not been saved, and a new one needs ${missing.join(', ')}.`,
      );
  }

  const item = normalised(pushed, stored, context);
  const after = applyPayload(item, stored, context.actor);
  const revision = { table, before: startsAfresh(item, stored) ? undefined : stored, after };
  const forbidden =
    whyForbidden(revision, context) ?? getGradeOverrideRefusal(pushed, revision, context);
  if (forbidden) return refused('forbidden', forbidden);

  if (stored) {
    // Pinning is no edit, not even a second time: it neither loses to one nor makes one lose.
    if (table === 'comments' && changesOnly(revision as Revision<'comments'>, 'pinned'))
      after.updated_at = stored.updated_at;
    // A merged row is final, and of two crossing merges the first stands.
    const lost =
      after.updated_at < stored.updated_at ||
      mergeTarget(stored) !== null ||
      mergeTarget(after) === after.id;
    if (lost) return { status: 'superseded', winner: stored, loser: after };
  }

  const [problem, ...more] = problemsWith(revision, context);
  if (problem) return { status: 'refused', problems: [problem, ...more] };
  return {
    status: 'applied',
    revisions: [{ table, before: stored, after }, ...consequencesOf(revision, context)],
  };
}
