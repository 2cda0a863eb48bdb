import type { Flight, Row, Table } from '@yawstring/contract';
import { TABLES } from '@yawstring/contract/terms';
import { isInTheAir } from '../flights/flightTimes.ts';
import { withDerivedFields } from './applyPayload.ts';
import { isOnDay, type Revision } from './context.ts';
import { repointed } from './references.ts';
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

function afterFlight(flight: Flight, rows: RowSet): Revision[] {
  const survivor = rows.find('flights', flight.merged_into);
  if (survivor) {
    const takesTrack = flight.track_path !== null && survivor.track_path === null;
    return [
      ...handOver('flights', flight.id, survivor.id, rows),
      ...(takesTrack
        ? [revised('flights', survivor, { track_path: trackPathOf(survivor.id) })]
        : []),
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
      earlier_experience: survivor.earlier_experience ?? duplicate.earlier_experience,
    }),
    ...handOver('members', duplicate.id, survivor.id, rows),
  ];
}

export const trackPathOf = (flightId: string): string => `/flights/${flightId}/track`;

/** What else changes because of this revision. */
export function consequencesOf(revision: Revision, rows: RowSet): Revision[] {
  if (revision.table === 'flights') return afterFlight(revision.after as Flight, rows);
  return revision.table === 'members' ? afterMember(revision as Revision<'members'>, rows) : [];
}
