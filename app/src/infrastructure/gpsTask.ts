import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { readingOf, type DeviceLocation } from './gpsReading.ts';

/** The system keeps this name across updates of the app. */
export const GPS_TASK = 'yawstring-flight-recording';

/** Must run as the bundle loads: the system can start the app for a reading alone, without a screen. */
export function defineGpsTask(): void {
  if (Platform.OS === 'web') return;
  defineTask<{ locations?: DeviceLocation[] } | null>(GPS_TASK, async ({ data }) => {
    if (!data?.locations?.length) return;
    const { phoneRecorder } = await import('./phone/phoneServices.ts');
    await phoneRecorder.take(data.locations.map(readingOf));
  });
}
