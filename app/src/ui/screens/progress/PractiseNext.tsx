import { recommendations, type CurrentGrades } from '@yawstring/domain';
import { memo } from 'react';
import { Panel, Remark } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { ExerciseRow } from './ExerciseRow.tsx';

export const PractiseNext = memo(function PractiseNext({
  studentId,
  grades,
}: {
  studentId: string;
  grades: CurrentGrades;
}) {
  const exercises = recommendations(useClub().syllabus, grades);
  return (
    <Panel title="Practise next">
      {exercises.length === 0 && <Remark>Every exercise is complete.</Remark>}
      {exercises.map((exercise) => (
        <ExerciseRow
          key={exercise.id}
          studentId={studentId}
          exercise={exercise}
          grade={grades[exercise.id]}
        />
      ))}
    </Panel>
  );
});
