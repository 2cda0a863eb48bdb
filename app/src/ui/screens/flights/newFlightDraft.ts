import type { ClubSpace } from '../../../application/clubSpace.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import { ownerOf, type Recorder } from '../../../application/tracks/recorder.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { getDraftKey } from '../../state/drafts.ts';
import { useRecorder } from '../tracks/useRecorder.ts';
import type { FlightForm } from './flightForm.ts';

/** Omit `date` for today's flight. */
export const getNewFlightDraftName = (pilotId: string | null, date = ''): string =>
  `flight/new/${pilotId ?? 'anyone'}${date}`;

/** Moves the draft of `pilotId` to the pilot that it was changed to, unless that pilot has a draft. */
async function moveReassignedDraft(space: ClubSpace, recorder: Recorder, pilotId: string) {
  const sourceKey = getDraftKey(getNewFlightDraftName(pilotId));
  const draft = space.memos.get(sourceKey) as Partial<FlightForm> | undefined;
  if (!draft?.pilot_id || draft.pilot_id === pilotId) return;

  const targetKey = getDraftKey(getNewFlightDraftName(draft.pilot_id));
  // A GPS recording finds its draft by the pilot for whom the form was opened.
  const recordedPilotId = recorder.store.getState().recordings[ownerOf(space)]?.entry.pilotId;
  const isEitherRecorded = recordedPilotId === pilotId || recordedPilotId === draft.pilot_id;
  if (isEitherRecorded || space.memos.get(targetKey)) return;

  await space.memos.set(targetKey, draft);
  await space.memos.set(sourceKey, undefined);
}

/** Returns a function that opens Flight entry with `pilotId` preset. */
export function useStartFlight(): (pilotId: string) => Promise<void> {
  const space = useSpace();
  const recorder = useRecorder();
  const routes = useRoutes();
  return async (pilotId) => {
    await ignoreFailure(moveReassignedDraft(space, recorder, pilotId));
    routes.navigate('NewFlight', { pilotId });
  };
}
