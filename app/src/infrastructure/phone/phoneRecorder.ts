import { onlyCopy } from '../../application/onlyCopy.ts';
import { Recorder } from '../../application/tracks/recorder.ts';
import { createPhoneGps } from './phoneGps.ts';
import { phoneStorage } from './phoneStorage.ts';

/** One for the process, shared by the screens and the background task. */
export const phoneRecorder = new Recorder(
  { storage: phoneStorage, siblings: onlyCopy(), now: () => Date.now() },
  createPhoneGps(),
);
