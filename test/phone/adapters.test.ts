import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { phoneDocuments } from '../../app/src/infrastructure/phone/phoneDocuments.ts';
import { phoneMapFiles } from '../../app/src/infrastructure/phone/phoneMapFiles.ts';
import { presence } from '../../app/src/infrastructure/presence.ts';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: true } } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../app/assets/basemap.zip', () => 1);

const BYTES = new Uint8Array([1, 2, 3]);
const readBytes = async (uri) => [...(await new File(uri).bytes())];

describe('network presence', () => {
  const ONLINE = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
  const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

  function countNotifications(networkStates) {
    const listener = jest.fn();
    presence.onChange(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;
    for (const state of networkStates) emitState({ ...state });
    return listener.mock.calls.length;
  }

  test('each change of the network state is reported', () => {
    expect(countNotifications([ONLINE, OFFLINE, ONLINE])).toBe(3);
  });

  test('a repeated network state is reported once', () => {
    expect(countNotifications([ONLINE, ONLINE, ONLINE])).toBe(1);
  });
});

describe('documents', () => {
  test('a picked document has its name, size and bytes', async () => {
    const copy = new File(Paths.cache, 'picked');
    copy.write(BYTES);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'flight.igc' }] });
    const { name, size, bytes } = await phoneDocuments.pick();
    expect([name, size, [...(await bytes())]]).toEqual(['flight.igc', 3, [1, 2, 3]]);
  });

  test('a cancelled picker returns undefined', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneDocuments.pick()).toBeUndefined();
  });

  test('the share sheet receives a file with the exported bytes', async () => {
    await phoneDocuments.offer('Logbook-Inês.pdf', 'application/pdf', BYTES);
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([await readBytes(uri), mimeType]).toEqual([[1, 2, 3], 'application/pdf']);
  });
});

describe('map tiles', () => {
  const TILES = new Map([['7/63/42', BYTES]]);

  test('tiles are written to {z}/{x}/{y}, without an extension', async () => {
    const directory = await phoneMapFiles.unpackTiles(TILES);
    expect(await readBytes(`${directory}/7/63/42`)).toEqual([1, 2, 3]);
  });

  test('a truncated tile is written again', async () => {
    const uri = `${await phoneMapFiles.unpackTiles(TILES)}/7/63/42`;
    new File(uri).write(BYTES.slice(0, 1));
    await phoneMapFiles.unpackTiles(TILES);
    expect(await readBytes(uri)).toEqual([1, 2, 3]);
  });
});
