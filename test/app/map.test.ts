import { readFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import {
  DEEPEST_TILE_ZOOM,
  TILE_SIZE,
  tilesBetween,
  toWorld,
} from '@yawstring/domain/tracks/tiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Basemap } from '../../app/src/application/tracks/basemap.ts';
import {
  fitted,
  projectionOf,
  visiblePath,
  zoomed,
} from '../../app/src/ui/screens/tracks/map/camera.ts';
import { marksIn, nearestTown, sceneOf } from '../../app/src/ui/screens/tracks/map/scene.ts';
import { circuit, simulate, triangle } from '../../dev/gps/simulatedFlight.ts';
import { holds } from '../support/properties.ts';

const archive = readFileSync('app/assets/basemap.zip');
const basemap = new Basemap(archive);
const SIZE = { width: 356, height: 356 };
const HOME = { lat: 52.4, lon: -1.3 };
const sceneAt = (home, legs) => sceneOf(simulate(legs, { ...home, time: 0, alt_m: 100 }), home);

test('the archive is at most 6 MB', () => {
  expect(archive.length).toBeLessThanOrEqual(6_000_000);
});

test.each([
  ['Lasham', 51.19, -1.03, 'land'],
  ['the Channel', 50.3, -1, 'sea'],
  ['the Atlantic', 40, -40, 'sea'],
  ['Alice Springs', -23.7, 133.9, 'land'],
  ['Omarama', -44.49, 169.98, 'land'],
  ['Minden', 39, -119.75, 'land'],
])('the tiles show %s rightly', async (_, lat, lon, expected) => {
  const point = toWorld({ lat, lon });
  const [png] = basemap.pictures(tilesBetween(point, point, DEEPEST_TILE_ZOOM)).values();
  const pen = createCanvas(TILE_SIZE, TILE_SIZE).getContext('2d');
  pen.drawImage(await loadImage(png), 0, 0);
  const pixel = (along) => (along * TILE_SIZE * 2 ** DEEPEST_TILE_ZOOM) % TILE_SIZE;
  const [red, , blue] = pen.getImageData(pixel(point.x), pixel(point.y), 1, 1).data;
  expect(blue > red ? 'sea' : 'land').toBe(expected);
});

test('a 300 km task shows the large towns, and draws far fewer points than it has', () => {
  const scene = sceneAt(HOME, triangle(100));
  const camera = fitted(scene.path, SIZE);
  expect(marksIn(camera, scene, basemap, 1).map(({ label }) => label)).toEqual(
    expect.arrayContaining(['Birmingham', '40 km']),
  );
  expect(visiblePath(scene.path, projectionOf(camera), SIZE).split('L').length).toBeLessThan(
    scene.path.length / 10,
  );
});

test('the nearest town is named, where there is one', () => {
  expect(nearestTown(toWorld({ lat: 52.37, lon: -1.26 }), basemap).name).toBe('Rugby');
  expect(nearestTown(toWorld({ lat: -25, lon: 127 }), basemap)).toBeUndefined();
});

test('a flight fills its map anywhere, even across the date line, and zooming keeps its focus', () => {
  const home = fc.record({
    lat: fc.integer({ min: -56, max: 71 }),
    lon: fc.constantFrom(-179.999, -70, 0, 179.999),
  });
  holds(
    fc.property(home, fc.constantFrom(circuit(240), triangle(10)), (place, legs) => {
      const { path } = sceneAt(place, legs);
      const camera = fitted(path, SIZE);
      const pixels = path.flatMap(projectionOf(camera));
      expect([Math.min(...pixels), Math.max(...pixels)].map(Math.round)).toEqual([40, 316]);
      const focus = projectionOf(camera)(path[0]);
      expect(projectionOf(zoomed(camera, 0.7, focus))(path[0])).toEqual(
        focus.map((each) => expect.closeTo(each)),
      );
    }),
    30,
  );
});

test('a track of one point has a map too', () => {
  expect(fitted(sceneOf([HOME], HOME).path, SIZE)).toEqual({ ...SIZE, ...toWorld(HOME), zoom: 15 });
});
