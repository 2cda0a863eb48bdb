import { z } from 'zod';
import {
  DAY_STATES,
  GRADE_LETTERS,
  HIGHEST_PHASE,
  LAUNCH_METHODS,
  ROLES,
  TEXT_LIMITS,
  type Table,
} from './terms.ts';
import { dateSchema, idSchema, instantSchema, textSchema } from './values.ts';
import { weatherSchema } from './weather.ts';

// These schemas check shape and size. What a value must mean is checked in @yawstring/domain,
// which the app's forms run too.

const optionalId = idSchema.nullable();
const count = z.int().min(0).max(1_000_000);
const name = textSchema(TEXT_LIMITS.name).trim();
const code = textSchema(TEXT_LIMITS.code).trim();
const notes = textSchema(TEXT_LIMITS.notes);
const people = z.array(idSchema).max(1_000);

const synced = z.object({
  id: idSchema,
  club_id: idSchema,
  deleted: z.boolean(),
  updated_at: instantSchema,
});

const licenceMinimums = z.object({
  training_min: count,
  dual_min: count,
  solo_min: count,
  launches: count,
  by_method: z.record(z.enum(LAUNCH_METHODS), z.object({ dual: count, solo: count, total: count })),
});

const club = synced.extend({
  name,
  airfield_icao: code.toUpperCase(),
  lat: z.number(),
  lon: z.number(),
  created_at: instantSchema,
  time_zone: name,
  /** The language that instructors dictate in, as two letters of ISO 639-1. */
  language: z.string().regex(/^[a-z]{2}$/),
  /** The title of phase 1 comes first. */
  phase_titles: z.array(name).max(HIGHEST_PHASE),
  syllabus_checked: z.boolean(),
  licence_minimums: licenceMinimums,
  /** What the head answered about unknown names and launch codes in imported flight lists. */
  import_answers: z.record(textSchema(TEXT_LIMITS.title), name),
});

const earlierExperience = z.object({
  dual_launches: count,
  dual_min: count,
  solo_launches: count,
  solo_min: count,
  last_flight_on: dateSchema.nullable(),
  /** How those launches were made; without it they count for no method's minimum. */
  launch: z.enum(LAUNCH_METHODS).nullish(),
});

const member = synced.extend({
  user_id: optionalId,
  email: textSchema(TEXT_LIMITS.email).nullable(),
  display_name: name,
  roles: z.array(z.enum(ROLES)).max(ROLES.length),
  active: z.boolean(),
  joined_at: instantSchema,
  earlier_experience: earlierExperience.nullable(),
  merged_into: optionalId,
});

const aircraft = synced.extend({
  registration: code.toUpperCase(),
  type: name,
  seats: z.int().min(1).max(2),
  active: z.boolean(),
});

/** The fields of an exercise that decide whether a phase is complete. */
const exerciseRule = z.object({
  phase: z.int().min(1).max(HIGHEST_PHASE),
  required_grade: z.enum(['S', 'M']),
  archived: z.boolean(),
});

const exercise = synced.extend({
  code,
  title: textSchema(TEXT_LIMITS.title).trim(),
  order: z.int32(),
  ...exerciseRule.shape,
  /** Oldest first. Badges are replayed against them, so that a syllabus edit revokes none. */
  previous_rules: z.array(exerciseRule.extend({ valid_until: instantSchema })),
  /** Set when added to a syllabus in use, so that it takes no earlier badge away. */
  added_at: instantSchema.nullable(),
});

const flightDay = synced.extend({
  date: dateSchema,
  state: z.enum(DAY_STATES),
  programme: notes,
  weather_json: weatherSchema.nullable(),
  weather_fetched_at: instantSchema.nullable(),
  debrief: notes.nullable(),
  instructor_ids: people,
  student_ids: people,
});

/** The fields by which a device files a flight. */
const flightFiling = z.object({
  day_id: optionalId,
  pilot_id: idSchema,
  instructor_id: optionalId,
  takeoff_at: instantSchema,
});

const flight = synced.extend({
  ...flightFiling.shape,
  supervisor_id: optionalId,
  guest_name: name.nullable(),
  aircraft_id: idSchema,
  launch: z.enum(LAUNCH_METHODS),
  landing_at: instantSchema.nullable(),
  duration_min: z.number().nullable(),
  /** Empty for the home field. */
  place: name.nullable(),
  remarks: textSchema(TEXT_LIMITS.remarks),
  track_path: textSchema(TEXT_LIMITS.title).nullable(),
  source: z.enum(['manual', 'gps']),
  logged_by: optionalId,
  merged_into: optionalId,
  import_id: optionalId,
  /** Earlier filings, so that a device drops its old copy without searching for it. */
  refiled_from: z.array(flightFiling),
});

const grade = synced.extend({
  flight_id: optionalId,
  student_id: idSchema,
  exercise_id: idSchema,
  grade: z.enum(GRADE_LETTERS),
  instructor_id: idSchema,
  created_at: instantSchema,
  /** Orders a grade that has no flight. */
  earned_at: instantSchema.nullable(),
});

const comment = synced.extend({
  student_id: idSchema,
  flight_id: optionalId,
  author_id: idSchema,
  text: notes,
  raw_transcript: notes.nullable(),
  created_at: instantSchema,
  pinned: z.boolean(),
});

const badge = synced.extend({ student_id: idSchema, kind: name, earned_at: instantSchema });

export const recordSchemas = {
  clubs: club,
  members: member,
  aircraft,
  exercises: exercise,
  flight_days: flightDay,
  flights: flight,
  grades: grade,
  comments: comment,
  badges: badge,
} satisfies Record<Table, z.ZodObject>;

export type Club = z.infer<typeof club>;
export type LicenceMinimums = z.infer<typeof licenceMinimums>;
export type Member = z.infer<typeof member>;
export type EarlierExperience = z.infer<typeof earlierExperience>;
export type Aircraft = z.infer<typeof aircraft>;
export type Exercise = z.infer<typeof exercise>;
export type FlightDay = z.infer<typeof flightDay>;
export type Flight = z.infer<typeof flight>;
export type FlightFiling = z.infer<typeof flightFiling>;
export type Grade = z.infer<typeof grade>;
export type Comment = z.infer<typeof comment>;
export type Badge = z.infer<typeof badge>;

export interface Rows {
  clubs: Club;
  members: Member;
  aircraft: Aircraft;
  exercises: Exercise;
  flight_days: FlightDay;
  flights: Flight;
  grades: Grade;
  comments: Comment;
  badges: Badge;
}
export type Row<T extends Table = Table> = Rows[T];
export type RowsByTable = { [T in Table]: Row<T>[] };
