import type { Invite, Member } from '@yawstring/contract';
import { run, type Sql } from './database.ts';
import { asIsoText } from './records.ts';

const COLUMNS = `code, role, member_id, email, used_by, ${asIsoText('expires_at')} as expires_at`;

// Otherwise a head who was voted out could come back in with a code made earlier.
const REVOKED = `(revoked or not exists (
  select from members
  where id = made_by and club_id = invites.club_id and active and 'head' = any(roles)))`;

export async function insertInvite(sql: Sql, head: Member, invite: Invite): Promise<void> {
  await run(
    sql,
    `insert into invites (code, club_id, made_by, role, member_id, email, expires_at)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [
      invite.code,
      head.club_id,
      head.id,
      invite.role,
      invite.member_id,
      invite.email,
      invite.expires_at,
    ],
  );
}

export interface StoredInvite extends Invite {
  club_id: string;
  revoked: boolean;
}

const INVITE_BY_CODE = `select ${COLUMNS}, club_id, ${REVOKED} as revoked from invites where code = $1`;

export async function selectInvite(sql: Sql, code: string): Promise<StoredInvite | undefined> {
  const [invite] = await run<StoredInvite>(sql, INVITE_BY_CODE, [code]);
  return invite;
}

/** Of two people racing for one code, the second waits here and then finds it used. */
export async function lockInvite(sql: Sql, code: string): Promise<StoredInvite | undefined> {
  const [invite] = await run<StoredInvite>(sql, `${INVITE_BY_CODE} for update`, [code]);
  return invite;
}

/** Newest first. An expired invite stays listed for a month, so that the head sees who never came. */
export const selectOpenInvites = (sql: Sql, clubId: string): Promise<Invite[]> =>
  run(
    sql,
    `select ${COLUMNS} from invites
     where club_id = $1 and used_by is null and not ${REVOKED} and expires_at > now() - interval '30 days'
     order by invites.expires_at desc`,
    [clubId],
  );

export async function markInviteUsed(sql: Sql, code: string, memberId: string): Promise<void> {
  await run(sql, 'update invites set used_by = $2, email = null where code = $1', [code, memberId]);
}

export async function markInviteRevoked(sql: Sql, clubId: string, code: string): Promise<boolean> {
  const revoked = await run(
    sql,
    'update invites set revoked = true, email = null where club_id = $1 and code = $2 and used_by is null returning code',
    [clubId, code],
  );
  return revoked.length > 0;
}
