import type { Club, Member, Row, Table } from '@yawstring/contract';
import { RowSet, seenBy } from '@yawstring/domain';
import { idPages, selectByIds, type Condition } from '../../infrastructure/postgres/bulk.ts';
import type { Sql } from '../../infrastructure/postgres/database.ts';

const ORDERS: { [T in Table]?: string } = {
  flight_days: 'date',
  flights: 'takeoff_at',
  grades: 'created_at',
  comments: 'created_at',
};

/** A club's rows as one member may see them. Every export reads through this. */
export class RecordReader {
  constructor(
    readonly sql: Sql,
    readonly viewer: Member,
  ) {}

  async *pages<T extends Table>(table: T, condition: Condition): AsyncIterable<Row<T>[]> {
    const { sql, viewer } = this;
    for await (const ids of idPages(sql, table, viewer.club_id, condition, ORDERS[table])) {
      const rows = await selectByIds(sql, table, viewer.club_id, ids);
      yield rows.flatMap<Row<T>>((row) => seenBy(viewer, table, row) ?? []);
    }
  }

  async all<T extends Table>(table: T, condition: Condition = ['true']): Promise<Row<T>[]> {
    const rows: Row<T>[] = [];
    for await (const page of this.pages(table, condition)) rows.push(...page);
    return rows;
  }

  /** The club, and the small tables that give names to ids. */
  async directory(): Promise<{ club: Club; rows: RowSet }> {
    const [club] = await this.all('clubs');
    return {
      club: club as Club,
      rows: new RowSet({
        members: await this.all('members'),
        aircraft: await this.all('aircraft'),
        exercises: await this.all('exercises'),
      }),
    };
  }
}
