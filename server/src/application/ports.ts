import type { Pool } from 'pg';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The server's edges. An entry point hands in what stands behind each. */
export interface Ports {
  sendMail(mail: Mail): Promise<void>;
  /** Gives a METAR as text. Absent where the operator has no station. */
  readWeatherStation?: () => Promise<string>;
}

export interface Services extends Ports {
  database: Pool;
  publicUrl: string;
}
