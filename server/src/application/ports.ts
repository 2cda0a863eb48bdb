import type { Pool } from 'pg';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Gives the words spoken. `prompt` holds terms to expect; `language` is an ISO 639-1 code. */
export type Transcribe = (speech: {
  audio: File;
  language: string;
  prompt: string;
  signal: AbortSignal;
}) => Promise<string>;

/** The speech engine works, but not on this recording. */
export class UnreadableAudio extends Error {}

/** The server's edges. An entry point hands in what stands behind each. */
export interface Ports {
  sendMail(mail: Mail): Promise<void>;
  /** Gives a METAR as text. Absent where the operator has no station. */
  readWeatherStation?: () => Promise<string>;
  /** Absent where the operator has no speech server. */
  transcribe?: Transcribe;
}

export interface Services extends Ports {
  database: Pool;
  publicUrl: string;
}
