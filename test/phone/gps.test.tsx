import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { trackOf } from '@yawstring/domain/tracks/track';
import { clubTime } from '@yawstring/format';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { defineGpsTask, GPS_TASK } from '../../app/src/infrastructure/gpsTask.ts';
import { phoneMapFiles } from '../../app/src/infrastructure/phone/phoneMapFiles.ts';
import { phoneRecorder } from '../../app/src/infrastructure/phone/phoneRecorder.ts';
import { circuit, simulate, standing } from '../../dev/gps/simulatedFlight.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { openApp } from './openApp.tsx';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
}));
jest.mock('../../app/assets/basemap.zip', () => 1);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));

const club = clubInMemory(Date.now());
const TAKEOFF = Date.now() - 600_000;
const readings = simulate([standing(20), ...circuit(300), standing(40)], {
  lat: 52.37,
  lon: -1.26,
  alt_m: 130,
  time: TAKEOFF - 20_000,
});

function answerPermission(answer) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
}

test('acceptance check 8: readings from the background task fill in both times', async () => {
  answerPermission({ status: 'granted' });
  defineGpsTask();
  const [[name, task]] = defineTask.mock.calls;
  await openApp(club, club.tom, 'new-flight', { recorder: phoneRecorder });
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByText('You can lock the phone and put it away');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    name,
    expect.objectContaining({
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );

  const locations = readings.map(({ time, lat, lon, alt_m, speed }) => ({
    timestamp: time,
    coords: { latitude: lat, longitude: lon, altitude: alt_m, speed, accuracy: 4 },
  }));
  await act(() => task({ data: null, error: { message: 'Location unknown' } }));
  await act(() => task({ data: { locations } }));
  for (const time of [TAKEOFF, TAKEOFF + 300_000])
    expect(screen.getByDisplayValue(clubTime(time, club.club.time_zone))).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Discard recording'));
  await screen.findByText('Recording discarded');
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(GPS_TASK);
});

test.each([
  { status: 'denied' },
  { status: 'granted', android: { accuracy: 'coarse' } },
  { status: 'granted', ios: { accuracy: 'reduced' } },
])('the toggle is disabled with the permission %j', async (answer) => {
  answerPermission(answer);
  phoneRecorder.store.setState({ access: undefined });
  await openApp(club, club.tom, 'new-flight', { recorder: phoneRecorder });
  await screen.findByText('Location access off — enter times manually');
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('iOS draws the map with react-native-maps, and Android without a key with our own view', async () => {
  const flight = club.flight();
  club.rows.put('flights', { ...flight, track_path: `/flights/${flight.id}/track` });
  const backend = new MemoryBackend(club);
  const unpackTiles = jest.fn(async () => 'file:///cache/tiles');
  await openApp(club, club.tom, `pilots/${club.tom.id}/flights/${flight.id}`, {
    transport: async (request) =>
      request.path.endsWith('/track')
        ? { status: 200, serverTime: Date.now(), body: trackOf(readings) }
        : backend.transport(request),
    mapFiles: {
      archive: async () => new Uint8Array(readFileSync('app/assets/basemap.zip')),
      unpackTiles: phoneMapFiles.unpackTiles && unpackTiles,
    },
  });
  fireEvent.press(await screen.findByText('Show map'));
  fireEvent(await screen.findByTestId('track map'), 'layout', {
    nativeEvent: { layout: { width: 356 } },
  });
  await screen.findByText('Near Rugby');

  const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
  if (Platform.OS === 'android') {
    expect(all('MapView')).toEqual([]);
    expect(screen.getByTestId('track', { includeHiddenElements: true }).props.d).toMatch(/^M.*L/);
    return;
  }
  await waitFor(() => expect(all('MapView')).toHaveLength(1));
  expect(all('UrlTile')).toMatchObject([
    { tileCachePath: 'file:///cache/tiles', offlineMode: true, shouldReplaceMapContent: true },
  ]);
  expect([...unpackTiles.mock.calls[0][0].keys()]).toContain('7/63/42');
  expect(all('Polyline')[0].coordinates).toHaveLength(readings.length);
});
