import { appendFile, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeClub } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';
import {
  button,
  expect,
  expectEmptyOutbox,
  field,
  openTab,
  row,
  signIn,
  storedKeys,
  test,
  text,
  title,
} from './fixtures.ts';

test.use({ serviceWorkers: 'allow' });

const keptForOffline = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

async function comment(page, club, flight, words) {
  await page.goto(`/students/${club.tom.member.id}/grade/${flight.payload.id}`);
  await field(page, 'Comment').fill(words);
  await row(page, /^Save/).click();
  await expect(title(page)).toHaveText('Students');
}

test('after one visit, two tabs open and save with no network, and each save arrives once', async ({
  page,
  context,
  club,
  site,
}) => {
  const flights = [club.flight(), club.flight({ minutes: 8 })];
  await club.ruth.write(flights);
  await signIn(page, club.ruth);
  await keptForOffline(page);
  // The browser's offline switch does not reach a service worker, so the server goes silent too.
  const hangUp = (socket) => socket.destroy();
  site.server.server.on('connection', hangUp).closeAllConnections();
  await context.setOffline(true);

  const second = await context.newPage();
  await comment(page, club, flights[0], 'From the first tab.');
  await row(page, /Tom Okafor/).click();
  await comment(second, club, flights[1], 'From the second tab.');
  await expect(text(page, 'From the second tab.')).toBeVisible();
  for (const tab of [page, second]) await expect(button(tab, 'Offline · 2')).toBeVisible();

  site.server.server.off('connection', hangUp);
  await context.setOffline(false);
  await expectEmptyOutbox(page);
  expect(await club.tom.rows('comments')).toHaveLength(2);
});

test('signing out in one tab signs the other out, and leaves no records', async ({
  page,
  context,
  club,
}) => {
  await signIn(page, club.ruth);
  const second = await context.newPage();
  await second.goto('/settings');
  await button(second, 'Sign out').click();
  await expect(button(page, 'Use a password instead')).toBeVisible();
  await expect.poll(() => storedKeys(page, /^(cache\/|token$)/)).toEqual([]);
});

test('a new version is offered in every tab, and taking it keeps what was typed', async ({
  page,
  context,
}) => {
  const browserBuild = await mkdtemp(join(tmpdir(), 'yawstring-'));
  await cp(new URL('../../app/dist', import.meta.url), browserBuild, { recursive: true });
  const site = await startTestSite({ browserBuild });
  try {
    const club = await makeClub(site);
    await signIn(page, club.ruth, site.url);
    await keptForOffline(page);
    const second = await context.newPage();
    const form = `${site.url}/students/${club.tom.member.id}/grade`;
    await second.goto(form);
    await field(second, 'Comment').fill('Half a thought');

    const worker = join(browserBuild, 'serviceWorker.js');
    await appendFile(join(browserBuild, 'index.html'), '<template id="newer"></template>');
    await writeFile(worker, (await readFile(worker, 'utf8')).replaceAll('revision:"', '$&2'));
    await page.reload();
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));

    for (const tab of [page, second]) {
      await button(tab, 'Update').click();
      await expect(tab.locator('#newer')).toHaveCount(0);
      await button(tab, 'Reload').click();
      await expect(tab.locator('#newer')).toHaveCount(1);
    }
    await second.goto(form);
    await expect(field(second, 'Comment')).toHaveValue('Half a thought');
  } finally {
    await site.close();
    await rm(browserBuild, { recursive: true });
  }
});

test('a screen that crashes on a damaged copy shows a way back, and a way to mend it', async ({
  page,
  club,
}) => {
  const flight = club.flight();
  await club.ruth.write([flight, club.comment(flight, 'Look out more.')]);
  await signIn(page, club.ruth);
  const [[key]] = await storedKeys(page, /\/comments$/);
  await page.evaluate((damaged) => {
    const opening = indexedDB.open('yawstring');
    return new Promise((resolve) => {
      opening.onsuccess = () => {
        const writing = opening.result.transaction('values', 'readwrite');
        writing.objectStore('values').put('{', damaged);
        writing.oncomplete = () => resolve(opening.result.close());
      };
    });
  }, key);
  await page.reload();

  await row(page, /Tom Okafor/).click();
  await expect(title(page)).toHaveText('Something broke');
  await button(page, 'Back').click();
  await openTab(page, 'Students');
  await row(page, /Tom Okafor/).click();
  await button(page, 'Retry').click();
  await button(page, 'Fetch the records again').click();
  await expect(text(page, 'Look out more.')).toBeVisible();
});
