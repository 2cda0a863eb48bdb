import { survivorOf } from '@yawstring/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { withTranscript } from '../../../application/dictation/dictatedComment.ts';
import type { Sound } from '../../../application/dictation/microphone.ts';
import {
  AVAILABILITY,
  learnAvailability,
  queueRecording,
  transcriptOf,
} from '../../../application/dictation/recordings.ts';
import type { Ending, Take } from '../../../application/dictation/take.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import type { Upload } from '../../../application/sync/uploads.ts';
import { useSpace } from '../../state/app.ts';
import type { Form } from '../../state/forms.ts';
import { say } from '../../state/messages.ts';
import { usePilotRecord } from '../../state/records.ts';
import type { GradeSheet } from '../grading/gradeSheet.ts';
import type { WriteUpDraft } from '../grading/writeUpDraft.ts';
import { HINDRANCES, type Hindrance } from './hindrances.ts';
import { useRecordings } from './useRecordings.ts';

export type Dictation = ReturnType<typeof useDictation>;

function useRecordingsFor({ studentId, flight }: GradeSheet): Upload[] {
  const flights = usePilotRecord(studentId)?.flights;
  const survivor = (id: string) => survivorOf(id, (at) => flights?.find((each) => each.id === at));
  return useRecordings().filter(
    ({ pilot_id, flight_id }) =>
      pilot_id === studentId && (flight_id && survivor(flight_id)?.id) === (flight?.id ?? null),
  );
}

/** Dictation into a write-up's comment. */
export function useDictation(sheet: GradeSheet, form: Form<WriteUpDraft>) {
  const space = useSpace();
  const offline = useStore(space.sync.store, ({ outcome }) => outcome === 'unreachable');
  const recordings = useRecordingsFor(sheet).filter(({ id }) => !form.values.dictated.includes(id));
  const fieldRef = useRef<TextInput>(null);
  const takeRef = useRef<Take>(undefined);
  /** Recordings whose text the instructor is waiting for. Any other text needs a tap to be added. */
  const awaited = useRef(new Set<string>());
  const [live, setLive] = useState(false);
  const [hindrance, setHindrance] = useState<Hindrance>();

  useEffect(() => void ignoreFailure(learnAvailability(space)), [space]);

  useEffect(() => {
    if (hindrance?.opensField) fieldRef.current?.focus();
  }, [hindrance]);

  function accept(recording: Upload) {
    const transcript = transcriptOf(recording);
    if (!transcript?.text) return;
    const { values } = form;
    form.change({
      ...withTranscript(values, transcript),
      dictated: [...values.dictated, recording.id],
    });
  }

  const isSettled = ({ answer, attempts }: Upload) => !!answer || attempts > 0 || offline;
  // While the microphone is live there is no field to fill or open.
  const settled = recordings.find(
    (each) => !live && awaited.current.has(each.id) && isSettled(each),
  );
  const settle = useEffectEvent(() => {
    if (!settled || !awaited.current.delete(settled.id)) return;
    if (settled.answer) accept(settled);
    else fieldRef.current?.focus();
  });
  useEffect(() => settle(), [settled?.id]);

  async function keep(sound: Sound): Promise<boolean> {
    const id = space.device.newId();
    awaited.current.add(id);
    try {
      await queueRecording(
        space,
        { id, pilot_id: sheet.studentId, flight_id: sheet.flight?.id ?? null },
        sound,
      );
      setHindrance(undefined);
      return true;
    } catch {
      setHindrance({
        ...HINDRANCES.storage_full,
        action: { label: 'Try again', onPress: () => keep(sound) },
      });
      return false;
    }
  }

  return {
    fieldRef,
    takeRef,
    live,
    hindrance,
    /** Those whose text is not in the comment. */
    recordings,
    accept,
    isAwaited: (recording: Upload) => awaited.current.has(recording.id) && !isSettled(recording),

    toggle() {
      if (live) return takeRef.current?.end();
      // A copy, so that each tap opens the field again.
      if (space.memos.get(AVAILABILITY) === false)
        return setHindrance({ ...HINDRANCES.not_set_up });
      Keyboard.dismiss();
      setHindrance(undefined);
      setLive(true);
    },

    async onEnd(ending: Ending): Promise<boolean> {
      let safe = ending.kind !== 'failed';
      if (!('sound' in ending)) setHindrance(HINDRANCES[ending.kind]);
      else if (ending.kind === 'cancelled')
        say({ text: 'Dictation cancelled', undo: () => keep(ending.sound) });
      else safe = await keep(ending.sound);
      if (safe && ending.kind === 'time_up') setHindrance(HINDRANCES.time_up);
      setLive(false);
      return safe;
    },

    /** Before a save: keeps what is being said, and lets no text into the comment unread. */
    async conclude(): Promise<boolean> {
      awaited.current.clear();
      const safe = (await takeRef.current?.end()) ?? true;
      awaited.current.clear();
      return safe;
    },

    /** After a save: drops the recordings that have served. */
    async clearUp() {
      const silent = recordings.filter((each) => transcriptOf(each)?.raw_transcript === '');
      for (const id of [...form.values.dictated, ...silent.map((each) => each.id)])
        await ignoreFailure(space.uploads.discard(id));
    },
  };
}
