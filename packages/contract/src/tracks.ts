import { z } from 'zod';

/** The longest flight at one point a second, with time to spare on the ground. */
export const MOST_TRACK_POINTS = 60_000;
/** Of a track's JSON, before any compression. */
export const LARGEST_TRACK_BYTES = 8 * 1024 * 1024;

const point = z.object({
  time: z.iso.datetime({ offset: true, error: 'Give each point a time in ISO 8601' }),
  lat: z.number('Give each point a lat from -90 to 90').min(-90).max(90),
  lon: z.number('Give each point a lon from -180 to 180').min(-180).max(180),
  alt_m: z.number('Give alt_m in metres, from -1000 to 30000').min(-1_000).max(30_000).nullish(),
});

export const trackSchema = z.object({
  points: z
    .array(point, 'Send the track as {"points": [{"time", "lat", "lon", "alt_m"}]}')
    .min(1, 'A track needs a point')
    .max(MOST_TRACK_POINTS),
});
export type Track = z.infer<typeof trackSchema>;
