import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { discardRecording, transcriptOf } from '../../../application/dictation/recordings.ts';
import type { Upload } from '../../../application/sync/uploads.ts';
import { Button, ButtonRow, Icon, Inline, Stack, Text } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import { say } from '../../state/messages.ts';
import { usePalette } from '../../theme/theme.ts';
import { PlayButton } from './PlayButton.tsx';

function standingOf(recording: Upload, offline: boolean) {
  if (transcriptOf(recording))
    return {
      icon: 'mic-off',
      title: 'Nothing heard',
      text: 'Speak close to the phone, out of the wind.',
    } as const;
  if (recording.problem)
    return {
      icon: 'alert-triangle',
      title: 'Not turned into text',
      text: recording.problem.message,
    } as const;
  if (!offline && recording.attempts === 0) return undefined;
  const when = offline ? 'you are back online' : 'the server answers';
  return {
    icon: 'clock',
    title: 'Recording kept',
    text: `You get its text to review once ${when}.`,
  } as const;
}

/** Why a recording has no text to show. */
export function RecordingStatus({ recording }: { recording: Upload }) {
  const { info } = usePalette();
  const offline = useStore(useSpace().sync.store, ({ outcome }) => outcome === 'unreachable');
  const standing = standingOf(recording, offline);
  return (
    <Inline noWrap gap="md" role="status">
      {standing ? (
        <Icon name={standing.icon} ink="caution" />
      ) : (
        <ActivityIndicator color={info} aria-hidden />
      )}
      <Stack gap="none" grow={0}>
        <Text as="strong" ink={standing ? 'caution' : 'info'}>
          {standing?.title ?? 'Writing it down…'}
        </Text>
        <Text as="secondary">{standing?.text ?? 'No need to wait: you can review it later.'}</Text>
      </Stack>
    </Inline>
  );
}

export function RecordingButtons({ recording }: { recording: Upload }) {
  const space = useSpace();
  const retry = () => space.uploads.retry(recording.id).then(space.sync.now);
  const discard = async () =>
    say({ text: 'Recording discarded', undo: await discardRecording(space, recording) });
  return (
    <ButtonRow>
      <PlayButton recording={recording} />
      {recording.problem && <Button label="Try again" onPress={retry} />}
      <Button look="danger" label="Discard" onPress={discard} />
    </ButtonRow>
  );
}
