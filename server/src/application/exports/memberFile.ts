import type { Club, Member } from '@yawstring/contract';
import {
  byTakeoff,
  hasLanded,
  mayReadRecord,
  type RowSet,
  timelineOf,
  type LandedFlight,
} from '@yawstring/domain';
import { csvHeadings, csvRows } from '@yawstring/domain/flightLists/csv';
import { flightColumns } from '@yawstring/domain/flightLists/flightColumns';
import { getClubDate } from '@yawstring/format';
import type { Services } from '../ports.ts';
import { Refusal } from '../refusal.ts';
import { RecordReader } from './recordReader.ts';

/** What a member's logbook is printed from. */
export interface MemberFile {
  club: Club;
  member: Member;
  /** The club's members, aircraft and exercises. */
  rows: RowSet;
  /** Those flown in either seat, oldest first. */
  flights: LandedFlight[];
  printedOn: string;
}

async function openMemberFile({ database }: Services, viewer: Member, memberId: string) {
  if (!mayReadRecord(viewer, memberId))
    throw new Refusal('forbidden', 'forbidden', 'You can download only your own records.');
  const reader = new RecordReader(database, viewer);
  const { club, rows } = await reader.directory();
  const member = rows.find('members', memberId);
  if (!member) throw new Refusal('missing', 'not_found', 'This member is not on the server yet.');
  const flights = await reader.all('flights', ['pilot_id = $2 or instructor_id = $2', memberId]);
  const file: MemberFile = {
    club,
    member,
    rows,
    flights: flights.filter(hasLanded).sort(byTakeoff),
    printedOn: getClubDate(Date.now(), club.time_zone),
  };
  return { file, reader };
}

type ExportArguments = Parameters<typeof openMemberFile>;

export async function exportLogbookCsv(...args: ExportArguments): Promise<string> {
  const { club, rows, member, flights } = (await openMemberFile(...args)).file;
  const columns = flightColumns(club, rows, member.id);
  return csvHeadings(columns) + csvRows(columns, flights);
}

// The PDF library is loaded when it is first needed: most runs of the server never print.

export async function exportLogbookPdf(...args: ExportArguments) {
  const { file } = await openMemberFile(...args);
  return (await import('../../infrastructure/pdf/logbookPdf.ts')).renderLogbookPdf(file);
}

export async function exportTrainingRecord(...args: ExportArguments) {
  const { file, reader } = await openMemberFile(...args);
  const { id } = file.member;
  const [grades, comments, { renderTrainingRecordPdf }] = await Promise.all([
    reader.all('grades', ['student_id = $2', id]),
    reader.all('comments', ['student_id = $2 and not deleted', id]),
    import('../../infrastructure/pdf/trainingRecordPdf.ts'),
  ]);
  const flights = file.flights.filter((flight) => flight.pilot_id === id);
  return renderTrainingRecordPdf({ ...file, comments, timeline: timelineOf({ flights, grades }) });
}
