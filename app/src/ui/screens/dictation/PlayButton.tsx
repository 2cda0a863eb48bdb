import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { soundOf } from '../../../application/dictation/recordings.ts';
import type { Upload } from '../../../application/sync/uploads.ts';
import { Button } from '../../components/index.ts';
import { useApp, useSpace } from '../../state/app.ts';
import { say } from '../../state/messages.ts';

/** One recording plays at a time. */
const usePlayback = create<{ id?: string; stop?: AbortController }>(() => ({}));

export function PlayButton({ recording }: { recording: Upload }) {
  const space = useSpace();
  const { services } = useApp();
  const isFocused = useIsFocused();
  const playing = usePlayback(({ id, stop }) =>
    isFocused && id === recording.id ? stop : undefined,
  );
  useEffect(() => () => playing?.abort(), [playing]);

  async function play() {
    const stop = new AbortController();
    usePlayback.setState({ id: recording.id, stop });
    try {
      const sound = await soundOf(space, recording);
      if (!sound) throw new Error('The file is gone');
      await services.microphone.play(sound, stop.signal);
    } catch {
      say({ text: "This recording can't be played.", failed: true });
    }
    if (usePlayback.getState().stop === stop) usePlayback.setState({}, true);
  }

  return playing ? (
    <Button icon="square" label="Stop" spoken="Stop playing" onPress={() => playing.abort()} />
  ) : (
    <Button icon="play" label="Play" onPress={play} />
  );
}
