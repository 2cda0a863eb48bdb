import { derivedId } from '../club/derivedIds.ts';
import { keyOf } from './cells.ts';
import { FIELD_TITLES, type Field } from './layouts.ts';
import type { Questions } from './questions.ts';
import { headingKey, type Table } from './table.ts';

export type Columns = Partial<Record<Field, number>>;

const NONE = { value: 'none', label: 'Not in this file' };
const NEEDED: Field[] = ['date', 'pilot', 'registration', 'takeoff', 'landing'];
const FIELDS = Object.keys(FIELD_TITLES) as Field[];

function columnsByHeading({ layout, headings }: Table): Columns {
  const free: (string | undefined)[] = headings.map(headingKey);
  const columns: Columns = {};
  for (const field of FIELDS) {
    const heading = layout.headings[field]?.split(' ').find((key) => free.includes(key));
    if (heading) free[(columns[field] = free.indexOf(heading))] = undefined;
  }
  return columns;
}

/** Which column holds what; undefined while one that every flight needs is still to be named. */
export function chooseColumns(table: Table, questions: Questions): Columns | undefined {
  const found = columnsByHeading(table);
  const options = table.headings.map((label, index) => ({ value: String(index), label }));
  // A choice holds only for files with these same headings.
  const sheet = derivedId(...table.headings.map(keyOf)).slice(0, 8);
  const answers = FIELDS.map((field) => {
    const needed = NEEDED.includes(field) && !(field === 'landing' && 'duration' in found);
    const { answer } = questions.ask({
      kind: 'column',
      topic: `${sheet}:${field}`,
      subject: FIELD_TITLES[field],
      options: needed && field !== 'landing' ? options : [...options, NONE],
      assumed: found[field]?.toString() ?? (needed ? undefined : NONE.value),
    });
    return [field, answer] as const;
  });
  if (answers.some(([, answer]) => answer === null)) return undefined;
  return Object.fromEntries(
    answers.flatMap(([field, answer]) => (answer === NONE.value ? [] : [[field, Number(answer)]])),
  );
}
