import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Account } from '../../app/src/application/account.ts';
import { pilotShelf } from '../../app/src/application/records/shelves.ts';
import { adding } from '../../app/src/application/records/writes.ts';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { memoryDevice } from '../support/memoryDevice.ts';

// One device that serves several users, tabs or clubs.

let club, backend, device, account;

const wait = (milliseconds = 10) => vi.advanceTimersByTimeAsync(milliseconds);
const space = (of = account) => of.store.getState().space;
const newFlight = (fields?) =>
  adding('flights', { id: randomUUID(), ...club.flightFields(fields) });
const cachedKeys = () => device.storage.keysUnder('cache/');

async function started() {
  const another = new Account(device);
  await another.start();
  await wait();
  return another;
}

/** Holds back the answer to the next request to this route, until the result is called. */
function holdNext(route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  device.transport = async (request) => {
    const answer = await backend.transport(request);
    if (!request.path.endsWith(route)) return answer;
    device.transport = backend.transport;
    return released.then(() => answer);
  };
  return release;
}

beforeEach(async () => {
  vi.useFakeTimers({ now: NOW });
  club = clubInMemory();
  club.flight();
  backend = new MemoryBackend(club);
  device = memoryDevice(backend.transport);
  account = await started();
  await account.signIn(club.ruth.email, 'any');
  await wait();
});
afterEach(() => void vi.useRealTimers());

test("a slow push does not go on under the next user's name", async () => {
  const release = holdNext('/push');
  await space().save(...Array.from({ length: 501 }, () => newFlight()));
  await wait();
  await account.signOut();
  await account.signIn(club.peter.email, 'any');
  release();
  await wait();
  expect(club.rows.all('flights').filter(({ logged_by }) => logged_by === club.peter.id)).toEqual(
    [],
  );

  await account.signOut();
  await account.signIn(club.ruth.email, 'any');
  await wait();
  expect(club.rows.all('flights')).toHaveLength(502);
});

test('a sign-out that was cut short is finished at the next start', async () => {
  await account.stop();
  await device.tokenVault.clear();
  await started();
  expect(await cachedKeys()).toEqual([]);
});

test('a tab that is pulling while another signs out leaves no partial copy', async () => {
  const unaware = await started();
  await account.stop();
  club.flight();
  const release = holdNext('/pull');
  const pass = space(unaware).sync.pass();
  await wait();
  await account.signOut();
  release();
  await pass;
  await unaware.stop();

  await account.signIn(club.ruth.email, 'any');
  await wait();
  expect(await space().records.read(pilotShelf(club.tom.id, 'flights'))).toHaveLength(2);
});

test("a tab's 401 for an old token does not sign the next user out", async () => {
  const unaware = await started();
  await account.signOut();
  await account.signIn(club.peter.email, 'any');
  await account.stop();
  backend.fault = 401;
  await space(unaware).sync.pass();
  await wait();
  expect(await device.tokenVault.read()).toBe(club.peter.email);
});

test.each([false, true])(
  'a flight logged offline reaches its club while another is open (restarted: %s)',
  async (restarts) => {
    const otherId = randomUUID();
    device.transport = async (request) => {
      const answer = await backend.transport(request);
      answer.body.memberships?.push({ club: { ...club.club, id: otherId }, member: club.ruth });
      return answer;
    };
    await account.refreshProfile();
    backend.fault = 'offline';
    await space().save(newFlight());
    await account.switchClub(otherId);
    if (restarts) account = await account.stop().then(started);

    [backend.fault, backend.requests] = [undefined, []];
    device.wake();
    await wait();
    expect(backend.requests.filter(({ json }) => json)).toMatchObject([
      { path: `/clubs/${club.club.id}/push` },
    ]);
    expect([space().clubId, club.rows.all('flights').length]).toEqual([otherId, 2]);

    backend.requests = [];
    await wait(20_000);
    expect(backend.requests.filter(({ path }) => !path.includes(otherId))).toEqual([]);
  },
);
