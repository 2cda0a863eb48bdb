import { TABLES } from '@yawstring/contract';
import { REFERENCES } from '@yawstring/domain';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { pagesOf } from '../support/pdf.ts';
import { edit, minutesAgo, remove, upsert } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';
import { CALLERS, EVERY_ROUTE, EVERY_TABLE, send, setScene } from './everyRoute.ts';

let site, scene;
beforeAll(async () => {
  site = await startTestSite({ transcribe: async () => 'Well flown.' });
  scene = await setScene(site);
});
afterAll(() => site.close());

const named = (values) => Object.fromEntries(CALLERS.map((name, index) => [name, values[index]]));

async function inTurn(callers, work) {
  const results = [];
  for (const caller of callers) results.push(await work(caller));
  return results;
}

/** The names of the callers for whom the attempt succeeds. */
async function whoCan(attempt) {
  const results = await inTurn(scene.callers, attempt);
  return CALLERS.filter((_, index) => results[index]);
}

async function isApplied(caller, item) {
  const { bytes } = await send(scene, caller, 'POST /clubs/{clubId}/push', {
    json: { items: [item] },
  });
  return JSON.parse(bytes).results?.[0].status === 'applied';
}

describe('routes', () => {
  test('each one in the OpenAPI description has a row', async () => {
    const { paths } = await scene.tom.call('GET', '/openapi.json');
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(EVERY_ROUTE.map(([route]) => route).sort()).toEqual(described.sort());
    expect(
      paths['/clubs/join'].post.requestBody.content['application/json'].schema.required,
    ).toEqual(['code', 'display_name']);
  });

  const CHANGES_ACCOUNTS =
    /^(POST \/(auth\/sign-out|clubs|clubs\/join)|PUT \/me\/password|DELETE \/me)$/;

  test.for(EVERY_ROUTE)('%s', async ([route, statuses, makeRequest]) => {
    const own = CHANGES_ACCOUNTS.test(route) ? await setScene(site) : scene;
    const answers = await inTurn(own.callers, async (caller) =>
      send(own, caller, route, await makeRequest?.(own)),
    );
    expect(named(answers.map(({ status }) => status))).toEqual(named(statuses));
  });
});

const from = (least) => CALLERS.slice(CALLERS.indexOf(least));
const [MEMBERS, STUDENT_UP, INSTRUCTORS, HEAD] = ['no role', 'student', 'instructor', 'head'].map(
  from,
);
const EXPERIENCE = {
  dual_launches: 12,
  dual_min: 987_654,
  solo_launches: 0,
  solo_min: 0,
  last_flight_on: null,
};

describe('tables', () => {
  /** Who reads, adds and deletes the student's rows; the deleted row is one that the head added. */
  const RIGHTS = {
    clubs: [MEMBERS, HEAD, []],
    members: [MEMBERS, INSTRUCTORS, HEAD],
    aircraft: [MEMBERS, HEAD, HEAD],
    exercises: [MEMBERS, HEAD, HEAD],
    flight_days: [MEMBERS, HEAD, HEAD],
    flights: [MEMBERS, STUDENT_UP, STUDENT_UP],
    grades: [STUDENT_UP, INSTRUCTORS, HEAD],
    comments: [STUDENT_UP, INSTRUCTORS, HEAD],
    badges: [STUDENT_UP, [], []],
  };

  // Ten launches earn a badge.
  beforeAll(() =>
    scene.head.write([
      upsert('members', { id: scene.tom.member.id, earlier_experience: EXPERIENCE }),
    ]),
  );

  test.each(TABLES)('%s', async (table) => {
    const adders = await whoCan((caller) => isApplied(caller, EVERY_TABLE[table](scene)));
    const deleters = await whoCan(async (caller) => {
      await scene.head.push(EVERY_TABLE[table](scene));
      return isApplied(caller, remove(table, (await scene.head.rows(table)).at(-1).id));
    });
    const readers = await whoCan(async (caller) => {
      const { bytes } = await send(scene, caller, 'GET /clubs/{clubId}/pull');
      return JSON.parse(bytes).tables?.[table].length;
    });
    expect([readers, adders, deleters]).toEqual(RIGHTS[table]);
  });
});

