import type { TrafficLightPage } from '@yawstring/contract';
import { EMPTY_SUMMARY, levelOf, syllabusOf, trafficLight } from '@yawstring/domain';
import { getClubDate } from '@yawstring/format';
import { selectClub, selectRows } from '../infrastructure/postgres/records.ts';
import { selectStudentsAfter, selectSummaries } from '../infrastructure/postgres/summaries.ts';
import type { ClubCaller } from './callers.ts';
import type { Services } from './ports.ts';
import { refreshStandings } from './standings.ts';

const STUDENTS_PER_PAGE = 50;

export async function trafficLightPage(
  { database }: Services,
  { ledger }: ClubCaller,
  afterId: string | undefined,
): Promise<TrafficLightPage> {
  const [club, exercises, found] = await Promise.all([
    selectClub(database, ledger.club_id),
    selectRows(database, 'exercises', ledger.club_id),
    selectStudentsAfter(database, ledger.club_id, afterId, STUDENTS_PER_PAGE + 1),
  ]);
  const students = found.slice(0, STUDENTS_PER_PAGE);
  const ids = students.map((student) => student.id);
  await refreshStandings(database, ledger, ids);
  const summaries = await selectSummaries(database, club.id, ids);

  const syllabus = syllabusOf(exercises);
  const calendar = { zone: club.time_zone, today: getClubDate(Date.now(), club.time_zone) };
  return {
    students: students.map((student) => {
      const summary = summaries.get(student.id) ?? EMPTY_SUMMARY;
      return {
        student_id: student.id,
        ...trafficLight(student, summary, syllabus, calendar),
        level: levelOf(syllabus, summary.grades),
        summary,
      };
    }),
    cursor: ids.at(-1) ?? afterId ?? '',
    more: found.length > students.length,
  };
}
