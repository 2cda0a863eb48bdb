import { isAmong, isYes, keyOf, oncePerText, quoteText, tidied } from './cells.ts';
import { chooseColumns, type Columns } from './columns.ts';
import { withoutFormulaGuard } from './csv.ts';
import { forEachNonBlocking } from './forEachNonBlocking.ts';
import { INSTRUCTOR_HEADINGS, type Field } from './layouts.ts';
import type { Questions } from './questions.ts';
import { createRowParser, type ListedFlight, type ListRow } from './rowReader.ts';
import { findTable, normaliseHeading, type TextChunks, type Table } from './table.ts';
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

const normaliseRemarks = (cell: string) =>
  tidied(cell) &&
  cell
    .normalize('NFC')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();

/** Totals, units and headings that are repeated on each page. */
const isNonDataRow = (row: ListRow, pilotHeading: string) =>
  !/\d/.test(`${row.date}${row.takeoff}`) &&
  (!row.pilot || !row.registration || row.pilot === pilotHeading);

/** Fields that accept any text, so that a formula error would be imported as a name. */
const NAME_FIELDS: Field[] = ['pilot', 'second', 'supervisor', 'guest', 'registration'];
/** Matches "#REF!", "#NAME?", "#DIV/0!" and their translations. */
const FORMULA_ERROR_PATTERN = /^#\S+[!?]$/;

function getSkipReason(row: ListRow, extraCells: string[]): string | undefined {
  if (extraCells.some((cell) => cell.trim()))
    return 'More cells than headings. Put text with a separator in quotes.';
  if (Object.values(row).some((value) => typeof value === 'string' && value.includes('\ufffd')))
    return 'Letters were lost when the file was saved. Export it again.';
  const formulaError = NAME_FIELDS.map((field) => row[field] ?? '').find((cell) =>
    FORMULA_ERROR_PATTERN.test(cell),
  );
  return formulaError && `${quoteText(formulaError)} is a spreadsheet's error, not a name.`;
}

async function readRows({ layout, headings, forEachRow }: Table, columns: Columns) {
  const fieldIndexes = Object.entries(columns) as [Field, number][];
  const lessonFlagIndexes = headings.flatMap((heading, index) =>
    isAmong(normaliseHeading(heading), layout.lessonFlags) ? index : [],
  );
  const parseText = oncePerText(layout.verbatim ? withoutFormulaGuard : tidied);
  // In V8 a substring retains its whole chunk; cloning lets the chunk be garbage-collected.
  const parseRemarks = (cell: string) =>
    cell && structuredClone(layout.verbatim ? withoutFormulaGuard(cell) : normaliseRemarks(cell));
  const parseBoolean = oncePerText(isYes);
  const rows: ListRow[] = [];
  const skipped: Skipped[] = [];
  await forEachRow((cells, line) => {
    const isLesson = lessonFlagIndexes.some((index) => parseBoolean(cells[index] ?? ''));
    const row: ListRow = { line, isLesson };
    for (const [field, index] of fieldIndexes) {
      const cell = cells[index] ?? '';
      row[field] = field === 'remarks' ? parseRemarks(cell) : parseText(cell);
    }
    if (isNonDataRow(row, headings[columns.pilot ?? 0] ?? '')) return;
    const reason = getSkipReason(row, cells.slice(headings.length));
    if (reason) skipped.push({ line, reason });
    else rows.push(row);
  });
  return { rows, skipped };
}

function chooseZone(table: Table, columns: Columns, clubZone: string, questions: Questions) {
  const heading = table.headings[columns.takeoff ?? 0] ?? '';
  // A heading with an offset, such as "UTC+2", denotes local time.
  const clock = /(utc|gmt)(?!\s*[+−-]\s*0?[1-9])|\(z\)/i.test(heading) ? 'UTC' : table.layout.clock;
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
  chunks: TextChunks,
  clubZone: string,
  questions: Questions,
): Promise<FlightList> {
  const table = await findTable(chunks);
  const { layout, headings } = table;
  const emptyList = { layout: layout.name, flights: [], skipped: [] };
  const columns = chooseColumns(table, questions);
  if (!columns) return emptyList;

  const { rows, skipped } = await readRows(table, columns);
  const zone = chooseZone(table, columns, clubZone, questions);
  const dateOf = dateReader(new Set(rows.map((row) => row.date ?? '')), questions);
  if (!dateOf) return emptyList;

  const secondHeading = headings[columns.second ?? -1] ?? '';
  const isInstructorHeading = isAmong(normaliseHeading(secondHeading), INSTRUCTOR_HEADINGS);
  const parseRow = createRowParser({
    layout,
    questions,
    zone,
    clubZone,
    dateOf,
    openSecondHeading: isInstructorHeading ? undefined : secondHeading,
    hasPurposes: 'purpose' in columns,
  });
  const flights: ListedFlight[] = [];
  await forEachNonBlocking(rows, (row) => {
    const result = parseRow(row);
    if (typeof result === 'string') skipped.push({ line: row.line, reason: result });
    else flights.push(result);
  });
  return { layout: layout.name, flights, skipped };
}
