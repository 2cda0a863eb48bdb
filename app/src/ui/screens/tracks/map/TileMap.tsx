import {
  DEEPEST_TILE_ZOOM,
  tileName,
  tilesBetween,
  worldMetresAt,
} from '@yawstring/domain/tracks/tiles';
import { palettes } from '@yawstring/tokens';
import { strFromU8 } from 'fflate';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Image, Path, type ImageProps } from 'react-native-svg';
import type { Basemap } from '../../../../application/tracks/basemap.ts';
import { textWidth, usePalette } from '../../../theme/theme.ts';
import {
  cornersOf,
  dragged,
  projectionOf,
  visiblePath,
  worldPixels,
  zoomed,
  type Camera,
} from './camera.ts';
import { keyOf, MapMark } from './MapMark.tsx';
import { ringRadii, roomFor, tileOpacity, type MapProps } from './scene.ts';

// The tiles are light; at low opacity over a dark card they give a dark map.
const DARK_THEME_OPACITY = 0.16;

function TileImage({ png, ...bounds }: ImageProps & { png: Uint8Array | undefined }) {
  // A pan renders every tile on each frame, so the encoding is memoised.
  const href = useMemo(() => png && `data:image/png;base64,${btoa(strFromU8(png, true))}`, [png]);
  return <Image {...bounds} href={href} />;
}

function TileLayer({ camera, basemap }: { camera: Camera; basemap: Basemap }) {
  const z = Math.min(DEEPEST_TILE_ZOOM, Math.ceil(camera.zoom));
  const tiles = tilesBetween(...cornersOf(camera), z);
  const images = basemap.pictures(tiles);
  // Half a pixel of overlap hides the seams.
  const size = worldPixels(camera) / 2 ** z + 0.5;
  const themeOpacity = usePalette() === palettes.dark ? DARK_THEME_OPACITY : 1;
  return (
    <G opacity={themeOpacity * tileOpacity(camera)}>
      {tiles.map((tile) => {
        const [x, y] = projectionOf(camera)({ x: tile.x / 2 ** z, y: tile.y / 2 ** z });
        return (
          <TileImage
            key={`${z}/${tile.x}/${tile.y}`}
            png={images.get(tileName(tile))}
            x={x}
            y={y}
            width={size}
            height={size}
          />
        );
      })}
    </G>
  );
}

/** The map where react-native-maps cannot render: in a browser, and on Android without a key. */
export function TileMap({ scene, camera, move, marks, basemap }: MapProps) {
  const { info, edge } = usePalette();
  const { width, height } = camera;
  const project = projectionOf(camera);
  const [cx, cy] = project(scene.ringCentre);
  const gestures = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .withTestId('map pan')
          .runOnJS(true)
          .minDistance(2)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => move((from) => dragged(from, [changeX, changeY]))),
        Gesture.Pinch()
          .withTestId('map pinch')
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            move((from) => zoomed(from, Math.log2(scaleChange), [focalX, focalY])),
          ),
      ),
    [move],
  );

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={{ width, height }}>
        <Svg width={width} height={height} style={styles.noPointerEvents} aria-hidden>
          {basemap && <TileLayer camera={camera} basemap={basemap} />}
          {ringRadii(camera).map((metres) => (
            <Circle
              key={metres}
              cx={cx}
              cy={cy}
              r={(metres / worldMetresAt(scene.ringCentre)) * worldPixels(camera)}
              fill="none"
              stroke={edge}
              strokeDasharray="2 5"
            />
          ))}
          <Path
            testID="track"
            d={visiblePath(scene.path, project, camera)}
            fill="none"
            stroke={info}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
        {marks.map((mark) => {
          const [left, top] = project(mark);
          const size = roomFor(mark);
          const bounds = {
            left,
            top,
            width: textWidth(size.width),
            height: textWidth(size.height),
            marginLeft: textWidth(-size.width / 2),
            marginTop: textWidth(-size.height / 2),
          };
          return (
            <View key={keyOf(mark)} style={[styles.mark, styles.noPointerEvents, bounds]}>
              <MapMark {...mark} />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  noPointerEvents: { pointerEvents: 'none' },
});
