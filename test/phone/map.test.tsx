import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { trackOf } from '@yawstring/domain/tracks/track';
import { Platform, ScrollView } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { phoneMapFiles } from '../../app/src/infrastructure/phone/phoneMapFiles.ts';
import { circuit, simulate } from '../../dev/gps/simulatedFlight.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { openApp } from './openApp.tsx';

const mockAnimateToRegion = jest.fn();
jest.mock('../../app/assets/basemap.zip', () => 1);
jest.mock('react-native-maps', () => {
  const React = require('react');
  function MapView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return React.createElement('MapView', props);
  }
  const overlays = { Circle: 'Ring', Marker: 'Marker', Polyline: 'Polyline', UrlTile: 'UrlTile' };
  return { __esModule: true, default: MapView, ...overlays };
});

const club = clubInMemory(Date.now());
const flight = club.flight();
club.rows.put('flights', { ...flight, track_path: `/flights/${flight.id}/track` });
const points = simulate(circuit(300), { lat: 52.37, lon: -1.26, alt_m: 130, time: Date.now() });

async function openMap(unpackTiles) {
  const backend = new MemoryBackend(club);
  await openApp(club, club.tom, `pilots/${club.tom.id}/flights/${flight.id}`, {
    transport: async (request) =>
      request.path.endsWith('/track')
        ? { status: 200, serverTime: Date.now(), body: trackOf(points) }
        : backend.transport(request),
    mapFiles: {
      archive: async () => new Uint8Array(readFileSync('app/assets/basemap.zip')),
      unpackTiles,
    },
  });
  fireEvent.press(await screen.findByText('Show map'));
  fireEvent(await screen.findByTestId('track map'), 'layout', {
    nativeEvent: { layout: { width: 356 } },
  });
  await screen.findByText('Near Rugby');
}

test('without a Google Maps key only iOS uses react-native-maps', () => {
  expect('unpackTiles' in phoneMapFiles).toBe(Platform.OS === 'ios');
});

describe('the tile map', () => {
  const getTrackStart = () => {
    const { d } = screen.getByTestId('track', { includeHiddenElements: true }).props;
    const [, x, y] = /^M(\S+) (\S+?)L/.exec(d);
    return { x: Number(x), y: Number(y) };
  };
  const performGesture = (testId, event) =>
    act(() =>
      fireGestureHandler(getByGestureTestId(testId), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: 0, scale: 1 },
        event,
      ]),
    );

  beforeEach(() => openMap(undefined));

  test("the only gesture root encloses the page's ScrollView", () => {
    const root = screen.UNSAFE_getByType(GestureHandlerRootView);
    expect(root.findAllByType(ScrollView)).not.toHaveLength(0);
  });

  test('a pan moves the track with the finger', () => {
    const before = getTrackStart();
    performGesture('map pan', { translationX: 20, translationY: -10 });
    expect(getTrackStart()).toEqual({
      x: expect.closeTo(before.x + 20, 0),
      y: expect.closeTo(before.y - 10, 0),
    });
  });

  test('a pinch changes the scale', () => {
    expect(screen.getByTestId('scale')).toHaveTextContent('500 m');
    performGesture('map pinch', { scale: 0.1, focalX: 178, focalY: 178 });
    expect(screen.getByTestId('scale')).toHaveTextContent('5 km');
  });
});

describe('react-native-maps', () => {
  const unpackTiles = jest.fn(async () => 'file:///cache/tiles');
  const getProps = (type) => screen.UNSAFE_getByType(type).props;
  const reportRegion = (region) => act(() => getProps('MapView').onRegionChangeComplete(region));

  beforeEach(async () => {
    mockAnimateToRegion.mockClear();
    await openMap(unpackTiles);
    await waitFor(() => getProps('MapView'));
  });

  test("offline tiles replace the vendor's map", () => {
    expect(getProps('UrlTile')).toMatchObject({
      tileCachePath: 'file:///cache/tiles',
      offlineMode: true,
      shouldReplaceMapContent: true,
    });
  });

  test('the tile under the flight is unpacked', () => {
    expect([...unpackTiles.mock.lastCall[0].keys()]).toContain('7/63/42');
  });

  test('the polyline has every point of the track', () => {
    expect(getProps('Polyline').coordinates).toHaveLength(points.length);
  });

  test('the zoom button sets the region without animation', () => {
    const { longitudeDelta } = getProps('MapView').initialRegion;
    fireEvent.press(screen.getByLabelText('Zoom out'));
    expect(mockAnimateToRegion.mock.calls).toMatchObject([
      [{ longitudeDelta: expect.closeTo(2 * longitudeDelta, 6) }, 0],
    ]);
  });

  test("the user's own gesture is not sent back to the map", () => {
    reportRegion({ ...getProps('MapView').initialRegion, longitudeDelta: 1 });
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('an empty region leaves the scale unchanged', () => {
    reportRegion({ latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 });
    expect(screen.getByTestId('scale')).toHaveTextContent('500 m');
  });
});
