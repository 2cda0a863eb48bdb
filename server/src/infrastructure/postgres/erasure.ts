import type { User } from '@yawstring/contract';
import { run, type Sql } from './database.ts';

/** Holds off a club being joined or created while the account is deleted. */
export async function lockUser(sql: Sql, userId: string): Promise<void> {
  await run(sql, 'select from users where id = $1 for update', [userId]);
}

/** Removes the account, and its address wherever a copy is kept. No member may refer to it any more. */
export async function eraseUser(sql: Sql, { id, email }: User, clubIds: string[]): Promise<void> {
  await run(
    sql,
    `with versions as (
         update history set version = version || '{"user_id": null, "email": null}'
         where row_id = any(array(select id from members where club_id = any($3)))
           and table_name = 'members' and (version->>'user_id')::uuid = $1),
       invited as (update invites set email = null where email = $2),
       links as (delete from sign_in_links where email = $2)
     delete from users where id = $1`,
    [id, email, clubIds],
  );
}

export async function eraseClub(sql: Sql, clubId: string): Promise<void> {
  const tables = await run<{ name: string }>(
    sql,
    `select quote_ident(table_name) as name from information_schema.columns
     where table_schema = current_schema() and column_name = 'club_id' order by 1`,
  );
  // In one statement, references are checked only once every table has lost its rows.
  const steps = tables.map(
    ({ name }, index) => `step${index} as (delete from ${name} where club_id = $1)`,
  );
  await run(sql, `with ${steps.join(', ')} select`, [clubId]);
}
