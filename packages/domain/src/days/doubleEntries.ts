import type { Flight } from '@yawstring/contract';
import { overlapsOf } from '../flights/overlaps.ts';
import { compareText, groupBy } from '../ordering.ts';

export interface DoubleEntry {
  kept: Flight;
  double: Flight;
}

// Every phone must keep the same one: the entry that knows more, and then the lower id.
const knowledge = (flight: Flight) =>
  2 * Number(flight.landing_at !== null) + Number(flight.source === 'gps');
const isBetter = (a: Flight, b: Flight) =>
  (knowledge(b) - knowledge(a) || compareText(a.id, b.id)) < 0;

/** Launches that two phones seem to have logged. */
export function doubleEntries(flights: readonly Flight[]): DoubleEntry[] {
  return [
    ...groupBy(
      flights.filter((flight) => !flight.deleted),
      (flight) => flight.pilot_id,
    ).values(),
  ].flatMap((own) =>
    own.flatMap((kept) =>
      overlapsOf(kept, own).flatMap(({ other, cause }) =>
        cause === 'duplicate' && isBetter(kept, other) ? { kept, double: other } : [],
      ),
    ),
  );
}