describe('forgeries', () => {
  const WRITABLE = TABLES.filter((table) => table !== 'badges');
  let other;
  beforeAll(async () => {
    other = await setScene(site);
    await other.head.write(WRITABLE.map((table) => EVERY_TABLE[table](other)));
  });
  const foreignId = async (table) => (await other.head.rows(table))[0].id;

  test('the author is whoever holds the token', async () => {
    const { ruth, head, flown, outsider } = scene;
    const results = await ruth.push(
      scene.flight({ logged_by: head.member.id }),
      scene.grade(flown, 'A2', 'M', { instructor_id: head.member.id }),
      scene.comment(flown, 'Forged', { author_id: head.member.id }),
      upsert('members', { display_name: 'Friend', user_id: outsider.member.user_id }),
    );
    expect(results.map(({ row }) => row)).toMatchObject([
      { logged_by: ruth.member.id },
      { instructor_id: ruth.member.id },
      { author_id: ruth.member.id },
      { user_id: null },
    ]);
  });

  test('only the head changes roles, their own included', async () => {
    const ownChange = (fields) => (caller) =>
      isApplied(caller, upsert('members', { id: caller.member?.id, ...fields }));
    expect(await whoCan(ownChange({ roles: ['head'], active: true }))).toEqual(HEAD);
    expect(await whoCan(ownChange({ merged_into: scene.head.member.id }))).toEqual([]);
    expect(
      await whoCan((caller) =>
        isApplied(caller, upsert('members', { display_name: 'Puppet', roles: ['head'] })),
      ),
    ).toEqual(HEAD);
  });

  test.each(WRITABLE)("%s: no write reaches or refers to another club's rows", async (table) => {
    const withFields = (fields) =>
      upsert(table, { ...EVERY_TABLE[table](scene).payload, ...fields });
    const before = await other.head.pull();
    const id = await foreignId(table);
    expect(
      await scene.head.push(withFields({ club_id: other.id }), remove(table, id)),
    ).toMatchObject([{ code: 'wrong_club' }, { code: 'not_found' }]);

    for (const [field, target] of Object.entries(REFERENCES[table])) {
      const foreign = await foreignId(target);
      const [result] = await scene.head.push(
        withFields({ [field]: field.endsWith('_ids') ? [foreign] : foreign }),
      );
      expect(JSON.stringify(result), field).not.toContain(foreign);
    }
    expect(await other.head.pull()).toEqual(before);
  });

  test("a new row with the id of another club's row leaves that one alone", async () => {
    const before = await other.head.pull();
    for (const table of WRITABLE) {
      const item = upsert(table, {
        ...EVERY_TABLE[table](scene).payload,
        id: await foreignId(table),
      });
      expect(JSON.stringify(await scene.head.push(item))).not.toContain(other.id);
    }
    expect(await other.head.pull()).toEqual(before);
  });

  test("a head can neither invite to nor export another club's member", async () => {
    const memberId = other.tom.member.id;
    const routes = EVERY_ROUTE.map(([route]) => route).filter((route) =>
      route.includes('{memberId}'),
    );
    for (const route of routes)
      expect((await send(scene, scene.head, route, { params: { memberId } })).status, route).toBe(
        404,
      );
    const byName = (await other.head.rows('members')).find(({ user_id }) => !user_id);
    const json = { role: null, member_id: byName.id };
    expect((await send(scene, scene.head, 'POST /clubs/{clubId}/invites', { json })).status).toBe(
      400,
    );
  });
});

test('private fields reach only their readers, in pulls, push answers and exports', async () => {
  const own = await setScene(site);
  const { head, ruth, tom, flown } = own;
  const written = [
    own.day({ debrief: 'Debrief words' }),
    own.comment(flown, 'Comment words', { raw_transcript: 'Transcript words' }),
    upsert('members', { id: tom.member.id, earlier_experience: EXPERIENCE }),
    upsert('clubs', { id: own.id, import_answers: { 'person:x': 'Import words' } }),
  ];
  await head.write(written);
  await ruth.write([own.comment(flown, 'Hers', { raw_transcript: 'Her own dictation' })]);

  const seen = await inTurn(own.callers, async (caller) => {
    // A replayed item, an edit that changes nothing and one that loses are each answered with the row.
    const items = written.flatMap((item) => [
      item,
      edit(item, {}),
      edit(item, { updated_at: minutesAgo(9) }),
    ]);
    let text = String(
      (await send(own, caller, 'POST /clubs/{clubId}/push', { json: { items } })).bytes,
    );
    for (const [route] of EVERY_ROUTE.filter(([name]) => name.startsWith('GET'))) {
      const { status, bytes } = await send(own, caller, route);
      if (status === 200 && route.endsWith('.zip'))
        text += Buffer.concat(Object.values(unzipSync(bytes)));
      else text += status === 200 && route.endsWith('.pdf') ? await pagesOf(bytes) : bytes;
    }
    return text;
  });
  const readersOf = (words) => CALLERS.filter((_, index) => seen[index].includes(words));

  expect(readersOf('Debrief words')).toEqual(INSTRUCTORS);
  expect(readersOf('Comment words')).toEqual(STUDENT_UP);
  expect(readersOf('"dual_min":987654')).toEqual(STUDENT_UP);
  expect(readersOf('Transcript words')).toEqual(HEAD);
  expect(readersOf('Her own dictation')).toEqual(INSTRUCTORS);
  expect(readersOf('Import words')).toEqual(HEAD);
  expect(readersOf(tom.email)).toEqual(['student', 'head']);
  expect(readersOf(ruth.email)).toEqual(INSTRUCTORS);
});
