import { randomUUID } from 'node:crypto';
import type { FlightDay, PushItem, Weather } from '@yawstring/contract';
import { dayIdFor, gradeIdFor } from '@yawstring/domain';
import { calendarDay, MINUTE_MS, toIso } from '@yawstring/format';
import { upsert } from '../apiUser.ts';
import type { Dice } from '../dice.ts';
import { TWO_SEATERS } from './cast.ts';
import type { FlightPlan, Lesson } from './lessons.ts';

/** A push item, and the name of the member who sends it. */
export interface AuthoredWrite {
  author: string;
  item: PushItem;
}

export interface SeasonContext {
  clubId: string;
  /** The row id for a member's name or an aircraft's registration. */
  getId(nameOrRegistration: string): string;
  random: Dice;
}

interface Participants {
  student: string;
  /** On board a dual flight, and supervising a solo. */
  instructor: string;
}

export interface ScheduledFlight extends Participants, Pick<FlightPlan, 'launch' | 'minutes'> {
  date: string;
  registration: string;
  takeoffMs: number;
  isAirborne?: boolean;
}

export const buildDay = (
  { clubId }: SeasonContext,
  date: string,
  fields: Partial<FlightDay>,
): PushItem => upsert('flight_days', { id: dayIdFor(clubId, date), date, ...fields });

export function buildWeather({ random }: SeasonContext, date: string): Weather {
  const month = calendarDay(date).month() + 1;
  const isSoaringSeason = month >= 4 && month <= 9;
  return {
    wind_deg: 10 * random.between(22, 30),
    wind_kt: random.between(4, 14),
    cloud_base_ft: 100 * (isSoaringSeason ? random.between(36, 52) : random.between(26, 38)),
    visibility_km: random.pick([10, 20, 30]),
    qnh_hpa: random.between(1004, 1026),
    runway: '27',
    thermals: random.pick(isSoaringSeason ? ['Weak', 'Moderate', 'Strong'] : ['None', 'Weak']),
  };
}

/** The grades and comment of `lesson`. A null `flightId` makes it a ground lesson. */
export function buildWriteUp(
  { getId }: SeasonContext,
  { student, instructor }: Participants,
  lesson: Lesson,
  { flightId, createdAt }: { flightId: string | null; createdAt: string },
): AuthoredWrite[] {
  const student_id = getId(student);
  const commonFields = { flight_id: flightId, student_id, created_at: createdAt };
  const items: PushItem[] = lesson.grades.map(([exercise, grade]) =>
    upsert('grades', {
      ...commonFields,
      id: flightId ? gradeIdFor({ id: flightId, pilot_id: student_id }, exercise.id) : randomUUID(),
      earned_at: flightId ? null : createdAt,
      exercise_id: exercise.id,
      grade,
    }),
  );
  if (lesson.comment) items.push(upsert('comments', { ...commonFields, text: lesson.comment }));
  return items.map((item) => ({ author: instructor, item }));
}

/** The flight, followed by its write-up if `lesson` is given. */
export function buildFlight(
  context: SeasonContext,
  flight: ScheduledFlight,
  lesson?: Lesson,
): AuthoredWrite[] {
  const { clubId, getId } = context;
  const flightId = randomUUID();
  const landingAt = toIso(flight.takeoffMs + flight.minutes * MINUTE_MS);
  const isDual = TWO_SEATERS.includes(flight.registration);
  const item = upsert('flights', {
    id: flightId,
    day_id: dayIdFor(clubId, flight.date),
    pilot_id: getId(flight.student),
    [isDual ? 'instructor_id' : 'supervisor_id']: getId(flight.instructor),
    aircraft_id: getId(flight.registration),
    launch: flight.launch,
    takeoff_at: toIso(flight.takeoffMs),
    landing_at: flight.isAirborne ? null : landingAt,
  });
  const writeUp = lesson
    ? buildWriteUp(context, flight, lesson, { flightId, createdAt: landingAt })
    : [];
  return [{ author: flight.instructor, item }, ...writeUp];
}
