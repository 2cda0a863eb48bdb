import {
  LARGEST_PUSH_BYTES,
  pullQuerySchema,
  pushRequestSchema,
  trafficLightQuerySchema,
} from '@yawstring/contract';
import type { Services } from '../../application/ports.ts';
import { pull } from '../../application/pull.ts';
import { push } from '../../application/push.ts';
import { trafficLightPage } from '../../application/trafficLight.ts';
import { openTo, type Api } from '../access.ts';

export function syncRoutes(api: Api, services: Services): void {
  api.post(
    '/clubs/:clubId/push',
    {
      config: openTo('member'),
      bodyLimit: LARGEST_PUSH_BYTES,
      schema: { summary: 'Apply queued writes, in order', body: pushRequestSchema },
    },
    ({ clubCaller, body }) => push(services, clubCaller, body),
  );

  // Every open app polls this, so only its failures are logged.
  api.get(
    '/clubs/:clubId/pull',
    {
      config: openTo('member'),
      logLevel: 'warn',
      schema: { summary: 'Rows changed since a cursor', querystring: pullQuerySchema },
    },
    ({ clubCaller, query }) => pull(services, clubCaller, query),
  );

  api.get(
    '/clubs/:clubId/traffic-light',
    {
      config: openTo('instructor'),
      schema: { summary: "A page of students' lights", querystring: trafficLightQuerySchema },
    },
    ({ clubCaller, query }) => trafficLightPage(services, clubCaller, query.cursor || undefined),
  );
}
