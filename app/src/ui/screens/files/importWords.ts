import type { ImportPreview, ImportRecord } from '@yawstring/contract/imports';
import { counted } from '@yawstring/format';

const MOST_LINES_NAMED = 20;

/** "Line 4", "Lines 4, 9 and 312 more". */
export function linesText(lines: number[]): string {
  const more = lines.length - MOST_LINES_NAMED;
  const named = lines.slice(0, MOST_LINES_NAMED).join(', ');
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${named}${more > 0 ? ` and ${more} more` : ''}`;
}

export const namesEveryLine = ({ lines }: { lines: number[] }): boolean =>
  lines.length <= MOST_LINES_NAMED;

export const skippedReport = (skipped: ImportPreview['skipped']): string =>
  skipped
    .flatMap(({ reason, lines }) => lines.map((line) => ({ line, reason })))
    .sort((a, b) => a.line - b.line)
    .map(({ line, reason }) => `Line ${line}: ${reason}\r\n`)
    .join('');

export const isWhollyUndone = ({ state, progress }: ImportRecord): boolean =>
  state === 'undone' && progress === 1;

export function outcomeText(record: ImportRecord): string {
  const flights = counted(record.flights, 'flight');
  if (record.state === 'saved') return `${flights} imported`;
  if (record.state === 'saving') return `${flights} so far. Import the file again for the rest`;
  if (!isWhollyUndone(record)) return `Partly undone, ${flights} left`;
  return record.flights > 0 ? `Undone, except ${flights} graded or changed since` : 'Undone';
}
