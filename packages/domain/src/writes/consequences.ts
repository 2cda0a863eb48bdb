import type { Flight, Row, Table } from '@yawstring/contract';
import { TABLES } from '@yawstring/contract/terms';
import { isInTheAir } from '../flights/flightTimes.ts';
import { withDerivedFields } from './applyPayload.ts';
import { isOnDay, type Revision, type WriteContext } from './context.ts';
import { chooseLargerExperience, getInheritedFields } from './mergedFields.ts';
import { referencesOf, repointed } from './references.ts';
import type { RowSet } from './rowSet.ts';

// A consequence keeps the row's `updated_at`: it is nobody's edit, so no queued edit loses to it.
const revised = <T extends Table>(
  table: T,
  before: Row<T>,
  changes: Partial<Row<T>>,
): Revision<T> => ({
  table,
  before,
  after: withDerivedFields(table, { ...before, ...changes }, before),
});

function handOver(merged: Table, from: string, to: string, rows: RowSet): Revision[] {
  return TABLES.flatMap((table) =>
    rows.all(table).flatMap((row) => {
      const moved = repointed(table, row, (target, id) =>
        target === merged && id === from ? to : id,
      );
      return moved === row ? [] : [revised(table, row, moved)];
    }),
  );
}

function afterFlight(flight: Flight, context: WriteContext): Revision[] {
  const { rows } = context;
  const survivor = rows.find('flights', flight.merged_into);
  if (survivor) {
    const fields = getInheritedFields(survivor, flight, context);
    if (flight.track_path && !survivor.track_path) fields.track_path = trackPathOf(survivor.id);
    return [
      ...handOver('flights', flight.id, survivor.id, rows),
      ...(Object.keys(fields).length > 0 ? [revised('flights', survivor, fields)] : []),
    ];
  }
  const day = rows.find('flight_days', flight.day_id);
  return day?.state === 'closed' && isInTheAir(flight) && isOnDay(flight.takeoff_at, day, rows)
    ? [revised('flight_days', day, { state: 'debrief' })]
    : [];
}

function afterMember({ before, after: duplicate }: Revision<'members'>, rows: RowSet): Revision[] {
  const survivor = rows.find('members', duplicate.merged_into);
  if (!survivor) return [];
  // The merging write deactivates `duplicate`, and could also clear the last head's roles.
  const { roles, active } = before ?? duplicate;
  return [
    revised('members', duplicate, { user_id: null, email: null }),
    revised('members', survivor, {
      user_id: survivor.user_id ?? duplicate.user_id,
      email: survivor.email ?? duplicate.email,
      roles: [...survivor.roles, ...roles],
      active: survivor.active || active,
      earlier_experience: chooseLargerExperience(
        survivor.earlier_experience,
        duplicate.earlier_experience,
      ),
    }),
    ...handOver('members', duplicate.id, survivor.id, rows),
  ];
}

export const trackPathOf = (flightId: string): string => `/flights/${flightId}/track`;

/**
 * Undeletes the members and aircraft that a new or restored row refers to, as after an import was
 * undone. They stay inactive, because only a head may give a member access.
 */
function restoreReferences({ table, before, after }: Revision, rows: RowSet): Revision[] {
  if (after.deleted || before?.deleted === false) return [];
  const revisionsById = new Map<string, Revision>();
  for (const [target, id] of referencesOf(table, after)) {
    const row = target === 'members' || target === 'aircraft' ? rows.find(target, id) : undefined;
    const isMerged = row && 'merged_into' in row && row.merged_into !== null;
    if (row?.deleted && !isMerged)
      revisionsById.set(id, revised<Table>(target, row, { deleted: false }));
  }
  return [...revisionsById.values()];
}

/** What else changes because of this revision. */
export function consequencesOf(revision: Revision, context: WriteContext): Revision[] {
  const { rows } = context;
  if (revision.table === 'members') return afterMember(revision as Revision<'members'>, rows);
  return [
    ...restoreReferences(revision, rows),
    ...(revision.table === 'flights' ? afterFlight(revision.after as Flight, context) : []),
  ];
}
