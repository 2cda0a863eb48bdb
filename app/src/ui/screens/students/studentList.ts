import type { LightColour, Member, StudentSummary, TrafficLight } from '@yawstring/contract';
import { LIGHT_COLOURS } from '@yawstring/contract/terms';
import { isActiveStudent, trafficLight } from '@yawstring/domain';
import type { ClubView } from '../../state/records.ts';

export interface ListedStudent {
  member: Member;
  summary: StudentSummary;
  light: TrafficLight;
}

export type StudentFilter = 'all' | 'today' | LightColour;

export const listedStudent = (
  club: ClubView,
  member: Member,
  summary: StudentSummary,
): ListedStudent => ({
  member,
  summary,
  light: trafficLight(member, summary, club.syllabus, club),
});

/** Active students, the worst colour first and by name within it. */
export function listStudents(
  club: ClubView,
  summaryOf: (id: string) => StudentSummary,
): ListedStudent[] {
  const students = club.members
    .filter(isActiveStudent)
    .map((member) => listedStudent(club, member, summaryOf(member.id)));
  return LIGHT_COLOURS.flatMap((colour) => students.filter(({ light }) => light.colour === colour));
}

export function filterStudents(
  students: ListedStudent[],
  filter: StudentFilter,
  attendingIds: readonly string[],
): ListedStudent[] {
  if (filter === 'all') return students;
  return students.filter(({ member, light }) =>
    filter === 'today' ? attendingIds.includes(member.id) : light.colour === filter,
  );
}

export const reasonsText = (light: TrafficLight): string => light.reasons.join(' · ') || 'on track';
