import type { ClubSpace } from '../../../application/clubSpace.ts';
import { ownerOf, type Recorder } from '../../../application/tracks/recorder.ts';
import { getDraftKey } from '../../state/drafts.ts';
import type { FlightForm } from './flightForm.ts';

/** Omit `date` for today's flight. */
export const getNewFlightDraftName = (pilotId: string | null, date = ''): string =>
  `flight/new/${pilotId ?? 'anyone'}${date}`;

/** If the draft opened for `pilotId` was changed to another pilot, it becomes that pilot's draft. */
export async function moveReassignedDraft(
  space: ClubSpace,
  recorder: Recorder,
  pilotId: string,
): Promise<void> {
  const key = getDraftKey(getNewFlightDraftName(pilotId));
  const draft = space.memos.get(key) as Partial<FlightForm> | undefined;
  if (!draft?.pilot_id || draft.pilot_id === pilotId) return;
  // A GPS recording finds its draft by the pilot for whom the form was opened.
  if (recorder.store.getState().recordings[ownerOf(space)]?.entry.pilotId === pilotId) return;

  await space.memos.set(getDraftKey(getNewFlightDraftName(draft.pilot_id)), draft);
  await space.memos.set(key, undefined);
}
