import type { TrackPoint } from '@yawstring/domain/tracks/track';
import { palettes, space } from '@yawstring/tokens';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Basemap } from '../../../../application/tracks/basemap.ts';
import {
  IconButton,
  Inline,
  Notice,
  Section,
  Stack,
  Text,
  useDivider,
} from '../../../components/index.ts';
import { useApp } from '../../../state/app.ts';
import { useClub } from '../../../state/records.ts';
import { PaletteContext, textWidth, usePalette } from '../../../theme/theme.ts';
import { distanceText } from '../trackWords.ts';
import { fitted, zoomed, type Camera, type MoveCamera } from './camera.ts';
import { MapMark } from './MapMark.tsx';
import { NativeMap } from './NativeMap.tsx';
import { marksIn, nearestTown, scaleOf, sceneOf } from './scene.ts';
import { TileMap } from './TileMap.tsx';
import { useLoaded } from './useLoaded.ts';

const LEGEND = [
  ['takeoff', 'Takeoff'],
  ['landing', 'Landing'],
  ['home', 'Home field'],
] as const;

function ScaleBar({ camera }: { camera: Camera }) {
  const { ink } = usePalette();
  const { metres, pixels } = scaleOf(camera);
  return (
    <View testID="scale" style={styles.scale}>
      <Text as="caption">{distanceText(metres)}</Text>
      <View style={[styles.bar, { width: pixels, borderColor: ink }]} />
    </View>
  );
}

export function FlightMap({ points, width }: { points: TrackPoint[]; width: number }) {
  const { mapFiles } = useApp().services;
  const { lat, lon } = useClub().club;
  const divider = useDivider();
  // The page scrolls only from outside the map, so the map never fills the screen.
  const height = Math.round(Math.min(width, useWindowDimensions().height / 2));
  const scene = useMemo(() => sceneOf(points, { lat, lon }), [points, lat, lon]);
  const whole = useMemo(() => fitted(scene.path, { width, height }), [scene, width, height]);
  const [moved, setMoved] = useState<{ from: Camera; to: Camera }>();
  const camera = moved?.from === whole ? moved.to : whole;
  const move = useCallback<MoveCamera>(
    (change) =>
      setMoved((last) => ({ from: whole, to: change(last?.from === whole ? last.to : whole) })),
    [whole],
  );
  const {
    value: basemap,
    failure,
    retry,
  } = useLoaded(useCallback(async () => new Basemap(await mapFiles.archive()), [mapFiles]));
  const [textScale, setTextScale] = useState(1);
  const town = useMemo(() => basemap && nearestTown(scene.ringCentre, basemap), [scene, basemap]);
  const drawn = { scene, camera, move, marks: marksIn(camera, scene, basemap, textScale) };
  const isNative = !!basemap && !!mapFiles.unpackTiles;
  const palette = usePalette();

  return (
    <>
      <View
        style={{ width: textWidth(100) }}
        onLayout={({ nativeEvent }) => setTextScale(nativeEvent.layout.width / 100 || 1)}
      />
      <View
        accessible
        role="img"
        aria-label="Map of the flight"
        style={[styles.map, divider, { height }]}
      >
        {/* react-native-maps cannot dim the tiles, so what lies on them keeps its daylight colours. */}
        <PaletteContext value={isNative ? palettes.light : palette}>
          {isNative ? (
            <NativeMap {...drawn} basemap={basemap} />
          ) : (
            <TileMap {...drawn} basemap={basemap} />
          )}
          <ScaleBar camera={camera} />
        </PaletteContext>
      </View>
      <Section>
        <Inline spread>
          <Stack grow={100}>{town && <Text as="secondary">Near {town.name}</Text>}</Stack>
          <Inline>
            <IconButton
              outlined
              icon="minus"
              label="Zoom out"
              onPress={() => move((from) => zoomed(from, -1))}
            />
            <IconButton
              outlined
              icon="plus"
              label="Zoom in"
              onPress={() => move((from) => zoomed(from, 1))}
            />
            <IconButton
              outlined
              icon="maximize"
              label="Show the whole flight"
              onPress={() => setMoved(undefined)}
            />
          </Inline>
        </Inline>
        <Inline>
          {LEGEND.map(([kind, name]) => (
            <Inline key={kind} noWrap gap="xs">
              <MapMark kind={kind} />
              <Text as="secondary">{name}</Text>
            </Inline>
          ))}
        </Inline>
        {failure && (
          <Notice
            ink="caution"
            title="Couldn't load coasts and towns"
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        <Text as="caption" ink="softInk">
          Natural Earth · GeoNames (CC BY 4.0) · Not for navigation
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  scale: { position: 'absolute', left: space.md, bottom: space.sm, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
