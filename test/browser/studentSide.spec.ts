import { addDays, instantAt } from '@yawstring/format';
import { daysAgo, minutesAgo } from '../support/testClub.ts';
import {
  button,
  choose,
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
  title,
} from './fixtures.ts';

/** Longer than a list's scroll-end timer and its render batches. */
const LIST_SETTLE_MS = 400;

const flightPath = ({ payload }) => `/pilots/${payload.pilot_id}/flights/${payload.id}`;

test('acceptance check 6: level up', async ({ page, otherPage: student, context, club }) => {
  const [earlier, latest] = [club.flight({ takeoff_at: daysAgo(2) }), club.flight()];
  await club.ruth.write([
    earlier,
    latest,
    ...[1, 2, 3, 4, 5, 6, 7].map((number) => club.grade(earlier, `A${number}`, 'S')),
  ]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}`);
  await context.setOffline(true);
  await button(page, 'Grade Tom Okafor').click();
  await giveGrade(page, 'A8', 'S');
  await button(page, 'Save 1 grade').click();
  await expect(text(page, 'Level 2 · Launch, circuit, landing')).toBeVisible();
  await expect(text(page, 'Tom Okafor has earned a new badge.')).toBeVisible();
  await context.setOffline(false);
  await expectEmptyOutbox(page);

  const badge = student.getByRole('img', { name: 'Level 2, earned' });
  await signIn(student, club.tom);
  await expect(text(student, 'Level 2!')).toBeVisible();
  await button(student, 'Great').click();
  await student.reload();
  await expect(badge).toBeVisible();
  await expect(text(student, 'Level 2!')).toBeHidden();
});

/** Filters a long logbook, scrolls far down it, and returns the row at the centre. */
async function openScrolledLogbook(page, club) {
  await club.ruth.write(
    Array.from({ length: 120 }, (_, index) =>
      club.flight({
        takeoff_at: daysAgo(index + 1),
        minutes: index + 1,
        launch: index % 2 ? 'winch' : 'aerotow',
      }),
    ),
  );
  await signIn(page, club.tom, '/logbook');
  await row(page, 'Filter').click();
  await choose(page, 'Winch');
  // The list is virtualised, so each step scrolls only to a row that is already rendered.
  for (const duration of ['0:10', '0:20', '0:30', '0:40', '0:50', '1:00', '1:10'])
    await row(page, new RegExp(`${duration}$`)).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  return row(page, /1:10$/);
}

test('acceptance check 10: back navigation', async ({ page, club }) => {
  const flight = await openScrolledLogbook(page, club);
  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await flight.hover();
    const expectedBox = await flight.boundingBox();
    await flight.click();
    await expect(figure(page, 'Time 1:10')).toBeVisible();
    await expect(page).toHaveURL(/\/pilots\/.+\/flights\/.+/);
    await goBack();
    await expect(title(page)).toHaveText('Logbook');
    await expect.poll(() => flight.boundingBox()).toEqual(expectedBox);
    await expect(text(page, 'winch · Club time')).toBeVisible();
  }
});

test('Back shows the same rows when one was opened in mid-scroll', async ({ page, club }) => {
  const flight = await openScrolledLogbook(page, club);
  await flight.evaluate(async (element) => {
    element.scrollIntoView({ block: 'start' });
    await new Promise(requestAnimationFrame);
    element.click();
  });
  await page.waitForTimeout(LIST_SETTLE_MS);
  await button(page, 'Back').click();
  await page.waitForTimeout(LIST_SETTLE_MS);
  await expect(flight).toBeInViewport();
});

test('a ground lesson completes an exercise, adds no launch, and can be corrected', async ({
  page,
  club,
}) => {
  await signIn(page, club.ruth, `/students/${club.tom.member.id}`);
  await row(page, 'Ground lesson').click();
  await giveGrade(page, 'A1', 'S');
  await button(page, 'Save 1 grade').click();
  await expect(panel(page, 'Exercises by grade')).toContainText('1 of 42');
  await expect(figure(page, 'Launches 0')).toBeVisible();

  await row(page, 'Solid').click();
  await row(page, 'A1 Lookout').click();
  await expect(panel(page, 'Grades')).toContainText('Ruth HaleGround lesson');
  await row(page, 'Correct the grade').click();
  await giveGrade(page, 'A1', 'M');
  await expect.poll(() => club.tom.rows('grades')).toMatchObject([{ grade: 'M', flight_id: null }]);
});

test("a transferring student's totals and a whole phase are carried over on one screen", async ({
  page,
  club,
}) => {
  const checkFlight = club.flight({ takeoff_at: daysAgo(40) });
  await club.ruth.write([checkFlight, club.grade(checkFlight, 'A3', 'U')]);
  await signIn(page, club.head, `/students/${club.tom.member.id}`);
  await row(page, 'Earlier experience').click();
  await field(page, 'Dual launches').fill('30');
  await field(page, 'Dual hours').fill('4.30');
  await field(page, 'Last flight').fill(addDays(club.today, -12));
  await button(page, 'Phase 1: All done').click();
  await button(page, 'Save experience').click();
  await expect(text(page, 'Write hours like 4:30.')).toBeVisible();
  await field(page, 'Dual hours').fill('4:30');
  await button(page, 'Save experience').click();

  await expect(text(page, 'no flight 12 days')).toBeVisible();
  await expect(panel(page, 'Exercises by grade')).toContainText('7 of 42');
  await row(page, 'Progress and path to licence').click();
  await expect(panel(page, 'Path to licence')).toContainText(/31 \/ 45.*4:35 \/ 10:00/);
  await expectEmptyOutbox(page);
});

test("a student corrects a graded flight's landing: the grades stay and the old time is kept", async ({
  page,
  context,
  club,
  site,
}) => {
  const flight = club.flight({ takeoff_at: instantAt(club.today, '10:00', club.zone) });
  await club.ruth.write([flight, club.grade(flight, 'A1', 'S')]);
  await signIn(page, club.tom, '/logbook');
  await context.setOffline(true);
  await row(page, 'D-1234').click();
  await expect(text(page, 'you can change only its landing time and remarks')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
  await button(page, 'Edit').click();
  await button(page, 'Landing a minute later').click();
  await button(page, 'Save flight').click();
  await expect(figure(page, 'Landing 10:06')).toBeVisible();
  await expect(row(page, 'A1 Lookout Solid')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Waiting to sync')).toBeVisible();

  await context.setOffline(false);
  await expectEmptyOutbox(page);
  expect(
    await site.sql('select version from history where row_id = $1', [flight.payload.id]),
  ).toMatchObject([{ version: { landing_at: flight.payload.landing_at } }]);
});

test('a flight can be given to another pilot, deleted and brought back', async ({ page, club }) => {
  const flight = club.flight();
  await club.ruth.write([flight]);
  await signIn(page, club.ruth, flightPath(flight));
  await button(page, 'Edit').click();
  await row(page, /^Pilot/).click();
  await choose(page, 'Peter Brandt');
  await button(page, 'Save flight').click();
  await expect(panel(page, 'D-1234')).toContainText('Peter Brandt');

  await button(page, 'Delete').click();
  await openTab(page, 'Logbook');
  await expect(figure(page, 'Flights 0')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(figure(page, 'Flights 1')).toBeVisible();
});

test('the card of a student with 500 flights and 2,000 grades opens offline', async ({
  page,
  context,
  club,
}) => {
  const flights = Array.from({ length: 500 }, (_, index) =>
    club.flight({ takeoff_at: minutesAgo(30 + 600 * index) }),
  );
  await club.ruth.write(
    flights.flatMap((flight) => [
      flight,
      ...['A1', 'A2', 'A3', 'A4'].map((code) => club.grade(flight, code, 'S')),
    ]),
  );
  await signIn(page, club.peter);
  await context.setOffline(true);
  await row(page, 'Tom Okafor').click();
  await expect(figure(page, 'Launches 500')).toBeVisible();
  await expect(panel(page, 'Practise next')).toContainText('A5');
});

test('My progress shows the totals and grades of the last flying day only', async ({
  page,
  club,
}) => {
  const olderFlight = club.flight({ takeoff_at: daysAgo(7) });
  const lastFlight = club.flight();
  await club.ruth.write([
    olderFlight,
    club.grade(olderFlight, 'A1', 'S'),
    club.flight({ takeoff_at: minutesAgo(60) }),
    lastFlight,
    club.grade(lastFlight, 'A2', 'U'),
  ]);
  await signIn(page, club.tom);
  const lastFlown = panel(page, 'Last flown');
  await expect(lastFlown).toContainText('2 flights · 0:10');
  await expect(row(lastFlown, /^A\d/)).toHaveText([/^A2 .*Unsure/]);
});

test('an empty ground lesson is not saved, and says what is missing', async ({ page, club }) => {
  await signIn(page, club.ruth, `/students/${club.tom.member.id}/grade`);
  await button(page, 'Save lesson').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a grade or write a comment.');
});

test('earlier hours typed as 630 are refused as ambiguous', async ({ page, club }) => {
  await signIn(page, club.head, `/students/${club.tom.member.id}/earlier-experience`);
  await field(page, 'Dual hours').fill('630');
  await button(page, 'Save experience').click();
  await expect(text(page, 'Write 6:30 or 630:00.')).toBeVisible();
});

test('adding an exercise warns of the students whose level it lowers', async ({ page, club }) => {
  const flight = club.flight();
  const phaseOneGrades = [1, 2, 3, 4, 5, 6, 7, 8].map((number) =>
    club.grade(flight, `A${number}`, 'S'),
  );
  await club.ruth.write([flight, ...phaseOneGrades]);
  await signIn(page, club.head, '/club/exercise?phase=1');
  await expect(text(page, 'This lowers the level of 1 student')).toBeVisible();
});

test('a logbook scrolled to its end mounts only the rows near the viewport', async ({
  page,
  club,
}) => {
  const recentFlights = Array.from({ length: 150 }, (_, index) =>
    club.flight({ takeoff_at: minutesAgo(30 + 10 * index) }),
  );
  await club.ruth.write([
    ...recentFlights,
    club.flight({ takeoff_at: daysAgo(9), launch: 'bungee' }),
  ]);
  await signIn(page, club.tom, '/logbook');
  await row(page, /^D-1234/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await text(page, /· bungee ·/).count()).toBe(1);
  }).toPass({ intervals: [50] });
  expect(await row(page, /^D-1234/).count()).toBeLessThan(75);
});

test('the path to licence says that a flight with a guest does not count', async ({
  page,
  club,
}) => {
  await club.tom.write([club.flight({ instructor_id: null, guest_name: 'Gran' })]);
  await signIn(page, club.tom);
  await expect(panel(page, 'Path to licence')).toContainText(
    'Flights with a guest are in the logbook',
  );
});
