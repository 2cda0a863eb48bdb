import { z } from 'zod';
import type { GradeLetter, LightColour } from './terms.ts';
import { idSchema } from './values.ts';

/**
 * A student's whole record, boiled down to what a list needs. It depends on neither the date nor
 * the syllabus, so it stays true until that student's flights or grades change.
 */
export interface StudentSummary {
  first_takeoff_at: string | null;
  last_takeoff_at: string | null;
  /** When an exercise last got its first grade, or a higher one. */
  last_raised_at: string | null;
  /** The exercises graded U in each of the last three flights, latest first. */
  recent_unsure: string[][];
  /** The current grade, by exercise id. */
  grades: Record<string, GradeLetter>;
}

export const trafficLightQuerySchema = z.object({ cursor: idSchema.or(z.literal('')).optional() });

export interface TrafficLight {
  colour: LightColour;
  reasons: string[];
  days_since_flight: number | null;
}

export interface TrafficLightPage {
  students: (TrafficLight & { student_id: string; level: number; summary: StudentSummary })[];
  cursor: string;
  more: boolean;
}
