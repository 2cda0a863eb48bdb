import type { Row } from '@yawstring/contract';

export type ShelfRows = ReadonlyMap<string, Row>;

// A shelf's rows repeat the same field names and a handful of ids. Storing each once makes a club
// about a quarter of the size, on disk and in memory.
interface PackedShelf {
  fields: string[];
  values: unknown[];
  /** For each row, each field's position in `values`. */
  rows: number[][];
}

export function packShelf(shelf: ShelfRows): string {
  const rows = [...shelf.values()] as Record<string, unknown>[];
  // A newer server's rows may carry fields that older rows lack.
  const names = new Set<string>();
  for (const row of rows) for (const field in row) names.add(field);
  const fields = [...names];

  const positions = new Map<unknown, number>();
  const positionOf = (value: unknown) => {
    let position = positions.get(value);
    if (position === undefined) positions.set(value, (position = positions.size));
    return position;
  };
  const packed = rows.map((row) => fields.map((field) => positionOf(row[field])));
  return JSON.stringify({
    fields,
    values: [...positions.keys()],
    rows: packed,
  } satisfies PackedShelf);
}

export function unpackShelf(text: string | undefined): Map<string, Row> {
  const shelf = new Map<string, Row>();
  if (text === undefined) return shelf;
  const { fields, values, rows } = JSON.parse(text) as PackedShelf;
  // Copies of one object share its layout, which keeps them small and quick to read.
  const blank: Record<string, unknown> = Object.fromEntries(fields.map((field) => [field, null]));
  for (const positions of rows) {
    const row = { ...blank };
    fields.forEach((field, index) => (row[field] = values[positions[index] as number]));
    shelf.set(row.id as string, row as Row);
  }
  return shelf;
}
