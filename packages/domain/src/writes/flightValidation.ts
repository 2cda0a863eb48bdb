import type { Flight } from '@yawstring/contract';
import { toMillis } from '@yawstring/format';
import { instructs } from '../club/roles.ts';
import { CLOCK_ERROR_MS, LONGEST_FLIGHT_MS, SHORTEST_FLIGHT_MS } from '../flights/flightTimes.ts';
import { hasGrades, type Problem, type Revision, type WriteContext } from './context.ts';
import type { RowSet } from './rowSet.ts';

function* timeProblems({ takeoff_at, landing_at }: Flight, now: number): Iterable<Problem> {
  const latest = now + CLOCK_ERROR_MS;
  if (toMillis(takeoff_at) > latest)
    yield { field: 'takeoff_at', code: 'in_future', message: 'Takeoff cannot be in the future.' };
  if (landing_at === null) return;

  const field = 'landing_at';
  const duration = toMillis(landing_at) - toMillis(takeoff_at);
  if (duration < 0)
    yield { field, code: 'landing_before_takeoff', message: 'Landing must be after takeoff.' };
  else if (duration < SHORTEST_FLIGHT_MS)
    yield { field, code: 'too_short', message: 'A flight lasts at least 1 minute.' };
  else if (duration > LONGEST_FLIGHT_MS)
    yield { field, code: 'too_long', message: 'A flight lasts at most 14 hours.' };
  else if (toMillis(landing_at) > latest)
    yield { field, code: 'in_future', message: 'Landing cannot be in the future.' };
}

const hasCommentOnPilot = ({ id, pilot_id }: Flight, rows: RowSet): boolean =>
  rows
    .all('comments')
    .some(
      (comment) => comment.flight_id === id && comment.student_id === pilot_id && !comment.deleted,
    );

function* crewProblems(
  { before, after }: Revision<'flights'>,
  { rows }: WriteContext,
): Iterable<Problem> {
  for (const field of ['pilot_id', 'instructor_id', 'supervisor_id'] as const) {
    // Checked only when someone is put on the flight, so old flights stay editable after they leave.
    if (after[field] === null || after[field] === before?.[field]) continue;
    const member = rows.find('members', after[field]);
    if (!member)
      yield {
        field,
        code: 'unknown_member',
        message: `Choose the ${field.replace('_id', '')} from the club's members.`,
      };
    else if (!member.active)
      yield {
        field,
        code: 'inactive_member',
        message: `${member.display_name} is not an active member. The training head can restore them.`,
      };
    else if (field !== 'pilot_id' && !instructs(member))
      yield {
        field,
        code: 'not_an_instructor',
        message: `${member.display_name} is not an instructor.`,
      };
  }
  if (after.instructor_id === after.pilot_id)
    yield {
      field: 'instructor_id',
      code: 'same_person',
      message: 'One person cannot be both pilot and instructor.',
    };
  if (after.supervisor_id === after.pilot_id)
    yield {
      field: 'supervisor_id',
      code: 'same_person',
      message: 'Pilots cannot supervise their own flight.',
    };
  if (after.supervisor_id && after.instructor_id)
    yield { field: 'supervisor_id', code: 'not_a_solo', message: 'Only a solo has a supervisor.' };
  // Grades and comments cannot move, so they would stay in the previous pilot's record.
  const isPilotChanged = before !== undefined && before.pilot_id !== after.pilot_id;
  if (isPilotChanged && hasGrades(after.id, rows))
    yield {
      field: 'pilot_id',
      code: 'graded',
      message: "Remove this flight's grades before changing its pilot.",
    };
  if (isPilotChanged && hasCommentOnPilot(before, rows))
    yield {
      field: 'pilot_id',
      code: 'commented',
      message: "Delete this flight's comments before changing its pilot.",
    };
}

const peopleOnBoard = (flight: Flight) =>
  1 + Number(!!flight.instructor_id) + Number(!!flight.guest_name);

function* aircraftProblems(
  { before, after }: Revision<'flights'>,
  { rows }: WriteContext,
): Iterable<Problem> {
  if (before?.aircraft_id === after.aircraft_id && peopleOnBoard(before) >= peopleOnBoard(after))
    return;
  const field = 'aircraft_id';
  const aircraft = rows.find('aircraft', after.aircraft_id);
  if (!aircraft)
    yield { field, code: 'unknown_aircraft', message: "Choose one of the club's aircraft." };
  else if (peopleOnBoard(after) > aircraft.seats) {
    yield {
      field,
      code: 'too_few_seats',
      message: `${aircraft.registration} has only ${aircraft.seats === 1 ? 'one seat' : 'two seats'}.`,
    };
  }
}

export function* flightProblems(
  revision: Revision<'flights'>,
  context: WriteContext,
): Iterable<Problem> {
  const { before, after } = revision;
  yield* crewProblems(revision, context);
  yield* aircraftProblems(revision, context);
  yield* timeProblems(after, context.now);
  if (
    after.day_id &&
    after.day_id !== before?.day_id &&
    !context.rows.find('flight_days', after.day_id)
  ) {
    yield {
      field: 'day_id',
      code: 'unknown_day',
      message: "That flight day is not one of this club's.",
    };
  }
  if (after.merged_into) {
    const survivor = context.rows.find('flights', after.merged_into);
    if (!survivor || survivor.deleted || survivor.pilot_id !== after.pilot_id) {
      yield { code: 'cannot_merge', message: 'Only two entries of the same pilot can be merged.' };
    }
  }
}
