import {
  DAY_MS,
  getClubTime,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
  toIso,
  toMillis,
  wallClock,
} from '@yawstring/format';
import { daysAgo, minutesAgo, upsert } from '../support/testClub.ts';
import {
  button,
  choose,
  enterTimes,
  expect,
  expectEmptyOutbox,
  field,
  figure,
  giveGrade,
  panel,
  row,
  signIn,
  storedKeys,
  test,
  text,
  title,
} from './fixtures.ts';
import { checkScreen } from './screenChecks.ts';

async function startFlightWithTom(page, club) {
  await signIn(page, club.ruth);
  await row(page, 'Tom Okafor').click();
  await button(page, 'Start flight').click();
}

test('acceptance check 3: reject bad flight times', async ({ page, club }) => {
  await startFlightWithTom(page, club);
  await enterTimes(page, '1042', '1030');
  await field(page, 'Remarks').fill('Gusty');
  await button(page, 'Save flight').click();

  await expect(text(page, 'Landing must be after takeoff.')).toBeInViewport();
  await expect(field(page, 'Remarks')).toHaveValue('Gusty');
  expect(await storedKeys(page, /^outbox\//)).toEqual([]);
  expect(await club.head.rows('flights')).toEqual([]);
});

test('acceptance check 4: grade and briefing card', async ({ page, otherPage, club }) => {
  await signIn(otherPage, club.tom);
  await startFlightWithTom(page, club);
  await enterTimes(page, '1042', '1047');
  await button(page, 'Save flight').click();
  await giveGrade(page, 'A1', 'U');
  await field(page, 'Comment').fill('Look out before every turn. <b>Every</b> one.');
  await button(page, 'Save 1 grade').click();

  await expect(title(page)).toHaveText('Tom Okafor');
  for (const device of [page, otherPage]) {
    await expect(panel(device, 'Practise next')).toHaveText(/^Practise nextA1 LookoutUnsure.*A2 /);
    await expect(panel(device, /comments/i)).toContainText(
      /Ruth Hale.*Look out before every turn. <b>Every<\/b> one./,
    );
  }
});

test('acceptance check 5: traffic light red', async ({ page, club }) => {
  const mara = upsert('members', { display_name: 'Mara Lind' });
  const ines = upsert('members', { display_name: 'Inês Duarte' });
  await club.ruth.write([
    mara,
    ines,
    club.flight(),
    club.flight({ pilot_id: mara.payload.id, takeoff_at: daysAgo(22) }),
    club.flight({ pilot_id: ines.payload.id, takeoff_at: daysAgo(21) }),
  ]);
  await signIn(page, club.ruth);

  await expect(row(page, /^Red Mara Lind no flight 22 days 22 d/)).toBeVisible();
  await expect(row(page, /^Amber Inês Duarte no flight 21 days/)).toBeVisible();
  await expect(row(page, /^Green Tom Okafor on track today/)).toBeVisible();

  await field(page, 'Find a student').fill('ines');
  await expect(row(page, /Level/)).toHaveText([/Inês/]);
  await field(page, 'Find a student').clear();
  await choose(page, 'Red 1');
  await expect(row(page, /Level/)).toHaveText([/Mara/]);
});

test('acceptance check 7: offline sync', async ({ page, context, club }) => {
  await signIn(page, club.ruth);
  await context.setOffline(true);
  await row(page, 'Tom Okafor').click();
  for (const [takeoff, landing] of [
    ['1100', '1105'],
    ['0900', '0906'],
    ['1000', '1007'],
  ]) {
    await button(page, 'Start flight').click();
    await enterTimes(page, takeoff, landing);
    await button(page, 'Save flight').click();
    await button(page, 'Grade later').click();
  }
  await expect(button(page, 'Offline · 3')).toBeVisible();
  await expect(figure(page, 'Launches 3')).toBeVisible();

  await context.setOffline(false);
  await expect(row(page, 'Offline')).toBeHidden();
  await expectEmptyOutbox(page);
  expect(
    (await club.head.rows('flights')).map((flight) => getClubTime(flight.takeoff_at, club.zone)),
  ).toEqual(['11:00', '09:00', '10:00']);
});

test('a supervisor grades a 6-minute solo, which counts as solo time', async ({ page, club }) => {
  await startFlightWithTom(page, club);
  await choose(page, 'Solo');
  await expect(row(page, 'Supervised by Ruth Hale')).toBeVisible();
  await choose(page, 'D-5678');
  await enterTimes(page, '1000', '1006');
  await button(page, 'Save flight').click();
  await giveGrade(page, 'A1', 'S');
  await button(page, 'Save 1 grade').click();
  await expect(figure(page, 'Solo 0:06')).toBeVisible();
  await expect(figure(page, 'Dual 0:00')).toBeVisible();
  await expectEmptyOutbox(page);
});

test('a dual flight with a comment and no grade counts, and Save tapped twice saves it once', async ({
  page,
  club,
}) => {
  await startFlightWithTom(page, club);
  await enterTimes(page, '1000', '1005');
  await button(page, 'Save flight').evaluate((save) => [save.click(), save.click()]);
  await field(page, 'Comment').fill('Just a look around.');
  await button(page, 'Save comment').click();
  await expect(figure(page, 'Dual 0:05')).toBeVisible();
  await expect(panel(page, 'Latest comments')).toContainText('Just a look around.');
  await expectEmptyOutbox(page);
  expect(await club.head.rows('flights')).toHaveLength(1);
});

test('one member as pilot and instructor is refused, and equal times offer one minute', async ({
  page,
  club,
}) => {
  await signIn(page, club.ruth, `/new-flight?pilotId=${club.ruth.member.id}`);
  await choose(page, 'Dual');
  await row(page, /^Instructor/).click();
  await choose(page, 'Ruth Hale');
  await enterTimes(page, '1000', '1000');
  await button(page, 'Save flight').click();
  await expect(text(page, 'One person cannot be both pilot and instructor.')).toBeVisible();
  await button(page, 'Record it as 1 minute').click();
  await expect(field(page, 'Landing')).toHaveValue('10:01');
});

test('grades saved with no comment can be reopened and edited', async ({ page, club }) => {
  const flight = club.flight();
  await club.ruth.write([flight, club.grade(flight, 'A1', 'U'), club.grade(flight, 'A5', 'D')]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}/grade/${flight.payload.id}`);
  await giveGrade(page, 'A1', 'S');
  await giveGrade(page, 'A5', 'D');
  await button(page, 'Save 1 grade').click();
  await expect(title(page)).toHaveText('Students');
  await expectEmptyOutbox(page);
  expect(await club.tom.rows('grades')).toMatchObject([
    { grade: 'S', deleted: false },
    { grade: 'D', deleted: true },
  ]);
});

test('a half-filled form survives the app being closed', async ({ page, club }) => {
  await startFlightWithTom(page, club);
  await choose(page, 'Aerotow');
  await field(page, 'Takeoff').fill('905');
  await field(page, 'Remarks').fill('Rope break drill');
  await expect.poll(() => storedKeys(page, /draft/).then(String)).toContain('Rope break drill');
  await page.reload();

  await expect(field(page, 'Takeoff')).toHaveValue('9:05');
  await expect(field(page, 'Remarks')).toHaveValue('Rope break drill');
  await expect(page.getByRole('radio', { name: 'Aerotow' })).toBeChecked();
  await button(page, 'Start over').click();
  await expect(field(page, 'Remarks')).toHaveValue('');
});

test('a refused flight is shown with its reason, and correcting it sends its grades too', async ({
  page,
  context,
  club,
}) => {
  await startFlightWithTom(page, club);
  await context.setOffline(true);
  await row(page, /^Instructor/).click();
  await choose(page, 'Peter Brandt');
  await enterTimes(page, '1000', '1005');
  await button(page, 'Save flight').click();
  await giveGrade(page, 'A1', 'S');
  await button(page, 'Save 1 grade').click();
  await club.head.write([upsert('members', { id: club.peter.member.id, active: false })]);
  await context.setOffline(false);

  await button(page, 'Not saved · 2').click();
  await expect(text(page, 'Peter Brandt is not an active member.')).toBeVisible();
  await button(page, 'Correct it').click();
  await row(page, /^Instructor/).click();
  await choose(page, 'Ruth Hale');
  await button(page, 'Save flight').click();
  await expectEmptyOutbox(page);
  expect(await club.tom.rows('grades')).toMatchObject([{ grade: 'S' }]);
});

test('choosing a single-seater makes the flight a supervised solo', async ({ page, club }) => {
  await startFlightWithTom(page, club);
  await choose(page, 'D-5678');
  await expect(row(page, 'Supervised by Ruth Hale')).toBeVisible();
});

test('choosing a two-seater after a single-seater makes the flight dual again', async ({
  page,
  club,
}) => {
  await startFlightWithTom(page, club);
  await choose(page, 'D-5678');
  await expect(text(page, "This would be Tom Okafor's first solo.")).toBeInViewport();
  await choose(page, 'D-1234');
  await expect(row(page, 'Instructor Ruth Hale')).toBeVisible();
  await expect(text(page, 'first solo')).toBeHidden();
});

test('an overlap warning is visible without scrolling', async ({ page, club }) => {
  await club.peter.write([club.flight({ takeoff_at: minutesAgo(1), landing_at: null })]);
  await startFlightWithTom(page, club);
  await expect(text(page, 'This launch may be logged already')).toBeInViewport();
});

test('an overlap warning names the pilot once', async ({ page, club }) => {
  await club.peter.write([club.flight({ takeoff_at: minutesAgo(20), landing_at: null })]);
  await startFlightWithTom(page, club);
  await expect(text(page, 'Tom Okafor has not landed yet: D-1234 · ')).toBeVisible();
});

for (const [description, delayMs] of [
  ['three minutes', 3 * MINUTE_MS],
  ['a week', 7 * DAY_MS + HOUR_MS],
]) {
  test(`an unedited takeoff is the time of saving, ${description} after the draft began`, async ({
    page,
    context,
    club,
  }) => {
    await startFlightWithTom(page, club);
    await choose(page, 'Aerotow');
    // Offline, so that the server does not correct the clock.
    await context.setOffline(true);
    const launchTime = wallClock(Date.now() + delayMs, 'UTC')
      .second(30)
      .valueOf();
    const expectedTakeoff = getClubTime(launchTime, club.zone);
    await page.clock.setFixedTime(launchTime);
    await expect(field(page, 'Takeoff')).toHaveValue(expectedTakeoff);
    await button(page, 'Save as in the air').click();
    await expect(panel(page, 'In the air')).toContainText('0:00:00');
  });
}

test('with only a landing entered, the takeoff is when the form was last opened', async ({
  page,
  context,
  club,
}) => {
  await startFlightWithTom(page, club);
  await choose(page, 'Aerotow');
  await button(page, 'Back').click();
  await context.setOffline(true);
  const launchTime = Date.now() + 2 * HOUR_MS;
  await page.clock.setFixedTime(launchTime);
  await button(page, 'Start flight').click();
  await expect(text(page, 'Not saved yet')).toBeVisible();
  await page.clock.setFixedTime(launchTime + 6 * MINUTE_MS);
  await button(page, 'Landing now').click();
  await button(page, 'Save flight').click();
  await button(page, 'Grade later').click();
  await expect(figure(page, 'Dual 0:06')).toBeVisible();
});

test('correcting a takeoff saves the landing as the form displays it', async ({ page, club }) => {
  const takeoffMs = toMillis(instantAt(club.today, '09:02', club.zone)) + 50_000;
  const flight = club.flight({
    takeoff_at: toIso(takeoffMs),
    landing_at: toIso(takeoffMs + 260_000),
  });
  await club.ruth.write([flight]);
  await signIn(page, club.ruth, `/pilots/${club.tom.member.id}/flights/${flight.payload.id}/edit`);
  await field(page, 'Takeoff').fill('0901');
  await expect(field(page, 'Landing')).toHaveValue('09:06');
  await button(page, 'Save flight').click();
  await expect.poll(() => club.ruth.rows('flights')).toMatchObject([{ duration_min: 5 }]);
});

test('changing the pilot from a licensed one to a student makes the flight dual again', async ({
  page,
  club,
}) => {
  await signIn(page, club.ruth, '/new-flight');
  await row(page, /^Pilot/).click();
  await choose(page, 'Peter Brandt');
  await expect(page.getByRole('radio', { name: 'Solo' })).toBeChecked();
  await row(page, /^Pilot/).click();
  await choose(page, 'Tom Okafor');
  await expect(row(page, 'Instructor Ruth Hale')).toBeVisible();
});

test("a device's first flight does not preset an aircraft that is in the air", async ({
  page,
  club,
}) => {
  const otherGlider = upsert('aircraft', { registration: 'D-0001', type: 'K 13', seats: 2 });
  await club.head.write([
    otherGlider,
    club.flight(),
    club.flight({
      aircraft_id: otherGlider.payload.id,
      takeoff_at: minutesAgo(5),
      landing_at: null,
    }),
  ]);
  await signIn(page, club.peter, '/new-flight');
  await expect(page.getByRole('radio', { name: 'D-0001 In the air' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'D-1234' })).toBeChecked();
});

test("a pinned comment stays above the card's latest five", async ({ page, club }) => {
  const flight = club.flight();
  await club.ruth.write([
    flight,
    ...[1, 2, 3, 4, 5, 6, 7].map((age) =>
      club.comment(flight, `Note ${age}.`, { created_at: minutesAgo(age) }),
    ),
  ]);
  await signIn(page, club.peter, `/students/${club.tom.member.id}`);
  await row(page, 'All comments').click();
  await expect(title(page)).toHaveText('Comments');
  await button(page, 'Pin comment').nth(6).click();
  await button(page, 'Back').click();
  await expect(panel(page, 'Pinned')).toContainText('Note 7.');
  await expect(text(page, /^Note \d/)).toHaveText([7, 1, 2, 3, 4, 5].map((age) => `Note ${age}.`));
});

test.describe("after Tom's draft was changed to Mara", () => {
  /** Leaves Flight entry unsaved, and opens it again from the card of `studentName`. */
  async function restartFlight(page, studentName) {
    await button(page, 'Back').click();
    await expect(button(page, 'Start flight')).toBeVisible();
    await button(page, 'Back').click();
    await row(page, studentName).click();
    await button(page, 'Start flight').click();
    await expect(title(page)).toHaveText('New flight');
  }

  test.beforeEach(async ({ page, club }) => {
    await club.head.write([upsert('members', { display_name: 'Mara Lind' })]);
    await startFlightWithTom(page, club);
    await row(page, /^Pilot/).click();
    await choose(page, 'Mara Lind');
    await field(page, 'Remarks').fill('Trial lesson');
  });

  test("Tom's card presets Tom", async ({ page }) => {
    await restartFlight(page, 'Tom Okafor');
    await expect(row(page, 'Pilot Tom Okafor')).toBeVisible();
  });

  test("starting Tom's flight moves the draft to Mara's card", async ({ page }) => {
    await restartFlight(page, 'Tom Okafor');
    await restartFlight(page, 'Mara Lind');
    await expect(field(page, 'Remarks')).toHaveValue('Trial lesson');
  });

  test("starting Tom's flight keeps Mara's own draft", async ({ page }) => {
    await restartFlight(page, 'Mara Lind');
    await field(page, 'Remarks').fill('Check flight');
    await restartFlight(page, 'Tom Okafor');
    await restartFlight(page, 'Mara Lind');
    await expect(field(page, 'Remarks')).toHaveValue('Check flight');
  });
});

test("a retired student's card says why it has no Start flight", async ({ page, club }) => {
  await club.head.write([upsert('members', { id: club.tom.member.id, active: false })]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}`);
  await expect(text(page, 'The training head must restore them')).toBeVisible();
  await checkScreen(page, 'retired student', 'phone');
});
