import type { Stats } from '@yawstring/contract';
import { run, runForOne, type Sql } from './database.ts';

interface Period {
  clubId: string;
  start: string;
  end: string;
}

const FLOWN = `select * from flights
  where club_id = $1 and not deleted and landing_at is not null and takeoff_at >= $2 and takeoff_at < $3`;

const valuesOf = ({ clubId, start, end }: Period) => [clubId, start, end];

export async function selectFirstTakeoff(sql: Sql, clubId: string): Promise<number | undefined> {
  const { first } = await runForOne<{ first: Date | null }>(
    sql,
    'select min(takeoff_at) as first from flights where club_id = $1 and not deleted',
    [clubId],
  );
  return first?.getTime();
}

/** By position in `starts`, which rise; a span with no flights is left out. */
export async function countBySpan(sql: Sql, period: Period, starts: string[]) {
  const rows = await run<{ span: number; flights: number; minutes: number }>(
    sql,
    `select width_bucket(takeoff_at, $4::timestamptz[]) - 1 as span,
       count(*)::int as flights, sum(duration_min)::int as minutes
     from (${FLOWN}) flown group by span`,
    [...valuesOf(period), starts],
  );
  return new Map(rows.map(({ span, ...counts }) => [span, counts]));
}

/** Filters after grouping, so that the members are matched once per pilot rather than per flight. */
export const countByStudent = (sql: Sql, period: Period): Promise<Stats['students']> =>
  run(
    sql,
    `select pilot_id as student_id, count(*)::int as flights,
       coalesce(sum(duration_min) filter (where instructor_id is not null), 0)::int as dual_min,
       coalesce(sum(duration_min) filter (where instructor_id is null), 0)::int as solo_min
     from (${FLOWN}) flown
     group by pilot_id
     having pilot_id in (select id from members where club_id = $1 and 'student' = any(roles))
     order by sum(duration_min) desc, pilot_id`,
    valuesOf(period),
  );

/** Hardest is the highest share of U among the student's own attempts; a demonstration is none. */
// The id array and `offset 0` give one pass over the flight_id index, with or without statistics.
export const countByExercise = (sql: Sql, period: Period): Promise<Stats['exercises']> =>
  run(
    sql,
    `with counted as (
       (select distinct on (flight_id, exercise_id) exercise_id, grade
        from (select * from grades where flight_id = any(array(select id from (${FLOWN}) flown)) offset 0) grades
        where club_id = $1 and not deleted
        order by flight_id, exercise_id, created_at desc, grades.id desc)
       union all
       select exercise_id, grade from grades
       where club_id = $1 and not deleted and flight_id is null
         and coalesce(earned_at, created_at) >= $2 and coalesce(earned_at, created_at) < $3),
     tallies as (
       select exercise_id,
         count(*) filter (where grade = 'D')::int as "D", count(*) filter (where grade = 'U')::int as "U",
         count(*) filter (where grade = 'S')::int as "S", count(*) filter (where grade = 'M')::int as "M"
       from counted group by exercise_id)
     select tallies.* from tallies join exercises on id = exercise_id and club_id = $1
     where not archived and not deleted
     order by "U"::float / greatest(1, "U" + "S" + "M") desc, "U" desc, phase, "order"`,
    valuesOf(period),
  );
