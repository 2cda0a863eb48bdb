import { derivedId } from '../club/derivedIds.ts';
import { isAmong, keyOf, wordsOf } from './cells.ts';
import { FIELD_TITLES, HEADING_KEYWORDS, type Field } from './layouts.ts';
import type { Questions } from './questions.ts';
import { normaliseHeading, type Table } from './table.ts';

export type Columns = Partial<Record<Field, number>>;

const NO_COLUMN = { value: 'none', label: 'Not in this file' };
const REQUIRED_FIELDS: Field[] = ['date', 'pilot', 'registration', 'takeoff'];
const FIELDS = Object.keys(FIELD_TITLES) as Field[];

function detectColumns({ layout, headings }: Table): Columns {
  const keys = headings.map(normaliseHeading);
  const columns: Columns = {};
  const isUnmapped = (index: number) => !Object.values(columns).includes(index);

  for (const field of FIELDS) {
    const columnIndex = (layout.headings[field]?.split(' ') ?? [])
      .map((spelling) => keys.findIndex((key, index) => key === spelling && isUnmapped(index)))
      .find((index) => index !== -1);
    if (columnIndex !== undefined) columns[field] = columnIndex;
  }
  for (const field of FIELDS.filter((candidate) => !(candidate in columns))) {
    const isKeyword = (word: string) => isAmong(word, HEADING_KEYWORDS[field]);
    const columnIndex = headings.findIndex(
      (heading, index) => isUnmapped(index) && wordsOf(heading).some(isKeyword),
    );
    if (columnIndex !== -1) columns[field] = columnIndex;
  }
  return columns;
}

/** The fields that cannot default to `NO_COLUMN` when they are missing from `detectedColumns`. */
function getFieldsWithoutDefault(detectedColumns: Columns): Field[] {
  const fields = [...REQUIRED_FIELDS];
  if (!('duration' in detectedColumns)) fields.push('landing');
  // If a required heading is unrecognised, the instructor's heading may be unrecognised too.
  if (fields.some((field) => !(field in detectedColumns))) fields.push('second');
  return fields;
}

/** Maps each field to a column index. Returns undefined while a column question is unanswered. */
export function chooseColumns(table: Table, questions: Questions): Columns | undefined {
  const detectedColumns = detectColumns(table);
  const fieldsWithoutDefault = getFieldsWithoutDefault(detectedColumns);
  const options = table.headings.map((label, index) => ({ value: String(index), label }));
  // A stored answer applies only to files with the same header row.
  const headerHash = derivedId(...table.headings.map(keyOf)).slice(0, 8);
  const answers = FIELDS.map((field) => {
    const defaultAnswer = fieldsWithoutDefault.includes(field) ? undefined : NO_COLUMN.value;
    const { answer } = questions.ask({
      kind: 'column',
      topic: `${headerHash}:${field}`,
      subject: FIELD_TITLES[field],
      options: REQUIRED_FIELDS.includes(field) ? options : [...options, NO_COLUMN],
      assumed: detectedColumns[field]?.toString() ?? defaultAnswer,
    });
    return [field, answer] as const;
  });
  if (answers.some(([, answer]) => answer === null)) return undefined;
  return Object.fromEntries(
    answers
      .filter(([, answer]) => answer !== NO_COLUMN.value)
      .map(([field, answer]) => [field, Number(answer)]),
  );
}
