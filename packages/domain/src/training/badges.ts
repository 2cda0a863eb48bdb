import type { Badge, Exercise, Member } from '@yawstring/contract';
import { isStudent } from '../club/roles.ts';
import { compareText } from '../ordering.ts';
import { completePhases, levelOf } from './progress.ts';
import type { CurrentGrades, Timeline } from './record.ts';

export type EarnedBadge = Pick<Badge, 'kind' | 'earned_at'>;

export const FLIGHT_MILESTONES = [10, 50, 100];
export const FIRST_SOLO = 'first_solo';
export const getLevelBadgeKind = (level: number): string => `level_${level}`;
export const getFlightsBadgeKind = (flights: number): string => `flights_${flights}`;

const PHASE_BEFORE_SOLO = 2;

export function badgeTitle(kind: string): string {
  if (kind === FIRST_SOLO) return 'First solo';
  const [family, number] = kind.split('_');
  return family === 'level' ? `Level ${number}` : `${number} flights`;
}

const syllabusAt = (syllabus: readonly Exercise[], instant: string) =>
  syllabus.filter((exercise) => exercise.added_at === null || exercise.added_at <= instant);

function levelBadges(timeline: Timeline, syllabus: readonly Exercise[]): EarnedBadge[] {
  const badges: EarnedBadge[] = [];
  const grades: CurrentGrades = {};
  for (const { grade, at } of timeline.grades) {
    if (grades[grade.exercise_id] === grade.grade) continue;
    grades[grade.exercise_id] = grade.grade;
    const level = levelOf(syllabusAt(syllabus, grade.created_at), grades);
    while (badges.length + 1 < level)
      badges.push({ kind: getLevelBadgeKind(badges.length + 2), earned_at: at });
  }
  return badges;
}

function firstSoloBadge(timeline: Timeline, syllabus: readonly Exercise[]): EarnedBadge[] {
  const grades: CurrentGrades = {};
  const unread = [...timeline.grades].reverse();
  for (const { instructor_id, takeoff_at } of timeline.flights) {
    if (instructor_id !== null) continue;
    for (let next = unread.at(-1); next && next.at < takeoff_at; next = unread.at(-1)) {
      grades[next.grade.exercise_id] = next.grade.grade;
      unread.pop();
    }
    if (completePhases(syllabusAt(syllabus, takeoff_at), grades).includes(PHASE_BEFORE_SOLO)) {
      return [{ kind: FIRST_SOLO, earned_at: takeoff_at }];
    }
  }
  return [];
}

function flightCountBadges(timeline: Timeline, member: Member): EarnedBadge[] {
  const earlier = member.earlier_experience;
  const before = earlier ? earlier.dual_launches + earlier.solo_launches : 0;
  return FLIGHT_MILESTONES.filter((count) => count <= before + timeline.flights.length).map(
    (count) => ({
      kind: getFlightsBadgeKind(count),
      earned_at: timeline.flights[count - before - 1]?.takeoff_at ?? member.joined_at,
    }),
  );
}

/**
 * Replays the record, so a badge survives a later worse grade and goes with the flight or grade
 * that earned it. Oldest first.
 */
export function earnedBadges(
  member: Member,
  timeline: Timeline,
  syllabus: readonly Exercise[],
): EarnedBadge[] {
  const neverTrainedHere = !isStudent(member) && timeline.grades.length === 0;
  if (neverTrainedHere || member.deleted) return [];
  return [
    ...levelBadges(timeline, syllabus),
    ...firstSoloBadge(timeline, syllabus),
    ...flightCountBadges(timeline, member),
  ].sort((a, b) => compareText(a.earned_at, b.earned_at));
}
