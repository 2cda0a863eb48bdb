import type { Exercise, Member, StudentSummary, TrafficLight } from '@yawstring/contract';
import { GRADE_LETTERS } from '@yawstring/contract/terms';
import { getClubDate, daysBetween } from '@yawstring/format';
import { currentGrades, type Timeline } from './record.ts';

const RECENT_FLIGHTS = 3;
const AMBER_FROM_DAYS = 10;
const RED_FROM_DAYS = 22;
const RED_FROM_UNSURE = 2;

export const EMPTY_SUMMARY: StudentSummary = {
  first_takeoff_at: null,
  last_takeoff_at: null,
  last_raised_at: null,
  recent_unsure: [],
  grades: {},
};

export interface ClubCalendar {
  zone: string;
  today: string;
}

function lastRaisedAt({ grades }: Timeline): string | null {
  const ranks = new Map<string, number>();
  let raisedAt = null;
  for (const { grade, at } of grades) {
    const rank = GRADE_LETTERS.indexOf(grade.grade);
    if (rank > (ranks.get(grade.exercise_id) ?? -1)) raisedAt = at;
    ranks.set(grade.exercise_id, rank);
  }
  return raisedAt;
}

export function summarise(timeline: Timeline): StudentSummary {
  const recent = timeline.flights.slice(-RECENT_FLIGHTS).reverse();
  const unsure = timeline.grades.filter(({ grade }) => grade.grade === 'U');
  return {
    first_takeoff_at: timeline.flights[0]?.takeoff_at ?? null,
    last_takeoff_at: recent[0]?.takeoff_at ?? null,
    last_raised_at: lastRaisedAt(timeline),
    recent_unsure: recent.map(({ id }) =>
      unsure.filter(({ flight }) => flight?.id === id).map(({ grade }) => grade.exercise_id),
    ),
    grades: currentGrades(timeline.grades),
  };
}

/** Counts the club's calendar days, and earlier experience too. Null for one who has never flown. */
export function daysSinceFlight(
  member: Pick<Member, 'earlier_experience'>,
  lastTakeoffAt: string | null,
  { zone, today }: ClubCalendar,
): number | null {
  const here = lastTakeoffAt ? getClubDate(lastTakeoffAt, zone) : '';
  const elsewhere = member.earlier_experience?.last_flight_on ?? '';
  const last = here > elsewhere ? here : elsewhere;
  return last ? Math.max(0, daysBetween(last, today)) : null;
}

export function trafficLight(
  member: Pick<Member, 'earlier_experience'>,
  summary: StudentSummary,
  syllabus: readonly Exercise[],
  calendar: ClubCalendar,
): TrafficLight {
  const days = daysSinceFlight(member, summary.last_takeoff_at, calendar);
  const unsurePerFlight = summary.recent_unsure.map(
    (ids) => ids.filter((id) => syllabus.some((exercise) => exercise.id === id)).length,
  );
  const unsure = unsurePerFlight.reduce((sum, count) => sum + count, 0);

  const red: string[] = [];
  const amber: string[] = [];
  if (days === null) red.push('no flights yet');
  else if (days >= AMBER_FROM_DAYS)
    (days >= RED_FROM_DAYS ? red : amber).push(`no flight ${days} days`);
  if (unsure >= RED_FROM_UNSURE) red.push(`${unsure} unsure in last ${RECENT_FLIGHTS} flights`);
  if (unsurePerFlight[0]) amber.push('unsure in last flight');

  if (red.length > 0) return { colour: 'red', reasons: red, days_since_flight: days };
  return { colour: amber.length > 0 ? 'amber' : 'green', reasons: amber, days_since_flight: days };
}
