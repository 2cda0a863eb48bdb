import { addDays } from '@yawstring/format';
import { STUDENTS } from '../../dev/sampleClub/cast.ts';
import { daysAgo, newAddress, newUser, upsert } from '../support/testClub.ts';
import {
  button,
  choose,
  enterTimes,
  expect,
  expectEmptyOutbox,
  field,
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

async function createClub(page, name) {
  await choose(page, 'Create club');
  await field(page, 'Your name').fill('Helen Marsh');
  await field(page, 'Club name').fill(name);
  await field(page, 'Latitude').fill(`50°29'56"N 9°57'14"E`);
  await button(page, 'Create club').click();
  await expect(panel(page, 'Set up your club')).toContainText('0 of 4 done');
}

async function logFlightUnheard(page, club) {
  await signIn(page, club.ruth, `/new-flight?pilotId=${club.tom.member.id}`);
  await page.route(`**/clubs/${club.id}/**`, (route) => route.abort());
  await enterTimes(page, '1000', '1005');
  await button(page, 'Save flight').click();
  await button(page, 'Grade later').click();
  await button(page, 'Settings').click();
}

test('a new account gets to a club with 3 aircraft, 20 students, an invited instructor and a planned day', async ({
  page,
  site,
}) => {
  const [head, instructorAddress] = [await newUser(site), newAddress()];
  await page.goto('/');
  await submitPassword(page, head);
  await createClub(page, 'Ridge Soaring');

  for (const [registration, type] of [
    ['d-1234', 'ASK 21'],
    ['D-4321', 'DG-1000'],
    ['D-5678', 'Ka 8'],
  ]) {
    await row(page, 'New aircraft').click();
    await field(page, 'Registration').fill(registration);
    await field(page, 'Type').fill(type);
    await button(page, 'Save aircraft').click();
  }
  await row(page, /^Add by name/).click();
  await field(page, 'Names').fill(
    STUDENTS.slice(0, 20)
      .map(({ name }, index) => `${index + 1}. ${name}`)
      .join('\n'),
  );
  await button(page, 'Add 20 students').click();

  await row(page, 'Invite people').click();
  await choose(page, 'Instructor');
  await field(page, 'Mail it to').fill(instructorAddress);
  await button(page, 'Mail invite').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(text(page, site.inbox.latestTo(instructorAddress).code)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await row(page, 'Check the syllabus').click();
  await button(page, 'Looks right').click();
  await expect(panel(page, 'Set up your club')).toContainText('3 of 4 done');
  await row(page, 'Plan a day').click();
  await button(page, 'Save day').click();
  await expect(button(page, 'Start day')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, '20 students')).toBeVisible();
  await expect(panel(page, 'Set up your club')).toBeHidden();

  await expectEmptyOutbox(page);
  head.member = (await head.call('GET', '/me')).memberships[0].member;
  const { tables } = await head.pull();
  expect([tables.aircraft.length, tables.members.length, tables.flight_days[0].state]).toEqual([
    3,
    21,
    'planned',
  ]);
});

test('exercises stay in the order they were added, until they are moved', async ({
  page,
  club,
}) => {
  await signIn(page, club.head, '/club/syllabus');
  for (const code of ['1.2', '1.10', '9a', '10']) {
    await button(page, 'Add exercise to phase 1').click();
    await field(page, 'Code').fill(code);
    await field(page, 'Title').fill('Own');
    await button(page, 'Save exercise').click();
  }
  await expect(text(page, / Own$/)).toHaveText(['1.2 Own', '1.10 Own', '9a Own', '10 Own']);
  await page.getByRole('switch', { name: 'Change the order' }).click();
  await button(page, 'Move 10 up').click();
  const moved = ['1.2 Own', '1.10 Own', '10 Own', '9a Own'];
  await expect(text(page, / Own$/)).toHaveText(moved);
  await page.goto(`/students/${club.tom.member.id}/progress`);
  await expect(text(page, / Own$/)).toHaveText(moved);
});

test('members get roles, are retired and restored, and one added twice is merged', async ({
  page,
  club,
}) => {
  const twice = upsert('members', { display_name: 'T. Okafor' });
  await club.ruth.write([twice, club.flight({ pilot_id: twice.payload.id })]);
  await signIn(page, club.head, '/club/members');
  await row(page, 'T. Okafor').click();
  await row(page, 'Added twice?').click();
  await row(page, 'Same person as').click();
  await choose(page, 'Tom Okafor');
  await button(page, 'Merge records').click();

  await row(page, 'Peter Brandt').click();
  await button(page, 'Retire member').click();
  await choose(page, 'Retired 1');
  await row(page, 'Peter Brandt').click();
  await button(page, 'Restore member').click();

  await choose(page, 'Active 4');
  await row(page, 'Helen Marsh').click();
  await page.getByRole('checkbox', { name: 'Training head' }).click();
  await button(page, 'Save member').click();
  await expect(text(page, 'A club needs a training head')).toBeVisible();
  await expectEmptyOutbox(page);
  expect(await club.peter.rows('flights')).toMatchObject([{ pilot_id: club.tom.member.id }]);
});

test('two members with one name are flagged, told apart and merged', async ({ page, club }) => {
  await club.head.write([upsert('members', { display_name: 'tom okafor' }), club.flight()]);
  await signIn(page, club.head, '/club');
  await button(page, 'Compare the records of Tom Okafor').click();
  await expect(panel(page, 'This record goes')).toContainText(/No account.*0 flights/);
  await expect(panel(page, 'This record stays')).toContainText(/@club.example.*1 flight/);
  await button(page, 'Merge records').click();
  await expect(page.getByRole('radio', { name: 'Active 4' })).toBeVisible();
});

test('an invite can be made for a member without an account', async ({ page, club }) => {
  await club.head.write([upsert('members', { display_name: 'Lena Novak' })]);
  await signIn(page, club.head, '/club/invites');
  await row(page, 'Who is it for').click();
  await choose(page, 'Lena Novak');
  await button(page, 'Create invite').click();
  await expect(panel(page, 'Lena Novak')).toContainText('It lets one person in');
});

test('retiring an aircraft also saves its edited fields', async ({ page, club }) => {
  await signIn(page, club.head, `/club/aircraft/${club.twoSeaterId}`);
  await field(page, 'Type').fill('ASK 13');
  await button(page, 'Retire aircraft').click();
  await expect
    .poll(() => club.head.rows('aircraft'))
    .toContainEqual(expect.objectContaining({ type: 'ASK 13', active: false }));
});

test('Stats names the stalled, opens their card, and stays readable offline', async ({
  page,
  context,
  club,
}) => {
  await club.ruth.write([club.flight({ takeoff_at: daysAgo(31) })]);
  await signIn(page, club.head, '/stats');
  await expect(figure(page, 'Flights 1')).toBeVisible();
  await expect.poll(() => storedKeys(page, /\/stats\/weeks12$/)).toHaveLength(1);
  await context.setOffline(true);
  await row(page, 'Tom Okafor no flight for 31 days').click();
  await expect(title(page)).toHaveText('Tom Okafor');
  await button(page, 'Back').click();
  await expect(text(page, 'Figures from today')).toBeVisible();
  await expect(figure(page, 'Flights 1')).toBeVisible();
  await choose(page, '4 weeks');
  await expect(text(page, "Couldn't load this period")).toBeVisible();
});

test("the head edits the club's time zone and licence minimums", async ({ page, club }) => {
  await signIn(page, club.head, '/club');
  await row(page, 'Licence minimums').click();
  await field(page, 'Solo hours').fill('3');
  await button(page, 'Save minimums').click();
  await row(page, 'Name and airfield').click();
  await row(page, 'Time zone').click();
  await field(page, 'Find a city').fill('los angeles');
  await choose(page, 'Los Angeles');
  await button(page, 'Save club').click();
  await expect
    .poll(() => club.tom.rows('clubs'))
    .toMatchObject([
      { time_zone: 'America/Los_Angeles', licence_minimums: { solo_min: 180, launches: 45 } },
    ]);
});

test('signing out warns of unsent writes, keeps them and clears the cached records', async ({
  page,
  club,
}) => {
  await logFlightUnheard(page, club);
  await button(page, 'Sign out').click();
  await expect(text(page, '1 save not sent yet')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(title(page)).toHaveText('Sign in');
  await expect.poll(() => storedKeys(page, /^cache\//)).toEqual([]);
  expect(await storedKeys(page, /^outbox\//)).toHaveLength(1);
});

test('a flight logged offline in one club reaches that club while another is open', async ({
  page,
  context,
  club,
}) => {
  await logFlightUnheard(page, club);
  await row(page, 'Join or create a club').click();
  await createClub(page, 'Second Club');
  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);

  await expect.poll(() => club.tom.rows('flights')).toHaveLength(1);
  await openTab(page, 'Logbook');
  await expect(figure(page, 'Flights 0')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Switch to Heath Gliding Club').click();
  await openTab(page, 'Logbook');
  await expect(figure(page, 'Flights 1')).toBeVisible();
});

test('Back from an invite returns to the list of invites', async ({ page, club }) => {
  await signIn(page, club.head, '/club/invites');
  await button(page, 'Create invite').click();
  const code = await text(page, /^[A-Z2-9]{8}$/).innerText();
  await button(page, 'Back').click();
  await expect(panel(page, 'Not used yet')).toContainText(code);
});

test('Flight entry in a club without aircraft leads to adding one, and back', async ({
  page,
  club,
}) => {
  await club.head.write(
    [club.twoSeaterId, club.singleSeaterId].map((id) => upsert('aircraft', { id, active: false })),
  );
  await signIn(page, club.head, '/new-flight');
  await button(page, 'Add aircraft').click();
  await field(page, 'Registration').fill('D-9999');
  await field(page, 'Type').fill('K 13');
  await button(page, 'Save aircraft').click();
  await expect(page.getByRole('radio', { name: 'D-9999' })).toBeChecked();
});

test('a past day that is still active prompts the head to close it', async ({ page, club }) => {
  const yesterday = addDays(club.today, -1);
  await club.head.write([club.day({ date: yesterday })]);
  await signIn(page, club.head, `/days/${yesterday}`);
  await expect(text(page, 'This day is still open')).toBeVisible();
  await button(page, 'Debrief and close').click();
  await expect(button(page, 'Close day')).toBeVisible();
});

test("a new exercise's draft keeps its phase when it is reopened from another", async ({
  page,
  club,
}) => {
  await signIn(page, club.head, '/club/exercise?phase=1');
  await field(page, 'Title').fill('Trim');
  await expect.poll(() => storedKeys(page, /exercise\/new$/)).toHaveLength(1);
  await page.goto('/club/exercise?phase=2');
  await expect(row(page, /^Phase/)).toContainText('Handling');
});
