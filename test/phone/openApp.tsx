import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Account } from '../../app/src/application/account.ts';
import { Recorder } from '../../app/src/application/tracks/recorder.ts';
import { phoneStorage } from '../../app/src/infrastructure/phone/phoneStorage.ts';
import { App } from '../../app/src/ui/App.tsx';
import { handFedGps } from '../support/handFedGps.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { memoryDevice } from '../support/memoryDevice.ts';

configure({ asyncUtilTimeout: 30_000 });

/** The whole app on the phone's own storage adapter, signed in as the member, at a screen's address. */
export async function openApp(club, member, path = '', moreServices = {}) {
  await phoneStorage.remove(await phoneStorage.keysUnder(''));
  const device = { ...memoryDevice(new MemoryBackend(club).transport), storage: phoneStorage };
  const services = {
    ...device,
    recorder: new Recorder(device, handFedGps()),
    ...moreServices,
  };
  if (member) {
    const account = new Account(services);
    await account.signIn(member.email, 'any');
    await account.store.getState().space.sync.pass();
    await account.stop();
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`yawstring://${path}`);
  render(<App makeServices={async () => services} />);
}
