import type { Badge, Exercise, Member } from '@yawstring/contract';
import { isStudent } from '../club/roles.ts';
import { isSoloFlight } from '../flights/totals.ts';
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

/**
 * Returns the syllabus with the rules in force at `instant`, and with the current rules. Meeting
 * either earns a badge: a stricter rule revokes none, and a relaxed one awards it at once.
 */
function getSyllabusVersions(syllabus: readonly Exercise[], instant: string): Exercise[][] {
  const current = syllabus.filter(({ added_at }) => added_at === null || added_at <= instant);
  const findRule = ({ previous_rules }: Exercise) =>
    previous_rules.find(({ valid_until }) => instant < valid_until);
  if (!current.some(findRule)) return [current];
  const historical = current
    .map((exercise) => ({ ...exercise, ...findRule(exercise) }))
    .filter(({ archived }) => !archived);
  return [historical, current];
}

function findLevelBadges(timeline: Timeline, syllabus: readonly Exercise[]): EarnedBadge[] {
  const badges: EarnedBadge[] = [];
  const grades: CurrentGrades = {};
  for (const { grade, at } of timeline.grades) {
    if (grades[grade.exercise_id] === grade.grade) continue;
    grades[grade.exercise_id] = grade.grade;
    const versions = getSyllabusVersions(syllabus, grade.created_at);
    const level = Math.max(...versions.map((version) => levelOf(version, grades)));
    while (badges.length + 1 < level)
      badges.push({ kind: getLevelBadgeKind(badges.length + 2), earned_at: at });
  }
  return badges;
}

function findFirstSoloBadge(timeline: Timeline, syllabus: readonly Exercise[]): EarnedBadge[] {
  const grades: CurrentGrades = {};
  const unread = [...timeline.grades].reverse();
  for (const { takeoff_at } of timeline.flights.filter(isSoloFlight)) {
    for (let next = unread.at(-1); next && next.at < takeoff_at; next = unread.at(-1)) {
      grades[next.grade.exercise_id] = next.grade.grade;
      unread.pop();
    }
    const versions = getSyllabusVersions(syllabus, takeoff_at);
    if (versions.some((version) => completePhases(version, grades).includes(PHASE_BEFORE_SOLO))) {
      return [{ kind: FIRST_SOLO, earned_at: takeoff_at }];
    }
  }
  return [];
}

function findFlightCountBadges(timeline: Timeline, member: Member): EarnedBadge[] {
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
    ...findLevelBadges(timeline, syllabus),
    ...findFirstSoloBadge(timeline, syllabus),
    ...findFlightCountBadges(timeline, member),
  ].sort((a, b) => compareText(a.earned_at, b.earned_at));
}
