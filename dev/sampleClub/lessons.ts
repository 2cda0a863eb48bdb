import type { Exercise, GradeLetter, LaunchMethod } from '@yawstring/contract';
import type { Dice } from '../dice.ts';
import type { SampleStudent } from './cast.ts';
import { COMMENT_SUFFIXES, COMMENTS } from './phrases.ts';

export interface FlightPlan {
  launch: LaunchMethod;
  minutes: number;
  /** The single-seater's registration. Undefined for a dual flight. */
  soloRegistration?: string;
}

export interface Lesson {
  /** Undefined for a ground lesson. */
  flight: FlightPlan | undefined;
  grades: [Exercise, GradeLetter][];
  comment?: string;
}

const GROUND_CODES = ['C8', 'C10', 'D1', 'D2', 'D7'];
const UPPER_AIR_CODES = ['B9', 'B10', 'B11', 'B12', 'C3', 'C4', 'C6'];
/** A student's last exercises determine the traffic light, so they get no random U. */
const RECENT_EXERCISE_COUNT = 5;

function planFlight({ code, phase }: Exercise, random: Dice): FlightPlan | undefined {
  if (GROUND_CODES.includes(code)) return undefined;
  if (code === 'C1' || code === 'C2')
    return { launch: 'winch', minutes: random.between(5, 9), soloRegistration: 'G-DEKE' };
  if (code === 'C7')
    return { launch: 'winch', minutes: random.between(25, 40), soloRegistration: 'G-DEKE' };
  if (code === 'C9')
    return { launch: 'aerotow', minutes: random.between(20, 30), soloRegistration: 'G-DFLS' };
  if (code === 'D8')
    return { launch: 'aerotow', minutes: random.between(80, 110), soloRegistration: 'G-DFLS' };
  if (phase === 4) return { launch: 'aerotow', minutes: random.between(35, 55) };
  if (UPPER_AIR_CODES.includes(code) || (phase === 1 && random.chance(40)))
    return { launch: 'aerotow', minutes: random.between(16, 26) };
  return { launch: 'winch', minutes: random.between(4, 8) };
}

function buildComment(
  { code }: Exercise,
  outcome: keyof typeof COMMENT_SUFFIXES,
  random: Dice,
): string | undefined {
  const text = COMMENTS[code]?.[outcome === 'unsure' ? 0 : 1];
  const hasSuffix = !GROUND_CODES.includes(code) && random.chance(50);
  return text && hasSuffix ? `${text} ${random.pick(COMMENT_SUFFIXES[outcome])}` : text;
}

/** A student's lessons, oldest first: each exercise is demonstrated, practised and completed. */
export function planLessons(
  { exerciseCount, unsureCount = 0 }: SampleStudent,
  syllabus: Exercise[],
  random: Dice,
): Lesson[] {
  return syllabus.slice(0, exerciseCount).flatMap((exercise, index) => {
    const buildLesson = (grade: GradeLetter, comment?: string): Lesson => ({
      flight: planFlight(exercise, random),
      grades: [[exercise, grade]],
      comment,
    });
    const unsureLesson = buildLesson('U', buildComment(exercise, 'unsure', random));
    const remainingCount = exerciseCount - index;
    if (remainingCount <= unsureCount) return [unsureLesson];

    const isRecent = remainingCount <= RECENT_EXERCISE_COUNT;
    const finalLesson = buildLesson(
      random.chance(20) ? 'M' : exercise.required_grade,
      isRecent || random.chance(60) ? buildComment(exercise, 'complete', random) : undefined,
    );
    const nextExercise = syllabus[index + 1];
    if (nextExercise && nextExercise.phase <= 2) finalLesson.grades.push([nextExercise, 'D']);

    const lessons = !isRecent && random.chance(45) ? [unsureLesson] : [];
    const isEarlySolo = exercise.code === 'C1' || exercise.code === 'C2';
    if (isEarlySolo) lessons.push(buildLesson('S'), buildLesson('S'));
    else if (exercise.required_grade === 'M' || (exercise.phase <= 2 && random.chance(50)))
      lessons.push(buildLesson('S'));
    return [...lessons, finalLesson];
  });
}
