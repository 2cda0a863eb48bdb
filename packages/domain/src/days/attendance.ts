import type { Flight, FlightDay, Member } from '@yawstring/contract';
import { isStudent } from '../club/roles.ts';

/** The `members` in `day.student_ids`, plus each student who is the pilot of one of `flights`. */
export function listAttendingStudents(
  day: Pick<FlightDay, 'student_ids'>,
  flights: readonly Flight[],
  members: readonly Member[],
): Member[] {
  const listedIds = new Set(day.student_ids);
  const pilotIds = new Set(flights.map((flight) => flight.pilot_id));
  return members.filter(
    (member) => listedIds.has(member.id) || (pilotIds.has(member.id) && isStudent(member)),
  );
}
