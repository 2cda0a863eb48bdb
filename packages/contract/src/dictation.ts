import { z } from 'zod';
import { idSchema } from './values.ts';

export const dictationRequestSchema = z.object(
  {
    club_id: z.string('Name the club in club_id').pipe(idSchema),
    audio: z
      .instanceof(Uint8Array, { error: 'Send the recording as a file named audio' })
      .meta({ type: 'string', format: 'binary' }),
  },
  'Send a multipart form with club_id and audio',
);
export type DictationRequest = z.infer<typeof dictationRequestSchema>;

/** Both are empty when nothing was heard. */
export interface Transcript {
  raw_transcript: string;
  text: string;
}

export interface DictationStatus {
  available: boolean;
}
