import type { Exercise, GradeLetter } from '@yawstring/contract';
import { ListRow } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { ExerciseName, GradePill } from '../grading/gradeLooks.tsx';

export function ExerciseRow({
  studentId,
  exercise,
  grade,
}: {
  studentId: string;
  exercise: Exercise;
  grade: GradeLetter | undefined;
}) {
  const routes = useRoutes();
  return (
    <ListRow
      title={<ExerciseName exercise={exercise} />}
      detail={grade === 'S' && exercise.required_grade === 'M' && 'Must be mastered'}
      trailing={<GradePill grade={grade} />}
      mark={null}
      onPress={() => routes.navigate('ExerciseHistory', { studentId, exerciseId: exercise.id })}
    />
  );
}
