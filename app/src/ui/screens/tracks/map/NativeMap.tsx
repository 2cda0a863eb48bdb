import { longitudeNear } from '@yawstring/domain/tracks/geometry';
import {
  DEEPEST_TILE_ZOOM,
  fromWorld,
  TILE_SIZE,
  tilesBetween,
  toWorld,
  type Tile,
  type WorldPoint,
} from '@yawstring/domain/tracks/tiles';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { default as NativeMapView, Region } from 'react-native-maps';
import type { Basemap } from '../../../../application/tracks/basemap.ts';
import { Loading } from '../../../components/index.ts';
import { useApp } from '../../../state/app.ts';
import { usePalette } from '../../../theme/theme.ts';
import { CLOSEST_ZOOM, cornersOf, WIDEST_ZOOM, type Camera } from './camera.ts';
import { keyOf, MapMark } from './MapMark.tsx';
import { ringRadii, thinned, type MapProps } from './scene.ts';
import { TileMap } from './TileMap.tsx';
import { useLoaded } from './useLoaded.ts';

const TILES_AROUND = 2;
const MOST_LINE_POINTS = 10_000;

function coordinateOf(point: WorldPoint) {
  const { lat, lon } = fromWorld(point);
  return { latitude: lat, longitude: longitudeNear(lon, 0) };
}

function regionOf(camera: Camera): Region {
  const [from, to] = cornersOf(camera);
  return {
    ...coordinateOf(camera),
    latitudeDelta: fromWorld(from).lat - fromWorld(to).lat,
    longitudeDelta: (to.x - from.x) * 360,
  };
}

const showing = ({ latitude, longitude, longitudeDelta }: Region, camera: Camera): Camera => ({
  ...camera,
  ...toWorld({ lat: latitude, lon: longitudeNear(longitude, fromWorld(camera).lon) }),
  zoom: Math.log2((360 * camera.width) / TILE_SIZE / ((longitudeDelta + 360) % 360)),
});

function tilesAround(camera: Camera): Tile[] {
  const [from, to] = cornersOf(camera);
  return Array.from({ length: DEEPEST_TILE_ZOOM + 1 }, (_, z) => {
    const margin = TILES_AROUND / 2 ** z;
    return tilesBetween(
      { x: from.x - margin, y: from.y - margin },
      { x: to.x + margin, y: to.y + margin },
      z,
    );
  }).flat();
}

/** react-native-maps over our own tiles, with the vendor's map hidden. */
export function NativeMap(props: MapProps & { basemap: Basemap }) {
  const { scene, camera, move, marks, basemap } = props;
  const { mapFiles } = useApp().services;
  const palette = usePalette();
  const map = useRef<NativeMapView>(null);
  const [opening] = useState(camera);
  const shown = useRef(camera);
  const { value: ready, failure } = useLoaded(
    useCallback(
      async () => ({
        // Importing it throws in a browser.
        library: await import('react-native-maps'),
        folder: await mapFiles.unpackTiles?.(basemap.pictures(tilesAround(opening))),
      }),
      [basemap, mapFiles, opening],
    ),
  );

  useEffect(() => {
    if (camera !== shown.current) map.current?.animateToRegion(regionOf(camera), 200);
  }, [camera]);
  const line = useMemo(() => thinned(scene.path, MOST_LINE_POINTS).map(coordinateOf), [scene]);

  if (failure) return <TileMap {...props} />;
  // The tile overlay reads its folder and zoom limit only when it is first mounted.
  if (!ready) return <Loading />;
  const { default: MapView, Circle, Marker, Polyline, UrlTile } = ready.library;
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(opening)}
      onRegionChangeComplete={(region) => move((from) => (shown.current = showing(region, from)))}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      minZoomLevel={WIDEST_ZOOM}
      maxZoomLevel={CLOSEST_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <UrlTile
        urlTemplate={`${ready.folder}/{z}/{x}/{y}`}
        tileCachePath={ready.folder}
        maximumNativeZ={DEEPEST_TILE_ZOOM}
        offlineMode
        shouldReplaceMapContent
        zIndex={-1}
      />
      {ringRadii(camera).map((metres) => (
        <Circle
          key={metres}
          center={coordinateOf(scene.ringCentre)}
          radius={metres}
          strokeColor={palette.edge}
        />
      ))}
      <Polyline coordinates={line} strokeColor={palette.info} strokeWidth={3} />
      {marks.map((mark) => (
        <Marker key={keyOf(mark)} coordinate={coordinateOf(mark)} anchor={{ x: 0.5, y: 0.5 }}>
          <MapMark {...mark} />
        </Marker>
      ))}
    </MapView>
  );
}
