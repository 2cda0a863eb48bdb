import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiUser } from '../../dev/apiUser.ts';
import { Inbox } from '../../dev/inbox.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { createDatabase, databaseUrl, dropDatabase, runOnce } from '../../dev/postgres.ts';
import { launchServer } from '../../dev/serverProcess.ts';
import { makeClub } from '../support/testClub.ts';
import { newDatabaseName } from '../support/testSite.ts';

// The production entry, as `npm start` runs it: two processes on one database. The tests run in order.

const database = newDatabaseName();
const inbox = new Inbox();
const sql = (text, values?) => runOnce(databaseUrl(database), text, values);
const eventually = (check) => vi.waitFor(check, { timeout: 50_000 });
let smtp, first, second, club;

const launch = async (settings = {}) =>
  Object.assign(await launchServer(database, { SMTP_URL: smtp.smtpUrl, ...settings }), { inbox });

const through = (site, user) => Object.assign(new ApiUser(site, user.email), user, { site });

/** Starts a push, and holds it inside its transaction while `meanwhile` runs. */
async function inMidPush(user, items, meanwhile) {
  const blocker = new pg.Client(databaseUrl(database));
  await blocker.connect();
  await blocker.query('begin; lock table flights in share mode');
  const answer = user
    .request('POST', `${user.clubPath}/push`, { items })
    .catch(() => ({ status: 'no answer' }));
  await eventually(async () =>
    expect(
      await sql(`select from pg_stat_activity where datname = $1 and wait_event = 'relation'`, [
        database,
      ]),
    ).toHaveLength(1),
  );
  await meanwhile(blocker).finally(() => blocker.end());
  return (await answer).status;
}

async function expectEachOnce(items, cursor) {
  const { tables } = await club.tom.pull(cursor);
  expect(tables.flights.map(({ id }) => id)).toEqual(items.map(({ payload }) => payload.id));
  expect(await sql(`select from history where table_name = 'flights'`)).toEqual([]);
}

beforeAll(async () => {
  await createDatabase(database);
  smtp = await inbox.listen();
  [first, second] = await Promise.all([launch(), launch()]);
  await Promise.all([first.ready(), second.ready()]);
});
afterAll(async () => {
  for (const { child } of [first, second]) child.kill('SIGKILL');
  smtp.close();
  await dropDatabase(database);
});

test('started together on an empty database, they hold no account and no club', async () => {
  expect(await sql('select from users union all select from clubs')).toEqual([]);
  club = await makeClub(first);
});

test('a bad setting stops the server with one line that names it', async () => {
  const server = await launch({ SMTP_URL: 'mail.example.org' });
  expect(await server.ended).toEqual([1, null]);
  expect(server.output).toMatch(/^Yawstring cannot start: SMTP_URL must be [^\n]+\n$/);
});

test('a reader who moves between them misses nothing while both are written to', async () => {
  let { cursor } = await club.tom.pull();
  let writing = true;
  const batches = Array.from({ length: 12 }, () => [club.flight(), club.flight()]);
  const writers = Promise.all(
    [first, second].map(async (server) => {
      for (const shared of batches)
        await through(server, club.ruth).write([...shared, club.flight()]);
    }),
  ).finally(() => (writing = false));
  const seen = [];
  for (let turn = 0, again = true; again; turn++) {
    again = writing;
    const page = await through([first, second][turn % 2], club.tom).pull(cursor);
    seen.push(...page.tables.flights.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writers;
  expect([seen.length, new Set(seen).size]).toEqual([48, 48]);
});

test('guesses are counted across both', async () => {
  const guess = { email: club.peter.email, password: 'a wrong guess' };
  const answers = await Promise.all(
    Array.from({ length: 14 }, (_, turn) =>
      through([first, second][turn % 2], club.tom).request('POST', '/auth/sign-in', guess),
    ),
  );
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(4);
});

test('when the database drops every connection in mid-push, the resent push arrives once', async () => {
  const { cursor } = await club.tom.pull();
  const items = [club.flight(), club.flight()];
  const status = await inMidPush(club.ruth, items, (own) =>
    own.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    ),
  );
  expect(status).toBe(500);
  await club.ruth.write(items);
  await expectEachOnce(items, cursor);
});

test('when one is killed in mid-push, the other takes the resent push once', async () => {
  const { cursor } = await club.tom.pull();
  const items = Array.from({ length: 100 }, () => club.flight());
  const status = await inMidPush(through(second, club.ruth), items, async () => {
    second.child.kill('SIGKILL');
    await second.ended;
  });
  expect(status).toBe('no answer');
  await club.ruth.write(items);
  await expectEachOnce(items, cursor);
});

test('the log is JSON, and holds no token, code, password or address', async () => {
  const { head, tom } = club;
  const { code } = await head.call('POST', `${head.clubPath}/invites`, { role: 'head' });
  for (const method of ['GET', 'DELETE'])
    await head.request(method, `${head.clubPath}/invites/${code}`);
  const mail = inbox.latestTo(tom.email);
  await fetch(mail.link);
  await head.request('GET', '/the-last-request');
  await eventually(() => expect(first.output).toMatch(/the-last-request.*\n$/s));

  for (const line of first.output.trim().split('\n'))
    expect(JSON.parse(line)).toHaveProperty('level');
  for (const secret of [
    head.token,
    code,
    mail.link.split('=')[1],
    `"${mail.code}"`,
    SAMPLE_PASSWORD,
    '@club.example',
  ])
    expect(first.output).not.toContain(secret);
});

test('asked to stop, a server answers the push in hand and then ends', async () => {
  const status = await inMidPush(club.ruth, [club.flight()], async () => {
    first.child.kill('SIGTERM');
    await eventually(() => expect(fetch(`${first.url}/health`)).rejects.toThrow());
  });
  expect([status, await first.ended]).toEqual([200, [0, null]]);
});
