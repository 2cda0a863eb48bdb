import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, toIso } from '@yawstring/format';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Account } from '../../app/src/application/account.ts';
import { deleteAccount } from '../../app/src/application/files/deleteAccount.ts';
import { pilotShelf } from '../../app/src/application/records/shelves.ts';
import { adding, editing, removing } from '../../app/src/application/records/writes.ts';
import { signOut } from '../../app/src/application/signOut.ts';
import { fileRecording } from '../../app/src/application/tracks/fileRecording.ts';
import { ownerOf, Recorder } from '../../app/src/application/tracks/recorder.ts';
import { loadTrack } from '../../app/src/application/tracks/trackFiles.ts';
import {
  circuit,
  landingAt,
  simulate,
  standing,
  WINCH_LAUNCH,
} from '../../dev/gps/simulatedFlight.ts';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';
import { handFedGps } from '../support/handFedGps.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { memoryDevice } from '../support/memoryDevice.ts';

const TAKEOFF = NOW - 30 * MINUTE_MS;
const flown = (...legs) =>
  simulate([standing(60), ...legs, standing(60)], {
    lat: 52.4,
    lon: -1.3,
    alt_m: 130,
    time: TAKEOFF - MINUTE_MS,
  });
const readings = flown(...circuit(300));
const BOTH_TIMES = { takeoff: TAKEOFF, landing: TAKEOFF + 300_000 };

let club, device, account, space, owner, gps, recorder;
const recording = () => recorder.store.getState().recordings[owner];
const storedKeys = () => device.storage.keysUnder('recording/');

function restartApp() {
  gps = handFedGps();
  recorder = new Recorder(device, gps);
}

beforeEach(async () => {
  vi.useFakeTimers({ now: NOW });
  club = clubInMemory();
  const backend = new MemoryBackend(club);
  device = memoryDevice(backend.transport);
  account = new Account(device);
  await account.signIn(club.tom.email, 'any');
  await vi.advanceTimersByTimeAsync(10);
  backend.fault = 'offline';
  space = account.store.getState().space;
  owner = ownerOf(space);
  restartApp();
  await recorder.start(owner, { pilotId: club.tom.id });
});
afterEach(() => account.stop().then(() => vi.useRealTimers()));

test.each([62, 200, 370])(
  'killed after %i readings, it carries on and loses none',
  async (count) => {
    for (const reading of readings.slice(0, count)) await gps.feed([reading]);
    restartApp();
    await recorder.resume();
    await gps.feed(readings.slice(count));
    expect(recording().flights).toMatchObject([BOTH_TIMES]);
    expect(recorder.trackOf(owner, BOTH_TIMES)).toHaveLength(381);
  },
);

test('a reading rewrites little, however long the flight', async () => {
  const long = flown(...circuit(7200));
  await gps.feed(long.slice(0, -30));
  const write = vi.spyOn(device.storage, 'write');
  await gps.feed([long.at(-30)]);
  expect(JSON.stringify(write.mock.calls).length).toBeLessThan(10_000);
});

test('a burst of readings is stored in one write', async () => {
  const write = vi.spyOn(device.storage, 'write');
  await Promise.all(readings.map((reading) => gps.feed([reading])));
  expect(write).toHaveBeenCalledOnce();
  expect(recording().flights).toMatchObject([BOTH_TIMES]);
});

test('a full storage is reported, and what it missed is stored once there is room', async () => {
  const write = vi.spyOn(device.storage, 'write').mockRejectedValue(new Error('Full'));
  await gps.feed(readings.slice(0, 200));
  expect(recorder.store.getState().trouble).toBe('storage_full');
  write.mockRestore();
  await gps.feed(readings.slice(200));
  expect(recorder.store.getState().trouble).toBeUndefined();
  restartApp();
  await recorder.resume();
  expect(recording().flights).toMatchObject([BOTH_TIMES]);
});

test('a GPS that fails to start is reported and tried again', async () => {
  restartApp();
  vi.spyOn(gps, 'start').mockRejectedValueOnce(new Error('Location is off'));
  await recorder.resume();
  expect(recorder.store.getState().trouble).toBe('gps_failed');
  await recorder.resume();
  expect([gps.isOn(), recorder.store.getState().trouble]).toEqual([true, undefined]);
});

test('stopping without a flight leaves nothing behind', async () => {
  await gps.feed(readings.slice(0, 50));
  await recorder.stop(owner);
  expect([recording(), gps.isOn(), await storedKeys()]).toEqual([undefined, false, []]);
});

test('a forgotten recording stops by itself and keeps its flight', async () => {
  await gps.feed(readings);
  vi.setSystemTime(NOW + HOUR_MS + MINUTE_MS);
  await gps.feed([{ ...readings.at(-1), time: Date.now() }]);
  expect(gps.isOn()).toBe(false);
  expect(recording()).toMatchObject({ running: false, flights: [BOTH_TIMES] });
});

