import {
  TABLES,
  type Comment,
  type Flight,
  type Grade,
  type Row,
  type Table,
  type User,
} from '@yawstring/contract';
import { mayReadRecord, type RowSet } from '@yawstring/domain';
import { csvHeadings, csvRows, type CsvColumns } from '@yawstring/domain/flightLists/csv';
import { flightColumns } from '@yawstring/domain/flightLists/flightColumns';
import { buildIgcHeader, writeIgc } from '@yawstring/domain/tracks/writeIgc';
import { fileName } from '@yawstring/format/fileName';
import { selectMemberships } from '../../infrastructure/postgres/accounts.ts';
import type { Condition } from '../../infrastructure/postgres/bulk.ts';
import { inTransaction } from '../../infrastructure/postgres/database.ts';
import { lockLedger } from '../../infrastructure/postgres/ledgers.ts';
import { ALL_ROWS } from '../../infrastructure/postgres/records.ts';
import { selectTrack } from '../../infrastructure/postgres/tracks.ts';
import { zipped, type ArchivedFile } from '../../infrastructure/zip.ts';
import type { ClubCaller } from '../callers.ts';
import type { Services } from '../ports.ts';
import { refreshStandings } from '../standings.ts';
import { unpackTrack } from '../tracks.ts';
import { RecordReader } from './recordReader.ts';

const README = `Records exported from Yawstring. Text is UTF-8, and times are UTC.

flights.csv     One flight on each row. Yawstring imports this file as it is.
grades.csv      D demonstrated, U unsure, S solid, M mastered.
comments.csv    Instructors' comments.
records/*.json  Each table with every field and id. Rows marked "deleted" no longer count.
tracks/*.igc    GPS tracks. They are unsigned, so they are no evidence for a badge.
`;

/** Which of each table's rows go into an archive. */
type Selection = (table: Table) => Condition;

/** The fields by which a row is about a member, or by them. Other tables hold nothing personal. */
const PERSONAL_FIELDS: { [T in Table]?: string } = {
  members: 'array[id]',
  flight_days: 'student_ids || instructor_ids',
  flights: 'array[pilot_id, instructor_id, supervisor_id]',
  grades: 'array[student_id, instructor_id]',
  comments: 'array[student_id, author_id]',
  badges: 'array[student_id]',
};

const OF_NO_DELETED_FLIGHT =
  'not exists (select from flights where id = flight_id and club_id = $1 and deleted)';

const living = ([text, ...values]: Condition, also = 'true'): Condition => [
  `not deleted and ${also} and (${text})`,
  ...values,
];

async function* asJson(pages: AsyncIterable<Row[]>): AsyncIterable<string> {
  let written = 0;
  yield '[';
  for await (const page of pages)
    yield page.map((row) => `${written++ > 0 ? ',' : ''}\n${JSON.stringify(row)}`).join('');
  yield '\n]\n';
}

async function* asCsv<Item>(columns: CsvColumns<Item>, pages: AsyncIterable<Item[]>) {
  yield csvHeadings(columns);
  for await (const page of pages) yield csvRows(columns, page);
}

function writeUpColumns(rows: RowSet) {
  const nameOf = (id: string) => rows.find('members', id)?.display_name;
  const common: CsvColumns<Grade | Comment> = {
    'Written (UTC)': (row) => row.created_at.slice(0, 16).replace('T', ' '),
    Student: (row) => nameOf(row.student_id),
  };
  const grades: CsvColumns<Grade> = {
    ...common,
    Code: (grade) => rows.find('exercises', grade.exercise_id)?.code,
    Exercise: (grade) => rows.find('exercises', grade.exercise_id)?.title,
    Grade: (grade) => grade.grade,
    Instructor: (grade) => nameOf(grade.instructor_id),
  };
  const comments: CsvColumns<Comment> = {
    ...common,
    Author: (comment) => nameOf(comment.author_id),
    Comment: (comment) => comment.text,
  };
  return { grades, comments };
}

async function* trackFiles(
  { sql, viewer }: RecordReader,
  rows: RowSet,
  pages: AsyncIterable<Flight[]>,
): AsyncIterable<ArchivedFile> {
  for await (const flights of pages) {
    for (const flight of flights) {
      const gzipped = mayReadRecord(viewer, flight.pilot_id) && (await selectTrack(sql, flight));
      if (!gzipped) continue;
      const pilot = rows.find('members', flight.pilot_id)?.display_name ?? '';
      yield [
        `tracks/${fileName(flight.takeoff_at.slice(0, 10), pilot, flight.id)}.igc`,
        writeIgc(await unpackTrack(gzipped), buildIgcHeader(flight, rows)),
      ];
    }
  }
}

async function* clubFiles(reader: RecordReader, selection: Selection): AsyncIterable<ArchivedFile> {
  const { club, rows } = await reader.directory();
  const { grades, comments } = writeUpColumns(rows);
  const current = <T extends Table>(table: T, also?: string) =>
    reader.pages(table, living(selection(table), also));

  yield ['README.txt', README];
  yield ['flights.csv', asCsv(flightColumns(club, rows), current('flights'))];
  yield ['grades.csv', asCsv(grades, current('grades', OF_NO_DELETED_FLIGHT))];
  yield ['comments.csv', asCsv(comments, current('comments'))];
  for (const table of TABLES)
    yield [`records/${table}.json`, asJson(reader.pages(table, selection(table)))];
  yield* trackFiles(reader, rows, current('flights', 'track_path is not null'));
}

export async function clubArchive({ database }: Services, { member, ledger }: ClubCaller) {
  await refreshStandings(database, ledger);
  return zipped(clubFiles(new RecordReader(database, member), () => [ALL_ROWS]));
}

async function* personalFiles({ database }: Services, user: User): AsyncIterable<ArchivedFile> {
  yield ['account.json', JSON.stringify(user, null, 2)];
  for (const { club, member } of await selectMemberships(database, user.id)) {
    const ledger = await inTransaction(database, (sql) => lockLedger(sql, club.id));
    await refreshStandings(database, ledger, [member.id]);
    // Whoever has left a club keeps the right to their own record, but not to what a role showed them.
    const viewer = member.active ? member : { ...member, roles: [] };
    const own: Selection = (table) =>
      PERSONAL_FIELDS[table]
        ? [`$2::uuid = any(${PERSONAL_FIELDS[table]})`, member.id]
        : [ALL_ROWS];
    const folder = fileName(club.name, club.id.slice(0, 8));
    for await (const [path, content] of clubFiles(new RecordReader(database, viewer), own))
      yield [`${folder}/${path}`, content];
  }
}

/** The account, and from each of its clubs what is about its holder or was written by them. */
export const personalArchive = (services: Services, user: User) =>
  zipped(personalFiles(services, user));
