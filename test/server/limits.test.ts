import { gzipSync } from 'node:zlib';
import { LARGEST_PUSH, LARGEST_PUSH_BYTES, TEXT_LIMITS } from '@yawstring/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiUser } from '../../dev/apiUser.ts';
import { startLocalServer } from '../../dev/localServer.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { makeClub, newAddress, newUser, upsert } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, club;
beforeAll(async () => void (club = await makeClub((site = await startTestSite()))));
beforeEach(() => site.sql('delete from attempts'));
afterAll(() => site.close());

const post = async (path, payload, { server = site.server, ...more } = {}) => {
  const answer = await server.inject({ method: 'POST', path, payload, ...more });
  return { status: answer.statusCode, body: answer.json() };
};
const signIn = ({ email }, password = SAMPLE_PASSWORD, more = {}) =>
  post('/auth/sign-in', { email, password }, more);
const statusOf = async (user) => (await user.request('GET', '/me')).status;

/** How many of these attempts, all made at once, were let through. */
async function admitted(attempts, attempt) {
  const answers = await Promise.all(Array.from({ length: attempts }, (_, turn) => attempt(turn)));
  return answers.filter(({ status }) => status !== 429).length;
}

describe('attempts', () => {
  test('wrong passwords lock neither the club behind the same router, nor the owner elsewhere', async () => {
    expect(await admitted(12, () => signIn(club.tom, 'a wrong guess'))).toBe(10);
    expect((await signIn(club.tom)).body.message).toBe(
      'Too many attempts. Try again in 15 minutes.',
    );
    expect((await signIn(club.ruth)).status).toBe(200);
    expect((await signIn(club.tom, SAMPLE_PASSWORD, { remoteAddress: '192.0.2.1' })).status).toBe(
      200,
    );
  });

  test('a forwarded address counts only when a trusted proxy gives it', async () => {
    const guess = (turn) =>
      post(
        '/auth/verify',
        { email: club.tom.email, code: '0' },
        { headers: { 'x-forwarded-for': `192.0.2.${turn}` } },
      );
    expect(await admitted(12, guess)).toBe(10);
  });

  test('guesses at a code are capped over all network addresses, and the link still works', async () => {
    const { email } = club.tom;
    await post('/auth/link', { email });
    const guess = (turn) =>
      post('/auth/verify', { email, code: '0' }, { remoteAddress: `192.0.2.${turn}` });
    expect(await admitted(55, guess)).toBe(50);
    const token = site.inbox.latestTo(email).link.split('=')[1];
    expect((await post('/auth/verify', { token })).status).toBe(200);
  });

  test('one address gets five links, and sixty members behind one router each get theirs', async () => {
    expect(await admitted(7, () => post('/auth/link', { email: club.tom.email }))).toBe(5);
    expect(await admitted(60, () => post('/auth/link', { email: newAddress() }))).toBe(60);
  });

  test('an account gets ten guesses at an invite code', async () => {
    const guess = () =>
      club.tom.request('POST', '/clubs/join', { code: 'NOSUCH22', display_name: 'Tom' });
    expect(await admitted(12, guess)).toBe(10);
  });
});

test('no answer tells whether an address has an account', async () => {
  const withoutPassword = await ApiUser.signUp(site, newAddress());
  const [known, ...others] = await Promise.all(
    [club.tom.email, withoutPassword.email, newAddress()].map(async (email) => [
      await post('/auth/link', { email }),
      await post('/auth/verify', { email, code: '0' }),
      await signIn({ email }, 'a wrong guess'),
      Object.keys(
        await club.head.call('POST', `${club.head.clubPath}/invites`, { role: null, email }),
      ),
    ]),
  );
  expect(others).toEqual([known, known]);
});

