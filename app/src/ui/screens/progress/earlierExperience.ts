import type { Grade, GradeLetter, LaunchMethod, Member } from '@yawstring/contract';
import { carriedGradeId, isCarriedGrade, type RowSet, type Timeline } from '@yawstring/domain';
import {
  getClubDate,
  hoursAndMinutes,
  instantAt,
  isWholeDate,
  toIso,
  toMillis,
} from '@yawstring/format';
import { adding, editing, removing } from '../../../application/records/writes.ts';
import { fieldProblems } from '../../state/attempts.ts';
import type { ClubView } from '../../state/records.ts';
import { readAmounts } from '../club/amounts.ts';

export interface ExperienceForm {
  dual_launches: string;
  dual_min: string;
  solo_launches: string;
  solo_min: string;
  last_flight_on: string;
  launch: LaunchMethod | null;
  /** By exercise id; null takes a carried grade away. */
  grades: Record<string, GradeLetter | null>;
}

export const formOfExperience = ({ earlier_experience: earlier }: Member): ExperienceForm => ({
  dual_launches: String(earlier?.dual_launches ?? ''),
  dual_min: earlier ? hoursAndMinutes(earlier.dual_min) : '',
  solo_launches: String(earlier?.solo_launches ?? ''),
  solo_min: earlier ? hoursAndMinutes(earlier.solo_min) : '',
  last_flight_on: earlier?.last_flight_on ?? '',
  launch: earlier?.launch ?? null,
  grades: {},
});

/** By exercise id. */
export const carriedGrades = ({ grades }: Timeline, rows: RowSet): Map<string, Grade> =>
  new Map(
    grades
      .filter(({ grade }) => isCarriedGrade(grade, rows))
      .map(({ grade }) => [grade.exercise_id, grade]),
  );

export function readExperienceForm(
  { last_flight_on, launch, grades, ...typed }: ExperienceForm,
  member: Member,
  timeline: Timeline,
  { zone, rows }: ClubView,
) {
  const { amounts, problems } = readAmounts(typed);
  const lastFlightOn = isWholeDate(last_flight_on) ? last_flight_on : null;
  const carried = carriedGrades(timeline, rows);
  // Dated before anything flown or graded here, so that they override none of it.
  const starts = [
    instantAt(getClubDate(member.joined_at, zone), '00:01', zone),
    lastFlightOn && instantAt(lastFlightOn, '12:00', zone),
    timeline.flights[0]?.takeoff_at,
    timeline.grades[0]?.at,
  ];
  const earned_at = toIso(
    Math.min(...starts.flatMap((start) => (start ? toMillis(start) : []))) - 1,
  );

  const gradeWrites = Object.entries(grades).flatMap(([exercise_id, grade]) => {
    const stored = carried.get(exercise_id);
    if (stored) return grade ? editing('grades', stored, { grade }) : removing('grades', stored);
    return grade
      ? adding('grades', {
          id: carriedGradeId(member.id, exercise_id),
          student_id: member.id,
          exercise_id,
          grade,
          earned_at,
        })
      : [];
  });
  return {
    problems: [
      ...problems,
      ...fieldProblems({
        last_flight_on: last_flight_on !== '' && !lastFlightOn && 'Choose a whole date.',
      }),
    ],
    writes: [
      editing('members', member, {
        earlier_experience: { ...amounts, launch, last_flight_on: lastFlightOn },
      }),
      ...gradeWrites,
    ],
  };
}
