import { z } from 'zod';
import { TEXT_LIMITS, WEATHER_RANGES } from './terms.ts';
import { textSchema } from './values.ts';

const measure = (name: keyof typeof WEATHER_RANGES) =>
  z.number().min(WEATHER_RANGES[name][0]).max(WEATHER_RANGES[name][1]);

const knownFields = z
  .object({
    /** Absent when the wind is calm or variable. */
    wind_deg: measure('wind_deg'),
    wind_kt: measure('wind_kt'),
    gust_kt: measure('gust_kt'),
    cloud_base_ft: measure('cloud_base_ft'),
    visibility_km: measure('visibility_km'),
    qnh_hpa: measure('qnh_hpa'),
    runway: textSchema(TEXT_LIMITS.code),
    thermals: textSchema(TEXT_LIMITS.title),
    metar: textSchema(TEXT_LIMITS.remarks),
  })
  .partial();
export type Weather = z.infer<typeof knownFields>;

const MAX_FIELD_COUNT = 40;
const scalarSchema = z.union(
  [textSchema(TEXT_LIMITS.remarks), z.number(), z.boolean(), z.null()],
  'Use text, a number, a boolean or null',
);

const hasValidKeys = (weather: object): boolean =>
  Object.keys(weather).length <= MAX_FIELD_COUNT &&
  Object.keys(weather).every((key) => /^\w{1,40}$/.test(key));

/** Another API client's scalar fields are stored too, although the app does not show them. */
export const weatherSchema: z.ZodType<Weather> = knownFields
  .catchall(scalarSchema)
  .refine(hasValidKeys, `Use at most ${MAX_FIELD_COUNT} keys of letters, digits and underscores`);
