import type { Gps } from '@yawstring/app/src/application/tracks/gps.ts';
import { circuit, secondsOf, simulate, standing } from '../gps/simulatedFlight.ts';
import { CLUB } from '../sampleClub/cast.ts';

const LEGS = [standing(30), ...circuit(300), standing(45)];
const TICK_MS = 200;
const READINGS_PER_TICK = 3;

/** Each recording replays, at 15 times its speed, a circuit that has just ended at the sample club. */
export function replayedGps(real: Gps): Gps {
  let timer: ReturnType<typeof setInterval> | undefined;
  const granted = async () => 'granted' as const;
  return {
    worksInBackground: real.worksInBackground,
    access: granted,
    askAccess: granted,
    position: async () => CLUB,
    async start(onReadings) {
      const time = Date.now() - secondsOf(LEGS) * 1000;
      const readings = simulate(LEGS, { ...CLUB, time, alt_m: 130 });
      timer ??= setInterval(() => {
        if (readings.length > 0) void onReadings(readings.splice(0, READINGS_PER_TICK));
      }, TICK_MS);
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
