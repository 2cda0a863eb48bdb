import { randomUUID } from 'node:crypto';
import { gradeIdFor } from '@yawstring/domain';
import { DAY_MS, MINUTE_MS, toIso, toMillis } from '@yawstring/format';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Account } from '../../app/src/application/account.ts';
import { instructorShelves, pilotShelf } from '../../app/src/application/records/shelves.ts';
import { adding, editing, removing } from '../../app/src/application/records/writes.ts';
import { restoreFlightOf, restoreRow, sendAgain } from '../../app/src/application/sync/repair.ts';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { memoryDevice } from '../support/memoryDevice.ts';

let club, backend, device, account;

const wait = (milliseconds = 10) => vi.advanceTimersByTimeAsync(milliseconds);
const space = () => account.store.getState().space;
const log = (fields = {}) =>
  space().save(adding('flights', { id: randomUUID(), ...club.flightFields(fields) }));
const shownFlights = () => space().records.read(pilotShelf(club.tom.id, 'flights'));
const signIn = () => account.signIn(club.ruth.email, 'any').then(() => wait());

async function restart() {
  await account?.stop();
  account = new Account(device);
  await account.start();
}

function reconnect() {
  backend.fault = undefined;
  device.wake();
  return wait();
}

beforeEach(async () => {
  vi.useFakeTimers({ now: NOW });
  club = clubInMemory();
  backend = new MemoryBackend(club);
  device = memoryDevice(backend.transport);
  await restart();
  await signIn();
});
afterEach(() => account.stop().then(() => vi.useRealTimers()));

test('a save is confirmed and shown while the server is still thinking', async () => {
  backend.delayMs = 20_000;
  expect(await log()).toMatchObject({ saved: true });
  await wait();
  expect(await shownFlights()).toHaveLength(1);
  expect(space().records.summaries()(club.tom.id).last_takeoff_at).not.toBeNull();
  expect(club.rows.all('flights')).toEqual([]);
});

test.each(['offline', 'hotspot', 500, 429])(
  '%s: tries again after 5 s, 30 s and then every 2 minutes',
  async (fault) => {
    backend.fault = fault;
    await log();
    const triedAt = [];
    for (let second = 0; second < 300; second++) {
      backend.requests = [];
      await wait(second === 0 ? 10 : 1000);
      if (backend.requests.length > 0) triedAt.push(second);
    }
    expect(triedAt).toEqual([0, 5, 35, 155, 275]);
    expect(space().outbox.waiting).toMatchObject([{ attempts: 5 }]);
    await reconnect();
    expect([space().outbox.waiting.length, club.rows.all('flights').length]).toEqual([0, 1]);
  },
);

test('the second of three writes is refused: it is kept with its reason, and the third syncs', async () => {
  backend.fault = 'offline';
  for (const pilot of [club.tom, club.mara, club.tom]) await log({ pilot_id: pilot.id });
  club.seed('members', { id: club.mara.id, active: false });
  await reconnect();
  await restart();
  expect(club.rows.all('flights')).toHaveLength(2);
  expect(space().outbox.waiting).toEqual([]);
  expect(space().outbox.parked).toMatchObject([
    {
      problem: {
        message: 'Mara Lind is not an active member. The training head can restore them.',
      },
    },
  ]);
});

test('a push whose answer is lost is sent again after a restart, and makes one flight', async () => {
  backend.fault = 'lost answer';
  await log();
  await wait();
  await restart();
  await reconnect();
  expect([
    club.rows.all('flights').length,
    (await shownFlights()).length,
    space().outbox.waiting.length,
  ]).toEqual([1, 1, 0]);
});

test('a 401 signs out and clears the records; the queue waits for its own user', async () => {
  backend.fault = 401;
  await log();
  await wait();
  expect(account.store.getState()).toMatchObject({
    profile: undefined,
    expiredEmail: club.ruth.email,
  });
  expect([...device.values.keys()].filter((key) => key.startsWith('cache/'))).toEqual([]);

  backend.fault = undefined;
  await account.signIn(club.peter.email, 'any');
  await wait();
  expect(club.rows.all('flights')).toEqual([]);
  await account.signOut();
  await signIn();
  expect(club.rows.all('flights')).toMatchObject([{ logged_by: club.ruth.id }]);
});

test("a stale phone's remark does not undo a landing", async () => {
  const seen = club.flight({ landing_at: null });
  await reconnect();
  club.seed('flights', { id: seen.id, landing_at: toIso(NOW) });
  await space().save(editing('flights', seen, { ...seen, remarks: 'Bumpy' }));
  await wait();
  expect(await shownFlights()).toMatchObject([{ remarks: 'Bumpy', duration_min: 60 }]);
});

