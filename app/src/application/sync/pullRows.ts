import type { PullAnswer, Table, TrafficLightPage } from '@yawstring/contract';
import { instructs } from '@yawstring/domain';
import type { ClubSpace } from '../clubSpace.ts';
import type { Summaries } from '../records/cache.ts';
import { DIRECTORY_TABLES } from '../records/shelves.ts';
import { requeueSentWrites } from './sentWrites.ts';

/**
 * Each page touches nearly every pilot's shelves, so filing page by page would rewrite the club
 * once per page. Pages are gathered until they match what is already filed, within these bounds.
 */
const FEWEST_ROWS_TO_FILE = 25_000;
const MOST_ROWS_TO_FILE = 100_000;

const pullPage = (space: ClubSpace, since: string, table?: Table) =>
  space.call<PullAnswer>({ method: 'GET', path: '/pull', query: { since, table } });

export async function fetchSummaries(space: ClubSpace): Promise<void> {
  const summaries: Summaries = {};
  let page: TrafficLightPage | undefined;
  do {
    page = await space.call<TrafficLightPage>({
      method: 'GET',
      path: '/traffic-light',
      query: { cursor: page?.cursor },
    });
    for (const { student_id, summary } of page.students) summaries[student_id] = summary;
  } while (page.more);
  await space.cache.adoptSummaries(summaries);
}

async function pullTable(space: ClubSpace, table: Table, since = ''): Promise<PullAnswer[]> {
  const page = await pullPage(space, since, table);
  // `more` also holds while the server is working out badges, which these tables need not wait for.
  return page.more && page.tables[table]?.length
    ? [page, ...(await pullTable(space, table, page.cursor))]
    : [page];
}

/** Names, fleet, syllabus and lights come first, so that Students is usable before the history is in. */
async function startAfresh(space: ClubSpace): Promise<void> {
  await space.cache.reset();
  const pages = (
    await Promise.all(DIRECTORY_TABLES.map((table) => pullTable(space, table)))
  ).flat();
  const me = pages
    .flatMap((page) => page.tables.members ?? [])
    .find((member) => member.user_id === space.userId);
  if (me && instructs(me)) await fetchSummaries(space);
  // A role that changed between these pages matches no scope, so the next page starts again.
  const scope = [...new Set(pages.map((page) => page.scope))].join();
  await space.cache.absorb(
    pages.map((page) => page.tables),
    { cursor: '', scope, complete: false },
  );
}

/** Brings the cache up to date. `onProgress` hears the share done of a download from the start. */
export async function pullRows(
  space: ClubSpace,
  onProgress: (share: number) => void,
): Promise<void> {
  const { cache } = space;
  if (!cache.position) await startAfresh(space);
  if (!cache.position) return;

  const { scope, complete } = cache.position;
  let { cursor } = cache.position;
  let gathered: PullAnswer['tables'][] = [];
  let [pulled, filed, total] = [0, 0, 0];
  const file = async (atEnd: boolean) => {
    await cache.absorb(gathered, { cursor, scope, complete: complete || atEnd });
    [gathered, filed] = [[], pulled];
  };

  for (;;) {
    const page = await pullPage(space, cursor).catch(async (error: unknown) => {
      // What came before the signal dropped need not come again.
      if (gathered.length > 0) await file(false);
      throw error;
    });
    if (page.restart || page.scope !== scope) {
      if (page.restart) await requeueSentWrites(space);
      await startAfresh(space);
      return pullRows(space, onProgress);
    }
    if (complete && !page.more && page.cursor === cache.position.cursor) return;

    cursor = page.cursor;
    gathered.push(page.tables);
    pulled += Object.values(page.tables).reduce((sum, rows) => sum + rows.length, 0);
    total = page.total ?? total;
    if (total > 0) onProgress(Math.min(1, pulled / total));
    if (!page.more) return file(true);
    if (pulled - filed >= Math.min(MOST_ROWS_TO_FILE, Math.max(FEWEST_ROWS_TO_FILE, filed)))
      await file(false);
  }
}
