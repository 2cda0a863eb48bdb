import { survivorOf } from '@yawstring/domain';
import type { ClubSpace } from '../clubSpace.ts';
import { ownerOf, type Recorder } from './recorder.ts';

/** If the recording's pilot was merged into another member, assigns the recording to that member. */
export async function followMemberMerge(space: ClubSpace, recorder: Recorder): Promise<void> {
  const owner = ownerOf(space);
  const entry = recorder.store.getState().recordings[owner]?.entry;
  if (!entry?.pilotId) return;
  const { rows } = space.records.directory();
  const survivor = survivorOf(entry.pilotId, (id) => rows.find('members', id));
  if (survivor && survivor.id !== entry.pilotId)
    await recorder.redirect(owner, { ...entry, pilotId: survivor.id });
}
