import { nextPhase } from '@yawstring/domain';
import { Panel, Remark } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useClub, usePilotRecord, useSummaries } from '../../state/records.ts';
import { CommentRow } from './CommentRow.tsx';
import { ExerciseRow } from './ExerciseRow.tsx';
import { LevelPanel } from './LevelPanel.tsx';
import { PractiseNext } from './PractiseNext.tsx';
import { SyllabusTree } from './SyllabusTree.tsx';

export function MyProgressScreen() {
  const { me, syllabus } = useClub();
  const { grades } = useSummaries()(me.id);
  const record = usePilotRecord(me.id);
  return (
    <Screen title="My progress" context={me.display_name}>
      <LevelPanel grades={grades} />
      <PractiseNext studentId={me.id} grades={grades} />
      <SyllabusTree
        grades={grades}
        openPhase={nextPhase(syllabus, grades)}
        draw={(exercise) => (
          <ExerciseRow
            key={exercise.id}
            studentId={me.id}
            exercise={exercise}
            grade={grades[exercise.id]}
          />
        )}
      />
      <Panel title="Comments">
        {record?.comments.length === 0 && <Remark>No comments yet.</Remark>}
        {record?.comments.map((comment) => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
      </Panel>
    </Screen>
  );
}
