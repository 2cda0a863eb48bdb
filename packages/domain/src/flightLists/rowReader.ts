import type { LaunchMethod } from '@yawstring/contract';
import type { ShownFlight } from '@yawstring/contract/imports';
import { LAUNCH_METHODS, TEXT_LIMITS } from '@yawstring/contract/terms';
import { addDays, capitalised, MINUTE_MS, toIso, toMillis } from '@yawstring/format';
import { UNNAMED_GUEST } from '../flights/totals.ts';
import {
  isAmong,
  keyOf,
  meaningOf,
  oncePerText,
  parsePersonName,
  quoteText,
  parseRegistration,
} from './cells.ts';
import { LAUNCH_WORDS, type Field, type Layout, type Seating } from './layouts.ts';
import { LEAVE_OUT, type Questions } from './questions.ts';
import { instantOn, passesMidnight, readClock, readDuration } from './writtenTimes.ts';

/** A row's cells. A field that the file has no column for is absent. */
export interface ListRow extends Partial<Record<Field, string>> {
  line: number;
  isLesson?: boolean;
}

export interface ListedFlight extends ShownFlight {
  line: number;
  supervisor: string | null;
  guest: string | null;
  /** Marks a new pilot as a student. */
  inTraining: boolean;
  aircraftType: string;
  place: string;
  remarks: string;
}

export interface Reading {
  layout: Layout;
  questions: Questions;
  zone: string;
  clubZone: string;
  dateOf(cell: string): string | undefined;
  /** The heading over the second name, unless it plainly says "Instructor". */
  openSecondHeading: string | undefined;
  /** Whether the file has a column for the kind of flight. */
  hasPurposes: boolean;
}

/** Why a row is skipped. */
type Reason = string;

const TUG: Reason = "The tug's flight, not a glider's.";
const LAUNCH_OPTIONS = LAUNCH_METHODS.map((value) => ({ value, label: capitalised(value) }));
const SEATING_OPTIONS: { value: Seating; label: string }[] = [
  { value: 'instructor', label: 'The instructor' },
  { value: 'supervisor', label: 'Watching from the ground' },
  { value: 'student', label: 'The student' },
  { value: 'passenger', label: 'A passenger' },
];

const unread = (cell: string | undefined, what: string): Reason =>
  cell ? `${quoteText(cell)} cannot be read as a ${what}.` : `No ${what}.`;

/** Normalised cell values that mark an empty second seat. */
const EMPTY_SEAT_KEYS = 'solo alleinflug na nan nil no x 0';

/** Reads a name, "(Flugauftrag: Name)" or "[passenger]". The last two say who sits there. */
function readSecondSeat(cell: string): { name: string; seating?: Seating } {
  const key = keyOf(cell);
  if (isAmong(key, 'gast guest passenger passagier pax'))
    return { name: UNNAMED_GUEST, seating: 'passenger' };
  const [, supervisor] = /^\((?:flugauftrag|supervisor):(.*)\)$/i.exec(cell) ?? [];
  if (supervisor) return { name: parsePersonName(supervisor), seating: 'supervisor' };
  const name = parsePersonName(cell);
  const nameKey = keyOf(name);
  return { name: nameKey === '' || isAmong(nameKey, EMPTY_SEAT_KEYS) ? '' : name };
}

function timesReader({ layout, zone, clubZone, dateOf }: Reading) {
  const clockOf = oncePerText(readClock);
  return (row: ListRow): Pick<ListedFlight, 'takeoff_at' | 'landing_at'> | Reason => {
    const date = dateOf(row.date ?? '');
    if (!date) return unread(row.date, 'date');
    const takeoff = clockOf(row.takeoff ?? '');
    if (!takeoff) return unread(row.takeoff, 'takeoff time');
    const takeoff_at = instantOn(date, takeoff, zone);

    if (row.landing === undefined || (row.landing === '' && row.duration)) {
      const minutes = readDuration(row.duration ?? '');
      if (minutes === undefined) return unread(row.duration, 'duration');
      return { takeoff_at, landing_at: toIso(toMillis(takeoff_at) + minutes * MINUTE_MS) };
    }
    const landing = clockOf(row.landing);
    if (!landing) return unread(row.landing, 'landing time');
    const landing_at = instantOn(date, landing, zone);
    if (landing_at >= takeoff_at) return { takeoff_at, landing_at };
    const nextDay = instantOn(addDays(date, 1), landing, zone);
    const isNextDay = layout.verbatim || passesMidnight(takeoff_at, nextDay, clubZone);
    return { takeoff_at, landing_at: isNextDay ? nextDay : landing_at };
  };
}

