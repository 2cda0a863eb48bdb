import type { Club, Flight } from '@yawstring/contract';
import { NO_ICAO_CODE } from '../club/newClub.ts';
import { capacityOf } from '../flights/totals.ts';
import type { RowSet } from '../writes/rowSet.ts';
import type { CsvColumns } from './csv.ts';

const homeField = (club: Club): string =>
  club.airfield_icao === NO_ICAO_CODE ? club.name : club.airfield_icao;

const utcTime = (instant: string | null) => instant?.slice(11, 19).replace(/:00$/, '');

/** A flight as our own lists have it, in one member's logbook or else in its pilot's. */
export function flightColumns(club: Club, rows: RowSet, memberId?: string) {
  const nameOf = (id: string | null) => rows.find('members', id)?.display_name;
  const aircraftOf = (flight: Flight) => rows.find('aircraft', flight.aircraft_id);
  return {
    'Date (UTC)': (flight) => flight.takeoff_at.slice(0, 10),
    Type: (flight) => aircraftOf(flight)?.type,
    Registration: (flight) => aircraftOf(flight)?.registration,
    Place: (flight) => flight.place || homeField(club),
    'Takeoff (UTC)': (flight) => utcTime(flight.takeoff_at),
    'Landing (UTC)': (flight) => utcTime(flight.landing_at),
    Minutes: (flight) => flight.duration_min,
    Launch: (flight) => flight.launch,
    'Flown as': (flight) => capacityOf(flight, memberId ?? flight.pilot_id),
    Pilot: (flight) => nameOf(flight.pilot_id),
    Instructor: (flight) => nameOf(flight.instructor_id),
    'Supervised by': (flight) => nameOf(flight.supervisor_id),
    Guest: (flight) => flight.guest_name,
    Remarks: (flight) => flight.remarks,
  } satisfies CsvColumns<Flight>;
}
