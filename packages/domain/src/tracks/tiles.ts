import { EARTH_RADIUS_M, RADIANS, type Position } from './geometry.ts';

// The layout of the offline map's archive, shared by the script that makes it and the app.

export const TILE_SIZE = 256;
export const DEEPEST_TILE_ZOOM = 7;
/** Towns are filed by the tile of this zoom that they lie in. */
export const TOWN_ZOOM = 6;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Thousandths of a degree, and the population as a power of two. */
export type StoredTown = [name: string, lat: number, lon: number, size: number];

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MERCATOR_LIMIT = 85.05;

export function toWorld({ lat, lon }: Position): WorldPoint {
  const limited = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(limited * RADIANS)) / (2 * Math.PI) };
}

export const fromWorld = ({ x, y }: WorldPoint): Position => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

/** The length of the parallel through this point, which is the world's width there. */
export const worldMetresAt = (point: WorldPoint): number =>
  2 * Math.PI * EARTH_RADIUS_M * Math.cos(fromWorld(point).lat * RADIANS);

/** Past the date line `x` runs on; `tileName` brings it back. */
export function tilesBetween(topLeft: WorldPoint, bottomRight: WorldPoint, z: number): Tile[] {
  const across = 2 ** z;
  const tiles: Tile[] = [];
  for (let x = Math.floor(topLeft.x * across); x <= bottomRight.x * across; x++)
    for (let y = Math.floor(topLeft.y * across); y <= bottomRight.y * across; y++)
      if (y >= 0 && y < across) tiles.push({ z, x, y });
  return tiles;
}

export const tileName = ({ z, x, y }: Tile): string => `${z}/${x & (2 ** z - 1)}/${y}`;
