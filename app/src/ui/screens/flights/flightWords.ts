import type { Flight } from '@yawstring/contract';
import { LAUNCH_METHODS } from '@yawstring/contract/terms';
import { formatLandingTime, UNNAMED_GUEST, type Tally } from '@yawstring/domain';
import {
  capitalised,
  getClubTime,
  counted,
  hoursAndMinutes,
  abbreviateName,
  spokenDuration,
} from '@yawstring/format';
import type { ClubView } from '../../state/records.ts';

export const LAUNCH_OPTIONS = LAUNCH_METHODS.map((value) => ({ value, label: capitalised(value) }));

export const registrationOf = ({ rows }: ClubView, flight: Pick<Flight, 'aircraft_id'>): string =>
  rows.find('aircraft', flight.aircraft_id)?.registration ?? 'Unknown';

/** "with R. Hale", "solo · watched by P. Brandt". */
export function crewText({ nameOf }: ClubView, flight: Flight): string {
  if (flight.instructor_id) return `with ${abbreviateName(nameOf(flight.instructor_id))}`;
  if (flight.guest_name === UNNAMED_GUEST) return 'with a guest';
  if (flight.guest_name) return `guest: ${flight.guest_name}`;
  return flight.supervisor_id
    ? `solo · watched by ${abbreviateName(nameOf(flight.supervisor_id))}`
    : 'solo';
}

/** "10:42–10:47 · 5 min". */
export function timesText(
  { zone }: ClubView,
  { takeoff_at, landing_at, duration_min }: Flight,
): string {
  const takeoff = getClubTime(takeoff_at, zone);
  return landing_at
    ? `${takeoff}–${formatLandingTime(takeoff_at, landing_at, zone)} · ${spokenDuration(duration_min ?? 0)}`
    : `${takeoff} · in the air`;
}

/** "12 flights · 1:26". */
export const tallyText = ({ launches, minutes }: Tally): string =>
  `${counted(launches, 'flight')} · ${hoursAndMinutes(minutes)}`;
