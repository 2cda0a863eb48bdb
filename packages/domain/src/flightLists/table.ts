import Papa from 'papaparse';
import { isAmong, keyOf, tidied, stripBrackets } from './cells.ts';
import { KNOWN_LAYOUTS, TYPED_SHEET, type Layout } from './layouts.ts';
import { LONGEST_LIST, UnreadableList, WIDEST_LIST } from './limits.ts';

const SEPARATORS = [';', ',', '\t', '|'];
/** Titles and export details may stand above the headings. */
const HEADER_SEARCH_LINE_COUNT = 50;
const MAX_LINE_LENGTH = 20_000;
const OVERLONG_LINE_PATTERN = new RegExp(`^.{${MAX_LINE_LENGTH}}`, 'm');

/** A decoded file as chunks of any length, so that it is never buffered in full. */
export type TextChunks = AsyncIterable<string> | string[];

type RowCallback = (cells: string[], lineNumber: number) => void;

export interface Table {
  layout: Layout;
  headings: string[];
  /** Calls `onRow` for each non-empty data row. It consumes the stream, so call it only once. */
  forEachRow(onRow: RowCallback): Promise<void>;
}

/** "Take-off (UTC)" is the heading "takeoff". */
export const normaliseHeading = (heading: string): string =>
  keyOf(stripBrackets(heading.normalize('NFKC')).replace(/[\s_](utc|gmt|local|lt)$/i, ''));

// Papa Parse treats a quote character after "; " as cell content.
function stripSpacesBeforeQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  // The closing quote is optional because `text` can end inside a quoted cell.
  const quotedCellPattern = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*"?)`, 'gm');
  return text.replace(quotedCellPattern, '$1$2');
}

function asHeadingLine(text: string, index: number, separator: string) {
  const [cells = []] = Papa.parse<string[]>(stripSpacesBeforeQuotes(text, separator), {
    delimiter: separator,
  }).data;
  const headings = cells.slice(0, WIDEST_LIST + 1).map(tidied);
  const keys = [...new Set(headings.map(normaliseHeading))];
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

/** Normalises line endings to LF, and splits `chunks` again so that each ends at a line boundary. */
async function* alignChunksToLines(chunks: TextChunks): AsyncGenerator<string, void> {
  let partialLine = '';
  for await (const chunk of chunks) {
    // A trailing CR is kept, because the LF of a CRLF pair may start the next chunk.
    const text = (partialLine + chunk).replace(/\r\n|\r(?!$)/g, '\n');
    if (OVERLONG_LINE_PATTERN.test(text))
      throw new UnreadableList('This file has lines too long for a flight list. Save it as CSV.');
    const endIndex = text.lastIndexOf('\n') + 1;
    partialLine = text.slice(endIndex);
    yield text.slice(0, endIndex);
  }
  yield partialLine.trimEnd();
}

const countNewlines = (text: string) => text.split('\n').length - 1;

// An unclosed quote makes the following rows part of its cell, so skipping one row is not enough.
const createUnclosedQuoteError = (lineNumber: number) =>
  new UnreadableList(
    `Line ${lineNumber} has a quotation mark that is not closed at the end of its cell. Remove it and try again.`,
  );

async function parseRows(
  chunks: AsyncIterable<string>,
  separator: string,
  firstLineNumber: number,
  onRow: RowCallback,
) {
  let lineNumber = firstLineNumber;
  let rowCount = 0;
  // A row with a newline inside a quoted cell can continue in the next chunk.
  let partialRow = '';
  for await (const chunk of chunks) {
    const text = stripSpacesBeforeQuotes(partialRow + chunk, separator);
    let cursor = 0;
    Papa.parse<string[]>(text, {
      delimiter: separator,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }) {
        if (errors.some(({ code }) => code !== 'MissingQuotes'))
          throw createUnclosedQuoteError(lineNumber);
        if (errors.length > 0) return;
        if (data.some((cell) => cell.trim() !== '')) {
          rowCount++;
          if (rowCount > LONGEST_LIST)
            throw new UnreadableList(
              `This list has more than ${LONGEST_LIST.toLocaleString('en')} rows. Export one year at a time.`,
            );
          onRow(data, lineNumber);
        }
        lineNumber += countNewlines(text.slice(cursor, meta.cursor));
        cursor = meta.cursor;
      },
    });
    partialRow = text.slice(cursor);
    if (partialRow.length > MAX_LINE_LENGTH) break;
  }
  if (partialRow.trim()) throw createUnclosedQuoteError(lineNumber);
}

/** Detects the separator, the header row and the layout from the first lines of `input`. */
export async function findTable(input: TextChunks): Promise<Table> {
  const chunks = alignChunksToLines(input);
  let prefix = '';
  while (countNewlines(prefix) < HEADER_SEARCH_LINE_COUNT) {
    const { done, value } = await chunks.next();
    if (done) break;
    prefix += value;
  }
  if (prefix.trim() === '') throw new UnreadableList('This file is empty. Export the list again.');
  const firstLines = prefix.split('\n', HEADER_SEARCH_LINE_COUNT);
  const header = findHeadingLine(firstLines);
  if (!header)
    throw new UnreadableList(
      'This file holds no table of flights. Save the list as CSV, with one flight on each row.',
    );
  if (header.headings.length > WIDEST_LIST)
    throw new UnreadableList(`This file has more than ${WIDEST_LIST} columns. Export fewer.`);

  const { separator, layout } = header;
  // In a file without a header row, the best candidate is the first data row.
  const isDataRow = header.known < 3 && header.headings.some((cell) => /^\d\d?:\d\d/.test(cell));
  const linesBeforeData = firstLines.slice(0, isDataRow ? header.index : header.index + 1);
  const dataOffset = linesBeforeData.reduce((length, line) => length + line.length + 1, 0);
  async function* readDataChunks() {
    yield prefix.slice(dataOffset);
    yield* chunks;
  }
  return {
    layout,
    headings: header.headings.map((cell, index) => (!isDataRow && cell) || `Column ${index + 1}`),
    forEachRow: (onRow) =>
      parseRows(readDataChunks(), separator, linesBeforeData.length + 1, onRow),
  };
}
