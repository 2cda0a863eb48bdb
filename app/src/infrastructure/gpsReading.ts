import type { Reading } from '@yawstring/domain/tracks/readings';

/** The shape that browsers and expo-location share. */
export interface DeviceLocation {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    altitude: number | null;
    speed: number | null;
    accuracy: number | null;
  };
}

export const readingOf = ({ timestamp, coords }: DeviceLocation) =>
  ({
    time: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    alt_m: coords.altitude,
    speed: coords.speed,
    accuracy_m: coords.accuracy,
  }) satisfies Reading;
