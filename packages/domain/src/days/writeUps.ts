import type { Comment, Flight, Grade } from '@yawstring/contract';
import { byTakeoff, hasLanded, responsibleInstructor } from '../flights/flightTimes.ts';
import { groupBy } from '../ordering.ts';

export interface DueWriteUp {
  /** The last flight of the run, which takes the grades. */
  flight: Flight;
  flights: number;
}

/** The flights that have a grade or a comment, also by way of an entry merged into them. */
export function writtenUpIds(rows: readonly (Flight | Grade | Comment)[]): Set<string | null> {
  const ids = new Set<string | null>();
  for (const row of rows) if ('flight_id' in row && !row.deleted) ids.add(row.flight_id);
  for (const row of rows) if ('merged_into' in row && ids.has(row.id)) ids.add(row.merged_into);
  return ids;
}

/** One write-up covers a run of circuits: a pilot's flights in a row with one instructor on one day. */
export function dueWriteUps(
  flightsOfDay: readonly Flight[],
  writtenUp: ReadonlySet<string | null>,
): DueWriteUp[] {
  const due: DueWriteUp[] = [];
  for (const flights of groupBy(
    flightsOfDay.filter(hasLanded).sort(byTakeoff),
    (flight) => flight.pilot_id,
  ).values()) {
    let run = 0;
    flights.forEach((flight, index) => {
      const instructorId = responsibleInstructor(flight);
      const next = flights[index + 1];
      run = instructorId && !writtenUp.has(flight.id) ? run + 1 : 0;
      if (run === 0 || (next && responsibleInstructor(next) === instructorId)) return;
      due.push({ flight, flights: run });
      run = 0;
    });
  }
  return due;
}
