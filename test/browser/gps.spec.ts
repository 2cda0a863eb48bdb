import { readFileSync } from 'node:fs';
import { flightsIn } from '@yawstring/domain/tracks/detector';
import { readIgc } from '@yawstring/domain/tracks/readIgc';
import { trackOf } from '@yawstring/domain/tracks/track';
import { writeIgc } from '@yawstring/domain/tracks/writeIgc';
import { getClubTime, MINUTE_MS, toIso } from '@yawstring/format';
import { circuit, simulate, standing, triangle } from '../../dev/gps/simulatedFlight.ts';
import { CLUB } from '../../dev/sampleClub/cast.ts';
import { upsert } from '../support/testClub.ts';
import { button, expect, field, figure, openTab, row, signIn, test, text } from './fixtures.ts';
import { findAxeViolations } from './screenChecks.ts';

const toggle = (page) => page.getByRole('switch', { name: /Record by GPS/ });
const minutesAgo = (minutes) => (Math.floor(Date.now() / MINUTE_MS) - minutes) * MINUTE_MS;
const flown = (legs, takeoff) =>
  simulate([standing(20), ...legs, standing(40)], {
    lat: 52.4,
    lon: -1.3,
    alt_m: 130,
    time: takeoff - 20_000,
  });
const igcOf = (points) =>
  writeIgc(trackOf(points), { pilot: 'Tom', type: 'Ka 8', registration: 'D-5678' });
const storedFlights = (club) => expect.poll(() => club.head.rows('flights'));
const withTrack = { track_path: expect.stringMatching(/track$/) };

async function pickFile(page, control, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name: 'a.igc', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Chromium stamps its simulated positions with the present, so a whole flight is handed to the watcher instead. */
async function handFeedGps(page) {
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = (listener) => ((window.hear = listener), 1);
    navigator.geolocation.clearWatch = () => delete window.hear;
  });
  return async (readings) => {
    await page.waitForFunction(() => !!window.hear);
    await page.evaluate((all) => {
      for (const { time, lat, lon, alt_m, speed } of all)
        window.hear({
          timestamp: time,
          coords: { latitude: lat, longitude: lon, altitude: alt_m, speed },
        });
    }, readings);
  };
}

async function openSoloEntry(page, club) {
  await signIn(page, club.tom, '/new-flight');
  await page.getByRole('radio', { name: /^Solo/ }).click();
}

