import {
  getClubDate,
  getClubTime,
  instantAt,
  isWholeDate,
  matchesSearch,
  mondayOf,
  readCoordinate,
  readHours,
  readNameList,
  readTime,
  splitPosition,
  stopwatch,
  withTimeColon,
} from '@yawstring/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties.ts';

test('club time agrees with the platform and reads back, also while the clocks change', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Denver',
    'Pacific/Auckland',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  );
  const dates = fc.constantFrom(
    '2026-03-08',
    '2026-03-29',
    '2026-04-04',
    '2026-07-01',
    '2026-09-26',
    '2026-10-03',
    '2026-10-25',
    '2026-11-01',
  );
  holds(
    fc.property(zones, dates, fc.nat(24 * 60), (timeZone, day, minutes) => {
      const instant = Date.parse(day) + minutes * 60_000;
      const shown = (at) => [getClubDate(at, timeZone), getClubTime(at, timeZone)];
      expect(shown(instant).join(' ')).toBe(
        new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16),
      );
      expect(shown(instantAt(...shown(instant), timeZone))).toEqual(shown(instant));
    }),
    1000,
  );
});

test.each([
  ['905', '09:05'],
  ['1042', '10:42'],
  ['10.42', '10:42'],
  ['2400', null],
  ['1060', null],
  ['10', null],
])('the typed time %s', (typed, time) => {
  expect(readTime(withTimeColon(typed))).toBe(time);
});

test.each([
  ['51.5', 'lat', 51.5],
  ['51,5 n', 'lat', 51.5],
  ['−0.5', 'lon', -0.5],
  ['W001 30.0', 'lon', -1.5],
  ['33°51′36″S', 'lat', -33.86],
  [`51°12'36" N`, 'lat', 51.21],
  ['511236N', 'lat', 51.21],
  ['00130.6W', 'lon', -1.51],
  ['51.5 E', 'lat', null],
  ['51 61', 'lat', null],
  ['51.2 1.5', 'lat', null],
  ['-51 N', 'lat', null],
  ['9.9 O', 'lon', null],
  ['', 'lat', null],
])('the coordinate "%s" as %s', (text, axis, degrees) => {
  expect(readCoordinate(text, axis)).toBe(degrees);
});

test.each([
  '51.21, -1.5',
  '51,21 -1,5',
  `51°12'36"N 1°30'00"W`,
  'N51 12.6 W1 30',
  '511236N0013000W',
])('the pasted position %s', (text) => {
  const [lat, lon] = splitPosition(text);
  expect([readCoordinate(lat, 'lat'), readCoordinate(lon, 'lon')]).toEqual([51.21, -1.5]);
});

test('weeks start on Monday, and only real dates are dates', () => {
  expect(['2026-05-17', '2026-05-18'].map(mondayOf)).toEqual(['2026-05-11', '2026-05-18']);
  expect(['2028-02-29', '2026-02-29', '0002-01-01', ''].map(isWholeDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a timer never runs backwards', () => {
  expect([2_467_000, -3000].map(stopwatch)).toEqual(['0:41:07', '0:00:00']);
});

test.each([
  ['4:52', 292],
  ['4 h 52', 292],
  ['15', 900],
  ['4,5', 270],
  ['4.30', null],
  ['4:75', null],
])('the hours %s', (text, minutes) => {
  expect(readHours(text)).toBe(minutes);
});

test.each([
  'Tom Okafor\r\n\r\n  Inês  Duarte \ntom okafor',
  'New this year:\n1. Tom Okafor\n- Inês Duarte',
  'Name\nOkafor, Tom\n"Duarte, Inês"',
  'Tom Okafor <tom@club.example>; Inês Duarte <ines@club.example>',
  'Tom Okafor, Inês Duarte',
  'Tom\tOkafor\t0171 555\nInês\tDuarte\tines@club.example',
  'Surname;First name;Town\nOkafor;Tom;Rugby\nDuarte;Inês;Bath',
])('a pasted list of names: %j', (text) => {
  expect(readNameList(text)).toEqual(['Tom Okafor', 'Inês Duarte']);
});

test.each([
  ['duarte ines', 'Inês Duarte', true],
  ['lukasz', 'Łukasz Wałęsa', true],
  ['weiss', 'Jörg Weiß', true],
  ['Weiß', 'Anna Weiss', true],
  ['soren', 'Søren Kjær', true],
  ['yildiz', 'Elif Yıldız', true],
  ['o’neill', "Seán O'Neill", true],
  ['νικος', 'Νίκος Παπάς', true],
  ['lukas weiss', 'Łukasz Wałęsa', false],
])('searching for %j in %j gives %s', (query, name, isMatch) => {
  expect(matchesSearch(name, query)).toBe(isMatch);
});
