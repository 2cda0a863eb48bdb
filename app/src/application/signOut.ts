import type { Account } from './account.ts';
import type { Recorder } from './tracks/recorder.ts';

/**
 * Signs out at the user's request. GPS stops too, because the Sign-in screen has no control for it.
 * An expired session leaves GPS running, because its user may be airborne.
 */
export async function signOut(account: Account, recorder: Recorder): Promise<void> {
  const { profile } = account.store.getState();
  await account.signOut();
  if (profile) await recorder.stopForUser(profile.user.id);
}
