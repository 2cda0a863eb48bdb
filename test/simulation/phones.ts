import { vi } from 'vitest';
import { Account } from '../../app/src/application/account.ts';
import { SyncLoop } from '../../app/src/application/sync/syncLoop.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { memoryDevice } from '../support/memoryDevice.ts';

/** Devices then sync only when the test runs a pass. */
export const holdSyncLoops = () => vi.spyOn(SyncLoop.prototype, 'start').mockReturnValue();

/** A phone that is signed in and up to date. */
export async function phoneOf(user, transport) {
  const account = new Account(memoryDevice(transport));
  await account.signIn(user.email, SAMPLE_PASSWORD);
  const { space } = account.store.getState();
  await space.sync.pass();
  return space;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync.pass();
}

/** Saves what a test club's makers make, as a screen would. */
export async function saveOn(phone, ...items) {
  const result = await phone.save(
    ...items.map(({ table, op, payload }) => ({ table, op, fields: payload })),
  );
  if (!result.saved) throw new Error(result.problems[0].message);
}
