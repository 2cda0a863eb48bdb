import { addDays, calendarDay, isWholeDate } from '@yawstring/format';
import { oncePerText, quoteText, wordsOf } from './cells.ts';
import type { Questions } from './questions.ts';

const ORDERS = ['day-first', 'month-first'] as const;
type Order = (typeof ORDERS)[number];

/** How the months begin in English, German and Dutch. */
const MONTHS = 'jan feb mar|mrz|mrt|maa apr may|mai|mei jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map((beginnings) => new RegExp(`^(?!maand)(${beginnings})`));

/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH = '1899-12-30';

function dateFrom(year = '', month = '', day = ''): string | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isWholeDate(date) ? date : undefined;
}

/** The `YYYY-MM-DD` that a cell means, if its day and month stand in this order. */
function readDate(cell: string, order: Order): string | undefined {
  const text = cell.normalize('NFKC').replace(/[T ]\d\d?:\d\d.*/, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(SERIAL_EPOCH, parseInt(text));
  if (/^\d{8}$/.test(text)) return dateFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const yearLeads = first?.length === 4;
  const words = wordsOf(text.replace(/\d/g, ' '));
  const month = MONTHS.findIndex((name) => words.some((word) => name.test(word))) + 1;
  if (month > 0 && numbers.length === 2)
    return yearLeads ? dateFrom(first, `${month}`, second) : dateFrom(second, `${month}`, first);
  if (numbers.length !== 3) return undefined;
  if (yearLeads) return dateFrom(first, second, third);
  return order === 'day-first' ? dateFrom(third, second, first) : dateFrom(third, first, second);
}

function orderOf(cells: Set<string>, questions: Questions): Order | null {
  const readings = [...cells].map((cell) => ({
    cell,
    dates: ORDERS.map((order) => readDate(cell, order)),
  }));
  const proven = ORDERS.filter((_, index) =>
    readings.some(({ dates }) => dates[index] && !dates[1 - index]),
  );
  if (proven.length === 1) return proven[0] ?? null;
  // Dots are the day-first spelling, unless the file itself shows otherwise.
  const open = readings.find(
    ({ cell, dates: [a, b] }) => a && b && a !== b && (proven.length > 0 || !/\d\. ?\d/.test(cell)),
  );
  if (!open) return 'day-first';
  return questions.ask({
    kind: 'dates',
    subject: `The date ${quoteText(open.cell)} can be read in two ways.`,
    options: ORDERS.map((value, index) => ({
      value,
      label: calendarDay(open.dates[index] ?? '').format('D MMMM YYYY'),
    })),
  }).answer as Order | null;
}

/** Reads a file's dates; undefined while the head has yet to say whether day or month leads. */
export function dateReader(cells: Set<string>, questions: Questions) {
  const order = orderOf(cells, questions);
  const other = order === 'day-first' ? 'month-first' : 'day-first';
  // A file that mixes both orders still has dates that can be read in only one.
  return order ? oncePerText((cell) => readDate(cell, order) ?? readDate(cell, other)) : undefined;
}