function whyTooLong(flight: ListedFlight): Reason | undefined {
  const { pilot, instructor, supervisor, guest, aircraftType, place } = flight;
  const over = (text: string | null, limit: number) =>
    text && text.length > limit
      ? `${quoteText(text)} is longer than ${limit} characters.`
      : undefined;
  return (
    [pilot, instructor, supervisor, guest, aircraftType, place]
      .map((text) => over(text, TEXT_LIMITS.name))
      .find(Boolean) ??
    over(flight.registration, TEXT_LIMITS.code) ??
    over(flight.remarks, TEXT_LIMITS.remarks)
  );
}

/** Returns a parser that converts a row of one file to a flight, or to its skip reason. */
export function createRowParser(reading: Reading): (row: ListRow) => ListedFlight | Reason {
  const { layout, questions, openSecondHeading, hasPurposes } = reading;
  const keepVerbatim = (cell: string) => cell;
  const readTimes = timesReader(reading);
  const readName = layout.verbatim ? keepVerbatim : oncePerText(parsePersonName);
  const readRegistration = layout.verbatim ? keepVerbatim : oncePerText(parseRegistration);
  const readSecondName = oncePerText<ReturnType<typeof readSecondSeat>>(
    layout.verbatim ? (name) => ({ name }) : readSecondSeat,
  );
  const readPurpose = oncePerText((cell) => meaningOf(cell, layout.purposes));
  const readLaunch = oncePerText((cell) =>
    meaningOf<LaunchMethod | 'tug'>(cell, layout.launchCodes, LAUNCH_WORDS),
  );
  const askLaunch = oncePerText((code) =>
    questions.ask({
      kind: 'launch',
      topic: `${keyOf(layout.name)}:${keyOf(code)}`,
      subject: code ? `Launch method ${quoteText(code)}` : 'Launch method where none is given',
      options: [...LAUNCH_OPTIONS, LEAVE_OUT],
    }),
  );
  const askSeating = oncePerText((purpose) =>
    questions.ask({
      kind: 'seating',
      topic: `${keyOf(openSecondHeading ?? '')}:${keyOf(purpose)}`,
      subject: `${quoteText(openSecondHeading ?? '')}${purpose && ` on flights marked ${quoteText(purpose)}`} is`,
      options: SEATING_OPTIONS,
      assumed: hasPurposes ? layout.usualSeating : undefined,
    }),
  );
  const inferSeating = (row: ListRow) => {
    if (layout.lessonFlags) return row.isLesson ? 'student' : 'passenger';
    if (openSecondHeading === undefined) return 'instructor';
    return askSeating(row.purpose ?? '').answer as Seating | null;
  };

  return (row) => {
    const purpose = readPurpose(row.purpose ?? '');
    const code = row.launch ?? '';
    if (purpose === 'tug' || readLaunch(code) === 'tug') return TUG;
    const times = readTimes(row);
    if (typeof times === 'string') return times;
    const firstSeatName = readName(row.pilot ?? '');
    if (!firstSeatName) return 'No pilot.';
    const registration = readRegistration(row.registration ?? '').toUpperCase();
    if (!registration) return 'No registration.';

    const launch = readLaunch(code) ?? askLaunch(code).answer;
    if (!launch) return unread(code, 'launch method');
    if (launch === LEAVE_OUT.value) return `Launch method ${quoteText(code)} is left out.`;

    const secondSeat = readSecondName(row.second ?? '');
    const seating = secondSeat.name
      ? (secondSeat.seating ?? purpose ?? inferSeating(row))
      : undefined;
    if (seating === null) return 'The list does not say which of the two is the instructor.';
    const getSecondNameIf = (...seatings: Seating[]) =>
      seating && seatings.includes(seating) ? secondSeat.name : null;
    const instructor =
      seating === 'student' ? firstSeatName : getSecondNameIf('instructor', 'checker');
    if (layout.requiresInstructorName && purpose === 'instructor' && !instructor)
      return 'A dual flight, but no instructor is named.';
    const supervisor = getSecondNameIf('supervisor') ?? (readName(row.supervisor ?? '') || null);
    const flight: ListedFlight = {
      line: row.line,
      pilot: getSecondNameIf('student') ?? firstSeatName,
      instructor,
      supervisor: instructor ? null : supervisor,
      guest: getSecondNameIf('passenger') ?? (readName(row.guest ?? '') || null),
      inTraining: purpose
        ? purpose === 'instructor' || purpose === 'supervisor'
        : Boolean(instructor ?? supervisor),
      registration,
      aircraftType: row.aircraftType ?? '',
      launch: launch as LaunchMethod,
      takeoff_at: times.takeoff_at,
      landing_at: times.landing_at,
      place: row.place ?? '',
      remarks: row.remarks ?? '',
    };
    return whyTooLong(flight) ?? flight;
  };
}
