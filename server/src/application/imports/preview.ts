import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Member } from '@yawstring/contract';
import type { ImportAnswers, ImportPreview } from '@yawstring/contract/imports';
import { findOverlappingFlights, groupBy } from '@yawstring/domain';
import type { ImportPlan } from '@yawstring/domain/flightLists/importPlan';
import { upsertDraft } from '../../infrastructure/postgres/imports.ts';
import { spend } from '../limits.ts';
import type { Services } from '../ports.ts';
import { Refusal } from '../refusal.ts';
import { heldFor, inTurn, planImport } from './planning.ts';

const SAMPLE_FLIGHTS = 4;

export async function uploadList(
  services: Services,
  head: Member,
  importId: string,
  file: { name: string; bytes: Buffer },
): Promise<void> {
  await spend(services, { key: `lists by ${head.user_id}`, times: 60, minutes: 60 });
  const gzipped = await promisify(gzip)(file.bytes, { level: 1 });
  if (
    !(await upsertDraft(services.database, { clubId: head.club_id, importId }, file.name, gzipped))
  )
    throw new Refusal('conflict', 'import_begun', 'This import already has its file.');
}

function sampleOf(plan: ImportPlan) {
  const inFileOrder = [...plan.accepted].sort((a, b) => a.listed.line - b.listed.line);
  const dual = inFileOrder.filter((flight) => flight.instructor_id).slice(0, SAMPLE_FLIGHTS / 2);
  return [...new Set([...dual, ...inFileOrder.slice(0, SAMPLE_FLIGHTS)])]
    .slice(0, SAMPLE_FLIGHTS)
    .map((flight) => plan.show(flight));
}

/** Runs the whole import, and writes nothing. */
export async function previewImport(
  services: Services,
  head: Member,
  importId: string,
  answers: ImportAnswers,
): Promise<ImportPreview> {
  const { database } = services;
  await spend(services, { key: `previews by ${head.user_id}`, times: 300, minutes: 15 });
  return inTurn(async () => {
    const { plan, layout = null, questions } = await planImport(database, head, importId, answers);
    for (const batch of plan?.batches() ?? [])
      plan?.planBatch(batch, await heldFor(database, head.club_id, batch));
    plan?.withdrawUnusedNewcomers();
    const skipped = (plan?.skipped ?? []).sort((a, b) => a.line - b.line);
    return {
      layout,
      questions: questions.all,
      new_flights: plan?.accepted.length ?? 0,
      already_logged: plan?.alreadyLogged ?? 0,
      sample: plan ? sampleOf(plan) : [],
      overlapping_lines: findOverlappingFlights(plan?.accepted ?? [])
        .map(({ listed }) => listed.line)
        .sort((a, b) => a - b),
      skipped: [...groupBy(skipped, ({ reason }) => reason)].map(([reason, rows]) => ({
        reason,
        lines: rows.map(({ line }) => line),
      })),
    };
  });
}
