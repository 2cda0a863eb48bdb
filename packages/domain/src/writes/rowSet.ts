import type { Row, RowsByTable, Table } from '@yawstring/contract';
import { TABLES } from '@yawstring/contract/terms';

/** Some of one club's rows, by table and id. */
export class RowSet {
  private readonly tables = new Map<Table, Map<string, Row>>();

  constructor(rows: { [T in Table]?: Readonly<RowsByTable[T]> } = {}) {
    for (const table of TABLES)
      this.tables.set(table, new Map(rows[table]?.map((row) => [row.id, row])));
  }

  find<T extends Table>(table: T, id: string | null | undefined): Row<T> | undefined {
    return id ? (this.tables.get(table)?.get(id) as Row<T> | undefined) : undefined;
  }

  all<T extends Table>(table: T): Row<T>[] {
    return [...(this.tables.get(table)?.values() ?? [])] as Row<T>[];
  }

  put<T extends Table>(table: T, row: Row<T>): void {
    this.tables.get(table)?.set(row.id, row);
  }
}
