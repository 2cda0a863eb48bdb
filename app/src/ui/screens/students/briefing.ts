import type { Comment, Exercise, StudentSummary } from '@yawstring/contract';
import type { Timeline } from '@yawstring/domain';

const LATEST_COMMENTS = 5;

/** Pinned comments stand apart, so that the latest five are still five. */
export const commentsForCard = (
  latestFirst: Comment[],
): { pinned: Comment[]; latest: Comment[] } => ({
  pinned: latestFirst.filter((comment) => comment.pinned),
  latest: latestFirst.filter((comment) => !comment.pinned).slice(0, LATEST_COMMENTS),
});

/** Exercises left at U from before the last three flights, which the light no longer counts. */
export function lingeringUnsure(
  syllabus: Exercise[],
  summary: StudentSummary,
  timeline: Timeline,
): { exercise: Exercise; since: string }[] {
  const recent = summary.recent_unsure.flat();
  const lastGradedAt = new Map(timeline.grades.map(({ grade, at }) => [grade.exercise_id, at]));
  return syllabus.flatMap((exercise) => {
    const since = lastGradedAt.get(exercise.id);
    return since && summary.grades[exercise.id] === 'U' && !recent.includes(exercise.id)
      ? { exercise, since }
      : [];
  });
}
