import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AudioModule } from 'expo-audio';
import { AppState } from 'react-native';
import { realMicrophone } from '../../app/src/infrastructure/microphone.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { memoryDevice } from '../support/memoryDevice.ts';
import { openApp } from './openApp.tsx';

// Only the native half is replaced. As on Android, a recorder that is released before it stops leaves no file.
jest.mock('expo-audio/build/AudioModule', () => {
  const { File, Paths } = require('expo-file-system');
  const native = {
    setAudioModeAsync: async () => undefined,
    requestRecordingPermissionsAsync: async () => ({ granted: native.granted }),
    AudioPlayer: jest.fn(),
    AudioRecorder: class {
      file = new File(Paths.cache, 'recording.m4a');
      uri = this.file.uri;
      constructor(options) {
        native.options = options;
      }
      async prepareToRecordAsync() {
        if (native.busy) throw new Error('Failed to prepare recorder');
      }
      record() {}
      addListener = () => ({ remove() {} });
      getStatus = () => ({ durationMillis: native.millis, metering: -15 });
      async stop() {
        await new Promise((resolve) => setTimeout(resolve, 20));
        if (!this.released) this.file.write(new Uint8Array([1, 2, 3]));
      }
      release() {
        this.released = true;
      }
    },
  };
  return { __esModule: true, default: native };
});

let club, sent, storageIsFull;

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(async () => {
  Object.assign(AudioModule, { granted: true, busy: false, millis: 5_000 });
  [club, sent, storageIsFull] = [clubInMemory(Date.now()), [], false];
  const server = new MemoryBackend(club);
  const { files } = memoryDevice();
  await openApp(club, club.ruth, `students/${club.tom.id}/grade/${club.flight().id}`, {
    microphone: await realMicrophone(),
    files: {
      ...files,
      write: (...file) =>
        storageIsFull ? Promise.reject(new Error('Full')) : files.write(...file),
    },
    async transport(request) {
      if (request.path !== '/dictation') return server.transport(request);
      sent.push([request.file.type, ...(await files.read(request.file.name))]);
      const body = { raw_transcript: 'um nose down', text: 'Nose down.' };
      return { status: 200, serverTime: Date.now(), body };
    },
  });
  await screen.findByLabelText('Dictate');
});

async function speak() {
  await press('Dictate');
  await screen.findByText('0:05');
}

test('it records mono AAC, stops by itself at three minutes, and the text is saved', async () => {
  await speak();
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 75 });
  expect(AudioModule.options).toMatchObject({ extension: '.m4a', numberOfChannels: 1 });
  AudioModule.millis = 180_000;
  await screen.findByDisplayValue('Nose down.');
  expect(screen.getByText('Stopped at 3 minutes')).toBeOnTheScreen();
  expect(sent).toEqual([['audio/mp4', 1, 2, 3]]);
  await press('Save comment');
  await waitFor(() =>
    expect(club.rows.all('comments')).toMatchObject([
      { text: 'Nose down.', raw_transcript: 'um nose down' },
    ]),
  );
});

test('going back in mid-sentence keeps the recording', async () => {
  await speak();
  await press('Back');
  await press('1 dictation to review');
  expect(await screen.findByDisplayValue('Nose down.')).toBeOnTheScreen();
  expect(club.rows.all('comments')).toEqual([]);
});

test('leaving the app ends the recording and keeps it', async () => {
  AppState.addEventListener.mockClear();
  await speak();
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(await screen.findByDisplayValue('Nose down.')).toBeOnTheScreen();
});

test('a full phone holds the recording until there is room', async () => {
  storageIsFull = true;
  await speak();
  await press('Save');
  await screen.findByText('Recording not kept yet');
  storageIsFull = false;
  await press('Try again');
  expect(await screen.findByDisplayValue('Nose down.')).toBeOnTheScreen();
});

test('a denied microphone and a busy one are told apart', async () => {
  AudioModule.granted = false;
  await press('Dictate');
  expect(await screen.findByText('Microphone off — type your comment')).toBeOnTheScreen();
  Object.assign(AudioModule, { granted: true, busy: true });
  await press('Dictate');
  expect(await screen.findByText("Couldn't record — type your comment")).toBeOnTheScreen();
  expect(sent).toEqual([]);
});