test('an edit that lost is shown to its author, who can make it stand', async () => {
  const seen = club.flight();
  await reconnect();
  backend.fault = 'offline';
  await space().save(editing('flights', seen, { remarks: 'Mine' }));
  await wait(1000);
  club.seed('flights', { id: seen.id, remarks: 'Theirs', updated_at: toIso(Date.now()) });
  await reconnect();
  expect(await shownFlights()).toMatchObject([{ remarks: 'Theirs' }]);

  await sendAgain(space(), space().outbox.parked[0]);
  await wait();
  expect([club.rows.find('flights', seen.id).remarks, space().outbox.parked]).toEqual(['Mine', []]);
});

test('a wrong clock is corrected, and stays so offline after a restart', async () => {
  device.clockErrorMs = 90 * MINUTE_MS;
  await reconnect();
  backend.fault = 'offline';
  await restart();
  await log();
  expect(toMillis(space().outbox.waiting[0].payload.updated_at)).toBe(Date.now());
});

test("a flight that changes instructor leaves the first one's logbook", async () => {
  const { id } = club.flight();
  await reconnect();
  club.seed('flights', { id, instructor_id: club.peter.id });
  await reconnect();
  const logbooks = await Promise.all(
    [club.ruth, club.peter].map((each) => space().records.read(...instructorShelves(each.id))),
  );
  expect(logbooks.map((flights) => flights.length)).toEqual([0, 1]);
});

test("losing the instructor role drops other students' records from the device", async () => {
  club.seed('comments', { student_id: club.tom.id, text: 'Private words' });
  const holdsComment = () =>
    [...device.values.values()].some((text) => text.includes('Private words'));
  await reconnect();
  expect(holdsComment()).toBe(true);
  club.seed('members', { id: club.ruth.id, roles: [] });
  await reconnect();
  expect(holdsComment()).toBe(false);
});

test('with storage full of cache a save still fits, and one that cannot says so', async () => {
  backend.fault = 'offline';
  device.capacity = device.used();
  expect(await log()).toMatchObject({ saved: true });
  device.capacity = device.used();
  expect(await log()).toMatchObject({ saved: false, problems: [{ code: 'storage_full' }] });
  expect(await shownFlights()).toHaveLength(1);
});

test('adding, editing and deleting can each be undone', async () => {
  const flight = club.flight();
  await reconnect();
  for (const saving of [
    log,
    () => space().save(editing('flights', flight, { remarks: 'Oops' })),
    () => space().save(removing('flights', flight)),
  ]) {
    await space().save(...(await saving()).undo);
    await wait();
    expect(club.rows.all('flights').filter(({ deleted }) => !deleted)).toMatchObject([
      { id: flight.id, remarks: '' },
    ]);
  }
});

test('starting reads no history', async () => {
  club.grade(club.flight(), 'A1', 'U');
  await reconnect();
  const read = vi.spyOn(device.storage, 'read');
  await restart();
  expect(read.mock.calls.flat(2).filter((key) => /flights|grades|comments/.test(key))).toEqual([]);
  expect(Object.values(space().records.summaries()(club.tom.id).grades)).toEqual(['U']);
});

test('a signal too weak for a large push still empties the outbox', async () => {
  device.transport = (request) =>
    JSON.stringify(request).length > 60_000
      ? Promise.reject(new Error('Timed out'))
      : backend.transport(request);
  const flights = Array.from({ length: 300 }, () => ({ id: randomUUID(), ...club.flightFields() }));
  await space().save(...flights.map((flight) => adding('flights', flight)));
  await wait(20 * MINUTE_MS);
  expect([space().outbox.waiting.length, club.rows.all('flights').length]).toEqual([0, 300]);
});

test('the room kept for saves is set aside again once the storage has space', async () => {
  for (const round of [1, 2]) {
    device.capacity = device.used();
    expect(await log(), `round ${round}`).toMatchObject({ saved: true });
    device.capacity = Infinity;
    await wait();
  }
});

test('copies of sent writes are kept for two weeks', async () => {
  const copies = [];
  for (const days of [0, 13, 15]) {
    vi.setSystemTime(NOW + days * DAY_MS);
    await log();
    await wait();
    copies.push((await space().cache.namesAside('sent/')).length);
  }
  expect(copies).toEqual([1, 2, 2]);
});

test('a launch whose pull broke off does not hide the landing that follows it', async () => {
  device.transport = (request) =>
    request.json ? backend.transport(request) : Promise.reject(new Error('Timed out'));
  await log({ landing_at: null });
  await wait();
  device.transport = backend.transport;
  await space().save(editing('flights', (await shownFlights())[0], { landing_at: toIso(NOW) }));
  await wait();
  expect(await shownFlights()).toMatchObject([{ duration_min: 60 }]);
});

