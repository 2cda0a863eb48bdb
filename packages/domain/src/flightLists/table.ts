import Papa from 'papaparse';
import { isAmong, keyOf, tidied, withoutBrackets } from './cells.ts';
import { KNOWN_LAYOUTS, TYPED_SHEET, type Layout } from './layouts.ts';
import { LONGEST_LIST, UnreadableList, WIDEST_LIST } from './limits.ts';

const SEPARATORS = [';', ',', '\t', '|'];
/** Titles and export details may stand above the headings. */
const LINES_ABOVE_HEADINGS = 50;
const LONGEST_LINE = 20_000;
const OVERLONG_LINE = new RegExp(`^.{${LONGEST_LINE}}`, 'm');

/** A file's text in pieces of any length, so that it need never be in memory all at once. */
export type FileText = AsyncIterable<string> | string[];

type TakeRow = (cells: string[], line: number) => void;

export interface Table {
  layout: Layout;
  headings: string[];
  /** Calls back for each row below the headings, with the line that it starts on. */
  eachRow(take: TakeRow): Promise<void>;
}

/** "Take-off (UTC)" is the heading "takeoff". */
export const headingKey = (heading: string): string =>
  keyOf(withoutBrackets(heading.normalize('NFKC')).replace(/[\s_](utc|gmt|local|lt)$/i, ''));

// Papa Parse takes a quotation mark after "; " for part of the text.
const withoutSpaceBeforeQuotes = (text: string, separator: string) =>
  text.includes(`${separator} "`)
    ? text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*"?)`, 'gm'), '$1$2')
    : text;

function asHeadingLine(text: string, index: number, separator: string) {
  const [cells = []] = Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, separator), {
    delimiter: separator,
  }).data;
  const headings = cells.slice(0, WIDEST_LIST + 1).map(tidied);
  const keys = [...new Set(headings.map(headingKey))];
  const among = (spellings: string) => keys.filter((key) => isAmong(key, spellings)).length;
  const layout = KNOWN_LAYOUTS.find(({ telltales }) => among(telltales) >= 2) ?? TYPED_SHEET;
  const known = among(Object.values(layout.headings).join(' '));
  const filled = headings.filter(Boolean).length;
  return { index, separator, headings, layout, known, filled };
}

function findHeadingLine(lines: string[]) {
  const candidates = lines
    .flatMap((line, index) =>
      SEPARATORS.map((separator) => asHeadingLine(line, index, separator)).sort(
        (a, b) => b.filled - a.filled,
      ),
    )
    .filter(({ filled }) => filled >= 4);
  const [best] = candidates.filter(({ known }) => known >= 3).sort((a, b) => b.known - a.known);
  return best ?? candidates[0];
}

/** The text in pieces that end at a line's end, with every kind of line end made one. */
async function* wholeLines(file: FileText): AsyncGenerator<string, void> {
  let rest = '';
  for await (const piece of file) {
    // A piece can end between the two characters of a Windows line end.
    const text = (rest + piece).replace(/\r\n|\r(?!$)/g, '\n');
    const end = text.lastIndexOf('\n') + 1;
    if (OVERLONG_LINE.test(text))
      throw new UnreadableList('This file has lines too long for a flight list. Save it as CSV.');
    rest = text.slice(end);
    yield text.slice(0, end);
  }
  yield rest.trimEnd();
}

function linesBetween(text: string, from: number, to: number): number {
  let lines = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1))
    lines++;
  return lines;
}

// Such a mark swallows the rows after it, so skipping its own row would not be enough.
const unclosedQuote = (line: number) =>
  new UnreadableList(
    `Line ${line} has a quotation mark that is not closed at the end of its cell. Remove it and try again.`,
  );

async function parseRows(
  pieces: AsyncIterable<string>,
  separator: string,
  firstLine: number,
  take: TakeRow,
) {
  let [line, rows] = [firstLine, 0];
  // A row with a line break inside a cell can reach into the next piece.
  let unfinished = '';
  for await (const piece of pieces) {
    const text = withoutSpaceBeforeQuotes(unfinished + piece, separator);
    let cursor = 0;
    Papa.parse<string[]>(text, {
      delimiter: separator,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }) {
        if (errors.some(({ code }) => code !== 'MissingQuotes')) throw unclosedQuote(line);
        if (errors.length > 0) return;
        if (data.some((cell) => cell.trim() !== '')) {
          if (++rows > LONGEST_LIST)
            throw new UnreadableList(
              `This list has more than ${LONGEST_LIST.toLocaleString('en')} rows. Export one year at a time.`,
            );
          take(data, line);
        }
        line += linesBetween(text, cursor, meta.cursor);
        cursor = meta.cursor;
      },
    });
    unfinished = text.slice(cursor);
    if (unfinished.length > LONGEST_LINE) break;
  }
  if (unfinished.trim()) throw unclosedQuote(line);
}

/** Finds the table in a file: its separator, its headings and the program that wrote it. */
export async function findTable(file: FileText): Promise<Table> {
  const pieces = wholeLines(file);
  let opening = '';
  while (linesBetween(opening, 0, opening.length) < LINES_ABOVE_HEADINGS) {
    const { done, value } = await pieces.next();
    if (done) break;
    opening += value;
  }
  if (opening.trim() === '') throw new UnreadableList('This file is empty. Export the list again.');
  const top = opening.split('\n', LINES_ABOVE_HEADINGS);
  const found = findHeadingLine(top);
  if (!found)
    throw new UnreadableList(
      'This file holds no table of flights. Save the list as CSV, with one flight on each row.',
    );
  if (found.headings.length > WIDEST_LIST)
    throw new UnreadableList(`This file has more than ${WIDEST_LIST} columns. Export fewer.`);

  const { separator, layout } = found;
  const isFlight = found.known < 3 && found.headings.some((cell) => /^\d\d?:\d\d/.test(cell));
  const above = top.slice(0, isFlight ? found.index : found.index + 1);
  const start = above.reduce((length, line) => length + line.length + 1, 0);
  async function* body() {
    yield opening.slice(start);
    yield* pieces;
  }
  return {
    layout,
    headings: found.headings.map((cell, index) => (!isFlight && cell) || `Column ${index + 1}`),
    eachRow: (take) => parseRows(body(), separator, above.length + 1, take),
  };
}
