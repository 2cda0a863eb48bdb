import type { Exercise, GradeLetter } from '@yawstring/contract';
import type { Ink } from '@yawstring/tokens';
import { Pill, Text } from '../../components/index.ts';

export const GRADE_LOOKS: Record<GradeLetter, { name: string; short: string; ink: Ink }> = {
  D: { name: 'Demonstrated', short: 'Demo', ink: 'info' },
  U: { name: 'Unsure', short: 'Unsure', ink: 'caution' },
  S: { name: 'Solid', short: 'Solid', ink: 'go' },
  M: { name: 'Mastered', short: 'Mastered', ink: 'go' },
};

export function GradePill({ grade }: { grade: GradeLetter | undefined }) {
  const { ink, short } = grade ? GRADE_LOOKS[grade] : ({ ink: 'softInk', short: 'New' } as const);
  return (
    <Pill ink={ink} filled={grade === 'M'}>
      {short}
    </Pill>
  );
}

export const exerciseName = ({ code, title }: Exercise): string => `${code} ${title}`;

/** Goes inside a `Text`. */
export function ExerciseName({ exercise }: { exercise: Exercise }) {
  return (
    <>
      <Text as="code">{exercise.code} </Text>
      {exercise.title}
    </>
  );
}
