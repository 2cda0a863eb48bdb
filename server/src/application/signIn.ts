import { hash, verify } from '@node-rs/argon2';
import {
  SIGN_IN_CODE_LENGTH,
  type LinkRequest,
  type LinkResponse,
  type Profile,
  type SignedIn,
  type User,
  type VerifyRequest,
} from '@yawstring/contract';
import { seenBy } from '@yawstring/domain';
import { customAlphabet } from 'nanoid';
import * as accounts from '../infrastructure/postgres/accounts.ts';
import type { Caller } from './callers.ts';
import { limitingFailures, perNetworkAddress, spend, type Limit } from './limits.ts';
import { deliver, buildSignInMail } from './mails.ts';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';
import { fingerprint, newToken } from './secrets.ts';

const LINK_MINUTES = 15;
/** Long enough to last a winter without flying. */
const SESSION_DAYS = 180;

const newCode = customAlphabet('0123456789', SIGN_IN_CODE_LENGTH);
const codeFingerprint = (email: string, code: string) =>
  fingerprint(`${email} ${code.replace(/\D/g, '')}`);

const guessLimits = (what: string, email: string, ip: string): Limit[] => [
  { key: `${what} for ${email} from ${ip}`, times: 10, minutes: 15 },
  { key: `${what} for ${email}`, times: 50, minutes: 24 * 60 },
  perNetworkAddress(what, ip),
];

async function startSession({ database }: Services, user: User): Promise<SignedIn> {
  const token = newToken();
  await accounts.deleteExpired(database);
  await accounts.insertSession(database, fingerprint(token), user.id, SESSION_DAYS);
  return { token, user };
}

export async function mailSignInLink(
  services: Services,
  { email, invite_code }: LinkRequest,
  ip: string,
): Promise<LinkResponse> {
  await spend(
    services,
    { key: `link for ${email}`, times: 5, minutes: 15 },
    perNetworkAddress('link', ip),
  );
  const token = newToken();
  const code = newCode();
  await accounts.insertLink(services.database, {
    email,
    tokenHash: fingerprint(token),
    codeHash: codeFingerprint(email, code),
    minutes: LINK_MINUTES,
  });
  const query = new URLSearchParams({ token, ...(invite_code && { code: invite_code }) });
  const link = `${services.publicUrl}/sign-in?${query}`;
  await deliver(
    services,
    buildSignInMail(email, link, code, LINK_MINUTES),
    'Sign in with your password, or try again later.',
  );
  return { expires_in_minutes: LINK_MINUTES };
}

export function verifyLink(
  services: Services,
  request: VerifyRequest,
  ip: string,
): Promise<SignedIn> {
  const byLink = 'token' in request;
  const limits = byLink ? [perNetworkAddress('token', ip)] : guessLimits('code', request.email, ip);
  return limitingFailures(services, limits, async () => {
    const email = byLink
      ? await accounts.takeLinkByToken(services.database, fingerprint(request.token))
      : await accounts.takeLinkByCode(
          services.database,
          request.email,
          codeFingerprint(request.email, request.code),
        );
    if (email) return startSession(services, await accounts.upsertUser(services.database, email));
    throw byLink
      ? new Refusal(
          'unknown_caller',
          'bad_link',
          'This link has expired or was already used. Ask for a new one.',
        )
      : new Refusal(
          'unknown_caller',
          'bad_code',
          'That code is wrong or has expired. Use the newest mail.',
          { field: 'code' },
        );
  });
}

export function signInWithPassword(
  services: Services,
  { email, password }: { email: string; password: string },
  ip: string,
): Promise<SignedIn> {
  return limitingFailures(services, guessLimits('password', email, ip), async () => {
    const found = await accounts.selectUserWithPassword(services.database, email);
    if (found && (await verify(found.password_hash, password)))
      return startSession(services, found.user);
    // An unknown address takes as long as a wrong password, so the timing gives nothing away.
    if (!found) await hash(password);
    throw new Refusal(
      'unknown_caller',
      'bad_password',
      'The e-mail address or the password is wrong.',
      { field: 'password' },
    );
  });
}

export async function setPassword(
  services: Services,
  { user, tokenHash }: Caller,
  password: string,
): Promise<void> {
  await spend(services, { key: `new password for ${user.id}`, times: 10, minutes: 15 });
  await accounts.replacePassword(services.database, user.id, await hash(password), tokenHash);
}

export async function openProfile(
  { database }: Services,
  { user, tokenHash }: Caller,
): Promise<Profile> {
  await accounts.renewSession(database, tokenHash, SESSION_DAYS);
  const memberships = await accounts.selectMemberships(database, user.id);
  return {
    user,
    memberships: memberships.flatMap(({ club, member }) => {
      const visible = member.active && seenBy(member, 'clubs', club);
      return visible ? { club: visible, member } : [];
    }),
    former_clubs: memberships
      .filter(({ member }) => !member.active)
      .map(({ club }) => ({ id: club.id, name: club.name })),
  };
}
