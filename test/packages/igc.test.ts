import { flightsIn } from '@yawstring/domain/tracks/detector';
import { metresBetween } from '@yawstring/domain/tracks/geometry';
import { readIgc } from '@yawstring/domain/tracks/readIgc';
import { trackOf } from '@yawstring/domain/tracks/track';
import { figuresOf } from '@yawstring/domain/tracks/trackFigures';
import { buildIgcHeader, writeIgc } from '@yawstring/domain/tracks/writeIgc';
import fc from 'fast-check';
import IGCParser from 'igc-parser';
import { expect, test } from 'vitest';
import { circuit, simulate, standing } from '../../dev/gps/simulatedFlight.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { holds } from '../support/properties.ts';

const HEADER = { pilot: 'Tom Okafor', type: 'ASK 21', registration: 'D-1234' };
const START = { time: Date.UTC(2026, 11, 31, 23, 57), lat: -44.5, lon: 170, alt_m: 420 };
const read = (text) => readIgc(new TextEncoder().encode(text));
const file = writeIgc(
  trackOf(simulate([standing(20), ...circuit(300), standing(40)], START)),
  HEADER,
);

test('a track comes back from its IGC file, anywhere on Earth and across midnight', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const place = fc.record({
    lat: degrees(90),
    lon: degrees(180),
    alt_m: fc.integer({ min: -400, max: 15_000 }).filter(Boolean),
  });
  holds(
    fc.property(fc.array(place, { minLength: 1 }), (places) => {
      const points = places.map((each, index) => ({ ...each, time: START.time + index * 60_000 }));
      const back = read(writeIgc(trackOf(points), HEADER));
      expect(back).toMatchObject(points.map(({ time, alt_m }) => ({ time, alt_m })));
      expect(
        Math.max(...back.map((each, index) => metresBetween(each, points[index]))),
      ).toBeLessThan(1.5);
    }),
  );
});

test('a name stays within its header line, in plain letters', () => {
  const text = writeIgc(trackOf([START]), { ...HEADER, pilot: 'Jürgen\r\nHFGIDGLIDERID:X' });
  expect(IGCParser.parse(text)).toMatchObject({
    pilot: 'Jurgen HFGIDGLIDERID:X',
    registration: 'D-1234',
  });
});

test.each([
  ['Jörg Weiß', 'Jorg Weiss'],
  ['Łukasz Wałęsa', 'Lukasz Walesa'],
  ['Søren Kjær', 'Soren Kjaer'],
  ['Ștefan Nguyễn', 'Stefan Nguyen'],
  ['Seán O’Neill', "Sean O'Neill"],
])('the header spells %s as %s', (pilot, expectedName) => {
  const text = writeIgc(trackOf([START]), { ...HEADER, pilot });
  expect(IGCParser.parse(text).pilot).toBe(expectedName);
});

const fix = /^(B.{23})A(.{5})(.{5})/gm;
test.each([
  ['as written', file],
  ['with a byte order mark', `\uFEFF${file}`],
  ['with Unix line ends', file.replaceAll('\r', '')],
  ['with old Mac line ends', file.replaceAll('\n', '')],
  ['with the older date line', file.replace('DATE:311226,01', '311226')],
  ['with a space in the date header', file.replace('DATE:', 'DATE: ')],
  ['without an A record', file.replace(/^A.*/, '')],
  ['cut off in its last line', file.slice(0, -20)],
  ['with pressure altitude only', file.replace(fix, '$1A$3$2')],
  ['with every fix marked V', file.replace(fix, '$1V$3$2')],
  ['with one wild time of day', file.replace('B235900', 'B061500')],
  ['with one impossible time of day', file.replace('B235900', 'B995900')],
])('a file %s gives the flight', (_, text) => {
  expect(flightsIn(read(text))).toMatchObject([
    {
      takeoff: START.time + 20_000,
      landing: expect.closeTo(START.time + 320_000, -3.5),
      climbed: true,
    },
  ]);
});

test.each([
  ['', 'not an IGC file'],
  [file.replace(/HFDTE.*/, ''), 'date line'],
  [file.replace('311226', '311326'), 'no positions with a date'],
  [file.replace(fix, ''), 'no positions'],
])('a file that cannot be read names the cause (%#)', (text, words) => {
  expect(() => read(text)).toThrow(words);
});

test('figures count the way flown, the furthest point and the heights that are known', () => {
  const at = (lat, alt_m?) => ({ time: 0, lat, lon: 0, alt_m });
  expect(figuresOf([at(50, 100), at(50.00005), at(50), at(50.1, 900), at(50.05, 80)])).toEqual({
    flownMetres: expect.closeTo(16_679, 0),
    furthestMetres: expect.closeTo(11_119, 0),
    heights: { first: 100, lowest: 80, highest: 900 },
  });
});

test('the instructor of a dual flight is the pilot in charge', () => {
  const club = clubInMemory();
  expect(buildIgcHeader(club.flight(), club.rows)).toMatchObject({
    pilot: 'Ruth Hale',
    crew: 'Tom Okafor',
  });
});
