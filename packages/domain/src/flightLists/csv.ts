import Papa from 'papaparse';

export type CsvColumns<Item> = Record<string, (item: Item) => string | number | null | undefined>;

// Text that already has apostrophes before its sign gets one more, so that the guard can be undone.
const FORMULA = /^'*[=+\-@\t\r]/;

/** Without it, Excel reads UTF-8 in the computer's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

const lines = (rows: unknown[][]) =>
  rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

export const csvHeadings = <Item>(columns: CsvColumns<Item>): string =>
  BYTE_ORDER_MARK + lines([Object.keys(columns)]);

/** Text that a spreadsheet would run as a formula is written with an apostrophe before it. */
export function csvRows<Item>(columns: CsvColumns<Item>, items: readonly Item[]): string {
  const cells = Object.values(columns);
  return lines(items.map((item) => cells.map((cell) => cell(item))));
}

export const withoutFormulaGuard = (cell: string): string =>
  (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell).replaceAll('\0', '').trim();
