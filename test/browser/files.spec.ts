import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { sheet } from '../support/files.ts';
import { newUser } from '../support/testClub.ts';
import {
  button,
  choose,
  expect,
  figure,
  openTab,
  panel,
  row,
  signIn,
  storedKeys,
  submitPassword,
  test,
  text,
  title,
} from './fixtures.ts';
import { checkScreen } from './screenChecks.ts';

async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'june.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function downloaded(page, control) {
  const starting = page.waitForEvent('download');
  await control.click();
  const file = await starting;
  return { name: file.suggestedFilename(), bytes: await buffer(await file.createReadStream()) };
}

async function confirmDeletion(page) {
  await page.getByRole('switch', { name: 'I understand' }).click();
  await button(page, 'Delete my account').click();
}

test("an imported list reaches a student's logbook, once, and can be undone", async ({
  page,
  otherPage,
  club,
}) => {
  const list = sheet(
    '01/06/2025,T. Okafor,Ruth Hale,D-1234,Winch,10:00,10:07,',
    '01/06/2025,Jörg Müller,Ruth Hale,D-1234,X,11:00,11:20,',
    '01/06/2025,Sam Idris,,D-5678,Winch,16:10,16:01,',
  );
  await signIn(page, club.head, '/club');
  await row(page, 'Import flights').click();
  await chooseFile(page, Buffer.from(list, 'latin1'));
  await choose(page, 'Western European');
  await choose(page, '1 June 2025');
  await choose(page, 'Aerotow');
  await button(page, 'Import').click();
  await expect(text(page, 'Answer 1 more question first.')).toBeVisible();
  await row(page, 'T. Okafor').click();
  await choose(page, 'Tom Okafor');
  await expect(panel(page, 'Check a few')).toContainText(
    '10:00–10:07Tom OkaforStudent, with instructor Ruth Hale',
  );
  await expect(panel(page, 'Skipped rows')).toHaveText(
    'Skipped rowsLanding must be after takeoff.Line 4',
  );
  await expect(row(page, 'Jörg Müller')).toContainText('New student');
  expect(await club.head.rows('flights')).toEqual([]);
  await checkScreen(page, 'import preview', 'phone');
  await button(page, 'Import 2 flights').click();
  await expect(panel(page, 'Past imports')).toContainText('2 flights imported');

  await signIn(otherPage, club.tom);
  await openTab(otherPage, 'Logbook');
  await expect(row(otherPage, 'D-1234')).toContainText('R. Hale');

  await chooseFile(page, list);
  await choose(page, '1 June 2025');
  await expect(figure(page, 'Logged 2')).toBeVisible();
  await button(page, 'Choose another file').click();

  await button(page, 'Undo june.csv').click();
  await button(page, 'Remove 2 flights').click();
  await expect(panel(page, 'Past imports')).toContainText('Undone');
  await expect(row(otherPage, 'D-1234')).toHaveCount(0);
});

test('the preview warns of rows that overlap', async ({ page, club }) => {
  await signIn(page, club.head, '/club/import');
  await chooseFile(
    page,
    sheet(
      '2025-06-14,Tom Okafor,Ruth Hale,D-1234,Winch,10:00,11:05,',
      '2025-06-14,Tom Okafor,Ruth Hale,D-1234,Winch,10:20,10:25,',
    ),
  );
  await expect(page.getByRole('status').filter({ hasText: '2 flights overlap' })).toContainText(
    'Lines 2, 3',
  );
  await checkScreen(page, 'import overlaps', 'phone');
});

test('a file that is too large, or no flight list, is refused with its reason', async ({
  page,
  club,
}) => {
  await signIn(page, club.head, '/club/import');
  await chooseFile(page, Buffer.alloc(20 * 1024 * 1024 + 1));
  await expect(text(page, 'larger than 20 MB')).toBeVisible();
  await chooseFile(page, '');
  await expect(text(page, 'This file is empty.')).toBeVisible();
});

test('a preview that failed on the network can be retried', async ({ page, club }) => {
  await signIn(page, club.head, '/club/import');
  await page.route('**/preview', (route) => route.abort(), { times: 1 });
  await chooseFile(page, sheet('2025-06-14,Tom Okafor,,D-1234,Winch,10:00,10:07,'));
  await button(page, 'Retry').click();
  await expect(button(page, 'Import 1 flight')).toBeVisible();
});

test('an unreadable file offers no retry', async ({ page, club }) => {
  await signIn(page, club.head, '/club/import');
  await chooseFile(page, 'Dear all, see you on Saturday.');
  await expect(button(page, 'Choose another file')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
});

test('a student takes their records away, then deletes their account', async ({ page, club }) => {
  await club.ruth.write([club.flight({ remarks: '=1+1' })]);
  await signIn(page, club.tom);
  const record = await downloaded(page, button(page, 'Training record as PDF'));
  expect(record.name).toBe(`Training-record-Tom-Okafor-${club.today}.pdf`);
  expect(record.bytes.toString('latin1', 0, 4)).toBe('%PDF');

  await openTab(page, 'Logbook');
  await row(page, /export|download/i).click();
  expect((await downloaded(page, button(page, 'Logbook as CSV'))).bytes.toString()).toContain(
    "'=1+1",
  );

  await button(page, 'Settings').click();
  await row(page, 'Delete account').click();
  await expect(text(page, 'as a member without an account')).toBeVisible();
  const data = await downloaded(page, row(page, 'Download your data'));
  expect(Object.keys(unzipSync(data.bytes))).toContain('account.json');
  await confirmDeletion(page);
  await expect(button(page, 'Use a password instead')).toBeVisible();
  await expect.poll(() => storedKeys(page, new RegExp(club.tom.member.user_id))).toEqual([]);
  expect(await club.head.rows('members')).toContainEqual(
    expect.objectContaining({ display_name: 'Tom Okafor', user_id: null }),
  );
});

test('someone with no club deletes their account', async ({ page, site }) => {
  const user = await newUser(site);
  await page.goto('/');
  await submitPassword(page, user);
  await button(page, 'Delete account').click();
  await confirmDeletion(page);
  await expect(title(page)).not.toHaveText('Delete account');
  expect((await user.request('GET', '/me')).status).toBe(401);
});

test("a club's only account must also choose to erase the club", async ({ page, site }) => {
  const founder = await newUser(site);
  await founder.createClub({
    name: 'Trial',
    airfield_icao: 'ZZZZ',
    lat: 50,
    lon: 8,
    display_name: 'Fay',
  });
  await signIn(page, founder, '/settings/delete-account');
  await confirmDeletion(page);
  await page.getByRole('switch', { name: 'Erase Trial too' }).click();
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Use a password instead')).toBeVisible();
  expect(await site.sql('select from clubs where id = $1', [founder.member.club_id])).toEqual([]);
});
