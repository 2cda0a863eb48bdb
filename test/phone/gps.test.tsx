import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getClubTime } from '@yawstring/format';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Recorder } from '../../app/src/application/tracks/recorder.ts';
import { defineGpsTask, GPS_TASK } from '../../app/src/infrastructure/gpsTask.ts';
import { createPhoneGps } from '../../app/src/infrastructure/phone/phoneGps.ts';
import { phoneRecorder } from '../../app/src/infrastructure/phone/phoneRecorder.ts';
import { circuit, simulate, standing } from '../../dev/gps/simulatedFlight.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { memoryDevice } from '../support/memoryDevice.ts';
import { openApp } from './openApp.tsx';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
}));
jest.mock('../../app/assets/basemap.zip', () => 1);

const ACCESS_OFF = 'Location access off — enter times manually';
const START_FAILED = "GPS didn't start. Check that location is switched on.";
const club = clubInMemory(Date.now());

function mockPermission(permission) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

async function openFlightEntry(recorder = new Recorder(memoryDevice(), createPhoneGps())) {
  await openApp(club, club.tom, 'new-flight', { recorder });
  await waitFor(() => expect(recorder.store.getState().access).toBeDefined());
}

const pressElement = (element) => act(async () => fireEvent.press(element));
const toggleRecording = () => pressElement(screen.getByRole('switch'));

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('acceptance check 8: readings from the background task fill in both times', async () => {
  const takeoff = Date.now() - 600_000;
  const origin = { lat: 52.37, lon: -1.26, alt_m: 130, time: takeoff - 20_000 };
  const locations = simulate([standing(20), ...circuit(300), standing(40)], origin).map(
    ({ time, lat, lon, alt_m, speed }) => ({
      timestamp: time,
      coords: { latitude: lat, longitude: lon, altitude: alt_m, speed, accuracy: 4 },
    }),
  );
  defineGpsTask();
  const [, runTask] = defineTask.mock.lastCall;
  await openFlightEntry(phoneRecorder);
  await toggleRecording();

  await act(() => runTask({ data: null, error: { message: 'Location unknown' } }));
  await act(() => runTask({ data: { locations } }));
  for (const time of [takeoff, takeoff + 300_000])
    expect(screen.getByDisplayValue(getClubTime(time, club.club.time_zone))).toBeOnTheScreen();
});

test('recording starts a foreground service that outlives the activity', async () => {
  await openFlightEntry();
  await toggleRecording();
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [GPS_TASK, { foregroundService: { killServiceOnDestroy: false } }],
  ]);
});

test('switching the recording off stops the location updates', async () => {
  await openFlightEntry();
  await toggleRecording();
  await toggleRecording();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(GPS_TASK);
});

test.each([
  { status: 'denied', canAskAgain: false },
  { status: 'granted', android: { accuracy: 'coarse' } },
  { status: 'granted', ios: { accuracy: 'reduced' } },
])('the toggle is disabled with the permission %j', async (permission) => {
  mockPermission(permission);
  await openFlightEntry();
  expect(screen.getByText(ACCESS_OFF)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('an expired one-time permission is requested again', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  await openFlightEntry();
  await toggleRecording();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a permission that was just refused stays denied, although Android could ask again', async () => {
  mockPermission({ status: 'denied', canAskAgain: true });
  const gps = createPhoneGps();
  expect([await gps.askAccess(), await gps.access()]).toEqual(['denied', 'denied']);
});

describe('with location services disabled', () => {
  beforeEach(async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await openFlightEntry();
    await toggleRecording();
  });

  test('the failure replaces the advice to put the phone away', () => {
    expect(screen.getByText(START_FAILED)).toBeOnTheScreen();
    expect(screen.queryByText('You can lock the phone and put it away')).toBeNull();
  });

  test('Try again starts the updates once they are enabled', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    await pressElement(screen.getByText('Try again'));
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(START_FAILED)).toBeNull();
  });

  test('Try again requests the permission, which may have expired', async () => {
    Location.requestForegroundPermissionsAsync.mockClear();
    await pressElement(screen.getByText('Try again'));
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});
