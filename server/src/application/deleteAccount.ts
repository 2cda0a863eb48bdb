import type { Club, User } from '@yawstring/contract';
import { compareText, problemsWith, RowSet } from '@yawstring/domain';
import { selectMemberships } from '../infrastructure/postgres/accounts.ts';
import { commit } from '../infrastructure/postgres/commit.ts';
import { inTransaction, type Sql } from '../infrastructure/postgres/database.ts';
import { eraseClub, eraseUser, lockUser } from '../infrastructure/postgres/erasure.ts';
import { lockLedger } from '../infrastructure/postgres/ledgers.ts';
import { selectRows } from '../infrastructure/postgres/records.ts';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';

async function leave(sql: Sql, user: User, club: Club, clubsToErase: string[]): Promise<void> {
  const ledger = await lockLedger(sql, club.id);
  const members = await selectRows(sql, 'members', club.id, 'user_id is not null');
  const before = members.find((member) => member.user_id === user.id);
  if (!before) return;

  if (members.length === 1) {
    if (clubsToErase.includes(club.id)) return eraseClub(sql, club.id);
    throw new Refusal(
      'conflict',
      'only_account',
      `Nobody else in ${club.name} has an account. Invite another training head, or erase the club too.`,
      { field: club.id },
    );
  }
  // `updated_at` stays, so that no queued edit of the member loses to this.
  const after = { ...before, user_id: null, email: null };
  const problems = problemsWith(
    { table: 'members', before, after },
    { actor: before, now: Date.now(), rows: new RowSet({ members }) },
  );
  if (problems.some(({ code }) => code === 'last_head'))
    throw new Refusal(
      'conflict',
      'last_head',
      `${club.name} needs a training head with an account. Appoint another first.`,
    );
  await commit(sql, ledger, { rows: new RowSet({ members: [after] }) });
}

/**
 * Each club keeps the training record, as that of a member without an account. A club in which
 * nobody else has an account could never be opened again, so it must be named to be erased.
 */
export function deleteAccount(
  { database }: Services,
  user: User,
  clubsToErase: string[],
): Promise<void> {
  return inTransaction(database, async (sql) => {
    await lockUser(sql, user.id);
    // One order of locking, so that two people who leave the same clubs cannot block each other.
    const clubs = (await selectMemberships(sql, user.id))
      .map(({ club }) => club)
      .sort((a, b) => compareText(a.id, b.id));
    for (const club of clubs) await leave(sql, user, club, clubsToErase);
    await eraseUser(
      sql,
      user,
      clubs.map(({ id }) => id),
    );
  });
}
