import type { Badge, Member } from '@yawstring/contract';
import {
  badgeIdFor,
  changesOnly,
  earnedBadges,
  groupBy,
  RowSet,
  summarise,
  syllabusOf,
  timelineOf,
  type EarnedBadge,
  type Revision,
} from '@yawstring/domain';
import { toIso } from '@yawstring/format';
import type { Pool } from 'pg';
import { commit } from '../infrastructure/postgres/commit.ts';
import { inTransaction, type Sql } from '../infrastructure/postgres/database.ts';
import { lockLedger, type Ledger } from '../infrastructure/postgres/ledgers.ts';
import { selectRows, selectTables } from '../infrastructure/postgres/records.ts';
import { upsertSummaries } from '../infrastructure/postgres/summaries.ts';

// A pilot's badges and summary follow from their whole record. A push only notes whose are stale,
// and the next reader works them out, so a run of pushes reads each record once.

/** Bounds how long one refresh holds the club's lock. */
export const PILOTS_PER_REFRESH = 20;

export async function pilotsAffectedBy(
  sql: Sql,
  clubId: string,
  revisions: Revision[],
): Promise<string[]> {
  const rulesChanged = revisions.some(
    (revision) =>
      revision.table === 'exercises' &&
      !changesOnly(revision as Revision<'exercises'>, 'code', 'title', 'order'),
  );
  const everyone = rulesChanged
    ? (await selectRows(sql, 'members', clubId)).map((member) => member.id)
    : [];
  const named = revisions
    .flatMap(({ before, after }) => (before ? [before, after] : [after]))
    .flatMap((row) => {
      if ('pilot_id' in row) return row.pilot_id;
      if ('grade' in row) return row.student_id;
      return 'roles' in row ? row.id : [];
    });
  return [...everyone, ...named];
}

function changedBadges(member: Member, earned: EarnedBadge[], stored: Badge[]): Badge[] {
  const updated_at = toIso(Date.now());
  const lost = stored.filter((badge) => !earned.some(({ kind }) => kind === badge.kind));
  const gained = earned.filter(
    (badge) =>
      !stored.some(({ kind, earned_at }) => kind === badge.kind && earned_at === badge.earned_at),
  );
  return [
    ...lost.map((badge) => ({ ...badge, deleted: true, updated_at })),
    ...gained.map((badge) => ({
      ...badge,
      id: badgeIdFor(member.id, badge.kind),
      club_id: member.club_id,
      student_id: member.id,
      deleted: false,
      updated_at,
    })),
  ];
}

async function refreshSome(sql: Sql, clubId: string, wanted: string[]): Promise<Ledger> {
  const ledger = await lockLedger(sql, clubId);
  const pilotIds = wanted.filter((id) => ledger.stale_pilots.includes(id));
  if (pilotIds.length === 0) return ledger;

  const rows = await selectTables(
    sql,
    clubId,
    {
      members: 'id = any($2)',
      exercises: 'true',
      flights: 'pilot_id = any($2) and not deleted',
      grades: 'student_id = any($2) and not deleted',
      badges: 'student_id = any($2) and not deleted',
    },
    [pilotIds],
  );
  const syllabus = syllabusOf(rows.exercises);
  const flights = groupBy(rows.flights, (flight) => flight.pilot_id);
  const grades = groupBy(rows.grades, (grade) => grade.student_id);
  const stored = groupBy(rows.badges, (badge) => badge.student_id);
  const pilots = rows.members.map((member) => ({
    member,
    timeline: timelineOf({
      flights: flights.get(member.id) ?? [],
      grades: grades.get(member.id) ?? [],
    }),
  }));

  await upsertSummaries(
    sql,
    clubId,
    pilots.map(({ member, timeline }) => ({ student_id: member.id, summary: summarise(timeline) })),
  );
  const badges = pilots.flatMap(({ member, timeline }) =>
    changedBadges(member, earnedBadges(member, timeline, syllabus), stored.get(member.id) ?? []),
  );
  return commit(
    sql,
    { ...ledger, stale_pilots: ledger.stale_pilots.filter((id) => !pilotIds.includes(id)) },
    { rows: new RowSet({ badges }) },
  );
}

/** Brings these pilots' stored badges and summaries up to date, and returns the ledger after it. */
export async function refreshStandings(
  database: Pool,
  ledger: Ledger,
  pilotIds = ledger.stale_pilots,
): Promise<Ledger> {
  const stale = pilotIds.filter((id) => ledger.stale_pilots.includes(id));
  let latest = ledger;
  while (stale.length > 0) {
    const some = stale.splice(0, PILOTS_PER_REFRESH);
    latest = await inTransaction(database, (sql) => refreshSome(sql, ledger.club_id, some));
  }
  return latest;
}
