import type { Table } from '@yawstring/contract';

export type HistoryRoutes = {
  History: { table: Table; rowId: string };
  DeletedFlights: { cursor?: string } | undefined;
};
