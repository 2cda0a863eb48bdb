import type { Member, StudentSummary } from '@yawstring/contract';
import { run, type Sql } from './database.ts';

interface SummaryRow {
  student_id: string;
  summary: StudentSummary;
}

export async function upsertSummaries(
  sql: Sql,
  clubId: string,
  summaries: SummaryRow[],
): Promise<void> {
  await run(
    sql,
    `insert into summaries (student_id, club_id, summary)
     select student_id, $1, summary from json_to_recordset($2) as sent(student_id uuid, summary json)
     on conflict (student_id, club_id) do update set summary = excluded.summary`,
    [clubId, JSON.stringify(summaries)],
  );
}

export async function selectSummaries(
  sql: Sql,
  clubId: string,
  studentIds: string[],
): Promise<Map<string, StudentSummary>> {
  const rows = await run<SummaryRow>(
    sql,
    'select student_id, summary from summaries where club_id = $1 and student_id = any($2)',
    [clubId, studentIds],
  );
  return new Map(rows.map((row) => [row.student_id, row.summary]));
}

export const selectStudentsAfter = (
  sql: Sql,
  clubId: string,
  afterId: string | undefined,
  most: number,
): Promise<Pick<Member, 'id' | 'earlier_experience'>[]> =>
  run(
    sql,
    `select id, earlier_experience from members
     where club_id = $1 and active and 'student' = any(roles) and ($2::uuid is null or id > $2)
     order by id limit $3`,
    [clubId, afterId, most],
  );
