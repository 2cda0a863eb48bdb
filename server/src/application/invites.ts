import { randomUUID } from 'node:crypto';
import {
  INVITE_CODE_LENGTH,
  type Club,
  type Invite,
  type InvitePreview,
  type InviteRequest,
  type JoinRequest,
  type Member,
  type Membership,
  type User,
} from '@yawstring/contract';
import { RowSet, seenBy, survivorOf } from '@yawstring/domain';
import { DAY_MS, toIso } from '@yawstring/format';
import { customAlphabet } from 'nanoid';
import { commit } from '../infrastructure/postgres/commit.ts';
import { inTransaction } from '../infrastructure/postgres/database.ts';
import {
  insertInvite,
  lockInvite,
  markInviteRevoked,
  markInviteUsed,
  selectInvite,
  type StoredInvite,
} from '../infrastructure/postgres/invites.ts';
import { lockLedger } from '../infrastructure/postgres/ledgers.ts';
import { selectClub, selectRows } from '../infrastructure/postgres/records.ts';
import type { ClubCaller } from './callers.ts';
import { limitingFailures, perNetworkAddress, spend, type Limit } from './limits.ts';
import { deliver, buildInviteMail } from './mails.ts';
import type { Services } from './ports.ts';
import { Refusal, type RefusalKind } from './refusal.ts';

const INVITE_DAYS = 14;

// No 0, O, 1, I or L: codes are read aloud and copied from whiteboards.
const newCode = customAlphabet('ABCDEFGHJKMNPQRSTUVWXYZ23456789', INVITE_CODE_LENGTH);
const asStored = (typedCode: string) => typedCode.replace(/[\s-]/g, '').toUpperCase();
const badCode = (kind: RefusalKind, code: string, message: string) =>
  new Refusal(kind, code, message, { field: 'code' });

export async function createInvite(
  services: Services,
  { user, member: head }: ClubCaller,
  { role, member_id = null, email = null }: InviteRequest,
): Promise<Invite> {
  const { database } = services;
  if (member_id) {
    const [invited] = await selectRows(database, 'members', head.club_id, 'id = $2', [member_id]);
    if (!invited?.active || invited.user_id)
      throw new Refusal(
        'invalid',
        'cannot_invite',
        'Choose an active member who has no account yet.',
      );
  }
  const invite = {
    code: newCode(),
    role,
    member_id,
    email,
    expires_at: toIso(Date.now() + INVITE_DAYS * DAY_MS),
    used_by: null,
  };
  if (email) {
    await spend(services, { key: `invite mails by ${user.id}`, times: 200, minutes: 24 * 60 });
    const club = await selectClub(database, head.club_id);
    const link = `${services.publicUrl}/join?code=${invite.code}`;
    await deliver(
      services,
      buildInviteMail(email, {
        from: head.display_name,
        clubName: club.name,
        link,
        code: invite.code,
        days: INVITE_DAYS,
      }),
      'Share a code or link instead.',
    );
  }
  await insertInvite(database, head, invite);
  return invite;
}

export async function revokeInvite(
  { database }: Services,
  clubId: string,
  code: string,
): Promise<void> {
  if (!(await markInviteRevoked(database, clubId, asStored(code))))
    throw new Refusal('missing', 'not_found', 'That invite has been used or does not exist.');
}

/** Joining and previewing share these counters, so a preview gives no extra guesses. */
const getCodeLimits = (user: User, ip: string): Limit[] => [
  { key: `invite codes by ${user.id}`, times: 10, minutes: 15 },
  perNetworkAddress('invite codes', ip),
];

function requireInvite(invite: StoredInvite | undefined): StoredInvite {
  if (!invite)
    throw badCode('missing', 'invite_unknown', 'No invite has this code. Check it for a typo.');
  return invite;
}

