import type { Exercise, GradeLetter } from '@yawstring/contract';
import {
  isCarriedGrade,
  instructs,
  isHead,
  mayReadRecord,
  whyWriteUpIsLocked,
  type CountedGrade,
} from '@yawstring/domain';
import { getClubDate, weekdayDate } from '@yawstring/format';
import { useState } from 'react';
import { editing, removing } from '../../../application/records/writes.ts';
import {
  FirstFew,
  IconButton,
  ListRow,
  Panel,
  Remark,
  Section,
  Text,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useClub, useWholeRecord } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { registrationOf, timesText } from '../flights/flightWords.ts';
import { useOpenFlight } from '../flights/useFlight.ts';
import { GradeButtons } from '../grading/GradeButtons.tsx';
import { ExerciseName, GRADE_LOOKS, GradePill } from '../grading/gradeLooks.tsx';
import { HistoryRow } from '../history/HistoryRow.tsx';

function GivenGrade({
  counted: { grade, flight, at },
  exercise,
}: {
  counted: CountedGrade;
  exercise: Exercise;
}) {
  const space = useSpace();
  const club = useClub();
  const openFlight = useOpenFlight();
  const [correcting, setCorrecting] = useState(false);
  const date = weekdayDate(getClubDate(at, club.zone), club.today);
  const lockedBecause = whyWriteUpIsLocked(club.me, grade, space.backend.now());
  const occasion = flight
    ? `${registrationOf(club, flight)} · ${timesText(club, flight)}`
    : isCarriedGrade(grade, club.rows)
      ? 'Carried over'
      : 'Ground lesson';
  const correct = (letter: GradeLetter | null) =>
    saveAtOnce(
      space,
      [letter ? editing('grades', grade, { grade: letter }) : removing('grades', grade)],
      { text: letter ? 'Grade corrected' : 'Grade removed', undoable: true },
    );

  return (
    <>
      <ListRow
        label={date}
        title={club.nameOf(grade.instructor_id)}
        detail={occasion}
        trailing={<GradePill grade={grade.grade} />}
        mark={null}
        onPress={flight && (() => openFlight(flight))}
        actions={
          instructs(club.me) && (
            <IconButton
              icon={correcting ? 'chevron-up' : lockedBecause ? 'lock' : 'edit-2'}
              label={`Correct the grade of ${date}`}
              onPress={() => setCorrecting(!correcting)}
            />
          )
        }
      />
      {correcting && (
        <Section>
          {!lockedBecause && (
            <GradeButtons exercise={exercise} chosen={grade.grade} onChoose={correct} />
          )}
          <Text as="secondary">{lockedBecause ?? 'Tap the chosen grade again to remove it.'}</Text>
        </Section>
      )}
      {correcting && isHead(club.me) && <HistoryRow table="grades" id={grade.id} />}
    </>
  );
}

export function ExerciseHistoryScreen({ route }: ScreenProps<'ExerciseHistory'>) {
  const { studentId, exerciseId } = route.params;
  const { me, rows, nameOf } = useClub();
  const record = useWholeRecord(studentId);
  const exercise = rows.find('exercises', exerciseId);
  if (!record || !exercise || !mayReadRecord(me, studentId))
    return <AbsentScreen title="Exercise" loading={!record} />;

  const history = record.timeline.grades
    .filter(({ grade }) => grade.exercise_id === exerciseId)
    .reverse();
  return (
    <Screen title={`Exercise ${exercise.code}`} context={nameOf(studentId)}>
      <Panel>
        <ListRow
          title={<ExerciseName exercise={exercise} />}
          detail={
            exercise.archived
              ? 'No longer in the syllabus'
              : `Complete when ${GRADE_LOOKS[exercise.required_grade].name.toLowerCase()}`
          }
          trailing={<GradePill grade={history[0]?.grade.grade} />}
        />
      </Panel>
      <Panel title="Grades, latest first" note={history.length}>
        {history.length === 0 && <Remark>It has not been graded yet.</Remark>}
        <FirstFew
          items={history}
          count={20}
          draw={(counted) => (
            <GivenGrade key={counted.grade.id} counted={counted} exercise={exercise} />
          )}
        />
      </Panel>
    </Screen>
  );
}