test.describe('with location access', () => {
  test.use({ permissions: ['geolocation'] });

  test('acceptance check 8: a trace that climbs to 25 m/s and drops to 0 fills in both times', async ({
    page,
    club,
  }) => {
    const feed = await handFeedGps(page);
    await openSoloEntry(page, club);
    await toggle(page).click();
    await expect(toggle(page)).toContainText('Keep this page open');
    const takeoff = minutesAgo(10) + 5_000;
    const readings = flown(circuit(300), takeoff);
    await feed(readings.slice(0, 61));
    await expect(field(page, 'Takeoff')).toHaveValue(getClubTime(takeoff, club.zone));
    for (const name of ['km/h 90', 'GPS height 510 m', 'Flight time 0:00:40'])
      await expect(figure(page, name)).toBeVisible();
    expect(await findAxeViolations(page)).toEqual([]);

    // The recording outlives the page, and every screen leads back to it.
    await page.goto('/logbook');
    await expect(row(page, /GPS · In the air/)).toBeVisible();
    await feed(readings.slice(61));
    await row(page, /GPS · Landed/).click();
    await expect(field(page, 'Landing')).toHaveValue(getClubTime(takeoff + 300_000, club.zone));
    await button(page, 'Save flight').click();

    await storedFlights(club).toMatchObject([
      { takeoff_at: toIso(takeoff), duration_min: 5, source: 'gps', ...withTrack },
    ]);
    await expect(row(page, /GPS ·/)).toHaveCount(0);
    expect(await page.evaluate(() => 'hear' in window)).toBe(false);
  });

  test("field case 19, on the browser's own GPS: a level run fills both times, and saving asks", async ({
    page,
    club,
  }) => {
    const chromium = await page.context().newCDPSession(page);
    const report = async (speed) => {
      await chromium.send('Emulation.setGeolocationOverride', {
        latitude: 52.4,
        longitude: -1.3,
        altitude: 130,
        accuracy: 4,
        speed,
      });
      await page.waitForTimeout(250);
    };
    const reportUntil = (speed, shown) =>
      expect
        .poll(() => report(speed).then(() => shown.isVisible()), { timeout: 30_000 })
        .toBe(true);
    await openSoloEntry(page, club);
    await toggle(page).click();
    await reportUntil(0, text(page, 'Waiting for takeoff'));
    await reportUntil(17, text(page, /^In the air$/));
    await reportUntil(0, figure(page, 'km/h 0'));
    await toggle(page).click();

    await expect(field(page, 'Landing')).toHaveValue(/^\d\d:\d\d$/);
    await expect(text(page, 'is recorded as 1 minute')).toBeVisible();
    await button(page, 'Save flight').click();
    await expect(text(page, 'Was this really a flight?')).toBeVisible();
    expect(await club.head.rows('flights')).toEqual([]);
    await button(page, 'Yes, save flight').click();
    await storedFlights(club).toMatchObject([{ duration_min: 1 }]);
  });

  test('a typed takeoff stays, and a flight saved as in the air lands by itself', async ({
    page,
    club,
  }) => {
    const feed = await handFeedGps(page);
    const typed = minutesAgo(11);
    await openSoloEntry(page, club);
    await field(page, 'Takeoff').fill(getClubTime(typed, club.zone));
    await toggle(page).click();
    const readings = flown(circuit(300), typed + MINUTE_MS);
    await feed(readings.slice(0, 100));
    await expect(text(page, /^In the air$/)).toBeVisible();
    await button(page, 'Save as in the air').click();
    await expect(row(page, /GPS · In the air/)).toBeVisible();

    await feed(readings.slice(100));
    await expect(text(page, 'GPS logged the landing')).toBeVisible();
    await storedFlights(club).toMatchObject([
      { takeoff_at: toIso(typed), duration_min: 6, source: 'manual', ...withTrack },
    ]);
  });

  test.describe('during a recording', () => {
    let feed, readings;
    test.beforeEach(async ({ page, club }) => {
      feed = await handFeedGps(page);
      readings = flown(circuit(300), minutesAgo(30));
      await openSoloEntry(page, club);
      await toggle(page).click();
      await feed(readings.slice(0, 100));
      await expect(text(page, /^In the air$/)).toBeVisible();
    });

    test('a gap over the landing leaves its time empty', async ({ page }) => {
      await feed(flown([], minutesAgo(5)));
      await expect(text(page, 'GPS missed the landing')).toBeVisible();
      await expect(field(page, 'Landing')).toHaveValue('');
    });

    test('the flight still lands after its pilot is merged into another member', async ({
      page,
      club,
    }) => {
      await button(page, 'Save as in the air').click();
      await storedFlights(club).toHaveLength(1);
      const survivor = upsert('members', { display_name: 'Thomas Okafor' });
      const merge = upsert('members', { id: club.tom.member.id, merged_into: survivor.payload.id });
      await club.head.write([survivor, merge]);
      await expect(text(page, 'Thomas Okafor')).toBeVisible();
      await feed(readings.slice(100));
      await storedFlights(club).toMatchObject([{ duration_min: 5 }]);
    });

    test('another club cannot take over GPS', async ({ page, club }) => {
      await club.tom.createClub({ ...CLUB, name: 'Second Club', display_name: 'Tom Okafor' });
      await club.tom.write([upsert('aircraft', { registration: 'D-1', type: 'LS4', seats: 1 })]);
      await page.goto('/settings');
      await button(page, 'Switch to Second Club').click();
      await openTab(page, 'Logbook');
      await button(page, 'Add flight').click();
      await expect(toggle(page)).toBeDisabled();
    });

    test('GPS stops when the membership ends', async ({ page, club }) => {
      await club.head.write([upsert('members', { id: club.tom.member.id, active: false })]);
      await expect.poll(() => page.evaluate(() => 'hear' in window)).toBe(false);
    });
  });
});

