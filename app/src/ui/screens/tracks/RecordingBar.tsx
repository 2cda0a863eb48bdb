import { formatLandingTime } from '@yawstring/domain';
import { stopwatch } from '@yawstring/format';
import { space, widths } from '@yawstring/tokens';
import { createContext, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { pilotShelf } from '../../../application/records/shelves.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import { fileRecording } from '../../../application/tracks/fileRecording.ts';
import { followMemberMerge } from '../../../application/tracks/followMemberMerge.ts';
import { Icon, Inline, Text, Touchable } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { say } from '../../state/messages.ts';
import { useClub, useShelves } from '../../state/records.ts';
import { usePalette } from '../../theme/theme.ts';
import { phaseOf } from './trackWords.ts';
import { useRecorder, useRecording } from './useRecorder.ts';

/** True within the form that shows the recording itself. */
export const ShowsRecording = createContext(false);

/** Watches a flight that was saved while its recording went on. */
function Filing({ pilotId }: { pilotId: string }) {
  const space = useSpace();
  const { zone } = useClub();
  const recorder = useRecorder();
  const traced = useRecording(({ flights }) => flights[0]);
  const logged = useShelves(pilotShelf(pilotId, 'flights'));
  useEffect(() => {
    const filing = fileRecording(space, recorder).then((filed) => {
      const note = filed?.lengthened ? ', recorded as 1 minute' : '';
      if (filed)
        say({
          text: `GPS logged the landing at ${formatLandingTime(filed.takeoff_at, filed.landing_at, zone)}${note}`,
        });
    });
    void ignoreFailure(filing);
  }, [space, recorder, zone, traced, logged]);
  return null;
}

function WayBack() {
  const routes = useRoutes();
  const palette = usePalette();
  const recording = useRecording((whole) => whole);
  if (!recording) return null;
  const { entry, running, current: flight, latest } = recording;
  const isOver = !running || !!flight?.landing;
  const detail = isOver
    ? 'Not saved yet'
    : flight && latest && stopwatch(latest.time - flight.takeoff);

  const open = () =>
    entry.flightId === undefined
      ? routes.push('NewFlight', entry.pilotId ? { pilotId: entry.pilotId } : undefined)
      : routes.push('EditFlight', { pilotId: entry.pilotId, flightId: entry.flightId });
  return (
    <Touchable onPress={open} style={{ backgroundColor: isOver ? palette.caution : palette.info }}>
      <Inline noWrap gap="md" style={styles.content}>
        <Icon name="navigation" ink="onAccent" size={18} />
        <Inline grow={0} spread style={styles.words}>
          <Text as="option" ink="onAccent">
            GPS · {phaseOf(recording)}
          </Text>
          <Text as="smallCode" ink="onAccent">
            {detail}
          </Text>
        </Inline>
        <Icon name="chevron-right" ink="onAccent" />
      </Inline>
    </Touchable>
  );
}

/** Under every screen's header: keeps a recording going, and leads back to it. */
export function RecordingBar() {
  const space = useSpace();
  const { presence } = space.device;
  const { members } = useClub();
  const recorder = useRecorder();
  const entry = useRecording((recording) => recording.entry);
  useEffect(() => {
    void recorder.resume();
    return presence.onChange(recorder.resume);
  }, [recorder, presence]);
  useEffect(() => {
    void ignoreFailure(followMemberMerge(space, recorder));
  }, [space, recorder, entry, members]);
  return (
    <>
      {entry?.flightId !== undefined && <Filing pilotId={entry.pilotId} />}
      {!use(ShowsRecording) && <WayBack />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: widths.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { rowGap: 0 },
});
