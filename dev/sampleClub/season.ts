import type { Exercise } from '@yawstring/contract';
import {
  addDays,
  calendarDay,
  getClubDate,
  daysBetween,
  instantAt,
  MINUTE_MS,
  toIso,
  toMillis,
} from '@yawstring/format';
import { inTurn, seededDice, type Dice } from '../dice.ts';
import { HEAD_NAME, INSTRUCTORS, STUDENTS, TWO_SEATERS, ZONE } from './cast.ts';
import { planLessons, type Lesson } from './lessons.ts';
import { DEBRIEFS, PROGRAMMES } from './phrases.ts';
import {
  buildDay,
  buildFlight,
  buildWeather,
  buildWriteUp,
  type AuthoredWrite,
  type SeasonContext,
} from './seasonWrites.ts';
import { planToday } from './today.ts';

const MAX_HISTORY_DAYS = 600;
const PLANNED_DAYS = 9;
/** No day in this period is cancelled, because it determines the traffic lights. */
const RECENT_DAYS = 28;
const MAX_VISIT_MINUTES = 45;
const GROUND_LESSON_MINUTES = 20;
const TURNAROUND_MINUTES = 7;
const INSTRUCTOR_NAMES = [HEAD_NAME, ...INSTRUCTORS.map(({ name }) => name)];

/** One student's lessons on one date. */
interface Visit {
  student: string;
  lessons: Lesson[];
}

const isFlyingDate = (date: string) =>
  [0, 6].includes(calendarDay(date).day()) && !date.endsWith('-12-25');

/** Removes and returns one visit's lessons from the end of `lessons`. */
function popVisitLessons(lessons: Lesson[], random: Dice): Lesson[] {
  const maxFlightCount = random.between(3, 4);
  const visitLessons: Lesson[] = [];
  let flightCount = 0;
  let minutes = 0;
  while (flightCount < maxFlightCount && minutes < MAX_VISIT_MINUTES) {
    const lesson = lessons.pop();
    if (!lesson) break;
    visitLessons.unshift(lesson);
    if (!lesson.flight) continue;
    flightCount += 1;
    minutes += lesson.flight.minutes;
  }
  return visitLessons;
}

/** Distributes all of `lessonsByStudent` over past weekends, working back from `today`. */
function scheduleVisits(
  lessonsByStudent: Map<string, Lesson[]>,
  today: string,
  random: Dice,
): Map<string, Visit[]> {
  const pastDates = Array.from({ length: MAX_HISTORY_DAYS }, (_, index) =>
    addDays(today, -1 - index),
  )
    .filter(isFlyingDate)
    .filter((date) => daysBetween(date, today) <= RECENT_DAYS || random.chance(75));
  const visitsByDate = new Map<string, Visit[]>();
  STUDENTS.forEach(({ name, absenceDays = 0, exerciseCount }, studentIndex) => {
    const lessons = lessonsByStudent.get(name) ?? [];
    const availableDates = pastDates.filter((date) => daysBetween(date, today) >= absenceDays);
    const latestDates = availableDates.filter(
      (date) => daysBetween(date, today) <= absenceDays + 7,
    );
    const lastVisitDate = inTurn(latestDates, studentIndex);
    // Advanced students attend more often, so that most records span the same season.
    const attendancePercent = 10 + exerciseCount * 1.5;
    const earlierDates = availableDates.filter(
      (date) => date < lastVisitDate && random.chance(attendancePercent),
    );
    for (const date of [lastVisitDate, ...earlierDates]) {
      if (lessons.length === 0) break;
      const visit = { student: name, lessons: popVisitLessons(lessons, random) };
      visitsByDate.set(date, [...(visitsByDate.get(date) ?? []), visit]);
    }
  });
  return visitsByDate;
}

function planClosedDay(context: SeasonContext, date: string, visits: Visit[]): AuthoredWrite[] {
  const { random, getId } = context;
  const rosterOffset = random.between(0, INSTRUCTOR_NAMES.length - 1);
  const getInstructor = (index: number) => inTurn(INSTRUCTOR_NAMES, rosterOffset + index);
  // One instructor per two-seater. The next on the roster supervises solos and gives ground lessons.
  const groundInstructor = getInstructor(TWO_SEATERS.length);
  const startMs = toMillis(instantAt(date, '09:30', ZONE));
  const aircraftFreeAt = new Map<string, number>();

  const lessonWrites = visits.flatMap(({ student, lessons }, visitIndex) => {
    const crewIndex = (rosterOffset + visitIndex) % TWO_SEATERS.length;
    let studentFreeAt = startMs + 4 * visitIndex * MINUTE_MS;
    return lessons.flatMap((lesson) => {
      const { flight } = lesson;
      if (!flight) {
        const createdAt = toIso(studentFreeAt);
        studentFreeAt += GROUND_LESSON_MINUTES * MINUTE_MS;
        return buildWriteUp(context, { student, instructor: groundInstructor }, lesson, {
          flightId: null,
          createdAt,
        });
      }

      const registration = flight.soloRegistration ?? inTurn(TWO_SEATERS, crewIndex);
      const instructor = flight.soloRegistration ? groundInstructor : getInstructor(crewIndex);
      const takeoffMs = Math.max(studentFreeAt, aircraftFreeAt.get(registration) ?? startMs);
      studentFreeAt = takeoffMs + (flight.minutes + TURNAROUND_MINUTES) * MINUTE_MS;
      aircraftFreeAt.set(registration, studentFreeAt);
      return buildFlight(
        context,
        { ...flight, date, student, instructor, registration, takeoffMs },
        lesson,
      );
    });
  });

  const day = buildDay(context, date, {
    state: 'closed',
    programme: random.pick(PROGRAMMES),
    debrief: random.pick(DEBRIEFS),
    instructor_ids: [...new Set(lessonWrites.map(({ author }) => getId(author)))],
    student_ids: visits.map(({ student }) => getId(student)),
    weather_fetched_at: toIso(startMs - 30 * MINUTE_MS),
    weather_json: buildWeather(context, date),
  });
  return [{ author: HEAD_NAME, item: day }, ...lessonWrites];
}

function planFutureDays(context: SeasonContext, today: string): AuthoredWrite[] {
  const { random, getId } = context;
  return Array.from({ length: PLANNED_DAYS }, (_, index) => addDays(today, index + 1))
    .filter(isFlyingDate)
    .map((date, dayIndex) => ({
      author: HEAD_NAME,
      item: buildDay(context, date, {
        programme: random.pick(PROGRAMMES),
        instructor_ids: [0, 1].map((offset) => getId(inTurn(INSTRUCTOR_NAMES, dayIndex + offset))),
        student_ids: STUDENTS.filter((_, index) => index % 3 === dayIndex % 3).map(({ name }) =>
          getId(name),
        ),
      }),
    }));
}

/** The season's days, flights, grades and comments. Each day precedes the flights that refer to it. */
export function planSeason(
  club: Omit<SeasonContext, 'random'>,
  syllabus: Exercise[],
  now: number,
): AuthoredWrite[] {
  const context = { ...club, random: seededDice(1) };
  const today = getClubDate(now, ZONE);
  const lessonsByStudent = new Map(
    STUDENTS.map((student) => [student.name, planLessons(student, syllabus, context.random)]),
  );
  const todayWrites = planToday(context, now, lessonsByStudent);
  const pastWrites = [...scheduleVisits(lessonsByStudent, today, context.random)].flatMap(
    ([date, visits]) => planClosedDay(context, date, visits),
  );
  return [...pastWrites, ...todayWrites, ...planFutureDays(context, today)];
}
