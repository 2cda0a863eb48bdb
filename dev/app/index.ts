import { Recorder } from '@yawstring/app/src/application/tracks/recorder.ts';
import { defineGpsTask } from '@yawstring/app/src/infrastructure/gpsTask.ts';
import { realServices } from '@yawstring/app/src/infrastructure/realServices.ts';
import { startApp } from '@yawstring/app/src/ui/startApp.tsx';
import { replayedGps } from './replayedGps.ts';

// Opened with ?gps=replay, the app flies a simulated circuit instead of reading the device's GPS.
const replaysGps = new URLSearchParams(globalThis.location?.search).get('gps') === 'replay';

defineGpsTask();
startApp(async () => {
  const services = await realServices(process.env.EXPO_PUBLIC_SERVER_URL);
  return replaysGps
    ? { ...services, recorder: new Recorder(services, replayedGps(services.recorder.gps)) }
    : services;
});
