import type { EarlierExperience, Flight, Row, Table } from '@yawstring/contract';
import { TABLES, TEXT_LIMITS } from '@yawstring/contract/terms';
import { isInTheAir } from '../flights/flightTimes.ts';
import { isSoloFlight } from '../flights/totals.ts';
import { withDerivedFields } from './applyPayload.ts';
import { isOnDay, type Revision } from './context.ts';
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

/** The fields that `survivor` takes from the entry that is merged into it. */
function getInheritedFields(survivor: Flight, duplicate: Flight): Partial<Flight> {
  const fields: Partial<Flight> = {};
  if (duplicate.track_path && !survivor.track_path) fields.track_path = trackPathOf(survivor.id);
  if (duplicate.supervisor_id && !survivor.supervisor_id && isSoloFlight(survivor))
    fields.supervisor_id = duplicate.supervisor_id;
  if (duplicate.remarks && !survivor.remarks.includes(duplicate.remarks))
    fields.remarks = `${survivor.remarks}\n${duplicate.remarks}`
      .trim()
      .slice(0, TEXT_LIMITS.remarks);
  return fields;
}

function afterFlight(flight: Flight, rows: RowSet): Revision[] {
  const survivor = rows.find('flights', flight.merged_into);
  if (survivor) {
    const fields = getInheritedFields(survivor, flight);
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

/** Two records of one person describe the same old logbook, so their totals must not be summed. */
function chooseLargerExperience(
  preferred: EarlierExperience | null,
  other: EarlierExperience | null,
) {
  if (!preferred || !other) return preferred ?? other;
  const countLaunches = ({ dual_launches, solo_launches }: EarlierExperience) =>
    dual_launches + solo_launches;
  const countMinutes = ({ dual_min, solo_min }: EarlierExperience) => dual_min + solo_min;
  const difference =
    countLaunches(other) - countLaunches(preferred) ||
    countMinutes(other) - countMinutes(preferred);
  return difference > 0 ? other : preferred;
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
export function consequencesOf(revision: Revision, rows: RowSet): Revision[] {
  if (revision.table === 'members') return afterMember(revision as Revision<'members'>, rows);
  return [
    ...restoreReferences(revision, rows),
    ...(revision.table === 'flights' ? afterFlight(revision.after as Flight, rows) : []),
  ];
}
