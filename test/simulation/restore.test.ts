import { execFileSync } from 'node:child_process';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { databaseUrl, createDatabase, dropDatabase } from '../../dev/postgres.ts';
import { startLocalServer } from '../../dev/localServer.ts';
import { edit, makeClub, minutesAgo } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';
import { expectSameAsServer, readTruth } from './guarantees.ts';
import { transportInto } from './network.ts';
import { holdSyncLoops, phoneOf, saveOn, syncInTurn } from './phones.ts';

let site, club, ruth, peter, pullsFail;
beforeEach(async () => {
  holdSyncLoops();
  site = await startTestSite();
  club = await makeClub(site);
  const transport = (request) =>
    pullsFail && request.method === 'GET'
      ? Promise.reject(new Error())
      : transportInto(site.server)(request);
  [ruth, peter] = await Promise.all(
    [club.ruth, club.peter].map((user) => phoneOf(user, transport)),
  );
});
afterEach(() => site.server.close().then(site.close));

// The commands of docs/operations.md.
const backUp = () => execFileSync('pg_dump', ['--format=custom', databaseUrl(site.database)]);
async function restore(input) {
  await site.server.close();
  await dropDatabase(site.database);
  await createDatabase(site.database);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${databaseUrl(site.database)}`],
    { input },
  );
  Object.assign(site, await startLocalServer(site.database));
}

const truth = () =>
  readTruth({ query: async (...query) => ({ rows: await site.sql(...query) }) }, club.id);
const idsOf = async (table) => (await club.head.rows(table)).map(({ id }) => id).sort();

test('a backup holds every record, its history, the tracks and the sign-ins', async () => {
  const flight = club.flight();
  await saveOn(ruth, flight, club.grade(flight, 'A1', 'U'), club.grade(flight, 'A1', 'S'));
  await syncInTurn(ruth);
  const path = `/flights/${flight.payload.id}/track`;
  const points = [30, 29].map((minutes) => ({ time: minutesAgo(minutes), lat: 52.4, lon: -1.3 }));
  await club.ruth.call('PUT', path, { points });
  const before = await truth();
  const { cursor } = await club.ruth.pull();

  await restore(backUp());
  expect(await truth()).toEqual(before);
  expect((await club.tom.call('GET', path)).points).toHaveLength(2);
  expect(await club.ruth.pull(cursor)).not.toHaveProperty('restart');
});

test('phones that are ahead of the restored database give back what they sent, and converge', async () => {
  const [early, lost, fromNoPhone, later] = [50, 40, 30, 20].map((minutes) =>
    club.flight({ takeoff_at: minutesAgo(minutes) }),
  );
  await saveOn(ruth, early);
  await syncInTurn(ruth);
  const backup = backUp();
  await saveOn(ruth, lost);
  await club.head.write([fromNoPhone]);
  await syncInTurn(ruth, peter);
  const grade = club.grade(lost, 'A1', 'S');
  await saveOn(peter, grade);
  await syncInTurn(peter);

  await restore(backup);
  // This moves the club's stamp past both phones' cursors.
  await club.head.write([later]);
  // The grade comes back before its flight does.
  await syncInTurn(peter, peter, ruth, ruth, peter, peter, ruth);

  expect(await idsOf('flights')).toEqual(
    [early, lost, later].map(({ payload }) => payload.id).sort(),
  );
  expect(await idsOf('grades')).toEqual([grade.payload.id]);
  for (const phone of [ruth, peter]) {
    await expectSameAsServer(phone, await truth());
    expect(phone.outbox.parked).toEqual([]);
  }
});

test('a push that was answered just before the database was lost is sent again', async () => {
  const backup = backUp();
  const flight = club.flight();
  await saveOn(ruth, flight);
  pullsFail = true;
  await syncInTurn(ruth);
  pullsFail = false;

  await restore(backup);
  await syncInTurn(ruth, ruth);
  expect(await idsOf('flights')).toEqual([flight.payload.id]);
});

test("a write queued during the outage does not supersede the device's resent writes", async () => {
  const flight = club.flight({ landing_at: null });
  const { pilot_id } = flight.payload;
  const landing_at = minutesAgo(20);
  await saveOn(ruth, flight);
  await syncInTurn(ruth);
  const backup = backUp();
  await saveOn(ruth, edit(flight, { pilot_id, landing_at }));
  await syncInTurn(ruth);
  await saveOn(ruth, edit(flight, { pilot_id, remarks: 'Gusty' }));

  await restore(backup);
  await syncInTurn(ruth, ruth);
  expect(await club.head.rows('flights')).toMatchObject([{ landing_at, remarks: 'Gusty' }]);
});
