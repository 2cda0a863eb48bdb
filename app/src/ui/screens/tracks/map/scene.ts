import { longitudeNear, metresBetween, type Position } from '@yawstring/domain/tracks/geometry';
import {
  tilesBetween,
  toWorld,
  TOWN_ZOOM,
  worldMetresAt,
  type WorldPoint,
} from '@yawstring/domain/tracks/tiles';
import type { Basemap, Town } from '../../../../application/tracks/basemap.ts';
import { distanceText } from '../trackWords.ts';
import { cornersOf, projectionOf, worldPixels, type Camera, type MoveCamera } from './camera.ts';

export interface Mark extends WorldPoint {
  kind: 'takeoff' | 'landing' | 'home' | 'town' | 'ring';
  label?: string;
}

/** What a flight's map shows at any scale. */
export interface Scene {
  path: WorldPoint[];
  places: Mark[];
  ringCentre: WorldPoint;
}

/** What both ways of drawing the map are given. */
export interface MapProps {
  scene: Scene;
  camera: Camera;
  move: MoveCamera;
  marks: Mark[];
  /** Absent while it loads. */
  basemap: Basemap | undefined;
}

const AWAY_FROM_HOME_M = 20_000;
const LONGEST_SCALE_PIXELS = 110;
const RINGS = 5;
const PIXELS_PER_TOWN = 12_000;
const TOWNS_FROM_ZOOM = 4.5;
const NEARBY_M = 25_000;
const POINTS_KEPT_CLEAR = 300;
export const TOWN_DOT = 6;

export function thinned(path: WorldPoint[], most: number): WorldPoint[] {
  const step = Math.ceil(path.length / most);
  return path.filter((_, index) => index % step === 0);
}

export function sceneOf(points: Position[], home: Position): Scene {
  const [first = home] = points;
  // Counted from the takeoff, a flight across the date line stays in one piece.
  const place = ({ lat, lon }: Position) => toWorld({ lat, lon: longitudeNear(lon, first.lon) });
  return {
    path: points.map(place),
    places: [
      { kind: 'home', ...place(home) },
      { kind: 'landing', ...place(points.at(-1) ?? first) },
      { kind: 'takeoff', ...place(first) },
    ],
    ringCentre: place(metresBetween(home, first) < AWAY_FROM_HOME_M ? home : first),
  };
}

/** A round distance, for the scale bar and from one range ring to the next. */
export function scaleOf(camera: Camera): { metres: number; pixels: number } {
  const metresPerPixel = worldMetresAt(camera) / worldPixels(camera);
  const longest = LONGEST_SCALE_PIXELS * metresPerPixel;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { metres, pixels: metres / metresPerPixel };
}

export const ringRadii = (camera: Camera): number[] =>
  Array.from({ length: RINGS }, (_, index) => (index + 1) * scaleOf(camera).metres);

/** The room that a mark takes at the usual text size. */
export const roomFor = ({ kind, label }: Mark) => ({
  width: label ? 16 + 7.5 * label.length : 28,
  height: kind === 'town' ? 44 : 28,
});

/** Gives each label its room if it covers neither the track nor anything placed before it. */
function roomGiver(camera: Camera, { places, path }: Scene, textScale: number) {
  const project = projectionOf(camera);
  const boxOf = (mark: Mark) => {
    const [[x, y], { width, height }] = [project(mark), roomFor(mark)];
    const [across, down] = [(width * textScale) / 2, (height * textScale) / 2];
    const top = y - (mark.kind === 'town' ? TOWN_DOT : down);
    return { left: x - across, right: x + across, top, bottom: y + down };
  };
  const scaleBar = { left: 0, right: 130, top: camera.height - 36 * textScale, bottom: Infinity };
  const taken = [
    scaleBar,
    ...places.map(boxOf),
    ...thinned(path, POINTS_KEPT_CLEAR)
      .map(project)
      .map(([x, y]) => ({ left: x, right: x, top: y, bottom: y })),
  ];
  return (mark: Mark): boolean => {
    const { left, right, top, bottom } = boxOf(mark);
    const isInView = left >= 0 && top >= 0 && right <= camera.width && bottom <= camera.height;
    const hasRoom =
      isInView &&
      taken.every(
        (box) => left > box.right || right < box.left || top > box.bottom || bottom < box.top,
      );
    if (hasRoom) taken.push({ left, right, top, bottom });
    return hasRoom;
  };
}

/** The ring labels and the largest towns that have room, and on top the flight's own places. */
export function marksIn(
  camera: Camera,
  scene: Scene,
  basemap: Basemap | undefined,
  textScale: number,
): Mark[] {
  const { ringCentre, places } = scene;
  const getsRoom = roomGiver(camera, scene, textScale);
  const marks = ringRadii(camera).flatMap((metres) => {
    const radius = metres / worldMetresAt(ringCentre);
    const at = (east: number, south: number): Mark => ({
      kind: 'ring',
      label: distanceText(metres),
      x: ringCentre.x + east * radius,
      y: ringCentre.y + south * radius,
    });
    return [at(0, -1), at(0, 1), at(1, 0), at(-1, 0)].find(getsRoom) ?? [];
  });

  if (basemap && camera.zoom >= TOWNS_FROM_ZOOM) {
    const [from, to] = cornersOf(camera);
    const most = marks.length + (camera.width * camera.height) / PIXELS_PER_TOWN / textScale ** 2;
    const largestFirst = basemap
      .towns(tilesBetween(from, to, TOWN_ZOOM))
      .filter(({ x, y }) => x > from.x && x < to.x && y > from.y && y < to.y)
      .sort((a, b) => b.size - a.size);
    for (const { name, x, y } of largestFirst) {
      const town: Mark = { kind: 'town', label: name, x, y };
      if (getsRoom(town) && marks.push(town) >= most) break;
    }
  }
  return [...marks, ...places];
}

/** A circuit's map may hold no town, so the nearest one is named in words. */
export function nearestTown(point: WorldPoint, basemap: Basemap): Town | undefined {
  const reach = NEARBY_M / worldMetresAt(point);
  const corner = (sign: number) => ({ x: point.x + sign * reach, y: point.y + sign * reach });
  const away = ({ x, y }: WorldPoint) => Math.hypot(x - point.x, y - point.y);
  return basemap
    .towns(tilesBetween(corner(-1), corner(1), TOWN_ZOOM))
    .filter((town) => away(town) < reach)
    .sort((a, b) => away(a) - away(b))[0];
}

/** Enlarged many times, a coast is a blur in about the right place, so it fades. */
export const tileOpacity = ({ zoom }: Camera): number =>
  Math.max(0.3, Math.min(1, (12 - zoom) / 2));
