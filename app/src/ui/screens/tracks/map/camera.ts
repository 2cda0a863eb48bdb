import { TILE_SIZE, type WorldPoint } from '@yawstring/domain/tracks/tiles';

export interface Size {
  width: number;
  height: number;
}

/** The point of the world at the middle of a view of this size. */
export interface Camera extends WorldPoint, Size {
  zoom: number;
}

export type Pixel = [left: number, top: number];
export type MoveCamera = (change: (camera: Camera) => Camera) => void;

export const WIDEST_ZOOM = 3;
/** react-native-maps enlarges our deepest tiles no further. */
export const CLOSEST_ZOOM = 15;
const MARGIN = 40;

const between = (least: number, value: number, most: number) =>
  Math.max(least, Math.min(most, value));

export const worldPixels = ({ zoom }: Camera): number => TILE_SIZE * 2 ** zoom;

export function projectionOf(camera: Camera): (point: WorldPoint) => Pixel {
  const scale = worldPixels(camera);
  return ({ x, y }) => [
    camera.width / 2 + (x - camera.x) * scale,
    camera.height / 2 + (y - camera.y) * scale,
  ];
}

const pointAt = (camera: Camera, [left, top]: Pixel): WorldPoint => ({
  x: camera.x + (left - camera.width / 2) / worldPixels(camera),
  y: camera.y + (top - camera.height / 2) / worldPixels(camera),
});

export const cornersOf = (camera: Camera): [topLeft: WorldPoint, bottomRight: WorldPoint] => [
  pointAt(camera, [0, 0]),
  pointAt(camera, [camera.width, camera.height]),
];

export function fitted(path: WorldPoint[], size: Size): Camera {
  const along = (axis: 'x' | 'y', pixels: number) => {
    const least = path.reduce((found, point) => Math.min(found, point[axis]), Infinity);
    const most = path.reduce((found, point) => Math.max(found, point[axis]), -Infinity);
    const room = Math.max(1, pixels - 2 * MARGIN);
    return { middle: (least + most) / 2, zoom: Math.log2(room / TILE_SIZE / (most - least)) };
  };
  const [x, y] = [along('x', size.width), along('y', size.height)];
  const zoom = between(WIDEST_ZOOM, Math.min(x.zoom, y.zoom), CLOSEST_ZOOM);
  return { ...size, x: x.middle, y: y.middle, zoom };
}

export const dragged = (camera: Camera, [right, down]: Pixel): Camera => ({
  ...camera,
  x: camera.x - right / worldPixels(camera),
  y: between(0, camera.y - down / worldPixels(camera), 1),
});

/** What lies under `focus` stays there. */
export function zoomed(
  camera: Camera,
  levels: number,
  focus: Pixel = [camera.width / 2, camera.height / 2],
): Camera {
  const closer = { ...camera, zoom: between(WIDEST_ZOOM, camera.zoom + levels, CLOSEST_ZOOM) };
  const [left, top] = projectionOf(closer)(pointAt(camera, focus));
  return dragged(closer, [focus[0] - left, focus[1] - top]);
}

/** An SVG path of only what can be seen: nothing outside the view, and no step too small to show. */
export function visiblePath<Point>(
  points: Point[],
  project: (point: Point) => Pixel,
  { width, height }: Size,
): string {
  const sidesPassed = ([left, top]: Pixel) =>
    (left < 0 ? 1 : left > width ? 2 : 0) | (top < 0 ? 4 : top > height ? 8 : 0);
  const written = ([left, top]: Pixel) =>
    `${Math.round(left * 10) / 10} ${Math.round(top * 10) / 10}`;
  let path = '';
  let last: Pixel | undefined;
  let isDrawing = false;
  for (const point of points) {
    const pixel = project(point);
    if (last && Math.abs(pixel[0] - last[0]) + Math.abs(pixel[1] - last[1]) < 1.5) continue;
    const isSeen = !!last && (sidesPassed(last) & sidesPassed(pixel)) === 0;
    if (last && isSeen) path += `${isDrawing ? '' : `M${written(last)}`}L${written(pixel)}`;
    isDrawing = isSeen;
    last = pixel;
  }
  return path;
}
