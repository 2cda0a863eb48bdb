import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { edit, makeClub, minutesAgo, remove, upsert } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, club, head, ruth, peter;
beforeAll(async () => void (site = await startTestSite()));
beforeEach(async () => void ({ head, ruth, peter } = club = await makeClub(site)));
afterAll(() => site.close());

const eventsOf = async ({ table, payload }, reader = head) =>
  (await reader.call('GET', `${reader.clubPath}/history/${table}/${payload.id}`)).events;

test("a graded flight's landing is corrected: the grades stay, and the old time is in the history", async () => {
  const flight = club.flight();
  const landing_at = minutesAgo(20);
  await ruth.write([flight, club.grade(flight, 'A1', 'S')]);
  await head.write([edit(flight, { landing_at })]);
  await ruth.push(edit(flight, { remarks: 'Stale', updated_at: minutesAgo(5) }));

  const first = { landing_at: flight.payload.landing_at };
  expect(await eventsOf(flight)).toMatchObject([
    {
      kind: 'lost',
      member_id: ruth.member.id,
      before: { remarks: '' },
      after: { remarks: 'Stale' },
    },
    { kind: 'changed', member_id: head.member.id, before: first, after: { landing_at } },
    { kind: 'added', member_id: ruth.member.id, after: first },
  ]);
  expect(await head.rows('grades')).toMatchObject([{ deleted: false }]);
  expect(await eventsOf(flight, (await makeClub(site)).head)).toEqual([]);
});

test('a missed flight is added after the day was closed, and both histories show it', async () => {
  const day = club.day();
  const [early, withClosing, missed, afterReopening] = [1, 2, 3, 4].map(() =>
    club.flight({ day_id: day.payload.id }),
  );
  await head.write([day, early]);
  await head.write([withClosing, edit(day, { state: 'closed' })]);
  await peter.write([missed]);
  await head.write([edit(day, { state: 'debrief' })]);
  await ruth.write([afterReopening]);
  await head.write([edit(day, { state: 'closed' })]);

  const late = {
    kind: 'added_after_close',
    member_id: peter.member.id,
    after: { id: missed.payload.id },
  };
  const changedTo = (state) => ({ kind: 'changed', after: { state } });
  expect(await eventsOf(missed)).toMatchObject([late]);
  expect(await eventsOf(day)).toMatchObject([
    changedTo('closed'),
    changedTo('debrief'),
    late,
    changedTo('closed'),
    { kind: 'added' },
  ]);
});

test("a retired member's rejoining is a separate event, attributed to that member", async () => {
  const retirement = upsert('members', { id: peter.member.id, active: false });
  await head.write([retirement]);
  await head.admit(peter, 'Peter Brandt', { role: 'student' });

  expect(await eventsOf(retirement)).toMatchObject([
    { kind: 'changed', member_id: peter.member.id, after: { active: true, roles: ['student'] } },
    { kind: 'changed', member_id: head.member.id, after: { active: false, roles: ['instructor'] } },
    { kind: 'added' },
  ]);
});

test('deleted flights come in pages, latest first, without merged entries', async () => {
  const [kept, double, ...gone] = Array.from({ length: 37 }, () => club.flight());
  await ruth.write([kept, double, ...gone, edit(double, { merged_into: kept.payload.id })]);
  await head.write(gone.map(({ payload }) => remove('flights', payload.id)));

  const page = (cursor) => head.call('GET', `${head.clubPath}/deleted-flights?cursor=${cursor}`);
  const first = await page('');
  const second = await page(first.cursor);
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.deletions, ...second.deletions]).toMatchObject(
    gone
      .toReversed()
      .map(({ payload }) => ({ member_id: head.member.id, flight: { id: payload.id } })),
  );
});
