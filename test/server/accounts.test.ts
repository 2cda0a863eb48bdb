import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiUser, upsert } from '../../dev/apiUser.ts';
import { Inbox } from '../../dev/inbox.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { smtpMailer } from '../../server/src/infrastructure/smtpMailer.ts';
import { makeClub, newAddress, newUser } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, smtp;
beforeAll(async () => {
  const inbox = new Inbox();
  smtp = await inbox.listen();
  site = {
    ...(await startTestSite({ sendMail: smtpMailer(smtp.smtpUrl, 'club@club.example') })),
    inbox,
  };
});
afterAll(() => site.close().then(smtp.close));

async function mailedTo(email = newAddress()) {
  const stranger = new ApiUser(site, email);
  expect(
    (await stranger.request('POST', '/auth/link', { email: ` ${email.toUpperCase()}` })).status,
  ).toBe(202);
  const { link, code } = site.inbox.latestTo(email);
  return {
    email,
    code,
    token: new URL(link).searchParams.get('token'),
    verify: (body) => stranger.request('POST', '/auth/verify', body),
  };
}

describe('signing in, with mail over real SMTP', () => {
  test('a link makes the account and works once, as does its code', async () => {
    const { email, token, code, verify } = await mailedTo();
    expect(await verify({ token })).toMatchObject({
      status: 200,
      body: { user: { email, has_password: false } },
    });
    expect([(await verify({ token })).status, (await verify({ email, code })).status]).toEqual([
      401, 401,
    ]);
  });

  test.each([
    ['ABCD2345', 'ABCD2345'],
    ['A&token=', null],
  ])('a link requested with invite_code %s carries %s', async (invite_code, expectedCode) => {
    const email = newAddress();
    await new ApiUser(site, email).call('POST', '/auth/link', { email, invite_code });
    expect(new URL(site.inbox.latestTo(email).link).searchParams.get('code')).toBe(expectedCode);
  });

  test('a link expires', async () => {
    const { email, token, verify } = await mailedTo();
    await site.sql(
      `update sign_in_links set expires_at = expires_at - interval '15 minutes' where email = $1`,
      [email],
    );
    expect((await verify({ token })).body.code).toBe('bad_link');
  });

  test('no token, code or password is stored as it is', async () => {
    const user = await newUser(site);
    const { token, code } = await mailedTo(user.email);
    const stored = JSON.stringify(
      await site.sql(
        `select encode(s.token_hash || l.token_hash || l.code_hash, 'escape'), password_hash
      from users join sessions s on s.user_id = users.id join sign_in_links l using (email) where email = $1`,
        [user.email],
      ),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [user.token, token, code, SAMPLE_PASSWORD])
      expect(stored).not.toContain(secret);
  });
});

describe('invites', () => {
  let head;
  beforeAll(async () => void ({ head } = await makeClub(site)));
  const invite = async (body = {}) =>
    (await head.call('POST', `${head.clubPath}/invites`, { role: 'student', ...body })).code;
  const join = (user, code) =>
    user.request('POST', '/clubs/join', { code, display_name: 'Newcomer' });
  const previewInvite = (user, code) => user.request('POST', '/clubs/join/preview', { code });

  test('a preview returns only the club name and the roles', async () => {
    const { body } = await previewInvite(await newUser(site), await invite());
    expect(body).toEqual({
      club_name: 'Heath Gliding Club',
      roles: ['student'],
      member_name: null,
    });
  });

  test('a used code is previewed only for members of its club', async () => {
    const [code, user, outsider] = await Promise.all([invite(), newUser(site), newUser(site)]);
    const { member } = (await join(user, code)).body;
    expect((await previewInvite(user, code)).body.membership.member.id).toBe(member.id);
    expect((await previewInvite(outsider, code)).body.code).toBe('invite_used');
  });

  test('failed previews count against the rate limit for joining', async () => {
    const user = await newUser(site);
    await Promise.all(Array.from({ length: 10 }, () => previewInvite(user, 'NOSUCH22')));
    expect((await join(user, await invite())).status).toBe(429);
  });

  test('of several people racing for one code, one gets in', async () => {
    const [code, ...users] = await Promise.all([
      invite(),
      newUser(site),
      newUser(site),
      newUser(site),
    ]);
    const answers = await Promise.all(users.map((user) => join(user, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('an expired, revoked or mistyped code says which', async () => {
    const [expired, revoked, user] = await Promise.all([invite(), invite(), newUser(site)]);
    await site.sql(`update invites set expires_at = now() - interval '1 second' where code = $1`, [
      expired,
    ]);
    await head.call('DELETE', `${head.clubPath}/invites/${revoked}`);
    const answers = await Promise.all(
      [expired, revoked, 'NOSUCH22'].map((code) => join(user, code)),
    );
    expect(answers.map(({ body }) => body.code)).toEqual([
      'invite_expired',
      'invite_revoked',
      'invite_unknown',
    ]);
  });

  test('a member who tries a code does not use it up', async () => {
    const code = await invite();
    expect((await join(head, code)).body.code).toBe('already_member');
    expect(
      (await join(await newUser(site), `${code.slice(0, 4)} ${code.slice(4).toLowerCase()}`))
        .status,
    ).toBe(200);
  });

  test('a mailed invite for a member added by name hands that record over', async () => {
    const [added, user] = [upsert('members', { display_name: 'Noah Feld' }), await newUser(site)];
    await head.write([added]);
    await invite({ member_id: added.payload.id, email: user.email });
    const { body } = await join(user, site.inbox.latestTo(user.email).code);
    expect(body.member).toMatchObject({
      id: added.payload.id,
      display_name: 'Noah Feld',
      email: user.email,
    });
  });
});
