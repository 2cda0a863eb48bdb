import {
  doubleEntries,
  dueWriteUps,
  overlapsOf,
  sunsetOn,
  weatherIsStale,
  writtenUpIds,
} from '@yawstring/domain';
import { readMetar } from '@yawstring/domain/days/metar';
import { getClubTime, HOUR_MS, MINUTE_MS, toIso } from '@yawstring/format';
import { beforeEach, describe, expect, test } from 'vitest';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';

let club;
beforeEach(() => void (club = clubInMemory()));

const at = (minute, fields = {}) =>
  club.flight({ takeoff_at: toIso(NOW + (minute - 300) * MINUTE_MS), ...fields });
const due = () =>
  dueWriteUps(
    club.rows.all('flights'),
    writtenUpIds(['flights', 'grades', 'comments'].flatMap((table) => club.rows.all(table))),
  );

describe('write-ups', () => {
  test('one on the last of three circuits covers all three', () => {
    const [, , last] = [0, 10, 20].map((minute) => at(minute));
    expect(due()).toEqual([{ flight: last, flights: 3 }]);
    club.grade(last, 'A1', 'S');
    expect(due()).toEqual([]);
    expect([{ flight: at(30), flights: 1 }]).toEqual(due());
  });

  test("another instructor's does not cover the run before it, and an unsupervised solo needs none", () => {
    const first = at(0);
    club.seed('comments', {
      student_id: club.tom.id,
      flight_id: at(10, { instructor_id: club.peter.id }).id,
      text: 'Good',
    });
    at(20, { instructor_id: null });
    expect(due()).toEqual([{ flight: first, flights: 1 }]);
  });
});

describe('overlaps', () => {
  test('every phone keeps the same of two entries: the one that has landed', () => {
    const flights = [at(0, { landing_at: null }), at(4)];
    for (const order of [flights, [...flights].reverse()])
      expect(doubleEntries(order)).toEqual([{ kept: flights[1], double: flights[0] }]);
  });

  test('a relaunch after a cable break is no double entry', () => {
    expect(doubleEntries([at(0, { minutes: 1 }), at(1)])).toEqual([]);
  });

  test('a second launch of an aircraft that never landed is a missing landing', () => {
    expect(overlapsOf(at(12, { landing_at: null }), [at(0, { landing_at: null })])).toMatchObject([
      { cause: 'landing_missing' },
    ]);
  });
});

describe('conditions', () => {
  test('sunset follows the coordinates, and the midnight sun has none', () => {
    const greenwich = { lat: 51.48, lon: 0, time_zone: 'Europe/London' };
    expect(getClubTime(sunsetOn('2026-06-21', greenwich), 'Europe/London')).toMatch(/^21:2[01]$/);
    expect(sunsetOn('2026-06-21', { ...greenwich, lat: 70 })).toBeUndefined();
  });

  test('weather is stale after 3 hours', () => {
    expect([0, 1].map((extra) => weatherIsStale(toIso(NOW - 3 * HOUR_MS - extra), NOW))).toEqual([
      false,
      true,
    ]);
  });

  test.each([
    [
      'METAR EDDF 161350Z 26012G22KT 9999 FEW028 BKN045 17/08 Q1018 TEMPO 4000 BKN008=',
      {
        wind_deg: 260,
        wind_kt: 12,
        gust_kt: 22,
        cloud_base_ft: 2800,
        visibility_km: 10,
        qnh_hpa: 1018,
      },
    ],
    [
      '2026/05/16 13:50\nkmev 161350z auto vrb03kt 10sm clr 12/m02 a3002 rmk ao2',
      { wind_kt: 3, visibility_km: 16, qnh_hpa: 1017 },
    ],
    [
      'UUEE 161350Z 09005MPS CAVOK 20/05 Q1009\nUUEE 161320Z 18010MPS 0800 FG VV001 Q1000',
      { wind_deg: 90, wind_kt: 10, visibility_km: 10, qnh_hpa: 1009 },
    ],
  ])('reads %s', (text, weather) => {
    expect(readMetar(text, NOW)).toEqual({
      weather: { ...weather, metar: expect.any(String) },
      observed_at: '2026-05-16T13:50:00.000Z',
    });
  });

  test('a day still to come this month is the last month that had one', () => {
    expect(readMetar('EDDF 310820Z 26012KT', NOW).observed_at).toBe('2026-03-31T08:20:00.000Z');
  });

  test.each([
    '',
    'Fine with light winds',
    'EDDF 161350Z NIL',
    'EDDF 992599Z 26012KT',
    'TAF EDDF 161100Z 1612/1718 26012KT 9999',
  ])('"%s" is no METAR', (text) => {
    expect(readMetar(text, NOW)).toBeUndefined();
  });
});

test('the forecast after a military colour state is not read as the observation', () => {
  const report = 'EHDL 090855Z AUTO 24010KT 9999 SCT040 08/06 Q1018 BLU 27020G30KT 4000 BKN008';
  expect(readMetar(report, NOW).weather).toMatchObject({
    wind_deg: 240,
    wind_kt: 10,
    cloud_base_ft: 4000,
  });
});
