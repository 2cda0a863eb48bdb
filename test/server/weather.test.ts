import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fixedWeather } from '../../dev/fixedWeather.ts';
import { weatherStation } from '../../server/src/infrastructure/weatherStation.ts';
import { makeClub } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, ruth, answer;
const station = createServer((_, response) => response.writeHead(answer.status).end(answer.text));

beforeAll(async () => {
  await once(station.listen(0, '127.0.0.1'), 'listening');
  site = await startTestSite({
    readWeatherStation: weatherStation(`http://127.0.0.1:${station.address().port}/metar.txt`),
  });
  ({ ruth } = await makeClub(site));
});
afterAll(() => site.close().then(() => station.close()));

function weatherWhenStationSays(status, text) {
  answer = { status, text };
  return ruth.request('GET', `${ruth.clubPath}/weather`);
}

test("the station's METAR is read", async () => {
  expect(
    (await weatherWhenStationSays(200, `${await fixedWeather()}\r\n`)).body.report.weather,
  ).toMatchObject({ wind_deg: 260, wind_kt: 12, cloud_base_ft: 3500 });
});

test.each([
  ['a web page', 200, '<html>Station offline</html>', 'not_a_metar'],
  ['an error', 500, '', 'station_down'],
  ['far too much', 200, 'x'.repeat(100_000), 'station_down'],
])('a station that sends %s gives a clear error', async (_, status, text, code) => {
  expect(await weatherWhenStationSays(status, text)).toMatchObject({ status: 503, body: { code } });
});
