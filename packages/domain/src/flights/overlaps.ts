import type { Flight } from '@yawstring/contract';

export interface Overlap {
  other: Flight;
  /** The member who is on both flights; absent when they share only the aircraft. */
  memberId: string | undefined;
  /** The other flight took off earlier and has no landing yet: most likely nobody noted it. */
  landingMissing: boolean;
}

const startsBeforeEndOf = (a: Flight, b: Flight) =>
  b.landing_at === null || a.takeoff_at < b.landing_at;

const crewOf = (flight: Flight) =>
  flight.instructor_id ? [flight.pilot_id, flight.instructor_id] : [flight.pilot_id];

/** Flights that need this one's aircraft or crew at the same time. A warning, never a refusal. */
export function overlapsOf(flight: Flight, others: readonly Flight[]): Overlap[] {
  return others.flatMap((other) => {
    if (other.deleted || other.id === flight.id) return [];
    if (!startsBeforeEndOf(flight, other) || !startsBeforeEndOf(other, flight)) return [];
    const memberId = crewOf(flight).find((id) => crewOf(other).includes(id));
    if (!memberId && other.aircraft_id !== flight.aircraft_id) return [];
    return {
      other,
      memberId,
      landingMissing: other.landing_at === null && other.takeoff_at < flight.takeoff_at,
    };
  });
}
