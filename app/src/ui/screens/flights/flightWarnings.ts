import type { Club } from '@yawstring/contract';
import { isSoloFlight, isStudent, type Overlap } from '@yawstring/domain';
import { metresBetween, type Position } from '@yawstring/domain/tracks/geometry';
import { pilotShelf } from '../../../application/records/shelves.ts';
import { useClub, useHasHistory, useShelves, type ClubView } from '../../state/records.ts';
import type { FlightForm } from './flightForm.ts';
import { registrationOf, timesText } from './flightWords.ts';

const HOME_AIRFIELD_RADIUS_KM = 10;

export function describeOverlap(club: ClubView, { other, memberId, cause }: Overlap): string {
  const subject = memberId ? club.nameOf(memberId) : registrationOf(club, other);
  const summary = {
    duplicate: 'This launch may be logged already',
    landing_missing: `${subject} has not landed yet`,
    unknown: `${subject} is on another flight then`,
  }[cause];
  const details = [
    club.nameOf(other.pilot_id),
    registrationOf(club, other),
    timesText(club, other),
  ].filter((detail) => cause === 'duplicate' || detail !== subject);
  return `${summary}: ${details.join(' · ')}`;
}

export function getAirfieldWarning(
  club: Club,
  { place }: FlightForm,
  takeoffPosition: Position | undefined,
): string | undefined {
  if (!takeoffPosition || place.trim()) return undefined;
  const distanceKm = Math.round(metresBetween(club, takeoffPosition) / 1000);
  return distanceKm > HOME_AIRFIELD_RADIUS_KM
    ? `It took off ${distanceKm} km from the club. Enter its airfield.`
    : undefined;
}

export function useFirstSoloWarning({ pilot_id, crew }: FlightForm): string | undefined {
  const pilot = useClub().rows.find('members', pilot_id);
  const hasHistory = useHasHistory();
  const mayBeFirstSolo =
    crew === 'solo' && !!pilot && isStudent(pilot) && !pilot.earlier_experience?.solo_launches;
  const flights = useShelves(...(mayBeFirstSolo ? [pilotShelf(pilot.id, 'flights')] : []));
  if (!mayBeFirstSolo || !hasHistory || !flights) return undefined;

  const hasFlownSolo = flights.some((flight) => !flight.deleted && isSoloFlight(flight));
  return hasFlownSolo ? undefined : `This would be ${pilot.display_name}'s first solo.`;
}