test('a pilot change that a comment blocked is sent once the comment is deleted', async () => {
  const flight = club.flight();
  await reconnect();
  backend.fault = 'offline';
  await space().save(editing('flights', flight, { pilot_id: club.mara.id }));
  const { id } = club.seed('comments', {
    flight_id: flight.id,
    student_id: club.tom.id,
    text: 'Good',
  });
  await reconnect();
  expect(space().outbox.parked).toMatchObject([{ problem: { code: 'commented' } }]);

  club.seed('comments', { id, deleted: true });
  await wait(MINUTE_MS);
  expect(club.rows.find('flights', flight.id).pilot_id).toBe(club.mara.id);
});

describe('an offline edit of a row that another device deleted', () => {
  /** Saves `writes` offline, deletes `row` on the server `deletionDelayMs` later, and reconnects. */
  async function editDeletedRow(table, row, writes, deletionDelayMs = 1000) {
    await reconnect();
    backend.fault = 'offline';
    await wait(2000);
    await space().save(...writes);
    club.seed(table, {
      id: row.id,
      deleted: true,
      updated_at: toIso(Date.now() + deletionDelayMs),
    });
    await wait(2000);
    await reconnect();
  }
  function createGradeWrite(flight) {
    const exercise_id = club.exercise('A1').id;
    return adding('grades', {
      id: gradeIdFor(flight, exercise_id),
      flight_id: flight.id,
      student_id: club.tom.id,
      exercise_id,
      grade: 'S',
    });
  }
  const getProblemCodes = () => space().outbox.parked.map(({ problem }) => problem.code);

  test.each([-1000, 1000])('can restore a row deleted %i ms after the edit', async (delayMs) => {
    const flight = club.flight();
    await editDeletedRow(
      'flights',
      flight,
      [editing('flights', flight, { remarks: 'Gusty' })],
      delayMs,
    );
    expect(getProblemCodes()).toEqual(['row_deleted']);

    await restoreRow(space(), space().outbox.parked[0]);
    await wait();
    expect(club.rows.find('flights', flight.id)).toMatchObject({
      deleted: false,
      remarks: 'Gusty',
    });
  });

  /** Only a head may restore a flight day. */
  async function editDeletedDay(deletionDelayMs?) {
    const day = club.seed('flight_days', { date: '2026-05-16', instructor_ids: [club.ruth.id] });
    const write = editing('flight_days', day, { student_ids: [club.tom.id] });
    await editDeletedRow('flight_days', day, [write], deletionDelayMs);
    return day;
  }
  async function restoreAsHead(table, { id }, fields = {}) {
    club.seed(table, { id, deleted: false, updated_at: toIso(Date.now()), ...fields });
    await wait(MINUTE_MS);
  }

  test('is not restorable by a member who lacks the permission', async () => {
    await editDeletedDay();
    expect(getProblemCodes()).toEqual(['row_not_restorable']);
  });

  test('leaves the outbox when another member restores the row with that edit', async () => {
    const day = await editDeletedDay(-1000);
    await restoreAsHead('flight_days', day);
    expect(space().outbox).toMatchObject({ parked: [], waiting: [] });
    expect(club.rows.find('flight_days', day.id).student_ids).toEqual([club.tom.id]);
  });

  test('can be sent again when another member restores the row without it', async () => {
    const day = await editDeletedDay(1000);
    await restoreAsHead('flight_days', day);
    expect(getProblemCodes()).toEqual(['row_restored']);

    await sendAgain(space(), space().outbox.parked[0]);
    await wait();
    expect(club.rows.find('flight_days', day.id).student_ids).toEqual([club.tom.id]);
  });

  test('stays parked when the row is created again with other values', async () => {
    await restoreAsHead('flight_days', await editDeletedDay(-1000), { student_ids: [] });
    expect(getProblemCodes()).toEqual(['row_restored']);
  });

  test('a grade that is still refused after its flight is restored gives the new reason', async () => {
    const flight = club.flight();
    await editDeletedRow('flights', flight, [createGradeWrite(flight)]);
    club.grade(flight, 'A1', 'U', { instructor_id: club.peter.id });
    await restoreAsHead('flights', flight);
    expect(getProblemCodes()).toEqual(['forbidden']);
  });

  test('a grade for a deleted flight is sent when another member restores the flight', async () => {
    const flight = club.flight();
    await editDeletedRow('flights', flight, [createGradeWrite(flight)]);
    expect(getProblemCodes()).toEqual(['flight_deleted']);

    await restoreAsHead('flights', flight);
    expect(club.rows.all('grades')).toMatchObject([{ flight_id: flight.id, grade: 'S' }]);
  });

  test('is released when the flight is restored through its grade', async () => {
    const flight = club.flight();
    await editDeletedRow('flights', flight, [
      editing('flights', flight, { remarks: 'Gusty' }),
      createGradeWrite(flight),
    ]);
    expect(getProblemCodes()).toEqual(['row_deleted', 'flight_deleted']);

    await restoreFlightOf(space(), space().outbox.parked[1]);
    await wait();
    expect(getProblemCodes()).toEqual([]);
  });
});
