import type { Account } from '../account.ts';
import type { Services } from '../services.ts';
import { sendWaiting } from './downloads.ts';

/** Deletes the account, then what this device would otherwise keep for its next sign-in. */
export async function deleteAccount(
  account: Account,
  { storage, files, recorder }: Pick<Services, 'storage' | 'files' | 'recorder'>,
  clubsToErase: string[],
): Promise<void> {
  const { profile, space } = account.store.getState();
  if (!profile) return;
  await sendWaiting(space);
  const query = { erase_clubs: clubsToErase.join() };
  await account.backend.call({ method: 'DELETE', path: '/me', query });
  await account.signOut();

  await recorder.eraseForUser(profile.user.id);
  const keys = (await storage.keysUnder('')).filter((key) => key.includes(`/${profile.user.id}/`));
  for (const upload of keys.filter((key) => key.startsWith('uploads/')))
    await files.remove(upload.slice(upload.lastIndexOf('/') + 1));
  await storage.remove(keys);
}
