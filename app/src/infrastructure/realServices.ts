import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../application/services.ts';
import { Recorder } from '../application/tracks/recorder.ts';
import { browserDevice } from './browser/browserDevice.ts';
import { browserGps } from './browser/browserGps.ts';
import { browserMapFiles } from './browser/browserMapFiles.ts';
import { realMicrophone } from './microphone.ts';
import { presence } from './presence.ts';

const now = () => Date.now();

function browserServices(serverUrl: string) {
  const device = browserDevice(serverUrl);
  const recorder = new Recorder({ ...device, now }, browserGps());
  return { ...device, recorder, mapFiles: browserMapFiles };
}

/** The real adapters for this platform. */
export async function realServices(configuredUrl: string | undefined): Promise<Services> {
  const inBrowser = Platform.OS === 'web';
  const serverUrl = configuredUrl?.replace(/\/$/, '');
  if (!serverUrl)
    throw new Error(
      'This build of Yawstring has no server address. Set EXPO_PUBLIC_SERVER_URL and build it again.',
    );
  const device = inBrowser
    ? browserServices(serverUrl)
    : (await import('./phone/phoneServices.ts')).phoneServices(serverUrl);
  return {
    ...device,
    presence,
    microphone: await realMicrophone(),
    now,
    newId: randomUUID,
    appUrl: inBrowser ? location.origin : serverUrl,
  };
}
