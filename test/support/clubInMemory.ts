import { randomUUID } from 'node:crypto';
import {
  applyPayload,
  decideWrite,
  gradeIdFor,
  newClubRows,
  RowSet,
  syllabusOf,
  timelineOf,
} from '@yawstring/domain';
import { MINUTE_MS, toIso, toMillis } from '@yawstring/format';

/** A Saturday afternoon, 16:00 in the club's own time. */
export const NOW = Date.parse('2026-05-16T14:00:00Z');

/** A club's rows in memory, written through the real rules. */
export function clubInMemory(now = NOW) {
  const founding = newClubRows(
    {
      name: 'Heath Gliding Club',
      airfield_icao: 'ZZZZ',
      lat: 50.5,
      lon: 9.9,
      display_name: 'Helen Marsh',
    },
    {
      founder: { id: randomUUID(), email: 'helen@club.example' },
      timeZone: 'Europe/Berlin',
      now: now - 1,
      newId: randomUUID,
    },
  );
  const { club, member: head } = founding;
  const rows = new RowSet({ clubs: [club], members: [head], exercises: founding.exercises });
  const itemOf = (table, fields, op = 'upsert') => ({
    id: randomUUID(),
    table,
    op,
    payload: { id: randomUUID(), updated_at: toIso(now), ...fields },
  });

  /** Puts a row there unchecked, as if it had always been. */
  function seed(table, fields, author = head) {
    const row = {
      ...applyPayload(itemOf(table, fields), rows.find(table, fields.id), author),
      ...fields,
    };
    rows.put(table, row);
    return row;
  }
  const person = (display_name, ...roles) =>
    seed('members', {
      display_name,
      roles,
      user_id: randomUUID(),
      email: `${display_name.split(' ')[0].toLowerCase()}@club.example`,
    });
  const [ruth, peter] = ['Ruth Hale', 'Peter Brandt'].map((name) => person(name, 'instructor'));
  const [tom, mara] = ['Tom Okafor', 'Mara Lind'].map((name) => person(name, 'student'));
  const twoSeater = seed('aircraft', { registration: 'D-1234', type: 'ASK 21', seats: 2 });
  const singleSeater = seed('aircraft', { registration: 'D-5678', type: 'Ka 8', seats: 1 });
  const exercise = (code) => rows.all('exercises').find((each) => each.code === code);
  const flightFields = ({
    takeoff_at = toIso(now - 60 * MINUTE_MS),
    minutes = 5,
    ...fields
  } = {}) => ({
    pilot_id: tom.id,
    instructor_id: ruth.id,
    aircraft_id: twoSeater.id,
    launch: 'winch',
    takeoff_at,
    landing_at: toIso(toMillis(takeoff_at) + minutes * MINUTE_MS),
    ...fields,
  });

  return {
    rows,
    club,
    head,
    ruth,
    peter,
    tom,
    mara,
    twoSeater,
    singleSeater,
    seed,
    exercise,
    flightFields,
    syllabus: () => syllabusOf(rows.all('exercises')),
    flight: (fields = {}) => seed('flights', flightFields(fields), ruth),
    grade: (flight, code, grade, fields = {}) =>
      seed(
        'grades',
        {
          id: gradeIdFor(flight, exercise(code).id),
          flight_id: flight.id,
          student_id: flight.pilot_id,
          exercise_id: exercise(code).id,
          grade,
          ...fields,
        },
        ruth,
      ),
    timeline: () =>
      timelineOf({
        flights: rows.all('flights').filter((row) => row.pilot_id === tom.id),
        grades: rows.all('grades').filter((row) => row.student_id === tom.id),
      }),
    /** Decides a write and keeps its result. It answers `applied`, `superseded` or the refusal's codes. */
    write(actor, table, fields, { op = 'upsert', at = now } = {}) {
      const verdict = decideWrite(itemOf(table, { updated_at: toIso(at), ...fields }, op), {
        actor,
        now: at,
        rows,
      });
      for (const revision of verdict.revisions ?? []) rows.put(revision.table, revision.after);
      return verdict.problems?.map(({ code }) => code).join() ?? verdict.status;
    },
  };
}
