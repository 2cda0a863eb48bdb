import type { Club } from '@yawstring/contract';
import { HOUR_MS, instantAt, toMillis } from '@yawstring/format';
import { getTimes } from 'suncalc';

const WEATHER_KEEPS_MS = 3 * HOUR_MS;

export const weatherIsStale = (observedAt: string, now: number): boolean =>
  now - toMillis(observedAt) > WEATHER_KEEPS_MS;

/** Undefined where the sun does not set, or does not rise, on that date. */
export function sunsetOn(
  date: string,
  club: Pick<Club, 'lat' | 'lon' | 'time_zone'>,
): number | undefined {
  const noon = new Date(instantAt(date, '12:00', club.time_zone));
  return getTimes(noon, club.lat, club.lon).sunset?.getTime() || undefined;
}
