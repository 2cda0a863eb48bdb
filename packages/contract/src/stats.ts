import { z } from 'zod';
import type { GradeLetter } from './terms.ts';
import { dateSchema } from './values.ts';

/** Both dates are included, by the club's calendar. Without them the period is open at that end. */
export const statsQuerySchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type StatsQuery = z.infer<typeof statsQuerySchema>;

export interface Stats {
  /** Every week of the period, earliest first. */
  weeks: { monday: string; flights: number; minutes: number }[];
  /** Those who flew, most time first. */
  students: { student_id: string; flights: number; dual_min: number; solo_min: number }[];
  /** Those that were graded, hardest first. */
  exercises: ({ exercise_id: string } & Record<GradeLetter, number>)[];
}
