import type { Account } from '../account.ts';
import type { Device } from '../ports.ts';
import { sendWaiting } from './downloads.ts';

/** Deletes the account, then what this device would otherwise keep for its next sign-in. */
export async function deleteAccount(
  account: Account,
  { storage, files }: Device,
  clubsToErase: string[],
): Promise<void> {
  const { profile, space } = account.store.getState();
  await sendWaiting(space);
  const query = { erase_clubs: clubsToErase.join() };
  await account.backend.call({ method: 'DELETE', path: '/me', query });
  await account.signOut();

  const keys = (await storage.keysUnder('')).filter((key) => key.includes(`/${profile?.user.id}/`));
  for (const upload of keys.filter((key) => key.startsWith('uploads/')))
    await files.remove(upload.slice(upload.lastIndexOf('/') + 1));
  await storage.remove(keys);
}
