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

const TILE_MARGIN = 2;
const MAX_POLYLINE_POINTS = 10_000;

function toCoordinate(point: WorldPoint) {
  const { lat, lon } = fromWorld(point);
  return { latitude: lat, longitude: longitudeNear(lon, 0) };
}

function toRegion(camera: Camera): Region {
  const [from, to] = cornersOf(camera);
  return {
    ...toCoordinate(camera),
    latitudeDelta: fromWorld(from).lat - fromWorld(to).lat,
    longitudeDelta: (to.x - from.x) * 360,
  };
}

const toCamera = ({ latitude, longitude, longitudeDelta }: Region, camera: Camera): Camera => ({
  ...camera,
  ...toWorld({ lat: latitude, lon: longitudeNear(longitude, fromWorld(camera).lon) }),
  zoom: Math.log2((360 * camera.width) / TILE_SIZE / ((longitudeDelta + 360) % 360)),
});

function getTilesAround(camera: Camera): Tile[] {
  const [from, to] = cornersOf(camera);
  return Array.from({ length: DEEPEST_TILE_ZOOM + 1 }, (_, z) => {
    const margin = TILE_MARGIN / 2 ** z;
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
  const mapRef = useRef<NativeMapView>(null);
  const [initialCamera] = useState(camera);
  const displayedCamera = useRef(camera);
  const { value: resources, failure } = useLoaded(
    useCallback(
      async () => ({
        // Importing it throws in a browser.
        library: await import('react-native-maps'),
        tileDirectory: await mapFiles.unpackTiles?.(
          basemap.pictures(getTilesAround(initialCamera)),
        ),
      }),
      [basemap, mapFiles, initialCamera],
    ),
  );

  useEffect(() => {
    if (camera === displayedCamera.current) return;
    displayedCamera.current = camera;
    // No animation: it would ignore the reduced-motion setting, and lag behind the scale bar.
    mapRef.current?.animateToRegion(toRegion(camera), 0);
  }, [camera]);
  const coordinates = useMemo(
    () => thinned(scene.path, MAX_POLYLINE_POINTS).map(toCoordinate),
    [scene],
  );

  function handleRegionChange(region: Region) {
    // A map that is not laid out yet reports an empty region, whose zoom would be infinite.
    if (region.longitudeDelta % 360 === 0) return;
    const nextCamera = toCamera(region, camera);
    displayedCamera.current = nextCamera;
    move(() => nextCamera);
  }

  if (failure) return <TileMap {...props} />;
  // The tile overlay reads its directory and zoom limit only when it is first mounted.
  if (!resources) return <Loading />;
  const { default: MapView, Circle, Marker, Polyline, UrlTile } = resources.library;
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialCamera)}
      onRegionChangeComplete={handleRegionChange}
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
        urlTemplate={`${resources.tileDirectory}/{z}/{x}/{y}`}
        tileCachePath={resources.tileDirectory}
        maximumNativeZ={DEEPEST_TILE_ZOOM}
        offlineMode
        shouldReplaceMapContent
        zIndex={-1}
      />
      {/* Keyed by index, so that zooming updates the native overlays instead of remounting them. */}
      {ringRadii(camera).map((metres, index) => (
        <Circle
          key={index}
          center={toCoordinate(scene.ringCentre)}
          radius={metres}
          strokeColor={palette.edge}
        />
      ))}
      <Polyline coordinates={coordinates} strokeColor={palette.info} strokeWidth={3} />
      {marks.map((mark) => (
        <Marker key={keyOf(mark)} coordinate={toCoordinate(mark)} anchor={{ x: 0.5, y: 0.5 }}>
          <MapMark {...mark} />
        </Marker>
      ))}
    </MapView>
  );
}
