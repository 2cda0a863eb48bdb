import type { Flight, FlightDay, LaunchMethod } from '@yawstring/contract';
import {
  canBeAirborne,
  formatLandingTime,
  instructs,
  isStudent,
  minutesBetween,
  responsibleInstructor,
  UNNAMED_GUEST,
  type Problem,
} from '@yawstring/domain';
import {
  getClubDate,
  getClubTime,
  instantAt,
  isWholeDate,
  MINUTE_MS,
  readTime,
  toIso,
  toMillis,
  type Instant,
} from '@yawstring/format';
import { fieldProblems } from '../../state/attempts.ts';
import type { ClubView } from '../../state/records.ts';

/** A time as it stands in its box. One that came from Now, GPS or a saved flight keeps its seconds. */
export interface EnteredTime {
  text: string;
  exact?: string;
  /** Nobody chose it, so GPS may fill it in. */
  open?: boolean;
}

export interface FlightForm {
  id: string;
  pilot_id: string | null;
  crew: 'dual' | 'solo' | 'guest';
  /** Set when selecting a single-seater changed `crew` to solo. A two-seater restores it. */
  crewBeforeSingleSeater?: FlightForm['crew'];
  /** On board for a dual flight, on the ground for a solo. */
  instructor_id: string | null;
  guest_name: string;
  aircraft_id: string | null;
  launch: LaunchMethod;
  date: string;
  takeoff_at: EnteredTime;
  landing_at: EnteredTime;
  place: string;
  remarks: string;
  source: Flight['source'];
}

export type EnteredFlight = Pick<
  Flight,
  | 'id'
  | 'pilot_id'
  | 'instructor_id'
  | 'supervisor_id'
  | 'guest_name'
  | 'aircraft_id'
  | 'launch'
  | 'takeoff_at'
  | 'landing_at'
  | 'place'
  | 'remarks'
  | 'source'
  | 'day_id'
>;

export const enteredTime = (instant: Instant | null, zone: string): EnteredTime =>
  instant === null
    ? { text: '', open: true }
    : { text: getClubTime(instant, zone), exact: toIso(instant) };

export const toEnteredLanding = (
  takeoff: Instant,
  landing: Instant | null,
  zone: string,
): EnteredTime =>
  landing === null
    ? enteredTime(null, zone)
    : { text: formatLandingTime(takeoff, landing, zone), exact: toIso(landing) };

export const formOfFlight = (flight: Flight, zone: string): FlightForm => ({
  id: flight.id,
  pilot_id: flight.pilot_id,
  crew: flight.instructor_id ? 'dual' : flight.guest_name ? 'guest' : 'solo',
  instructor_id: responsibleInstructor(flight),
  guest_name: flight.guest_name ?? '',
  aircraft_id: flight.aircraft_id,
  launch: flight.launch,
  date: getClubDate(flight.takeoff_at, zone),
  takeoff_at: enteredTime(flight.takeoff_at, zone),
  landing_at: toEnteredLanding(flight.takeoff_at, flight.landing_at, zone),
  place: flight.place ?? '',
  remarks: flight.remarks,
  source: flight.source,
});

/** A student most likely flies with the instructor who holds the phone; anyone else flies alone. */
export function likelyCrew(
  { me, rows }: ClubView,
  pilotId: string | null,
): Pick<FlightForm, 'crew' | 'instructor_id'> {
  const pilot = rows.find('members', pilotId);
  if (pilot && !isStudent(pilot)) return { crew: 'solo', instructor_id: null };
  return { crew: 'dual', instructor_id: instructs(me) && pilotId !== me.id ? me.id : null };
}

export type LastLaunch = Pick<Flight, 'aircraft_id' | 'launch'>;

export function blankFlightForm(
  club: ClubView,
  given: { id: string; now: number; pilotId?: string; date?: string; last?: LastLaunch },
): FlightForm {
  const pilot_id = instructs(club.me) ? (given.pilotId ?? null) : club.me.id;
  const crew = likelyCrew(club, pilot_id);
  const fitting = club.aircraft.filter(
    ({ active, seats }) => active && (seats === 2 || crew.crew === 'solo'),
  );
  const date = given.date && isWholeDate(given.date) ? given.date : club.today;
  return {
    id: given.id,
    pilot_id,
    ...crew,
    guest_name: '',
    aircraft_id:
      (fitting.find(({ id }) => id === given.last?.aircraft_id) ?? fitting[0])?.id ?? null,
    launch: given.last?.launch ?? 'winch',
    date,
    takeoff_at: { ...enteredTime(date === club.today ? given.now : null, club.zone), open: true },
    landing_at: enteredTime(null, club.zone),
    place: '',
    remarks: '',
    source: 'manual',
  };
}

