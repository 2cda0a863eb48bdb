import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { ImportQuestion } from '@yawstring/contract/imports';
import { newClubRows, RowSet } from '@yawstring/domain';
import { ImportPlan } from '@yawstring/domain/flightLists/importPlan';
import { LARGEST_LIST_BYTES, LIST_TOO_LARGE } from '@yawstring/domain/flightLists/limits';
import { Questions } from '@yawstring/domain/flightLists/questions';
import type { FlightList } from '@yawstring/domain/flightLists/readFlightList';
import { readListFile } from '@yawstring/server/src/application/imports/listFile.ts';

const USAGE =
  'Usage: npm run -s import:check -- FILE --zone ZONE [--dates day-first|month-first] [--encoding windows-1252]';

function describeBlockingQuestion(openQuestions: ImportQuestion[]): string | undefined {
  const columns = openQuestions
    .filter(({ kind }) => kind === 'column')
    .map(({ subject }) => subject);
  if (columns.length > 0) return `No column's heading was recognised for: ${columns.join(', ')}.`;
  const question = openQuestions.find(({ kind }) => kind === 'encoding' || kind === 'dates');
  const choices = question?.options.map(
    ({ value, label }) => `${label} (--${question.kind} ${value})`,
  );
  return question && `${question.subject} Options: ${choices?.join('; ')}.`;
}

/** Dry run: plans the import of `list` into an empty in-memory club. */
async function importIntoNewClub(list: FlightList, timeZone: string, questions: Questions) {
  const now = Date.now();
  const { club, member } = newClubRows(
    { name: '', airfield_icao: 'ZZZZ', lat: 0, lon: 0, display_name: '' },
    { founder: { id: randomUUID(), email: '' }, timeZone, now, newId: randomUUID },
  );
  const context = {
    club,
    actor: member,
    now,
    rows: new RowSet(),
    importId: randomUUID(),
    questions,
  };
  const plan = await ImportPlan.create(list, context);
  plan.planBatch(plan.flights, { sameIds: [], nearby: [] });
  const stripMilliseconds = (instant: string) => instant.replace('.000Z', 'Z');
  return {
    flights: plan.accepted
      .sort((a, b) => a.listed.line - b.listed.line)
      .map((flight) => ({
        ...plan.show(flight),
        takeoff_at: stripMilliseconds(flight.listed.takeoff_at),
        landing_at: stripMilliseconds(flight.listed.landing_at),
      })),
    skipped: plan.skipped.sort((a, b) => a.line - b.line),
  };
}

async function checkImport() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { zone: { type: 'string' }, dates: { type: 'string' }, encoding: { type: 'string' } },
  });
  const { zone, ...answers } = values;
  if (!positionals[0] || positionals[1] || !zone) throw new Error(USAGE);
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
  // npm runs scripts in the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  if ((await stat(path)).size > LARGEST_LIST_BYTES) throw new Error(LIST_TOO_LARGE);

  const questions = new Questions(answers);
  const list = await readListFile(createReadStream(path), answers.encoding, timeZone, questions);
  const errorMessage = describeBlockingQuestion(
    questions.all.filter(({ answer }) => answer === null),
  );
  if (!list || errorMessage) throw new Error(errorMessage);
  return importIntoNewClub(list, timeZone, questions);
}

try {
  console.log(JSON.stringify(await checkImport()));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
