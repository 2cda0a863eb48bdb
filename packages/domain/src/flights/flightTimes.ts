import type { Flight } from '@yawstring/contract';
import { getClubTime, HOUR_MS, MINUTE_MS, toIso, toMillis, type Instant } from '@yawstring/format';
import { compareText } from '../ordering.ts';

export const SHORTEST_FLIGHT_MS = MINUTE_MS;
export const LONGEST_FLIGHT_MS = 14 * HOUR_MS;
export const CLOCK_ERROR_MS = 5 * MINUTE_MS;

export type LandedFlight = Flight & { landing_at: string; duration_min: number };

/** Only such a flight counts in totals, badges and the traffic light. */
export const hasLanded = (flight: Flight): flight is LandedFlight =>
  !flight.deleted && flight.landing_at !== null;

export const isInTheAir = (flight: Flight): boolean =>
  !flight.deleted && flight.landing_at === null;

/** False once more than the longest flight has passed since `takeoff`. */
export const canBeAirborne = (takeoff: Instant, now: number): boolean =>
  now - toMillis(takeoff) <= LONGEST_FLIGHT_MS;

type TakeoffSortKey = Pick<Flight, 'id' | 'takeoff_at'>;

export const byTakeoff = (a: TakeoffSortKey, b: TakeoffSortKey): number =>
  compareText(a.takeoff_at, b.takeoff_at) || compareText(a.id, b.id);

export const minutesBetween = (takeoff: Instant, landing: Instant): number =>
  Math.round((toMillis(landing) - toMillis(takeoff)) / MINUTE_MS);

/** `takeoff` plus the rounded duration as `HH:mm`, so that a line without seconds still adds up. */
export const formatLandingTime = (takeoff: Instant, landing: Instant, zone: string): string =>
  getClubTime(toMillis(takeoff) + minutesBetween(takeoff, landing) * MINUTE_MS, zone);

/** A cable break can be over in 40 s. It is recorded as the shortest flight there can be. */
export function recordedLanding(
  takeoff: Instant,
  touchdown: Instant,
): { landing_at: string; lengthened: boolean } {
  const earliest = toMillis(takeoff) + SHORTEST_FLIGHT_MS;
  return {
    landing_at: toIso(Math.max(earliest, toMillis(touchdown))),
    lengthened: toMillis(touchdown) < earliest,
  };
}

/** The instructor who answers for this flight, on board or on the ground. */
export const responsibleInstructor = (
  flight: Pick<Flight, 'instructor_id' | 'supervisor_id'>,
): string | null => flight.instructor_id ?? flight.supervisor_id;
