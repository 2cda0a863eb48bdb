import { cursorSchema, idSchema, TABLES } from '@yawstring/contract';
import { z } from 'zod';
import { deletedFlights, recordHistory } from '../../application/history.ts';
import type { Services } from '../../application/ports.ts';
import { openTo, type Api } from '../access.ts';

export function historyRoutes(api: Api, services: Services): void {
  api.get(
    '/clubs/:clubId/history/:table/:rowId',
    {
      config: openTo('head'),
      schema: {
        summary: 'Who added and changed a record, and when',
        params: z.object({ clubId: z.string(), table: z.enum(TABLES), rowId: idSchema }),
      },
    },
    ({ clubCaller, params }) =>
      recordHistory(services, clubCaller.member.club_id, params.table, params.rowId),
  );

  api.get(
    '/clubs/:clubId/deleted-flights',
    {
      config: openTo('head'),
      schema: {
        summary: 'A page of deleted flights, latest deletion first',
        querystring: z.object({ cursor: cursorSchema }),
      },
    },
    ({ clubCaller, query }) => deletedFlights(services, clubCaller.member.club_id, query.cursor),
  );
}
