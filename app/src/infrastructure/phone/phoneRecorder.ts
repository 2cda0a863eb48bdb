import { palettes } from '@yawstring/tokens';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { onlyCopy } from '../../application/onlyCopy.ts';
import type { Gps, GpsAccess } from '../../application/tracks/gps.ts';
import { Recorder } from '../../application/tracks/recorder.ts';
import { readingOf } from '../gpsReading.ts';
import { GPS_TASK } from '../gpsTask.ts';
import { phoneStorage } from './phoneStorage.ts';

function accessOf({ status, ios, android }: Location.LocationPermissionResponse): GpsAccess {
  if (status === 'undetermined') return 'unasked';
  // An approximate location is kilometres off and has no speed.
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && !isApproximate ? 'granted' : 'denied';
}

// "While using the app" is enough on both systems for updates that were started in the foreground.
const phoneGps: Gps = {
  worksInBackground: true,
  access: () => Location.getForegroundPermissionsAsync().then(accessOf),
  askAccess: () => Location.requestForegroundPermissionsAsync().then(accessOf),
  openSettings: () => Linking.openSettings(),
  position: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(readingOf),
  // The readings reach the recorder through the task.
  start: () =>
    Location.startLocationUpdatesAsync(GPS_TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1_000,
      distanceInterval: 0,
      // iOS would otherwise snap positions to roads, and pause in the launch queue.
      activityType: Location.ActivityType.Airborne,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your flight',
        notificationBody: 'Yawstring fills in takeoff and landing.',
        notificationColor: palettes.dark.go,
        killServiceOnDestroy: false,
      },
    }),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(GPS_TASK))
      await Location.stopLocationUpdatesAsync(GPS_TASK);
  },
};

/** One for the process, shared by the screens and the background task. */
export const phoneRecorder = new Recorder(
  { storage: phoneStorage, siblings: onlyCopy(), now: () => Date.now() },
  phoneGps,
);
