import { compareText, survivorOf } from '@yawstring/domain';
import { useStore } from 'zustand';
import type { Upload } from '../../../application/sync/uploads.ts';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';

/** This user's recordings on this device, oldest first, each with its student after any merge. */
export function useRecordings(): Upload[] {
  const { rows } = useClub();
  const survivor = (id: string) => survivorOf(id, (each) => rows.find('members', each))?.id ?? id;
  return [...useStore(useSpace().uploads.entries.store).values()]
    .filter(({ kind }) => kind === 'dictation')
    .map((upload) => ({ ...upload, pilot_id: survivor(upload.pilot_id) }))
    .sort((a, b) => compareText(a.created_at, b.created_at));
}
