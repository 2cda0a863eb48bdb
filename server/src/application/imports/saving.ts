import { isDeepStrictEqual } from 'node:util';
import { TABLES, type Member, type Row, type RowsByTable } from '@yawstring/contract';
import type { ImportAnswers, ImportRecord } from '@yawstring/contract/imports';
import { RowSet, type Revision } from '@yawstring/domain';
import { toIso } from '@yawstring/format';
import type { Pool } from 'pg';
import { idPages, selectByIds } from '../../infrastructure/postgres/bulk.ts';
import { commit } from '../../infrastructure/postgres/commit.ts';
import { inTransaction, type Sql } from '../../infrastructure/postgres/database.ts';
import {
  isAnotherRunning,
  markImport,
  selectImportRecords,
  selectUnusedNewcomers,
  UNTOUCHED_SINCE_IMPORT,
  type ImportKey,
} from '../../infrastructure/postgres/imports.ts';
import { lockLedger, type Ledger } from '../../infrastructure/postgres/ledgers.ts';
import { selectClub, selectRows } from '../../infrastructure/postgres/records.ts';
import { requireMember } from '../callers.ts';
import type { Services } from '../ports.ts';
import { Refusal } from '../refusal.ts';
import { pilotsAffectedBy } from '../standings.ts';
import { heldFor, inTurn, planImport } from './planning.ts';

/** Writes rows, and keeps in the history the versions that they replace. */
type Write = (rows: RowSet, replaced: Partial<RowsByTable>) => Promise<void>;

/** One step of an import or an undo. Between steps, the club's phones get their turn to push. */
const step = <Result>(
  database: Pool,
  head: Member,
  work: (sql: Sql, write: Write, ledger: Ledger) => Promise<Result>,
) =>
  inTransaction(database, async (sql) => {
    const ledger = await lockLedger(sql, head.club_id);
    const write: Write = async (rows, replaced) => {
      const stored = new RowSet(replaced);
      const revisions: Revision[] = TABLES.flatMap((table) =>
        rows.all(table).map((after) => ({ table, before: stored.find(table, after.id), after })),
      );
      const affected = await pilotsAffectedBy(sql, head.club_id, revisions);
      const stale_pilots = [...new Set([...ledger.stale_pilots, ...affected])];
      const history = revisions.flatMap(({ table, before: version }) =>
        version ? { table, version, outcome: 'replaced' as const, member_id: head.id } : [],
      );
      await commit(sql, { ...ledger, stale_pilots }, { rows, history, authorId: head.id });
    };
    return work(sql, write, ledger);
  });

const findRecord = async (sql: Sql, { clubId, importId }: ImportKey) =>
  (await selectImportRecords(sql, clubId)).find(({ id }) => id === importId);

async function advance(...marking: Parameters<typeof markImport>): Promise<void> {
  if (!(await markImport(...marking)))
    throw new Refusal('missing', 'not_found', 'This import was undone or has expired.');
}

async function planAnswered(...planning: Parameters<typeof planImport>) {
  const { plan, rows, questions } = await planImport(...planning);
  if (!plan || questions.all.some(({ answer }) => answer === null))
    throw new Refusal('invalid', 'open_questions', 'Answer the open questions first.');
  return { plan, rows };
}

async function saveBatches(database: Pool, head: Member, key: ImportKey, answers: ImportAnswers) {
  let readUpTo = await step(database, head, async (sql, _write, { stamp }) => {
    // Two imports side by side would each add the same new people.
    if (await isAnotherRunning(sql, key))
      throw new Refusal(
        'conflict',
        'import_running',
        'Another import is running. Try again in a minute.',
      );
    await advance(sql, key, { state: 'saving', progress: 0 });
    return stamp;
  });
  const { plan, rows } = await planAnswered(database, head, key.importId, answers).catch(
    async (error: unknown) => {
      if (!(await findRecord(database, key))?.flights)
        await markImport(database, key, { state: 'draft', progress: 0 });
      throw error;
    },
  );

  let done = 0;
  for (const batch of plan.batches()) {
    await step(database, head, async (sql, write, { stamp }) => {
      // Someone may have been retired or merged since the last step.
      for (const member of await selectRows(sql, 'members', key.clubId, 'stamp > $2', [readUpTo]))
        rows.put('members', member);
      readUpTo = stamp;
      requireMember(rows.find('members', head.id), 'head');

      const held = await heldFor(sql, key.clubId, batch);
      const written = plan.planBatch(batch, held);
      const newcomerIds = [...written.all('members'), ...written.all('aircraft')].map(
        ({ id }) => id,
      );
      done += batch.length;
      await advance(
        sql,
        key,
        { state: 'saving', progress: done / plan.flights.length },
        newcomerIds,
      );
      await write(written, { flights: held.sameIds });
    });
  }

  await step(database, head, async (sql, write) => {
    await advance(sql, key, { state: 'saved', progress: 1 });
    const club = await selectClub(sql, key.clubId);
    const import_answers = plan.answersToRemember();
    if (!isDeepStrictEqual(import_answers, club.import_answers))
      await write(new RowSet({ clubs: [{ ...club, import_answers }] }), {});
  });
}

/** Asking again is harmless: a finished import is left alone, and one cut short goes on. */
export const saveImport = (
  { database }: Services,
  head: Member,
  importId: string,
  answers: ImportAnswers,
): Promise<ImportRecord | undefined> =>
  inTurn(async () => {
    const key = { clubId: head.club_id, importId };
    if ((await findRecord(database, key))?.state !== 'saved')
      await saveBatches(database, head, key, answers);
    return findRecord(database, key);
  });

const removed = <R extends Row>(rows: R[], also: Partial<R>): R[] =>
  rows.map((row) => ({ ...row, ...also, deleted: true, updated_at: toIso(Date.now()) }));

/** Removes what the import added, except what somebody has worked on since. */
export async function undoImport(
  { database }: Services,
  head: Member,
  importId: string,
): Promise<ImportRecord | undefined> {
  const clubId = head.club_id;
  const key = { clubId, importId };
  if (!(await findRecord(database, key)))
    throw new Refusal('missing', 'not_found', 'This club has no such import.');
  await markImport(database, key, { state: 'undone', progress: 0 });

  const pages = idPages(database, 'flights', clubId, ['import_id = $2', importId], 'pilot_id');
  for await (const ids of pages) {
    await step(database, head, async (sql, write) => {
      const flights = await selectByIds(sql, 'flights', clubId, ids, [
        UNTOUCHED_SINCE_IMPORT,
        importId,
      ]);
      await write(new RowSet({ flights: removed(flights, { import_id: null }) }), { flights });
    });
  }
  await step(database, head, async (sql, write) => {
    const unused = await selectUnusedNewcomers(sql, key);
    const members = removed(unused.members, { active: false });
    const aircraft = removed(unused.aircraft, { active: false });
    await write(new RowSet({ members, aircraft }), unused);
    await markImport(sql, key, { state: 'undone', progress: 1 });
  });
  return findRecord(database, key);
}