test('a discarded recording is erased, and Undo brings all of it back', async () => {
  await gps.feed(readings);
  const { undo } = await recorder.moveOn(owner, { pilotId: null });
  expect(await storedKeys()).toEqual([]);
  await undo();
  restartApp();
  await recorder.resume();
  expect(recording().flights).toMatchObject([BOTH_TIMES]);
});

test("the device's next user records without touching the flight of the last", async () => {
  await gps.feed(readings);
  await recorder.start('someone/else', { pilotId: null });
  await gps.feed(readings.slice(0, 9));
  expect(recorder.store.getState().recordings).toMatchObject({
    [owner]: { running: false, flights: [BOTH_TIMES] },
    'someone/else': { running: true, flights: [] },
  });
});

test('signing out stops GPS and keeps the recorded flight', async () => {
  await gps.feed(readings);
  await signOut(account, recorder);
  expect(gps.isOn()).toBe(false);
  expect(recording()).toMatchObject({ running: false, flights: [BOTH_TIMES] });
});

describe('deleting the account during a recording', () => {
  beforeEach(async () => {
    await gps.feed(readings.slice(0, 200));
    vi.spyOn(account.backend, 'call').mockResolvedValue({});
    await deleteAccount(account, { ...device, recorder }, []);
  });

  test('stops GPS', () => {
    expect(gps.isOn()).toBe(false);
  });

  test('leaves no position in storage, even if more readings arrive', async () => {
    await recorder.take(readings.slice(200));
    expect(await storedKeys()).toEqual([]);
  });
});

describe('a flight that a student saved before its launch', () => {
  const preset = toIso(TAKEOFF - 9 * MINUTE_MS);
  const shown = async () => (await space.records.read(pilotShelf(club.tom.id, 'flights')))[0];
  const file = (trace = []) => gps.feed(trace).then(() => fileRecording(space, recorder));
  beforeEach(async () => {
    const id = randomUUID();
    await space.save(
      adding('flights', { id, ...club.flightFields({ takeoff_at: preset, landing_at: null }) }),
    );
    await recorder.redirect(owner, { pilotId: club.tom.id, flightId: id, presetTakeoff: preset });
  });

  test('gets both times and one track, which can be shown offline', async () => {
    await Promise.all([file(readings), file()]);
    const flight = await shown();
    expect(flight).toMatchObject({ takeoff_at: toIso(TAKEOFF), duration_min: 5, source: 'gps' });
    expect(space.uploads.waiting()).toHaveLength(1);
    expect((await loadTrack(space, flight.id)).points).toHaveLength(381);
    expect([gps.isOn(), await storedKeys()]).toEqual([false, []]);
  });

  test('keeps a landing that someone entered, and still gets its takeoff and track', async () => {
    const landing_at = toIso(TAKEOFF + 6 * MINUTE_MS);
    await space.save(editing('flights', await shown(), { landing_at }));
    await file(readings.slice(0, 355));
    expect(await shown()).toMatchObject({
      takeoff_at: toIso(TAKEOFF),
      landing_at,
      source: 'manual',
    });
    expect(space.uploads.waiting()).toHaveLength(1);
  });

  test('takes the first of two circuits, and the second waits as a new entry', async () => {
    await file(flown(...circuit(300), standing(300), ...circuit(360)));
    expect((await shown()).duration_min).toBe(5);
    expect(recording().entry).toEqual({ pilotId: club.tom.id });
    expect(recording().flights).toMatchObject([{ takeoff: TAKEOFF + 600_000 }]);
  });

  test('is not landed by the drive to the launch point', async () => {
    const trace = flown(
      { seconds: 8, speed: 17 },
      { seconds: 22 },
      standing(10),
      standing(140),
      ...circuit(300),
    );
    await file(trace.slice(0, 200));
    expect((await shown()).landing_at).toBeNull();
    await file(trace.slice(200));
    expect(await shown()).toMatchObject({ takeoff_at: toIso(TAKEOFF + 180_000), duration_min: 5 });
  });

  test('is landed in a strange field only when that can no longer be a hover', async () => {
    const trace = flown(...WINCH_LAUNCH, { seconds: 512 }, ...landingAt(250), standing(300));
    await file(trace.slice(0, 800));
    expect((await shown()).landing_at).toBeNull();
    await file(trace.slice(800));
    expect((await shown()).duration_min).toBe(10);
  });

  test('is not landed by readings that resume on the ground after a gap', async () => {
    const afterGap = flown().map((reading) => ({
      ...reading,
      time: reading.time + 20 * MINUTE_MS,
    }));
    await file([...readings.slice(0, 140), ...afterGap]);
    expect(recording().flights).toMatchObject([{ isLandingMissed: true }]);
    expect((await shown()).landing_at).toBeNull();
  });

  test('hands the recording back when it is deleted', async () => {
    await space.save(removing('flights', await shown()));
    await file(readings);
    expect(recording().entry).toEqual({ pilotId: club.tom.id });
  });
});
