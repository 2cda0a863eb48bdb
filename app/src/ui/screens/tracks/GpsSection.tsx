import { recordedLanding } from '@yawstring/domain';
import { mayBeNoFlight } from '@yawstring/domain/tracks/detector';
import { counted, stopwatch } from '@yawstring/format';
import { useStore } from 'zustand';
import { ownerOf, type Recording } from '../../../application/tracks/recorder.ts';
import { useAnnouncement } from '../../components/basics/useAnnouncement.ts';
import {
  Button,
  FieldError,
  Figures,
  Inline,
  Section,
  Text,
  Toggle,
} from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import { useClock } from '../../state/clock.ts';
import { say } from '../../state/messages.ts';
import { ACCESS_OFF, heightText, LANDING_MISSED, phaseOf } from './trackWords.ts';
import {
  useGpsAccess,
  useIsRecordingInOtherClub,
  useRecorder,
  useRecording,
} from './useRecorder.ts';
import type { Tracing } from './useTracing.ts';

const SILENT_AFTER_SECONDS = 15;
const KMH_PER_MS = 3.6;

const TROUBLES = {
  storage_full: "This device's storage is full. Keep the app open until you have saved the flight.",
  gps_failed: "GPS didn't start. Check that location is switched on.",
};

function notesOn({ flights: [flight, ...later] }: Recording): string[] {
  if (!flight) return [];
  const { takeoff, landing, sawRoll, isLandingMissed = false } = flight;
  return [
    !sawRoll && 'GPS missed the ground roll, so check the takeoff time.',
    isLandingMissed && LANDING_MISSED,
    mayBeNoFlight(flight) && 'GPS saw no climb. If this was a drive, discard the recording.',
    landing !== null &&
      recordedLanding(takeoff, landing).lengthened &&
      `It lasted ${Math.round((landing - takeoff) / 1000)} s and is recorded as 1 minute.`,
    later.length > 0 &&
      `The recording holds ${counted(later.length, 'more flight')}. Save this one first.`,
  ].filter((note) => note !== false);
}

function SignalAge({ heardAt }: { heardAt: number }) {
  const { device, backend } = useSpace();
  const correction = backend.now() - device.now();
  const seconds = useClock((now) => Math.max(0, Math.round((now - heardAt - correction) / 1000)));
  return (
    <Text as="secondary" ink={seconds > SILENT_AFTER_SECONDS ? 'caution' : undefined}>
      Last reading {seconds < 120 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`} ago
    </Text>
  );
}

function Instruments({ recording: { latest, current: flight } }: { recording: Recording }) {
  const endTime = flight?.landing ?? latest?.time;
  const durationMs = flight && endTime ? endTime - flight.takeoff : 0;
  return (
    <Figures
      figures={[
        {
          label: 'km/h',
          value: latest?.speed === undefined ? '–' : Math.round(latest.speed * KMH_PER_MS),
        },
        { label: 'GPS height', value: heightText(latest?.height) },
        { label: 'Flight time', value: flight?.isLandingMissed ? '–' : stopwatch(durationMs) },
      ]}
    />
  );
}

function LivePanel() {
  const owner = ownerOf(useSpace());
  const recorder = useRecorder();
  const recording = useRecording((whole) => whole);
  const trouble = useStore(recorder.store, (state) => state.trouble);
  useAnnouncement(recording && phaseOf(recording));
  if (!recording) return null;
  const { running, heardAt, flights, current, entry } = recording;

  // A one-time location permission expires when the app is closed.
  async function retryGps() {
    if (await recorder.askAccess()) await recorder.resume();
  }
  async function discardRecording() {
    const { undo } = await recorder.moveOn(owner, entry);
    say({ text: 'Recording discarded', undo });
  }
  return (
    <>
      {running && <Instruments recording={recording} />}
      <Section>
        <Inline spread>
          <Text as="strong" ink={current?.landing ? 'go' : 'info'} role="status">
            {phaseOf(recording)}
          </Text>
          {running && heardAt !== undefined && <SignalAge heardAt={heardAt} />}
        </Inline>
        <FieldError>{trouble && TROUBLES[trouble]}</FieldError>
        {trouble === 'gps_failed' && <Button label="Try again" onPress={retryGps} />}
        {notesOn(recording).map((note) => (
          <Text key={note} as="secondary">
            {note}
          </Text>
        ))}
        {(!running || !!flights[0]?.landing) && (
          <Button
            look="danger"
            icon="trash-2"
            label="Discard recording"
            onPress={discardRecording}
          />
        )}
      </Section>
    </>
  );
}

/** Flight entry's GPS toggle, and under it what the recording shows. */
export function GpsSection({ tracing: { canRecord, isRecorded, record } }: { tracing: Tracing }) {
  const owner = ownerOf(useSpace());
  const recorder = useRecorder();
  const isUsedInOtherClub = useIsRecordingInOtherClub();
  const isDenied = useGpsAccess() === 'denied';
  const hasFailed = useStore(recorder.store, (state) => state.trouble === 'gps_failed');
  const on = !!useRecording(({ running }) => running) && isRecorded;
  const isInUse = !!useRecording(() => true) && !isRecorded;
  if (!canRecord) return null;

  function getDetail() {
    if (isDenied) return ACCESS_OFF;
    if (isUsedInOtherClub) return 'In use for a flight in your other club';
    if (!on) return isInUse ? 'In use for another flight' : 'Fills in both times for you';
    if (hasFailed) return 'Not recording yet';
    return recorder.gps.worksInBackground
      ? 'You can lock the phone and put it away'
      : 'Keep this page open and the screen on';
  }
  return (
    <>
      <Toggle
        icon="navigation"
        title="Record by GPS"
        detail={getDetail()}
        on={on}
        disabled={!on && (isDenied || isInUse || isUsedInOtherClub)}
        onChange={(enabled) => (enabled ? record() : recorder.stop(owner))}
      />
      {isRecorded && <LivePanel />}
    </>
  );
}
