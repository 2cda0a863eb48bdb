import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ignoreFailure } from '../../../application/storedJson.ts';
import type { GpsAccess } from '../../../application/tracks/gps.ts';
import {
  isOwnedByUser,
  ownerOf,
  type Recorder,
  type Recording,
} from '../../../application/tracks/recorder.ts';
import { useApp, useSpace } from '../../state/app.ts';

export const useRecorder = (): Recorder => useApp().services.recorder;

/** Part of this member's recording. The whole of it changes with every reading. */
export function useRecording<Part>(read: (recording: Recording) => Part): Part | undefined {
  const owner = ownerOf(useSpace());
  return useStore(useRecorder().store, ({ recordings }) => {
    const recording = recordings[owner];
    return recording && read(recording);
  });
}

export function useIsRecordingInOtherClub(): boolean {
  const space = useSpace();
  return useStore(useRecorder().store, ({ recordings }) =>
    Object.entries(recordings).some(
      ([owner, { running }]) =>
        running && isOwnedByUser(owner, space.userId) && owner !== ownerOf(space),
    ),
  );
}

/** Looked up again on coming back from the system's settings. */
export function useGpsAccess(): GpsAccess | undefined {
  const { recorder, presence } = useApp().services;
  useEffect(() => {
    const check = () => void ignoreFailure(recorder.checkAccess());
    check();
    return presence.onChange(check);
  }, [recorder, presence]);
  return useStore(recorder.store, (state) => state.access);
}
