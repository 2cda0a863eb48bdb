import type { Invite } from '@yawstring/contract';
import { getClubDate, shortDate, toMillis } from '@yawstring/format';
import type { ClubView } from '../../state/records.ts';
import { rolesText } from './roleNames.ts';

export const isInviteExpired = (invite: Invite, now: number): boolean =>
  toMillis(invite.expires_at) < now;

/** The name of the member that the invite is for, or else the role that it grants. */
export const formatInvitee = (invite: Invite, { nameOf }: ClubView): string =>
  invite.member_id ? nameOf(invite.member_id) : rolesText(invite.role ? [invite.role] : []);

/** "until 23 Jan" or "expired 2 Jan". */
export function formatExpiry(invite: Invite, { zone, today }: ClubView, now: number): string {
  const date = shortDate(getClubDate(invite.expires_at, zone), today);
  return `${isInviteExpired(invite, now) ? 'expired' : 'until'} ${date}`;
}
