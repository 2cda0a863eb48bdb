import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../application/services.ts';
import { browserDevice } from './browser/browserDevice.ts';
import { realMicrophone } from './microphone.ts';
import { presence } from './presence.ts';

/** The real adapters for this platform. A browser build talks to the server that served it. */
export async function realServices(configuredUrl: string | undefined): Promise<Services> {
  const inBrowser = Platform.OS === 'web';
  const serverUrl = configuredUrl?.replace(/\/$/, '') || (inBrowser ? location.origin : undefined);
  if (!serverUrl)
    throw new Error(
      'This build of Yawstring has no server address. Set EXPO_PUBLIC_SERVER_URL and build it again.',
    );
  const device = inBrowser
    ? browserDevice(serverUrl)
    : (await import('./phone/phoneDevice.ts')).phoneDevice(serverUrl);
  return {
    ...device,
    presence,
    microphone: await realMicrophone(),
    now: () => Date.now(),
    newId: randomUUID,
    appUrl: inBrowser ? location.origin : serverUrl,
  };
}
