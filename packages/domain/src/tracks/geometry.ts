export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;

/** Along the great circle. */
export function metresBetween(a: Position, b: Position): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The same meridian, written within half a turn of `near`. */
export const longitudeNear = (lon: number, near: number): number =>
  lon - 360 * Math.round((lon - near) / 360);
