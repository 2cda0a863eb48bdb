import type { Member, Membership, User } from '@yawstring/contract';
import { run, runForOne, type Sql } from './database.ts';
import type { Ledger } from './ledgers.ts';
import { recordJson } from './records.ts';

const USER = `json_build_object('id', users.id, 'email', users.email, 'has_password', password_hash is not null) as "user"`;

const CALLER = `
  select ${USER},
    (select ${recordJson('members')} from members where user_id = users.id and club_id = $2) as member,
    (select row_to_json(ledgers) from ledgers where club_id = $2) as ledger
  from sessions join users on users.id = sessions.user_id
  where token_hash = $1 and expires_at > now()`;

/** With the ledger in hand, a pull that has nothing new needs no further statement. */
export async function selectCaller(sql: Sql, tokenHash: Buffer, clubId: string | null) {
  const [caller] = await run<{ user: User; member: Member | null; ledger: Ledger | null }>(
    sql,
    CALLER,
    [tokenHash, clubId],
  );
  return caller;
}

export const selectMemberships = (sql: Sql, userId: string): Promise<Membership[]> =>
  run(
    sql,
    `select ${recordJson('clubs')} as club, ${recordJson('members')} as member
     from members join clubs on clubs.id = members.club_id where user_id = $1 order by joined_at`,
    [userId],
  );

export async function upsertUser(sql: Sql, email: string): Promise<User> {
  const { user } = await runForOne<{ user: User }>(
    sql,
    `insert into users (email) values ($1) on conflict (email) do update set email = $1 returning ${USER}`,
    [email],
  );
  return user;
}

export async function selectUserWithPassword(sql: Sql, email: string) {
  const [found] = await run<{ user: User; password_hash: string }>(
    sql,
    `select ${USER}, password_hash from users where email = $1 and password_hash is not null`,
    [email],
  );
  return found;
}

/** Also ends every sign-in but the one that made the change, and any link still on its way. */
export async function replacePassword(
  sql: Sql,
  userId: string,
  passwordHash: string,
  keptTokenHash: Buffer,
): Promise<void> {
  await run(
    sql,
    `with changed as (update users set password_hash = $2 where id = $1 returning email),
       links as (delete from sign_in_links where email in (select email from changed))
     delete from sessions where user_id = $1 and token_hash <> $3`,
    [userId, passwordHash, keptTokenHash],
  );
}

export async function insertSession(
  sql: Sql,
  tokenHash: Buffer,
  userId: string,
  days: number,
): Promise<void> {
  await run(sql, 'insert into sessions values ($1, $2, now() + make_interval(days => $3))', [
    tokenHash,
    userId,
    days,
  ]);
}

export async function renewSession(sql: Sql, tokenHash: Buffer, days: number): Promise<void> {
  await run(
    sql,
    'update sessions set expires_at = now() + make_interval(days => $2) where token_hash = $1',
    [tokenHash, days],
  );
}

export async function deleteSession(sql: Sql, tokenHash: Buffer): Promise<void> {
  await run(sql, 'delete from sessions where token_hash = $1', [tokenHash]);
}

export async function insertLink(
  sql: Sql,
  link: { email: string; tokenHash: Buffer; codeHash: Buffer; minutes: number },
): Promise<void> {
  await run(
    sql,
    `with older as (update sign_in_links set code_hash = null where email = $2)
     insert into sign_in_links values ($1, $2, $3, now() + make_interval(mins => $4))`,
    [link.tokenHash, link.email, link.codeHash, link.minutes],
  );
}

async function takeLink(
  sql: Sql,
  condition: string,
  values: unknown[],
): Promise<string | undefined> {
  const [link] = await run<{ email: string }>(
    sql,
    `delete from sign_in_links where ${condition} and expires_at > now() returning email`,
    values,
  );
  return link?.email;
}

export const takeLinkByToken = (sql: Sql, tokenHash: Buffer) =>
  takeLink(sql, 'token_hash = $1', [tokenHash]);

export const takeLinkByCode = (sql: Sql, email: string, codeHash: Buffer) =>
  takeLink(sql, 'email = $1 and code_hash = $2', [email, codeHash]);

export async function deleteExpired(sql: Sql): Promise<void> {
  await run(
    sql,
    `with links as (delete from sign_in_links where expires_at < now()),
       counts as (delete from attempts where expire < $1)
     delete from sessions where expires_at < now()`,
    [Date.now()],
  );
}
