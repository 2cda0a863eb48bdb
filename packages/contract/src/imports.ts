import { z } from 'zod';
import { recordSchemas } from './records.ts';
import { TEXT_LIMITS, type LaunchMethod } from './terms.ts';
import { textSchema } from './values.ts';

export const importUploadQuerySchema = z.object({ name: textSchema(TEXT_LIMITS.title).min(1) });

export const importRequestSchema = z.object({
  /** By the key of the question that each answers. */
  answers: recordSchemas.clubs.shape.import_answers.default({}),
});
export type ImportAnswers = z.infer<typeof importRequestSchema>['answers'];

export interface ImportQuestion {
  key: string;
  kind: 'encoding' | 'column' | 'dates' | 'zone' | 'launch' | 'seating' | 'person' | 'aircraft';
  subject: string;
  /** Any member's id also answers for a person, and any aircraft's for an aircraft. */
  options: { value: string; label: string }[];
  /** Given, remembered or safe to assume. Nothing is imported while one is null. */
  answer: string | null;
}

export interface ShownFlight {
  pilot: string;
  instructor: string | null;
  registration: string;
  launch: LaunchMethod;
  takeoff_at: string;
  landing_at: string;
}

export interface ImportPreview {
  /** Null until the file can be read as text. */
  layout: string | null;
  questions: ImportQuestion[];
  new_flights: number;
  already_logged: number;
  /** A few of the new flights, dual ones among them if there are any. */
  sample: ShownFlight[];
  /** The lines of new flights that share an aircraft or a person with another at the same time. */
  overlapping_lines: number[];
  skipped: { reason: string; lines: number[] }[];
}

export interface ImportRecord {
  id: string;
  name: string;
  /** `saving` is also what an import that was cut short stays in. */
  state: 'draft' | 'saving' | 'saved' | 'undone';
  saved_at: string;
  /** The share done of the import or, once it is undone, of the undo. */
  progress: number;
  /** How many of its flights are in the logbooks now. */
  flights: number;
}
