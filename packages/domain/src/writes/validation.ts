import type { Club, Member, Table } from '@yawstring/contract';
import { getClubDate, getClubTime, toMillis } from '@yawstring/format';
import { isHead } from '../club/roles.ts';
import {
  byTakeoff,
  CLOCK_ERROR_MS,
  isInTheAir,
  responsibleInstructor,
} from '../flights/flightTimes.ts';
import { getTimeZone, type Problem, type Revision, type WriteContext } from './context.ts';
import { flightProblems } from './flightValidation.ts';
import type { RowSet } from './rowSet.ts';

function* blanks<R>(row: R, prompts: { [Field in keyof R]?: string }): Iterable<Problem> {
  for (const [field, message] of Object.entries(prompts) as [keyof R & string, string][]) {
    if (String(row[field]).trim() === '') yield { field, code: 'required', message };
  }
}

function isTimeZone(zone: string): boolean {
  try {
    return Boolean(getClubTime(0, zone));
  } catch {
    return false;
  }
}

export function* clubDetailProblems(
  club: Pick<Club, 'name' | 'airfield_icao' | 'lat' | 'lon'>,
): Iterable<Problem> {
  yield* blanks(club, { name: "Enter the club's name." });
  if (!/^[A-Z0-9]{4}$/.test(club.airfield_icao))
    yield {
      field: 'airfield_icao',
      code: 'bad_icao',
      message: 'Enter four letters, or ZZZZ if the field has no code.',
    };
  if (!(Math.abs(club.lat) <= 90))
    yield { field: 'lat', code: 'bad_position', message: 'Latitude lies between 90° S and 90° N.' };
  if (!(Math.abs(club.lon) <= 180))
    yield {
      field: 'lon',
      code: 'bad_position',
      message: 'Longitude lies between 180° W and 180° E.',
    };
}

function* clubProblems({ before, after }: Revision<'clubs'>): Iterable<Problem> {
  if (!before || after.deleted)
    return yield { code: 'fixed', message: 'A club is neither made nor deleted by a push.' };
  yield* clubDetailProblems(after);
  if (!isTimeZone(after.time_zone))
    yield {
      field: 'time_zone',
      code: 'bad_zone',
      message: 'Choose a time zone such as Europe/Berlin.',
    };
}

const canRunClub = (member: Member) => member.active && member.user_id !== null && isHead(member);

function* memberMergeProblems(
  duplicate: Member,
  survivor: Member | undefined,
  rows: RowSet,
): Iterable<Problem> {
  const code = 'cannot_merge';
  if (!survivor || survivor.deleted)
    return yield { code, message: 'Choose another member to merge with.' };
  if (survivor.user_id && duplicate.user_id)
    yield { code, message: 'Both have an account, so they cannot be merged. Retire one instead.' };
  const isEither = (id: string | null) => id === duplicate.id || id === survivor.id;
  if (
    rows
      .all('flights')
      .some((flight) => isEither(flight.pilot_id) && isEither(responsibleInstructor(flight)))
  ) {
    yield { code, message: 'They are on a flight together, so they cannot be one person.' };
  }
}

function* memberProblems(
  { before, after }: Revision<'members'>,
  { rows, now }: WriteContext,
): Iterable<Problem> {
  yield* blanks(after, { display_name: 'Enter a name.' });
  if (
    (after.earlier_experience?.last_flight_on ?? '') >
    getClubDate(now + CLOCK_ERROR_MS, getTimeZone(rows))
  ) {
    yield {
      field: 'last_flight_on',
      code: 'in_future',
      message: 'The last flight cannot be in the future.',
    };
  }
  if (after.merged_into)
    return yield* memberMergeProblems(after, rows.find('members', after.merged_into), rows);
  const stepsDown = before && canRunClub(before) && !canRunClub(after);
  if (
    stepsDown &&
    !rows.all('members').some((member) => member.id !== after.id && canRunClub(member))
  ) {
    yield {
      field: 'roles',
      code: 'last_head',
      message: 'A club needs a training head with an account. Appoint another first.',
    };
  }
}

