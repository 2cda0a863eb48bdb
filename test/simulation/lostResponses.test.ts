import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { Account } from '../../app/src/application/account.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { memoryDevice } from '../support/memoryDevice.ts';
import { edit, makeClub, newUser, remove } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';
import { transportInto } from './network.ts';
import { holdSyncLoops, phoneOf, saveOn, syncInTurn } from './phones.ts';

let site, club;
beforeAll(async () => {
  holdSyncLoops();
  site = await startTestSite();
});
beforeEach(async () => {
  club = await makeClub(site);
});
afterAll(() => site.close());

/** The server handles the first request to `path`, but its response never arrives. */
function createLossyTransport(path) {
  let hasDropped = false;
  return async (request) => {
    const response = await transportInto(site.server)(request);
    if (hasDropped || request.path !== path) return response;
    hasDropped = true;
    throw new Error(`Dropped the response to ${path}`);
  };
}

async function signInNewUser(transport) {
  const user = await newUser(site);
  const account = new Account(memoryDevice(transport));
  await account.signIn(user.email, SAMPLE_PASSWORD);
  return { user, account };
}

test('retrying a join returns the membership that the first attempt made', async () => {
  const { account } = await signInNewUser(createLossyTransport('/clubs/join'));
  const { code } = await club.head.call('POST', `${club.head.clubPath}/invites`, {
    role: 'student',
  });
  const request = { code, display_name: 'Eve Adler' };
  await expect(account.joinClub(request)).rejects.toThrow();
  expect(await account.joinClub(request)).toMatchObject({ club: { id: club.id } });
});

test('retrying Create club makes no second club', async () => {
  const { user, account } = await signInNewUser(createLossyTransport('/clubs'));
  const request = { name: 'Ridge', airfield_icao: 'ZZZZ', lat: 50, lon: 9, display_name: 'Eve' };
  await expect(account.createClub(request)).rejects.toThrow();
  await account.createClub(request);
  expect((await user.call('GET', '/me')).memberships).toHaveLength(1);
});

test('a replayed edit is not parked when its row was deleted afterwards', async () => {
  const flight = club.flight();
  await club.ruth.write([flight]);
  const phone = await phoneOf(club.ruth, createLossyTransport(`${club.ruth.clubPath}/push`));
  await saveOn(phone, edit(flight, { pilot_id: flight.payload.pilot_id, remarks: 'Gusty' }));
  await syncInTurn(phone);
  await club.head.write([remove('flights', flight.payload.id)]);
  await syncInTurn(phone);
  expect(phone.outbox).toMatchObject({ waiting: [], parked: [] });
});
