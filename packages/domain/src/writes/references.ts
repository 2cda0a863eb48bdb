import type { Row, Table } from '@yawstring/contract';

/** Each field that holds another row's id, or a list of them, with the table that it points to. */
export const REFERENCES: { [T in Table]: { [Field in keyof Row<T>]?: Table } } = {
  clubs: {},
  members: { merged_into: 'members' },
  aircraft: {},
  exercises: {},
  flight_days: { instructor_ids: 'members', student_ids: 'members' },
  flights: {
    day_id: 'flight_days',
    pilot_id: 'members',
    instructor_id: 'members',
    supervisor_id: 'members',
    logged_by: 'members',
    aircraft_id: 'aircraft',
    merged_into: 'flights',
  },
  grades: {
    flight_id: 'flights',
    student_id: 'members',
    exercise_id: 'exercises',
    instructor_id: 'members',
  },
  comments: { flight_id: 'flights', student_id: 'members', author_id: 'members' },
  badges: {},
};

type Links = Record<string, string | string[] | null | undefined>;

const fieldsOf = (table: Table) => Object.entries(REFERENCES[table]) as [string, Table][];

/** The rows that a row or payload points to. */
export function referencesOf(table: Table, row: object): [Table, string][] {
  const found: [Table, string][] = [];
  for (const [field, target] of fieldsOf(table)) {
    const value = (row as Links)[field];
    if (Array.isArray(value)) for (const id of value) found.push([target, id]);
    else if (value) found.push([target, value]);
  }
  return found;
}

/** The row with its references redirected. It is the same object when none of them changes. */
export function repointed<R extends object>(
  table: Table,
  row: R,
  redirect: (target: Table, id: string) => string,
): R {
  if (referencesOf(table, row).every(([target, id]) => redirect(target, id) === id)) return row;
  const links = { ...row } as Links;
  for (const [field, target] of fieldsOf(table)) {
    const value = links[field];
    if (Array.isArray(value)) links[field] = [...new Set(value.map((id) => redirect(target, id)))];
    else if (value) links[field] = redirect(target, value);
  }
  return links as R;
}
