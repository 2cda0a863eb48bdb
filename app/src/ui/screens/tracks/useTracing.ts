import {
  mayBeNoFlight,
  type DetectedFlight,
  type TracedFlight,
} from '@yawstring/domain/tracks/detector';
import { useState } from 'react';
import { fileRecording } from '../../../application/tracks/fileRecording.ts';
import { ownerOf } from '../../../application/tracks/recorder.ts';
import type { Entry } from '../../../application/tracks/recordingLog.ts';
import { queueTrack } from '../../../application/tracks/trackFiles.ts';
import { useSpace } from '../../state/app.ts';
import type { Form } from '../../state/forms.ts';
import { say } from '../../state/messages.ts';
import { useClub } from '../../state/records.ts';
import type { EnteredFlight, FlightForm } from '../flights/flightForm.ts';
import { keepingOpen, withTracedTimes } from './tracedTimes.ts';
import { TRACK_NOT_KEPT } from './trackWords.ts';
import { useRecorder, useRecording } from './useRecorder.ts';

export interface IgcChoice {
  flights: TracedFlight[];
  chosen: number;
}

export interface Tracing {
  /** The form as it reads with the traced times filled in. */
  form: Form<FlightForm>;
  canRecord: boolean;
  /** This form's flight is the one in the recording. */
  isRecorded: boolean;
  /** The form was opened on a recording that was already under way. */
  cameBack: boolean;
  record(): Promise<void>;
  igc: IgcChoice | undefined;
  setIgc(igc: IgcChoice | undefined): void;
  /** True once for a doubtful flight: `question` is then to be answered by saving again. */
  asksFirst(): boolean;
  question: string | undefined;
  attachTo(saved: EnteredFlight): Promise<void>;
}

/** Flight entry's times and track, from this device's GPS or from a logger's file. */
export function useTracing(
  typed: Form<FlightForm>,
  entry: Entry | undefined,
  landingOnly: boolean,
): Tracing {
  const space = useSpace();
  const { zone } = useClub();
  const recorder = useRecorder();
  const recordedEntry = useRecording((recording) => recording.entry);
  const recorded = useRecording((recording) => recording.flights[0]);
  const [igc, setIgc] = useState<IgcChoice>();
  const [startedHere, setStartedHere] = useState(false);
  const [askedAbout, setAskedAbout] = useState<DetectedFlight>();

  const isRecorded =
    !!entry &&
    entry.pilotId === recordedEntry?.pilotId &&
    entry.flightId === recordedEntry.flightId;
  const fromFile = igc?.flights[igc.chosen];
  const traced = isRecorded ? recorded : fromFile;

  const { takeoff_at } = typed.values;
  const preset = isRecorded && recordedEntry.flightId !== undefined && recordedEntry.presetTakeoff;
  const open = takeoff_at.open || (!landingOnly && !!preset && takeoff_at.exact === preset);
  const values = withTracedTimes(
    { ...typed.values, takeoff_at: { ...takeoff_at, open } },
    traced,
    zone,
  );
  const isDoubtful = !!traced && !!values.landing_at.open && mayBeNoFlight(traced);
  const wasAsked = askedAbout?.takeoff === traced?.takeoff;

  async function attachTo(saved: EnteredFlight) {
    if (!isRecorded) return fromFile && queueTrack(space, saved, fromFile.points);
    await recorder.redirect(ownerOf(space), {
      pilotId: saved.pilot_id,
      flightId: saved.id,
      presetTakeoff: open && !traced ? saved.takeoff_at : undefined,
    });
    await fileRecording(space, recorder);
  }

  return {
    form: {
      ...typed,
      values,
      change(changes) {
        // A takeoff that is typed over stays on the date that was traced.
        const date = 'takeoff_at' in changes && traced && { date: values.date };
        typed.change({ ...date, ...keepingOpen(changes, values, traced) });
      },
    },
    canRecord: !!entry && !igc,
    isRecorded,
    cameBack: isRecorded && !startedHere,
    async record() {
      if (!entry || !(await recorder.askAccess())) return;
      if (!isRecorded) setStartedHere(true);
      await recorder.start(ownerOf(space), isRecorded ? recordedEntry : entry);
    },
    igc,
    setIgc,
    asksFirst() {
      if (isDoubtful) setAskedAbout(traced);
      return isDoubtful && !wasAsked;
    },
    question:
      isDoubtful && wasAsked && typed.problems.length === 0
        ? 'GPS saw speed but no climb. Was this really a flight?'
        : undefined,
    attachTo: (saved) => attachTo(saved).catch(() => say({ text: TRACK_NOT_KEPT, failed: true })),
  };
}
