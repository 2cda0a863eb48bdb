import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { loadSampleClub } from '../../dev/sampleClub/loadSampleClub.ts';
import { makeClub } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

export { expect };

const browserBuild = fileURLToPath(new URL('../../app/dist', import.meta.url));

// Screens behind the open one stay in the page, so these look only at what can be seen.
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const row = (scope, name) => scope.getByRole('button', { name });
export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (scope, wanted) => scope.getByText(wanted).filter({ visible: true });
export const title = (page) => page.getByRole('heading', { level: 1 });
export const panel = (page, name) => page.getByRole('heading', { name, level: 2 }).locator('../..');
export const figure = (scope, name) => scope.getByRole('group', { name, exact: true });
export const choose = (scope, name) => scope.getByRole('radio', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const giveGrade = (page, code, letter) =>
  choose(
    page.getByRole('radiogroup', { name: new RegExp(`^${code} `) }).first(),
    new RegExp(`^${letter} `),
  );

export async function enterTimes(page, takeoff, landing) {
  await field(page, 'Takeoff').fill(takeoff);
  await field(page, 'Landing').fill(landing);
}

export async function submitPassword(page, { email }) {
  await button(page, 'Use a password instead').click();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(SAMPLE_PASSWORD);
  await button(page, 'Sign in').click();
}

/** Signs in and waits until the club's whole history is on the device. */
export async function signIn(page, user, path = '/') {
  await page.goto(path);
  await submitPassword(page, user);
  await expect
    .poll(
      () =>
        storedKeys(page, /position$/).then((found) =>
          found.some(([, value]) => JSON.parse(value).complete),
        ),
      { timeout: 60_000, intervals: [50] },
    )
    .toBe(true);
}

/** What the browser has stored under keys that match. */
export const storedKeys = (page, pattern) =>
  page.evaluate(async (source) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('yawstring'));
    const values = database.transaction('values').objectStore('values');
    const keys = (await done(values.getAllKeys())).filter((key) => new RegExp(source).test(key));
    const found = await Promise.all(keys.map(async (key) => [key, await done(values.get(key))]));
    database.close();
    return found;
  }, pattern.source);

export const expectEmptyOutbox = (page) =>
  expect.poll(() => storedKeys(page, /^outbox\//)).toEqual([]);

export const test = base.extend({
  /** What the server is started with besides; set it with `test.use`. */
  serverOptions: [{}, { scope: 'worker', option: true }],
  site: [
    async ({ serverOptions }, use) => {
      const site = await startTestSite({ browserBuild, ...serverOptions });
      await use(site);
      await site.close();
    },
    { scope: 'worker' },
  ],
  /** The sample club's head. Tests that use it leave the club as it is. */
  sampleHead: [({ site }, use) => loadSampleClub(site).then(use), { scope: 'worker' }],
  baseURL: async ({ site }, use) => {
    // Every test signs up its own people, all from one address.
    await site.sql('delete from attempts');
    await use(site.url);
  },
  club: ({ site }, use) => makeClub(site).then(use),
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
  /** Another device, with storage of its own. */
  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});
