import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Microphone, Recorder } from '../application/dictation/microphone.ts';
import { ignoreFailure } from '../application/storedJson.ts';
import { browserSounds } from './browser/browserSounds.ts';
import type { SoundAddresses } from './soundAddresses.ts';

/** Ample for speech, and a minute is about 360 KB on an airfield's thin signal. */
const BITS_PER_SECOND = 48_000;
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BITS_PER_SECOND,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: BITS_PER_SECOND },
};
const QUIETEST_DB = -60;

// While recording is allowed, an iPhone may play through its earpiece.
const setMode = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

const recorderOver = (device: AudioRecorder, sounds: SoundAddresses): Recorder => ({
  async start() {
    if (!(await requestRecordingPermissionsAsync()).granted) return false;
    await setMode(true);
    await device.prepareToRecordAsync();
    device.record();
    return true;
  },
  read() {
    const { durationMillis, metering = QUIETEST_DB } = device.getStatus();
    return { millis: durationMillis, level: Math.max(0, 1 - metering / QUIETEST_DB) };
  },
  async stop() {
    // A browser's recorder that has lost its microphone would never answer.
    if (Platform.OS !== 'web' || device.isRecording) await device.stop();
    void ignoreFailure(setMode(false));
    if (!device.uri) throw new Error('Nothing was recorded');
    return sounds.collect(device.uri);
  },
});

export async function realMicrophone(): Promise<Microphone> {
  const sounds =
    Platform.OS === 'web' ? browserSounds : (await import('./phone/phoneSounds.ts')).phoneSounds;
  return {
    useRecorder() {
      // A phone that locks itself stops listening.
      useKeepAwake(undefined, { suppressDeactivateWarnings: true });
      const device = useAudioRecorder(SPEECH);
      return useMemo(() => recorderOver(device, sounds), [device]);
    },
    async play(sound, stop) {
      await setMode(false);
      if (stop.aborted) return;
      const { uri, withdraw } = sounds.offer(sound);
      const player = createAudioPlayer({ uri });
      try {
        await new Promise<unknown>((resolve, reject) => {
          stop.addEventListener('abort', resolve);
          player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
            if (error) reject(new Error(error));
            else if (didJustFinish) resolve(undefined);
          });
          player.play();
        });
      } finally {
        player.remove();
        player.release();
        withdraw();
      }
    },
  };
}
