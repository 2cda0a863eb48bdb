import { z } from 'zod';
import { TEXT_LIMITS } from './terms.ts';
import { textSchema } from './values.ts';

export const weatherSchema = z
  .object({
    /** Absent when the wind is calm or variable. */
    wind_deg: z.number().min(0).max(360),
    wind_kt: z.number().min(0).max(200),
    gust_kt: z.number().min(0).max(200),
    cloud_base_ft: z.number().min(0).max(60_000),
    visibility_km: z.number().min(0).max(200),
    qnh_hpa: z.number().min(850).max(1100),
    runway: textSchema(TEXT_LIMITS.code),
    thermals: textSchema(TEXT_LIMITS.title),
    metar: textSchema(TEXT_LIMITS.remarks),
  })
  .partial();
export type Weather = z.infer<typeof weatherSchema>;
