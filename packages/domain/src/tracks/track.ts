import type { Flight, FlightDay, Member } from '@yawstring/contract';
import type { Track } from '@yawstring/contract/tracks';
import { toIso, toMillis } from '@yawstring/format';
import { CLOCK_ERROR_MS, LONGEST_FLIGHT_MS } from '../flights/flightTimes.ts';
import { flightRights } from '../writes/permissions.ts';
import type { Position } from './geometry.ts';

export interface TrackPoint extends Position {
  time: number;
  alt_m?: number;
}

export const pointsOf = ({ points }: Track): TrackPoint[] =>
  points.map(({ time, lat, lon, alt_m }) => ({
    time: toMillis(time),
    lat,
    lon,
    alt_m: alt_m ?? undefined,
  }));

const rounded = (value: number, steps: number) => Math.round(value * steps) / steps;

/** Keeps about a decimetre: further digits are noise, which does not compress. */
export const trackOf = (points: TrackPoint[]): Track => ({
  points: points.map(({ time, lat, lon, alt_m }) => ({
    time: toIso(time),
    lat: rounded(lat, 1e6),
    lon: rounded(lon, 1e6),
    alt_m: alt_m === undefined ? null : rounded(alt_m, 10),
  })),
});

export const mayAttachTrack = (
  actor: Member,
  flight: Flight,
  day: FlightDay | undefined,
): boolean =>
  actor.id === flight.pilot_id ||
  flightRights(actor, flight, { day, graded: false }).edit === 'all';

/** For how long a logged flight and a traced one were both in the air, give or take a clock's error. */
export function millisInCommon(
  logged: Pick<Flight, 'takeoff_at' | 'landing_at'>,
  traced: { takeoff: number; landing: number | null },
): number {
  const landing = logged.landing_at ? toMillis(logged.landing_at) : Infinity;
  const takeoff = Math.max(toMillis(logged.takeoff_at), traced.takeoff);
  return (
    Math.min(landing, traced.landing ?? traced.takeoff + LONGEST_FLIGHT_MS) -
    takeoff +
    CLOCK_ERROR_MS
  );
}
