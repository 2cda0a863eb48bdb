import { randomUUID } from 'node:crypto';
import { instantAt } from '@yawstring/format';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeClub } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, club;
beforeAll(async () => {
  site = await startTestSite();
  club = await makeClub(site);
});
afterAll(() => site.close());

test('weather_json keeps fields that the app does not know', async () => {
  const weather_json = { wind_kt: 10, summary: 'CAVOK', temp_c: 21 };
  await club.head.write([club.day({ weather_json })]);
  expect(await club.tom.rows('flight_days')).toMatchObject([{ weather_json }]);
});

test('an upper-case item id is echoed unchanged, on a replay too', async () => {
  const item = { ...club.flight(), id: randomUUID().toUpperCase() };
  const expectedResults = [{ id: item.id, status: 'applied' }];
  expect(await club.ruth.push(item)).toMatchObject(expectedResults);
  expect(await club.ruth.push(item)).toMatchObject(expectedResults);
});

test("a grade with its own id does not override a colleague's stored grade", async () => {
  const flight = club.flight();
  await club.ruth.write([flight, club.grade(flight, 'A1', 'U')]);
  expect(await club.peter.push(club.grade(flight, 'A1', 'M', { id: randomUUID() }))).toMatchObject([
    { status: 'refused', code: 'forbidden' },
  ]);
});

test("a flight keeps day_id only on that day's date in the club's time zone", async () => {
  const day = club.day({ date: '2026-05-16' });
  const createFlight = (date, time) =>
    club.flight({ day_id: day.payload.id, takeoff_at: instantAt(date, time, club.zone) });
  await club.head.write([day]);
  const results = await club.ruth.push(
    createFlight('2026-05-16', '00:00'),
    createFlight('2026-05-16', '23:59'),
    createFlight('2026-05-17', '00:00'),
  );
  expect(results.map(({ row }) => row.day_id)).toEqual([day.payload.id, day.payload.id, null]);
});

test('the OpenAPI description has the record schemas', async () => {
  const { components } = await club.head.call('GET', '/openapi.json');
  expect(components.schemas.flights.properties.launch.enum).toContain('winch');
});
