import { z } from 'zod';
import { TEXT_LIMITS } from './terms.ts';

export const idSchema = z.guid().toLowerCase();

const inLivingMemory = (value: string) => value >= '1900' && value < '3000';

export const dateSchema = z.iso.date().refine(inLivingMemory, 'That year is not possible');

/** An RFC 3339 timestamp, normalised to UTC with milliseconds so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(inLivingMemory, 'That year is not possible');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = (text: string) => !/[\0\p{Surrogate}]/u.test(text);

export const textSchema = (longest: number) =>
  z
    .string()
    .max(longest, `Use at most ${longest} characters`)
    .refine(storable, 'The text holds a character that cannot be stored');

export const nameSchema = textSchema(TEXT_LIMITS.name).trim().min(1, 'Enter a name');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(TEXT_LIMITS.email)
  .check(z.email('Enter an e-mail address, such as you@example.org'));

export interface ErrorAnswer {
  code: string;
  message: string;
  /** The request's field that the message belongs beside. */
  field?: string;
}
