import { folded } from './words.ts';

const LIST_MARK = /^\s*(?:[-–*•]|\d+[.)]?)\s+/;
const MAIL_ADDRESS = /[<(]?[^\s,;<(]+@[^\s,;>)]+[>)]?/g;
const HEADING =
  /^(?:(?:full |first |given |last |family |sur|vor|nach)?names?|students?|members?|pilots?)$|:$/i;
const SURNAME_HEADING = /^(?:last |family |sur|nach)name$/i;

const cellsOf = (line: string) =>
  line
    .replace(LIST_MARK, '')
    .replace(MAIL_ADDRESS, '')
    .split(/[\t,;]/)
    .map((cell) => cell.replace(/["\s]+/g, ' ').trim())
    .filter((cell) => /\p{L}/u.test(cell));

/** Names from a pasted list: a line each, a spreadsheet's columns, "Surname, Given", or a mail's recipients. */
export function readNameList(text: string): string[] {
  const names = new Map<string, string>();
  let surnameFirst: boolean | undefined;
  for (const line of text.split(/[\r\n]+/)) {
    const cells = cellsOf(line);
    if (cells.some((cell) => HEADING.test(cell))) {
      if (cells.filter((cell) => HEADING.test(cell)).length > 1)
        surnameFirst = SURNAME_HEADING.test(cells[0] ?? '') || /^vorname$/i.test(cells[1] ?? '');
      continue;
    }
    const isOneName =
      surnameFirst !== undefined ||
      (cells.length === 2 && cells.some((cell) => !cell.includes(' ')));
    const halves =
      (surnameFirst ?? line.includes(',')) ? cells.slice(0, 2).reverse() : cells.slice(0, 2);
    const found = isOneName ? [halves.join(' ')] : line.includes('\t') ? cells.slice(0, 1) : cells;
    for (const name of found) if (name && !names.has(folded(name))) names.set(folded(name), name);
  }
  return [...names.values()];
}
