import { isDeepStrictEqual } from 'node:util';
import { TABLES } from '@yawstring/contract';
import {
  compareText,
  groupBy,
  repointed,
  RowSet,
  seenBy,
  summarise,
  survivorOf,
  timelineOf,
} from '@yawstring/domain';
import { getClubDate } from '@yawstring/format';
import { expect } from 'vitest';
import { shelvesOf } from '../../app/src/application/records/shelves.ts';
import { selectTables } from '../../server/src/infrastructure/postgres/records.ts';

const byId = (rows) => rows.toSorted((a, b) => compareText(a.id, b.id));

/** What the database holds, read past the routes that the devices use. */
export async function readTruth(sql, clubId) {
  const everything = Object.fromEntries(TABLES.map((table) => [table, 'true']));
  const { rows: history } = await sql.query(
    'select row_id, outcome, version from history where club_id = $1 order by id',
    [clubId],
  );
  return {
    rows: new RowSet(await selectTables(sql, clubId, everything)),
    history: groupBy(history, ({ row_id }) => row_id),
  };
}

/** The device shows all that its user may see, holds nothing else, and has nothing left to send. */
export async function expectSameAsServer({ device, records, outbox, userId, clubId }, { rows }) {
  expect(outbox.waiting).toEqual([]);
  const me = rows.all('members').find(({ user_id }) => user_id === userId);
  const visible = (table) => rows.all(table).flatMap((row) => seenBy(me, table, row) ?? []);
  const wanted = groupBy(
    TABLES.flatMap((table) =>
      visible(table).flatMap((row) => shelvesOf(table, row).map((shelf) => ({ shelf, row }))),
    ),
    ({ shelf }) => shelf,
  );

  const prefix = `cache/${userId}/${clubId}/`;
  const keys = await device.storage.keysUnder('cache/');
  expect(keys.filter((key) => !key.startsWith(prefix))).toEqual([]);
  const stored = keys
    .map((key) => key.slice(prefix.length))
    .filter((name) => TABLES.some((table) => name.endsWith(`/${table}`)));
  for (const shelf of new Set([...wanted.keys(), ...stored])) {
    expect(byId(await records.read(shelf)), shelf).toEqual(
      byId((wanted.get(shelf) ?? []).map(({ row }) => row)),
    );
  }

  for (const { id } of rows.all('members')) {
    const flights = visible('flights').filter(({ pilot_id }) => pilot_id === id);
    const grades = visible('grades').filter(({ student_id }) => student_id === id);
    expect(records.summaries()(id)).toEqual(summarise(timelineOf({ flights, grades })));
  }
}

const AUTHOR_FIELDS = { flights: 'logged_by', comments: 'author_id' };

/** Says what became of a confirmed write, and fails if nothing did. */
export function fateOf({ id, table, op, payload, before, author_id }, parked, { rows, history }) {
  const afterMerges = (row) =>
    repointed(table, row, (target, ref) => survivorOf(ref, (next) => rows.find(target, next))?.id);
  const { updated_at, ...written } = op === 'delete' ? { deleted: true } : payload;
  if (!before && AUTHOR_FIELDS[table]) written[AUTHOR_FIELDS[table]] = author_id;
  // The server clears a `day_id` whose date is not the takeoff's.
  const [{ time_zone }] = rows.all('clubs');
  const day = rows.find('flight_days', written.day_id);
  const getExpectedFields = ({ takeoff_at }) =>
    day && day.date !== getClubDate(takeoff_at, time_zone) ? { ...written, day_id: null } : written;
  const holdsWrite = (version) =>
    Object.entries(afterMerges(getExpectedFields(version))).every(([field, value]) =>
      isDeepStrictEqual(afterMerges(version)[field], value),
    );
  const versions = (wanted) =>
    (history.get(payload.id) ?? []).flatMap(({ outcome, version }) =>
      outcome === wanted ? version : [],
    );

  const problem = parked.find((item) => item.id === id)?.problem;
  if (problem?.code === 'superseded') {
    // A merged row stays deleted, whatever the write says.
    const isKept = (version) => holdsWrite({ ...version, deleted: written.deleted });
    expect(versions('lost').some(isKept), JSON.stringify(payload)).toBe(true);
    return 'lost to a later edit';
  }
  if (problem) return 'refused';
  const stood = [...versions('replaced'), rows.find(table, payload.id) ?? {}];
  expect(stood.some(holdsWrite), JSON.stringify({ table, written, stood })).toBe(true);
  const stamps = stood.map((version) => version.updated_at);
  expect(stamps, 'an earlier edit replaced a later one').toEqual(stamps.toSorted());
  return 'applied';
}
