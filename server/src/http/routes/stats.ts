import { statsQuerySchema } from '@yawstring/contract';
import type { Services } from '../../application/ports.ts';
import { clubStats } from '../../application/stats.ts';
import { openTo, type Api } from '../access.ts';

export function statsRoutes(api: Api, services: Services): void {
  api.get(
    '/clubs/:clubId/stats',
    {
      config: openTo('head'),
      schema: { summary: "A period's flights and grades", querystring: statsQuerySchema },
    },
    ({ clubCaller, query }) => clubStats(services, clubCaller.member.club_id, query),
  );
}
