import type { Exercise, GradeLetter } from '@yawstring/contract';
import { ListRow } from '../../components/index.ts';
import { ExerciseName, GradePill } from '../grading/gradeLooks.tsx';

interface Props {
  studentId: string;
  exercise: Exercise;
  grade: GradeLetter | undefined;
  detail?: string;
}

export function ExerciseRow({ exercise, grade, detail }: Props) {
  const shortOfRequired = grade === 'S' && exercise.required_grade === 'M';
  return (
    <ListRow
      title={<ExerciseName exercise={exercise} />}
      detail={detail ?? (shortOfRequired && 'Must be mastered')}
      trailing={<GradePill grade={grade} />}
    />
  );
}