function assertInviteOpen(invite: StoredInvite): void {
  if (invite.used_by)
    throw badCode('conflict', 'invite_used', 'This code has already been used. Ask for a new one.');
  if (invite.revoked)
    throw badCode('gone', 'invite_revoked', 'This invite was withdrawn. Ask for a new one.');
  if (invite.expires_at < toIso(Date.now()))
    throw badCode('gone', 'invite_expired', 'This code has expired. Ask for a new one.');
}

/** A retired member may rejoin with their own record, but cannot take over a second one. */
function assertNoConflictingRecord(invite: Invite, ownRecord: Member | undefined): void {
  if (ownRecord && (ownRecord.active || invite.member_id))
    throw badCode('conflict', 'already_member', 'You already have a record in this club.');
}

/** Resolves `memberId` through merges. Throws if that member is retired or has an account. */
function getInvitedMember(memberId: string, members: Member[]): Member {
  const member = survivorOf(memberId, (id) => members.find((candidate) => candidate.id === id));
  if (!member?.active || member.user_id)
    throw badCode('gone', 'invite_revoked', 'This invite no longer holds. Ask for a new one.');
  return member;
}

export function previewInvite(
  services: Services,
  user: User,
  code: string,
  ip: string,
): Promise<InvitePreview> {
  const { database } = services;
  return limitingFailures(services, getCodeLimits(user, ip), async () => {
    const invite = requireInvite(await selectInvite(database, asStored(code)));
    const club = await selectClub(database, invite.club_id);
    const members = await selectRows(database, 'members', invite.club_id);
    const describeMember = ({ roles, display_name }: Member) => ({
      club_name: club.name,
      roles,
      member_name: display_name,
    });

    const member = members.find(({ user_id }) => user_id === user.id);
    if (member?.active) {
      const membership = { club: seenBy(member, 'clubs', club) as Club, member };
      return { ...describeMember(member), membership };
    }
    assertInviteOpen(invite);
    assertNoConflictingRecord(invite, member);
    if (invite.member_id) return describeMember(getInvitedMember(invite.member_id, members));
    return { club_name: club.name, roles: invite.role ? [invite.role] : [], member_name: null };
  });
}

function joiningMember(
  invite: Invite & { club_id: string },
  members: Member[],
  user: User,
  displayName: string,
): Member {
  const own = members.find((member) => member.user_id === user.id);
  assertNoConflictingRecord(invite, own);

  const now = toIso(Date.now());
  const account = { user_id: user.id, email: user.email };
  if (invite.member_id) return { ...getInvitedMember(invite.member_id, members), ...account };
  const record = own ?? {
    id: randomUUID(),
    club_id: invite.club_id,
    joined_at: now,
    earlier_experience: null,
    merged_into: null,
  };
  return {
    ...record,
    ...account,
    display_name: displayName,
    roles: invite.role ? [invite.role] : [],
    active: true,
    deleted: false,
    updated_at: now,
  };
}

export function joinClub(
  services: Services,
  user: User,
  request: JoinRequest,
  ip: string,
): Promise<Membership> {
  return limitingFailures(services, getCodeLimits(user, ip), () =>
    inTransaction(services.database, async (sql) => {
      const invite = requireInvite(await lockInvite(sql, asStored(request.code)));
      assertInviteOpen(invite);

      const ledger = await lockLedger(sql, invite.club_id);
      const members = await selectRows(sql, 'members', invite.club_id);
      const member = joiningMember(invite, members, user, request.display_name);
      const replacedVersion = members.find(({ id }) => id === member.id);
      await commit(sql, ledger, {
        rows: new RowSet({ members: [member] }),
        authorId: member.id,
        history: replacedVersion && [
          { table: 'members', version: replacedVersion, outcome: 'replaced', member_id: member.id },
        ],
      });
      await markInviteUsed(sql, invite.code, member.id);
      return {
        club: seenBy(member, 'clubs', await selectClub(sql, invite.club_id)) as Club,
        member,
      };
    }),
  );
}
