import { daysAgo, edit, remove } from '../support/testClub.ts';
import { button, expect, row, signIn, submitPassword, test, text } from './fixtures.ts';
import { checkScreen } from './screenChecks.ts';

test('Students is usable, with progress shown, before the history has arrived', async ({
  page,
  club,
}) => {
  const twoPagesOfFlights = Array.from({ length: 2_500 }, () =>
    club.flight({ takeoff_at: daysAgo(22) }),
  );
  await club.ruth.write(twoPagesOfFlights);
  // Never answers a request for the second page.
  await page.route(/pull\?since=\d/, () => undefined);
  await page.goto('/');
  await submitPassword(page, club.ruth);

  await expect(page.getByRole('progressbar', { name: 'History fetched' })).toBeVisible();
  await expect(row(page, 'Tom Okafor')).toContainText('no flight 22 days');
});

/** Ruth lands a flight offline after Tom has deleted it. Ends on her Sync screen. */
async function landDeletedFlight(page, club) {
  const flight = club.flight({ landing_at: null });
  await club.ruth.write([flight]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}`);
  await page.context().setOffline(true);
  await club.tom.write([remove('flights', flight.payload.id)]);
  await button(page, 'Land Tom Okafor').click();
  await expect(text(page, 'Tom Okafor landed')).toBeVisible();
  await page.context().setOffline(false);
  await row(page, 'Not saved').click();
  return flight;
}

test('a landing for a flight that was deleted meanwhile can restore it', async ({ page, club }) => {
  await landDeletedFlight(page, club);
  await button(page, 'Restore it').click();
  await expect
    .poll(() => club.tom.rows('flights'))
    .toMatchObject([{ deleted: false, landing_at: expect.any(String) }]);
});

test('a landing can be sent again when its flight is restored without it', async ({
  page,
  club,
}) => {
  const flight = await landDeletedFlight(page, club);
  await club.head.write([edit(flight, { deleted: false, landing_at: null })]);
  await expect(text(page, 'has come back without your change')).toBeVisible();
  await checkScreen(page, 'restored without an edit', 'phone');
  await button(page, 'Use mine').click();
  await expect
    .poll(() => club.tom.rows('flights'))
    .toMatchObject([{ landing_at: expect.any(String) }]);
});
