import { randomUUID } from 'node:crypto';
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

test('the OpenAPI description has the record schemas', async () => {
  const { components } = await club.head.call('GET', '/openapi.json');
  expect(components.schemas.flights.properties.launch.enum).toContain('winch');
});
