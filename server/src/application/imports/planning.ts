import { createGunzip } from 'node:zlib';
import type { Member } from '@yawstring/contract';
import type { ImportAnswers } from '@yawstring/contract/imports';
import { RowSet } from '@yawstring/domain';
import {
  ImportPlan,
  type Held,
  type PlannedFlight,
} from '@yawstring/domain/flightLists/importPlan';
import { UnreadableList } from '@yawstring/domain/flightLists/limits';
import { Questions } from '@yawstring/domain/flightLists/questions';
import { selectByIds } from '../../infrastructure/postgres/bulk.ts';
import type { Sql } from '../../infrastructure/postgres/database.ts';
import { selectFlightsAround, selectImportFile } from '../../infrastructure/postgres/imports.ts';
import { ALL_ROWS, selectClub, selectTables } from '../../infrastructure/postgres/records.ts';
import { Refusal } from '../refusal.ts';
import { readListFile } from './listFile.ts';

let queue: Promise<unknown> = Promise.resolve();

/** A list is held in memory while it is worked on, so a process takes one at a time. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work).catch((error: unknown) => {
    throw error instanceof UnreadableList
      ? new Refusal('invalid', 'unreadable_list', error.message)
      : error;
  });
  queue = Promise.allSettled([result]).then(() => undefined);
  return result;
}

/** Plans upload `importId` against the club's current rows. `plan` is undefined if decoding fails. */
export async function planImport(sql: Sql, head: Member, importId: string, answers: ImportAnswers) {
  const clubId = head.club_id;
  const gzipped = await selectImportFile(sql, { clubId, importId });
  if (!gzipped)
    throw new Refusal('missing', 'not_found', 'This file is no longer here. Choose it again.');

  const club = await selectClub(sql, clubId);
  const rows = new RowSet(
    await selectTables(sql, clubId, { members: 'true', aircraft: 'true', flight_days: ALL_ROWS }),
  );
  const questions = new Questions(answers, club.import_answers);
  const byteStream = createGunzip().end(gzipped);
  const list = await readListFile(byteStream, answers.encoding, club.time_zone, questions);
  const context = { club, actor: head, now: Date.now(), rows, importId, questions };
  return {
    questions,
    rows,
    layout: list?.layout,
    plan: list && (await ImportPlan.create(list, context)),
  };
}

export async function heldFor(sql: Sql, clubId: string, batch: PlannedFlight[]): Promise<Held> {
  const pilotIds = [...new Set(batch.map((flight) => flight.pilot_id))];
  const takeoffs = batch.map((flight) => flight.takeoff_at).sort();
  return {
    sameIds: await selectByIds(
      sql,
      'flights',
      clubId,
      batch.flatMap(({ id, formerIds }) => [id, ...formerIds]),
    ),
    nearby: await selectFlightsAround(sql, clubId, pilotIds, [takeoffs[0], takeoffs.at(-1)]),
  };
}
