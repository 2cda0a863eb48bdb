import { randomUUID } from 'node:crypto';
import type { Aircraft, Exercise, FlightDay, PushItem } from '@yawstring/contract';
import { dayIdFor, gradeIdFor } from '@yawstring/domain';
import {
  addDays,
  calendarDay,
  clubDate,
  daysBetween,
  instantAt,
  MINUTE_MS,
  toIso,
  toMillis,
} from '@yawstring/format';
import { upsert } from '../apiUser.ts';
import { inTurn, seededDice } from '../dice.ts';
import { ZONE, type SampleStudent } from './cast.ts';
import { lessonsOf, type Lesson } from './lessons.ts';
import { DEBRIEFS, PROGRAMMES } from './phrases.ts';

const SEASON_DAYS = 300;
const FLIGHTS_PER_VISIT = 3;
const TURN_ROUND_MINUTES = 7;

interface Setting {
  clubId: string;
  now: number;
  instructorIds: string[];
  students: (SampleStudent & { id: string })[];
  fleet: Aircraft[];
  syllabus: Exercise[];
}

interface Visit {
  studentId: string;
  lessons: Lesson[];
}

const isWeekend = (date: string) => [0, 6].includes(calendarDay(date).day());

/** Who flies what on which date, worked back from today. */
function visitsByDate({ students, syllabus }: Setting, today: string): Map<string, Visit[]> {
  const dice = seededDice(1);
  const pastDates = Array.from({ length: SEASON_DAYS }, (_, index) =>
    addDays(today, -1 - index),
  ).filter(isWeekend);
  const visits = new Map<string, Visit[]>();
  students.forEach((student, number) => {
    const lessons = lessonsOf(student, syllabus, dice);
    const visit = (date: string, flights: number) =>
      visits.set(date, [
        ...(visits.get(date) ?? []),
        {
          studentId: student.id,
          lessons: lessons.splice(lessons.length - Math.min(flights, lessons.length)),
        },
      ]);
    if (student.fliesToday) visit(today, (lessons.at(-1)?.minutes ?? 0) < 10 ? 1 : 0);
    const dates = pastDates.filter(
      (date, index) =>
        daysBetween(date, today) >= (student.awayDays ?? 0) && (index + number) % 2 === 0,
    );
    for (const date of dates) if (lessons.length > 0) visit(date, FLIGHTS_PER_VISIT);
  });
  return visits;
}

/** A season's flight days, and each instructor's flights, grades and comments. */
export function planSeason(setting: Setting): {
  days: PushItem[];
  byInstructor: Map<string, PushItem[]>;
} {
  const { clubId, now, instructorIds, fleet, students } = setting;
  const dice = seededDice(2);
  const today = clubDate(now, ZONE);
  const byInstructor = new Map(instructorIds.map((id) => [id, [] as PushItem[]]));
  const day = (date: string, fields: Partial<FlightDay>) =>
    upsert('flight_days', {
      id: dayIdFor(clubId, date),
      date,
      programme: dice.pick(PROGRAMMES),
      ...fields,
    });

  const days = [...visitsByDate(setting, today)].map(([date, visits], number) => {
    const onDuty = [1, 2, 3].map((turn) => inTurn(instructorIds, number + turn));
    const start =
      date === today
        ? now - (now % MINUTE_MS) - 50 * MINUTE_MS
        : toMillis(instantAt(date, '09:10', ZONE));
    const freeAt = new Map(fleet.map(({ id }, index) => [id, start + 4 * index * MINUTE_MS]));

    visits.forEach(({ studentId: student_id, lessons }, turn) => {
      const instructorId = inTurn(onDuty, turn);
      let studentFreeAt = start;
      for (const { solo, launch, minutes, grades, comment } of lessons) {
        const aircraft = inTurn(
          fleet.filter(({ seats }) => seats === (solo ? 1 : 2)),
          turn,
        );
        const takeoff = Math.max(studentFreeAt, freeAt.get(aircraft.id) ?? start);
        const created_at = toIso(takeoff + minutes * MINUTE_MS);
        freeAt.set(
          aircraft.id,
          (studentFreeAt = takeoff + (minutes + TURN_ROUND_MINUTES) * MINUTE_MS),
        );

        const flight = { id: randomUUID(), pilot_id: student_id };
        const common = { flight_id: flight.id, student_id, created_at };
        byInstructor.get(instructorId)?.push(
          upsert('flights', {
            ...flight,
            day_id: clubDate(takeoff, ZONE) === date ? dayIdFor(clubId, date) : null,
            [solo ? 'supervisor_id' : 'instructor_id']: instructorId,
            aircraft_id: aircraft.id,
            launch,
            takeoff_at: toIso(takeoff),
            landing_at: created_at,
          }),
          ...grades.map(([{ id }, grade]) =>
            upsert('grades', { ...common, id: gradeIdFor(flight, id), exercise_id: id, grade }),
          ),
          ...(comment ? [upsert('comments', { ...common, text: comment })] : []),
        );
      }
    });

    return day(date, {
      state: date === today ? 'active' : 'closed',
      debrief: date === today ? null : dice.pick(DEBRIEFS),
      instructor_ids: onDuty,
      student_ids: visits.map((visit) => visit.studentId),
      weather_fetched_at: toIso(start - 30 * MINUTE_MS),
      weather_json: {
        wind_deg: 10 * dice.between(22, 30),
        wind_kt: dice.between(4, 16),
        cloud_base_ft: 100 * dice.between(28, 48),
        visibility_km: dice.pick([10, 20, 30]),
        qnh_hpa: dice.between(1004, 1026),
        runway: '27',
        thermals: dice.pick(['None', 'Weak', 'Moderate']),
      },
    });
  });

  const planned = Array.from({ length: 9 }, (_, index) => addDays(today, index + 1))
    .filter(isWeekend)
    .map((date, number) =>
      day(date, {
        instructor_ids: [0, 1].map((turn) => inTurn(instructorIds, number + turn)),
        student_ids: students.filter((_, index) => index % 3 === number % 3).map(({ id }) => id),
      }),
    );
  return { days: [...days, ...planned], byInstructor };
}
