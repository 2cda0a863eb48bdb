import type { Grade } from '@yawstring/contract';
import { carriedGradeId } from '../club/derivedIds.ts';
import type { RowSet } from '../writes/rowSet.ts';

/** A grade keeps its id in a member merge, so the id may derive from a merged member's. */
export function isCarriedGrade(
  { id, flight_id, student_id, exercise_id }: Grade,
  rows: RowSet,
): boolean {
  if (flight_id !== null) return false;
  return rows
    .all('members')
    .filter((member) => member.id === student_id || member.merged_into === student_id)
    .some((member) => id === carriedGradeId(member.id, exercise_id));
}
