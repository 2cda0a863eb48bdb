import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { newAddress, newUser, upsert } from '../support/testClub.ts';
import {
  button,
  choose,
  enterTimes,
  expect,
  expectEmptyOutbox,
  field,
  openTab,
  panel,
  row,
  signIn,
  submitPassword,
  test,
  text,
  title,
} from './fixtures.ts';

async function askForLink(page, site, email, path = '/') {
  await page.goto(path);
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Mail me a link').click();
  await expect(title(page)).toHaveText('Check your mail');
  return site.inbox.latestTo(email);
}

const createInvite = ({ head }, request) => head.call('POST', `${head.clubPath}/invites`, request);

async function join(page, name, code) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join club').click();
}

test('acceptance check 1: create club', async ({ page, site }) => {
  const email = newAddress();
  await field(page, 'Code').fill((await askForLink(page, site, email)).code);
  await button(page, 'Sign in').click();
  await field(page, 'New password').fill(SAMPLE_PASSWORD);
  await button(page, 'Save password').click();

  await choose(page, 'Create club');
  await field(page, 'Your name').fill('Helen Marsh');
  await field(page, 'Latitude').fill('north a bit');
  await button(page, 'Create club').click();
  await expect(text(page, "Enter the club's name.")).toBeVisible();
  await expect(field(page, 'Your name')).toHaveValue('Helen Marsh');

  await field(page, 'Club name').fill('Ridge Soaring');
  await field(page, 'Latitude').fill('50.4989, 9.9539');
  await button(page, 'Create club').click();

  await expect(title(page)).toHaveText('Club');
  await expect(panel(page, 'Aircraft')).toContainText('No aircraft yet');
  expect(
    await site.sql(
      `select roles, time_zone,
      (select count(*)::int from members m where m.club_id = clubs.id) as members,
      (select count(*)::int from aircraft a where a.club_id = clubs.id) as aircraft,
      (select count(*)::int from flights f where f.club_id = clubs.id) as flights
    from members join clubs on clubs.id = members.club_id where email = $1`,
      [email],
    ),
  ).toEqual([
    {
      roles: ['instructor', 'head'],
      time_zone: 'Europe/Berlin',
      members: 1,
      aircraft: 0,
      flights: 0,
    },
  ]);
});

test('acceptance check 2: invite a student', async ({ page, otherPage, club, site }) => {
  await signIn(page, club.head, '/club');
  await row(page, 'Invites').click();
  await button(page, 'Create invite').click();
  const code = await text(page, /^[A-Z2-9]{8}$/).innerText();

  await otherPage.goto('/');
  await submitPassword(otherPage, await newUser(site));
  await join(otherPage, 'Mara Lind', ` ${code.toLowerCase()}`);
  await expect(title(otherPage)).toHaveText('My progress');

  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await openTab(page, 'Students');
  await expect(row(page, 'Mara Lind')).toBeVisible();

  await button(otherPage, 'Settings').click();
  await button(otherPage, 'Sign out').click();
  await submitPassword(otherPage, await newUser(site));
  await join(otherPage, 'Jonas Weber', code);
  await expect(text(otherPage, 'This code has already been used')).toBeVisible();
});

test('the mailed link signs in, also after a mail scanner has opened it', async ({
  page,
  otherPage: scanner,
  club,
  site,
}) => {
  const { link } = await askForLink(page, site, club.ruth.email);
  await scanner.goto(link);
  await expect(button(scanner, 'Continue')).toBeVisible();

  await page.goto(link);
  await button(page, 'Continue').click();
  await expect(title(page)).toHaveText('Students');
  await expect(page).toHaveURL('/students');

  await button(scanner, 'Continue').click();
  await expect(text(scanner, 'This link no longer works')).toBeVisible();
});

test('an invite to a record survives signing in with another browser', async ({
  page,
  otherPage,
  club,
  site,
}) => {
  const record = upsert('members', { display_name: 'Lena Novak', roles: ['student'] });
  await club.head.write([record]);
  const { code } = await createInvite(club, { role: null, member_id: record.payload.id });
  const { link } = await askForLink(page, site, newAddress(), `/join?code=${code}`);
  await otherPage.goto(link);
  await button(otherPage, 'Continue').click();
  await button(otherPage, 'Not now').click();
  await expect(text(otherPage, 'Heath Gliding Club')).toBeVisible();
  await button(otherPage, 'Join club').click();
  await expect(title(otherPage)).toHaveText('My progress');
});

test('the mailed code can be typed after a reload', async ({ page, site }) => {
  const { code } = await askForLink(page, site, newAddress());
  await page.reload();
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(title(page)).toHaveText('Set a password');
});

test('an invite link takes an existing member into the club', async ({ page, club }) => {
  const { code } = await createInvite(club, { role: 'student' });
  await signIn(page, club.tom, `/join?code=${code}`);
  await expect(title(page)).toHaveText('My progress');
});

test('a retired member is told so, and offered their data', async ({ page, club }) => {
  await club.head.write([upsert('members', { id: club.tom.member.id, active: false })]);
  await page.goto('/');
  await submitPassword(page, club.tom);
  await expect(text(page, 'Your membership of Heath Gliding Club has ended')).toBeVisible();
  await expect(row(page, 'Download your data')).toBeVisible();
});

test('a refused token returns to Sign-in, and the queue is sent after signing in again', async ({
  page,
  context,
  club,
  site,
}) => {
  await signIn(page, club.ruth, `/new-flight?pilotId=${club.tom.member.id}`);
  await context.setOffline(true);
  await enterTimes(page, '1000', '1005');
  await button(page, 'Save flight').click();
  await expect(button(page, 'Offline · 1')).toBeVisible();

  await site.sql('delete from sessions where user_id = $1', [club.ruth.member.user_id]);
  await context.setOffline(false);
  await expect(text(page, 'Your sign-in has ended')).toBeVisible();
  expect(await club.head.rows('flights')).toHaveLength(0);

  await submitPassword(page, club.ruth);
  await expectEmptyOutbox(page);
  expect(await club.head.rows('flights')).toHaveLength(1);
});
