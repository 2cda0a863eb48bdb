import type { DictationStatus, Transcript } from '@yawstring/contract/dictation';
import { toIso } from '@yawstring/format';
import type { ClubSpace } from '../clubSpace.ts';
import { ignoreFailure } from '../storedJson.ts';
import type { Upload } from '../sync/uploads.ts';
import type { Sound } from './microphone.ts';

/** Longer than the server waits for its speech engine. */
const TIMEOUT_MS = 300_000;

/** The memo of whether the server can transcribe; absent until it has said. */
export const AVAILABILITY = 'dictation/available';

export async function learnAvailability(space: ClubSpace): Promise<void> {
  const { available } = await space.call<DictationStatus>({ method: 'GET', path: '/dictation' });
  if (available !== space.memos.get(AVAILABILITY)) await space.memos.set(AVAILABILITY, available);
}

export const transcriptOf = ({ kind, answer }: Upload): Transcript | undefined =>
  kind === 'dictation' ? (answer as Transcript | undefined) : undefined;

/** Stores a recording, which then stays until its comment is saved or its author discards it. */
export async function queueRecording(
  space: ClubSpace,
  about: Pick<Upload, 'id' | 'pilot_id' | 'flight_id'>,
  { bytes, type }: Sound,
): Promise<void> {
  const form = { part: 'audio', fields: { club_id: space.clubId } };
  await space.uploads.add(
    {
      ...about,
      kind: 'dictation',
      created_at: toIso(space.backend.now()),
      request: {
        method: 'POST',
        path: '/dictation',
        file: { name: about.id, type, form },
        timeoutMs: TIMEOUT_MS,
      },
    },
    bytes,
  );
  // Its author is watching, so it does not wait for a sync pass.
  void ignoreFailure(space.uploads.sendDue(space));
}

export async function soundOf({ device }: ClubSpace, upload: Upload): Promise<Sound | undefined> {
  const bytes = await device.files.read(upload.id);
  return bytes && { bytes, type: upload.request.file?.type ?? '' };
}

/** Gives the way to bring it back. */
export async function discardRecording(
  space: ClubSpace,
  upload: Upload,
): Promise<(() => Promise<void>) | undefined> {
  const sound = await soundOf(space, upload);
  await space.uploads.discard(upload.id);
  return sound && (() => space.uploads.add(upload, sound.bytes));
}
