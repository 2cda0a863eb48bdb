import type { Member, User } from '@yawstring/contract';
import { instructs, isHead } from '@yawstring/domain';
import { selectCaller } from '../infrastructure/postgres/accounts.ts';
import type { Ledger } from '../infrastructure/postgres/ledgers.ts';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';
import { fingerprint } from './secrets.ts';

export interface Caller {
  user: User;
  tokenHash: Buffer;
  member: Member | null;
  ledger: Ledger | null;
}

export interface ClubCaller extends Caller {
  member: Member;
  ledger: Ledger;
}

export type Standing = 'member' | 'instructor' | 'head';

export async function identifyCaller(
  { database }: Services,
  token: string,
  clubId: string | undefined,
): Promise<Caller> {
  const tokenHash = fingerprint(token);
  const found = await selectCaller(database, tokenHash, clubId || null);
  if (!found) throw new Refusal('unknown_caller', 'signed_out', 'Sign in again.');
  return { ...found, tokenHash };
}

export function requireMember(member: Member | null | undefined, standing: Standing): Member {
  if (!member?.active)
    throw new Refusal('forbidden', 'not_a_member', 'You are not an active member of this club.');
  if (standing === 'instructor' && !instructs(member))
    throw new Refusal('forbidden', 'forbidden', 'Only instructors can do this.');
  if (standing === 'head' && !isHead(member))
    throw new Refusal('forbidden', 'forbidden', 'Only the training head can do this.');
  return member;
}

/** A club with a member always has its ledger. */
export const requireStanding = (caller: Caller, standing: Standing): ClubCaller =>
  ({ ...caller, member: requireMember(caller.member, standing) }) as ClubCaller;
