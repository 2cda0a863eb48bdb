import type { Exercise } from '@yawstring/contract';
import { hasLanded, mayGrade, survivorOf, whyWriteUpIsLocked } from '@yawstring/domain';
import { counted, recentMoment, spokenDuration } from '@yawstring/format';
import { useEffect, useMemo } from 'react';
import { lengthProblems } from '../../../application/dictation/dictatedComment.ts';
import { EmptyState, Panel } from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useForm } from '../../state/forms.ts';
import { dismissUndoMessage } from '../../state/messages.ts';
import { useClub, usePilotRecord } from '../../state/records.ts';
import { useDictation } from '../dictation/useDictation.ts';
import { SyllabusTree } from '../progress/SyllabusTree.tsx';
import { CommentPanel } from './CommentPanel.tsx';
import { GradeRow } from './GradeButtons.tsx';
import { chosenGrade, gradeSheet, writesOfWriteUp, type GradeSheet } from './gradeSheet.ts';
import { draftNameOf, savedWriteUp } from './writeUpDraft.ts';

const TITLE = 'Grade exercises';
const EMPTY_LESSON_PROBLEM = { code: 'empty', message: 'Choose a grade or write a comment.' };

function WriteUpForm({ sheet }: { sheet: GradeSheet }) {
  const space = useSpace();
  const routes = useRoutes();
  const { me, syllabus, nameOf, zone, today } = useClub();
  const { studentId, flight, ownComment, briefed, given } = sheet;
  const form = useForm(draftNameOf(sheet), savedWriteUp(sheet));
  const dictation = useDictation(sheet, form);
  const writeUp = form.values;
  // On this screen, the Undo of a landing would be mistaken for the Undo of a grade.
  useEffect(dismissUndoMessage, []);

  const chosen = Object.fromEntries(
    syllabus.flatMap(({ id }) => {
      const grade = chosenGrade(sheet, writeUp, id);
      return grade ? [[id, grade]] : [];
    }),
  );
  const gradeCount = Object.keys(chosen).length;
  const alsoGraded = syllabus.filter(
    (exercise) => given.has(exercise.id) && !briefed.includes(exercise),
  );
  const isTranscriptPending =
    dictation.live || dictation.recordings.some(({ answer, problem }) => !answer && !problem);

  function getSaveLabel(): string {
    const enteredCount = Object.values(writeUp.grades).filter(Boolean).length;
    if (enteredCount > 0) return `Save ${counted(enteredCount, 'grade')}`;
    if (writeUp.comment.trim()) return 'Save comment';
    if (given.size > 0 || ownComment || isTranscriptPending) return 'Save';
    return flight ? 'Grade later' : 'Save lesson';
  }

  const saveWriteUp = async () => {
    if (!(await dictation.conclude())) return;
    const writes = writesOfWriteUp(sheet, writeUp, space.backend.now(), space.device.newId);
    const isEmptyGroundLesson = !flight && writes.length === 0 && !isTranscriptPending;
    const saved = `Saved for ${nameOf(studentId)}`;
    await form.submit({
      problems: isEmptyGroundLesson ? [EMPTY_LESSON_PROBLEM] : lengthProblems(writeUp),
      writes,
      text: isTranscriptPending
        ? `${saved}. Your dictation follows for review.`
        : writes.length > 0
          ? saved
          : undefined,
      next: () => dictation.clearUp().then(routes.goBack),
    });
  };
  const renderGradeRow = (exercise: Exercise) => {
    const grade = given.get(exercise.id);
    return (
      <GradeRow
        key={exercise.id}
        exercise={exercise}
        was={sheet.before[exercise.id]}
        chosen={chosen[exercise.id]}
        lockedBecause={grade && whyWriteUpIsLocked(me, grade, space.backend.now())}
        onChoose={(letter) => form.change({ grades: { ...writeUp.grades, [exercise.id]: letter } })}
      />
    );
  };

  return (
    <Screen
      title={flight ? TITLE : 'Ground lesson'}
      context={[
        nameOf(studentId),
        ...(flight
          ? [recentMoment(flight.takeoff_at, zone, today), spokenDuration(flight.duration_min ?? 0)]
          : []),
      ].join(' · ')}
      draft={form}
      action={{ label: getSaveLabel(), onPress: saveWriteUp }}
      failure={form.failureBeyond()}
    >
      {briefed.length > 0 && (
        <Panel
          title={flight ? 'Briefed for this flight' : 'Practise next'}
          note={`${gradeCount} graded`}
        >
          {briefed.map(renderGradeRow)}
        </Panel>
      )}
      {alsoGraded.length > 0 && <Panel title="Also graded">{alsoGraded.map(renderGradeRow)}</Panel>}
      <CommentPanel sheet={sheet} form={form} dictation={dictation} />
      <SyllabusTree grades={{ ...sheet.before, ...chosen }} draw={renderGradeRow} />
    </Screen>
  );
}

export function GradesScreen({ route }: ScreenProps<'Grades'>) {
  const { studentId, flightId } = route.params;
  const { backend } = useSpace();
  const club = useClub();
  const record = usePilotRecord(studentId);
  const flight = flightId
    ? survivorOf(flightId, (id) => record?.flights.find((each) => each.id === id))
    : undefined;
  const sheet = useMemo(
    () => record && gradeSheet(studentId, flight, record, club, backend.now()),
    [studentId, flight, record, club, backend],
  );

  if (!sheet || !club.rows.find('members', studentId) || (flightId && (!flight || flight.deleted)))
    return <AbsentScreen title={TITLE} loading={!sheet} />;
  if (!mayGrade(club.me, studentId))
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="lock"
          title="Not your own"
          text="Another instructor grades your flying."
        />
      </Screen>
    );
  if (flight && !hasLanded(flight))
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="wind"
          title="Still in the air"
          text="A flight is graded once it has a landing time."
        />
      </Screen>
    );
  return <WriteUpForm key={draftNameOf(sheet)} sheet={sheet} />;
}
