import type { Flight } from '@yawstring/contract';
import { isHead, isInTheAir, logbookTotals, mayGrade, type CurrentGrades } from '@yawstring/domain';
import { hoursAndMinutes, instantAt, recentMoment, shortDate } from '@yawstring/format';
import {
  Deferred,
  Figures,
  Fold,
  Light,
  LIGHT_INKS,
  ListRow,
  Notice,
  Panel,
  Pill,
} from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClub, useWholeRecord, type ClubView } from '../../state/records.ts';
import { DueWriteUpsPanel } from '../days/DueWriteUpsPanel.tsx';
import { InTheAirPanel } from '../days/InTheAirPanel.tsx';
import { useDueWriteUps } from '../days/useDueWriteUps.ts';
import { exerciseName, GRADE_LOOKS } from '../grading/gradeLooks.tsx';
import { CommentWithTools } from '../progress/CommentWithTools.tsx';
import { ExerciseRow } from '../progress/ExerciseRow.tsx';
import { LatestComments } from '../progress/LatestComments.tsx';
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

/** What is still open of the student's flying: a landing, or today's write-up. */
function LooseEnds({ flights }: { flights: Flight[] }) {
  const { zone, today } = useClub();
  const midnight = instantAt(today, '00:00', zone);
  const due = useDueWriteUps(flights.filter((flight) => flight.takeoff_at >= midnight));
  const inTheAir = flights.filter(isInTheAir);
  return (
    <>
      {inTheAir.length > 0 && <InTheAirPanel flights={inTheAir} />}
      {due.length > 0 && <DueWriteUpsPanel due={due} />}
    </>
  );
}

function MoreAboutStudent({ studentId }: { studentId: string }) {
  const { me } = useClub();
  const routes = useRoutes();
  return (
    <Panel>
      <ListRow
        icon="trending-up"
        title="Progress and path to licence"
        onPress={() => routes.navigate('Progress', { studentId })}
      />
      <ListRow
        icon="book-open"
        title="Logbook"
        onPress={() => routes.navigate('PilotLogbook', { pilotId: studentId })}
      />
      {mayGrade(me, studentId) && (
        <ListRow
          icon="edit-3"
          title="Ground lesson or comment"
          onPress={() => routes.navigate('Grades', { studentId })}
        />
      )}
      {isHead(me) && (
        <ListRow
          icon="archive"
          title="Earlier experience"
          onPress={() => routes.navigate('EarlierExperience', { studentId })}
        />
      )}
    </Panel>
  );
}

export function BriefingCard({ student }: { student: ListedStudent }) {
  const club = useClub();
  const { member, summary, light } = student;
  const record = useWholeRecord(member.id);
  const { pinned, latest } = commentsForCard(record?.comments ?? []);
  const lingering = record ? lingeringUnsure(club.syllabus, summary, record.timeline) : [];
  const totals = record && logbookTotals(member.id, record.flights, member.earlier_experience);

  return (
    <>
      {member.active ? (
        <Notice
          ink={LIGHT_INKS[light.colour]}
          leading={<Light colour={light.colour} />}
          title={reasonsText(light)}
          text={lastFlightText(student, club)}
        />
      ) : (
        <Notice
          ink="info"
          title="Retired"
          text="The training head must restore them before they fly again."
        />
      )}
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
            <CommentWithTools key={comment.id} comment={comment} />
          ))}
        </Panel>
      )}
      <PractiseNext studentId={member.id} grades={summary.grades} />
      {totals && (
        <>
          <LooseEnds flights={record.flights} />
          <LatestComments studentId={member.id} shown={latest} total={record.comments.length} />
          <Deferred>
            <Panel>
              <Figures
                figures={[
                  { label: 'Launches', value: totals.all.launches },
                  { label: 'Dual', value: hoursAndMinutes(totals.dual.minutes) },
                  { label: 'Solo', value: hoursAndMinutes(totals.solo.minutes) },
                ]}
              />
            </Panel>
            <ExercisesByGrade studentId={member.id} grades={summary.grades} />
            <MoreAboutStudent studentId={member.id} />
          </Deferred>
        </>
      )}
    </>
  );
}
