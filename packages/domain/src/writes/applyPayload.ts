import type {
  Exercise,
  Flight,
  FlightFiling,
  Member,
  PushItem,
  Row,
  Table,
} from '@yawstring/contract';
import { minutesBetween } from '../flights/flightTimes.ts';

type Author = Pick<Member, 'id' | 'club_id'>;

interface TableShape<T extends Table> {
  /** What a new row cannot do without. */
  required: (keyof Row<T>)[];
  /** What a new row has where its payload is silent. */
  defaults(stamp: string, author: Author): Partial<Row<T>>;
  /** Never taken from a payload. */
  owned?: (keyof Row<T>)[];
  /** Taken only from the payload that makes the row. */
  setOnce?: (keyof Row<T>)[];
  /** Fields that follow from the others. */
  derive?(row: Row<T>, before: Row<T> | undefined): Partial<Row<T>>;
}

const filingKey = (filing: FlightFiling) =>
  [filing.pilot_id, filing.instructor_id, filing.day_id, filing.takeoff_at.slice(0, 10)].join();

function earlierFilings(flight: Flight, before: Flight | undefined): FlightFiling[] {
  if (!before || filingKey(before) === filingKey(flight)) return flight.refiled_from;
  const { pilot_id, instructor_id, day_id, takeoff_at } = before;
  return [
    ...before.refiled_from.filter((filing) => filingKey(filing) !== filingKey(flight)),
    { pilot_id, instructor_id, day_id, takeoff_at },
  ];
}

function getPreviousRules(
  after: Exercise,
  before: Exercise | undefined,
): Exercise['previous_rules'] {
  if (!before) return [];
  const { phase, required_grade, archived, previous_rules } = before;
  const isUnchanged =
    phase === after.phase && required_grade === after.required_grade && archived === after.archived;
  if (isUnchanged) return previous_rules;
  return [...previous_rules, { phase, required_grade, archived, valid_until: after.updated_at }];
}

// A row is not made after its own first stamp; a future date would stretch the time to edit it.
const notCreatedLater = (row: { created_at: string; updated_at: string }) => ({
  created_at: row.created_at < row.updated_at ? row.created_at : row.updated_at,
});

const shapes: { [T in Table]: TableShape<T> } = {
  clubs: { required: [], defaults: () => ({}), owned: ['created_at'] },
  members: {
    required: ['display_name'],
    defaults: (stamp) => ({
      user_id: null,
      email: null,
      roles: ['student'],
      active: true,
      joined_at: stamp,
      earlier_experience: null,
      merged_into: null,
    }),
    owned: ['user_id', 'email'],
    setOnce: ['joined_at'],
    derive: (row) => ({
      roles: [...new Set(row.roles)],
      ...((row.deleted || row.merged_into) && { deleted: true, active: false }),
    }),
  },
  aircraft: {
    required: ['registration', 'type', 'seats'],
    defaults: () => ({ active: true }),
    derive: (row) => ({ active: row.active && !row.deleted }),
  },
  exercises: {
    required: ['code', 'title', 'phase', 'order'],
    defaults: () => ({ required_grade: 'S', archived: false, previous_rules: [], added_at: null }),
    owned: ['previous_rules'],
    setOnce: ['added_at'],
    derive: (row, before) => ({ previous_rules: getPreviousRules(row, before) }),
  },
  flight_days: {
    required: ['date'],
    defaults: (_, author) => ({
      state: 'planned',
      programme: '',
      weather_json: null,
      weather_fetched_at: null,
      debrief: null,
      instructor_ids: [author.id],
      student_ids: [],
    }),
  },
  flights: {
    required: ['pilot_id', 'aircraft_id', 'launch', 'takeoff_at'],
    defaults: (_, author) => ({
      day_id: null,
      instructor_id: null,
      supervisor_id: null,
      guest_name: null,
      landing_at: null,
      place: null,
      remarks: '',
      track_path: null,
      source: 'manual',
      logged_by: author.id,
      merged_into: null,
      import_id: null,
      refiled_from: [],
    }),
    owned: ['track_path', 'logged_by', 'import_id', 'refiled_from'],
    derive: (row, before) => ({
      deleted: row.deleted || row.merged_into !== null,
      duration_min: row.landing_at === null ? null : minutesBetween(row.takeoff_at, row.landing_at),
      refiled_from: earlierFilings(row, before),
    }),
  },
  grades: {
    required: ['student_id', 'exercise_id', 'grade'],
    defaults: (stamp, author) => ({
      flight_id: null,
      instructor_id: author.id,
      created_at: stamp,
      earned_at: null,
    }),
    owned: ['instructor_id'],
    setOnce: ['created_at'],
    derive: notCreatedLater,
  },
  comments: {
    required: ['student_id', 'text'],
    defaults: (stamp, author) => ({
      flight_id: null,
      author_id: author.id,
      raw_transcript: null,
      created_at: stamp,
      pinned: false,
    }),
    owned: ['author_id'],
    setOnce: ['created_at'],
    derive: notCreatedLater,
  },
  badges: { required: [], defaults: () => ({}) },
};

export const withDerivedFields = <T extends Table>(
  table: T,
  row: Row<T>,
  before: Row<T> | undefined,
): Row<T> => Object.assign({}, row, shapes[table].derive?.(row, before));

/** The fields that this payload would need to make a new row. */
export const missingFields = <T extends Table>({ table, payload }: PushItem<T>): string[] =>
  shapes[table].required.filter((field) => payload[field] === undefined).map(String);

/** Grades and days have derived ids, so adding one again replaces the deleted row with a new one. */
export const startsAfresh = (item: PushItem, stored: Row | undefined): boolean =>
  (item.table === 'grades' || item.table === 'flight_days') &&
  item.op === 'upsert' &&
  stored?.deleted === true &&
  item.payload.deleted === false &&
  missingFields(item).length === 0;

/** The row as this write leaves it. The app lays queued writes over stored rows with it too. */
export function applyPayload<T extends Table>(
  item: PushItem<T>,
  stored: Row<T> | undefined,
  author: Author,
): Row<T> {
  const shape: TableShape<T> = shapes[item.table];
  const { id, updated_at } = item.payload;
  const before = startsAfresh(item, stored) ? undefined : stored;
  const base = before ?? { deleted: false, ...shape.defaults(updated_at, author) };
  // Node 20 builds a new hidden class each time a spread copy gains fields, which is far slower.
  const row = Object.assign({}, base, item.op === 'delete' ? { deleted: true } : item.payload, {
    id,
    updated_at,
    club_id: author.club_id,
  }) as Row<T>;
  for (const field of [...(shape.owned ?? []), ...((before && shape.setOnce) ?? [])]) {
    row[field] = (base as Row<T>)[field];
  }
  return withDerivedFields(item.table, row, before);
}
