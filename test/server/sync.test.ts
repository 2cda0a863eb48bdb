import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { daysAgo, edit, makeClub, minutesAgo, remove, upsert } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, club, head, ruth, peter, tom;
beforeAll(async () => void (site = await startTestSite()));
beforeEach(async () => void ({ head, ruth, peter, tom } = club = await makeClub(site)));
afterAll(() => site.close());

const outcomes = async (user, ...items) =>
  (await user.push(...items)).map(({ status, code }) => code ?? status);
const live = async (user, table) => (await user.rows(table)).filter(({ deleted }) => !deleted);
const historyOf = ({ payload }) =>
  site.sql(
    `select outcome, version->>'remarks' as remarks from history where row_id = $1 order by id`,
    [payload.id],
  );

test('a morning flight pushed in the evening is still pulled', async () => {
  const { cursor } = await peter.pull();
  await ruth.write([club.flight({ takeoff_at: minutesAgo(600), updated_at: minutesAgo(590) })]);
  const later = await peter.pull(cursor);
  expect(later.tables.flights).toMatchObject([{ duration_min: 5, logged_by: ruth.member.id }]);
  expect((await peter.pull(later.cursor)).tables.flights).toEqual([]);
});

test('a reader who pulls while several write misses nothing', async () => {
  let writing = true;
  const writers = Promise.all(
    [head, ruth, peter].map(async (user) => {
      for (let round = 0; round < 15; round++) await user.write([club.flight(), club.flight()]);
    }),
  ).finally(() => (writing = false));
  const seen = [];
  for (let cursor = '', again = true; again;) {
    again = writing;
    const page = await tom.pull(cursor);
    seen.push(...page.tables.flights.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writers;
  expect([seen.length, new Set(seen).size]).toEqual([90, 90]);
});

test('a long pull comes in pages that lose nothing', async () => {
  await ruth.write(Array.from({ length: 2_100 }, () => club.flight()));
  expect(await tom.pull('', 'flights')).toMatchObject({ more: true, total: 2_100 });
  expect(await tom.rows('flights')).toHaveLength(2_100);
});

test('the latest edit wins, and both other versions stay in the history', async () => {
  const flight = club.flight({ remarks: 'first', updated_at: minutesAgo(20) });
  await ruth.write([flight, edit(flight, { remarks: 'latest' })]);
  const [result] = await ruth.push(edit(flight, { remarks: 'stale', updated_at: minutesAgo(10) }));
  expect(result).toMatchObject({
    status: 'superseded',
    row: { remarks: 'latest', landing_at: flight.payload.landing_at },
  });
  expect(await historyOf(flight)).toEqual([
    { outcome: 'replaced', remarks: 'first' },
    { outcome: 'lost', remarks: 'stale' },
  ]);
});

test("two colleagues pinning a comment do not make its author's offline edit lose", async () => {
  const flight = club.flight();
  const comment = club.comment(flight, 'First', { updated_at: minutesAgo(20) });
  await ruth.write([flight, comment]);
  for (const colleague of [peter, head]) await colleague.write([edit(comment, { pinned: true })]);
  await ruth.write([edit(comment, { text: 'Corrected', updated_at: minutesAgo(10) })]);
  expect(await tom.rows('comments')).toMatchObject([{ text: 'Corrected', pinned: true }]);
});

test('a head who retires has no say in the rest of that push', async () => {
  const items = [
    upsert('members', { id: ruth.member.id, roles: ['head'] }),
    upsert('members', { id: head.member.id, active: false }),
    upsert('members', { id: tom.member.id, active: false }),
  ];
  expect(await outcomes(head, ...items)).toEqual(['applied', 'applied', 'forbidden']);
});

test('a stamp from the future does not lock a record', async () => {
  const flight = club.flight({ updated_at: daysAgo(-365) });
  await ruth.write([flight]);
  expect(await outcomes(ruth, edit(flight, { remarks: 'Now' }))).toEqual(['applied']);
});

test('each item gets its own answer, and a bad one blocks only what depends on it', async () => {
  const bad = club.flight({ pilot_id: ruth.member.id });
  const items = [
    club.flight(),
    bad,
    club.comment(bad, 'Orphan'),
    null,
    { ...club.flight(), table: 'users' },
    club.flight({ landing_at: '2026-02-30T10:00:00Z' }),
    club.flight(),
  ];
  expect(await outcomes(head, ...items)).toEqual([
    'applied',
    'same_person',
    'unknown_flight',
    'malformed',
    'malformed',
    'malformed',
    'applied',
  ]);
});

test('a replayed item is applied once, also when both copies arrive together', async () => {
  const flight = club.flight({ updated_at: daysAgo(-1) });
  await Promise.all([ruth.write([flight, flight]), ruth.write([flight])]);
  await ruth.write([edit(flight, { launch: 'aerotow' })]);
  await ruth.write([flight]);
  expect(await ruth.rows('flights')).toMatchObject([{ launch: 'aerotow' }]);
  expect(await historyOf(flight)).toHaveLength(1);
});

test('times with an offset are stored in UTC, and the fields that the server owns are its own', async () => {
  const [{ row }] = await ruth.push(
    club.flight({
      takeoff_at: '2026-05-16T12:00:00+02:00',
      minutes: 5.5,
      duration_min: 600,
      track_path: '/x',
      logged_by: peter.member.id,
    }),
  );
  expect(row).toMatchObject({
    takeoff_at: '2026-05-16T10:00:00.000Z',
    duration_min: 6,
    track_path: null,
    logged_by: ruth.member.id,
  });
  expect(await ruth.rows('flights')).toEqual([row]);
});

test('badges are awarded, and taken back with the flight that earned them', async () => {
  const flight = club.flight();
  await ruth.write([
    flight,
    ...club.syllabus
      .filter(({ phase }) => phase === 1)
      .map(({ code }) => club.grade(flight, code, 'S')),
  ]);
  expect(await live(tom, 'badges')).toMatchObject([
    { kind: 'level_2', earned_at: flight.payload.takeoff_at },
  ]);
  await ruth.write([remove('flights', flight.payload.id)]);
  expect(await live(tom, 'badges')).toEqual([]);
});

test('merging two entries moves grades and comments, late ones too', async () => {
  const [kept, double] = [club.flight(), club.flight()];
  await ruth.write([kept, double, club.grade(double, 'A1', 'S')]);
  await ruth.write([edit(double, { merged_into: kept.payload.id })]);
  await peter.write([club.comment(double, 'Late')]);
  expect(await outcomes(head, edit(kept, { merged_into: double.payload.id }))).toEqual([
    'superseded',
  ]);
  expect(await live(tom, 'flights')).toMatchObject([{ id: kept.payload.id }]);
  for (const table of ['grades', 'comments'])
    expect(await tom.rows(table)).toMatchObject([{ flight_id: kept.payload.id }]);
});

test('merging two members moves the record, the attendance and the account', async () => {
  const byName = upsert('members', { display_name: 'T. Okafor' });
  const { id } = byName.payload;
  const flight = club.flight();
  await head.write([byName, club.day(), flight, club.grade(flight, 'A1', 'S')]);
  await head.write([upsert('members', { id: tom.member.id, merged_into: id })]);
  await ruth.write([club.flight()]);
  expect(await tom.rows('flights')).toMatchObject([{ pilot_id: id }, { pilot_id: id }]);
  expect(await tom.rows('grades')).toMatchObject([{ student_id: id }]);
  expect(await tom.rows('flight_days')).toMatchObject([{ student_ids: [id] }]);
});

test('a day does not close over a flight in the air, and one that arrives late reopens the debrief', async () => {
  const day = club.day();
  const onDay = (fields) => club.flight({ day_id: day.payload.id, ...fields });
  const open = onDay({ landing_at: null });
  await head.write([day, open]);
  expect(await head.push(edit(day, { state: 'closed' }))).toMatchObject([
    { code: 'open_flight', message: expect.stringContaining('Tom Okafor in D-1234') },
  ]);

  await head.write([edit(open, { landing_at: minutesAgo(1) }), edit(day, { state: 'closed' })]);
  await ruth.write([onDay({})]);
  expect(await head.rows('flight_days')).toMatchObject([{ state: 'closed' }]);
  await ruth.write([onDay({ landing_at: null })]);
  expect(await head.rows('flight_days')).toMatchObject([{ state: 'debrief' }]);
});

test('the traffic light pages through every active student', async () => {
  const ids = Array.from({ length: 230 }, () => randomUUID());
  await head.write([
    ...ids.map((id, index) =>
      upsert('members', { id, display_name: `Student ${index}`, active: index > 0 }),
    ),
    club.flight({ takeoff_at: daysAgo(22) }),
  ]);
  const students = [];
  for (let page = { cursor: '', more: true }; page.more; students.push(...page.students))
    page = await ruth.call('GET', `${ruth.clubPath}/traffic-light?cursor=${page.cursor}`);
  expect(new Set(students.map(({ student_id }) => student_id)).size).toBe(230);
  expect(students.find(({ student_id }) => student_id === tom.member.id)).toMatchObject({
    colour: 'red',
    reasons: ['no flight 22 days'],
    days_since_flight: 22,
    level: 1,
  });
});
