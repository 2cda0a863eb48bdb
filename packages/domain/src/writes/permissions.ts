import type {
  Comment,
  Flight,
  FlightDay,
  Grade,
  Member,
  PushItem,
  Table,
} from '@yawstring/contract';
import { DAY_MS, toMillis } from '@yawstring/format';
import { gradeIdFor } from '../club/derivedIds.ts';
import { instructs, isHead } from '../club/roles.ts';
import { responsibleInstructor } from '../flights/flightTimes.ts';
import { changesOnly, hasGrades, type Revision, type WriteContext } from './context.ts';

const EDIT_WINDOW_DAYS = 7;
const ARRIVAL_WINDOW_DAYS = 30;

/** Why the write is not this member's to make; absent when it is. */
type Refusal = string | undefined;

export const mayGrade = (actor: Member, studentId: string): boolean =>
  isHead(actor) || (instructs(actor) && actor.id !== studentId);

/** Whether the member may start this day and keep its attendance and weather. */
export const runsDay = (actor: Member, day: FlightDay): boolean =>
  isHead(actor) || (instructs(actor) && day.instructor_ids.includes(actor.id));

/** Why a grade or comment cannot be changed at `editedAt`, for an edit that arrives `now`. */
export function whyWriteUpIsLocked(
  actor: Member,
  row: Grade | Comment,
  editedAt: number,
  now = editedAt,
): Refusal {
  if (isHead(actor)) return undefined;
  const [noun, authorId] =
    'author_id' in row ? ['comment', row.author_id] : ['grade', row.instructor_id];
  if (authorId !== actor.id) return `Only its author or the training head can change this ${noun}.`;
  const written = toMillis(row.created_at);
  const inTime =
    editedAt - written <= EDIT_WINDOW_DAYS * DAY_MS &&
    now - written <= ARRIVAL_WINDOW_DAYS * DAY_MS;
  return inTime
    ? undefined
    : `After ${EDIT_WINDOW_DAYS} days only the training head can change a ${noun}.`;
}

function writeUpRefusal(
  { before, after }: Revision<'grades' | 'comments'>,
  { actor, now }: WriteContext,
): Refusal {
  if (!instructs(actor)) return 'Only instructors write grades and comments.';
  if (!mayGrade(actor, after.student_id))
    return 'Another instructor must write about your own flying.';
  return before && whyWriteUpIsLocked(actor, before, toMillis(after.updated_at), now);
}

/**
 * A new grade overrides others of the same flight and exercise, so it needs permission to edit them.
 * One pushed under its derived id is exempt: after a merge, each entry's grade must be accepted.
 */
export function getGradeOverrideRefusal(
  pushed: PushItem,
  revision: Revision,
  { actor, now, rows }: WriteContext,
): Refusal {
  if (revision.table !== 'grades' || revision.before) return undefined;
  const { id, flight_id, student_id, exercise_id } = pushed.payload as Grade;
  if (!flight_id || id === gradeIdFor({ id: flight_id, pilot_id: student_id }, exercise_id))
    return undefined;

  // Unlike `pushed`, `newGrade` refers to the surviving flight of a merge.
  const newGrade = revision.after as Grade;
  return rows
    .all('grades')
    .filter(
      (grade) =>
        !grade.deleted &&
        grade.flight_id === newGrade.flight_id &&
        grade.exercise_id === exercise_id,
    )
    .map((grade) => whyWriteUpIsLocked(actor, grade, toMillis(newGrade.updated_at), now))
    .find((refusal) => refusal !== undefined);
}

export interface FlightRights {
  /** `landing` stands for the landing time and the remarks. */
  edit: 'all' | 'landing' | 'none';
  remove: boolean;
  /** Says what is withheld, when anything is. */
  reason?: string;
}

