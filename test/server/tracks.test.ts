import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { toIso } from '@yawstring/format';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { edit, makeClub, newUser } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

let site, club;
beforeAll(async () => {
  site = await startTestSite();
  club = await makeClub(site);
});
afterAll(() => site.close());

const trackOfLength = (length, alt_m = 400) => ({
  points: Array.from({ length }, (_, second) => ({
    time: toIso(Date.UTC(2026, 4, 16, 6, 0, second)),
    lat: (52_412_345 + second) / 1e6,
    lon: -121.318765,
    alt_m,
  })),
});
const track = trackOfLength(3);

async function logged(fields = {}) {
  const item = club.flight(fields);
  await club.ruth.write([item]);
  return { item, id: item.payload.id, path: `/flights/${item.payload.id}/track` };
}
const putGzipped = (path, body) =>
  fetch(site.url + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${club.tom.token}`, 'content-type': 'application/gzip' },
    body,
  });

test('a track is stored, named in track_path, and harmless to resend', async () => {
  const { item, id, path } = await logged({ source: 'gps' });
  expect((await club.tom.request('GET', path)).body.code).toBe('no_track');
  expect(await club.tom.call('PUT', path, track)).toEqual({ track_path: path });
  const { cursor, tables } = await club.tom.pull('', 'flights');
  expect(tables.flights.find((each) => each.id === id)).toMatchObject({
    track_path: path,
    updated_at: item.payload.updated_at,
  });

  expect(await club.tom.call('PUT', path, track)).toEqual({ track_path: path });
  expect((await club.tom.pull(cursor, 'flights')).tables.flights ?? []).toEqual([]);
  expect(await club.peter.call('GET', path)).toEqual(track);
  const plain = await fetch(site.url + path, {
    headers: { authorization: `Bearer ${club.tom.token}`, 'accept-encoding': 'identity' },
  });
  expect([plain.headers.get('content-encoding'), await plain.json()]).toEqual([null, track]);
});

test('14 hours at one point a second fit, gzipped or not', async () => {
  const { path } = await logged();
  const longest = trackOfLength(14 * 3600 + 120, 10_234.5);
  expect((await putGzipped(path, gzipSync(JSON.stringify(longest)))).status).toBe(200);
  await club.tom.call('PUT', path, longest);
  expect(JSON.stringify(await club.tom.call('GET', path))).toBe(JSON.stringify(longest));
});

test('a bad or oversized track is refused, and the stored one stays', async () => {
  const { path } = await logged();
  await club.tom.call('PUT', path, track);
  const [point] = track.points;
  for (const [body, status, words] of [
    [{}, 400, '"points"'],
    [{ points: [] }, 400, 'needs a point'],
    [{ points: [{ ...point, lat: 91 }] }, 400, 'lat from -90 to 90'],
    [{ points: [{ ...point, time: '10:42' }] }, 400, 'ISO 8601'],
    [{ points: Array(60_001).fill({}) }, 413, 'at most 60000 points'],
  ])
    expect(await club.tom.request('PUT', path, body)).toMatchObject({
      status,
      body: { message: expect.stringContaining(words) },
    });
  expect((await putGzipped(path, 'not gzip')).status).toBe(400);
  expect((await putGzipped(path, gzipSync('null'))).status).toBe(400);
  expect((await putGzipped(path, gzipSync(' '.repeat(9 * 2 ** 20)))).status).toBe(413);
  expect(await club.tom.call('GET', path)).toEqual(track);
});

test("a track is closed to other students, and unknown outside the flight's club", async () => {
  const { path } = await logged({ pilot_id: club.ruth.member.id, instructor_id: null });
  await club.ruth.call('PUT', path, track);
  const answers = async (user, at = path) => [
    (await user.request('GET', at)).status,
    (await user.request('PUT', at, track)).status,
  ];
  const stranger = await newUser(site);
  expect(await answers(club.tom)).toEqual([403, 403]);
  expect(await answers(club.peter)).toEqual([200, 403]);
  expect(await answers(stranger)).toEqual([404, 404]);
  expect(await answers(club.head, `/flights/${randomUUID()}/track`)).toEqual([404, 404]);
  stranger.token = undefined;
  expect(await answers(stranger)).toEqual([401, 401]);
});

test('a late track for a merged flight goes to the survivor, unless that has its own', async () => {
  const [survivor, duplicate] = [await logged(), await logged()];
  await club.ruth.write([edit(duplicate.item, { merged_into: survivor.id })]);
  expect(await club.tom.call('PUT', duplicate.path, track)).toEqual({ track_path: survivor.path });
  await club.tom.call('PUT', duplicate.path, trackOfLength(5));
  expect(await club.tom.call('GET', survivor.path)).toEqual(track);
});
