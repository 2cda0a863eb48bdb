import type { Flight, Grade, GradeLetter } from '@yawstring/contract';
import { byTakeoff, hasLanded, type LandedFlight } from '../flights/flightTimes.ts';
import { compareText } from '../ordering.ts';

/** One pilot's flights and grades, deleted ones included. */
export interface TrainingRecord {
  flights: readonly Flight[];
  grades: readonly Grade[];
}

export interface CountedGrade {
  grade: Grade;
  /** Absent for a ground lesson or a grade carried over from paper. */
  flight: LandedFlight | undefined;
  at: string;
}

/** What counts of a record, oldest first. */
export interface Timeline {
  flights: LandedFlight[];
  grades: CountedGrade[];
}

export type CurrentGrades = Record<string, GradeLetter>;

/** Follows merges to the row that stands for this one. */
export function survivorOf<R extends { merged_into: string | null }>(
  id: string,
  find: (id: string) => R | undefined,
): R | undefined {
  let row = find(id);
  // A queued merge can cross a pulled one and close a loop until the server answers.
  const passed = new Set([id]);
  while (row?.merged_into && !passed.has(row.merged_into)) {
    passed.add(row.merged_into);
    row = find(row.merged_into);
  }
  return row;
}

export function timelineOf(record: TrainingRecord): Timeline {
  const flightsById = new Map(record.flights.map((flight) => [flight.id, flight]));
  const candidates: CountedGrade[] = [];
  for (const grade of record.grades) {
    if (grade.deleted) continue;
    if (grade.flight_id === null) {
      candidates.push({ grade, flight: undefined, at: grade.earned_at ?? grade.created_at });
      continue;
    }
    const flight = survivorOf(grade.flight_id, (id) => flightsById.get(id));
    if (flight && hasLanded(flight)) candidates.push({ grade, flight, at: flight.takeoff_at });
  }
  // By takeoff first: writing up the morning in the evening must not override the afternoon.
  candidates.sort(
    (a, b) =>
      compareText(a.at, b.at) ||
      compareText(a.grade.created_at, b.grade.created_at) ||
      compareText(a.grade.id, b.grade.id),
  );

  // A flight has one grade per exercise. After a merge it can hold two, and the later counts.
  const slotOf = ({ flight, grade }: CountedGrade) =>
    flight ? flight.id + grade.exercise_id : grade.id;
  const latest = new Map(candidates.map((candidate) => [slotOf(candidate), candidate]));
  return {
    flights: record.flights.filter(hasLanded).sort(byTakeoff),
    grades:
      latest.size === candidates.length
        ? candidates
        : candidates.filter((candidate) => latest.get(slotOf(candidate)) === candidate),
  };
}

export const currentGrades = (grades: readonly CountedGrade[]): CurrentGrades =>
  Object.fromEntries(grades.map(({ grade }) => [grade.exercise_id, grade.grade]));
