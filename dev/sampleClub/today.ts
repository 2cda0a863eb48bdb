import type { LaunchMethod } from '@yawstring/contract';
import { sunsetOn } from '@yawstring/domain';
import { getClubDate, instantAt, MINUTE_MS, toIso, toMillis } from '@yawstring/format';
import { CLUB, HEAD_NAME, INSTRUCTORS, STUDENTS, ZONE } from './cast.ts';
import type { Lesson } from './lessons.ts';
import {
  buildDay,
  buildFlight,
  buildWeather,
  type AuthoredWrite,
  type SeasonContext,
} from './seasonWrites.ts';

type TimetableRow = [
  minutesAgo: number,
  student: string,
  instructor: string,
  registration: string,
  launch: LaunchMethod,
  minutes: number,
  status: 'ungraded' | 'graded',
];

/** Latest first. The first two are still airborne, with no test login on board, so each login can start a flight. */
const TIMETABLE: TimetableRow[] = [
  [2, 'Ben Carter', 'Marta Kowalska', 'G-CJDG', 'winch', 6, 'ungraded'],
  [11, 'Sam Idris', 'Gareth Lloyd', 'G-DEKE', 'aerotow', 24, 'ungraded'],
  [19, 'Ben Carter', 'Marta Kowalska', 'G-CJDG', 'winch', 4, 'graded'],
  [26, 'Zoë Whitfield', 'Ruth Hale', 'G-CHKA', 'winch', 7, 'ungraded'],
  [42, 'Zoë Whitfield', 'Ruth Hale', 'G-CHKA', 'winch', 6, 'ungraded'],
  [50, 'Sam Idris', 'Peter Brandt', 'G-CHKB', 'aerotow', 18, 'graded'],
  [60, 'Ben Carter', 'Marta Kowalska', 'G-CJDG', 'winch', 5, 'graded'],
  [80, 'Tom Okafor', 'Ruth Hale', 'G-CHKA', 'winch', 5, 'graded'],
  [88, 'Lena Novak', 'Peter Brandt', 'G-CHKB', 'aerotow', 22, 'graded'],
  [95, 'Tom Okafor', 'Ruth Hale', 'G-CHKA', 'winch', 6, 'graded'],
];
const WEATHER_AGE_MS = 110 * MINUTE_MS;
const SUNSET_MARGIN_MS = 45 * MINUTE_MS;

/**
 * Today's active day. The timetable ends at `now`, so that there are flights to land and to grade
 * even early in the morning. In the evening it ends before sunset, with every flight landed.
 * Each graded flight pops its student's last lesson from `lessonsByStudent`.
 */
export function planToday(
  context: SeasonContext,
  now: number,
  lessonsByStudent: Map<string, Lesson[]>,
): AuthoredWrite[] {
  const date = getClubDate(now, ZONE);
  const midnightMs = toMillis(instantAt(date, '00:00', ZONE));
  const lastLaunchMs =
    (sunsetOn(date, { ...CLUB, time_zone: ZONE }) ?? Infinity) - SUNSET_MARGIN_MS;
  const endMs = Math.floor(Math.min(now, lastLaunchMs) / MINUTE_MS) * MINUTE_MS;

  const day = buildDay(context, date, {
    state: 'active',
    programme:
      'Winch circuits for those near solo, and aerotows for stalling. Single-seaters stay within glide of the field.',
    instructor_ids: INSTRUCTORS.map(({ name }) => context.getId(name)),
    student_ids: STUDENTS.filter(({ attendsToday }) => attendsToday).map(({ name }) =>
      context.getId(name),
    ),
    weather_fetched_at: toIso(Math.max(midnightMs, endMs - WEATHER_AGE_MS)),
    weather_json: buildWeather(context, date),
  });
  const flights = TIMETABLE.flatMap((row) => {
    const [minutesAgo, student, instructor, registration, launch, minutes, status] = row;
    const takeoffMs = endMs - minutesAgo * MINUTE_MS;
    if (takeoffMs < midnightMs) return [];
    const isAirborne = takeoffMs + minutes * MINUTE_MS > now;
    return buildFlight(
      context,
      { date, student, instructor, registration, launch, minutes, takeoffMs, isAirborne },
      status === 'graded' ? lessonsByStudent.get(student)?.pop() : undefined,
    );
  });
  return [{ author: HEAD_NAME, item: day }, ...flights];
}
