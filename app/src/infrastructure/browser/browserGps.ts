import { ignoreFailure } from '../../application/storedJson.ts';
import type { Gps, GpsAccess } from '../../application/tracks/gps.ts';
import { readingOf } from '../gpsReading.ts';

const PRECISE = { enableHighAccuracy: true, maximumAge: 0 };
const PERMISSION_DENIED = 1;

const locate = (timeout: number) =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { ...PRECISE, timeout }),
  );

export function browserGps(): Gps {
  let watch: number | undefined;
  let wakeLock: WakeLockSentinel | undefined;
  // Safari goes on reporting "prompt" after it has been answered.
  let answered: GpsAccess = 'unasked';

  // A dark screen gets no readings, and the browser drops the lock whenever the page is hidden.
  async function keepScreenOn() {
    if (!document.hidden) wakeLock = await navigator.wakeLock.request();
  }
  const onVisibilityChange = () => ignoreFailure(keepScreenOn());

  async function access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? answered : state;
  }

  return {
    worksInBackground: false,
    access,
    async askAccess() {
      if ((await access()) === 'granted') return 'granted';
      // Asking for a position is the only way to ask. No position need come for the answer to be yes.
      const code = await locate(1).then(
        () => undefined,
        (error: GeolocationPositionError) => error.code,
      );
      return (answered = code === PERMISSION_DENIED ? 'denied' : 'granted');
    },
    position: () => locate(20_000).then(readingOf),
    async start(onReadings) {
      if (watch !== undefined) return;
      watch = navigator.geolocation.watchPosition(
        (position) => void onReadings([readingOf(position)]),
        null,
        PRECISE,
      );
      document.addEventListener('visibilitychange', onVisibilityChange);
      await onVisibilityChange();
    },
    async stop() {
      if (watch !== undefined) navigator.geolocation.clearWatch(watch);
      watch = undefined;
      document.removeEventListener('visibilitychange', onVisibilityChange);
      await wakeLock?.release();
    },
  };
}