test.describe('without location access', () => {
  test.use({ permissions: [] });

  test("the toggle is disabled and says why, and a logger's file still gives times and track", async ({
    page,
    club,
  }) => {
    await openSoloEntry(page, club);
    await expect(toggle(page)).toContainText('Location access off — enter times manually');
    await expect(toggle(page)).toBeDisabled();

    await pickFile(page, row(page, /Use an IGC file/), 'date;pilot\n');
    await expect(text(page, 'This is not an IGC file')).toBeVisible();
    const [first, second] = [50, 30].map((minutes) => minutesAgo(minutes) + 20_000);
    await pickFile(
      page,
      row(page, /Use an IGC file/),
      igcOf([...flown(circuit(300), first), ...flown(circuit(420), second)]),
    );
    await expect(field(page, 'Takeoff')).toHaveValue(getClubTime(first, club.zone));
    await button(page, 'Next flight in the file').click();
    await button(page, 'Save flight').click();
    await storedFlights(club).toMatchObject([{ duration_min: 7, source: 'gps', ...withTrack }]);
  });
});

test('a track is attached and exported, and its map loads only on demand, with Retry', async ({
  page,
  club,
}) => {
  const takeoff = minutesAgo(300);
  const points = flown(triangle(40), takeoff);
  const item = club.flight({ takeoff_at: toIso(takeoff), minutes: 180 });
  await club.ruth.write([item]);
  const mapRequests = [];
  page.on(
    'request',
    (request) =>
      /Map-|basemap|\/track$/.test(request.url()) &&
      request.method() === 'GET' &&
      mapRequests.push(request.url()),
  );
  await signIn(page, club.tom, `/pilots/${club.tom.member.id}/flights/${item.payload.id}`);

  await pickFile(page, button(page, 'Attach IGC file'), igcOf(flown(circuit(300), minutesAgo(20))));
  await expect(text(page, 'This file is of another flight')).toBeVisible();
  await pickFile(page, button(page, 'Attach IGC file'), igcOf(points));
  await storedFlights(club).toMatchObject([withTrack]);
  await expect(text(page, 'Not sent yet')).toHaveCount(0);
  expect(mapRequests).toEqual([]);

  await page.route('**/track', (route) => route.abort(), { times: 1 });
  await button(page, 'Show map').click();
  await expect(text(page, "Couldn't load the track")).toBeVisible();
  await expect(text(page, 'Ruth Hale').first()).toBeVisible();
  await button(page, 'Retry').click();

  const map = page.getByRole('img', { name: 'Map of the flight' });
  await expect(map).toContainText('Rugby');
  await expect(map.locator('image').first()).toBeAttached();
  await expect(figure(page, 'Max height 1710 m')).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);

  const [line, scale] = [map.getByTestId('track'), map.getByTestId('scale')];
  const whole = await line.getAttribute('d');
  await expect(scale).toHaveText('10 km');
  await map.hover();
  const { x, y } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 5 });
  await page.mouse.up();
  await expect(line).not.toHaveAttribute('d', whole);
  await button(page, 'Zoom in').click();
  await expect(scale).toHaveText('5 km');
  await button(page, 'Show the whole flight').click();
  await expect(line).toHaveAttribute('d', whole);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export IGC').click(),
  ]);
  const exported = readFileSync(await download.path());
  expect(exported.toString()).toContain('HFGIDGLIDERID:D-1234');
  const [attachedFlight] = flightsIn(readIgc(Buffer.from(igcOf(points))));
  expect(readIgc(exported)).toHaveLength(attachedFlight.points.length);
});

test('an IGC flight that took off far from the club asks for its airfield', async ({
  page,
  club,
}) => {
  await club.head.write([upsert('clubs', { id: club.id, lat: 53.4, lon: -1.3 })]);
  await openSoloEntry(page, club);
  await pickFile(page, row(page, /Use an IGC file/), igcOf(flown(circuit(300), minutesAgo(30))));
  await expect(text(page, 'It took off 111 km from the club.')).toBeVisible();
  await field(page, 'Airfield, if not at home').fill('Bidford');
  await expect(text(page, 'km from the club')).toBeHidden();
});
