import type { Exercise, GradeLetter, LaunchMethod } from '@yawstring/contract';
import type { Dice } from '../dice.ts';
import type { SampleStudent } from './cast.ts';
import { COMMENTS } from './phrases.ts';

export interface Lesson {
  solo: boolean;
  launch: LaunchMethod;
  minutes: number;
  grades: [Exercise, GradeLetter][];
  comment?: string;
}

function flightFor({ phase, order }: Exercise, dice: Dice): Omit<Lesson, 'grades'> {
  if (phase === 3)
    return {
      solo: true,
      launch: 'winch',
      minutes: order <= 2 ? dice.between(5, 9) : dice.between(12, 35),
    };
  if (phase === 4) return { solo: false, launch: 'aerotow', minutes: dice.between(25, 50) };
  const needsHeight = phase === 1 ? dice.chance(40) : order >= 9 && order <= 12;
  return needsHeight
    ? { solo: false, launch: 'aerotow', minutes: dice.between(16, 26) }
    : { solo: false, launch: 'winch', minutes: dice.between(4, 8) };
}

/** A student's flights in order: each exercise is shown, practised for a flight or two, and signed off. */
export function lessonsOf(
  { reached, wobbles = 0 }: SampleStudent,
  syllabus: Exercise[],
  dice: Dice,
): Lesson[] {
  return syllabus.slice(0, reached).flatMap((exercise, index) => {
    const [learning, learnt] = COMMENTS[exercise.code] ?? [];
    const lesson = (grades: Lesson['grades'], comment?: string) => ({
      ...flightFor(exercise, dice),
      grades,
      comment,
    });
    const unsure = lesson([[exercise, 'U']], learning);
    const left = reached - index;
    if (left <= wobbles) return [unsure];

    const next = syllabus[index + 1];
    const signedOff = lesson(
      [
        [exercise, dice.chance(20) ? 'M' : exercise.required_grade],
        ...(next && next.phase !== 3 ? [[next, 'D'] as [Exercise, GradeLetter]] : []),
      ],
      left < 4 || dice.chance(60) ? learnt : undefined,
    );
    // The latest flights decide the light, so chance is kept out of them.
    const hard = left > 4 && dice.chance(45);
    return hard
      ? [unsure, signedOff]
      : index > 0 && left > 1 && dice.chance(60)
        ? [lesson([[exercise, exercise.required_grade === 'M' ? 'S' : 'D']]), signedOff]
        : [signedOff];
  });
}