export function flightRights(
  actor: Member,
  flight: Flight,
  facts: { day: FlightDay | undefined; graded: boolean },
): FlightRights {
  const all = { edit: 'all', remove: true } as const;
  const none = (reason: string) => ({ edit: 'none', remove: false, reason }) as const;
  if (isHead(actor)) return all;
  if (instructs(actor)) {
    const involved = [
      flight.logged_by,
      flight.pilot_id,
      flight.instructor_id,
      flight.supervisor_id,
    ].includes(actor.id);
    const dayIsOpen = facts.day !== undefined && facts.day.state !== 'closed';
    return involved || dayIsOpen
      ? all
      : none('Only its crew, whoever logged it or the training head can change this flight.');
  }
  if (flight.pilot_id !== actor.id) return none('You can change only your own flights.');
  if (flight.source === 'gps') {
    const editor = responsibleInstructor(flight) ? 'your instructor' : 'the training head';
    const reason = `This flight was recorded by GPS. Ask ${editor} to correct it.`;
    return flight.landing_at === null ? { edit: 'landing', remove: true, reason } : none(reason);
  }
  return facts.graded
    ? {
        edit: 'landing',
        remove: false,
        reason: 'This flight is graded, so you can change only its landing time and remarks.',
      }
    : all;
}

export const getActorFlightRights = (flight: Flight, { actor, rows }: WriteContext): FlightRights =>
  flightRights(actor, flight, {
    day: rows.find('flight_days', flight.day_id),
    graded: hasGrades(flight.id, rows),
  });

function getFlightRefusal(revision: Revision<'flights'>, context: WriteContext): Refusal {
  const { actor } = context;
  const { before, after } = revision;
  if (!instructs(actor)) {
    if (after.pilot_id !== actor.id) return 'You can log and change only your own flights.';
    if (after.merged_into) return 'Only instructors merge flights.';
  }
  if (!before) return undefined;
  // An instructor whose grade arrived after the flight was deleted must be able to bring it back.
  if (instructs(actor) && before.deleted && changesOnly(revision, 'deleted')) return undefined;

  const rights = getActorFlightRights(before, context);
  if (rights.edit === 'all') return undefined;
  // A flight without a landing time counts for nothing, so clearing it would void the grades.
  if (rights.edit === 'landing' && before.landing_at && !after.landing_at)
    return 'This flight is graded, so it must keep a landing time.';
  const isAllowed =
    rights.edit === 'landing' &&
    changesOnly(
      revision,
      'landing_at',
      'remarks',
      ...(rights.remove ? (['deleted'] as const) : []),
    );
  return isAllowed ? undefined : rights.reason;
}

function dayRefusal(revision: Revision<'flight_days'>, { actor }: WriteContext): Refusal {
  const { before, after } = revision;
  if (!before) return 'Only the training head plans flight days.';
  if (!runsDay(actor, before))
    return "Only the training head and the day's instructors can change it.";
  const startsOrKeeps =
    after.state === before.state || (before.state === 'planned' && after.state === 'active');
  return startsOrKeeps &&
    changesOnly(revision, 'state', 'student_ids', 'weather_json', 'weather_fetched_at')
    ? undefined
    : 'Instructors start the day and keep its attendance and weather. The training head does the rest.';
}

function memberRefusal(revision: Revision<'members'>, { actor }: WriteContext): Refusal {
  const { before, after } = revision;
  const addsStudentByName =
    !before &&
    instructs(actor) &&
    after.roles.join() === 'student' &&
    !after.earlier_experience &&
    !after.merged_into;
  const renamesSelf = after.id === actor.id && changesOnly(revision, 'display_name');
  return addsStudentByName || renamesSelf ? undefined : 'Only the training head manages members.';
}

const refusals: { [T in Table]: (revision: Revision<T>, context: WriteContext) => Refusal } = {
  clubs: () => 'Only the training head changes the club.',
  members: memberRefusal,
  aircraft: () => 'Only the training head manages aircraft.',
  exercises: () => 'Only the training head edits the syllabus.',
  flight_days: dayRefusal,
  flights: getFlightRefusal,
  grades: writeUpRefusal,
  comments: (revision, context) =>
    instructs(context.actor) && changesOnly(revision, 'pinned')
      ? undefined
      : writeUpRefusal(revision, context),
  badges: () => 'Badges are earned, not written.',
};

export function whyForbidden<T extends Table>(
  revision: Revision<T>,
  context: WriteContext,
): Refusal {
  if (!context.actor.active) return 'You are not an active member of this club.';
  if (isHead(context.actor) && revision.table !== 'badges') return undefined;
  return refusals[revision.table](revision, context);
}