function* dayProblems(
  { before, after }: Revision<'flight_days'>,
  { rows }: WriteContext,
): Iterable<Problem> {
  const field = 'date';
  // Unlike `before`, `storedDay` is also set when a deleted day is added again.
  const storedDay = rows.find('flight_days', after.id);
  if (storedDay && storedDay.date !== after.date)
    yield { field, code: 'fixed', message: "A flight day's date cannot change." };
  if (
    !after.deleted &&
    rows
      .all('flight_days')
      .some((day) => day.id !== after.id && !day.deleted && day.date === after.date)
  ) {
    yield { field, code: 'date_taken', message: 'There is already a flight day on that date.' };
  }
  for (const list of ['instructor_ids', 'student_ids'] as const) {
    if (after[list].some((id) => !before?.[list].includes(id) && !rows.find('members', id))) {
      yield { field: list, code: 'unknown_member', message: "Choose from the club's members." };
    }
  }
  if (after.deleted && (before ?? after).state !== 'planned')
    yield { code: 'not_planned', message: 'A day can be deleted only while it is planned.' };
  if (before?.state === after.state) return;

  const flights = rows
    .all('flights')
    .filter((flight) => flight.day_id === after.id && !flight.deleted);
  if (before && after.state === 'planned' && flights.length > 0)
    yield { code: 'has_flights', message: 'A day with flights cannot go back to planned.' };
  const open = after.state === 'closed' ? flights.filter(isInTheAir).sort(byTakeoff) : [];
  if (open.length > 0) {
    const names = open.map(
      (flight) =>
        `${rows.find('members', flight.pilot_id)?.display_name} in ${rows.find('aircraft', flight.aircraft_id)?.registration}, launched ${getClubTime(flight.takeoff_at, getTimeZone(rows))}`,
    );
    yield {
      code: 'open_flight',
      message: `The day cannot close. No landing time for ${names.join('; ')}.`,
    };
  }
}

function* writeUpProblems(
  { before, after }: Revision<'grades' | 'comments'>,
  { rows }: WriteContext,
): Iterable<Problem> {
  if (before && (before.student_id !== after.student_id || before.flight_id !== after.flight_id)) {
    return yield {
      code: 'fixed',
      message: 'A grade or comment cannot move to another student or flight.',
    };
  }
  if (!rows.find('members', after.student_id))
    yield {
      field: 'student_id',
      code: 'unknown_member',
      message: 'That student is not in this club.',
    };
  if (after.flight_id === null) return;
  // Removing a grade, or changing a comment that is already on the card, needs no living flight.
  const isRemoval = before !== undefined && after.deleted;
  const isStoredComment = before !== undefined && 'text' in after;
  if (isRemoval || (isStoredComment && !before.deleted)) return;
  const flight = rows.find('flights', after.flight_id);
  if (!flight) yield { code: 'unknown_flight', message: 'Its flight has not been saved.' };
  else if (flight.deleted && !isStoredComment)
    yield { code: 'flight_deleted', message: 'Its flight was deleted.' };
  else if (flight.pilot_id !== after.student_id)
    yield { code: 'wrong_pilot', message: 'Its flight has another pilot.' };
}

function* gradeProblems(revision: Revision<'grades'>, context: WriteContext): Iterable<Problem> {
  const { before, after } = revision;
  yield* writeUpProblems(revision, context);
  if (before && before.exercise_id !== after.exercise_id)
    yield { code: 'fixed', message: 'A grade cannot move to another exercise.' };
  if (!context.rows.find('exercises', after.exercise_id))
    yield {
      field: 'exercise_id',
      code: 'unknown_exercise',
      message: "That exercise is not in this club's syllabus.",
    };
  if (after.earned_at && toMillis(after.earned_at) > context.now + CLOCK_ERROR_MS) {
    yield {
      field: 'earned_at',
      code: 'in_future',
      message: 'A grade cannot be dated in the future.',
    };
  }
}

const checks: {
  [T in Table]: (revision: Revision<T>, context: WriteContext) => Iterable<Problem>;
} = {
  clubs: clubProblems,
  members: memberProblems,
  aircraft: ({ after }) =>
    blanks(after, { registration: 'Enter the registration.', type: 'Enter the type.' }),
  exercises: ({ after }) => blanks(after, { code: 'Enter a code.', title: 'Enter a title.' }),
  flight_days: dayProblems,
  flights: flightProblems,
  grades: gradeProblems,
  comments: (revision, context) => [
    ...writeUpProblems(revision, context),
    ...blanks(revision.after, { text: 'Write the comment.' }),
  ],
  badges: () => [],
};

/** Every rule that the revision breaks, so that a form can show them all at once. */
export const problemsWith = <T extends Table>(
  revision: Revision<T>,
  context: WriteContext,
): Problem[] => [...checks[revision.table](revision, context)];
