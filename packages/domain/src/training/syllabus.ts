import type { Club, Exercise } from '@yawstring/contract';
import { compareNaturally, compareText, groupBy } from '../ordering.ts';

export const bySyllabusOrder = (a: Exercise, b: Exercise): number =>
  a.phase - b.phase ||
  a.order - b.order ||
  compareNaturally(a.code, b.code) ||
  compareText(a.id, b.id);

/** The exercises that the rules count, in order. Every `syllabus` argument is such a list. */
export const syllabusOf = (exercises: readonly Exercise[]): Exercise[] =>
  exercises.filter((exercise) => !exercise.archived && !exercise.deleted).sort(bySyllabusOrder);

export const phasesOf = (
  syllabus: readonly Exercise[],
): { phase: number; exercises: Exercise[] }[] =>
  [...groupBy(syllabus, (exercise) => exercise.phase)].map(([phase, exercises]) => ({
    phase,
    exercises,
  }));

export const phaseTitle = (club: Pick<Club, 'phase_titles'>, phase: number): string =>
  club.phase_titles[phase - 1] || `Phase ${phase}`;

/** "1 · Handling", or "Phase 5" for a phase without a title. */
export function formatPhaseHeading(club: Pick<Club, 'phase_titles'>, phase: number): string {
  const title = club.phase_titles[phase - 1];
  return title ? `${phase} · ${title}` : `Phase ${phase}`;
}