/** Moves `exact` by whole minutes if needed, so that the saved flight displays the landing as `text`. */
function alignLanding(takeoff: string, exact: string, text: string, zone: string): string {
  if (formatLandingTime(takeoff, exact, zone) === text) return exact;
  const rounded = toMillis(takeoff) + minutesBetween(takeoff, exact) * MINUTE_MS;
  const candidates = [-2, -1, 1, 2].map((minutes) => rounded + minutes * MINUTE_MS);
  return toIso(candidates.find((instant) => getClubTime(instant, zone) === text) ?? exact);
}

function readTimes({ date, takeoff_at: takeoff, landing_at: landing }: FlightForm, zone: string) {
  const typed = ({ text }: EnteredTime) => {
    const time = readTime(text);
    return time && isWholeDate(date) ? instantAt(date, time, zone) : null;
  };
  const takeoff_at = takeoff.exact ?? typed(takeoff);
  if (takeoff_at && landing.exact)
    return { takeoff_at, landing_at: alignLanding(takeoff_at, landing.exact, landing.text, zone) };

  const typedLanding = typed(landing);
  // A typed landing takes the takeoff's seconds, so that 10:42 to 10:47 is five minutes.
  const seconds = takeoff_at ? toMillis(takeoff_at) % MINUTE_MS : 0;
  return {
    takeoff_at,
    landing_at: typedLanding && toIso(toMillis(typedLanding) + seconds),
  };
}

/** Whether the flight is too old to be airborne. With no takeoff time yet, its date decides. */
export function mustHaveLanded(form: FlightForm, zone: string, now: number): boolean {
  if (!isWholeDate(form.date)) return false;
  const takeoff = readTimes(form, zone).takeoff_at ?? instantAt(form.date, '23:59', zone);
  return !canBeAirborne(takeoff, now);
}

/** Another date keeps the times as they read and drops their instants. */
export const movedToDate = (
  { takeoff_at, landing_at }: FlightForm,
  date: string,
): Partial<FlightForm> => ({
  date,
  takeoff_at: { text: takeoff_at.text },
  landing_at: { text: landing_at.text },
});

/** The flight that the form describes, or what keeps it from describing one. */
export function readFlightForm(
  form: FlightForm,
  zone: string,
  day: FlightDay | null | undefined,
): { flight?: EnteredFlight; problems: Problem[] } {
  const { id, pilot_id, aircraft_id, crew, launch, source } = form;
  const { takeoff_at, landing_at } = readTimes(form, zone);
  const problems = fieldProblems({
    pilot_id: !pilot_id && 'Choose the pilot.',
    instructor_id:
      crew === 'dual' && !form.instructor_id && 'Choose the instructor, or make it a solo.',
    aircraft_id: !aircraft_id && 'Choose the aircraft.',
    date: !isWholeDate(form.date) && 'Choose the date.',
    takeoff_at: !readTime(form.takeoff_at.text) && 'Enter a time, such as 10:42.',
    landing_at:
      form.landing_at.text !== '' &&
      !readTime(form.landing_at.text) &&
      'Enter a time, such as 10:47.',
  });
  if (problems.length > 0 || !pilot_id || !aircraft_id || !takeoff_at) return { problems };

  const place = form.place.trim() || null;
  return {
    problems,
    flight: {
      id,
      pilot_id,
      aircraft_id,
      launch,
      source,
      takeoff_at,
      landing_at,
      place,
      instructor_id: crew === 'dual' ? form.instructor_id : null,
      supervisor_id: crew === 'solo' ? form.instructor_id : null,
      guest_name: crew === 'guest' ? form.guest_name.trim() || UNNAMED_GUEST : null,
      remarks: form.remarks.trim(),
      // A flight from another airfield is no part of the day at home.
      day_id: (!place && day?.id) || null,
    },
  };
}
