import {
  EARTH_RADIUS_M,
  longitudeNear,
  RADIANS,
  type Position,
} from '@yawstring/domain/tracks/geometry';

/** A flat-Earth approximation, valid for offsets far below the Earth's radius. */
export const offsetPosition = (
  { lat, lon }: Position,
  eastMetres: number,
  northMetres: number,
): Position => ({
  lat: lat + northMetres / EARTH_RADIUS_M / RADIANS,
  lon: longitudeNear(lon + eastMetres / (EARTH_RADIUS_M * Math.cos(lat * RADIANS)) / RADIANS, 0),
});