describe('a token', () => {
  let user, elsewhere;
  beforeEach(async () => {
    user = await newUser(site);
    elsewhere = Object.assign(new ApiUser(site, user.email), {
      token: (await signIn(user)).body.token,
    });
  });

  test('expires after 180 days without use', async () => {
    const letPass = (days) =>
      site.sql(
        `update sessions set expires_at = expires_at - make_interval(days => $2)
         where user_id = (select id from users where email = $1)`,
        [user.email, days],
      );
    await letPass(179);
    expect(await statusOf(user)).toBe(200);
    await letPass(2);
    expect([await statusOf(user), await statusOf(elsewhere)]).toEqual([200, 401]);
  });

  test('is revoked by signing out', async () => {
    await user.call('POST', '/auth/sign-out');
    expect([await statusOf(user), await statusOf(elsewhere)]).toEqual([401, 200]);
  });

  test('is revoked by a new password set elsewhere, as is a link on its way', async () => {
    await post('/auth/link', { email: user.email });
    await user.call('PUT', '/me/password', { password: 'another password' });
    const verified = await post('/auth/verify', {
      email: user.email,
      code: site.inbox.latestTo(user.email).code,
    });
    expect([await statusOf(user), await statusOf(elsewhere), verified.status]).toEqual([
      200, 401, 401,
    ]);
  });
});

test('a retired head cannot come back with an invite made earlier', async () => {
  const former = await club.head.admit(await newUser(site), 'Former Head', { role: 'head' });
  const { code } = await former.call('POST', `${former.clubPath}/invites`, { role: 'head' });
  await club.head.write([upsert('members', { id: former.member.id, active: false })]);
  const { body } = await former.request('POST', '/clubs/join', {
    code,
    display_name: 'Back Again',
  });
  expect(body.code).toBe('invite_revoked');
});

test('with mail down the user is told, and passwords still work', async () => {
  const { server } = await startLocalServer(site.database, {
    sendMail: () => Promise.reject(new Error('Connection refused')),
  });
  expect(await post('/auth/link', { email: club.tom.email }, { server })).toMatchObject({
    status: 503,
    body: {
      message: "We can't send mail right now. Sign in with your password, or try again later.",
    },
  });
  expect((await signIn(club.tom, SAMPLE_PASSWORD, { server })).status).toBe(200);
  await server.close();
});

test('answers carry the security headers, and no other site may read them', async () => {
  const { server } = await startLocalServer(site.database, { publicUrl: 'https://club.example' });
  const { headers } = await server.inject({
    path: '/me',
    headers: { origin: 'https://other.example' },
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': 'https://club.example',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringMatching(
      /^default-src 'self';.*frame-ancestors 'none'/,
    ),
  });
  expect(headers['content-security-policy']).not.toMatch(/script-src|unsafe-eval|\*|http/);
  await server.close();
});

describe('sizes', () => {
  const push = (payload, headers = {}) =>
    post(`${club.ruth.clubPath}/push`, payload, {
      headers: {
        authorization: `Bearer ${club.ruth.token}`,
        'content-type': 'application/json',
        ...headers,
      },
    });

  test('a body or a batch past its limit is refused whole', async () => {
    const answers = [
      await post('/auth/link', { email: 'x'.repeat(16 * 1024) }),
      await push({ items: ['x'.repeat(LARGEST_PUSH_BYTES)] }),
      await push({ items: Array.from({ length: LARGEST_PUSH + 1 }, () => club.flight()) }),
      await push({ items: [club.flight(), club.flight({ refiled_from: Array(60_000).fill({}) })] }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([413, 413, 400, 400]);
    expect(await club.ruth.rows('flights')).toEqual([]);
  });

  test('a compressed push is never unpacked', async () => {
    const { status } = await push(gzipSync(JSON.stringify({ items: [] })), {
      'content-encoding': 'gzip',
    });
    expect(status).toBe(400);
  });

  test('a text is taken up to its limit', async () => {
    const flights = [0, 1].map((more) =>
      club.flight({ remarks: 'x'.repeat(TEXT_LIMITS.remarks + more) }),
    );
    expect(await club.ruth.push(...flights)).toMatchObject([
      { status: 'applied' },
      { status: 'refused', message: 'remarks: Use at most 2000 characters' },
    ]);
  });
});
