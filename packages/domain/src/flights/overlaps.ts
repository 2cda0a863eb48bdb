import type { Flight } from '@yawstring/contract';
import { toMillis } from '@yawstring/format';
import { byTakeoff, CLOCK_ERROR_MS } from './flightTimes.ts';

export interface Overlap {
  other: Flight;
  /** The member who is on both flights; absent when they share only the aircraft. */
  memberId: string | undefined;
  /**
   * `duplicate`: two phones logged one launch. `landing_missing`: the other flight took off earlier
   * and nobody noted its landing.
   */
  cause: 'duplicate' | 'landing_missing' | 'unknown';
}

type Timed = Pick<
  Flight,
  'id' | 'pilot_id' | 'instructor_id' | 'aircraft_id' | 'takeoff_at' | 'landing_at'
>;

const startsBeforeEndOf = (a: Timed, b: Timed) =>
  b.landing_at === null || a.takeoff_at < b.landing_at;

const crewOf = (flight: Timed) =>
  flight.instructor_id ? [flight.pilot_id, flight.instructor_id] : [flight.pilot_id];

function likelyCause(flight: Timed, other: Flight): Overlap['cause'] {
  const sameSeat = flight.pilot_id === other.pilot_id && flight.aircraft_id === other.aircraft_id;
  const later = toMillis(flight.takeoff_at) - toMillis(other.takeoff_at);
  if (sameSeat && Math.abs(later) <= CLOCK_ERROR_MS) return 'duplicate';
  return other.landing_at === null && later > 0 ? 'landing_missing' : 'unknown';
}

/** Flights that need this one's aircraft or crew at the same time. A warning, never a refusal. */
export function overlapsOf(flight: Timed, others: readonly Flight[]): Overlap[] {
  return others.flatMap((other) => {
    if (other.deleted || other.id === flight.id) return [];
    if (!startsBeforeEndOf(flight, other) || !startsBeforeEndOf(other, flight)) return [];
    const memberId = crewOf(flight).find((id) => crewOf(other).includes(id));
    if (!memberId && other.aircraft_id !== flight.aircraft_id) return [];
    return { other, memberId, cause: likelyCause(flight, other) };
  });
}

/** Returns those of `flights` that overlap another of them, in O(n log n) time. */
export function findOverlappingFlights<F extends Timed & { landing_at: string }>(
  flights: readonly F[],
): F[] {
  const overlapping = new Set<F>();
  // Maps an aircraft or member id to its flight with the latest landing so far.
  const lastToLand = new Map<string, F>();
  for (const flight of [...flights].sort(byTakeoff)) {
    for (const id of [flight.aircraft_id, ...crewOf(flight)]) {
      const previous = lastToLand.get(id);
      if (previous && startsBeforeEndOf(flight, previous)) overlapping.add(previous).add(flight);
      if (!previous || flight.landing_at > previous.landing_at) lastToLand.set(id, flight);
    }
  }
  return flights.filter((flight) => overlapping.has(flight));
}
