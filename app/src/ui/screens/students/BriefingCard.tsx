import { logbookTotals, type CurrentGrades } from '@yawstring/domain';
import { hoursAndMinutes, recentMoment, shortDate } from '@yawstring/format';
import {
  Figures,
  Fold,
  Light,
  LIGHT_INKS,
  Notice,
  Panel,
  Pill,
  Remark,
} from '../../components/index.ts';
import { useClub, useHasHistory, usePilotRecord, type ClubView } from '../../state/records.ts';
import { exerciseName, GRADE_LOOKS } from '../grading/gradeLooks.tsx';
import { CommentRow } from '../progress/CommentRow.tsx';
import { ExerciseRow } from '../progress/ExerciseRow.tsx';
import { PractiseNext } from '../progress/PractiseNext.tsx';
import { countComplete } from '../progress/SyllabusTree.tsx';
import { commentsForCard, lingeringUnsure } from './briefing.ts';
import { reasonsText, type ListedStudent } from './studentList.ts';

const WEAKEST_FIRST = ['U', 'D', 'S', 'M', undefined] as const;

function ExercisesByGrade({ studentId, grades }: { studentId: string; grades: CurrentGrades }) {
  const { syllabus } = useClub();
  return (
    <Panel
      title="Exercises by grade"
      note={`${countComplete(syllabus, grades)} of ${syllabus.length}`}
    >
      {WEAKEST_FIRST.map((grade) => {
        const exercises = syllabus.filter((exercise) => grades[exercise.id] === grade);
        const { name, ink } = grade
          ? GRADE_LOOKS[grade]
          : ({ name: 'Not started', ink: 'softInk' } as const);
        return (
          exercises.length > 0 && (
            <Fold
              key={name}
              title={name}
              note={String(exercises.length)}
              leading={
                <Pill ink={ink} filled={grade === 'M'}>
                  {grade ?? '–'}
                </Pill>
              }
            >
              {exercises.map((exercise) => (
                <ExerciseRow
                  key={exercise.id}
                  studentId={studentId}
                  exercise={exercise}
                  grade={grade}
                />
              ))}
            </Fold>
          )
        );
      })}
    </Panel>
  );
}

function lastFlightText(
  { member, summary }: ListedStudent,
  { zone, today }: ClubView,
): string | undefined {
  if (summary.last_takeoff_at)
    return `Last flight ${recentMoment(summary.last_takeoff_at, zone, today)}`;
  const elsewhere = member.earlier_experience?.last_flight_on;
  return elsewhere ? `Last flight ${shortDate(elsewhere, today)}, before this record` : undefined;
}

export function BriefingCard({ student }: { student: ListedStudent }) {
  const club = useClub();
  const { member, summary, light } = student;
  const loaded = usePilotRecord(member.id);
  // Part of a history would pass old comments off as the latest.
  const record = useHasHistory() ? loaded : undefined;
  const { pinned, latest } = commentsForCard(record?.comments ?? []);
  const lingering = record ? lingeringUnsure(club.syllabus, summary, record.timeline) : [];
  const totals = record && logbookTotals(member.id, record.flights, member.earlier_experience);

  return (
    <>
      <Notice
        ink={LIGHT_INKS[light.colour]}
        leading={<Light colour={light.colour} />}
        title={reasonsText(light)}
        text={lastFlightText(student, club)}
      />
      {lingering.length > 0 && (
        <Notice
          ink="caution"
          title="Still unsure from earlier"
          text={lingering
            .map(
              ({ exercise, since }) =>
                `${exerciseName(exercise)}, ${recentMoment(since, club.zone, club.today)}`,
            )
            .join('\n')}
        />
      )}
      {pinned.length > 0 && (
        <Panel title="Pinned">
          {pinned.map((comment) => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
        </Panel>
      )}
      <PractiseNext studentId={member.id} grades={summary.grades} />
      {totals && (
        <>
          <Panel title="Latest comments" note={latest.length}>
            {latest.length === 0 && (
              <Remark>No {pinned.length > 0 && 'other '}comments yet.</Remark>
            )}
            {latest.map((comment) => (
              <CommentRow key={comment.id} comment={comment} />
            ))}
          </Panel>
          <Panel>
            <Figures
              figures={[
                { label: 'Launches', value: totals.all.launches },
                { label: 'Dual', value: hoursAndMinutes(totals.dual.minutes) },
                { label: 'Solo', value: hoursAndMinutes(totals.solo.minutes) },
              ]}
            />
          </Panel>
        </>
      )}
      {loaded && <ExercisesByGrade studentId={member.id} grades={summary.grades} />}
    </>
  );
}
