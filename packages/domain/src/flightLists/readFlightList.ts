import { isAmong, isYes, keyOf, oncePerText, tidied } from './cells.ts';
import { chooseColumns, type Columns } from './columns.ts';
import { withoutFormulaGuard } from './csv.ts';
import { INSTRUCTOR_HEADINGS, type Field } from './layouts.ts';
import { eachWithPauses } from './pauses.ts';
import type { Questions } from './questions.ts';
import { rowReader, type ListedFlight, type ListRow } from './rowReader.ts';
import { findTable, headingKey, type FileText, type Table } from './table.ts';
import { dateReader } from './writtenDates.ts';

export interface Skipped {
  line: number;
  reason: string;
}

/** It holds no rows while a question about the whole file is open. */
export interface FlightList {
  layout: string;
  flights: ListedFlight[];
  skipped: Skipped[];
}

const remarksIn = (cell: string) =>
  tidied(cell) &&
  cell
    .normalize('NFC')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();

/** Totals, units and headings that are repeated on each page. */
const isFurniture = (row: ListRow, pilotHeading: string) =>
  !/\d/.test(`${row.date}${row.takeoff}`) &&
  (!row.pilot || !row.registration || row.pilot === pilotHeading);

async function readRows(
  { layout, headings, eachRow }: Table,
  columns: Columns,
  skipped: Skipped[],
) {
  const fields = Object.entries(columns) as [Field, number][];
  const flags = headings.flatMap((heading, index) =>
    isAmong(headingKey(heading), layout.lessonFlags) ? index : [],
  );
  const textOf = oncePerText(layout.verbatim ? withoutFormulaGuard : tidied);
  // A cell is a view of its piece of the file, and a copy lets that piece go.
  const remarksOf = (cell: string) =>
    cell && structuredClone(layout.verbatim ? withoutFormulaGuard(cell) : remarksIn(cell));
  const saysYes = oncePerText(isYes);
  const rows: ListRow[] = [];
  await eachRow((cells, line) => {
    const row: ListRow = { line, isLesson: flags.some((index) => saysYes(cells[index] ?? '')) };
    for (const [field, index] of fields)
      row[field] = (field === 'remarks' ? remarksOf : textOf)(cells[index] ?? '');
    if (isFurniture(row, headings[columns.pilot ?? 0] ?? '')) return;
    if (cells.slice(headings.length).some((cell) => cell.trim()))
      skipped.push({
        line,
        reason: 'More cells than headings. Put text with a separator in quotes.',
      });
    else if (fields.some(([field]) => row[field]?.includes('\ufffd')))
      skipped.push({ line, reason: 'Letters were lost when the file was saved. Export it again.' });
    else rows.push(row);
  });
  return rows;
}

function chooseZone(table: Table, columns: Columns, clubZone: string, questions: Questions) {
  const heading = table.headings[columns.takeoff ?? 0] ?? '';
  const clock = /utc|gmt|\(z\)/i.test(heading) ? 'UTC' : table.layout.clock;
  const zones = new Set([clubZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  const assumed = clock === 'UTC' ? 'UTC' : clubZone;
  const { answer } = questions.ask({
    kind: 'zone',
    topic: `${keyOf(table.layout.name)}:${clock}`,
    subject: 'Times in the file are',
    options: [...zones].map((value) => ({
      value,
      label: value === clubZone ? `Club time (${value})` : value,
    })),
    assumed,
  });
  return answer ?? assumed;
}

/** Reads a flight list in any known layout, for a club whose clocks follow `clubZone`. */
export async function readFlightList(
  text: FileText,
  clubZone: string,
  questions: Questions,
): Promise<FlightList> {
  const table = await findTable(text);
  const { layout, headings } = table;
  const nothingYet = { layout: layout.name, flights: [], skipped: [] };
  const columns = chooseColumns(table, questions);
  if (!columns) return nothingYet;

  const skipped: Skipped[] = [];
  const rows = await readRows(table, columns, skipped);
  const zone = chooseZone(table, columns, clubZone, questions);
  const dateOf = dateReader(new Set(rows.map((row) => row.date ?? '')), questions);
  if (!dateOf) return nothingYet;

  const secondHeading = headings[columns.second ?? -1] ?? '';
  const isInstructor = isAmong(headingKey(secondHeading), INSTRUCTOR_HEADINGS);
  const read = rowReader({
    layout,
    questions,
    zone,
    clubZone,
    dateOf,
    openSecondHeading: isInstructor ? undefined : secondHeading,
    hasPurposes: 'purpose' in columns,
  });
  const flights: ListedFlight[] = [];
  await eachWithPauses(rows, (row) => {
    const result = read(row);
    if (typeof result === 'string') skipped.push({ line: row.line, reason: result });
    else flights.push(result);
  });
  return { layout: layout.name, flights, skipped };
}
