import type { Position } from '@yawstring/domain/tracks/geometry';
import type { Reading } from '@yawstring/domain/tracks/readings';

export type GpsAccess = 'granted' | 'denied' | 'unasked';

export interface Gps {
  /** False in a browser, which gives a page readings only while it is shown. */
  worksInBackground: boolean;
  access(): Promise<GpsAccess>;
  askAccess(): Promise<GpsAccess>;
  /** Absent where the app cannot open the settings that hold the permission. */
  openSettings?(): Promise<void>;
  position(): Promise<Position>;
  /** Harmless while already started, as `stop` is while stopped. */
  start(onReadings: (readings: Reading[]) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}
