import type { Row } from '@yawstring/contract';
import { getClubDate, shortDate, weekdayDate } from '@yawstring/format';
import type { ClubView } from '../../state/records.ts';
import { rolesText } from '../club/roleNames.ts';
import { registrationOf, timesText } from '../flights/flightWords.ts';
import { exerciseName, GRADE_LOOKS } from '../grading/gradeLooks.tsx';

const lines = (...texts: (string | null)[]) => texts.filter(Boolean).join('\n');

/** A record in a pilot's words. Typed text is given whole, so that it can be copied if all else fails. */
export function describeRecord(club: ClubView, row: Row): { title: string; detail: string } {
  const { nameOf, zone, today } = club;
  if ('pilot_id' in row) {
    return {
      title: `Flight · ${nameOf(row.pilot_id)}`,
      detail: lines(
        `${shortDate(getClubDate(row.takeoff_at, zone), today)} · ${registrationOf(club, row)} · ${timesText(club, row)}`,
        row.remarks,
      ),
    };
  }
  if ('grade' in row) {
    const exercise = club.rows.find('exercises', row.exercise_id);
    return {
      title: `Grade · ${nameOf(row.student_id)}`,
      detail: `${exercise ? exerciseName(exercise) : 'Exercise'}: ${GRADE_LOOKS[row.grade].name}`,
    };
  }
  if ('text' in row) return { title: `Comment · ${nameOf(row.student_id)}`, detail: row.text };
  if ('date' in row)
    return {
      title: `Flight day · ${weekdayDate(row.date, today)}`,
      detail: lines(row.programme, row.debrief),
    };
  if ('roles' in row)
    return { title: `Member · ${row.display_name}`, detail: rolesText(row.roles) };
  if ('registration' in row) return { title: `Aircraft · ${row.registration}`, detail: row.type };
  if ('phase' in row) return { title: `Exercise · ${row.code}`, detail: row.title };
  return { title: 'Club settings', detail: club.club.name };
}
