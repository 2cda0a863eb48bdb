import { MINUTE_MS } from '@yawstring/format';
import { fileName } from '@yawstring/format/fileName';
import type { Account } from '../account.ts';
import type { ClubSpace } from '../clubSpace.ts';
import type { Documents } from '../documents.ts';

/** A large club's files take a while on a clubhouse's line. */
export const FILE_TIMEOUT_MS = 10 * MINUTE_MS;

const TYPES = { csv: 'text/csv', pdf: 'application/pdf', zip: 'application/zip' };
type Extension = keyof typeof TYPES;

export type FilePath = `${string}.${Extension}`;

/** The server works from its own records, so what is still in the outbox goes first. */
export async function sendWaiting(space: ClubSpace | undefined): Promise<void> {
  if (space?.outbox.waiting.length) await space.sync.pass();
}

/** Fetches one of the server's files and hands it to the user, named by these parts. */
export async function download(
  account: Account,
  documents: Documents,
  path: FilePath,
  nameParts: string[],
): Promise<void> {
  const extension = path.split('.').at(-1) as Extension;
  await sendWaiting(account.store.getState().space);
  const bytes = await account.backend.call<Uint8Array>({
    method: 'GET',
    path,
    wantsBytes: true,
    timeoutMs: FILE_TIMEOUT_MS,
  });
  await documents.offer(`${fileName(...nameParts)}.${extension}`, TYPES[extension], bytes);
}
