import { daysAgo, remove } from '../support/testClub.ts';
import { button, expect, row, signIn, submitPassword, test, text } from './fixtures.ts';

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

test('a landing for a flight that was deleted meanwhile can restore it', async ({
  page,
  context,
  club,
}) => {
  const flight = club.flight({ landing_at: null });
  await club.ruth.write([flight]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}`);
  await context.setOffline(true);
  await club.tom.write([remove('flights', flight.payload.id)]);
  await button(page, 'Land Tom Okafor').click();
  await expect(text(page, 'Tom Okafor landed')).toBeVisible();
  await context.setOffline(false);

  await row(page, 'Not saved').click();
  await button(page, 'Restore it').click();
  await expect
    .poll(() => club.tom.rows('flights'))
    .toMatchObject([{ deleted: false, landing_at: expect.any(String) }]);
});
