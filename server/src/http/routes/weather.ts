import type { Services } from '../../application/ports.ts';
import { stationWeather } from '../../application/weather.ts';
import { openTo, type Api } from '../access.ts';

export function weatherRoutes(api: Api, services: Services): void {
  api.get(
    '/clubs/:clubId/weather',
    {
      config: openTo('instructor'),
      schema: { summary: "The weather station's latest report; null without a station" },
    },
    async () => ({ report: await stationWeather(services) }),
  );
}
