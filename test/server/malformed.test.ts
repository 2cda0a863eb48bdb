import { recordSchemas, TABLES } from '@yawstring/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestSite } from '../support/testSite.ts';
import { EVERY_ROUTE, EVERY_TABLE, send, setScene } from './everyRoute.ts';

const ODD_VALUES = [
  ...[null, true, -1, 0.5, 2 ** 31, 1e308, [], [[null]], {}, { '\0': '\0' }],
  ...['', ' ', 'a\0b', '\ud800', "'); --", '__proto__', 'x'.repeat(300)],
  ...['2026-02-30', '0000-01-01', '2026-02-30T10:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['1900-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'],
];
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const ODD_BODIES = [
  ...['', '{', 'null', '7', '\0', nested(8_000), new Uint8Array([0x22, 0xff, 0x22])].map(
    (text) => new Blob([text], { type: 'application/json' }),
  ),
  ...[
    'text/plain',
    'application/gzip',
    'application/octet-stream',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  ].map((type) => new Blob(['--x\r\n\0'], { type })),
];

let site, scene;
beforeAll(async () => {
  site = await startTestSite({ transcribe: async () => 'Well flown.' });
  scene = await setScene(site);
});
beforeEach(() => site.sql('delete from attempts'));
afterAll(() => site.close());

function* spoilt(route, sound = {}) {
  const params = Object.fromEntries([...route.matchAll(/{(\w+)}/g)].map(([, name]) => [name]));
  for (const [part, fields] of Object.entries({ ...sound, params })) {
    for (const field of Object.keys(fields)) {
      // One guard reads the club's id for all routes.
      if (field === 'clubId' && !route.endsWith('/pull')) continue;
      for (const value of ODD_VALUES)
        yield { ...sound, [part]: { ...sound[part], [field]: value } };
    }
  }
  yield { ...sound, query: { '\0': '\0', erase_clubs: '\0' } };
  if (!route.startsWith('GET')) for (const body of ODD_BODIES) yield { ...sound, body };
}

test.for(EVERY_ROUTE)('%s answers odd input with a reason', async ([route, , makeRequest]) => {
  const caller = route.endsWith('sign-out') ? scene.pilot : scene.head;
  for (const request of spoilt(route, await makeRequest?.(scene))) {
    const { status, bytes } = await send(scene, caller, route, request);
    const sent = `${JSON.stringify(request)} ${request.body?.type}`;
    expect(status, sent).toBeLessThan(500);
    if (status !== 200)
      expect(JSON.parse(bytes), sent).toMatchObject({
        code: expect.stringMatching(/^[a-z_]+$/),
        message: expect.any(String),
      });
  }
});

test.each(TABLES)('no odd value in any field of %s fails a push', async (table) => {
  for (const field of Object.keys(recordSchemas[table].shape)) {
    const items = ODD_VALUES.map((value) => {
      const item = EVERY_TABLE[table](scene);
      return { ...item, payload: { ...item.payload, [field]: value } };
    });
    // Of several edits of the one club in a push, only the last would reach the database.
    for (const batch of table === 'clubs' ? items.map((item) => [item]) : [items])
      expect(await scene.head.push(...batch), field).toHaveLength(batch.length);
  }
  for (const [route] of EVERY_ROUTE.filter(([name]) => /^GET.*(pull|light|stats|zip)$/.test(name)))
    expect((await send(scene, scene.head, route)).status, route).toBe(200);
});

test('deep nesting or an odd key in one item holds up no other', async () => {
  const item = (made, text) => JSON.stringify(made).replace('"HERE"', text);
  const items = [
    nested(25_000),
    item(scene.flight({ remarks: 'HERE' }), nested(25_000)),
    item(scene.flight({ remarks: 'HERE' }), '"", "__proto__": {"deleted": true}'),
  ];
  const body = new Blob([`{"items": [${items}]}`], { type: 'application/json' });
  const { bytes } = await send(scene, scene.head, 'POST /clubs/{clubId}/push', { body });
  const malformed = { code: 'malformed' };
  expect(JSON.parse(bytes).results).toMatchObject([
    malformed,
    malformed,
    { row: { deleted: false } },
  ]);
});
