import { z } from 'zod';
import { TEXT_LIMITS, WEATHER_RANGES } from './terms.ts';
import { textSchema } from './values.ts';

const measure = (name: keyof typeof WEATHER_RANGES) =>
  z.number().min(WEATHER_RANGES[name][0]).max(WEATHER_RANGES[name][1]);

export const weatherSchema = z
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
export type Weather = z.infer<typeof weatherSchema>;
