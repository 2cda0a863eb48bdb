import { addDays, getClubTime, HOUR_MS, instantAt, wallClock } from '@yawstring/format';
import { edit, minutesAgo, upsert } from '../support/testClub.ts';
import {
  button,
  choose,
  enterTimes,
  expect,
  expectEmptyOutbox,
  field,
  figure,
  giveGrade,
  openTab,
  panel,
  row,
  signIn,
  test,
  text,
} from './fixtures.ts';
import { checkScreen } from './screenChecks.ts';

/** Counts the taps that reach the page while the steps run. */
async function countTaps(page, steps) {
  await page.evaluate(() => {
    if (window.taps === undefined)
      document.addEventListener('pointerdown', () => window.taps++, true);
    window.taps = 0;
  });
  await steps();
  return page.evaluate(() => window.taps);
}

async function activeDay(club, fields = {}) {
  const day = club.day(fields);
  await club.head.write([day]);
  return {
    path: `/days/${club.today}`,
    flight: (more = {}) => club.flight({ day_id: day.payload.id, ...more }),
  };
}

test('acceptance check 9: planned days retry', async ({ page, club }) => {
  const planned = (days) =>
    club.head.write([club.day({ date: addDays(club.today, days), state: 'planned' })]);
  await planned(2);
  await signIn(page, club.tom);
  await page.route('**/clubs/**', async (route) =>
    (await page.evaluate(() => window.networkIsBack)) ? route.continue() : route.abort(),
  );
  await planned(3);

  await openTab(page, 'Flight days');
  await expect(text(page, "Couldn't load planned days")).toBeVisible();
  await expect(row(page, /planned/i)).toHaveCount(1);

  // The network returns with the tap, so that no automatic retry can do the work first.
  await page.evaluate(() => addEventListener('click', () => (window.networkIsBack = true), true));
  await button(page, 'Retry').click();
  await expect(row(page, /planned/i)).toHaveCount(2);
  await expect(text(page, "Couldn't load planned days")).toBeHidden();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('acceptance check 12: close day', async ({ page, club }) => {
  const day = await activeDay(club);
  await club.ruth.write([
    day.flight({ takeoff_at: instantAt(club.today, '10:00', club.zone), landing_at: null }),
  ]);
  await signIn(page, club.head, day.path);
  await button(page, 'Debrief and close').click();
  await field(page, 'Debrief notes').fill('Two low turns.');
  await button(page, 'Close day').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The day cannot close. No landing time for Tom Okafor in D-1234, launched 10:00.',
  );

  await button(page, 'Enter landing').click();
  await field(page, 'Landing').fill('1007');
  await button(page, 'Save flight').click();
  await expect(figure(page, 'Hours 0:07')).toBeVisible();
  await expect(panel(page, 'Waiting for a write-up')).toContainText('Tom Okafor');
  await button(page, 'Close day').click();
  await expect(button(page, 'Reopen day')).toBeVisible();
  await expectEmptyOutbox(page);
  expect(await club.ruth.rows('flight_days')).toMatchObject([
    { state: 'closed', debrief: 'Two low turns.' },
  ]);
});

test('the tap budgets hold, offline', async ({ page, context, club }) => {
  const day = await activeDay(club);
  const lastWeek = club.flight({ takeoff_at: minutesAgo(9000) });
  await club.ruth.write([
    lastWeek,
    club.grade(lastWeek, 'A1', 'U'),
    club.grade(lastWeek, 'A2', 'D'),
  ]);
  await signIn(page, club.ruth, day.path);
  await context.setOffline(true);

  await row(page, /^Amber Tom Okafor.*Next: A1 Lookout.*Level 1/i).click();
  const firstFlight = await countTaps(page, async () => {
    await button(page, 'Start flight').click();
    await button(page, 'Save as in the air').click();
    await expect(button(page, 'Land Tom Okafor')).toBeVisible();
  });
  await button(page, 'Back').click();
  await button(page, 'Land Tom Okafor').click();
  await expect(text(page, 'recorded as 1 min')).toBeVisible();

  const circuit = await countTaps(page, async () => {
    await button(page, 'Launch Tom Okafor again').click();
    await button(page, 'Land Tom Okafor').click();
    await expect(panel(page, 'Landed')).toContainText('2 flights');
  });
  const grading = await countTaps(page, async () => {
    await button(page, 'Grade Tom Okafor').click();
    for (const code of ['A1', 'A2', 'A3']) await giveGrade(page, code, 'S');
    await button(page, 'Save 3 grades').click();
    await expect(row(page, /^Green Tom Okafor.*Next: A4/)).toBeVisible();
  });
  expect({ firstFlight, circuit, grading }).toEqual({ firstFlight: 2, circuit: 2, grading: 5 });

  // One write-up covers the run of circuits.
  await expect(button(page, 'Grade Tom Okafor')).toBeHidden();
  await expect(button(page, 'Merge')).toBeHidden();
  await context.setOffline(false);
  await expectEmptyOutbox(page);
  const last = (await club.tom.rows('flights')).at(-1);
  expect(
    (await club.tom.rows('grades')).filter(({ flight_id }) => flight_id === last.id),
  ).toHaveLength(3);
});

test('Land and Again can each be undone', async ({ page, club }) => {
  const day = await activeDay(club);
  await club.ruth.write([day.flight({ landing_at: null })]);
  await signIn(page, club.peter, day.path);
  await button(page, 'Land Tom Okafor').click();
  await button(page, 'Undo').click();
  await button(page, 'Land Tom Okafor').click();
  await button(page, 'Launch Tom Okafor again').click();
  await expect(text(page, 'Tom Okafor is in the air')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Everyone is on the ground.')).toBeVisible();
  await expectEmptyOutbox(page);
  expect(await club.tom.rows('flights')).toMatchObject([
    { deleted: false, landing_at: expect.any(String) },
    { deleted: true },
  ]);
});

test('an aircraft launched again 12 minutes later asks for the missing landing', async ({
  page,
  context,
  club,
}) => {
  const day = await activeDay(club);
  await club.ruth.write([
    day.flight({ takeoff_at: minutesAgo(12), landing_at: null, launch: 'aerotow' }),
  ]);
  await signIn(page, club.peter, day.path);
  await context.setOffline(true);
  await button(page, 'Add flight').click();
  await expect(page.getByRole('radio', { name: 'Aerotow' })).toBeChecked();
  await row(page, /^Pilot/).click();
  await field(page, 'Find or add a pilot').fill('Noah Feld');
  await row(page, 'Add “Noah Feld” as a student').click();
  await expect(row(page, /^Pilot Noah Feld/)).toBeVisible();
  await button(page, 'Save as in the air').click();

  await expect(text(page, 'When did this flight land?')).toBeVisible();
  await expect(text(page, 'D-1234 has launched again')).toBeVisible();
  await checkScreen(page, 'missing landing', 'phone');
  await field(page, 'Landing').fill(getClubTime(minutesAgo(6), club.zone));
  await button(page, 'Save flight').click();
  await expect(row(page, /^Land /)).toHaveAccessibleName('Land Noah Feld');
  await context.setOffline(false);
  await expectEmptyOutbox(page);
});

test('a launch logged on two phones is flagged, and merging keeps all grades and comments', async ({
  page,
  club,
}) => {
  const day = await activeDay(club);
  const [first, second] = [day.flight(), day.flight({ takeoff_at: minutesAgo(26) })];
  await club.ruth.write([first, club.grade(first, 'A1', 'S')]);
  await club.peter.write([
    second,
    club.grade(second, 'A2', 'D'),
    club.comment(second, 'From the ground'),
  ]);
  await signIn(page, club.ruth, day.path);
  await button(page, 'Merge').click();
  await expect(panel(page, 'Landed')).toContainText('1 flight');
  await row(panel(page, 'Landed'), /^Tom Okafor/).click();
  await expect(panel(page, 'Grades and comment')).toContainText(/A1.*A2.*From the ground/);
  await expectEmptyOutbox(page);
});

test('a flight found after the day was closed can be added', async ({ page, club }) => {
  const day = await activeDay(club, { state: 'closed' });
  await signIn(page, club.head, day.path);
  await button(page, 'Add a missed flight').click();
  await row(page, /^Pilot/).click();
  await choose(page, 'Peter Brandt');
  await choose(page, 'With guest');
  await field(page, "Guest's name").fill('Gran');
  await enterTimes(page, '1100', '1120');
  await button(page, 'Save flight').click();
  await expect(figure(page, 'Hours 0:20')).toBeVisible();
  await expectEmptyOutbox(page);
  expect(await club.head.rows('flight_days')).toMatchObject([{ state: 'closed' }]);
});

test('the head plans a day and can delete it; a student sees who attends but no lights', async ({
  page,
  otherPage,
  club,
}) => {
  await club.head.write([upsert('members', { display_name: 'Mara Lind' })]);
  await signIn(page, club.head, '/days');
  await button(page, 'New day').click();
  await field(page, 'Programme').fill('Circuits all day');
  await page.getByRole('checkbox', { name: 'Mara Lind' }).click();
  await button(page, 'Save day').click();
  await expect(button(page, 'Start day')).toBeVisible();

  await signIn(otherPage, club.tom, `/days/${club.today}`);
  await expect(panel(otherPage, 'Students')).toHaveText('Students1Mara Lind');

  await page.goto('/students');
  await choose(page, 'Today 1');
  await expect(row(page, /Level/)).toHaveText([/Mara Lind/]);
  await page.goto(`/plan-day/${club.today}`);
  await button(page, 'Delete day').click();
  await expect(text(page, 'No flight days yet')).toBeVisible();
});

test('a pasted METAR is read for confirming, and an old one is stale', async ({ page, club }) => {
  const observed = Date.now() - 4 * HOUR_MS;
  await signIn(page, club.ruth, (await activeDay(club)).path);
  await row(page, 'Enter the weather').click();
  await field(page, 'Paste a METAR').fill('Lovely day, light westerly');
  await expect(text(page, 'This is not a METAR.')).toBeVisible();
  await field(page, 'Paste a METAR').fill(
    `eddf ${wallClock(observed, 'UTC').format('DDHHmm')}z 26012kt 9999 sct035 17/08 q1018`,
  );
  await expect(field(page, 'QNH hPa')).toHaveValue('1018');
  await button(page, 'Save weather').click();
  await expect(panel(page, 'Weather')).toContainText(`${getClubTime(observed, club.zone)} · Stale`);
  await expect(figure(page, 'Wind kt 260/12')).toBeVisible();

  await row(page, 'Update the weather').click();
  await field(page, 'Base ft').fill('4,200');
  await button(page, 'Save weather').click();
  await expect(figure(page, 'Base ft 4200')).toBeVisible();
  await expect(panel(page, 'Weather')).not.toContainText('Stale');
});

test('a change of runway leaves an old weather report stale', async ({ page, club }) => {
  const day = await activeDay(club, {
    weather_json: { wind_deg: 260, wind_kt: 12 },
    weather_fetched_at: minutesAgo(240),
  });
  await signIn(page, club.ruth, day.path);
  await row(page, 'Update the weather').click();
  await field(page, 'Runway').fill('09');
  await button(page, 'Save weather').click();
  await expect(panel(page, 'Weather · Runway 09')).toContainText('Stale');
});

test('the day shows the METAR, also after a change of runway', async ({ page, club }) => {
  const day = await activeDay(club, {
    weather_json: { metar: 'EGBB 090850Z 24015G32KT 9999 TSRA SCT030CB 08/06 Q0998' },
    weather_fetched_at: minutesAgo(20),
  });
  await signIn(page, club.ruth, day.path);
  await row(page, 'Update the weather').click();
  await field(page, 'Runway').fill('09');
  await button(page, 'Save weather').click();
  await expect(panel(page, 'Weather · Runway 09')).toContainText('TSRA SCT030CB');
});

test('a student who flew without being on the list counts as attending', async ({ page, club }) => {
  const day = await activeDay(club, { student_ids: [] });
  await club.ruth.write([day.flight()]);
  await signIn(page, club.ruth);
  await expect(page.getByRole('radio', { name: 'Today 1' })).toBeVisible();
  await openTab(page, 'Flight days');
  await row(page, '1 student').click();
  await expect(panel(page, 'Students')).toContainText('Tom Okafor');
});

test('an instructor who cannot start a planned day is told who can', async ({ page, club }) => {
  await club.head.write([club.day({ state: 'planned' })]);
  await signIn(page, club.peter, `/days/${club.today}`);
  await expect(text(page, "one of today's instructors starts the day")).toBeVisible();
});

test('Grade and Again stay one tap away after ten later circuits', async ({ page, club }) => {
  const day = await activeDay(club);
  const laterCircuits = Array.from({ length: 10 }, (_, index) =>
    day.flight({ pilot_id: club.peter.member.id, takeoff_at: minutesAgo(10 * (index + 1)) }),
  );
  await club.ruth.write([day.flight({ takeoff_at: minutesAgo(200) }), ...laterCircuits]);
  await signIn(page, club.ruth, day.path);
  await expect(row(page, 'Show 2 more')).toBeVisible();
  await expect(button(page, 'Grade Tom Okafor')).toBeVisible();
  await expect(button(page, 'Launch Tom Okafor again')).toBeVisible();
});

test('an attendance edit keeps a student whom someone else added meanwhile', async ({
  page,
  club,
}) => {
  const day = club.day({ student_ids: [] });
  const mara = upsert('members', { display_name: 'Mara Lind' });
  await club.head.write([day, mara]);
  await signIn(page, club.ruth, `/days/${club.today}`);
  await row(page, 'Change who attends').click();
  await page.getByRole('checkbox', { name: 'Tom Okafor' }).click();
  await club.head.write([edit(day, { student_ids: [mara.payload.id] })]);
  await expect(page.getByRole('checkbox', { name: 'Mara Lind' })).toBeChecked();
  await button(page, 'Save day').click();
  await expect
    .poll(() => club.head.rows('flight_days'))
    .toMatchObject([{ student_ids: [mara.payload.id, club.tom.member.id] }]);
});

test('an empty new day saved offline keeps the plan made on another device', async ({
  page,
  context,
  club,
}) => {
  await signIn(page, club.head, '/days');
  await context.setOffline(true);
  const plan = {
    programme: 'Circuits',
    instructor_ids: [club.ruth.member.id],
    student_ids: [club.tom.member.id],
  };
  await club.head.write([club.day(plan)]);
  await button(page, 'New day').click();
  await button(page, 'Save day').click();
  await expect(button(page, 'Start day')).toBeVisible();
  await context.setOffline(false);
  await expectEmptyOutbox(page);
  expect(await club.head.rows('flight_days')).toMatchObject([plan]);
});

test('Again is not offered for a retired aircraft', async ({ page, club }) => {
  const day = await activeDay(club);
  await club.head.write([
    day.flight(),
    upsert('aircraft', { id: club.twoSeaterId, active: false }),
  ]);
  await signIn(page, club.ruth, day.path);
  await expect(button(page, 'Grade Tom Okafor')).toBeVisible();
  await expect(button(page, 'Launch Tom Okafor again')).toBeHidden();
});

test('the Undo of a landing is not offered while grading', async ({ page, club }) => {
  const day = await activeDay(club);
  await club.ruth.write([day.flight({ landing_at: null })]);
  await signIn(page, club.ruth, day.path);
  await button(page, 'Land Tom Okafor').click();
  await button(page, 'Grade Tom Okafor').click();
  await giveGrade(page, 'A1', 'U');
  // A retrying assertion would pass when the message times out.
  expect(await button(page, 'Undo').count()).toBe(0);
});

test.describe('a missed flight from last week', () => {
  test.beforeEach(async ({ page, club }) => {
    const date = addDays(club.today, -6);
    await signIn(page, club.ruth, `/new-flight?pilotId=${club.tom.member.id}&date=${date}`);
    await field(page, 'Takeoff').fill('1000');
  });

  test('needs a landing time', async ({ page }) => {
    await button(page, 'Save flight').click();
    await expect(text(page, 'Enter the landing time.')).toBeVisible();
    await checkScreen(page, 'landing required', 'phone');
  });

  test('offers no Now for its landing', async ({ page }) => {
    await expect(button(page, 'Landing now')).toBeHidden();
  });
});
