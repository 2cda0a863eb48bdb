import type { Microphone } from './dictation/microphone.ts';
import type { Documents } from './documents.ts';
import type { Device } from './ports.ts';
import type { MapFiles } from './tracks/basemap.ts';
import type { Recorder } from './tracks/recorder.ts';

/** Everything that an entry point hands to the app. */
export interface Services extends Device {
  /** Where a browser opens the app; invite links begin with it. */
  appUrl: string;
  documents: Documents;
  microphone: Microphone;
  recorder: Recorder;
  mapFiles: MapFiles;
}
