import { palettes } from '@yawstring/tokens';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Gps, GpsAccess } from '../../application/tracks/gps.ts';
import { readingOf } from '../gpsReading.ts';
import { GPS_TASK } from '../gpsTask.ts';

const TASK_OPTIONS: Location.LocationTaskOptions = {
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
};

/** The foreground permission is enough on both platforms for updates started in the foreground. */
export function createPhoneGps(): Gps {
  let hasRequestedPermission = false;

  function toAccess(permission: Location.LocationPermissionResponse): GpsAccess {
    const { status, canAskAgain, ios, android } = permission;
    if (status === 'undetermined') return 'unasked';
    // Android reports an expired "Only this time" grant as denied, with `canAskAgain` set.
    if (status === 'denied') return canAskAgain && !hasRequestedPermission ? 'unasked' : 'denied';
    // An approximate location is kilometres off and has no speed.
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'denied' : 'granted';
  }

  return {
    worksInBackground: true,
    access: async () => toAccess(await Location.getForegroundPermissionsAsync()),
    async askAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      hasRequestedPermission = true;
      return toAccess(permission);
    },
    openSettings: () => Linking.openSettings(),
    position: () =>
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(readingOf),
    // The readings reach the recorder through `GPS_TASK`.
    async start() {
      // With location services off, Android registers the task but never requests updates.
      if (!(await Location.hasServicesEnabledAsync()))
        throw new Error('Location services are disabled');
      await Location.startLocationUpdatesAsync(GPS_TASK, TASK_OPTIONS);
    },
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(GPS_TASK))
        await Location.stopLocationUpdatesAsync(GPS_TASK);
    },
  };
}
