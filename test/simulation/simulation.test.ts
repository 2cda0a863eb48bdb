import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { databaseUrl } from '../../dev/postgres.ts';
import { startTestSite } from '../support/testSite.ts';
import { expectSameAsServer, fateOf, readTruth } from './guarantees.ts';
import { holdSyncLoops } from './phones.ts';
import { World } from './world.ts';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 8) }, (_, n) => FIRST_SEED + n);
const STEPS = 250;

let site, pool;
const fates = {};

beforeAll(async () => {
  site = await startTestSite();
  pool = new pg.Pool({ connectionString: databaseUrl(site.database) });
  site.sql = (text, values) => pool.query(text, values);
  // The seed decides when time passes and when a device syncs.
  vi.useFakeTimers({ toFake: ['Date'] });
  holdSyncLoops();
});
afterAll(async () => {
  vi.useRealTimers();
  if (process.env.SEEDS) console.info('Confirmed writes:', fates);
  await pool.end();
  await site.close();
});

test.each(SEEDS)('seed %i: every device converges and no confirmed save is lost', async (seed) => {
  vi.clearAllMocks();
  vi.setSystemTime('2026-05-16T08:00:00Z');
  await site.sql('delete from attempts');
  const world = new World(site, seed);
  await world.setUp();
  for (let step = 0; step < STEPS; step++) await world.step();
  await world.heal();

  // Each device is checked as the faults left it, and again once all the others have sent theirs.
  const parked = [];
  for (const round of ['first', 'last']) {
    for (const device of world.devices) {
      const present = device.tabs[0].store.getState().profile?.user.email;
      for (const user of device.users.toSorted((each) => (each.email === present ? -1 : 1))) {
        const spaces = await world.bringUpToDate(device, user);
        const truth = await readTruth(pool, world.club.id);
        for (const space of spaces) await expectSameAsServer(space, truth);
        if (round === 'last') parked.push(...spaces[0].outbox.parked);
      }
    }
  }

  const truth = await readTruth(pool, world.club.id);
  expect(world.confirmed.size).toBeGreaterThan(0);
  for (const item of world.confirmed.values()) {
    const fate = fateOf(item, parked, truth);
    fates[fate] = (fates[fate] ?? 0) + 1;
  }
});
