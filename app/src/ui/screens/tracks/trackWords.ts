import { formatLandingTime } from '@yawstring/domain';
import { getObservedLanding, type DetectedFlight } from '@yawstring/domain/tracks/detector';
import { getClubDate, getClubTime, shortDate } from '@yawstring/format';
import type { Recording } from '../../../application/tracks/recorder.ts';
import type { ClubView } from '../../state/records.ts';

export const ACCESS_OFF = 'Location access off — enter times manually';
export const LANDING_MISSED = 'GPS missed the landing, so enter its time.';
export const TRACK_NOT_KEPT = "The track was not saved: this device's storage is full.";

export function phaseOf({ running, current, latest }: Recording): string {
  if (!current) return latest ? 'Waiting for takeoff' : 'Waiting for a GPS signal';
  if (current.landing !== null) return 'Landed';
  return running ? 'In the air' : 'Stopped in the air';
}

export function tracedTimesText({ zone, today }: ClubView, flight: DetectedFlight): string {
  const landingTime = getObservedLanding(flight);
  const landing = landingTime === null ? '' : formatLandingTime(flight.takeoff, landingTime, zone);
  return `${shortDate(getClubDate(flight.takeoff, zone), today)}, ${getClubTime(flight.takeoff, zone)}–${landing}`;
}

export const heightText = (metres: number | undefined): string =>
  metres === undefined ? '–' : `${Math.round(metres)} m`;

export function distanceText(metres: number): string {
  if (metres < 1_000) return `${Math.round(metres)} m`;
  return `${Number((metres / 1_000).toFixed(metres < 100_000 ? 1 : 0))} km`;
}
