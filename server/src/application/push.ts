import type { Member, PushAnswer, PushItem, PushResult } from '@yawstring/contract';
import { decideWrite, RowSet, seenBy, type Revision, type WriteContext } from '@yawstring/domain';
import { commit, type Changes } from '../infrastructure/postgres/commit.ts';
import { inTransaction } from '../infrastructure/postgres/database.ts';
import { lockLedger } from '../infrastructure/postgres/ledgers.ts';
import { copyTrack } from '../infrastructure/postgres/tracks.ts';
import { selectWriteContext } from '../infrastructure/postgres/writeContext.ts';
import { requireMember, type ClubCaller } from './callers.ts';
import { isCursorUnknown } from './cursors.ts';
import type { Services } from './ports.ts';
import { readPushItem } from './pushItems.ts';
import { Refusal } from './refusal.ts';
import { pilotsAffectedBy } from './standings.ts';

/** Decides a push's items one after another, each seeing what the earlier ones did. */
class Batch implements Changes {
  readonly rows = new RowSet();
  readonly receipts: NonNullable<Changes['receipts']> = [];
  readonly history: NonNullable<Changes['history']> = [];
  readonly revisions: Revision[] = [];

  constructor(
    private readonly context: WriteContext,
    private readonly statusByItemId: Map<string, 'applied' | 'superseded'>,
  ) {}

  get authorId(): string {
    return this.context.actor.id;
  }

  processItem(item: PushItem): PushResult {
    const { context } = this;
    // PostgreSQL returns UUIDs in lower case, while the result echoes the id as it was sent.
    const receiptId = item.id.toLowerCase();
    let status = this.statusByItemId.get(receiptId);
    if (!status) {
      const verdict = decideWrite(item, context);
      if (verdict.status === 'refused')
        return { id: item.id, status: 'refused', ...verdict.problems[0] };
      if (verdict.status === 'applied')
        verdict.revisions.forEach((revision) => this.apply(revision));
      else
        this.history.push({
          table: item.table,
          version: verdict.loser,
          outcome: 'lost',
          member_id: context.actor.id,
        });
      status = verdict.status;
      this.statusByItemId.set(receiptId, status);
      this.receipts.push({ item_id: item.id, status });
    }
    const row = context.rows.find(item.table, item.payload.id);
    return { id: item.id, status, row: row && seenBy(context.actor, item.table, row) };
  }

  private apply(revision: Revision): void {
    const { context } = this;
    const { table, before, after } = revision;
    if (before)
      this.history.push({
        table,
        version: before,
        outcome: 'replaced',
        member_id: context.actor.id,
      });
    context.rows.put(table, after);
    this.rows.put(table, after);
    this.revisions.push(revision);
    // A head who steps down is no head for the rest of the push.
    if (table === 'members' && after.id === context.actor.id) context.actor = after as Member;
  }
}

export async function push(
  { database }: Services,
  caller: ClubCaller,
  request: { items: unknown[]; cursor?: string },
): Promise<PushAnswer> {
  if (await isCursorUnknown(database, caller.ledger, request.cursor))
    throw new Refusal(
      'conflict',
      'unknown_cursor',
      'The cursor predates a database restore. Pull before pushing.',
    );

  const { member } = caller;
  const parsedItems = request.items.map(readPushItem);
  const items = parsedItems.filter((entry) => 'payload' in entry);

  return inTransaction(database, async (sql) => {
    const ledger = await lockLedger(sql, member.club_id);
    const { rows, receipts } = await selectWriteContext(sql, member, items);
    // Read again under the lock: the member may have been retired while this push waited for it.
    const actor = requireMember(rows.find('members', member.id), 'member');
    const batch = new Batch({ actor, now: Date.now(), rows }, receipts);
    const results = parsedItems.map((entry) =>
      'payload' in entry ? batch.processItem(entry) : entry,
    );

    if (batch.receipts.length > 0) {
      const affected = await pilotsAffectedBy(sql, member.club_id, batch.revisions);
      await commit(
        sql,
        { ...ledger, stale_pilots: [...new Set([...ledger.stale_pilots, ...affected])] },
        batch,
      );
    }
    for (const flight of batch.rows.all('flights')) {
      if (flight.merged_into && flight.track_path) await copyTrack(sql, flight, flight.merged_into);
    }
    return { results };
  });
}
