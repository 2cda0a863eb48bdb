import type { Exercise } from '@yawstring/contract';
import type { CurrentGrades } from './record.ts';

const MOST_RECOMMENDATIONS = 3;

type ExerciseRule = Pick<Exercise, 'id' | 'phase' | 'required_grade'>;

export function isComplete(exercise: ExerciseRule, grades: CurrentGrades): boolean {
  const grade = grades[exercise.id];
  return grade === 'M' || grade === exercise.required_grade;
}

/** Phases whose every exercise is complete. A phase with no exercises is not among them. */
export function completePhases(syllabus: readonly ExerciseRule[], grades: CurrentGrades): number[] {
  const complete = new Map<number, boolean>();
  for (const exercise of syllabus) {
    if (complete.get(exercise.phase) !== false)
      complete.set(exercise.phase, isComplete(exercise, grades));
  }
  return [...complete.keys()].filter((phase) => complete.get(phase));
}

export const levelOf = (syllabus: readonly ExerciseRule[], grades: CurrentGrades): number =>
  Math.max(0, ...completePhases(syllabus, grades)) + 1;

/** The first phase above the highest complete one; absent once the last is complete. */
export function nextPhase(
  syllabus: readonly Exercise[],
  grades: CurrentGrades,
): number | undefined {
  const level = levelOf(syllabus, grades);
  return syllabus.find((exercise) => exercise.phase >= level)?.phase;
}

export function recommendations(syllabus: readonly Exercise[], grades: CurrentGrades): Exercise[] {
  const phase = nextPhase(syllabus, grades);
  const unstarted = syllabus.find((exercise) => exercise.phase === phase && !grades[exercise.id]);
  const due = [
    ...syllabus.filter((exercise) => grades[exercise.id] === 'U'),
    ...syllabus.filter((exercise) => grades[exercise.id] === 'D'),
    ...(unstarted ? [unstarted] : []),
  ];
  const choices =
    due.length > 0 ? due : syllabus.filter((exercise) => !isComplete(exercise, grades));
  return choices.slice(0, MOST_RECOMMENDATIONS);
}
