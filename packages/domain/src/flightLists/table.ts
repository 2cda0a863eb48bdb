import Papa from 'papaparse';
import { isAmong, keyOf, tidied, withoutBrackets } from './cells.ts';
import { KNOWN_LAYOUTS, TYPED_SHEET, type Layout } from './layouts.ts';
import { LONGEST_LIST, UnreadableList, WIDEST_LIST } from './limits.ts';

const SEPARATORS = [';', ',', '\t', '|'];
/** Titles and export details may stand above the headings. */
const LINES_ABOVE_HEADINGS = 50;
const LONGEST_LINE = 20_000;

export interface Table {
  layout: Layout;
  headings: string[];
  /** Calls back for each row below the headings, with the line that it starts on. */
  eachRow(take: (cells: string[], line: number) => void): void;
}

/** "Take-off (UTC)" is the heading "takeoff". */
export const headingKey = (heading: string): string =>
  keyOf(withoutBrackets(heading.normalize('NFKC')).replace(/[\s_](utc|gmt|local|lt)$/i, ''));

// Papa Parse takes a quotation mark after "; " for part of the text.
const withoutSpaceBeforeQuotes = (text: string, separator: string) =>
  text.includes(`${separator} "`)
    ? text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')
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

function checkIsText(text: string): void {
  if (text.trim() === '') throw new UnreadableList('This file is empty. Export the list again.');
  if (new RegExp(`^.{${LONGEST_LINE}}`, 'm').test(text))
    throw new UnreadableList('This file has lines too long for a flight list. Save it as CSV.');
}

function linesBetween(text: string, from: number, to: number): number {
  let lines = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1))
    lines++;
  return lines;
}

/** Finds the table in a file: its separator, its headings and the program that wrote it. */
export function findTable(file: string): Table {
  const text = file.replace(/\r\n?/g, '\n');
  checkIsText(text);
  const top = text.split('\n', LINES_ABOVE_HEADINGS);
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
  const body = withoutSpaceBeforeQuotes(text.slice(start), separator);
  return {
    layout,
    headings: found.headings.map((cell, index) => (!isFlight && cell) || `Column ${index + 1}`),
    eachRow(take) {
      let [line, cursor, rows] = [above.length + 1, 0, 0];
      Papa.parse<string[]>(body, {
        delimiter: separator,
        newline: '\n',
        // The fast mode splits the whole file at once, and reports no position.
        fastMode: false,
        step({ data, errors, meta }) {
          // Such a mark swallows the rows after it, so skipping its own row would not be enough.
          if (errors.length > 0)
            throw new UnreadableList(
              `Line ${line} has a quotation mark that is not closed at the end of its cell. Remove it and try again.`,
            );
          if (data.some((cell) => cell.trim() !== '')) {
            if (++rows > LONGEST_LIST)
              throw new UnreadableList(
                `This list has more than ${LONGEST_LIST.toLocaleString('en')} rows. Export one year at a time.`,
              );
            take(data, line);
          }
          line += linesBetween(body, cursor, meta.cursor);
          cursor = meta.cursor;
        },
      });
    },
  };
}
